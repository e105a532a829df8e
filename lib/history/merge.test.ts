import { describe, expect, test } from 'vitest';

import { DAY } from '@/lib/calendar/instant';
import { syncWindowStart } from '@/lib/calendar/periods';
import { entry, span } from '@/tests/support/earners';

import { covers } from './coverage';
import { EMPTY_HISTORY } from './history';
import { addSnapshot, mergeWindow } from './merge';

function sync(history, when: string, entries = [], refunds = {}) {
  const now = Date.parse(when);
  const asked = { from: syncWindowStart(now, 'UTC'), to: Infinity };
  const refundTotals = new Map(Object.entries(refunds));
  return mergeWindow(history, { timeZone: 'UTC', span: asked, entries, refundTotals }, now);
}

const amounts = ({ entries }) => entries.map((it) => `${it.date} ${it.amountMinor}`).sort();

const refunded = (minor: number, at: string, isFinal = false) => ({
  total: BigInt(minor) * 10n ** 9n,
  currency: 'USD',
  at: Date.parse(at),
  isFinal,
});

describe('a sync', () => {
  const first = sync(EMPTY_HISTORY, '2026-12-20T12:00Z', [
    entry('2026-12-01T23:59:59Z', 1),
    entry('2026-12-02T00:00:00Z', 2),
  ]);

  test('replaces its window whole, and nothing before it', () => {
    const next = sync(first, '2027-01-06T12:00Z', [entry('2027-01-05T10:00Z', 3)]);
    expect(amounts(next)).toEqual(['2026-12-01 1', '2027-01-05 3']);
  });

  test('keeps entries for 400 days', () => {
    expect(amounts(sync(first, '2028-01-06T12:00Z'))).toEqual(['2026-12-02 2']);
  });

  test('after a gap leaves the gap unknown, and the day on which it began', () => {
    const next = sync(first, '2027-01-30T12:00Z');
    expect(covers(next, span('2026-12-01', '2026-12-20'))).toBe(true);
    expect(covers(next, span('2026-12-20', '2026-12-20T01:00Z'))).toBe(false);
    expect(covers(next, span('2026-12-25', '2026-12-26'))).toBe(false);
    expect(covers(next, span('2026-12-26', '2027-01-30'))).toBe(true);
  });

  test('after the clock was turned back no longer claims the future', () => {
    const next = sync(first, '2026-12-10T12:00Z');
    expect(next.covered).toEqual([span('2026-11-05', '2026-12-10T12:00Z')]);
  });
});

describe('a running refund total', () => {
  const first = sync(EMPTY_HISTORY, '2027-01-02', [], { a: refunded(300, '2027-01-01') });
  const rest = { a: refunded(1000, '2027-01-20', true) };
  const both = ['2027-01-01 -300', '2027-01-20 -700'];

  test('books only what is new, each part on its own day', () => {
    expect(amounts(sync(first, '2027-01-21', [], rest))).toEqual(both);
  });

  test('does not move when its order changes for another reason, or is out of reach', () => {
    const touched = { a: refunded(300, '2027-01-20') };
    expect(amounts(sync(first, '2027-01-21', [], touched))).toEqual(['2027-01-01 -300']);
    expect(amounts(sync(first, '2027-01-21'))).toEqual(['2027-01-01 -300']);
  });

  test('follows the provider down', () => {
    const less = { a: refunded(100, '2027-01-20') };
    expect(amounts(sync(first, '2027-01-21', [], less))).toEqual(['2027-01-01 -100']);
    expect(amounts(sync(first, '2027-01-21', [], { a: null }))).toEqual([]);
  });

  test('keeps its parts through a clock that ran months ahead', () => {
    const days = ['2027-01-21', '2027-06-01', '2027-01-22'];
    expect(amounts(days.reduce((it, day) => sync(it, day, [], rest), first))).toEqual(both);
  });

  test('that was whole at once leaves the book when old, even if out of reach', () => {
    const later = sync(sync(EMPTY_HISTORY, '2027-01-21', [], rest), '2027-04-01');
    expect(later.refundBook).toEqual([]);
    expect(amounts(later)).toEqual(['2027-01-20 -1000']);
  });
});

test('a snapshot replaces its own day’s, and any from a clock that ran ahead', () => {
  const history = [1, 2, 2.5, 9, 3].reduce((it, day) => {
    return addSnapshot(it, { takenAt: day * DAY });
  }, EMPTY_HISTORY);
  expect(history.snapshots.map(({ takenAt }) => takenAt / DAY)).toEqual([1, 2.5, 3]);
});
