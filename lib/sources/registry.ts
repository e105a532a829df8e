import { adMob } from './admob/provider';
import { adSense } from './adsense/provider';
import type { SourceType } from './kit/adapter';
import type { Provider } from './kit/provider';
import { lemonSqueezy } from './lemon-squeezy/provider';

/** In the order that Add source lists them. */
export const PROVIDERS: readonly Provider[] = [lemonSqueezy, adMob, adSense];

export function providerOf(type: SourceType): Provider {
  const provider = PROVIDERS.find((it) => it.type === type);
  if (!provider) throw new RangeError(`No provider for ${type}`);
  return provider;
}
