import * as v from 'valibot';

import type { Disk } from '@/lib/storage/disk';
import { readRecord, removeRecord, writeRecord } from '@/lib/storage/record';
import { instantSchema } from '@/lib/storage/schemas';

import { ANSWERS, type ConsentRecord, ORIGINS, PURPOSES } from './decisions';

/** Each has a key of its own. Permits come first, so a kill between writes leaves no false yes. */
export const PARTS = [...PURPOSES, 'decisions'] as const;

export type Part = (typeof PARTS)[number];

const permitSchema = v.nullable(v.string());

const recordSchema = v.object({
  tracking: permitSchema,
  sharing: permitSchema,
  decisions: v.nullable(
    v.array(
      v.object({
        purpose: v.picklist(PURPOSES),
        answer: v.picklist(ANSWERS),
        at: instantSchema,
        origin: v.picklist(ORIGINS),
        notice: v.number(),
        recipient: v.nullable(v.string()),
      })
    )
  ),
});

const keyOf = (part: Part): string => `consent.${part}`;

/** Null where any part is unreadable, or newer than the app. */
export async function readConsent(disk: Disk): Promise<ConsentRecord | null> {
  const parts = await Promise.all(
    PARTS.map(async (part) => {
      const found = await readRecord(disk, keyOf(part), (data) => data);
      if (found.state === 'read') return [part, found.value];
      return [part, found.state === 'missing' ? null : undefined];
    })
  );
  const parsed = v.safeParse(recordSchema, Object.fromEntries(parts));
  return parsed.success ? parsed.output : null;
}

/** Null removes the part. Resolves to whether storage took the change. */
export function savePart(disk: Disk, part: Part, value: ConsentRecord[Part]): Promise<boolean> {
  const key = keyOf(part);
  return (value === null ? removeRecord(disk, key) : writeRecord(disk, key, value)).then(
    () => true,
    () => false
  );
}
