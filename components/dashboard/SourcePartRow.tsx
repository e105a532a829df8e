import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { Caveat } from '@/components/ui/Caveat';
import { needsFullWidth } from '@/components/ui/FigureCell';
import { FittedText } from '@/components/ui/FittedText';
import { Row } from '@/components/ui/Row';
import { SourceDisc } from '@/components/ui/SourceDisc';
import { StatusLine } from '@/components/ui/StatusLine';
import { Text } from '@/components/ui/Text';
import type { Connection } from '@/lib/connections/connection';
import { titleOf } from '@/lib/connections/naming';

interface SourcePartRowProps {
  connection: Connection;
  amount: string;
  share: string | null;
  caveat: string | null;
}

export const SourcePartRow = memo(function SourcePartRow({
  connection,
  amount,
  share,
  caveat,
}: SourcePartRowProps): ReactElement {
  const isLong = needsFullWidth(amount);
  const figure = (
    <>
      <FittedText variant="strong" numeric className="max-w-full">
        {amount}
      </FittedText>
      {share && (
        <Text variant="caption" tone="muted" numeric>
          {share}
        </Text>
      )}
    </>
  );

  return (
    <Row
      leading={<SourceDisc type={connection.type} />}
      title={titleOf(connection)}
      subtitle={
        <>
          {isLong && figure}
          <StatusLine connection={connection} isQuiet />
          <Caveat text={caveat} />
        </>
      }
      trailing={isLong ? undefined : figure}
      onPress={() => router.navigate(`/source/${connection.id}`)}
      testID="source-part"
    />
  );
});
