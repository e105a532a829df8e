import PencilOff from 'lucide-react-native/icons/pencil-off';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardGuard {
  /** Wraps a way out of a form, so that it asks first while there is typed text to lose. */
  guarded(leave: () => void): () => void;
  dialog: ReactElement;
}

export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const [pending, setPending] = useState<{ leave: () => void } | null>(null);
  return {
    guarded: (leave) => () => (isDirty ? setPending({ leave }) : leave()),
    dialog: (
      <ConfirmDialog
        open={pending !== null}
        glyph={PencilOff}
        title="Discard what you typed?"
        message="It has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        danger
        onConfirm={() => {
          setPending(null);
          pending?.leave();
        }}
        onCancel={() => setPending(null)}
      />
    ),
  };
}
