import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { CurrencyRow } from '@/components/ui/CurrencyRow';
import { FeatureRow } from '@/components/ui/FeatureRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAttempt } from '@/components/ui/useAttempt';
import { useDisplayCurrency } from '@/hooks/useDisplayCurrency';
import { runtime } from '@/lib/runtime/app-runtime';

import { OnboardingStep } from './OnboardingStep';

export function Welcome(): ReactElement {
  const { currency } = useDisplayCurrency();
  const { busy, run } = useAttempt();

  return (
    <OnboardingStep
      headline={'All you earn,\nin one place.'}
      footer={
        <Button
          label="Continue"
          busy={busy}
          onPress={() => void run(() => runtime.setDisplayCurrency(currency))}
          testID="onboarding-continue"
        />
      }>
      <FeatureRow
        glyph={Layers}
        title="Six kinds of source, one total"
        text="Stores, ads, subscriptions, payments and freelance work."
      />
      <FeatureRow
        glyph={Lock}
        title="Your data stays on this device"
        text="No account, and no server of ours. The app talks to your providers directly."
      />
      <FeatureRow
        glyph={BadgeCheck}
        title="Figures you can trust"
        text="Every figure is right, or says plainly why it is not."
      />
      <RowGroup footer="You can change this later in Settings.">
        <CurrencyRow />
      </RowGroup>
    </OnboardingStep>
  );
}
