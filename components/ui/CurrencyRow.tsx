import { useRouter } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';

import { useDisplayCurrency } from '@/hooks/useDisplayCurrency';
import { currencyName } from '@/lib/money/currencies';

import { IconDisc } from './IconDisc';
import { Row } from './Row';

export function CurrencyRow(): ReactElement {
  const router = useRouter();
  const currency = useDisplayCurrency();
  return (
    <Row
      leading={<IconDisc glyph={Coins} />}
      title="Display currency"
      subtitle={currencyName(currency)}
      trailing={currency}
      chevron
      onPress={() => router.navigate('/currency')}
      testID="display-currency"
    />
  );
}
