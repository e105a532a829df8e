import { SECOND } from '@/lib/calendar/instant';

export const COUNTS = ['0', '1', '2-3', '4-9', '10+'] as const;
export const DURATIONS = ['<0.5s', '0.5-1s', '1-3s', '3-10s', '10-30s', '30s+'] as const;

/** `limits` are where each bucket but the last ends. */
function bucketOf<T>(names: readonly [T, ...T[]], limits: readonly number[], value: number): T {
  return names[limits.filter((limit) => value >= limit).length] ?? names[0];
}

export function countBucket(count: number): (typeof COUNTS)[number] {
  return bucketOf(COUNTS, [1, 2, 4, 10], count);
}

export function durationBucket(milliseconds: number): (typeof DURATIONS)[number] {
  return bucketOf(DURATIONS, [0.5, 1, 3, 10, 30], milliseconds / SECOND);
}
