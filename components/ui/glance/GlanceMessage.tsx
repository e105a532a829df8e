import type { LucideIcon } from 'lucide-react-native';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Lock from 'lucide-react-native/icons/lock';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Message } from '@/lib/snapshot/captions';
import type { Palette } from '@/lib/theme/tokens';

import { Icon } from '../Icon';
import { GlanceText } from './GlanceText';

const SIGNS = { lock: Lock, trash: Trash2 };

export function glyphOf({ sign }: Message): LucideIcon {
  return sign ? SIGNS[sign] : CirclePlus;
}

interface GlanceMessageProps {
  message: Message;
  palette: Palette;
}

export function GlanceMessage({ message, palette }: GlanceMessageProps): ReactElement {
  return (
    <View className="flex-1 items-center justify-center gap-0.5">
      <View
        className="mb-2 size-10 items-center justify-center rounded-full"
        style={{ backgroundColor: palette.control }}>
        <Icon glyph={glyphOf(message)} size={18} color={palette.text} />
      </View>
      <GlanceText size={16} weight="600" color={palette.text}>
        {message.title}
      </GlanceText>
      <GlanceText wraps size={13} align="center" color={palette.muted}>
        {message.text}
      </GlanceText>
    </View>
  );
}
