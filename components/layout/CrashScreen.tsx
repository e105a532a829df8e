import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { hideAsync } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { errorClassOf } from '@/lib/analytics/error-class';
import { runtime } from '@/lib/runtime/app-runtime';

/** Shown in place of a screen that failed to draw. The error's own words could quote a figure. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => {
    void hideAsync();
    runtime.core.track('app.failed', { error: errorClassOf(error), fatal: false });
  }, [error]);

  return (
    <View role="main" className="flex-1 bg-page px-5">
      <EmptyState
        glyph={CircleAlert}
        title="Something went wrong"
        message="This screen could not be shown. Your saved data is untouched.">
        <Button label="Try again" onPress={() => void retry()} />
      </EmptyState>
    </View>
  );
}
