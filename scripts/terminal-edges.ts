import { randomUUID } from 'node:crypto';

import type { Edges } from '@/lib/runtime/edges';
import { memoryKeychain } from '@/lib/secrets/keychain';
import { memoryDisk } from '@/lib/storage/disk';

/** The edges of a command: storage that lasts as long as the process, and no analytics. */
export function terminalEdges(): Omit<Edges, 'transport' | 'clock' | 'bundledRates'> {
  return {
    disk: memoryDisk(),
    keychain: memoryKeychain(),
    connectivity: { isOnline: async () => true, onChange: () => () => undefined },
    newId: randomUUID,
    rateAddress: null,
    google: null,
    trackingAuthority: null,
    analyticsAddress: null,
    build: { version: '', platform: 'probe' },
  };
}
