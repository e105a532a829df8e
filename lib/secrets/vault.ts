import * as v from 'valibot';

import { SLOTS, type Source } from '@/lib/connections/connection';

import { connectionItem, ITEM_NAMES, keychainItems, PENDING_ITEM } from './items';
import type { Keychain } from './keychain';

const secretSchema = v.object({
  connectionId: v.string(),
  credentialId: v.string(),
  kind: v.picklist(['apiKey', 'oauthRefresh']),
  value: v.string(),
  expiresAt: v.nullable(v.number()),
});

export type Secret = v.InferOutput<typeof secretSchema>;

/**
 * A secret is saved in three steps: `stage`, write the connection's record, `settle`. The record
 * decides which secret is its own, so a kill between any two leaves the old pair or the new.
 */
export interface Vault {
  read(source: Source): Promise<Secret | null>;
  stage(secret: Secret): Promise<void>;
  /** Moves a staged secret to its source's item, or drops it where no source claims it. */
  settle(sources: readonly Source[]): Promise<void>;
  remove(slot: number): Promise<void>;
  /** Removes every connection item that is not its source's own. */
  removeOrphans(sources: readonly Source[]): Promise<void>;
  removeAll(): Promise<void>;
}

function belongsTo({ connection }: Source, secret: Secret | null): boolean {
  return secret?.connectionId === connection.id && secret.credentialId === connection.credentialId;
}

export function createVault(keychain: Keychain): Vault {
  const items = keychainItems(keychain);

  async function readOwn(name: string, source: Source): Promise<Secret | null> {
    const secret = await items.read(name, secretSchema);
    return belongsTo(source, secret) ? secret : null;
  }

  return {
    async read(source) {
      return (await readOwn(connectionItem(source.slot), source)) ?? readOwn(PENDING_ITEM, source);
    },
    stage: (secret) => items.write(PENDING_ITEM, secret),
    async settle(sources) {
      const staged = await items.read(PENDING_ITEM, secretSchema);
      if (!staged) return;
      const owner = sources.find((source) => belongsTo(source, staged));
      if (owner) await items.write(connectionItem(owner.slot), staged);
      await items.remove(PENDING_ITEM);
    },
    remove: (slot) => items.remove(connectionItem(slot)),
    async removeOrphans(sources) {
      for (const slot of SLOTS) {
        const source = sources.find((it) => it.slot === slot);
        const name = connectionItem(slot);
        if (!source || !(await readOwn(name, source))) await items.remove(name);
      }
    },
    async removeAll() {
      for (const name of ITEM_NAMES) await items.remove(name);
    },
  };
}
