import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/hooks/useMoment';
import type { Period } from '@/lib/calendar/periods';
import type { MoneyMode } from '@/lib/connections/connection';
import type { CurrencyCode } from '@/lib/money/currencies';
import { formatMoney } from '@/lib/money/format';
import { caveatOf, figureText, MODE_LABELS, PERIOD_TITLES } from '@/lib/overview/wording';
import type { Totals } from '@/lib/totals/totals';

import { Badge } from './Badge';
import { Card } from './Card';
import { Caveat } from './Caveat';
import { Divider } from './Divider';
import { FigureCell, needsFullWidth } from './FigureCell';
import { Text } from './Text';

const ID_SUFFIXES: Record<Period, string> = { today: 'today', month: 'month', last28: '28d' };

interface PeriodsCardProps {
  totals: Totals;
  currency: CurrencyCode;
  mode: MoneyMode;
  /** Sources missing from every figure, because their saved data cannot be read. */
  unreadable?: number;
  /** How old the longer periods are, where a source has not synced today. */
  lag: string | null;
  /** What to show below each figure. */
  context: Record<Period, ReactNode>;
  footer?: ReactNode;
  idPrefix: string;
}

/** The divided hero card: Today, with This month and Last 28 days below it. */
export function PeriodsCard({
  totals,
  currency,
  mode,
  unreadable,
  lag,
  context,
  footer,
  idPrefix,
}: PeriodsCardProps): ReactElement {
  const locale = useLocale();
  const modeLabel = MODE_LABELS[mode];
  const isStacked = [totals.month, totals.last28].some((figure) =>
    needsFullWidth(figureText(figure, currency, locale))
  );
  const half = isStacked ? undefined : 'min-w-0 flex-1';

  function cell(period: Period): ReactElement {
    const isToday = period === 'today';
    return (
      <FigureCell
        label={PERIOD_TITLES[period]}
        text={figureText(totals[period], currency, locale)}
        isHero={isToday}
        corner={isToday && modeLabel && <Badge label={modeLabel} tone="warning" />}
        testID={`${idPrefix}-${ID_SUFFIXES[period]}`}>
        <Caveat text={caveatOf(totals[period], unreadable) ?? (isToday ? null : lag)} />
        {context[period]}
        {isToday && totals.tomorrow.minor !== 0n && (
          <Text variant="caption" tone="muted" numeric>
            {formatMoney(totals.tomorrow.minor, currency, locale)} more counts toward tomorrow
          </Text>
        )}
      </FigureCell>
    );
  }

  return (
    <Card variant="hero">
      {cell('today')}
      <Divider />
      <View className={isStacked ? undefined : 'flex-row'}>
        <View className={half}>{cell('month')}</View>
        <Divider vertical={!isStacked} />
        <View className={half}>{cell('last28')}</View>
      </View>
      {footer ? <Divider /> : null}
      {footer}
    </Card>
  );
}
