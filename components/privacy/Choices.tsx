import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/Callout';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAttempt } from '@/components/ui/useAttempt';
import { useConsent } from '@/hooks/useConsent';
import { runtime } from '@/lib/runtime/app-runtime';

import { SwitchRow } from './SwitchRow';
import { TrackingRow } from './TrackingRow';

export function Choices(): ReactElement {
  const { stage, sharing } = useConsent();
  const { run } = useAttempt();
  const { consent, collectorHost } = runtime.privacy;
  const notice = collectorHost
    ? `Sharing sends events like those below to ${collectorHost}, to improve the app. Unsent ones are kept for up to 7 days. `
    : '';

  return (
    <>
      {stage === 'unreadable' && (
        <Callout
          tone="warning"
          text="Your saved choices cannot be read, so they count as no. Choosing again, or Delete all data, replaces them."
          testID="consent-unreadable"
        />
      )}
      <RowGroup
        title="Your choices"
        footer={`${notice}A change works at once, and no feature depends on it. No amount, key or account name ever reaches an ad or an event.`}>
        <TrackingRow />
        {collectorHost && (
          <SwitchRow
            glyph={ChartNoAxesColumn}
            title="Share usage data"
            subtitle={
              sharing === 'granted' ? 'Events go to the publisher.' : 'No event leaves this device.'
            }
            isOn={sharing === 'granted'}
            onChange={(isAllowed) => void run(() => consent.decide('sharing', isAllowed))}
            testID="sharing-choice"
          />
        )}
      </RowGroup>
    </>
  );
}
