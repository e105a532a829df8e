import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { cn } from './class-names';
import { Icon } from './Icon';
import { STATUS_LOOKS, type StatusTone } from './status-tone';
import { Tappable } from './Tappable';
import { TextSlot } from './TextSlot';
import { useAnnouncement } from './useAnnouncement';

interface CalloutProps {
  tone: StatusTone;
  glyph?: LucideIcon;
  /** The message, unless it is given as children. */
  text?: string;
  children?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

export function Callout({
  tone,
  glyph,
  text,
  children,
  onPress,
  testID,
}: CalloutProps): ReactElement {
  const { ground, ink } = STATUS_LOOKS[tone];
  const message = text ?? children;
  const isAlert = tone === 'negative';
  useAnnouncement(isAlert && typeof message === 'string' ? message : undefined);

  const frame = cn('min-h-11 flex-row items-center gap-2.5 rounded-control px-3.5 py-2.5', ground);
  const content = (
    <>
      {glyph && <Icon glyph={glyph} size={16} tone={ink} />}
      <View className="min-w-0 flex-1">
        <TextSlot variant="label" tone={ink}>
          {message}
        </TextSlot>
      </View>
      {onPress && <Icon glyph={ChevronRight} size={16} tone={ink} />}
    </>
  );

  return (
    <View role={isAlert ? 'alert' : undefined}>
      {onPress ? (
        <Tappable className={cn(frame, 'active:opacity-70')} onPress={onPress} testID={testID}>
          {content}
        </Tappable>
      ) : (
        <View className={frame} testID={testID}>
          {content}
        </View>
      )}
    </View>
  );
}
