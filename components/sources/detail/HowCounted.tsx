import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useMoment } from '@/hooks/useMoment';
import { formatMoment } from '@/lib/calendar/format';
import type { Connection } from '@/lib/connections/connection';
import { providerOf } from '@/lib/sources/registry';

interface HowCountedProps {
  connection: Connection;
}

export function HowCounted({ connection }: HowCountedProps): ReactElement {
  const moment = useMoment();
  const { name, counts, reportsWholeDays } = providerOf(connection.type);
  const { timeZone, ref, name: accountName } = connection.account;
  const account = [accountName, ref].filter(Boolean).join(' · ');
  const days = reportsWholeDays
    ? `${name} reports whole days in ${timeZone}. Each counts on your day that it overlaps most.`
    : `Each payment counts on your own day, in ${moment.timeZone}. Its date in ${timeZone} picks the exchange rate.`;

  return (
    <RowGroup title="How it is counted">
      <Row title={`What ${name} counts`} subtitle={counts} />
      <Row title="Days" subtitle={days} />
      {account !== '' && <Row title="Account" subtitle={account} />}
      <Row title="Last successful sync" subtitle={formatMoment(connection.lastSyncAt, moment)} />
    </RowGroup>
  );
}
