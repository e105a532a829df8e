import Send from 'lucide-react-native/icons/send';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { FactRow } from '@/components/ui/FactRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { showToast } from '@/components/ui/toast';
import { useAttempt } from '@/components/ui/useAttempt';
import { useMoment } from '@/hooks/useMoment';
import { useWatchStatus, type WatchStatus } from '@/hooks/useWatchStatus';
import { formatMoment } from '@/lib/calendar/format';

function nextStep(known: WatchStatus | null): string {
  if (!known) return 'Waiting for this iPhone to say whether a watch is paired.';
  if (!known.isPaired) return 'Pair an Apple Watch in the Watch app on this iPhone.';
  if (!known.isAppInstalled) return 'Install Creator Revenue from the Watch app on this iPhone.';
  return 'Figures are sent after each sync, and arrive once the watch is in range.';
}

/** Whether there is a watch to send to, and when that was last done. */
export function WatchLink(): ReactElement {
  const { status, sendNow } = useWatchStatus();
  const moment = useMoment();
  const { busy, run } = useAttempt();

  if (status?.support === 'unsupported') {
    return (
      <Callout
        tone="neutral"
        glyph={Watch}
        text="Not supported on this device. The watch app needs an iPhone and an Apple Watch."
        testID="watch-unsupported"
      />
    );
  }

  const known = status?.support === 'known' ? status : null;
  const answer = (flag: boolean | undefined): string => (!known ? 'Unknown' : flag ? 'Yes' : 'No');
  const canSend = known !== null && known.isPaired && known.isAppInstalled;
  const sentAt = status?.lastSentAt;

  async function send(): Promise<void> {
    if (await run(sendNow)) showToast('On its way to your watch', 'positive');
  }

  return (
    <>
      <RowGroup title="Your watch" footer={nextStep(known)}>
        <FactRow name="Paired" value={answer(known?.isPaired)} testID="watch-paired" />
        <FactRow name="App installed" value={answer(canSend)} testID="watch-installed" />
        {/* The system can miss a complication, so only its "yes" is shown. */}
        {canSend && known.hasComplication && (
          <FactRow name="On the watch face" value="Yes" testID="watch-on-face" />
        )}
        <FactRow
          name="Last sent"
          value={sentAt ? formatMoment(sentAt, moment) : status ? 'Never' : 'Unknown'}
          testID="watch-sent"
        />
      </RowGroup>
      <Button
        label="Send now"
        variant="secondary"
        glyph={Send}
        busy={busy}
        disabled={!canSend}
        onPress={() => void send()}
        testID="watch-send"
      />
    </>
  );
}
