import KeyRound from 'lucide-react-native/icons/key-round';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';

import { IconDisc } from '@/components/ui/IconDisc';
import { LinkRow } from '@/components/ui/LinkRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAttempt } from '@/components/ui/useAttempt';
import { useSyncNow } from '@/components/ui/useSyncNow';
import { useConnectionStatus } from '@/hooks/useSyncState';
import type { Connection } from '@/lib/connections/connection';
import { runtime } from '@/lib/runtime/app-runtime';

import { DeleteSourceDialog } from '../DeleteSourceDialog';

interface SourceActionsProps {
  connection: Connection;
}

export function SourceActions({ connection }: SourceActionsProps): ReactElement {
  const { id, enabled, mode } = connection;
  const { sync } = useSyncNow();
  const { busy, run } = useAttempt();
  const isSyncing = useConnectionStatus(connection) === 'syncing';
  const [isAsking, setIsAsking] = useState(false);

  async function toggle(): Promise<void> {
    await runtime.setEnabled(id, !enabled);
    if (!enabled) void runtime.syncOne(id);
  }

  return (
    <>
      <RowGroup title="Manage">
        <Row
          leading={<IconDisc glyph={RefreshCw} />}
          title={isSyncing ? 'Syncing…' : 'Sync now'}
          disabled={!enabled || isSyncing}
          onPress={() => sync(id)}
          testID="sync-now"
        />
        <LinkRow
          glyph={KeyRound}
          title={mode === 'sample' ? 'Edit label' : 'Edit credentials'}
          to={`/edit-source/${id}`}
          testID="edit-source"
        />
        <Row
          leading={<IconDisc glyph={enabled ? Pause : Play} />}
          title={enabled ? 'Disable' : 'Enable'}
          subtitle={enabled ? 'Keeps its history, and leaves it out of totals' : undefined}
          disabled={busy}
          onPress={() => void run(toggle)}
          testID="toggle-source"
        />
        <Row
          leading={<IconDisc glyph={Trash2} tone="negative" />}
          title="Delete"
          tone="negative"
          onPress={() => setIsAsking(true)}
          testID="delete-source"
        />
      </RowGroup>
      <DeleteSourceDialog
        connection={connection}
        open={isAsking}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
