import * as v from 'valibot';

import type { Instant } from '@/lib/calendar/instant';
import { Fault } from '@/lib/faults/fault';
import type { Order } from '@/lib/snapshot/snapshot';

import type { Disk } from './disk';
import { readRecord, writeRecord } from './record';
import { instantSchema } from './schemas';

const KEY = 'publishing';

/** What the widgets and the watch were last given. It holds no amount. */
export interface Published {
  readonly digest: string;
  readonly updatedAt: Instant | null;
}

/** It outlasts "Delete all data", or the watch would take the erasure for an older snapshot. */
export interface PublishingRecord extends Order {
  readonly isErased: boolean;
  /** Null until a publish is known to have ended well. */
  readonly published: Published | null;
}

const schema = v.object({
  installedAt: instantSchema,
  counter: v.pipe(v.number(), v.safeInteger()),
  isErased: v.boolean(),
  published: v.nullable(v.object({ digest: v.string(), updatedAt: v.nullable(instantSchema) })),
});

export function savePublishingRecord(disk: Disk, record: PublishingRecord): Promise<void> {
  return writeRecord(disk, KEY, record);
}

/** Throws where no order can be had that a later launch would not fall behind. */
export async function openPublishingRecord(disk: Disk, now: Instant): Promise<PublishingRecord> {
  const found = await readRecord(disk, KEY, (data) => v.parse(schema, data));
  if (found.state === 'read') return found.value;
  if (found.state === 'newer') {
    throw new Fault('storage', 'A newer version of the app saved this data. Update the app.');
  }
  const fresh = { installedAt: now, counter: 0, isErased: false, published: null };
  // It holds nothing of the user's, so it is replaced. Were it left, it might read again one day,
  // and the watch would then refuse every snapshot as coming from an earlier install.
  if (found.state === 'unreadable') await savePublishingRecord(disk, fresh);
  return fresh;
}
