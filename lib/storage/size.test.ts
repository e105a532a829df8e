import { expect, test } from 'vitest';

import { DAY } from '@/lib/calendar/instant';
import { syncWindowStart } from '@/lib/calendar/periods';
import { dayAt } from '@/lib/calendar/zone';
import { SLOTS } from '@/lib/connections/connection';
import { EMPTY_HISTORY } from '@/lib/history/history';
import { addSnapshot, mergeWindow } from '@/lib/history/merge';
import { seededRandom } from '@/tests/simulation/random';
import { openShop, sourcesOf } from '@/tests/support/shop';

const NOW = Date.parse('2027-01-06T23:59:59.999Z');
const CURRENCIES = ['USD', 'EUR', 'GBP', 'KRW', 'JPY'];

/** Sales and renewals around the clock. 3% are refunded, a quarter of those only in part. */
function tradeSince(from: number, now: number, perDay: number) {
  const entries = [];
  const refundTotals = new Map();
  for (let start = from; start < now; start += DAY) {
    const random = seededRandom(start / DAY);
    const date = dayAt(start, 'UTC');
    for (let count = 0; count < perDay; count += 1) {
      const at = start + random.between(0, DAY - 1);
      const currency = random.pick(CURRENCIES);
      const amountMinor = random.between(500, 20_000);
      const fraction = /KRW|JPY/.test(currency) ? random.between(0, 99) * 1e7 : 0;
      const kind = random.pick(['sale', 'subscription']);
      entries.push({ date, at, amountMinor, fraction, currency, kind });
      if (!random.chance(0.03)) continue;
      const refund = {
        total: BigInt(amountMinor * 1e9),
        currency,
        at,
        isFinal: random.chance(0.75),
      };
      refundTotals.set(`o${(start / DAY) * perDay + count}`, refund);
    }
  }
  return { timeZone: 'UTC', span: { from, to: Infinity }, entries, refundTotals };
}

function historyOf400Days(perDay: number) {
  let history = EMPTY_HISTORY;
  for (let now = NOW - 385 * DAY; now <= NOW; now += 35 * DAY) {
    history = mergeWindow(history, tradeSince(syncWindowStart(now, 'UTC'), now, perDay), now);
  }
  const level = { currency: 'USD', activeSubscribers: 12_345, activeTrials: 678 };
  const more = {
    mrr: { amountMinor: 5_432_100, fraction: 0 },
    churn: { lost: 456, outOf: 12_000 },
  };
  for (let takenAt = NOW - 420 * DAY; takenAt <= NOW; takenAt += DAY) {
    history = addSnapshot(history, { takenAt, ...level, ...more });
  }
  return history;
}

async function storing(history, slots: readonly number[]) {
  const { app, device, connect } = await openShop();
  await connect('1');
  const [source] = sourcesOf(app);
  await app.core.repository.exclusively(async (writer) => {
    for (const slot of slots) await writer.putSource({ ...source, slot, history });
  });
  const rows = [...device.stored.values()].map((text) => Buffer.byteLength(text));
  return { device, largest: Math.max(...rows), total: rows.reduce((sum, it) => sum + it) };
}

test('20 connections with 300 payments a day for 400 days fit in 8 MB', async () => {
  const { largest, total } = await storing(historyOf400Days(300), SLOTS);
  expect(largest).toBeLessThan(400_000);
  expect(total).toBeLessThan(8_000_000);
});

test('400 days at the limit of 100,000 records a sync fit in one row, and read back', async () => {
  const history = historyOf400Days(Math.floor(100_000 / 36));
  const { device, largest } = await storing(history, [0]);
  expect(largest).toBeLessThan(1_500_000);
  expect(sourcesOf(await device.launch())[0].history.entries).toHaveLength(history.entries.length);
});

test('a record that Android could not read back is refused', async () => {
  const part = { at: NOW, currency: 'USD', amountMinor: 1, fraction: 0, isWhole: true };
  const refundBook = Array(60_000).fill({ ...part, ref: 'o12345678' });
  await expect(storing({ ...EMPTY_HISTORY, refundBook }, [0])).rejects.toThrow('limit of 1.9 MB');
});
