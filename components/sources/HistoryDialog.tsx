import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { HistoryQuestion } from '@/hooks/useCredentialForm';

interface HistoryDialogProps {
  question: HistoryQuestion | null;
}

/** Asked before new credentials would cost history that no sync can bring back. */
export function HistoryDialog({ question }: HistoryDialogProps): ReactElement {
  const isCertain = question?.isCertain ?? true;
  return (
    <ConfirmDialog
      open={question !== null}
      danger
      glyph={History}
      title={isCertain ? 'Switch to another account?' : 'Is this the same account?'}
      message={
        isCertain
          ? 'These credentials are for another account, so this source’s saved history will be removed. To keep both, add a new source.'
          : 'The provider does not say which account this key is for. For another account, this source’s saved history is removed.'
      }
      confirmLabel={isCertain ? 'Switch' : 'Another account'}
      cancelLabel={isCertain ? 'Cancel' : 'Same account'}
      onConfirm={() => question?.answer('replace')}
      onCancel={() => question?.answer(isCertain ? 'cancel' : 'keep')}
    />
  );
}
