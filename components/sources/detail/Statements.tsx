import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Callout } from '@/components/ui/Callout';
import { PeriodSegment } from '@/components/ui/PeriodSegment';
import { Text } from '@/components/ui/Text';
import type { Period } from '@/lib/calendar/periods';
import type { CurrencyCode } from '@/lib/money/currencies';
import type { SourceAccount } from '@/lib/overview/source-account';

import { Statement } from './Statement';

interface StatementsProps {
  account: SourceAccount;
  currency: CurrencyCode;
}

export function Statements({ account, currency }: StatementsProps): ReactElement {
  const [period, setPeriod] = useState<Period>('last28');
  const statements = account.statements[period];
  const { isKnown } = account.totals[period];

  return (
    <View className="gap-3">
      <Text level={2} variant="heading" className="px-1 pt-2">
        How it adds up
      </Text>
      <PeriodSegment value={period} onChange={setPeriod} />
      {statements.map((it) => (
        <Statement key={it.currency} statement={it} displayCurrency={currency} />
      ))}
      {statements.length === 0 && (
        <Callout
          tone="neutral"
          text={isKnown ? 'Nothing earned in this period.' : 'Not synced in this period yet.'}
        />
      )}
    </View>
  );
}
