import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { useActivity } from '@/hooks/useActivity';
import { useGoBack } from '@/hooks/useGoBack';

import { AnalyticsId } from './AnalyticsId';
import { ChoiceHistory } from './ChoiceHistory';
import { Choices } from './Choices';
import { HostList } from './HostList';
import { RecentEvents } from './RecentEvents';

export function PrivacySettings(): ReactElement {
  const goBack = useGoBack('/settings');
  const activity = useActivity();

  return (
    <Screen title="Privacy" onBack={goBack}>
      <Choices />
      <AnalyticsId id={activity.id} />
      <RecentEvents activity={activity} />
      <HostList />
      <ChoiceHistory />
    </Screen>
  );
}
