import type { LucideIcon } from 'lucide-react-native';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ageOf } from '@/lib/snapshot/captions';
import type { Shown } from '@/lib/snapshot/pick-frame';
import type { SnapshotContent } from '@/lib/snapshot/snapshot';
import type { Palette } from '@/lib/theme/tokens';

import { Icon } from '../Icon';
import { GlanceText } from './GlanceText';

export interface GlanceProps {
  snapshot: SnapshotContent;
  shown: Shown;
  palette: Palette;
}

/** StatusView.swift: whether the figures are real, what is amiss, and how old they are. */
export function GlanceStatus({ snapshot, shown, palette }: GlanceProps): ReactElement {
  const { dataLabel, warning } = snapshot;
  const age = ageOf(shown);

  const line = (text: string, glyph: LucideIcon | null): ReactElement => (
    <View className="flex-row items-center gap-1">
      {glyph && <Icon glyph={glyph} size={11} strokeWidth={2.5} color={palette.warning} />}
      <GlanceText size={11} color={glyph ? palette.warning : palette.muted}>
        {text}
      </GlanceText>
    </View>
  );

  return (
    <View className="gap-0.5">
      {dataLabel !== null && (
        <View
          className="self-start rounded-full px-1.5"
          style={{ backgroundColor: palette.control }}>
          <GlanceText wraps size={11} weight="600" color={palette.text}>
            {dataLabel}
          </GlanceText>
        </View>
      )}
      {warning !== null && line(warning, TriangleAlert)}
      {age && line(age.text, age.isWarning ? ClockAlert : null)}
    </View>
  );
}
