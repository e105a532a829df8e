import './lib/background/background-sync';

import 'expo-router/entry';

import { startPublishing } from './lib/runtime/app-snapshot-start';
import { useMomentStore } from './stores/moment-store';

// Here, and not in a layout: a launch for the watch, a widget or a sync mounts no screen.
startPublishing(useMomentStore.subscribe);
