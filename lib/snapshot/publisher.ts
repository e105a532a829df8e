import { SLOTS } from '@/lib/connections/connection';
import type { Runtime } from '@/lib/runtime/create-runtime';
import { isEraseUnfinished } from '@/lib/storage/erase';
import {
  openPublishingRecord,
  type PublishingRecord,
  savePublishingRecord,
} from '@/lib/storage/publishing-record';
import { damagedSourceCount, type Saved } from '@/lib/storage/saved';
import { takeTurns } from '@/lib/storage/turns';

import { buildSnapshot, watchCopy } from './build-snapshot';
import { AGE_STEP, isNews, summaryOf } from './news';
import type { SnapshotContent, WidgetSnapshot } from './snapshot';

/** Hands the two copies to the platform. */
export type Deliver = (forWidgets: WidgetSnapshot, forWatch: WidgetSnapshot) => Promise<void>;

export interface Publisher {
  /** What would be published now. Null where storage could not be read. */
  read(): Promise<SnapshotContent | null>;
  /** Delivers it if it is news. With `exactAge`, any newer sync time is. It throws on failure. */
  publish(options?: { exactAge: boolean }): Promise<void>;
  /** Call it as the sources go: only then does storage show that "Delete all data" is the cause. */
  noteEmptied(): void;
}

/** Storage that is locked, as before a phone's first unlock, must not pass for empty storage. */
function isUnreadable(saved: Saved): boolean {
  const lacksCurrency = saved.damaged.some(({ key }) => key === 'settings');
  return damagedSourceCount(saved) === SLOTS.length || (lacksCurrency && saved.sources.length > 0);
}

export function createPublisher(
  { core, open }: Runtime,
  deliver: Deliver,
  locale: () => string
): Publisher {
  const { disk, clock, repository, bundledRates } = core;
  let record: PublishingRecord | undefined;
  let sawErase = false;
  const inTurn = takeTurns();

  async function openRecord(): Promise<PublishingRecord> {
    return (record ??= await openPublishingRecord(disk, clock.now()));
  }

  /** Full storage must not freeze the widgets, so the record lives on in memory. */
  async function keep(next: PublishingRecord): Promise<void> {
    record = next;
    await savePublishingRecord(disk, next).catch(() => undefined);
  }

  async function read(): Promise<SnapshotContent | null> {
    await open();
    const saved = repository.current();
    if (isUnreadable(saved)) return null;
    if (saved.sources.length > 0) sawErase = false;
    const isErased = saved.sources.length === 0 && (sawErase || (await openRecord()).isErased);
    const here = { now: clock.now(), timeZone: clock.timeZone(), locale: locale() };
    return buildSnapshot(saved, bundledRates, here, isErased);
  }

  async function publish(exactAge: boolean): Promise<void> {
    const content = await read();
    if (!content) return;
    const last = await openRecord();
    const summary = summaryOf(content);
    if (!isNews(summary, last.published, exactAge ? 1 : AGE_STEP)) return;

    // The clock keeps the counter rising where it cannot be saved, and the saved one where the
    // clock is turned back.
    const counter = Math.max(last.counter + 1, clock.now());
    const order = { installedAt: last.installedAt, counter };
    const isErased = content.state === 'erased';
    await keep({ ...order, isErased, published: null });
    await deliver({ ...order, ...content }, { ...order, ...watchCopy(content) });
    await keep({ ...order, isErased, published: summary });
  }

  return {
    read: () => inTurn(read),
    publish: (options) => inTurn(() => publish(options?.exactAge ?? false)),
    noteEmptied() {
      const isErasing = isEraseUnfinished(disk);
      void inTurn(async () => (sawErase = (await isErasing) || sawErase));
    },
  };
}
