import type { ReactElement } from 'react';

import { PremiumGroup } from '@/components/premium/PremiumGroup';
import { PrivacyRow } from '@/components/privacy/PrivacyRow';
import { SettingsList } from '@/components/settings/SettingsList';
import { RowGroup } from '@/components/ui/RowGroup';
import { WatchRow } from '@/components/watch/WatchRow';
import { WidgetsRow } from '@/components/widgets/WidgetsRow';

export default function SettingsRoute(): ReactElement {
  return (
    <SettingsList privacyRow={<PrivacyRow />}>
      <PremiumGroup />
      <RowGroup title="At a glance">
        <WidgetsRow />
        <WatchRow />
      </RowGroup>
    </SettingsList>
  );
}
