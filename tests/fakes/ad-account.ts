export interface FakeAdAccount {
  id: string;
  /** The Google users who can read it. */
  users?: string[];
  timeZone?: string;
  currency?: string;
  /** Each day's earnings, as a decimal in major units. */
  days?: Record<string, string>;
  warnings?: string[];
}

export function readableBy<Account extends FakeAdAccount>(accounts: Account[], user: string) {
  return accounts.filter(({ users = ['owner'] }) => users.includes(user));
}

type DateParts = Record<'year' | 'month' | 'day', unknown>;

function dayOf({ year, month, day }: DateParts) {
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

/** Both ends are included. Null where the range is not one of real dates. */
export function daysWithin({ days = {} }: FakeAdAccount, start: DateParts, end: DateParts) {
  const [first, last] = [dayOf(start), dayOf(end)];
  if (!(Date.parse(first) <= Date.parse(last))) return null;
  return Object.entries(days).filter(([day]) => day >= first && day <= last);
}
