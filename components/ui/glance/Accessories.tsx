import ClockAlert from 'lucide-react-native/icons/clock-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Accessory } from '@/lib/snapshot/accessory';
import { fitted } from '@/lib/snapshot/captions';
import { PALETTES } from '@/lib/theme/tokens';

import { Icon } from '../Icon';
import { glyphOf } from './GlanceMessage';
import { GlanceText } from './GlanceText';
import { Picture } from './Picture';

// The two forms that the lock screen and the watch face share. Both are always on a dark ground.

const { text, muted } = PALETTES.dark;

export interface AccessoryProps {
  accessory: Accessory;
  testID?: string;
}

interface AccessoryMarkProps extends AccessoryProps {
  size: number;
  color?: string;
}

/** The sign of a message or a warning, where there is one. */
export function AccessoryMark({
  accessory,
  size,
  color = text,
}: AccessoryMarkProps): ReactElement | null {
  const { message, flag, isStale } = accessory;
  if (!message && !flag) return null;
  const caveat = isStale ? ClockAlert : TriangleAlert;
  return <Icon glyph={message ? glyphOf(message) : caveat} size={size} color={color} />;
}

export function InlineAccessory({ accessory, testID }: AccessoryProps): ReactElement {
  const { message, heading, amount, spoken } = accessory;
  return (
    <Picture label={spoken} testID={testID} className="max-w-full flex-row items-center gap-1.5">
      {message && <AccessoryMark accessory={accessory} size={14} />}
      <GlanceText size={16} weight="600" color={text}>
        {message?.title ?? `${heading} ${fitted(amount, 10)}`}
      </GlanceText>
    </Picture>
  );
}

export function RectangularAccessory({ accessory, testID }: AccessoryProps): ReactElement {
  const { message, caption, fault, amount, age, spoken } = accessory;
  return (
    <Picture
      label={spoken}
      testID={testID}
      className="min-h-[76px] w-44 max-w-full justify-center rounded-control bg-white/10 px-3 py-2">
      <View className="flex-row items-center gap-1">
        <AccessoryMark accessory={accessory} size={13} />
        <GlanceText size={message ? 14 : 12} weight="600" color={text}>
          {message?.title ?? (fault ? `${caption} · ${fault}` : caption)}
        </GlanceText>
      </View>
      {!message && (
        <GlanceText size={22} weight="700" color={text}>
          {fitted(amount, 14)}
        </GlanceText>
      )}
      <GlanceText wraps size={12} color={muted}>
        {message?.text ?? age}
      </GlanceText>
    </Picture>
  );
}
