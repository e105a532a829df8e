import { deepStrictEqual, equal, ok } from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import { trendsFor } from '@/lib/totals/trends';

import { momentOf, nameIn, type World } from './actions';
import { localDay } from './model/calendar';
import { countedLinks, during, expectedFigures, knows } from './model/figures';
import { nearest } from './model/money';
import { type Link, type State, total } from './model/state';
import { SECRET_MARK } from './providers';

const savedIn = ({ phone }: World) => phone.app.core.repository.current();

function expectedFacts(link?: Link) {
  if (!link) return undefined;
  const { label, enabled, syncedAt, key, account } = link;
  return { label, enabled, syncedAt, key, ref: account.ref, isTest: account.isTest };
}

export function connectionNamed(world: World, name: string) {
  const all = savedIn(world).sources.map(({ connection }) => connection);
  return all.find(({ label }) => nameIn(label) === name);
}

function savedFacts(world: World, name: string) {
  const connection = connectionNamed(world, name);
  if (!connection) return undefined;
  const { label, enabled, lastSyncAt: syncedAt, account, mode, credentialId } = connection;
  const key = [...world.phone.device.keychainItems.values()]
    .map((item) => JSON.parse(item))
    .find((item) => item.credentialId === credentialId)?.value;
  return { label, enabled, syncedAt, key, ref: account.ref, isTest: mode === 'test' };
}

function matching<T>(found: unknown, allowed: T[], factsOf: (one: T) => unknown = (it) => it): T {
  const index = allowed.findIndex((one) => isDeepStrictEqual(found, factsOf(one)));
  if (index < 0) deepStrictEqual(found, factsOf(allowed[0]));
  return allowed[index];
}

/** Finds which allowed state each saved thing is in. A mixture of two is in neither, and fails. */
export function stateAmong(world: World, allowed: State[]): State {
  const { sources, settings, ownRates, damaged } = savedIn(world);
  const names = new Set(allowed.flatMap(({ links }) => links.map(({ name }) => name)));
  const links = [...names].flatMap((name) => {
    const versions = allowed.map((state) => state.links.find((link) => link.name === name));
    return matching(savedFacts(world, name), versions, expectedFacts) ?? [];
  });
  equal(sources.length, links.length, 'the number of connections');
  deepStrictEqual(damaged, []);
  return {
    links,
    currency: matching(settings.displayCurrency, allowed, (it) => it.currency).currency,
    ownRates: matching(ownRates, allowed, (it) => it.ownRates).ownRates,
  };
}

function shownFigures(world: World) {
  const { totals, earners, view, counted, updatedAt } = world.phone.app.overview();
  const trends = trendsFor(earners, totals, view);
  const names = new Map(counted.map(({ connection }) => [connection.id, nameIn(connection.label)]));
  const figure = ({ minor, notConverted, isKnown, waitingFor }) => {
    return {
      minor,
      notConverted,
      isKnown,
      waitingFor: waitingFor.map((id) => names.get(id)).sort(),
    };
  };
  const level = ({ mrr: { minor, notConverted }, subscribers }) => {
    return { minor, notConverted, subscribers };
  };
  const change = (it) =>
    it && {
      against: it.against,
      differenceMinor: it.differenceMinor,
      perMillion: it.share && nearest([it.share.numerator * 1_000_000n, it.share.denominator]),
    };
  const { isKnown, earlier } = totals.recurring;
  return {
    today: figure(totals.today),
    month: figure(totals.month),
    last28: figure(totals.last28),
    yesterday: figure(trends.yesterday),
    tomorrowMinor: totals.tomorrow.minor,
    recurring: {
      isKnown,
      ...level(totals.recurring),
      earlier: earlier && { day: earlier.day, ...level(earlier) },
    },
    monthChange: change(trends.month),
    last28Change: change(trends.last28),
    weekChange: change(trends.week),
    monthEndMinor: trends.monthEndMinor,
    updatedAt,
  };
}

/** Holds the idea of coverage itself against the providers: no known day lacks any income. */
function checkKnownDays(world: World) {
  const moment = momentOf(world);
  const today = localDay(moment.now, moment.timeZone);
  for (const link of countedLinks(world.state)) {
    const income = link.money.filter(({ kind }) => kind === 'income');
    for (const first of [today - 14, today - 27, today - 55]) {
      const last = Math.min(first + 27, today);
      if (!knows(link, first, last, moment)) continue;
      const [held, whole] = [income, link.providerHeld].map((money) => {
        return total(during(money, first, last, moment.timeZone));
      });
      ok(held >= whole, `${link.name} claims to know days that it has not read`);
    }
  }
}

function checkSecrets(world: World) {
  const { stored, keychainItems } = world.phone.device;
  const { sources } = savedIn(world);
  const errors = sources.map(({ connection }) => connection.lastError?.message ?? '');
  ok(![...stored.values(), ...errors].some((text) => text.includes(SECRET_MARK)), 'a key leaked');
  if (world.mayHaveOrphans) return;
  deepStrictEqual(
    [...keychainItems].map(([name, item]) => `${name} ${JSON.parse(item).credentialId}`).sort(),
    sources.map(({ slot, connection }) => `connection.${slot} ${connection.credentialId}`).sort()
  );
}

export function checkEverything(world: World) {
  deepStrictEqual(shownFigures(world), expectedFigures(world.state, momentOf(world)));
  if (!world.hasPastChanged) checkKnownDays(world);
  checkSecrets(world);
}
