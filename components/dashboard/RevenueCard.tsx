import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { PeriodsCard } from '@/components/ui/PeriodsCard';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useMoment';
import { formatDayRange } from '@/lib/calendar/format';
import { formatWholeMoney } from '@/lib/money/format';
import { lagOf } from '@/lib/overview/lag';
import type { Overview } from '@/lib/overview/overview';
import { caveatOf, figureText } from '@/lib/overview/wording';
import { trendsFor } from '@/lib/totals/trends';

import { MoneyChange } from './ChangeBadge';

interface RevenueCardProps {
  overview: Overview;
}

export function RevenueCard({ overview }: RevenueCardProps): ReactElement {
  const { earners, totals, view, mode, unreadable } = overview;
  const { currency } = view;
  const locale = useLocale();
  const trends = useMemo(() => trendsFor(earners, totals, view), [earners, totals, view]);
  const { yesterday, month, last28, week, monthEndMinor } = trends;
  const yesterdayCaveat = yesterday.isKnown && caveatOf(yesterday, unreadable);
  const recent = last28 ?? week;
  const isWhole = unreadable === 0;

  return (
    <PeriodsCard
      idPrefix="total"
      totals={totals}
      currency={currency}
      mode={mode}
      unreadable={unreadable}
      lag={lagOf(overview.counted, view, locale)}
      context={{
        today: (
          <Text variant="label" tone="muted" numeric testID="yesterday">
            Yesterday {figureText(yesterday, currency, locale)}
            {yesterdayCaveat && ` (${yesterdayCaveat.replace('Incomplete', 'incomplete')})`}
          </Text>
        ),
        month: isWhole && month && (
          <MoneyChange
            change={month}
            currency={currency}
            against={`vs ${formatDayRange(month.against, locale)}`}
          />
        ),
        last28: isWhole && recent && (
          <MoneyChange
            change={recent}
            currency={currency}
            against={last28 ? 'vs 28 days before' : 'last 7 full days vs the 7 before'}
          />
        ),
      }}
      footer={
        isWhole &&
        monthEndMinor !== null && (
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-5 py-3">
            <Text variant="label" tone="muted" className="shrink">
              Month-end estimate
            </Text>
            <FittedText
              variant="label"
              numeric
              className="max-w-full font-semibold"
              testID="month-end">
              {`≈ ${formatWholeMoney(monthEndMinor, currency, locale)}`}
            </FittedText>
          </View>
        )
      }
    />
  );
}
