import { localDay, monthStart, nameOf, startOf, utcDay } from './calendar';
import { type Fraction, MINOR_PER_MAJOR, nearest, plus, rateOf, times } from './money';
import { CENTS_PER_SUBSCRIBER, type Link, type Moment, type Money, type State } from './state';

/** Test money counts only where there is no live source, enabled or not. */
export function countedLinks({ links }: State) {
  const isTest = links.every(({ account }) => account.isTest);
  return links.filter(({ enabled, account }) => enabled && account.isTest === isTest);
}

export function during(money: Money[], first: number, last: number, timeZone: string) {
  const [from, to] = [startOf(first, timeZone), startOf(last + 1, timeZone)];
  return money.filter(({ at }) => at >= from && at < to);
}

function convert(amounts: { day: number; hundredths: number; currency: string }[], state: State) {
  let exact: Fraction = [0n, 1n];
  const leftOut = new Set<string>();
  for (const { day, hundredths, currency } of amounts) {
    const rate = rateOf(currency, state.currency, day, state.ownRates);
    const minor: Fraction = [BigInt(hundredths) * MINOR_PER_MAJOR[state.currency], 100n];
    if (rate) exact = plus(exact, times(minor, rate));
    else leftOut.add(currency);
  }
  return { exact, minor: nearest(exact), notConverted: [...leftOut].sort() };
}

export function knows(link: Link, first: number, last: number, { now, timeZone }: Moment) {
  const start = startOf(first, timeZone);
  const end = last < localDay(now, timeZone) ? startOf(last + 1, timeZone) : start;
  return start >= link.timedFrom && link.known.some(({ from, to }) => from <= start && end <= to);
}

function figure(state: State, first: number, last: number, moment: Moment) {
  const links = countedLinks(state);
  const money = links.flatMap((link) => during(link.money, first, last, moment.timeZone));
  const sum = convert(
    money.map((it) => ({ ...it, day: utcDay(it.at) })),
    state
  );
  const isKnown = links.some((link) => knows(link, first, Infinity, moment));
  const waitingFor = links.filter((link) => !knows(link, first, last, moment));
  const isComplete = isKnown && waitingFor.length + sum.notConverted.length === 0;
  const { minor, notConverted } = sum;
  const shown = {
    minor,
    notConverted,
    isKnown,
    waitingFor: waitingFor.map((it) => it.name).sort(),
  };
  return { first, last, exact: sum.exact, isComplete, shown };
}

function comparison(later, earlier) {
  if (!later.isComplete || !earlier.isComplete) return null;
  const [top, bottom] = earlier.exact;
  const difference = plus(later.exact, [-top, bottom]);
  return {
    against: { first: nameOf(earlier.first), last: nameOf(earlier.last) },
    differenceMinor: nearest(difference),
    perMillion:
      earlier.shown.minor > 0n ? nearest(times(difference, [bottom * 1_000_000n, top])) : null,
  };
}

function recurring(state: State, { now, timeZone }: Moment) {
  const today = localDay(now, timeZone);
  const all = countedLinks(state)
    .filter(({ levels }) => levels.length > 0)
    .map(({ levels }) => levels.map((it) => ({ ...it, day: localDay(it.at, timeZone) })));
  function level(levels: { subscribers: number }[]) {
    const subscribers = levels.reduce((sum, it) => sum + it.subscribers, 0);
    const mrr = { day: today, currency: 'USD', hundredths: subscribers * CENTS_PER_SUBSCRIBER };
    const { minor, notConverted } = convert(levels.length > 0 ? [mrr] : [], state);
    return { minor, notConverted, subscribers };
  }
  const days = (all[0] ?? [])
    .map(({ day }) => day)
    .filter((day) => all.every((it) => it.at(-1).day !== day && it.some((one) => one.day === day)));
  const day = days.find((it) => it >= today - 28) ?? days.at(-1);
  const then = all.map((levels) => levels.findLast((it) => it.day === day));
  return {
    isKnown: all.length > 0,
    ...level(all.map((levels) => levels.at(-1))),
    earlier: day === undefined ? null : { day: nameOf(day), ...level(then) },
  };
}

export function expectedFigures(state: State, moment: Moment) {
  const day = localDay(moment.now, moment.timeZone);
  const over = (first: number, last: number) => figure(state, first, last, moment);
  const [lastMonth, thisMonth, nextMonth] = [-1, 0, 1].map((months) => monthStart(day, months));
  const [today, month, last28] = [over(day, day), over(thisMonth, day), over(day - 27, day)];
  const sameDays = over(lastMonth, Math.min(lastMonth + day - thisMonth, thisMonth - 1));
  const recent = over(day - 28, day - 1);
  const daysLeft = BigInt(nextMonth - 1 - day);
  const isUpToDate = today.shown.waitingFor.length === 0;
  const successes = countedLinks(state).map(({ syncedAt }) => syncedAt);
  return {
    today: today.shown,
    month: month.shown,
    last28: last28.shown,
    yesterday: over(day - 1, day - 1).shown,
    tomorrowMinor: over(day + 1, day + 1).shown.minor,
    recurring: recurring(state, moment),
    monthChange: isUpToDate ? comparison(month, sameDays) : null,
    last28Change: isUpToDate ? comparison(last28, over(day - 55, day - 28)) : null,
    weekChange: comparison(over(day - 7, day - 1), over(day - 14, day - 8)),
    monthEndMinor:
      daysLeft > 0n && month.isComplete && recent.isComplete
        ? nearest(plus(month.exact, times(recent.exact, [daysLeft, 28n])))
        : null,
    updatedAt: successes.length > 0 ? Math.min(...successes) : null,
  };
}
