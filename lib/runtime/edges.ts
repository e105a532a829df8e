import type { QueryClient } from '@tanstack/query-core';

import type { Track } from '@/lib/analytics/catalogue';
import type { AppBuild } from '@/lib/analytics/otlp';
import type { Clock } from '@/lib/clock/clock';
import type { TrackingAuthority } from '@/lib/consent/authority';
import type { Transport } from '@/lib/http/transport';
import type { Connectivity } from '@/lib/network/connectivity';
import type { AccessTokens } from '@/lib/oauth/access-tokens';
import type { GoogleClient } from '@/lib/oauth/google-client';
import type { RateTable } from '@/lib/rates/rate-table';
import type { Keychain } from '@/lib/secrets/keychain';
import type { Vault } from '@/lib/secrets/vault';
import type { Disk } from '@/lib/storage/disk';
import type { Repository } from '@/lib/storage/repository';

/** All that the app takes from outside itself. The phone, the probe and tests each give their own. */
export interface Edges {
  readonly disk: Disk;
  readonly keychain: Keychain;
  readonly transport: Transport;
  readonly connectivity: Connectivity;
  readonly clock: Clock;
  newId(): string;
  readonly bundledRates: RateTable;
  /** Where the publisher serves a newer rate table, if anywhere. */
  readonly rateAddress: string | null;
  /** Null on the web, and in a build with no Google client id. */
  readonly google: GoogleClient | null;
  /** Null where the app asks about tracking itself. */
  readonly trackingAuthority: TrackingAuthority | null;
  /** The publisher's own collector of usage events, if any. */
  readonly analyticsAddress: string | null;
  readonly build: AppBuild;
}

/** What workflows are built on. */
export interface Core extends Edges {
  readonly repository: Repository;
  readonly vault: Vault;
  readonly accessTokens: AccessTokens;
  /** Tracks work in progress. It holds no saved data. */
  readonly queries: QueryClient;
  readonly track: Track;
}
