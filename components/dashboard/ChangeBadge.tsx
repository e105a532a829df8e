import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useMoment';
import type { CurrencyCode } from '@/lib/money/currencies';
import { formatPercent, formatShortMoney } from '@/lib/money/format';
import { absolute } from '@/lib/money/ratio';
import type { Change } from '@/lib/totals/trends';

interface ChangeBadgeProps {
  direction: number;
  /** The size of the change, with no sign. */
  size: string;
  /** What it is measured against. */
  against: string;
}

export function ChangeBadge({ direction, size, against }: ChangeBadgeProps): ReactElement {
  const look =
    direction > 0
      ? ({ tone: 'positive', glyph: ArrowUpRight, label: `+${size}` } as const)
      : ({ tone: 'negative', glyph: ArrowDownRight, label: `−${size}` } as const);
  return (
    <View className="items-start gap-1 pt-1">
      {direction === 0 ? <Badge label="No change" /> : <Badge {...look} />}
      <Text variant="caption" tone="muted">
        {against}
      </Text>
    </View>
  );
}

interface MoneyChangeProps {
  change: Change;
  currency: CurrencyCode;
  against: string;
}

/** A percentage, or the amount itself where the earlier one was not above zero. */
export function MoneyChange({ change, currency, against }: MoneyChangeProps): ReactElement {
  const locale = useLocale();
  const { differenceMinor: difference, share } = change;
  const size = share
    ? formatPercent(absolute(share), locale)
    : formatShortMoney(difference < 0n ? -difference : difference, currency, locale);
  return <ChangeBadge direction={Number(difference)} size={size} against={against} />;
}
