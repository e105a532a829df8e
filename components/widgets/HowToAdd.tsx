import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';

const ON_IPHONE = [
  {
    title: 'iPhone Home Screen',
    subtitle: 'Touch and hold an empty spot, tap Edit or +, and search for Creator Revenue.',
  },
  {
    title: 'iPhone Lock Screen',
    subtitle: 'Touch and hold it, tap Customize, then tap above or below the clock.',
  },
];

const ON_ANDROID = [
  {
    title: 'Android home screen',
    subtitle: 'Touch and hold an empty spot, tap Widgets, and search for Creator Revenue.',
  },
];

export function HowToAdd(): ReactElement {
  const ways = Platform.select({
    ios: ON_IPHONE,
    android: ON_ANDROID,
    default: [...ON_IPHONE, ...ON_ANDROID],
  });
  return (
    <RowGroup
      title="How to add one"
      footer={
        Platform.OS === 'web'
          ? 'Widgets need the phone app. A browser can only preview them.'
          : 'Widgets update after each sync. Tap one to open the Dashboard.'
      }>
      {ways.map((way) => (
        <Row key={way.title} {...way} />
      ))}
    </RowGroup>
  );
}
