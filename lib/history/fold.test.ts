import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { dayAt } from '@/lib/calendar/zone';
import { toFine } from '@/lib/money/amount';
import { entry } from '@/tests/support/earners';
import { anyZone, holds, instantBetween } from '@/tests/support/property';

import { foldEntries } from './fold';

const anyEntries = fc.array(
  fc
    .tuple(
      instantBetween('2026-10-31T12:00Z', '2026-11-01T12:00Z'),
      fc.integer({ min: 1, max: 9999 }),
      fc.record({
        fraction: fc.nat(999_999_999),
        currency: fc.constantFrom('USD', 'KRW'),
        kind: fc.constantFrom('sale', 'subscription'),
      })
    )
    .map((parts) => entry(...parts)),
  { minLength: 150, maxLength: 200 }
);

function sums(entries, keyOf) {
  const found = {};
  for (const it of entries) {
    const key = [keyOf(it), it.date, it.currency, it.kind].join();
    found[key] = (found[key] ?? 0n) + toFine(it);
  }
  return found;
}

test('folding to quarter-hours changes no local day in any zone', () => {
  holds(
    fc.property(anyEntries, anyZone, (entries, zone) => {
      const localDay = ({ at }) => dayAt(at, zone);
      expect(sums(foldEntries(entries, 0), localDay)).toEqual(sums(entries, localDay));
    }),
    100
  );
});

test('old entries fold to one for each date, kind and currency, and lose nothing', () => {
  holds(
    fc.property(anyEntries, (entries) => {
      const folded = foldEntries(entries, Infinity);
      const byDate = sums(entries, () => '');
      expect(sums(folded, () => '')).toEqual(byDate);
      expect(folded).toHaveLength(Object.keys(byDate).length);
    }),
    20
  );
});
