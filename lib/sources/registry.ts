import { adMob } from './admob/provider';
import { adSense } from './adsense/provider';
import { freelancer } from './freelancer/provider';
import type { SourceType } from './kit/adapter';
import type { Provider } from './kit/provider';
import { lemonSqueezy } from './lemon-squeezy/provider';
import { revenueCat } from './revenuecat/provider';
import { tossPayments } from './toss-payments/provider';

/** In the order that Add source lists them. */
export const PROVIDERS: readonly Provider[] = [
  lemonSqueezy,
  revenueCat,
  adMob,
  adSense,
  tossPayments,
  freelancer,
];

export function providerOf(type: SourceType): Provider {
  const provider = PROVIDERS.find((it) => it.type === type);
  if (!provider) throw new RangeError(`No provider for ${type}`);
  return provider;
}
