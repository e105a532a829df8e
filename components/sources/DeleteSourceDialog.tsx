import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useAttempt } from '@/components/ui/useAttempt';
import type { Connection } from '@/lib/connections/connection';
import { titleOf } from '@/lib/connections/naming';
import { runtime } from '@/lib/runtime/app-runtime';
import { providerOf } from '@/lib/sources/registry';

interface DeleteSourceDialogProps {
  connection: Connection;
  open: boolean;
  onClose: () => void;
}

export function DeleteSourceDialog({
  connection,
  open,
  onClose,
}: DeleteSourceDialogProps): ReactElement {
  const { busy, run } = useAttempt();
  return (
    <ConfirmDialog
      open={open}
      danger
      glyph={Trash2}
      title={`Delete “${titleOf(connection)}”?`}
      message={`Its key and history are removed from this device. Nothing changes at ${providerOf(connection.type).name}.`}
      confirmLabel="Delete"
      busy={busy}
      onConfirm={() => void run(() => runtime.deleteConnection(connection.id)).then(onClose)}
      onCancel={onClose}
    />
  );
}
