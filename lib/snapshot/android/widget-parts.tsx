import type { ReactElement, ReactNode } from 'react';
import {
  FlexWidget,
  type HexColor,
  SvgWidget,
  TextWidget,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import type { Palette } from '@/lib/theme/tokens';

import type { Sparkline } from '../snapshot';
import { SPARKLINE_FILL_OPACITY, SPARKLINE_STROKE, sparklinePaths } from '../sparkline-path';

// The library calls these as plain functions and draws a bitmap, so they can use no hooks.

export const PADDING = 14;

const DASHBOARD_LINK = 'creator-revenue:///';

interface GroundProps {
  palette: Palette;
  spoken: string;
  children: ReactNode;
}

export function Ground({ palette, spoken, children }: GroundProps): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: DASHBOARD_LINK }}
      accessibilityLabel={spoken}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: PADDING,
        borderRadius: 22,
        justifyContent: 'center',
        backgroundColor: palette.raised as HexColor,
      }}>
      {children}
    </FlexWidget>
  );
}

interface LineProps extends Pick<TextWidgetStyle, 'fontWeight' | 'textAlign'> {
  text: string;
  size: number;
  color: string;
}

/** Shrinks to fit. Android does that reliably only in a box of a set size. */
export function Line({ text, size, color, ...style }: LineProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      allowFontScaling={false}
      style={{
        ...style,
        width: 'match_parent',
        height: Math.ceil(size * 1.4),
        fontSize: size,
        adjustsFontSizeToFit: true,
        color: color as HexColor,
      }}
    />
  );
}

interface ChartProps {
  sparkline: Sparkline;
  width: number;
  height: number;
  color: string;
}

export function Chart({ sparkline, width, height, color }: ChartProps): ReactElement {
  const { line, area } = sparklinePaths(sparkline, width, height);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">
    <path d="${area}" fill="${color}" fill-opacity="${SPARKLINE_FILL_OPACITY}"/>
    <path d="${line}" fill="none" stroke="${color}" stroke-width="${SPARKLINE_STROKE}"
      stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  return <SvgWidget svg={svg} style={{ width, height }} />;
}
