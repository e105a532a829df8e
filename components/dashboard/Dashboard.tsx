import { lazy, type ReactElement, type ReactNode, Suspense, useDeferredValue } from 'react';

import { Columns } from '@/components/layout/Columns';
import { Screen } from '@/components/layout/Screen';
import { Reveal } from '@/components/ui/Reveal';
import { useSyncNow } from '@/components/ui/useSyncNow';
import { useOverview } from '@/hooks/useOverview';
import { useSaved } from '@/hooks/useSaved';
import type { Overview } from '@/lib/overview/overview';

import { ClearSamplesButton } from './ClearSamplesButton';
import { NoSources } from './NoSources';
import { Notices } from './Notices';
import { RecurringCards } from './RecurringCards';
import { RefreshButton } from './RefreshButton';
import { RevenueCard } from './RevenueCard';
import { UpdatedLabel } from './UpdatedLabel';

const DashboardDetails = lazy(async () => {
  return { default: (await import('./DashboardDetails')).DashboardDetails };
});

interface DashboardProps {
  /** Pinned to the foot of the screen. */
  footer?: ReactNode;
}

export function Dashboard({ footer }: DashboardProps): ReactElement {
  const overview = useOverview();
  // The five figures change first; the chart and the rows follow when there is time.
  const settled = useDeferredValue<Overview | null>(overview, null);
  const hasSources = useSaved(({ sources }) => sources.length > 0);
  const { busy, sync } = useSyncNow();
  const { counted, mode, updatedAt } = overview;

  if (!hasSources) {
    return (
      <Screen key="empty" title="Dashboard" footer={footer}>
        <Notices overview={overview} />
        <NoSources />
      </Screen>
    );
  }

  return (
    <Screen
      wide
      title="Dashboard"
      subtitle={updatedAt !== null && <UpdatedLabel updatedAt={updatedAt} />}
      actions={
        <>
          {mode === 'sample' && <ClearSamplesButton />}
          <RefreshButton sourceCount={counted.length} />
        </>
      }
      onRefresh={() => sync()}
      refreshing={busy}
      footer={footer}>
      <Columns
        start={
          <>
            <Notices overview={overview} />
            <Reveal>
              <RevenueCard overview={overview} />
            </Reveal>
            <Reveal order={1}>
              <RecurringCards overview={overview} />
            </Reveal>
          </>
        }
        end={
          <Suspense>
            {settled && settled.counted.length > 0 && <DashboardDetails overview={settled} />}
          </Suspense>
        }
      />
    </Screen>
  );
}
