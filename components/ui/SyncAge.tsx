import type { ReactElement } from 'react';

import { useMoment } from '@/hooks/useMoment';
import { formatAge } from '@/lib/calendar/format';
import type { Instant } from '@/lib/calendar/instant';

interface SyncAgeProps {
  since: Instant;
}

/** Goes inside a `Text`. It alone renders again as the minutes pass. */
export function SyncAge({ since }: SyncAgeProps): ReactElement {
  return <>{formatAge(since, useMoment())}</>;
}
