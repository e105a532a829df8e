import { type ReactElement, type ReactNode, useDeferredValue } from 'react';

import { Columns } from '@/components/layout/Columns';
import { Screen } from '@/components/layout/Screen';
import { Reveal } from '@/components/ui/Reveal';
import { useSyncNow } from '@/components/ui/useSyncNow';
import { useHasPainted } from '@/hooks/useHasPainted';
import { useOverview } from '@/hooks/useOverview';
import { useSaved } from '@/hooks/useSaved';

import { ClearSamplesButton } from './ClearSamplesButton';
import { DashboardDetails } from './DashboardDetails';
import { NoSources } from './NoSources';
import { Notices } from './Notices';
import { RecurringCards } from './RecurringCards';
import { RefreshButton } from './RefreshButton';
import { RevenueCard } from './RevenueCard';
import { UpdatedLabel } from './UpdatedLabel';

interface DashboardProps {
  /** Pinned to the foot of the screen. */
  footer?: ReactNode;
}

export function Dashboard({ footer }: DashboardProps): ReactElement {
  const overview = useOverview();
  // The five figures change first; the chart and the rows follow when there is time.
  const settled = useDeferredValue(useHasPainted() ? overview : null);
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
        end={settled && settled.counted.length > 0 && <DashboardDetails overview={settled} />}
      />
    </Screen>
  );
}
