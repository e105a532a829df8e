import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAttempt } from '@/components/ui/useAttempt';
import { runtime } from '@/lib/runtime/app-runtime';

export function NoSources(): ReactElement {
  const router = useRouter();
  const { busy, run } = useAttempt();
  return (
    <EmptyState
      glyph={Wallet}
      title="No sources yet"
      message="Connect a store, an ad account or a marketplace to see what you earn.">
      <Button label="Add source" glyph={Plus} onPress={() => router.navigate('/sources')} />
      <Button
        variant="secondary"
        label="Try with sample data"
        busy={busy}
        onPress={() => void run(runtime.addSamples)}
        testID="sample-data"
      />
    </EmptyState>
  );
}
