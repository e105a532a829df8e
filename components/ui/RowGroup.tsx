import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';
import { TextSlot } from './TextSlot';

interface RowGroupProps {
  title?: string;
  footer?: ReactNode;
  /** Each direct child is one row. */
  children: ReactNode;
  testID?: string;
}

export function RowGroup({ title, footer, children, testID }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View className="gap-2" testID={testID}>
      {title ? (
        <Text level={2} variant="label" tone="muted" className="px-1 pt-1">
          {title}
        </Text>
      ) : null}
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      <TextSlot variant="caption" tone="muted" className="px-1">
        {footer}
      </TextSlot>
    </View>
  );
}
