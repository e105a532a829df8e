import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useSyncNow } from '@/components/ui/useSyncNow';
import { useSyncingCount } from '@/hooks/useSyncState';

interface RefreshButtonProps {
  sourceCount: number;
}

export function RefreshButton({ sourceCount }: RefreshButtonProps): ReactElement {
  const { sync } = useSyncNow();
  const syncing = useSyncingCount();
  // While one slow source is still at it, the others can be refreshed again.
  const busy = syncing > 0 && syncing >= sourceCount;
  return (
    <IconButton glyph={RefreshCw} label="Refresh" busy={busy} onPress={sync} testID="refresh" />
  );
}
