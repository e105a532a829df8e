import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { cn } from '@/components/ui/class-names';
import { FittedText } from '@/components/ui/FittedText';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';

interface TabButtonProps {
  glyph: LucideIcon;
  label: string;
  selected: boolean;
  onPress: () => void;
  className?: string;
  testID: string;
}

export function TabButton({
  glyph,
  label,
  selected,
  onPress,
  className,
  testID,
}: TabButtonProps): ReactElement {
  const tone = selected ? 'default' : 'muted';

  return (
    <Tappable
      // VoiceOver has no trait for a tab, and would read it as plain text.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={label}
      aria-selected={selected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      testID={testID}
      className={cn(
        'items-center justify-center gap-0.5 rounded-control px-1 active:opacity-60 web:focus-visible:-outline-offset-2',
        className
      )}>
      <View
        className={cn(
          'h-[30px] w-14 items-center justify-center rounded-full',
          selected ? 'bg-control' : 'bg-transparent'
        )}>
        <Icon glyph={glyph} tone={tone} strokeWidth={selected ? 2.25 : 2} />
      </View>
      {/* As in the system's own bars, labels grow little; a long press shows them large. */}
      <FittedText
        tone={tone}
        maxFontSizeMultiplier={1.3}
        className={cn(
          'text-[12px] web:leading-[16px]',
          selected ? 'font-semibold' : 'font-medium'
        )}>
        {label}
      </FittedText>
    </Tappable>
  );
}
