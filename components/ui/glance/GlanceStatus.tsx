import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ageOf, caveatLine, type FigureName } from '@/lib/snapshot/captions';
import type { Shown } from '@/lib/snapshot/pick-frame';
import type { SnapshotContent } from '@/lib/snapshot/snapshot';
import type { Palette } from '@/lib/theme/tokens';

import { Icon } from '../Icon';
import { GlanceText } from './GlanceText';

interface GlanceStatusProps {
  snapshot: SnapshotContent;
  shown: Shown;
  /** The figures that it stands below. */
  names: readonly FigureName[];
  palette: Palette;
}

/** What kind of money the figures are, what they lack, and how old they are. */
export function GlanceStatus({ snapshot, shown, names, palette }: GlanceStatusProps): ReactElement {
  const caveat = caveatLine(snapshot, shown, names);
  const age = ageOf(shown);

  return (
    <View className="gap-0.5">
      {caveat && (
        <View className="flex-row items-center gap-1">
          <Icon glyph={TriangleAlert} size={11} strokeWidth={2.5} color={palette.warning} />
          <GlanceText wraps size={11} weight="500" color={palette.warning}>
            {caveat}
          </GlanceText>
        </View>
      )}
      <View className="flex-row flex-wrap-reverse justify-between gap-x-2 gap-y-0.5">
        {age && (
          <GlanceText size={11} color={age.isWarning ? palette.warning : palette.muted}>
            {age.text}
          </GlanceText>
        )}
        {snapshot.dataLabel && (
          <GlanceText size={11} weight="600" color={palette.warning}>
            {snapshot.dataLabel}
          </GlanceText>
        )}
      </View>
    </View>
  );
}
