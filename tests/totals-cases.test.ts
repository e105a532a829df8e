import { afterEach, expect, test, vi } from 'vitest';

import { dayAt } from '@/lib/calendar/zone';
import { EMPTY_HISTORY } from '@/lib/history/history';
import { mergeWindow } from '@/lib/history/merge';
import { fromFine, majorToFine } from '@/lib/money/amount';
import { parseDecimal } from '@/lib/money/ratio';
import { overviewOf } from '@/lib/overview/overview';
import { createBatch } from '@/lib/sources/kit/batch';
import { openSpan } from '@/lib/sources/kit/window';
import { NOTHING_SAVED } from '@/lib/storage/saved';
import { decodeSource, encodeSource } from '@/lib/storage/source-record';

import cases from './totals-cases.json';

/** Takes a case's source the way real ones go: batch, merge, storage and back. */
function toSource({ timeZone, entries, snapshots = [], enabled = true }, slot, now) {
  const account = { ref: '', name: '', timeZone, currency: null };
  const builder = createBatch('Case', account, openSpan(0));
  for (const { at, date, amount, currency, kind } of entries) {
    const when = at ? { at: Date.parse(at) } : { date };
    builder.add({ ...when, amount: parseDecimal(amount), currency, kind });
  }
  const batch = builder.finish();
  const history = {
    ...mergeWindow(EMPTY_HISTORY, batch, now),
    snapshots: snapshots.map(({ takenAt, mrr, currency, activeSubscribers }) => ({
      takenAt: Date.parse(takenAt),
      mrr: fromFine(majorToFine(parseDecimal(mrr), currency)),
      currency,
      activeSubscribers,
      activeTrials: 0,
      churn: null,
    })),
  };
  const connection = {
    id: `source-${slot}`,
    type: 'storefront',
    label: '',
    account,
    credentialId: '',
    mode: 'live',
    enabled,
    lastSyncAt: now,
    lastError: null,
    createdAt: now,
  };
  const stored = JSON.stringify(encodeSource({ slot, connection, history, report: batch.report }));
  return decodeSource(slot, JSON.parse(stored));
}

afterEach(() => vi.unstubAllEnvs());

test('all the worked answers are here', () => expect(cases).toHaveLength(36));

test.each(cases)('$name', ({ now, timeZone, displayCurrency, rates, sources, expected }) => {
  vi.stubEnv('TZ', timeZone);
  const instant = Date.parse(now);
  const saved = {
    ...NOTHING_SAVED,
    settings: { displayCurrency },
    sources: sources.map((source, slot) => toSource(source, slot, instant)),
  };
  const { totals } = overviewOf(saved, rates, { today: dayAt(instant, timeZone), timeZone });
  expect({
    todayMinor: Number(totals.today.minor),
    monthMinor: Number(totals.month.minor),
    last28Minor: Number(totals.last28.minor),
    tomorrowMinor: Number(totals.tomorrow.minor),
    mrrMinor: Number(totals.recurring.mrr.minor),
    subscribers: totals.recurring.subscribers,
    notConverted: totals.notConverted,
  }).toEqual(expected);
  expect(totals.today.isKnown).toBe(sources.length > 0);
});
