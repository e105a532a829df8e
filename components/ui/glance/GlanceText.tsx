import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import { FittedText } from '../FittedText';
import { Text } from '../Text';

interface GlanceTextProps {
  size: number;
  color: string;
  weight?: TextStyle['fontWeight'];
  align?: TextStyle['textAlign'];
  /** Otherwise it keeps to one line, and shrinks to fit. */
  wraps?: boolean;
  children: string;
  testID?: string;
}

/** Text in a picture of another screen, which neither the theme nor the text size changes. */
export function GlanceText({
  size,
  color,
  weight = '400',
  align,
  wraps = false,
  ...rest
}: GlanceTextProps): ReactElement {
  const Kind = wraps ? Text : FittedText;
  return (
    <Kind
      {...rest}
      variant="caption"
      numeric
      naturalLeading
      allowFontScaling={false}
      className="max-w-full shrink"
      style={{ fontSize: size, color, fontWeight: weight, textAlign: align }}
    />
  );
}
