import type { Tone } from './text-style';

export type StatusTone = 'neutral' | 'positive' | 'negative' | 'warning';

/** The ground and ink that badges and callouts share. */
export const STATUS_LOOKS: Record<StatusTone, { ground: string; ink: Tone }> = {
  neutral: { ground: 'bg-control', ink: 'muted' },
  positive: { ground: 'bg-positive-wash', ink: 'positive' },
  negative: { ground: 'bg-negative-wash', ink: 'negative' },
  warning: { ground: 'bg-warning-wash', ink: 'warning' },
};
