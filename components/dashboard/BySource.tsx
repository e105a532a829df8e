import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { PeriodSegment } from '@/components/ui/PeriodSegment';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useMoment';
import { type Period, rangeOf } from '@/lib/calendar/periods';
import { findSource } from '@/lib/connections/connection';
import { formatPercent } from '@/lib/money/format';
import type { Overview } from '@/lib/overview/overview';
import { caveatOf, partText } from '@/lib/overview/wording';
import { splitBySource } from '@/lib/totals/breakdown';

import { SourcePartRow } from './SourcePartRow';

interface BySourceProps {
  overview: Overview;
}

export function BySource({ overview }: BySourceProps): ReactElement {
  const { earners, view, counted } = overview;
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
              <SourcePartRow
                key={id}
                connection={connection}
                amount={partText(figure, view.currency, locale)}
                share={share && formatPercent(share, locale)}
                caveat={caveatOf(figure)}
              />
            )
          );
        })}
      </RowGroup>
    </View>
  );
}
