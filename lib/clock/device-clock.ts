import { getCalendars } from 'expo-localization';

import { type Clock, sleep } from './clock';

export const deviceClock: Clock = {
  now: () => Date.now(),
  // Hermes's own Date can keep the old zone after a change, so the system is asked.
  timeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  sleep,
};
