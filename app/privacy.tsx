import type { ReactElement } from 'react';

import { PrivacySettings } from '@/components/privacy/PrivacySettings';

export default function PrivacyRoute(): ReactElement {
  return <PrivacySettings />;
}
