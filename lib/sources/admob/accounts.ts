import type * as v from 'valibot';

import { isCurrency } from '@/lib/money/currencies';

import { readAllAccounts } from '../google/accounts';
import type { Account } from '../kit/adapter';
import type { AccountDirectory } from '../kit/provider';
import { accountReply, accountsReply } from './replies';

export const NAME = 'AdMob';
export const HOST = 'admob.googleapis.com';

const ACCOUNTS = `https://${HOST}/v1/accounts`;

export function accountUrl(ref: string): string {
  return `${ACCOUNTS}/${encodeURIComponent(ref)}`;
}

function toAccount(reply: v.InferOutput<typeof accountReply>): Account {
  const { publisherId, reportingTimeZone, currencyCode } = reply;
  const currency = currencyCode && isCurrency(currencyCode) ? currencyCode : null;
  return { ref: publisherId, name: '', timeZone: reportingTimeZone, currency };
}

export const accounts: AccountDirectory = {
  list: (http) =>
    readAllAccounts(NAME, async (query) => {
      const page = await http.json({ url: ACCOUNTS, query }, accountsReply);
      return { rows: page.account.map(toAccount), next: page.nextPageToken || null };
    }),
  get: async (http, ref) => toAccount(await http.json({ url: accountUrl(ref) }, accountReply)),
};
