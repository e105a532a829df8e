import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { cn } from './class-names';
import { Icon } from './Icon';
import { Spin } from './motion';
import { Tappable } from './Tappable';

const LOOKS = {
  outlined: 'border border-border bg-card',
  filled: 'bg-control',
  plain: '',
};

interface IconButtonProps {
  glyph: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  /** Spins the glyph and takes no presses. */
  busy?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({
  glyph,
  label,
  onPress,
  variant = 'outlined',
  busy = false,
  disabled = false,
  testID,
}: IconButtonProps): ReactElement {
  // The muted tone still shows work in progress where motion is turned off.
  const icon = <Icon glyph={glyph} tone={busy || variant === 'plain' ? 'muted' : 'default'} />;

  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      testID={testID}
      className={cn(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
        LOOKS[variant],
        disabled && 'opacity-40'
      )}>
      {busy ? <Spin>{icon}</Spin> : icon}
    </Tappable>
  );
}
