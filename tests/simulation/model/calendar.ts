// The model imports nothing from the app. Its days are numbers, and only Intl knows the zones.
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Intl and Date are slow, and the model asks them the same things after every step. */
function remembered<Value, Result>(find: (value: Value, timeZone?: string) => Result) {
  const zones = new Map<string, Map<Value, Result>>();
  return (value: Value, timeZone?: string) => {
    const answers = zones.get(timeZone) ?? zones.set(timeZone, new Map()).get(timeZone);
    return answers.get(value) ?? answers.set(value, find(value, timeZone)).get(value);
  };
}

const formatterFor = remembered(
  (timeZone: string) => new Intl.DateTimeFormat('sv-SE', { timeZone })
);
const askIntl = (instant: number, timeZone: string) =>
  Date.parse(formatterFor(timeZone).format(instant)) / DAY;

export const utcDay = (instant: number) => Math.floor(instant / DAY);
export const nameOf = remembered((day: number) => new Date(day * DAY).toISOString().slice(0, 10));
export const localDay = remembered(askIntl);

export const startOf = remembered((day: number, timeZone) => {
  let [before, within] = [(day - 1) * DAY, (day + 1) * DAY];
  while (within - before > 1) {
    const middle = Math.floor((before + within) / 2);
    if (askIntl(middle, timeZone) < day) before = middle;
    else within = middle;
  }
  return within;
});

/** The first day of the month that lies `months` after that of `day`. */
export function monthStart(day: number, months = 0) {
  const date = new Date(day * DAY);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + months) / DAY;
}
