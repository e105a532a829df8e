import type * as v from 'valibot';

import { readAllAccounts } from '../google/accounts';
import { toPublisherId } from '../google/publisher-id';
import type { Account } from '../kit/adapter';
import type { AccountDirectory } from '../kit/provider';
import { accountReply, accountsReply } from './replies';

export const NAME = 'AdSense';
export const HOST = 'adsense.googleapis.com';

const ACCOUNTS = `https://${HOST}/v2/accounts`;

export function accountUrl(ref: string): string {
  return `${ACCOUNTS}/${encodeURIComponent(ref)}`;
}

/** Only a report tells the currency. */
function toAccount({ name, displayName, timeZone }: v.InferOutput<typeof accountReply>): Account {
  return {
    ref: toPublisherId(name),
    name: displayName,
    timeZone: timeZone?.id ?? '',
    currency: null,
  };
}

export const accounts: AccountDirectory = {
  async list(http) {
    const closed = new Set<string>();
    const all = await readAllAccounts(NAME, async (query) => {
      const page = await http.json({ url: ACCOUNTS, query }, accountsReply);
      for (const { name, state } of page.accounts) {
        if (state === 'CLOSED') closed.add(toPublisherId(name));
      }
      return { rows: page.accounts.map(toAccount), next: page.nextPageToken || null };
    });
    // A closed account earns nothing more, so it is offered only where no other is.
    const open = all.filter(({ ref }) => !closed.has(ref));
    return open.length > 0 ? open : all;
  },
  get: async (http, ref) => toAccount(await http.json({ url: accountUrl(ref) }, accountReply)),
};
