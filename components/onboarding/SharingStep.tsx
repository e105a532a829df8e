import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Server from 'lucide-react-native/icons/server';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { FeatureRow } from '@/components/ui/FeatureRow';
import { runtime } from '@/lib/runtime/app-runtime';

import { OnboardingStep, type StepProps } from './OnboardingStep';

// A change of meaning here needs a new NOTICE_VERSION.
export function SharingStep({ footer }: StepProps): ReactElement {
  return (
    <OnboardingStep headline={'Share\nusage data?'} footer={footer}>
      <FeatureRow
        glyph={ChartNoAxesColumn}
        title="It helps to improve the app"
        text="Which screens and kinds of source you use, purchases of premium, speed and errors. Never an amount, key or account."
      />
      <FeatureRow
        glyph={Server}
        title="It goes to the app’s publisher"
        text={`Only to ${runtime.privacy.collectorHost}. Until it is sent, it stays here for up to 7 days.`}
      />
      <FeatureRow
        glyph={Undo2}
        title="Everything works either way"
        text="Read each event, or stop at once, in Settings → Privacy."
      />
    </OnboardingStep>
  );
}
