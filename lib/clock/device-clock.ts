import { formatISO } from 'date-fns/formatISO';
import { getCalendars } from 'expo-localization';

import { isTimeZone } from '@/lib/calendar/zone';

import { type Clock, sleep } from './clock';

export const deviceClock: Clock = {
  now: () => Date.now(),
  timeZone() {
    // Hermes's own Date can keep the old zone after a change, so the system is asked.
    const { timeZone } = getCalendars()[0];
    // The engine may not know a new zone. Its present offset is then the best there is.
    return timeZone && isTimeZone(timeZone)
      ? timeZone
      : `GMT${formatISO(Date.now()).slice(19).replace('Z', '+00')}`;
  },
  sleep,
};
