import type { ReactElement } from 'react';

import { RateList } from '@/components/rates/RateList';

export default function RatesRoute(): ReactElement {
  return <RateList />;
}
