import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextSlot } from '@/components/ui/TextSlot';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
  /** Marks a pushed screen, which has a back button and a small centred title. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  actions,
  onBack,
}: ScreenHeaderProps): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      {onBack && <IconButton glyph={ChevronLeft} label="Back" onPress={onBack} testID="back" />}
      {onBack ? (
        <View className="min-w-0 flex-1 items-center">
          {title ? (
            <Text level={1} variant="heading" className="max-w-full text-center" numberOfLines={2}>
              {title}
            </Text>
          ) : null}
          <TextSlot variant="caption" tone="muted" className="text-center">
            {subtitle}
          </TextSlot>
        </View>
      ) : (
        <View className="min-w-0 flex-1">
          {title ? (
            <FittedText level={1} variant="title">
              {title}
            </FittedText>
          ) : null}
          <TextSlot variant="caption" tone="muted">
            {subtitle}
          </TextSlot>
        </View>
      )}
      <View className="min-w-11 flex-row justify-end gap-2">{actions}</View>
    </View>
  );
}
