import { setImmediate } from 'node:timers/promises';

import type { Transport } from '@/lib/http/transport';

import { createDevice } from '../support/device';
import { RATES } from './model/money';

export const TROUBLES = ['kill', 'oneFailure', 'fullDisk', 'deadDisk', 'locked', 'deaf'] as const;

/** It begins once `after` writes, to disk or keychain, have gone through. */
export interface Trouble {
  kind: (typeof TROUBLES)[number];
  after: number;
  hasStruck?: boolean;
}

type Call = `${'disk' | 'keychain'} ${'read' | 'write' | 'remove'}`;

const STRIKES: Record<Trouble['kind'], RegExp> = {
  kill: /write|remove/,
  oneFailure: /write|remove/,
  fullDisk: /disk write/,
  deadDisk: /disk (write|remove)/,
  locked: /keychain/,
  // iOS reports success for a deletion that failed.
  deaf: /keychain remove/,
};

/** Everything here runs on promises alone, so one turn of the event loop finishes all that can. */
export const untilIdle = () => setImmediate();

export type Phone = ReturnType<typeof createPhone>;

export function createPhone(network: Transport) {
  let held: (() => void)[] | null = null;
  const device = createDevice({
    rates: RATES,
    async transport(request) {
      if (held) await new Promise<void>((release) => held.push(release));
      return device.isOnline ? network(request) : 'unreachable';
    },
  });

  function storeOf(place: 'disk' | 'keychain', items: Map<string, string>, run) {
    async function perform<T>(call: Call, effect: () => T): Promise<T> {
      const { trouble } = phone;
      const isSpent = trouble?.kind === 'oneFailure' && trouble.hasStruck;
      if (!run.isDead && trouble?.after <= 0 && !isSpent && STRIKES[trouble.kind].test(call)) {
        trouble.hasStruck = true;
        if (trouble.kind === 'deaf') return undefined;
        if (trouble.kind !== 'kill') throw new Error(`${call} failed`);
        run.isDead = true;
      }
      if (run.isDead) return new Promise(() => {});
      if (trouble && !call.endsWith('read')) trouble.after -= 1;
      return effect();
    }
    return {
      read: (key) => perform(`${place} read`, () => items.get(key) ?? null),
      write: (key, text) => perform(`${place} write`, () => void items.set(key, text)),
      remove: (key) => perform(`${place} remove`, () => void items.delete(key)),
    };
  }

  const phone = {
    device,
    app: null as Awaited<ReturnType<typeof device.launch>>,
    trouble: null as Trouble | null,
    run: { isDead: false },

    async launch() {
      phone.run.isDead = true;
      phone.run = { isDead: false };
      phone.app = await device.launch({
        disk: storeOf('disk', device.stored, phone.run),
        keychain: storeOf('keychain', device.keychainItems, phone.run),
        clock: { now: () => device.now, timeZone: () => device.timeZone, sleep: async () => {} },
      });
    },

    /** Starts work and holds back its first requests. Gives the way to let them go. */
    async holding(start: () => void) {
      const waiting = (held = []);
      start();
      await untilIdle();
      held = null;
      return () => waiting.forEach((release) => release());
    },
  };
  return phone;
}
