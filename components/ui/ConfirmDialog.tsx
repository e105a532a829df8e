import { Portal } from '@rn-primitives/portal';
import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useId, type ReactElement } from 'react';
import { Keyboard, View, type ViewStyle } from 'react-native';

import { useLayoutMode } from '@/hooks/useLayoutMode';
import { overlaySpan, paddingAround } from '@/lib/theme/geometry';

import { Button } from './Button';
import { IconDisc } from './IconDisc';
import { Enter } from './motion';
import { DialogPanel } from './overlay/DialogPanel';
import { useDialogPresence } from './overlay/open-dialogs';
import { Scrim } from './overlay/Scrim';
import { TopLayer } from './overlay/TopLayer';
import { useDismissKey } from './overlay/useDismissKey';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';

const BOUNDS: ViewStyle = { width: '88%', maxWidth: 380, maxHeight: '90%' };
// Side by side while both labels fit on one line; stacked otherwise.
const ANSWER = 'min-w-[45%] max-w-full grow';

interface QuestionProps {
  glyph: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** The confirmed action is under way, and can no longer be cancelled. */
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

interface ConfirmDialogProps extends QuestionProps {
  open: boolean;
}

export function ConfirmDialog({ open, ...question }: ConfirmDialogProps): ReactElement | null {
  const name = useId();
  if (!open) return null;

  return (
    <Portal name={name}>
      <TopLayer key={name} modal>
        <Question {...question} />
      </TopLayer>
    </Portal>
  );
}

function Question({
  glyph,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger = false,
  busy = false,
  onConfirm,
  onCancel,
}: QuestionProps): ReactElement {
  const mode = useLayoutMode();
  const messageId = useId();

  function cancel(): void {
    if (!busy) onCancel();
  }

  useDialogPresence();
  useDismissKey(true, cancel);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      className="absolute inset-0 items-center justify-center"
      style={{
        ...paddingAround(overlaySpan(mode), mode.width),
        paddingTop: mode.insets.top,
        paddingBottom: mode.insets.bottom,
      }}>
      <Scrim onPress={cancel} />
      <Enter entrance="pop" style={BOUNDS}>
        <DialogPanel role="alertdialog" label={title} describedBy={messageId} onDismiss={cancel}>
          <ScrollArea
            alwaysBounceVertical={false}
            contentContainerClassName="items-center gap-2 px-6 pb-2 pt-6">
            <IconDisc glyph={glyph} size={52} tone={danger ? 'negative' : undefined} />
            <Text level={2} variant="heading" className="mt-2 max-w-full text-center">
              {title}
            </Text>
            <Text id={messageId} tone="muted" className="max-w-full text-center">
              {message}
            </Text>
          </ScrollArea>
          <View className="flex-row flex-wrap gap-2.5 p-5 pt-4">
            <Button
              variant="secondary"
              label={cancelLabel}
              disabled={busy}
              onPress={onCancel}
              className={ANSWER}
              testID="confirm-cancel"
            />
            <Button
              variant={danger ? 'danger' : 'primary'}
              label={confirmLabel}
              busy={busy}
              onPress={onConfirm}
              className={ANSWER}
              testID="confirm-accept"
            />
          </View>
        </DialogPanel>
      </Enter>
    </View>
  );
}
