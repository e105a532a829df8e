import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { cn } from './class-names';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import type { Tone } from './text-style';
import { TextSlot } from './TextSlot';

const FRAME = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

interface RowProps extends AccessibilityProps {
  leading?: ReactNode;
  title: string;
  subtitle?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  chevron?: boolean;
  /** The title's colour. */
  tone?: Tone;
  /** Makes the row one of several choices, ticked when true. */
  selected?: boolean;
  disabled?: boolean;
  className?: string;
  testID?: string;
}

export function Row({
  leading,
  title,
  subtitle,
  trailing,
  onPress,
  chevron = false,
  tone,
  selected,
  disabled = false,
  className,
  ...rest
}: RowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View className="min-w-0 flex-1 gap-0.5">
        <Text tone={tone} className="font-medium" numberOfLines={3}>
          {title}
        </Text>
        <TextSlot variant="caption" tone="muted">
          {subtitle}
        </TextSlot>
      </View>
      {trailing !== undefined && (
        <View className="max-w-[45%] items-end">
          <TextSlot tone="muted" className="text-right">
            {trailing}
          </TextSlot>
        </View>
      )}
      {selected && <Icon glyph={Check} strokeWidth={2.5} />}
      {chevron && (
        <View className="-mx-1">
          <Icon glyph={ChevronRight} size={18} tone="muted" />
        </View>
      )}
    </>
  );

  if (!onPress) {
    const isLabelled = rest.accessibilityLabel !== undefined;
    return (
      <View
        accessible={isLabelled}
        role={isLabelled ? 'group' : undefined}
        className={cn(FRAME, className)}
        {...rest}>
        {content}
      </View>
    );
  }

  return (
    <Tappable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      className={cn(
        FRAME,
        // The card clips its rows, so the focus ring is drawn inside.
        'active:bg-control web:focus-visible:rounded-card web:focus-visible:-outline-offset-2',
        disabled && 'opacity-40',
        className
      )}
      {...rest}>
      {content}
    </Tappable>
  );
}
