import type { ReactElement } from 'react';

import { Paywall } from '@/components/premium/Paywall';

export default function PaywallRoute(): ReactElement {
  return <Paywall />;
}
