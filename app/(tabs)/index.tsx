import type { ReactElement } from 'react';

import { Dashboard } from '@/components/dashboard/Dashboard';
import { AdBanner } from '@/components/premium/AdBanner';
import { useConsent } from '@/hooks/useConsent';
import { useIsPremium } from '@/hooks/usePremium';

export default function DashboardRoute(): ReactElement {
  const { stage, tracking } = useConsent();
  const hasAd = !useIsPremium() && stage !== 'loading';
  return (
    <Dashboard footer={hasAd ? <AdBanner mayPersonalise={tracking === 'granted'} /> : undefined} />
  );
}
