import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { runtime } from '@/lib/runtime/app-runtime';
import { publisher } from '@/lib/runtime/app-snapshot';
import { buildSnapshot } from '@/lib/snapshot/build-snapshot';
import type { SnapshotContent } from '@/lib/snapshot/snapshot';

import { useMoment } from './useMoment';
import { useSaved } from './useSaved';

/** The widgets' copy of the snapshot, as it would be published now. */
export function useSnapshot(): SnapshotContent {
  const saved = useSaved((all) => all);
  const moment = useMoment();
  const { data: isErased } = useQuery({
    queryKey: ['snapshot', 'isErased'],
    queryFn: async () => (await publisher.read())?.state === 'erased',
    enabled: saved.sources.length === 0,
    gcTime: 0,
  });
  return useMemo(
    () => buildSnapshot(saved, runtime.core.bundledRates, moment, isErased),
    [saved, moment, isErased]
  );
}
