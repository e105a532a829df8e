import type { ReactElement } from 'react';

import { Welcome } from '@/components/onboarding/Welcome';

export default function OnboardingRoute(): ReactElement {
  return <Welcome />;
}
