import { memo, type ReactElement } from 'react';

import { Reveal } from '@/components/ui/Reveal';
import type { Overview } from '@/lib/overview/overview';

import { BySource } from './BySource';
import { DailyChart } from './chart/DailyChart';

interface DashboardDetailsProps {
  overview: Overview;
}

/** What lies below the five figures. It is loaded and drawn after them. */
export const DashboardDetails = memo(function DashboardDetails({
  overview,
}: DashboardDetailsProps): ReactElement {
  return (
    <>
      <Reveal order={2}>
        <DailyChart overview={overview} />
      </Reveal>
      <Reveal order={3}>
        <BySource overview={overview} />
      </Reveal>
    </>
  );
});
