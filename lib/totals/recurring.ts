import { type Day, shiftDay } from '@/lib/calendar/day';
import { dayAt } from '@/lib/calendar/zone';
import type { History, SubscriptionSnapshot } from '@/lib/history/history';
import { toFine } from '@/lib/money/amount';

import { convertAndAdd, type Sum } from './sum';
import type { Earner, Viewpoint } from './viewpoint';

export interface RecurringLevel {
  readonly mrr: Sum;
  readonly subscribers: number;
}

export interface Recurring extends RecurringLevel {
  /** False when no source reports subscriptions. */
  readonly isKnown: boolean;
  /** The same sources on an earlier day, at today's rates, so that only real change shows. */
  readonly earlier: (RecurringLevel & { readonly day: Day }) | null;
}

export function latestSnapshot({ snapshots }: History): SubscriptionSnapshot | null {
  return snapshots.reduce<SubscriptionSnapshot | null>(
    (latest, snapshot) => (latest && latest.takenAt > snapshot.takenAt ? latest : snapshot),
    null
  );
}

function levelOf(snapshots: readonly SubscriptionSnapshot[], view: Viewpoint): RecurringLevel {
  const amounts = snapshots.map(({ mrr, currency }) => {
    return { date: view.today, currency, amount: toFine(mrr) };
  });
  return {
    mrr: convertAndAdd(amounts, view),
    subscribers: snapshots.reduce((count, { activeSubscribers }) => count + activeSubscribers, 0),
  };
}

/** Looks 28 days back, or as near to that as there is a day with a snapshot from every source. */
function earlierLevel(histories: readonly History[], view: Viewpoint): Recurring['earlier'] {
  const olderByDay = histories.map((history) => {
    const byDay = new Map(history.snapshots.map((it) => [dayAt(it.takenAt, view.timeZone), it]));
    byDay.delete(dayAt(latestSnapshot(history)?.takenAt ?? 0, view.timeZone));
    return byDay;
  });
  const shared = [...(olderByDay[0]?.keys() ?? [])]
    .filter((day) => olderByDay.every((byDay) => byDay.has(day)))
    .sort();
  const wanted = shiftDay(view.today, -28);
  const day = shared.find((it) => it >= wanted) ?? shared[shared.length - 1];
  if (!day) return null;
  const snapshots = olderByDay.flatMap((byDay) => byDay.get(day) ?? []);
  return { day, ...levelOf(snapshots, view) };
}

export function recurringFor(earners: readonly Earner[], view: Viewpoint): Recurring {
  const histories = earners.map(({ history }) => history).filter((it) => it.snapshots.length > 0);
  const latest = histories.flatMap((history) => latestSnapshot(history) ?? []);
  return {
    ...levelOf(latest, view),
    isKnown: histories.length > 0,
    earlier: earlierLevel(histories, view),
  };
}
