import type { ReactElement } from 'react';

import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useAttempt } from '@/components/ui/useAttempt';
import { runtime } from '@/lib/runtime/app-runtime';

export function ClearSamplesButton(): ReactElement {
  const { busy, run } = useAttempt();
  return (
    <Tappable
      aria-label="Clear sample data"
      disabled={busy}
      onPress={() => void run(runtime.removeSamples)}
      className="justify-center rounded-full border border-border bg-card px-3.5 active:opacity-60"
      testID="clear-sample-data">
      <Text variant="label" maxFontSizeMultiplier={1.3}>
        Clear sample
      </Text>
    </Tappable>
  );
}
