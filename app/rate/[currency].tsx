import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RateSheet } from '@/components/rates/RateSheet';
import { useDisplayCurrency } from '@/hooks/useDisplayCurrency';
import { isCurrency } from '@/lib/money/currencies';

export default function RateRoute(): ReactElement {
  const { currency } = useLocalSearchParams<{ currency: string }>();
  const isForeign = useDisplayCurrency() !== currency && isCurrency(currency);
  return isForeign ? <RateSheet currency={currency} /> : <Redirect href="/rates" />;
}
