import { localDay, nameOf } from './model/calendar';
import { CURRENCIES, pairOf } from './model/money';
import { isStale, type Link, type Moment, NO_HISTORY, type State, synced } from './model/state';
import type { Phone } from './phone';
import { type Providers, SECRET_MARK } from './providers';
import type { Random } from './random';

export interface World {
  random: Random;
  phone: Phone;
  providers: Providers;
  state: State;
  steps: string[];
  /** The clock was turned back or a payment undone, so days once read may since have changed. */
  hasPastChanged: boolean;
  /** Trouble has struck since the app last started cleanly. */
  mayHaveOrphans: boolean;
}

/** One thing that the user does, told to the app and to the model. */
export interface Action {
  text: string;
  start(): Promise<unknown>;
  /** The state if it ends now and storage works. Null where the app must refuse. */
  outcome(state: State): State | null;
  /** For a sync: the connections whose result would be saved if it ended now. */
  syncing?(state: State): Link[];
  /** It can fail with its work done, or partly done. */
  isRemoval?: boolean;
}

export const momentOf = ({ phone: { device } }: World): Moment => ({
  now: device.now,
  timeZone: device.timeZone,
});

export const nameIn = (label: string) => label.split('/')[0];

function idOf({ phone }: World, { name }: Link) {
  const { sources } = phone.app.core.repository.current();
  return sources.find(({ connection }) => nameIn(connection.label) === name).connection.id;
}

function changing(state: State, name: string, change: (link: Link) => Link): State {
  return { ...state, links: state.links.map((it) => (it.name === name ? change(it) : it)) };
}

function canRead({ phone, providers }: World, { account, key }) {
  return phone.device.isOnline && account.keys.includes(key) && !providers.outages.has(account);
}

function canConnect(world: World, state: State, { name, account, key }) {
  const hasTwin = state.links.some((it) => it.name !== name && it.account.ref === account.ref);
  return !hasTwin && canRead(world, { account, key });
}

const keyFor = ({ random }: World, { keys }) =>
  random.chance(0.08) ? `${SECRET_MARK}_wrong` : random.pick<string>(keys);

function sync(world: World, text: string, wanted: Link[], start: Action['start']): Action {
  const moment = momentOf(world);
  const started = world.phone.device.isOnline ? wanted.filter(({ enabled }) => enabled) : [];
  const syncing = ({ links }: State) =>
    links.filter(({ name, edits, enabled }) => {
      return enabled && started.some((it) => it.name === name && it.edits === edits);
    });
  return {
    text,
    start,
    syncing,
    outcome: (state) =>
      syncing(state)
        .filter((link) => canRead(world, link))
        .reduce((next, { name }) => changing(next, name, (it) => synced(it, moment)), state),
  };
}

export const syncAll = (world: World) =>
  sync(world, 'sync all', world.state.links, () => world.phone.app.syncAll());

export const syncOne = (world: World, link: Link) =>
  sync(world, `sync ${link.name}`, [link], () => world.phone.app.syncOne(idOf(world, link)));

export function wake(world: World) {
  const stale = world.state.links.filter((link) => isStale(link, momentOf(world)));
  return sync(world, 'wake', stale, () => world.phone.app.wake());
}

export function add(world: World): Action {
  const moment = momentOf(world);
  const account = world.random.pick(world.providers.accounts);
  const name = `link${world.steps.length}`;
  const key = keyFor(world, account);
  const link = { ...NO_HISTORY, name, label: name, account, key, edits: 0, enabled: true } as Link;
  const draft = { secret: key, accountRef: account.ref, label: name };
  return {
    text: `add ${name} with ${key}`,
    start: () => world.phone.app.addConnection(account.type, draft),
    outcome: (state) =>
      canConnect(world, state, link)
        ? { ...state, links: [...state.links, synced(link, moment)] }
        : null,
  };
}

export function edit(world: World, link: Link): Action {
  const { random, providers } = world;
  const moment = momentOf(world);
  const { name } = link;
  const alike = providers.accounts.filter(({ type }) => type === link.account.type);
  const account = random.chance(0.5) ? link.account : random.pick(alike);
  const secret = random.chance(0.25) ? '' : keyFor(world, account);
  const key = secret || link.key;
  const label = `${name}/${world.steps.length}`;
  const draft = { secret, accountRef: account.ref, label };
  return {
    text: `edit ${name} to ${account.ref} with ${secret || 'its saved key'}`,
    start: () => world.phone.app.editConnection(idOf(world, link), draft),
    outcome(state) {
      if (!secret && account.ref === link.account.ref) {
        return changing(state, name, (it) => ({ ...it, label }));
      }
      const isThere = state.links.some((it) => it.name === name);
      if (!isThere || !canConnect(world, state, { name, account, key })) return null;
      return changing(state, name, (it) => {
        const kept = it.account === account ? it : { ...it, ...NO_HISTORY };
        return synced({ ...kept, label, account, key, edits: it.edits + 1 }, moment);
      });
    },
  };
}

export const toggle = (world: World, link: Link): Action => ({
  text: `${link.enabled ? 'disable' : 'enable'} ${link.name}`,
  start: () => world.phone.app.setEnabled(idOf(world, link), !link.enabled),
  outcome: (state) => changing(state, link.name, (it) => ({ ...it, enabled: !link.enabled })),
});

export const remove = (world: World, link: Link): Action => ({
  text: `delete ${link.name}`,
  isRemoval: true,
  start: () => world.phone.app.deleteConnection(idOf(world, link)),
  outcome: (state) => ({ ...state, links: state.links.filter(({ name }) => name !== link.name) }),
});

export const deleteAll = (world: World): Action => ({
  text: 'delete all data',
  isRemoval: true,
  start: () => world.phone.app.deleteAllData(),
  outcome: (state) => ({ ...state, links: [], ownRates: [] }),
});

export function setCurrency(world: World): Action {
  const currency = world.random.pick(CURRENCIES);
  return {
    text: `show ${currency}`,
    start: () => world.phone.app.setDisplayCurrency(currency),
    outcome: (state) => ({ ...state, currency }),
  };
}

export function changeOwnRate(world: World): Action {
  const { random, state, phone } = world;
  const { now, timeZone } = momentOf(world);
  const other = random.pick(CURRENCIES.filter((it) => it !== state.currency));
  const [from, to] = random.chance(0.5) ? [other, state.currency] : [state.currency, other];
  const date = nameOf(localDay(now, timeZone) - random.pick([0, 0, 3, 20, 70]));
  const old = random.chance(0.3) && random.pick(state.ownRates);
  const rate = old || { from, to, date, rate: random.pick(['0.5', '3', '0.00072', '1385.5']) };
  return {
    text: `${old ? 'remove' : 'save'} own rate ${Object.values(rate).join(' ')}`,
    start: () => (old ? phone.app.removeOwnRate(rate) : phone.app.saveOwnRate(rate)),
    outcome(before) {
      const others = before.ownRates.filter((it) => {
        return it.date !== rate.date || pairOf(it) !== pairOf(rate);
      });
      return { ...before, ownRates: old ? others : [...others, rate] };
    },
  };
}
