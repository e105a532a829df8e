import type { ReactElement } from 'react';

import type { Period } from '@/lib/calendar/periods';

import { Segment } from './Segment';

const OPTIONS = [
  { value: 'today', label: 'Today' },
  { value: 'month', label: 'Month' },
  { value: 'last28', label: '28 days' },
] as const;

interface PeriodSegmentProps {
  value: Period;
  onChange: (period: Period) => void;
}

export function PeriodSegment({ value, onChange }: PeriodSegmentProps): ReactElement {
  return <Segment label="Period" options={OPTIONS} value={value} onChange={onChange} />;
}
