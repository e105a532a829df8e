import * as v from 'valibot';

import { SLOTS } from '@/lib/connections/connection';
import { Fault } from '@/lib/faults/fault';

import type { Keychain } from './keychain';

/** Holds a sign-in, or a change of credentials, that is under way. */
export const PENDING_ITEM = 'pending';

export function connectionItem(slot: number): string {
  return `connection.${slot}`;
}

/** The names are fixed, because the keychain cannot be listed and outlives a reinstall. */
export const ITEM_NAMES: readonly string[] = [PENDING_ITEM, ...SLOTS.map(connectionItem)];

function keychainFault(): never {
  throw new Fault(
    'keychain',
    'The keychain is locked or unavailable. Unlock the device and retry.'
  );
}

export interface Items {
  /** Null where the item is absent or is of another kind. */
  read<T>(name: string, schema: v.GenericSchema<unknown, T>): Promise<T | null>;
  write(name: string, value: object): Promise<void>;
  remove(name: string): Promise<void>;
}

export function keychainItems(keychain: Keychain): Items {
  const readText = (name: string): Promise<string | null> => {
    return keychain.read(name).catch(keychainFault);
  };
  return {
    async read(name, schema) {
      const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), await readText(name));
      return parsed.success ? parsed.output : null;
    },
    write: (name, value) => keychain.write(name, JSON.stringify(value)).catch(keychainFault),
    async remove(name) {
      if ((await readText(name)) === null) return;
      await keychain.remove(name).catch(keychainFault);
      // iOS reports no failure to delete.
      if ((await readText(name)) !== null) keychainFault();
    },
  };
}
