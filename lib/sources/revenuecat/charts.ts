import type * as v from 'valibot';

import type { Day, DayRange } from '@/lib/calendar/day';
import { DAY } from '@/lib/calendar/instant';
import { dayFromNumber } from '@/lib/calendar/zone';
import { badReply } from '@/lib/http/faults';

import { shaped } from '../kit/fields';
import { type Chart, NAME } from './replies';

/** One measure's values by UTC day, for the days asked for. A measure's place is not fixed. */
export function seriesOf(chart: Chart, names: string[], days: DayRange): Map<Day, unknown> {
  const listed = chart.measures.map((measure) => measure.display_name.trim().toLowerCase());
  const index = names.map((name) => listed.indexOf(name.toLowerCase())).find((it) => it >= 0);
  if (index === undefined) throw badReply(NAME, `its chart has no “${names[0]}” measure`);

  const points = chart.values.filter(({ measure }) => measure === index);
  if (points.length === 0 && chart.values.length > 0) {
    throw badReply(NAME, `its chart has no “${names[0]}” values`);
  }
  const series = new Map<Day, unknown>();
  for (const { cohort, value } of points) {
    const day = dayFromNumber(Math.floor(cohort / DAY));
    if (day < days.first || day > days.last) continue;
    if (series.has(day)) throw badReply(NAME, 'its chart has several values for one day');
    series.set(day, value);
  }
  return series;
}

/** For a series that is of no use with a day missing. */
export function wholeSeries<T>(
  series: ReadonlyMap<Day, unknown>,
  schema: v.GenericSchema<unknown, T>
): Map<Day, T> {
  const whole = new Map<Day, T>();
  for (const [day, value] of series) {
    const parsed = shaped(schema, value);
    if (parsed === null) throw badReply(NAME, 'a value in its chart is not a number');
    whole.set(day, parsed);
  }
  return whole;
}
