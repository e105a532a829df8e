import type { Instant } from '@/lib/calendar/instant';
import type { FaultKind } from '@/lib/faults/fault';
import type { History } from '@/lib/history/history';
import type { Account, SourceType, SyncReport } from '@/lib/sources/kit/adapter';

export const MAX_CONNECTIONS = 20;

/** Each connection has one numbered place in storage and in the keychain. */
export const SLOTS: readonly number[] = Array.from({ length: MAX_CONNECTIONS }, (_, slot) => slot);

export const MONEY_MODES = ['live', 'test', 'sample'] as const;

/** Only `live` is real money. */
export type MoneyMode = (typeof MONEY_MODES)[number];

export type ConnectionStatus = 'connected' | 'syncing' | 'error' | 'disabled';

export interface ConnectionError {
  readonly kind: FaultKind;
  readonly message: string;
  /** Automatic syncs wait until then. */
  readonly retryAt: Instant | null;
}

export interface Connection {
  readonly id: string;
  readonly type: SourceType;
  readonly label: string;
  readonly account: Account;
  /** New with each change of credentials. It ties the record to its secret and its syncs. */
  readonly credentialId: string;
  readonly mode: MoneyMode;
  readonly enabled: boolean;
  /** The last success. */
  readonly lastSyncAt: Instant;
  readonly lastError: ConnectionError | null;
  readonly createdAt: Instant;
}

/** All that is saved of one connection. It is written as one record, so it changes as one. */
export interface Source {
  readonly slot: number;
  readonly connection: Connection;
  readonly history: History;
  readonly report: SyncReport;
}

/** "Syncing" is never stored, so a kill cannot leave a connection stuck in it. */
export function statusOf(connection: Connection, isSyncing: boolean): ConnectionStatus {
  if (!connection.enabled) return 'disabled';
  if (isSyncing) return 'syncing';
  return connection.lastError ? 'error' : 'connected';
}

export function findSource(sources: readonly Source[], id: string): Source | undefined {
  return sources.find(({ connection }) => connection.id === id);
}

export function withConnection(source: Source, changes: Partial<Connection>): Source {
  return { ...source, connection: { ...source.connection, ...changes } };
}
