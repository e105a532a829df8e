import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Caveat } from '@/components/ui/Caveat';
import { FigureCell, needsFullWidth } from '@/components/ui/FigureCell';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useMoment';
import { formatDay } from '@/lib/calendar/format';
import { formatCount } from '@/lib/money/format';
import { lagOf } from '@/lib/overview/lag';
import type { Overview } from '@/lib/overview/overview';
import { DASH, notConvertedText, partText } from '@/lib/overview/wording';
import { changeBetween } from '@/lib/totals/trends';

import { ChangeBadge, MoneyChange } from './ChangeBadge';

interface RecurringCardsProps {
  overview: Overview;
}

export function RecurringCards({ overview }: RecurringCardsProps): ReactElement {
  const locale = useLocale();
  const { currency } = overview.view;
  const { isKnown, mrr, subscribers, earlier } = overview.totals.recurring;
  const since = earlier ? `since ${formatDay(earlier.day, locale)}` : '';
  const gained = subscribers - (earlier?.subscribers ?? subscribers);
  const isConverted = mrr.notConverted.length + (earlier?.mrr.notConverted.length ?? 0) === 0;
  const mrrText = partText({ ...mrr, isKnown }, currency, locale);
  const reporting = overview.counted.filter(({ history }) => history.snapshots.length > 0);
  const doubt =
    isKnown && overview.unreadable > 0 ? 'Incomplete' : lagOf(reporting, overview.view, locale);
  const half = needsFullWidth(mrrText) ? undefined : 'flex-1';
  const noSource = !isKnown && (
    <Text variant="caption" tone="muted">
      No subscription source is counted
    </Text>
  );

  return (
    <View className={half ? 'flex-row gap-3' : 'gap-3'}>
      <Card className={half}>
        <FigureCell label="MRR" text={mrrText} testID="total-mrr">
          {noSource}
          <Caveat text={notConvertedText(mrr) ?? doubt} />
          {earlier && isConverted && (
            <MoneyChange
              change={changeBetween(earlier.mrr, mrr)}
              currency={currency}
              against={since}
            />
          )}
        </FigureCell>
      </Card>
      <Card className={half}>
        <FigureCell
          label="Subscribers"
          text={isKnown ? formatCount(subscribers, locale) : DASH}
          testID="total-subscribers">
          {noSource}
          <Caveat text={doubt} />
          {earlier && (
            <ChangeBadge
              direction={gained}
              size={formatCount(Math.abs(gained), locale)}
              against={since}
            />
          )}
        </FigureCell>
      </Card>
    </View>
  );
}
