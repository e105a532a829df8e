import './lib/background/background-sync';

import 'expo-router/entry';
