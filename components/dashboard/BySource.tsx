import { useRouter } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Caveat } from '@/components/ui/Caveat';
import { FittedText } from '@/components/ui/FittedText';
import { PeriodSegment } from '@/components/ui/PeriodSegment';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SourceDisc } from '@/components/ui/SourceDisc';
import { StatusLine } from '@/components/ui/StatusLine';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useMoment';
import { type Period, rangeOf } from '@/lib/calendar/periods';
import { findSource } from '@/lib/connections/connection';
import { titleOf } from '@/lib/connections/naming';
import { formatPercent } from '@/lib/money/format';
import type { Overview } from '@/lib/overview/overview';
import { caveatOf, figureText } from '@/lib/overview/wording';
import { splitBySource } from '@/lib/totals/breakdown';

interface BySourceProps {
  overview: Overview;
}

export function BySource({ overview }: BySourceProps): ReactElement {
  const { earners, view, counted } = overview;
  const router = useRouter();
  const locale = useLocale();
  const [period, setPeriod] = useState<Period>('last28');
  const parts = useMemo(
    () => splitBySource(earners, rangeOf(period, view.today), view),
    [earners, period, view]
  );

  return (
    <View className="gap-3" testID="by-source">
      <Text level={2} variant="heading" className="px-1 pt-2">
        By source
      </Text>
      <PeriodSegment value={period} onChange={setPeriod} />
      <RowGroup>
        {parts.map(({ id, figure, share }) => {
          const connection = findSource(counted, id)?.connection;
          return (
            connection && (
              <Row
                key={id}
                leading={<SourceDisc type={connection.type} />}
                title={titleOf(connection)}
                subtitle={
                  <>
                    <StatusLine connection={connection} isQuiet />
                    <Caveat text={caveatOf(figure)} />
                  </>
                }
                trailing={
                  <>
                    <FittedText variant="strong" numeric className="max-w-full">
                      {figureText(figure, view.currency, locale)}
                    </FittedText>
                    {share && (
                      <Text variant="caption" tone="muted" numeric>
                        {formatPercent(share, locale)}
                      </Text>
                    )}
                  </>
                }
                onPress={() => router.push(`/source/${id}`)}
                testID="source-part"
              />
            )
          );
        })}
      </RowGroup>
    </View>
  );
}
