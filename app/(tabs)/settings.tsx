import type { ReactElement } from 'react';

import { SettingsList } from '@/components/settings/SettingsList';

export default function SettingsRoute(): ReactElement {
  return <SettingsList />;
}
