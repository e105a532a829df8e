import type { ReactElement } from 'react';

import { CurrencySheet } from '@/components/settings/CurrencySheet';

export default function CurrencyRoute(): ReactElement {
  return <CurrencySheet />;
}
