import { useState } from 'react';

import { type Day, firstOfMonth, shiftDay } from '@/lib/calendar/day';
import { formatDay } from '@/lib/calendar/format';
import { dayAt, dayStart } from '@/lib/calendar/zone';
import type { Source } from '@/lib/connections/connection';
import { KEPT_DAYS } from '@/lib/history/merge';
import { deviceLocale } from '@/lib/locale/device-locale';
import type { CurrencyCode } from '@/lib/money/currencies';
import { formatRate } from '@/lib/money/format';
import {
  divide,
  isLess,
  multiply,
  ONE,
  parseDecimal,
  type Ratio,
  wholeRatio,
} from '@/lib/money/ratio';
import { asQuoted, rateText, typedRateText } from '@/lib/overview/rates-in-use';
import { isSamePair, type OwnRate } from '@/lib/rates/rate-book';
import { readTypedRate } from '@/lib/rates/typed-rate';
import type { Viewpoint } from '@/lib/totals/viewpoint';

import { useSaved, useSources } from './useSaved';

type Start = 'today' | 'month' | 'all';

interface OwnRateForm {
  readonly from: CurrencyCode;
  readonly to: CurrencyCode;
  swap(): void;
  readonly text: string;
  setText(text: string): void;
  readonly start: Start;
  setStart(start: Start): void;
  readonly example: string | undefined;
  readonly error: string | undefined;
  /** How the text was understood. */
  readonly reading: string | undefined;
  /** Set where the rate is so far from the current one that it is probably a slip. */
  readonly doubt: string | undefined;
  /** Which days it will apply to. */
  readonly reach: string;
  /** The rate to save, or null once `error` says why not. */
  submit(): OwnRate | null;
}

function firstDayOf(start: Start, today: Day): Day {
  if (start === 'today') return today;
  return start === 'month' ? firstOfMonth(today) : shiftDay(today, -KEPT_DAYS);
}

/** An amount takes the rate of its source's date, which can be the day before the local one. */
function earliestDateOf(day: Day, timeZone: string, sources: readonly Source[]): Day {
  const dates = sources.map(({ history }) => dayAt(dayStart(day, timeZone), history.timeZone));
  return dates.reduce((earliest, date) => (date < earliest ? date : earliest), day);
}

function isFarFrom(a: Ratio, b: Ratio): boolean {
  const twice = wholeRatio(2);
  return isLess(multiply(a, twice), b) || isLess(multiply(b, twice), a);
}

/** `hasGap` says that past amounts lack a rate, which only a backdated one can cure. */
export function useOwnRateForm(
  currency: CurrencyCode,
  view: Viewpoint,
  hasGap: boolean
): OwnRateForm {
  const { tag: locale, decimalMark } = deviceLocale();
  const current = view.conversion(currency, view.today);
  const [isSwapped, setIsSwapped] = useState(current !== null && asQuoted(current).to === currency);
  const [text, setText] = useState('');
  const [start, setStart] = useState<Start>(hasGap ? 'all' : 'today');
  const [hasTried, setHasTried] = useState(false);

  const [from, to] = isSwapped ? [view.currency, currency] : [currency, view.currency];
  const expected = current && (isSwapped ? divide(ONE, current.rate) : current.rate);
  const typed = readTypedRate(text, decimalMark);
  const rate = 'rate' in typed ? typed.rate : null;
  const value = rate === null ? null : parseDecimal(rate);
  const date = earliestDateOf(firstDayOf(start, view.today), view.timeZone, useSources());
  const [next] = useSaved(({ ownRates }) => ownRates)
    .filter((it) => isSamePair(it, from, to) && it.date > date)
    .map((it) => it.date)
    .sort();
  const until = next ? `until your rate of ${formatDay(next, locale, 'full')}` : 'on';

  return {
    from,
    to,
    swap: () => setIsSwapped(!isSwapped),
    text,
    setText,
    start,
    setStart,
    example: expected ? formatRate(expected, locale) : undefined,
    error: hasTried && 'problem' in typed ? typed.problem : undefined,
    reading:
      rate === null
        ? undefined
        : `Read as ${typedRateText({ from, to, rate }, locale)}${inWords(rate)}`,
    doubt:
      value && expected && isFarFrom(value, expected)
        ? `That is far from the current ${rateText({ from, to, rate: expected }, locale)}.`
        : undefined,
    reach: `It applies to amounts dated ${formatDay(date, locale, 'full')} ${until}.`,
    submit() {
      setHasTried(true);
      return rate === null ? null : { from, to, rate, date, enteredOn: view.today };
    },
  };
}

/** `1,385` written back would be as ambiguous as it was typed, so its size is put in words. */
function inWords(rate: string): string {
  const [whole = '', decimals = ''] = rate.split('.');
  if (decimals.length === 3 && whole.length <= 3)
    return ` (between ${whole} and ${Number(whole) + 1})`;
  return decimals === '' && whole.length > 3 ? ` (${whole}, with no decimals)` : '';
}
