import { type Href, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';

import { IconDisc } from './IconDisc';
import { Row } from './Row';

interface LinkRowProps {
  glyph: LucideIcon;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  to: Href;
  testID: string;
}

/** A row that opens another screen. */
export function LinkRow({ glyph, to, ...row }: LinkRowProps): ReactElement {
  return (
    <Row
      leading={<IconDisc glyph={glyph} />}
      chevron
      onPress={() => router.navigate(to)}
      {...row}
    />
  );
}
