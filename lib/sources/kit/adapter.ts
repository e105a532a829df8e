import type { Instant } from '@/lib/calendar/instant';
import type { SubscriptionSnapshot } from '@/lib/history/history';
import type { SyncedWindow } from '@/lib/history/merge';
import type { HttpClient } from '@/lib/http/client';
import type { CurrencyCode } from '@/lib/money/currencies';

export const SOURCE_TYPES = [
  'adNetwork',
  'adsPlatform',
  'storefront',
  'subscriptionAnalytics',
  'krGateway',
  'freelanceMarket',
] as const;

export type SourceType = (typeof SOURCE_TYPES)[number];

/** The provider's account, as the provider describes it. */
export interface Account {
  /** Its store, project, publisher or merchant id. Empty while the provider has not told it. */
  readonly ref: string;
  readonly name: string;
  /** The zone in which the provider dates its figures. */
  readonly timeZone: string;
  readonly currency: CurrencyCode | null;
}

export const SKIP_REASONS = ['status', 'currency', 'unreadable'] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

/** What the last successful sync has to say about its figures. */
export interface SyncReport {
  /** Rows that could not be understood and were left out. */
  readonly skipped: Readonly<Record<SkipReason, number>>;
  readonly warnings: readonly string[];
  /** Its revenue may hold ad income that could not be told apart. */
  readonly mayHoldAds: boolean;
}

export interface EntryBatch extends SyncedWindow {
  readonly account: Account;
  /** The key belongs to the provider's test mode. */
  readonly isTest: boolean;
  readonly report: SyncReport;
}

/** Reads one account for one sync. It gives the whole window or throws a `Fault`. */
export interface SourceAdapter {
  fetchEntries(since: Instant): Promise<EntryBatch>;
  fetchSnapshot?(): Promise<SubscriptionSnapshot>;
}

export interface Credential {
  /** An API key, or a refresh token. */
  readonly secret: string;
  /** Empty where the provider needs none, or is to be asked. */
  readonly accountRef: string;
}

export interface AdapterContext extends Credential {
  /** For a Google source, it sends the access token itself. */
  readonly http: HttpClient;
  /** The secret, and each access token sent for it so far. For `quoteSafely`. */
  secrets(): readonly string[];
  readonly now: Instant;
  /** The account as the last sync left it. Null where it is to be read afresh. */
  readonly known: Account | null;
}
