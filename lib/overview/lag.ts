import type { Day } from '@/lib/calendar/day';
import { formatDay } from '@/lib/calendar/format';
import { dayAt } from '@/lib/calendar/zone';
import type { Source } from '@/lib/connections/connection';
import type { Viewpoint } from '@/lib/totals/viewpoint';

/** For figures that outlive their day: says how old they are where a source has not synced today. */
export function lagOf(sources: readonly Source[], view: Viewpoint, locale: string): string | null {
  const days: Day[] = sources.map(({ connection }) => dayAt(connection.lastSyncAt, view.timeZone));
  const [oldest] = days.sort();
  if (!oldest || oldest >= view.today) return null;
  const isShared = days.every((day) => day === oldest);
  return `${isShared ? 'As' : 'Partly as'} of ${formatDay(oldest, locale)}`;
}
