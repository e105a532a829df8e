import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, Path, Svg, Text as SvgText, TextPath } from 'react-native-svg';

import { AccessoryMark, type AccessoryProps } from '@/components/ui/glance/Accessories';
import { GlanceText } from '@/components/ui/glance/GlanceText';
import { Picture } from '@/components/ui/glance/Picture';
import { PALETTES } from '@/lib/theme/tokens';

const { text, muted, positive, thumb, warning } = PALETTES.dark;

export function CircularComplication({ accessory, testID }: AccessoryProps): ReactElement {
  const { message, caption, amount, spoken } = accessory;
  return (
    <Picture
      label={spoken}
      testID={testID}
      className="size-[76px] items-center justify-center rounded-full bg-white/10 px-2">
      <AccessoryMark
        accessory={accessory}
        size={message ? 20 : 11}
        color={message ? text : warning}
      />
      {!message && (
        <GlanceText size={16} weight="700" color={text}>
          {amount.short}
        </GlanceText>
      )}
      <GlanceText size={9} weight="600" color={muted}>
        {message?.word ?? caption}
      </GlanceText>
    </Picture>
  );
}

/** The top left of a round dial: the figure in the corner, and its title along the rim. */
export function CornerComplication({ accessory, testID }: AccessoryProps): ReactElement {
  const { message, heading, amount, spoken } = accessory;
  return (
    <Picture label={spoken} testID={testID} className="size-[92px]">
      <Svg width={92} height={92} style={StyleSheet.absoluteFill}>
        <Defs>
          <Path id="rim" d="M18 96A78 78 0 0 1 96 18" />
        </Defs>
        <Path
          d="M28 90A68 68 0 0 1 90 28"
          fill="none"
          stroke={thumb}
          strokeWidth={5}
          strokeDasharray="1.5 6.4"
        />
        <SvgText
          fill={positive}
          fontSize={11}
          fontWeight="600"
          fontFamily="sans-serif"
          textAnchor="middle">
          <TextPath href="#rim" startOffset="50%">
            {message?.word ?? heading}
          </TextPath>
        </SvgText>
      </Svg>
      {message ? (
        <View className="absolute left-3 top-3">
          <AccessoryMark accessory={accessory} size={18} />
        </View>
      ) : (
        <View className="absolute -left-4 top-2.5 h-6 w-[76px] -rotate-45 items-center justify-center">
          <GlanceText size={16} weight="700" color={text}>
            {amount.short}
          </GlanceText>
        </View>
      )}
    </Picture>
  );
}
