import type { HttpClient, Service } from '@/lib/http/client';
import type { Tint } from '@/lib/theme/tokens';

import type { Account, AdapterContext, SourceAdapter, SourceType } from './adapter';

export type ProviderIcon = 'phone' | 'globe' | 'store' | 'repeat' | 'card' | 'briefcase';

/** One value that the user copies from the provider. */
export interface CredentialField {
  readonly label: string;
  readonly placeholder: string;
  /** Where to find it, and for a key the least permission that it needs. */
  readonly help: string;
  /** Forgives this value's own usual slips. Spaces and quotes are already gone. */
  tidy?(text: string): string;
  /** Names the cause when the tidied value cannot be right. */
  problemWith?(text: string): string | null;
}

export interface KeyAuth {
  readonly kind: 'apiKey';
  readonly key: CredentialField;
  /** Absent where the key alone names the account. */
  readonly account?: CredentialField;
}

/** The accounts that a sign-in can read. */
export interface AccountDirectory {
  list(http: HttpClient): Promise<Account[]>;
  /** Also finds an account that the list leaves out. */
  get(http: HttpClient, ref: string): Promise<Account>;
}

export interface GoogleAuth {
  readonly kind: 'oauthRefresh';
  readonly scope: string;
  readonly help: string;
  /** Typed only in the probe: the app lists the accounts that the sign-in can read. */
  readonly account: CredentialField;
  readonly accounts: AccountDirectory;
}

/** Everything that the app knows about a provider. Forms and screens are drawn from it. */
export interface Provider extends Service {
  readonly type: SourceType;
  /** The kind of source, such as "Digital product storefront". */
  readonly category: string;
  readonly icon: ProviderIcon;
  readonly tint: Tint;
  /** What its figures include, in a sentence or two. */
  readonly counts: string;
  /** It gives a total for each of its own days, not records with a time. */
  readonly reportsWholeDays: boolean;
  readonly auth: KeyAuth | GoogleAuth;
  createAdapter(context: AdapterContext): SourceAdapter;
}
