import { openSettings } from 'expo-linking';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';

import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { useAttempt } from '@/components/ui/useAttempt';
import { useConsent } from '@/hooks/useConsent';
import { runtime } from '@/lib/runtime/app-runtime';

import { SwitchRow } from './SwitchRow';

const TITLE = 'Allow tracking';

export function TrackingRow(): ReactElement {
  const { tracking } = useConsent();
  const { run } = useAttempt();
  const { consent } = runtime.privacy;
  const isOn = tracking === 'granted';
  const effect = isOn
    ? 'Ads can be personalised, and your ID is kept.'
    : 'Ads are not personalised, and no ID is kept.';
  const authority = runtime.core.trackingAuthority?.origin;

  if (!authority) {
    return (
      <SwitchRow
        glyph={Megaphone}
        title={TITLE}
        subtitle={effect}
        isOn={isOn}
        onChange={(isAllowed) => void run(() => consent.decide('tracking', isAllowed))}
        testID="tracking-choice"
      />
    );
  }

  const isSystem = authority === 'system';
  // iOS shows its prompt once, and lists the app in its Settings only after that.
  const isUnasked = tracking === 'unknown';
  const where = isUnasked ? 'Tap to choose.' : 'Change it in iOS Settings.';
  return (
    <Row
      leading={<IconDisc glyph={Megaphone} />}
      title="Tracking"
      subtitle={`${effect} ${isSystem ? where : 'Your browser sends Global Privacy Control.'}`}
      trailing={isOn ? 'On' : 'Off'}
      chevron={isSystem}
      onPress={isSystem ? () => void run(isUnasked ? consent.askSystem : openSettings) : undefined}
      testID="tracking-choice"
    />
  );
}
