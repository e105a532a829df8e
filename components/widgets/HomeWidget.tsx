import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { cn } from '@/components/ui/class-names';
import { GlanceMessage } from '@/components/ui/glance/GlanceMessage';
import { HeroGround } from '@/components/ui/glance/HeroGround';
import { Picture } from '@/components/ui/glance/Picture';
import { usePalette } from '@/hooks/usePalette';
import { FIGURES_OF, spokenMessage, spokenSummary, widgetMessage } from '@/lib/snapshot/captions';
import type { HomeSize } from '@/lib/snapshot/widget-kinds';
import { CARD_SHADOW } from '@/lib/theme/tokens';

import { AndroidFigures } from './AndroidFigures';
import { type FiguresProps, IosFigures } from './IosFigures';

const RADIUS = 22;

const SHAPES: Record<HomeSize, string> = {
  small: 'min-h-[150px] w-[150px]',
  medium: 'min-h-[150px] w-full max-w-[338px]',
  large: 'min-h-[320px] w-full max-w-[338px]',
};

export function HomeWidget(props: Omit<FiguresProps, 'palette'>): ReactElement {
  const { size, snapshot, shown, titles } = props;
  const palette = usePalette();
  const message = widgetMessage(size, snapshot);
  const isAndroid = Platform.OS === 'android';
  const Figures = isAndroid ? AndroidFigures : IosFigures;

  return (
    <Picture
      label={
        message ? spokenMessage(message) : spokenSummary(snapshot, shown, FIGURES_OF[size], titles)
      }
      testID={`widget-${size}`}
      className={cn('justify-between gap-3 bg-raised p-4', SHAPES[size])}
      style={{ borderRadius: RADIUS, boxShadow: CARD_SHADOW }}>
      {!isAndroid && <HeroGround palette={palette} radius={RADIUS} />}
      {message ? (
        <GlanceMessage message={message} palette={palette} />
      ) : (
        <Figures {...props} palette={palette} />
      )}
    </Picture>
  );
}
