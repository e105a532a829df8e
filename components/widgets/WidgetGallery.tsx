import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { Badge } from '@/components/ui/Badge';
import { InlineAccessory, RectangularAccessory } from '@/components/ui/glance/Accessories';
import { DarkTile } from '@/components/ui/glance/DarkTile';
import { Section } from '@/components/ui/glance/Section';
import { usePremiumPreview } from '@/components/ui/glance/usePremiumPreview';
import { useGoBack } from '@/hooks/useGoBack';
import { useMoment } from '@/hooks/useMoment';
import { useIsPremium } from '@/hooks/usePremium';
import { accessoryOf } from '@/lib/snapshot/accessory';
import { datedTitles, TITLES, widgetMessage } from '@/lib/snapshot/captions';
import { pickFrame } from '@/lib/snapshot/pick-frame';
import { HOME_SIZES, type HomeSize, isFree, type WidgetKind } from '@/lib/snapshot/widget-kinds';

import { HomeWidget } from './HomeWidget';
import { HowToAdd } from './HowToAdd';
import { Wallpaper } from './Wallpaper';

const ABOUT: Record<HomeSize, { title: string; text: string }> = {
  small: { title: 'Small', text: 'Today’s revenue.' },
  medium: { title: 'Medium', text: 'Today and this month.' },
  large: { title: 'Large', text: 'All four figures, and 28 days at a glance.' },
};

export function WidgetGallery(): ReactElement {
  const goBack = useGoBack('/settings');
  const { snapshot, tierSwitch, upgrade } = usePremiumPreview('Unlock all widgets');
  const isPremium = useIsPremium();
  const { now, locale } = useMoment();
  const shown = pickFrame(snapshot, now);
  const isAndroid = Platform.OS === 'android';
  const titles = isAndroid ? datedTitles(shown.day, locale) : TITLES;
  const accessory = accessoryOf(snapshot, shown, widgetMessage('lockScreen', snapshot));
  const tier = (kind: WidgetKind): ReactElement | false =>
    !isPremium &&
    (isFree(kind) ? <Badge label="Free" tone="positive" /> : <Badge label="Premium" />);

  return (
    <Screen title="Widgets" onBack={goBack} footer={upgrade}>
      {tierSwitch}
      {HOME_SIZES.map((size) => (
        <Section key={size} {...ABOUT[size]} corner={tier(size)}>
          <Wallpaper>
            <HomeWidget size={size} snapshot={snapshot} shown={shown} titles={titles} />
          </Wallpaper>
        </Section>
      ))}
      {!isAndroid && (
        <Section
          title="Lock Screen"
          text="Today’s revenue without unlocking your iPhone."
          corner={tier('lockScreen')}>
          <DarkTile caption="Above the clock">
            <InlineAccessory accessory={accessory} testID="widget-inline" />
          </DarkTile>
          <DarkTile caption="Below the clock">
            <RectangularAccessory accessory={accessory} testID="widget-rectangular" />
          </DarkTile>
        </Section>
      )}
      <HowToAdd />
    </Screen>
  );
}
