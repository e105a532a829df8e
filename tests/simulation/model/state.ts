import { DAY, HOUR, localDay, MINUTE, startOf, utcDay } from './calendar';
import type { TypedRate } from './money';

export interface Payment {
  id: number;
  at: number;
  /** Of the major unit, in every currency. */
  hundredths: number;
  currency: string;
  isPaid: boolean;
  refunded: number;
  refundedAt: number;
}

/** What a provider holds. A store tells each payment; a project tells only each UTC day's total. */
export interface Account {
  type: 'storefront' | 'subscriptionAnalytics';
  ref: string;
  isTest: boolean;
  keys: string[];
  payments: Payment[];
  subscribers: number;
}

export interface Money {
  at: number;
  hundredths: number;
  currency: string;
  kind: 'income' | 'refund';
}

export interface Moment {
  now: number;
  timeZone: string;
}

export interface Link {
  /** It never changes, and each label starts with it. */
  name: string;
  label: string;
  account: Account;
  key: string;
  /** Rises with each change of credentials. */
  edits: number;
  enabled: boolean;
  syncedAt: number;
  money: Money[];
  refundsSeen: (Money & { id: number })[];
  known: { from: number; to: number }[];
  /** Times before this are known only to the day. */
  timedFrom: number;
  levels: { at: number; subscribers: number }[];
  /** All the income that the provider held when the last sync began, however old. */
  providerHeld: Money[];
}

export interface State {
  links: Link[];
  currency: string;
  ownRates: TypedRate[];
}

export const NO_HISTORY = { money: [], refundsSeen: [], known: [], timedFrom: 0, levels: [] };
export const CENTS_PER_SUBSCRIBER = 437;

const utcNoon = (instant: number) => utcDay(instant) * DAY + 12 * HOUR;

export const total = (list: { hundredths: number }[]) =>
  list.reduce((sum, it) => sum + it.hundredths, 0);

function incomeOf({ type, payments }: Account, until = Infinity): Money[] {
  return payments
    .filter(({ isPaid, at }) => isPaid && at <= until)
    .map(({ at, hundredths, currency }) => {
      return { at: type === 'storefront' ? at : utcNoon(at), hundredths, currency, kind: 'income' };
    });
}

/** A store tells only running totals, so whatever is new in one is dated by its latest refund. */
function refundsOf({ account, refundsSeen }: Link): Link['refundsSeen'] {
  return account.payments.flatMap(({ id, isPaid, refunded, refundedAt, currency }) => {
    if (!isPaid || refunded === 0) return [];
    const seen = refundsSeen.filter((part) => part.id === id);
    const hundredths = -refunded - total(seen);
    if (hundredths === 0) return seen;
    return [...seen, { id, at: refundedAt, hundredths, currency, kind: 'refund' as const }];
  });
}

function knownAfter({ known }: Link, from: number, to: number): Link['known'] {
  const older = known.filter((span) => span.from < from);
  const joined = older.find((span) => span.to >= from);
  const apart = older.filter((span) => span.to < from);
  if (joined) return [...apart, { from: joined.from, to }];
  // The provider's day on which a gap begins was never read to its end.
  const finished = apart.map((span) => ({ from: span.from, to: utcDay(span.to) * DAY }));
  return [...finished, { from, to }];
}

export function synced(link: Link, { now, timeZone }: Moment): Link {
  const isStore = link.account.type === 'storefront';
  const since = startOf(localDay(now, timeZone) - 35, timeZone);
  const from = isStore ? since : (utcDay(since) - 1) * DAY;
  const to = isStore ? Infinity : (utcDay(now) + 1) * DAY;
  const isAsked = ({ at }: Money) => at >= from && at < to;
  const daysAgo = (days: number) => (utcDay(now) - days) * DAY;

  const income = incomeOf(link.account);
  const refundsSeen = refundsOf(link);
  const kept = link.money
    .filter((it) => !isAsked(it) && it.at >= daysAgo(400))
    .map((it) => (it.at < daysAgo(65) ? { ...it, at: utcNoon(it.at) } : it));
  const levels = link.levels.filter(({ at }) => at < daysAgo(0) && at >= daysAgo(400));
  return {
    ...link,
    syncedAt: now,
    money: [...kept, ...[...income, ...refundsSeen].filter(isAsked)],
    refundsSeen,
    known: knownAfter(link, from, now),
    timedFrom: Math.max(daysAgo(65), Math.min(link.timedFrom, from)),
    levels: isStore ? [] : [...levels, { at: now, subscribers: link.account.subscribers }],
    providerHeld: incomeOf(link.account, now),
  };
}

export function isStale({ syncedAt }: Link, { now, timeZone }: Moment) {
  const isSameDay = localDay(syncedAt, timeZone) === localDay(now, timeZone);
  return !isSameDay || syncedAt > now || now - syncedAt > 15 * MINUTE;
}
