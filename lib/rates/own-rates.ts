import type { Core } from '@/lib/runtime/edges';

import { isSamePair, type OwnRate } from './rate-book';

function replace({ repository }: Core, old: OwnRate, added: readonly OwnRate[]): Promise<void> {
  return repository.exclusively((writer) => {
    const others = repository
      .current()
      .ownRates.filter((rate) => rate.date !== old.date || !isSamePair(rate, old.from, old.to));
    return writer.put('ownRates', [...others, ...added]);
  });
}

/** Takes the place of the pair's rate for that date, whichever way round that was typed. */
export function saveOwnRate(core: Core, rate: OwnRate): Promise<void> {
  return replace(core, rate, [rate]);
}

export function removeOwnRate(core: Core, rate: OwnRate): Promise<void> {
  return replace(core, rate, []);
}
