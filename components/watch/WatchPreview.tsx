import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { DarkTile } from '@/components/ui/glance/DarkTile';
import { GlanceFigure } from '@/components/ui/glance/GlanceFigure';
import { GlanceMessage } from '@/components/ui/glance/GlanceMessage';
import { GlanceStatus } from '@/components/ui/glance/GlanceStatus';
import { GlanceText } from '@/components/ui/glance/GlanceText';
import { HeroGround } from '@/components/ui/glance/HeroGround';
import { Picture } from '@/components/ui/glance/Picture';
import { SparklineChart } from '@/components/ui/glance/SparklineChart';
import { accessoryOf } from '@/lib/snapshot/accessory';
import {
  type FigureName,
  FIGURES_OF,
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
const CARD_RADIUS = 16;

interface WatchPreviewProps {
  snapshot: SnapshotContent;
  shown: Shown;
}

/** FigureList.swift. What the watch reaches by scrolling is drawn below it. */
export function WatchPreview({ snapshot, shown }: WatchPreviewProps): ReactElement {
  const message = WATCH_MESSAGES[snapshot.state];
  if (message) {
    return (
      <Picture label={`The watch app. ${spokenMessage(message)}`} testID="watch-preview">
        <WatchCase>
          <GlanceMessage message={message} palette={palette} />
        </WatchCase>
      </Picture>
    );
  }

  const card = (name: FigureName, below?: ReactNode): ReactElement => (
    <View
      className="gap-1.5 p-2.5"
      style={{ backgroundColor: palette.card, borderRadius: CARD_RADIUS }}>
      {name === 'today' && <HeroGround palette={palette} radius={CARD_RADIUS} />}
      <GlanceFigure
        title={TITLES[name]}
        amount={shown[name]}
        palette={palette}
        isDominant={name === 'today'}
        testID={`watch-${name}`}
      />
      {below}
    </View>
  );
  const chart = shown.sparkline.points.length > 0 && (
    <SparklineChart sparkline={shown.sparkline} palette={palette} className="h-9" />
  );

  return (
    <Picture
      label={`The watch app. ${spokenSummary(snapshot, shown, FIGURES_OF.large)}`}
      testID="watch-preview"
      className="gap-3">
      <WatchCase>
        <View className="grow justify-center gap-1.5">
          {card('today', <GlanceStatus snapshot={snapshot} shown={shown} palette={palette} />)}
          {card('month')}
        </View>
      </WatchCase>
      <DarkTile caption="Further down">
        <View
          className="w-[194px] gap-1.5 rounded-card p-3"
          style={{ backgroundColor: palette.page }}>
          {card('last28', chart)}
          {card('mrr')}
          {accessoryOf(snapshot, shown, null).flag !== null && (
            <GlanceText wraps size={11} align="center" color={palette.muted}>
              Open the iPhone app to bring these figures up to date.
            </GlanceText>
          )}
        </View>
      </DarkTile>
    </Picture>
  );
}
