import type { Runtime } from '@/lib/runtime/create-runtime';

import type { FakeAdSenseAccount } from '../fakes/adsense';
import { type AdType, fakeGoogle, REFRESH_TOKENS } from '../fakes/google';
import { createDevice } from '../support/device';
import { directTransport } from '../support/transports';

/** A device that has just been launched, beside a fake Google. */
export async function createWorld(
  account: Partial<FakeAdSenseAccount> = {},
  phone: Omit<Parameters<typeof createDevice>[0], 'transport'> = {}
) {
  const google = fakeGoogle(account);
  const device = createDevice({ ...phone, transport: directTransport(google.api) });
  const runtime = await device.launch();
  await runtime.setDisplayCurrency('USD');
  const connect = (type: AdType, accountRef = '') => {
    return runtime.addConnection(type, { secret: REFRESH_TOKENS[type], accountRef, label: '' });
  };
  return { ...google, device, runtime, connect };
}

export const sourcesOf = (runtime: Runtime) => runtime.core.repository.current().sources;
export const errorOf = (runtime: Runtime) => sourcesOf(runtime)[0]?.connection.lastError;
export const todayOf = (runtime: Runtime) => runtime.overview().totals.today.minor;
export const monthOf = (runtime: Runtime) => runtime.overview().totals.month.minor;
