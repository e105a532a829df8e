import { expect, test } from 'vitest';

import { earner, viewOn } from '@/tests/support/earners';

import { recurringFor } from './recurring';

const rates = { '2026-01-01': { EUR: '0.5' }, '2027-01-06': { EUR: '0.8' } };
const view = viewOn('2027-01-06', { currency: 'EUR', rates });

/** Each subscriber pays ten units a month. */
function project(subscribersByDay: Record<string, number>, currency = 'USD') {
  const snapshots = Object.entries(subscribersByDay).map(([day, activeSubscribers]) => {
    const mrr = { amountMinor: activeSubscribers * 1000, fraction: 0 };
    const takenAt = Date.parse(`${day}T10:00Z`);
    return { takenAt, mrr, currency, activeSubscribers, activeTrials: 0, churn: null };
  });
  return earner([], { snapshots });
}

test('MRR is unknown with no subscription source, and has no change with one snapshot', () => {
  expect(recurringFor([earner([])], view).isKnown).toBe(false);
  expect(recurringFor([project({ '2027-01-06': 5 }), earner([])], view)).toMatchObject({
    isKnown: true,
    mrr: { minor: 4000n },
    earlier: null,
  });
});

test('the change looks 28 days back, at today’s rate', () => {
  const days = { '2026-12-08': 1, '2026-12-09': 2, '2026-12-20': 3, '2027-01-06': 5 };
  expect(recurringFor([project(days)], view).earlier).toMatchObject({
    day: '2026-12-09',
    mrr: { minor: 1600n },
    subscribers: 2,
  });
});

test('a newly connected source is not taken for growth', () => {
  const old = project({ '2026-12-09': 2, '2027-01-03': 4, '2027-01-06': 5 });
  expect(recurringFor([old, project({ '2027-01-06': 9 })], view).earlier).toBeNull();
  expect(recurringFor([old, project({ '2027-01-03': 8, '2027-01-06': 9 })], view)).toMatchObject({
    subscribers: 14,
    earlier: { day: '2027-01-03', subscribers: 12 },
  });
});

test('MRR with no rate is left out and named, while its subscribers count', () => {
  expect(recurringFor([project({ '2027-01-06': 5 }, 'GBP')], view)).toMatchObject({
    mrr: { minor: 0n, notConverted: ['GBP'] },
    subscribers: 5,
  });
});
