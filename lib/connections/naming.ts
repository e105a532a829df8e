import { providerOf } from '@/lib/sources/registry';

import type { Connection, Source } from './connection';
import { charactersOf, MAX_LABEL_LENGTH, tidyLabel } from './label';

export function titleOf({ label, type }: Connection): string {
  return label || providerOf(type).name;
}

/** A second unlabelled source of one type takes its account's name, so the two can be told apart. */
export function distinctLabel(connection: Connection, others: readonly Source[]): string {
  const title = titleOf(connection);
  if (connection.label || !others.some((it) => titleOf(it.connection) === title)) {
    return connection.label;
  }
  const { name, ref } = connection.account;
  return charactersOf(tidyLabel(name) || tidyLabel(`${title} ${ref}`))
    .slice(0, MAX_LABEL_LENGTH)
    .join('');
}
