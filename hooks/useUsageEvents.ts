import { useSegments } from 'expo-router';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

import { countBucket, durationBucket } from '@/lib/analytics/buckets';
import { errorClassOf } from '@/lib/analytics/error-class';
import { screenNameOf } from '@/lib/analytics/screen-name';
import { onUncaughtError } from '@/lib/analytics/uncaught-errors';
import { runtime } from '@/lib/runtime/app-runtime';
import { surfacesInUse } from '@/lib/snapshot/surfaces-in-use';

import { useAppStage } from './useAppStage';

// A phone's process may have begun long before, for a background sync. This runs at the first render.
const STARTED_AT = Platform.OS === 'web' ? 0 : performance.now();

async function trackOpening(): Promise<void> {
  const { hasWidget, hasWatch } = await surfacesInUse();
  const { sources, premium } = runtime.core.repository.current();
  runtime.core.track('app.opened', {
    sources: countBucket(sources.filter(({ connection }) => connection.mode !== 'sample').length),
    premium: premium.isActive,
    widget: hasWidget,
    watch: hasWatch,
  });
}

/** Returns a way to stop. */
function followVisits(): () => void {
  // A system prompt makes the app inactive for a moment, and that is no new visit.
  let isAway = false;
  void trackOpening();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') void runtime.privacy.flush();
    if (state === 'active' && isAway) void trackOpening();
    if (state !== 'inactive') isAway = state === 'background';
  });
  return () => subscription.remove();
}

function trackFailure(error: unknown, fatal: boolean): void {
  runtime.core.track('app.failed', { error: errorClassOf(error), fatal });
  if (fatal) void runtime.privacy.flush();
}

/** Records starts, visits, screens and uncaught errors. */
export function useUsageEvents(): void {
  const stage = useAppStage();
  const isOpen = stage !== 'opening';
  const segments = useSegments();
  const screen = stage === 'ready' ? screenNameOf(segments) : undefined;

  useEffect(() => onUncaughtError(trackFailure), []);
  useEffect(() => {
    if (!isOpen) return;
    runtime.core.track('app.started', { duration: durationBucket(performance.now() - STARTED_AT) });
    return followVisits();
  }, [isOpen]);
  useEffect(() => {
    if (screen) runtime.core.track('screen.viewed', { screen });
  }, [screen]);
}
