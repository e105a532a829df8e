import type { Tone } from './text-style';

export type StatusTone = 'neutral' | 'positive' | 'negative' | 'warning';

/** The ground and ink that badges and callouts share. */
export const STATUS_LOOKS: Record<StatusTone, { ground: string; ink: Tone }> = {
  neutral: { ground: 'bg-control', ink: 'muted' },
  positive: { ground: 'bg-positive/10', ink: 'positive' },
  negative: { ground: 'bg-negative/10', ink: 'negative' },
  warning: { ground: 'bg-warning/10', ink: 'warning' },
};
