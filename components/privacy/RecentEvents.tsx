import type { ReactElement } from 'react';

import { useConsent } from '@/hooks/useConsent';
import type { Activity } from '@/lib/runtime/privacy';

import { EventRow } from './EventRow';
import { GrowingGroup } from './GrowingGroup';

function fateOf({ waiting, tally }: Activity, isShared: boolean): string {
  if (!tally)
    return 'This build sends none: they stay in memory until the app closes. Tap one to see all of it.';
  if (!isShared)
    return 'None is stored or sent while sharing is off. Tap one to see it as it would be sent.';
  const refused = tally.rejected > 0 ? `, ${tally.rejected} refused` : '';
  return `${waiting.length} waiting. ${tally.accepted} sent${refused} since the app opened. None from before your yes is sent. Tap one to see it as it is sent.`;
}

interface RecentEventsProps {
  activity: Activity;
}

export function RecentEvents({ activity }: RecentEventsProps): ReactElement {
  const { sharing } = useConsent();

  return (
    <GrowingGroup
      title="Recent events"
      footer={fateOf(activity, sharing === 'granted')}
      empty="None yet. They appear here as you use the app."
      items={activity.events}
      rowOf={(event) => (
        <EventRow key={event.uid} event={event} isWaiting={activity.waiting.includes(event)} />
      )}
      testID="events"
    />
  );
}
