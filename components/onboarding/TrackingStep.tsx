import EyeOff from 'lucide-react-native/icons/eye-off';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { FeatureRow } from '@/components/ui/FeatureRow';

import { OnboardingStep, type StepProps } from './OnboardingStep';

// A change of meaning here needs a new NOTICE_VERSION.
export function TrackingStep({ footer }: StepProps): ReactElement {
  return (
    <OnboardingStep headline={'Tracking is\nyour choice.'} footer={footer}>
      <FeatureRow
        glyph={Megaphone}
        title="What it changes"
        text="With tracking, ads can be personalised, and usage events carry one random ID that you can reset. Without it, each visit has a new ID."
      />
      <FeatureRow
        glyph={EyeOff}
        title="Never your income"
        text="No amount, key or account name reaches an ad or an event."
      />
      <FeatureRow
        glyph={Undo2}
        title="Everything works either way"
        text="You can change your mind at any time, in Settings → Privacy."
      />
    </OnboardingStep>
  );
}
