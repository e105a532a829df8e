import type { Draft } from '@/lib/connections/draft';
import type { Edges } from '@/lib/runtime/edges';
import type { SourceType } from '@/lib/sources/kit/adapter';

import type { FakeApi, FakeReply, FakeRequest } from '../fakes/fake-provider';

/** Money earned, in no provider's terms. A subject turns it into its provider's rows. */
export interface Earning {
  /** An ISO instant. A provider of daily totals adds it to that day, in its `dayZone`. */
  at: string;
  /** In major units, with at most two decimals. */
  amount: number;
  currency: string;
  /** Only where `supports.refunds`. Positive, and at most `amount`. */
  refund?: { at: string; amount: number };
  /** Only where `supports.statuses`: give the row a status that no reference lists. */
  hasUnknownStatus?: boolean;
}

/** How a provider joins the contract suite. Add it to `subjects/index.ts`. */
export interface Subject {
  type: SourceType;
  /** Credentials that the fake accepts. Make the secret at least 20 characters long. */
  draft: Draft;
  /** The secret's other forms on the wire, such as its Basic encoding or an access token. */
  otherSecrets?: string[];
  /** What the app needs beside the test device's own edges. */
  edges?: Partial<Edges>;

  /**
   * A fake of one account that holds just these. It checks auth, honours dates and paging, and
   * tells its hosts apart by path alone. The suite makes a new one to change the account, so a
   * token that an earlier one gave must stay good.
   */
  fake(earnings: readonly Earning[]): FakeApi;
  /** Whether a request asks for the rows of revenue. The suite's faults hit only these. */
  asksForRevenue(request: FakeRequest): boolean;
  /** An error in the provider's own shape, with `message` as its words. */
  error(status: number, message: string): FakeReply;
  /** A passing refusal that does not come as a 429 or a 5xx, where the provider has one. */
  oddThrottle: FakeReply | null;

  /** The zone of the provider's whole days, or null where its records have a time. */
  dayZone: string | null;
  /** Null where the provider does not page its revenue. */
  paging: {
    size: number;
    isLaterPage(request: FakeRequest): boolean;
    /** A full page that promises more, of rows dated `at` with ids unique to `number`. */
    endlessPage(number: number, at: string): FakeReply;
  } | null;
  supports: {
    refunds: boolean;
    statuses: boolean;
    /** Each row names its currency. Otherwise the account has one: its first earning's, or USD. */
    rowCurrencies: boolean;
  };
}
