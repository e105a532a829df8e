import { BASE, type DayRates } from './day-rates';

/** One day to a line, oldest first, so that an update's diff shows the days that came and went. */
export function formatTable(days: readonly DayRates[]): string {
  if (days.length === 0) throw new Error('No daily rates were found.');
  // Two versions can carry the same day. The later one wins.
  const lines = [...new Map(days.map(({ date, rates }) => [date, rates]))]
    .map(([date, rates]) => `"${date}":${JSON.stringify(rates)}`)
    .sort();
  return `{"base":"${BASE}","rates":{\n${lines.join(',\n')}\n}}\n`;
}
