import type { ReactElement } from 'react';

import { Dashboard } from '@/components/dashboard/Dashboard';
import { AdBanner } from '@/components/premium/AdBanner';
import { useIsPremium } from '@/hooks/usePremium';

export default function DashboardRoute(): ReactElement {
  return <Dashboard footer={useIsPremium() ? undefined : <AdBanner mayPersonalise={false} />} />;
}
