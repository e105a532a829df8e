import type { ReactElement } from 'react';
import { View } from 'react-native';

import { fitted } from '@/lib/snapshot/captions';
import type { Amount } from '@/lib/snapshot/snapshot';
import type { Palette } from '@/lib/theme/tokens';

import { GlanceText } from './GlanceText';

interface GlanceFigureProps {
  title: string;
  amount: Amount;
  palette: Palette;
  isDominant?: boolean;
  /** The most characters that the full amount may have. */
  room?: number;
  testID: string;
}

/** FigureView.swift: a title, its amount, and why the amount is unknown or incomplete. */
export function GlanceFigure({
  title,
  amount,
  palette,
  isDominant = false,
  room = 14,
  testID,
}: GlanceFigureProps): ReactElement {
  return (
    <View className="gap-px">
      <GlanceText size={13} weight="500" color={palette.muted}>
        {title}
      </GlanceText>
      <GlanceText
        size={isDominant ? 34 : 20}
        weight={isDominant ? '700' : '600'}
        color={amount.isKnown ? palette.text : palette.muted}
        testID={testID}>
        {fitted(amount, room)}
      </GlanceText>
      {amount.note !== null && (
        <GlanceText wraps size={11} color={amount.isIncomplete ? palette.warning : palette.muted}>
          {amount.note}
        </GlanceText>
      )}
    </View>
  );
}
