import EyeOff from 'lucide-react-native/icons/eye-off';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Watch from 'lucide-react-native/icons/watch';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { FeatureRow } from '@/components/ui/FeatureRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsPremium } from '@/hooks/usePremium';
import { useOffer, usePurchase } from '@/hooks/usePurchase';
import { BILLING_MESSAGES } from '@/lib/billing/messages';

// An Android phone has neither lock-screen widgets nor this watch app, so they are not promised.
const HAS_APPLE_SURFACES = Platform.OS !== 'android';

export function Paywall(): ReactElement {
  const close = useGoBack('/settings');
  const { price, isUnreachable, charges } = useOffer();
  const { start, busy, message } = usePurchase(({ text, tone }) => {
    if (tone === 'positive') showToast(text, tone);
  });
  const shown = message ?? (isUnreachable ? BILLING_MESSAGES.unreachable : undefined);

  // It also closes when a pending purchase is approved meanwhile.
  const isPremium = useIsPremium();
  const leave = useEffectEvent(close);
  useEffect(() => {
    if (isPremium) leave();
  }, [isPremium]);

  return (
    <Sheet
      title="Premium"
      onClose={close}
      footer={
        <>
          {shown && <Callout tone={shown.tone} text={shown.text} testID="paywall-message" />}
          <Button
            label={price ? `Buy for ${price}` : 'Buy'}
            busy={busy === 'buy'}
            disabled={busy !== null}
            onPress={() => start('buy')}
            testID="buy"
          />
          <Button
            variant="plain"
            label="Restore purchases"
            busy={busy === 'restore'}
            disabled={busy !== null}
            onPress={() => start('restore')}
            testID="paywall-restore"
          />
        </>
      }>
      <Text tone="muted">One payment, and it is yours. No subscription.</Text>
      <View className="gap-5 py-1">
        <FeatureRow
          glyph={LayoutGrid}
          title="Every widget"
          text={HAS_APPLE_SURFACES ? 'Medium, large and lock screen.' : 'Medium and large, too.'}
        />
        {HAS_APPLE_SURFACES && (
          <FeatureRow
            glyph={Watch}
            title="The Apple Watch app"
            text="With today’s revenue on your watch face."
          />
        )}
        <FeatureRow glyph={EyeOff} title="No ads" text="The banner goes from the Dashboard." />
      </View>
      {!charges && (
        <Callout tone="neutral" text="This build has no store, so nothing is charged." />
      )}
    </Sheet>
  );
}
