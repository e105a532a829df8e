import type { Account } from '../kit/adapter';
import type { ListedRow } from './replies';

export const ZONE = 'Asia/Seoul';

const MOST_NAMED = 5;

export interface Merchant {
  readonly account: Account;
  readonly warning: string | null;
}

/** Only its rows name a key's merchant. Once one is known it stays, whichever sold this month. */
export function merchantOf(rows: readonly ListedRow[], known: Account | null): Merchant {
  const ids = [...new Set(rows.flatMap(({ mId }) => mId || []))].sort();
  const names = ids.slice(0, MOST_NAMED).join(', ') + (ids.length > MOST_NAMED ? '…' : '');
  const ref = known?.ref || (ids[0] ?? '');
  return {
    account: { ref, name: '', timeZone: ZONE, currency: 'KRW' },
    warning:
      ids.length > 1
        ? `This key covers ${ids.length} merchant IDs (${names}), and all are counted. One that is also connected with its own key counts twice.`
        : null,
  };
}
