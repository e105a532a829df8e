import '@/global.css';

import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AppFrame } from '@/components/layout/AppFrame';
import { RootNavigator } from '@/components/layout/RootNavigator';
import { UsageRecorder } from '@/components/privacy/UsageRecorder';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { usePremiumCheck } from '@/hooks/usePremium';
import { runtime } from '@/lib/runtime/app-runtime';

export { CrashScreen as ErrorBoundary } from '@/components/layout/CrashScreen';

// A link to any other screen opens with the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  useAppLifecycle();
  usePremiumCheck();
  return (
    <QueryClientProvider client={runtime.core.queries}>
      <AppFrame>
        <RootNavigator />
      </AppFrame>
      <UsageRecorder />
    </QueryClientProvider>
  );
}
