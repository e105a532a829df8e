import { useEffect, useState } from 'react';

import { runtime } from '@/lib/runtime/app-runtime';
import type { Activity } from '@/lib/runtime/privacy';

import { useMoment } from './useMoment';

export function useActivity(): Activity {
  const [activity, setActivity] = useState(runtime.privacy.activity);
  // The anonymous id expires with no event to tell of it, so it is read again each minute.
  const { now } = useMoment();
  useEffect(() => {
    const read = (): void => setActivity(runtime.privacy.activity());
    read();
    return runtime.privacy.subscribe(read);
  }, [now]);
  return activity;
}
