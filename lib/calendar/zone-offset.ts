import { DAY, type Instant, MINUTE, QUARTER_HOUR } from './instant';

/** No zone changes its offset twice in a week, so one record describes a week exactly. */
const WEEK = 7 * DAY;

interface WeekOffsets {
  readonly before: number;
  readonly after: number;
  readonly changeAt: Instant;
}

/** Hermes on iOS knows these zones only by their former names. */
const FORMER_NAMES: Readonly<Record<string, string>> = {
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Europe/Kyiv': 'Europe/Kiev',
};

/** How systems name a zone that has no name. Intl refuses these. */
const FIXED_OFFSET = /^GMT([+-])(0\d|1[0-4]):?([0-5]\d)?$/;

type OffsetFinder = (instant: Instant) => number;

const finders = new Map<string, OffsetFinder>([['UTC', () => 0]]);

function askIntl(timeZone: string): OffsetFinder {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone: FORMER_NAMES[timeZone] ?? timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hour12: true,
  });
  return (instant) => {
    const text = formatter.format(instant);
    const [month = NaN, day, year = NaN, hour = NaN, minute] = (text.match(/\d+/g) ?? []).map(
      Number
    );
    // A phone set to 24-hour time may ignore `hour12`.
    const hourOfDay = /[AP]M/i.test(text) ? (hour % 12) + (/PM/i.test(text) ? 12 : 0) : hour % 24;
    const offset = Date.UTC(year, month - 1, day, hourOfDay, minute) - instant;
    if (!(Math.abs(offset) < DAY)) throw new RangeError(`Cannot read the time in ${timeZone}`);
    return Math.round(offset / MINUTE) * MINUTE;
  };
}

function measureWeek(start: Instant, ask: OffsetFinder): WeekOffsets {
  let early = start;
  let late = start + WEEK;
  const before = ask(early);
  const after = ask(late);
  while (before !== after && late - early > QUARTER_HOUR) {
    const middle = early + Math.floor((late - early) / QUARTER_HOUR / 2) * QUARTER_HOUR;
    if (ask(middle) === before) early = middle;
    else late = middle;
  }
  return { before, after, changeAt: late };
}

function rememberingFinder(timeZone: string): OffsetFinder {
  const [, sign, hours, minutes = '0'] = FIXED_OFFSET.exec(timeZone) ?? [];
  if (hours) return () => Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) * MINUTE;
  const ask = askIntl(timeZone);
  const weeks = new Map<number, WeekOffsets>();
  return (instant) => {
    const index = Math.floor(instant / WEEK);
    let week = weeks.get(index);
    if (!week) weeks.set(index, (week = measureWeek(index * WEEK, ask)));
    return instant < week.changeAt ? week.before : week.after;
  };
}

/** Milliseconds by which the zone's clocks are ahead of UTC. Intl is slow, so it is asked by week. */
export function offsetAt(instant: Instant, timeZone: string): number {
  let finder = finders.get(timeZone);
  if (!finder) finders.set(timeZone, (finder = rememberingFinder(timeZone)));
  return finder(instant);
}
