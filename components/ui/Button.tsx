import type { LucideIcon } from 'lucide-react-native';
import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import type { ReactElement } from 'react';

import { usePalette } from '@/hooks/usePalette';
import type { Palette } from '@/lib/theme/tokens';

import { cn } from './class-names';
import { Icon } from './Icon';
import { Spin } from './motion';
import { Tappable } from './Tappable';
import { Text } from './Text';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

const LOOKS: Record<ButtonVariant, { box: string; ink: keyof Palette }> = {
  primary: { box: 'bg-primary', ink: 'onPrimary' },
  secondary: { box: 'bg-control', ink: 'text' },
  danger: { box: 'bg-negative-wash', ink: 'negative' },
  plain: { box: 'min-h-11 py-2', ink: 'text' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  glyph?: LucideIcon;
  /** Shows a spinner and takes no presses. */
  busy?: boolean;
  disabled?: boolean;
  className?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  glyph,
  busy = false,
  disabled = false,
  className,
  testID,
}: ButtonProps): ReactElement {
  const { box, ink } = LOOKS[variant];
  const color = usePalette()[ink];

  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      testID={testID}
      className={cn(
        'min-h-[52px] flex-row items-center justify-center gap-2 rounded-control px-5 py-3 active:opacity-70',
        box,
        disabled && !busy && 'opacity-40',
        className
      )}>
      {busy ? (
        <Spin>
          <Icon glyph={LoaderCircle} size={18} color={color} />
        </Spin>
      ) : (
        glyph && <Icon glyph={glyph} size={18} color={color} />
      )}
      <Text variant="strong" className="shrink text-center" style={{ color }}>
        {label}
      </Text>
    </Tappable>
  );
}
