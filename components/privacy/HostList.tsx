import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { billing } from '@/lib/runtime/app-billing';
import { runtime } from '@/lib/runtime/app-runtime';
import { hostsOf } from '@/lib/runtime/hosts';

export function HostList(): ReactElement {
  const store = billing.charges ? ' Purchases go through your phone’s own app store.' : '';

  return (
    <RowGroup
      title="Who the app can call"
      footer={`It calls no other host, and no ad network.${store}`}
      testID="hosts">
      {hostsOf(runtime.core, runtime.privacy.collectorHost).map(({ host, why }) => (
        <Row key={host + why} title={host} subtitle={why} />
      ))}
    </RowGroup>
  );
}
