import { useUsageEvents } from '@/hooks/useUsageEvents';

/** A component of its own, so that a change of route renders nothing else again. */
export function UsageRecorder(): null {
  useUsageEvents();
  return null;
}
