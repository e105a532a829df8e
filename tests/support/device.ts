import type { Transport } from '@/lib/http/transport';
import type { RateTable } from '@/lib/rates/rate-table';
import { createRuntime } from '@/lib/runtime/create-runtime';
import type { Edges } from '@/lib/runtime/edges';
import { memoryKeychain } from '@/lib/secrets/keychain';
import { memoryDisk } from '@/lib/storage/disk';

import { fakeGoogleClient } from '../fakes/google-token';

interface DeviceOptions {
  transport: Transport;
  now?: string;
  timeZone?: string;
  rates?: RateTable;
}

/** A phone's edges in memory. Its fields can be changed at any time, and outlive a launch. */
export function createDevice(options: DeviceOptions) {
  let ids = 0;
  const openedPages: string[] = [];
  const device = {
    now: Date.parse(options.now ?? '2027-01-06T12:00:00Z'),
    timeZone: options.timeZone ?? 'UTC',
    isOnline: true,
    google: fakeGoogleClient((url) => openedPages.push(url)) as Edges['google'],
    /** Each address that the app opened in the browser. */
    openedPages,
    transport: options.transport,
    stored: new Map<string, string>(),
    keychainItems: new Map<string, string>(),
    /** Each retry's wait. Waiting moves the clock and takes no time. */
    waits: [] as number[],

    /** Starts the app afresh on what is stored. */
    async launch(overrides: Partial<Edges> = {}) {
      const runtime = createRuntime({
        disk: memoryDisk(device.stored),
        keychain: memoryKeychain(device.keychainItems),
        transport: (request) => device.transport(request),
        connectivity: { isOnline: async () => device.isOnline, onChange: () => () => {} },
        clock: {
          now: () => device.now,
          timeZone: () => device.timeZone,
          async sleep(milliseconds) {
            device.waits.push(milliseconds);
            device.now += milliseconds;
          },
        },
        newId: () => `id-${(ids += 1)}`,
        bundledRates: options.rates ?? { base: 'USD', rates: {} },
        rateAddress: null,
        google: device.google,
        trackingAuthority: null,
        analyticsAddress: null,
        build: { version: '1.0.0', platform: 'android' },
        ...overrides,
      });
      await runtime.open();
      return runtime;
    },
  };
  return device;
}
