import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useSyncNow } from '@/components/ui/useSyncNow';
import { useConnectionStatus } from '@/hooks/useSyncState';
import type { Connection } from '@/lib/connections/connection';

const FAILURES = [
  { status: 401, title: 'Wrong key' },
  { status: 403, title: 'No permission' },
  { status: 429, title: 'Too many requests' },
  { status: 503, title: 'Outage' },
];

interface SampleFailuresProps {
  connection: Connection;
}

/** Lets anyone see what a failed sync does, before trusting the app with a real source. */
export function SampleFailures({ connection }: SampleFailuresProps): ReactElement {
  const { sync } = useSyncNow();
  const status = useConnectionStatus(connection);
  return (
    <RowGroup
      title="Try a failed sync"
      footer="Only sample sources have this. Sync now puts it right.">
      {FAILURES.map((failure) => (
        <Row
          key={failure.status}
          title={failure.title}
          trailing={String(failure.status)}
          disabled={status === 'syncing' || status === 'disabled'}
          onPress={() => sync(connection.id, failure.status)}
          testID={`fail-${failure.status}`}
        />
      ))}
    </RowGroup>
  );
}
