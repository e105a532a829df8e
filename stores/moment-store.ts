import { create } from 'zustand';

import type { Day } from '@/lib/calendar/day';
import type { Here } from '@/lib/calendar/format';
import { type Instant, MINUTE, SECOND } from '@/lib/calendar/instant';
import { dayAt } from '@/lib/calendar/zone';
import { deviceLocale } from '@/lib/locale/device-locale';
import { runtime } from '@/lib/runtime/app-runtime';

/** Nothing announces a change of clock or zone, so both are looked at this often. */
const LOOK_EVERY = 5 * SECOND;

export interface Moment extends Here {
  readonly today: Day;
}

function readMoment(): Moment {
  const { clock } = runtime.core;
  const now = clock.now();
  const timeZone = clock.timeZone();
  return { now, timeZone, today: dayAt(now, timeZone), locale: deviceLocale().tag };
}

/** The time, to the minute. */
export const useMomentStore = create<Moment>(readMoment);

function isSameMinute(a: Instant, b: Instant): boolean {
  return Math.floor(a / MINUTE) === Math.floor(b / MINUTE);
}

/** Cheaper than `updateMoment`, which also asks the system for its zone and locale. */
export function catchUpWithClock(): void {
  if (!isSameMinute(runtime.core.clock.now(), useMomentStore.getState().now)) updateMoment();
}

export function updateMoment(): void {
  const [before, moment] = [useMomentStore.getState(), readMoment()];
  if (
    !isSameMinute(moment.now, before.now) ||
    moment.timeZone !== before.timeZone ||
    moment.locale !== before.locale
  ) {
    useMomentStore.setState(moment);
  }
}

/** Looks on the clock's own beat, so that midnight is never late. Returns a way to stop. */
export function followClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function look(): void {
    updateMoment();
    timer = setTimeout(look, LOOK_EVERY - (runtime.core.clock.now() % LOOK_EVERY));
  }
  look();
  return () => clearTimeout(timer);
}
