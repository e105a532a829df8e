import type { ReactElement } from 'react';

import { Onboarding } from '@/components/onboarding/Onboarding';

export default function OnboardingRoute(): ReactElement {
  return <Onboarding />;
}
