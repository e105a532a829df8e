import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/ui/Text';

interface OnboardingStepProps {
  headline: string;
  footer: ReactNode;
  children: ReactNode;
}

export function OnboardingStep({ headline, footer, children }: OnboardingStepProps): ReactElement {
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
