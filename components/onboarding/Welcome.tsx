import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { CurrencyRow } from '@/components/ui/CurrencyRow';
import { FeatureRow } from '@/components/ui/FeatureRow';
import { RowGroup } from '@/components/ui/RowGroup';

import { OnboardingStep, type StepProps } from './OnboardingStep';

export function Welcome({ footer }: StepProps): ReactElement {
  return (
    <OnboardingStep headline={'All you earn,\nin one place.'} footer={footer}>
      <FeatureRow
        glyph={Layers}
        title="Six kinds of source, one total"
        text="Stores, ads, subscriptions, payments and freelance work."
      />
      <FeatureRow
        glyph={Lock}
        title="Your data stays on this device"
        text="No account. The app talks to your providers directly, never through a server of ours."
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
