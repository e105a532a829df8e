import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAttempt } from '@/components/ui/useAttempt';
import { useMoment } from '@/hooks/useMoment';
import { useRateAddress } from '@/hooks/useRateAddress';
import { formatAge } from '@/lib/calendar/format';
import { runtime } from '@/lib/runtime/app-runtime';

export function RateAddressCard(): ReactElement | null {
  const address = useRateAddress();
  const moment = useMoment();
  const { busy, run } = useAttempt();
  if (!address) return null;

  const { host, fetchedAt, problem } = address;
  const age = fetchedAt === null ? 'Not fetched yet' : `Fetched ${formatAge(fetchedAt, moment)}`;
  return (
    <RowGroup title="Rate service">
      <Row title={host} subtitle={problem ?? age} tone={problem ? 'negative' : undefined} />
      <Row
        title={busy ? 'Fetching…' : 'Fetch rates now'}
        disabled={busy}
        onPress={() => void run(runtime.fetchRates)}
      />
    </RowGroup>
  );
}
