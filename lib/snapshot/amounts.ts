import type { CurrencyCode } from '@/lib/money/currencies';
import { formatMoney, formatShortMoney } from '@/lib/money/format';
import type { Overview } from '@/lib/overview/overview';
import { caveatOf, DASH, notConvertedText } from '@/lib/overview/wording';
import type { Figure } from '@/lib/totals/figure';

import type { Amount, Figures } from './snapshot';

/** Only an absurd exchange rate gives a longer one. The limit bounds the snapshot's size. */
const LONGEST_AMOUNT = 32;

export function unknownAmount(note: string | null): Amount {
  const spoken = note ?? 'Not known';
  return { full: DASH, short: DASH, spoken, isKnown: false, isIncomplete: false, note };
}

function knownAmount(
  minor: bigint,
  note: string | null,
  currency: CurrencyCode,
  locale: string
): Amount {
  const full = formatMoney(minor, currency, locale);
  if (full.length > LONGEST_AMOUNT) return unknownAmount('Too large to show');
  return {
    full,
    short: formatShortMoney(minor, currency, locale),
    spoken: note ? `${full}, ${note.replace(' · ', ', ')}` : full,
    isKnown: true,
    isIncomplete: note !== null,
    note,
  };
}

/** The Dashboard's four amounts, each with the Dashboard's caveat. */
export function amountsOf(
  { totals, view, unreadable }: Overview,
  locale: string
): Omit<Figures, 'sparkline' | 'age'> {
  function period(figure: Figure): Amount {
    const note = caveatOf(figure, unreadable);
    return figure.isKnown
      ? knownAmount(figure.minor, note, view.currency, locale)
      : unknownAmount(note);
  }
  const { isKnown, mrr } = totals.recurring;
  return {
    today: period(totals.today),
    month: period(totals.month),
    last28: period(totals.last28),
    mrr: isKnown
      ? knownAmount(mrr.minor, notConvertedText(mrr), view.currency, locale)
      : unknownAmount('No subscription source'),
  };
}
