import { AWKWARD_ZONES } from '../support/property';
import type { World } from './actions';
import { DAY, HOUR, localDay, MINUTE, startOf } from './model/calendar';
import { OUTAGES } from './providers';

/** Time always moves on between steps, so that no two syncs share a moment. */
function passTime(world: World) {
  const { random, phone, providers } = world;
  const { now, timeZone } = phone.device;
  const untilMidnight = startOf(localDay(now, timeZone) + 1, timeZone) - now;
  const wait = random.weighted([
    [24, random.between(1, 20 * MINUTE)],
    [8, random.between(HOUR, 30 * HOUR)],
    [4, Math.max(1, untilMidnight + random.pick([-1, 0, 1]))],
    [6, random.between(2 * DAY, 30 * DAY)],
    [2, random.between(34 * DAY, 38 * DAY)],
    [1, random.between(38 * DAY, random.pick([100, 100, 450]) * DAY)],
  ]);
  if (wait > HOUR || random.chance(0.3)) providers.trade(now, now + wait);
  phone.device.now += wait;
}

/** All that happens between two steps with no word to the app. Gives what to log. */
export function letLifeGoOn(world: World): string[] {
  const { random, phone, providers } = world;
  const { device } = phone;
  const happened: string[] = [];
  passTime(world);
  if (random.chance(0.04)) {
    device.now -= random.between(1, random.pick([HOUR, 3 * DAY, 80 * DAY]));
    world.hasPastChanged = true;
    happened.push('clock turned back');
  }
  if (random.chance(0.015)) {
    const payment = random.pick(random.pick(providers.accounts).payments.slice(-4));
    payment.isPaid = !payment.isPaid;
    world.hasPastChanged = true;
    happened.push(`payment ${payment.id} ${payment.isPaid ? 'cleared' : 'undone'}`);
  }
  if (random.chance(0.1)) device.timeZone = random.pick(AWKWARD_ZONES);
  if (random.chance(device.isOnline ? 0.06 : 0.4)) device.isOnline = !device.isOnline;
  if (!device.isOnline) happened.push('offline');
  providers.outages.clear();
  for (const account of providers.accounts) {
    if (!random.chance(0.08)) continue;
    providers.outages.set(account, random.pick(OUTAGES));
    happened.push(`${account.ref} answers ${providers.outages.get(account)}`);
  }
  return [new Date(device.now).toISOString(), device.timeZone, ...happened];
}
