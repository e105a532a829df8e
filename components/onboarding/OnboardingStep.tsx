import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

export interface StepProps {
  /** The way forward. */
  footer: ReactNode;
}

interface OnboardingStepProps extends StepProps {
  headline: string;
  children: ReactNode;
}

export function OnboardingStep({ headline, footer, children }: OnboardingStepProps): ReactElement {
  // The route stays the same, so a screen reader is not otherwise told of the new step.
  useAnnouncement(headline);

  return (
    <Screen footer={footer}>
      <View className="grow justify-center gap-7 py-4">
        <Text level={1} variant="headline" className="pb-2">
          {headline}
        </Text>
        {children}
      </View>
    </Screen>
  );
}
