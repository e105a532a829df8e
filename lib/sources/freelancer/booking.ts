import type { Instant } from '@/lib/calendar/instant';

import type { BatchBuilder } from '../kit/batch';
import { type ListedRow, milestoneRow } from './replies';

const NOT_RELEASED = ['frozen', 'requested_release', 'pending', 'disputed', 'canceled'];

function undatedWarning(count: number): string {
  return count === 1
    ? '1 milestone has no release time, so it counts on the day that it was set up.'
    : `${count} milestones have no release time, so they count on the days that they were set up.`;
}

/** Books what was released to the user. What they paid to others is not income. */
export function bookMilestones(
  batch: BatchBuilder,
  rows: readonly ListedRow[],
  { userId, since }: { userId: string; since: Instant }
): void {
  let undated = 0;
  for (const { fields } of rows) {
    const milestone = batch.read(milestoneRow, fields);
    if (milestone?.bidder_id !== userId || NOT_RELEASED.includes(milestone.status)) continue;
    const { status, amount, currency, time_released: releasedAt } = milestone;
    if (releasedAt && releasedAt < since) continue;
    const at = releasedAt || milestone.time_created;
    if (status !== 'cleared') batch.skip('status');
    else if (!at) batch.skip('unreadable');
    else {
      // One set up before the window is told of too: it may have been released inside it.
      if (!releasedAt) undated += 1;
      batch.add({ at, amount, currency: currency.code, kind: 'payout' });
    }
  }
  if (undated > 0) batch.warn(undatedWarning(undated));
}
