import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLayoutMode } from '@/hooks/useLayoutMode';
import { columnGutter, contentSpan } from '@/lib/theme/geometry';

import { InTabs } from './in-tabs';

interface ColumnsProps {
  start: ReactNode;
  end: ReactNode;
}

/** For a `wide` screen: stacked on a phone, and either side of the window's centre otherwise. */
export function Columns({ start, end }: ColumnsProps): ReactElement {
  const mode = useLayoutMode();
  const content = contentSpan(mode, { inTabs: use(InTabs), wide: true });
  const gutter = columnGutter(mode);
  const split = mode.twoColumns;

  return (
    <View
      className={split ? 'flex-row items-start' : 'flex-col'}
      style={{ gap: split ? gutter.to - gutter.from : 16 }}>
      <View
        testID="column-start"
        className="gap-4"
        style={split ? { width: gutter.from - content.from } : undefined}>
        {start}
      </View>
      <View testID="column-end" className={split ? 'min-w-0 flex-1 gap-4' : 'gap-4'}>
        {end}
      </View>
    </View>
  );
}
