import { type Day, shiftDay } from '@/lib/calendar/day';
import { dayAt } from '@/lib/calendar/zone';
import { KEPT_DAYS, TIMED_DAYS } from '@/lib/history/merge';
import { checkOnline, requireOnline } from '@/lib/network/online';
import type { Core } from '@/lib/runtime/edges';
import type { Saved } from '@/lib/storage/saved';

import { addressRateSource } from './address-source';
import type { TableOrigin } from './rate-book';
import { type RateNeeds, withNeededRates, withoutUnusableRates } from './rate-cache';
import { type RateSource, tableRateSource } from './rate-source';

/** Older entries had their rates cached while they were recent. */
function needsOf({ sources, settings }: Saved, today: Day): RateNeeds {
  const oldest = shiftDay(today, -TIMED_DAYS);
  const currencies = new Set(settings.displayCurrency ? [settings.displayCurrency] : []);
  const dates = new Set([today]);
  for (const { history } of sources) {
    for (const { currency } of history.snapshots) currencies.add(currency);
    for (const { currency, date } of history.entries) {
      if (date < oldest) continue;
      currencies.add(currency);
      dates.add(date);
    }
  }
  return { currencies, dates: sources.length > 0 && currencies.size > 1 ? dates : new Set() };
}

function cacheFrom(core: Core, origin: TableOrigin, source: RateSource): Promise<void> {
  const { repository, clock, bundledRates } = core;
  return repository.exclusively(async (writer) => {
    const saved = repository.current();
    const today = dayAt(clock.now(), clock.timeZone());
    const cached = { base: bundledRates.base, rates: saved.rateCache[origin] };
    const needed = await withNeededRates(cached, source, needsOf(saved, today));
    if (needed === cached.rates) return;
    await writer.put('rateCache', {
      ...saved.rateCache,
      [origin]: withoutUnusableRates(needed, shiftDay(today, -KEPT_DAYS)),
      ...(origin === 'address' && { fetchedAt: clock.now() }),
    });
  });
}

/** Caches the rates that the entries use, from the bundled table and then the rate address. */
export async function refreshRates(core: Core, force = false): Promise<void> {
  const { bundledRates, rateAddress, clock, repository } = core;
  await cacheFrom(core, 'bundled', tableRateSource(bundledRates, clock.now()));
  if (!rateAddress) return;
  if (force) await requireOnline(core);
  else if (repository.current().sources.length === 0 || !(await checkOnline(core))) return;
  await cacheFrom(core, 'address', await addressRateSource(core, rateAddress, force));
}
