import { MINUTE } from '@/lib/calendar/instant';
import type { Published } from '@/lib/storage/publishing-record';

import type { SnapshotContent, WidgetSnapshot } from './snapshot';

/** A newer sync time alone then costs at most 48 of a widget's 40 to 70 daily reloads. */
export const AGE_STEP = 30 * MINUTE;

const SYNC_TIME_FIELDS = ['updatedAt', 'staleAt', 'age'];

/** 64-bit FNV-1a. */
function digestOf(text: string): string {
  let hash = 0xcbf29ce484222325n;
  for (let index = 0; index < text.length; index += 1) {
    hash = ((hash ^ BigInt(text.charCodeAt(index))) * 0x100000001b3n) & 0xffffffffffffffffn;
  }
  return hash.toString(16);
}

/** A locked watch's copy is published with every sync, and differs only in its order. */
export function digestWithoutOrder(snapshot: WidgetSnapshot): string {
  return digestOf(JSON.stringify({ ...snapshot, installedAt: 0, counter: 0 }));
}

export function summaryOf(content: SnapshotContent): Published {
  const picture = JSON.stringify(content, (name, value: unknown) => {
    return SYNC_TIME_FIELDS.includes(name) ? undefined : value;
  });
  return { digest: digestOf(picture), updatedAt: content.updatedAt };
}

/** The time shown may lag behind a sync that changed nothing, but never runs ahead of it. */
export function isNews(next: Published, last: Published | null, ageStep: number): boolean {
  if (next.digest !== last?.digest) return true;
  const gained = (next.updatedAt ?? 0) - (last.updatedAt ?? 0);
  return gained < 0 || gained >= ageStep;
}
