import { QueryClient } from '@tanstack/query-core';

import { dayAt } from '@/lib/calendar/zone';
import { addConnection } from '@/lib/connections/connect';
import type { Connection } from '@/lib/connections/connection';
import type { Draft } from '@/lib/connections/draft';
import { type AskAboutHistory, editConnection } from '@/lib/connections/edit';
import { deleteAllData, deleteConnection, setEnabled } from '@/lib/connections/manage';
import { recover } from '@/lib/connections/recover';
import { addSamples, removeSamples } from '@/lib/connections/samples';
import type { CurrencyCode } from '@/lib/money/currencies';
import { createAccessTokens } from '@/lib/oauth/access-tokens';
import { type Overview, overviewOf } from '@/lib/overview/overview';
import { removeOwnRate, saveOwnRate } from '@/lib/rates/own-rates';
import type { OwnRate } from '@/lib/rates/rate-book';
import { refreshRates } from '@/lib/rates/refresh-rates';
import { createVault } from '@/lib/secrets/vault';
import type { SourceType } from '@/lib/sources/kit/adapter';
import { createRepository } from '@/lib/storage/repository';
import { createSyncer, type SyncOutcome } from '@/lib/sync/syncer';

import type { Core, Edges } from './edges';
import { createPrivacy, type Privacy } from './privacy';
import { withTrackedActions } from './tracked-actions';

/** Everything that the app can do, with no screen. Call `open` before the rest. */
export interface Runtime {
  readonly core: Core;
  readonly privacy: Privacy;
  /** Reads what is saved, once. Figures can be shown as soon as it resolves. */
  open(): Promise<void>;
  /** For a launch, a return and a background run: mends what a kill left, then syncs what is due. */
  wake(): Promise<void>;
  overview(): Overview;

  syncAll(): Promise<SyncOutcome>;
  syncOne(id: string, sampleStatus?: number): Promise<SyncOutcome>;

  addConnection(type: SourceType, draft: Draft, signal?: AbortSignal): Promise<Connection>;
  editConnection(
    id: string,
    draft: Draft,
    signal?: AbortSignal,
    ask?: AskAboutHistory
  ): Promise<void>;
  setEnabled(id: string, enabled: boolean): Promise<void>;
  deleteConnection(id: string): Promise<void>;
  addSamples(): Promise<void>;
  removeSamples(): Promise<void>;

  setDisplayCurrency(currency: CurrencyCode): Promise<void>;
  saveOwnRate(rate: OwnRate): Promise<void>;
  removeOwnRate(rate: OwnRate): Promise<void>;
  /** Asks the rate address again now, and throws where that fails. */
  fetchRates(): Promise<void>;

  /** Reads storage again, for records that could not be read. */
  reload(): Promise<void>;
  discardDamaged(key: string): Promise<void>;
  deleteAllData(): Promise<void>;
}

export function createRuntime(edges: Edges): Runtime {
  const repository = createRepository(edges.disk);
  // Retries and the offline rule are our own, so the library's are off.
  const always = { retry: false, networkMode: 'always', gcTime: Infinity } as const;
  const queries = new QueryClient({ defaultOptions: { queries: always } });
  const vault = createVault(edges.keychain);
  const accessTokens = createAccessTokens(edges);
  const privacy = createPrivacy(edges);
  const core: Core = { ...edges, repository, vault, accessTokens, queries, track: privacy.track };
  const syncer = createSyncer(core);
  let opened: Promise<void> | undefined;
  let isRecovered = false;

  const load = (): Promise<void> => repository.exclusively((writer) => writer.load());

  async function mend(): Promise<void> {
    // With the keychain locked this fails, and is tried again on the next wake.
    isRecovered = await repository
      .exclusively((writer) => recover(core, writer))
      .then(
        () => true,
        () => false
      );
  }

  /** The keychain can fail halfway through such work, so the next wake looks it over again. */
  function changingSecrets<T>(work: Promise<T>): Promise<T> {
    return work.finally(() => (isRecovered = false));
  }

  /** Figures do not wait for rates, and the Rates screen tells of a failure to fetch them. */
  const cacheRates = (): Promise<void> => refreshRates(core).catch(() => undefined);

  async function thenCacheRates<T>(work: Promise<T>): Promise<T> {
    const result = await work;
    void cacheRates();
    return result;
  }

  /** Figures do not wait for consent. Events and ads do. */
  function readStorage(): Promise<void> {
    const loading = load();
    void privacy.consent.refresh();
    return loading;
  }

  function open(): Promise<void> {
    if (!opened) {
      opened = readStorage();
      edges.disk.onOutsideChange?.(() => void readStorage());
    }
    return opened;
  }

  return withTrackedActions({
    core,
    privacy,
    open,
    async wake() {
      await open();
      void privacy.consent.refresh();
      // A background launch before the first unlock can read nothing, though nothing is damaged.
      if (repository.current().damaged.length > 0) await load().then(mend);
      else if (!isRecovered) await mend();
      await syncer.due();
      await cacheRates();
      // A background run may be suspended as soon as this resolves.
      await privacy.flush();
    },
    overview() {
      const timeZone = edges.clock.timeZone();
      const today = dayAt(edges.clock.now(), timeZone);
      return overviewOf(repository.current(), edges.bundledRates, { today, timeZone });
    },

    syncAll: () => thenCacheRates(syncer.all()),
    syncOne: (id, sampleStatus) => thenCacheRates(syncer.one(id, sampleStatus)),

    addConnection: (...args) => thenCacheRates(changingSecrets(addConnection(core, ...args))),
    editConnection: (...args) => thenCacheRates(changingSecrets(editConnection(core, ...args))),
    setEnabled: (id, enabled) => setEnabled(core, id, enabled),
    deleteConnection: (id) => changingSecrets(deleteConnection(core, id)),
    addSamples: () => thenCacheRates(addSamples(core)),
    removeSamples: () => repository.exclusively((writer) => removeSamples(core, writer)),

    setDisplayCurrency: (displayCurrency) =>
      thenCacheRates(repository.exclusively((it) => it.put('settings', { displayCurrency }))),
    saveOwnRate: (rate) => saveOwnRate(core, rate),
    removeOwnRate: (rate) => removeOwnRate(core, rate),
    fetchRates: () => refreshRates(core, true),

    reload: () => load().then(mend),
    async discardDamaged(key) {
      await repository.exclusively(async (writer) => {
        if (repository.current().damaged.some((it) => it.key === key)) await writer.remove(key);
      });
      await mend();
    },
    async deleteAllData() {
      const parts = [privacy.erase(), changingSecrets(deleteAllData(core))];
      // A failure of one is told only once the other has ended.
      await Promise.allSettled(parts);
      await Promise.all(parts);
    },
  });
}
