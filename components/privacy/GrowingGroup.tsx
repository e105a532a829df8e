import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';

const FIRST_ROWS = 4;
const MORE_ROWS = 25;

interface GrowingGroupProps<Item> {
  title: string;
  footer: string;
  /** Shown in place of an empty list. */
  empty: string;
  items: readonly Item[];
  rowOf: (item: Item, index: number) => ReactElement;
  testID: string;
}

/** A group that shows its first few rows, and more on request. */
export function GrowingGroup<Item>({
  items,
  rowOf,
  empty,
  ...group
}: GrowingGroupProps<Item>): ReactElement {
  const [count, setCount] = useState(FIRST_ROWS);
  const hidden = items.length - count;

  return (
    <RowGroup {...group}>
      {items.slice(0, count).map(rowOf)}
      {items.length === 0 && (
        <Text tone="muted" className="p-4">
          {empty}
        </Text>
      )}
      {hidden > 0 && (
        <Button
          variant="plain"
          label={`Show ${Math.min(hidden, MORE_ROWS)} more`}
          onPress={() => setCount(count + MORE_ROWS)}
          className="py-3 web:focus-visible:-outline-offset-2"
          testID={`${group.testID}-more`}
        />
      )}
    </RowGroup>
  );
}
