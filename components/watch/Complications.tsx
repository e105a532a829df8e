import type { ReactElement } from 'react';
import { View } from 'react-native';

import { InlineAccessory, RectangularAccessory } from '@/components/ui/glance/Accessories';
import { DarkTile } from '@/components/ui/glance/DarkTile';
import { Section } from '@/components/ui/glance/Section';
import type { Accessory } from '@/lib/snapshot/accessory';

import { CircularComplication, CornerComplication } from './RoundComplications';

interface ComplicationsProps {
  accessory: Accessory;
}

export function Complications({ accessory }: ComplicationsProps): ReactElement {
  return (
    <Section
      title="Complications"
      text="To add one, touch and hold your watch face, tap Edit and swipe to Complications. At midnight it shows a dash until the next sync.">
      <View className="flex-row gap-3">
        <DarkTile caption="Circular" className="flex-1">
          <CircularComplication accessory={accessory} testID="complication-circular" />
        </DarkTile>
        <DarkTile caption="Corner" className="flex-1">
          <CornerComplication accessory={accessory} testID="complication-corner" />
        </DarkTile>
      </View>
      <DarkTile caption="Rectangular">
        <RectangularAccessory accessory={accessory} testID="complication-rectangular" />
      </DarkTile>
      <DarkTile caption="Inline">
        <InlineAccessory accessory={accessory} testID="complication-inline" />
      </DarkTile>
    </Section>
  );
}
