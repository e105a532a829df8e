import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';

import { useDisplayCurrency } from '@/hooks/useDisplayCurrency';
import { currencyName } from '@/lib/money/currencies';

import { LinkRow } from './LinkRow';

export function CurrencyRow(): ReactElement {
  const currency = useDisplayCurrency();
  return (
    <LinkRow
      glyph={Coins}
      title="Display currency"
      subtitle={currencyName(currency)}
      trailing={currency}
      to="/currency"
      testID="display-currency"
    />
  );
}
