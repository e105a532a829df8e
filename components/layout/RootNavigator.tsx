import { Stack } from 'expo-router';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { SHEET_ROUTE } from '@/components/ui/sheet-route';
import { useAppStage } from '@/hooks/useAppStage';

// The splash screen stays until the saved figures can be drawn.
void preventAutoHideAsync();

/** Which screens exist depends on the stage. The first that does is where the app lands. */
export function RootNavigator(): ReactElement | null {
  const stage = useAppStage();
  const isOpening = stage === 'opening';
  useEffect(() => {
    if (!isOpening) void hideAsync();
  }, [isOpening]);
  if (isOpening) return null;

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={stage === 'ready'}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="source/[id]" />
        <Stack.Screen name="rates" />
        <Stack.Screen name="storage" />
        <Stack.Screen name="watch" />
        <Stack.Screen name="widgets" />
        <Stack.Screen name="privacy" />
        <Stack.Screen name="oauthredirect" options={SHEET_ROUTE} />
        <Stack.Screen name="paywall" options={SHEET_ROUTE} />
        <Stack.Screen name="add-source" options={SHEET_ROUTE} />
        <Stack.Screen name="edit-source/[id]" options={SHEET_ROUTE} />
        <Stack.Screen name="rate/[currency]" options={SHEET_ROUTE} />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'onboarding'}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'settingsUnreadable'}>
        <Stack.Screen name="recovery" />
      </Stack.Protected>
      <Stack.Protected guard={stage !== 'settingsUnreadable'}>
        <Stack.Screen name="currency" options={SHEET_ROUTE} />
      </Stack.Protected>
    </Stack>
  );
}
