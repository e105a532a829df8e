import { equal, ok } from 'node:assert/strict';

import { AWKWARD_ZONES } from '../support/property';
import * as actions from './actions';
import type { Action, World } from './actions';
import { checkEverything, connectionNamed, stateAmong } from './checks';
import { letLifeGoOn } from './events';
import { DAY } from './model/calendar';
import type { Link } from './model/state';
import { createPhone, type Trouble, TROUBLES, untilIdle } from './phone';
import { createProviders } from './providers';
import { seededRandom } from './random';

const STEPS = 14;

type Ending = 'running' | 'done' | 'refused';

function chooseAction(world: World, { maySync }): Action {
  const { random, state } = world;
  const link = random.pick(state.links);
  const ifAny = (weight: number) => (link ? weight : 0);
  const ifMaySync = (weight: number) => (maySync ? ifAny(weight) : 0);
  const action = random.weighted([
    [state.links.length < 2 ? 14 : 3, actions.add],
    [ifMaySync(7), actions.syncAll],
    [ifMaySync(2), actions.syncOne],
    [ifMaySync(4), actions.wake],
    [ifAny(maySync ? 4 : 8), actions.edit],
    [ifAny(2), actions.toggle],
    [ifAny(2), actions.remove],
    [ifAny(1), actions.deleteAll],
    [1, actions.setCurrency],
    [2, actions.changeOwnRate],
  ]);
  return action(world, link);
}

function chooseTrouble({ random }: World, { isRemoval }: Action): Trouble | null {
  if (!random.chance(isRemoval ? 0.6 : 0.3)) return null;
  const kind = random.chance(0.4) ? 'kill' : random.pick(TROUBLES);
  return { kind, after: random.between(0, isRemoval ? random.pick([1, 4, 28]) : 3) };
}

function allowedStates({ state }: World, action: Action, ending: Ending, hasStruck: boolean) {
  const wanted = action.outcome(state);
  if (!hasStruck) equal(ending, wanted ? 'done' : 'refused');
  if (!wanted) return [state];
  if (!hasStruck) return [wanted];
  if (ending === 'running' || action.syncing) return [wanted, state];
  if (ending === 'done') return [wanted];
  return action.isRemoval ? [wanted, state] : [state];
}

const errorsOf = (world: World) =>
  new Map(world.state.links.map(({ name }) => [name, connectionNamed(world, name).lastError]));

/** A sync leaves new figures or an error, unless offline. One that was dropped leaves neither. */
function checkStatuses(world: World, syncing: Link[], errorsBefore: ReturnType<typeof errorsOf>) {
  for (const [name, errorBefore] of errorsBefore) {
    const { lastSyncAt, lastError } = connectionNamed(world, name);
    const link = world.phone.device.isOnline && syncing.find((it) => it.name === name);
    if (link) equal(lastError === null, lastSyncAt !== link.syncedAt, `the status of ${name}`);
    else equal(lastError, errorBefore, `${name} was touched by a sync that it had no part in`);
  }
}

async function perform(world: World, action: Action, { isNested = false, isCalm = false } = {}) {
  const { random, phone, steps } = world;
  let ending: Ending = 'running';
  const start = () =>
    action.start().then(
      () => (ending = 'done'),
      () => (ending = 'refused')
    );
  steps.push(`  ${action.text}`);

  let proceed: () => unknown = start;
  if (!isNested && !isCalm && random.chance(0.25)) {
    proceed = await phone.holding(start);
    if (ending === 'running') {
      steps.push(`  meanwhile, at ${letLifeGoOn(world).join(', ')}:`);
      await perform(world, chooseAction(world, { maySync: !action.syncing }), { isNested: true });
      steps.push('  and then the first goes on');
    }
  }
  const trouble = isNested || isCalm ? null : chooseTrouble(world, action);
  if (trouble) steps.push(`  with ${trouble.kind} after ${trouble.after} writes`);
  const errorsBefore = action.syncing && errorsOf(world);
  phone.trouble = trouble;
  proceed();
  await untilIdle();
  phone.trouble = null;

  const hasStruck = Boolean(trouble?.hasStruck);
  const isKilled = phone.run.isDead;
  ok(isKilled || ending !== 'running', 'it never ended');
  if (isKilled) await phone.launch();
  const before = world.state;
  world.state = stateAmong(world, allowedStates(world, action, ending, hasStruck));
  if (isKilled && action.isRemoval) {
    const counts = [before, action.outcome(before)].map(({ links }) => links.length);
    ok(counts.includes(world.state.links.length), 'it neither finished nor rolled back');
  }
  if (!isKilled && action.syncing) checkStatuses(world, action.syncing(before), errorsBefore);
  if (!isNested) equal(phone.app.core.queries.isFetching(), 0, 'a sync is stuck');
  if (hasStruck || action.text === 'wake') world.mayHaveOrphans = hasStruck;
  checkEverything(world);
  if (isKilled) await startApp(world, { isCalm: random.chance(0.7) });
}

async function startApp(world: World, options: { isCalm: boolean }) {
  world.steps.push('  launch');
  await world.phone.launch();
  world.state = stateAmong(world, [world.state]);
  checkEverything(world);
  await perform(world, actions.wake(world), options);
}

async function createWorld(seed: number): Promise<World> {
  const random = seededRandom(seed);
  const now = Date.UTC(2026, 9, 1) + random.between(0, 190 * DAY);
  const providers = createProviders(random, now);
  const phone = createPhone(providers.transport);
  Object.assign(phone.device, { now, timeZone: random.pick(AWKWARD_ZONES) });
  const currency = random.pick(['USD', 'USD', 'EUR', 'KRW']);
  await phone.launch();
  await phone.app.setDisplayCurrency(currency);
  const state = { links: [], currency, ownRates: [] };
  return {
    random,
    phone,
    providers,
    state,
    steps: [],
    hasPastChanged: false,
    mayHaveOrphans: false,
  };
}

/** Lives one random history, and throws with its seed and steps where app and model part. */
export async function runHistory(seed: number) {
  const world = await createWorld(seed);
  const realNow = Date.now;
  // Libraries read the device's clock too.
  Date.now = () => world.phone.device.now;
  try {
    for (let step = 0; step < STEPS; step += 1) {
      world.steps.push(letLifeGoOn(world).join(', '));
      if (world.random.chance(0.08)) await startApp(world, { isCalm: false });
      else await perform(world, chooseAction(world, { maySync: true }));
    }
    await startApp(world, { isCalm: true });
  } catch (error) {
    const replay = `SEED=${seed} npx vitest run tests/simulation/shard-1`;
    throw new Error([`Seed ${seed} (${replay})`, ...world.steps, error.message].join('\n'));
  } finally {
    Date.now = realNow;
  }
}
