import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { FLOATING_SHADOW } from '@/lib/theme/tokens';

import { cn } from '../class-names';
import { webProps } from '../web-props';

interface DialogPanelProps {
  role: 'dialog' | 'alertdialog';
  label: string;
  describedBy?: string;
  /** Called for VoiceOver's escape gesture. */
  onDismiss: () => void;
  className?: string;
  testID?: string;
  children: ReactNode;
}

/** The raised surface of a sheet or dialog. It takes focus when it opens or changes its subject. */
export function DialogPanel({
  role,
  label,
  describedBy,
  onDismiss,
  className,
  testID,
  children,
}: DialogPanelProps): ReactElement {
  const panel = useRef<View>(null);

  useEffect(() => {
    const node: unknown = panel.current;
    if (Platform.OS !== 'web' || !(node instanceof HTMLElement)) return;
    if (!node.contains(document.activeElement)) node.focus({ preventScroll: true });
  }, [label]);

  return (
    <View
      ref={panel}
      role={role}
      aria-modal
      aria-label={label}
      {...webProps({ tabIndex: -1, 'aria-describedby': describedBy })}
      onAccessibilityEscape={onDismiss}
      testID={testID}
      className={cn(
        'shrink overflow-hidden rounded-sheet border border-border bg-raised web:outline-none',
        className
      )}
      style={{ boxShadow: FLOATING_SHADOW }}>
      {children}
    </View>
  );
}
