import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

interface PictureProps extends ViewProps {
  /** All that it shows, in words. */
  label: string;
}

/** A preview, which a screen reader takes as one image. */
export function Picture({ label, ...rest }: PictureProps): ReactElement {
  return <View accessible role="img" aria-label={label} {...rest} />;
}
