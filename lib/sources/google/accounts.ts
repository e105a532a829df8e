import { isTimeZone } from '@/lib/calendar/zone';
import { DraftProblem } from '@/lib/connections/draft';
import { Fault } from '@/lib/faults/fault';
import type { HttpClient } from '@/lib/http/client';
import { badReply } from '@/lib/http/faults';

import type { Account, AdapterContext } from '../kit/adapter';
import { type Page, readPages } from '../kit/paging';
import type { AccountDirectory } from '../kit/provider';

/** Reads a list that is paged by `pageToken`. */
export async function readAllAccounts<Row extends Account>(
  name: string,
  fetchPage: (query: Record<string, string>) => Promise<Page<Row, string>>
): Promise<Row[]> {
  const accounts: Row[] = [];
  await readPages({
    name,
    first: '',
    fetchPage: (pageToken) => fetchPage(pageToken ? { pageToken } : {}),
    idOf: (account) => account.ref,
    visit: (rows) => void accounts.push(...rows),
  });
  return accounts;
}

export function noAccount(name: string): Fault {
  return new Fault(
    'refused',
    `This Google account has no ${name} account. Sign in with the one that you use for ${name}.`
  );
}

async function lookUp(
  name: string,
  directory: AccountDirectory,
  http: HttpClient,
  ref: string
): Promise<Account> {
  const listed = await directory.list(http);
  // AdMob lists only the account last opened in its console. The others can still be read.
  if (ref) return listed.find((it) => it.ref === ref) ?? directory.get(http, ref);
  const [only, another] = listed;
  if (!only) throw noAccount(name);
  if (!another) return only;
  const refs = listed.map((it) => it.ref).join(', ');
  throw new DraftProblem(
    'accountRef',
    `This sign-in has several ${name} accounts. Name one: ${refs}.`
  );
}

/** A known account costs no request, since every install shares one quota. */
export async function findAccount(
  name: string,
  directory: AccountDirectory,
  { http, accountRef, known }: AdapterContext
): Promise<Account> {
  const account = known ?? (await lookUp(name, directory, http, accountRef));
  if (!isTimeZone(account.timeZone)) throw badReply(name, 'the account’s time zone is not known');
  return account;
}
