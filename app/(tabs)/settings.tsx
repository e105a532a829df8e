import type { ReactElement } from 'react';

import { PremiumGroup } from '@/components/premium/PremiumGroup';
import { SettingsList } from '@/components/settings/SettingsList';

export default function SettingsRoute(): ReactElement {
  return (
    <SettingsList>
      <PremiumGroup />
    </SettingsList>
  );
}
