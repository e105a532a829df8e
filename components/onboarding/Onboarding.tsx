import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useAttempt } from '@/components/ui/useAttempt';
import { useOnboarding } from '@/hooks/useOnboarding';

import { SharingStep } from './SharingStep';
import { TrackingStep } from './TrackingStep';
import { useSecondTap } from './useSecondTap';
import { Welcome } from './Welcome';

const STEPS = { welcome: Welcome, tracking: TrackingStep, sharing: SharingStep };

const ANSWERS = {
  tracking: { deny: 'Don’t allow', allow: 'Allow' },
  sharing: { deny: 'Don’t share', allow: 'Share' },
};

export function Onboarding(): ReactElement {
  const { step, isQuestion, advance } = useOnboarding();
  const { busy, run } = useAttempt();
  const { watch, isSecondTap } = useSecondTap();
  const Step = STEPS[step];

  function goOn(isAllowed?: boolean): void {
    // An answer appears under the finger that left the step before, and nobody has read it yet.
    if (isSecondTap() && isQuestion) return;
    void run(() => advance(isAllowed));
  }

  // The two answers look alike, so that neither is nudged. Before iOS's prompt, Apple allows one button.
  const footer =
    step !== 'welcome' && isQuestion ? (
      <View className="flex-row gap-2.5">
        {(['deny', 'allow'] as const).map((answer) => (
          <Button
            key={answer}
            variant="secondary"
            label={ANSWERS[step][answer]}
            disabled={busy}
            onPress={() => goOn(answer === 'allow')}
            className="flex-1 px-3"
            testID={`${step}-${answer}`}
          />
        ))}
      </View>
    ) : (
      <Button label="Continue" busy={busy} onPress={goOn} testID="onboarding-continue" />
    );

  return <Step footer={<View onStartShouldSetResponderCapture={watch}>{footer}</View>} />;
}
