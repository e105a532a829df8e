import { describe, expect, it } from 'vitest';

import { daysOf } from '@/lib/calendar/day';
import { DAY } from '@/lib/calendar/instant';
import { dayNoon } from '@/lib/calendar/zone';
import type { Source } from '@/lib/connections/connection';

import { connected, NAMED_SUBJECTS, NOW, TODAY, usd } from './connected';

/** The device's zone, and its last midnight. None of these changes its clocks in the window. */
const ZONES = [
  ['UTC', '2027-01-06T00:00:00Z'],
  ['Asia/Seoul', '2027-01-06T00:00:00+09:00'],
  ['Asia/Kathmandu', '2027-01-06T00:00:00+05:45'],
  ['America/Los_Angeles', '2027-01-06T00:00:00-08:00'],
  ['Pacific/Kiritimati', '2027-01-07T00:00:00+14:00'],
  ['Pacific/Pago_Pago', '2027-01-06T00:00:00-11:00'],
];

const iso = (instant: number) => new Date(instant).toISOString();

function stored({ history }: Source) {
  return history.entries.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
}

describe.each(NAMED_SUBJECTS)('%s', (_name, subject) => {
  const { dayZone } = subject;

  if (dayZone === null) {
    it.each(ZONES)('cuts the window and the days at midnight in %s', async (zone, midnight) => {
      const daysAgo = (days: number) => Date.parse(midnight) - days * DAY;
      const app = await connected(
        subject,
        [
          usd(iso(daysAgo(35) - 1000), 10_000),
          usd(iso(daysAgo(35)), 1000),
          usd(iso(daysAgo(27) - 1000), 100),
          usd(iso(daysAgo(27)), 10),
          usd(iso(daysAgo(0) - 1000), 1),
          usd(midnight, 0.1),
          usd(NOW, 0.01),
        ],
        zone
      );
      const [today, , last28] = app.figures();
      expect([today, last28, stored(app.source())]).toEqual([11, 1111, 111_111]);
    });
  } else {
    it.each(ZONES)('counts each whole day where its noon falls in %s', async (zone, midnight) => {
      const last = new Intl.DateTimeFormat('en-CA', { timeZone: dayZone }).format(new Date(NOW));
      // Each day has its own amount, so that a shift by one day shows.
      const days = daysOf({ first: '2026-11-20', last }).map((date, index) => {
        return { date, noon: dayNoon(date, dayZone), dollars: index + 1 };
      });
      const within = (from: number, to: number) =>
        days.filter(({ noon }) => {
          const daysPastMidnight = (noon - Date.parse(midnight)) / DAY;
          return daysPastMidnight >= from && daysPastMidnight < to;
        });
      const cents = (from: number, to: number) =>
        within(from, to).reduce((sum, { dollars }) => sum + dollars * 100, 0);

      const earnings = days.map(({ noon, dollars }) => usd(iso(noon), dollars));
      const app = await connected(subject, earnings, zone);
      const [today, , last28] = app.figures();
      const tomorrow = Number(app.runtime.overview().totals.tomorrow.minor);
      expect([today, last28, tomorrow]).toEqual([cents(0, 1), cents(-27, 1), cents(1, 2)]);
      const dates = app.source().history.entries.map(({ date }) => date);
      expect(dates).toEqual(expect.arrayContaining(within(-35, 2).map(({ date }) => date)));
      expect(dates.length).toBeLessThanOrEqual(38);
    });
  }

  it('keeps what has left the window, and replaces what has not', async () => {
    const app = await connected(subject, [usd('2026-12-05T12:00:00Z', 7), usd(TODAY, 20)]);
    app.device.now += 10 * DAY;
    app.setEarnings([]);
    await app.runtime.syncAll();
    expect(app.error()).toBeNull();
    expect(stored(app.source())).toBe(700);
  });
});
