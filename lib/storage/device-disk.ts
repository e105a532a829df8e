import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { Disk } from './disk';

const PREFIX = 'creator-revenue/';

export const deviceDisk: Disk = {
  read: (key) => AsyncStorage.getItem(PREFIX + key),
  write: (key, text) => AsyncStorage.setItem(PREFIX + key, text),
  remove: (key) => AsyncStorage.removeItem(PREFIX + key),
  onOutsideChange(listener) {
    if (Platform.OS === 'web') window.addEventListener('storage', listener);
  },
};
