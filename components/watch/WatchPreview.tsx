import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GlanceMessage } from '@/components/ui/glance/GlanceMessage';
import { GlanceStatus } from '@/components/ui/glance/GlanceStatus';
import { GlanceText } from '@/components/ui/glance/GlanceText';
import { Picture } from '@/components/ui/glance/Picture';
import { SparklineChart } from '@/components/ui/glance/SparklineChart';
import {
  FIGURES_OF,
  marked,
  spokenMessage,
  spokenSummary,
  TITLES,
  WATCH_MESSAGES,
} from '@/lib/snapshot/captions';
import type { Shown } from '@/lib/snapshot/pick-frame';
import type { SnapshotContent } from '@/lib/snapshot/snapshot';
import { PALETTES } from '@/lib/theme/tokens';

import { WatchCase } from './WatchCase';

const palette = PALETTES.dark;
const NAMES = FIGURES_OF.large;

interface WatchPreviewProps {
  snapshot: SnapshotContent;
  shown: Shown;
}

/** The watch app's one scroll, drawn closer together so that all of it is in view. */
export function WatchPreview({ snapshot, shown }: WatchPreviewProps): ReactElement {
  const message = WATCH_MESSAGES[snapshot.state];
  const spoken = message ? spokenMessage(message) : spokenSummary(snapshot, shown, NAMES);

  return (
    <Picture label={`The watch app. ${spoken}`} testID="watch-preview">
      <WatchCase>
        {message ? (
          <GlanceMessage message={message} palette={palette} />
        ) : (
          <View className="grow justify-between gap-2 py-1">
            <View>
              <GlanceText size={13} weight="500" color={palette.muted}>
                {TITLES.today}
              </GlanceText>
              <GlanceText size={34} weight="700" color={palette.text} testID="watch-today">
                {marked(shown.today)}
              </GlanceText>
            </View>
            <SparklineChart sparkline={shown.sparkline} color={palette.chart} className="h-9" />
            <View className="gap-1.5">
              {NAMES.slice(1).map((name) => (
                <View key={name} className="flex-row items-center justify-between gap-2">
                  <View>
                    <GlanceText size={12} color={palette.muted}>
                      {TITLES[name]}
                    </GlanceText>
                  </View>
                  <GlanceText size={14} weight="600" color={palette.text} testID={`watch-${name}`}>
                    {marked(shown[name], 12)}
                  </GlanceText>
                </View>
              ))}
            </View>
            <GlanceStatus snapshot={snapshot} shown={shown} names={NAMES} palette={palette} />
          </View>
        )}
      </WatchCase>
    </Picture>
  );
}
