import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { localAdSlot } from '@/lib/ads/ad-slot';

interface AdBannerProps {
  mayPersonalise: boolean;
}

export function AdBanner({ mayPersonalise }: AdBannerProps): ReactElement {
  const router = useRouter();
  const { headline, isPersonalised } = localAdSlot.getBanner({ mayPersonalise });

  return (
    <View
      className="flex-row items-center gap-2 rounded-control border border-dashed border-muted/40 pl-3.5"
      testID="ad-banner">
      <Text variant="caption" tone="muted" className="min-w-0 flex-1" maxFontSizeMultiplier={1.3}>
        {`${headline} · ${isPersonalised ? 'personalised' : 'non-personalised'}`}
      </Text>
      <Tappable
        className="justify-center px-3.5 active:opacity-60"
        onPress={() => router.navigate('/paywall')}
        testID="remove-ads">
        <Text variant="label" maxFontSizeMultiplier={1.3}>
          Remove ads
        </Text>
      </Tappable>
    </View>
  );
}
