import { skipToken, useQuery } from '@tanstack/react-query';

import type { Instant } from '@/lib/calendar/instant';
import { toFault } from '@/lib/faults/fault';
import { RATE_ADDRESS_KEY } from '@/lib/rates/address-source';
import { runtime } from '@/lib/runtime/app-runtime';

import { useSaved } from './useSaved';

interface RateAddress {
  readonly host: string;
  readonly fetchedAt: Instant | null;
  readonly problem: string | null;
}

/** Null in a build whose publisher named no rate address. */
export function useRateAddress(): RateAddress | null {
  const { error, dataUpdatedAt } = useQuery({ queryKey: RATE_ADDRESS_KEY, queryFn: skipToken });
  const cachedAt = useSaved(({ rateCache }) => rateCache.fetchedAt);
  const { rateAddress } = runtime.core;
  if (!rateAddress) return null;
  return {
    host: new URL(rateAddress).host,
    fetchedAt: dataUpdatedAt || cachedAt,
    problem: error && toFault(error).message,
  };
}
