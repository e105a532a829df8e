import * as v from 'valibot';

import { Fault } from '@/lib/faults/fault';

import type { Disk } from './disk';

export const FORMAT_VERSION = 1;

/** Android can write a row above 2 MB, but can never read it back. */
const MAX_RECORD_LENGTH = 1_900_000;

export type Damage = 'unreadable' | 'newer';

type ReadResult<T> =
  { readonly state: 'missing' | Damage } | { readonly state: 'read'; readonly value: T };

const envelope = v.object({
  format: v.pipe(v.number(), v.minValue(1)),
  data: v.optional(v.unknown()),
});

/** `decode` checks the data, and throws where it is wrong. */
export async function readRecord<T>(
  disk: Disk,
  key: string,
  decode: (data: unknown) => T
): Promise<ReadResult<T>> {
  try {
    const text = await disk.read(key);
    if (text === null) return { state: 'missing' };
    const { format, data } = v.parse(envelope, JSON.parse(text));
    return format > FORMAT_VERSION ? { state: 'newer' } : { state: 'read', value: decode(data) };
  } catch {
    return { state: 'unreadable' };
  }
}

/** Data that would not read back must not take the place of data that does. */
export function requireReadable<T>(schema: v.GenericSchema, data: T): T {
  if (v.is(schema, data)) return data;
  throw new Fault('unexpected', 'Could not save: the data is not valid. Nothing was changed.');
}

export function storageFault(): never {
  throw new Fault('storage', 'Could not save: storage may be full. Free some space and try again.');
}

export async function writeRecord(disk: Disk, key: string, data: unknown): Promise<void> {
  const text = JSON.stringify({ format: FORMAT_VERSION, data });
  if (text.length > MAX_RECORD_LENGTH) {
    throw new Fault('tooLarge', 'Could not save: the data is over the limit of 1.9 MB a source.');
  }
  await disk.write(key, text).catch(storageFault);
}

export async function removeRecord(disk: Disk, key: string): Promise<void> {
  await disk.remove(key).catch(storageFault);
}
