import { deepEqual, equal, ok } from 'node:assert/strict';

import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { DAY, MINUTE, SECOND } from '@/lib/calendar/instant';

import { OK, openWorld, refusal, settle } from './world';

const REPLIES = [
  OK,
  OK,
  'hang',
  'unreachable',
  refusal(503),
  refusal(500),
  refusal(429, { 'retry-after': '90' }),
];

// A kill can follow any step, after a few turns of whatever that step began.
const anyKill = fc.oneof(
  { weight: 3, arbitrary: fc.constant(null) },
  { weight: 1, arbitrary: fc.constantFrom(0, 1, 2, 4, 7, 12, 20) }
);

const stepOf = (kind: string, value: fc.Arbitrary<unknown> = fc.constant(null)) =>
  fc.record({ kind: fc.constant(kind), value, killAfter: anyKill });

const anyStep = fc.oneof(
  { weight: 5, arbitrary: stepOf('track', fc.constantFrom(1, 3, 25, 70)) },
  { weight: 4, arbitrary: stepOf('wait', fc.constantFrom(SECOND, MINUTE, 31 * MINUTE)) },
  { weight: 3, arbitrary: stepOf('sharing', fc.constantFrom(true, true, false)) },
  { weight: 3, arbitrary: stepOf('tracking', fc.boolean()) },
  { weight: 2, arbitrary: stepOf('reply', fc.constantFrom(...REPLIES)) },
  ...['online', 'full'].map((kind) => ({ weight: 1, arbitrary: stepOf(kind, fc.boolean()) })),
  ...['reset', 'erase', 'wake', 'closedForDays'].map((kind) => ({
    weight: 1,
    arbitrary: stepOf(kind),
  }))
);

/** Chance alone seldom builds a stored backlog that carries the kept id. */
const BACKLOG = Object.entries({
  tracking: true,
  sharing: true,
  reply: 'hang',
  track: 25,
  wait: SECOND,
}).map(([kind, value]) => ({ kind, value, killAfter: null }));

/** What the histories reached, so that the test cannot pass by never getting there. */
const reached = { requests: 0, withKeptId: 0, resent: 0, aborted: 0 };

async function follow(isIos: boolean, steps) {
  const world = await openWorld({ isIos });
  /** The user's last word. A yes that was not saved may be lost; a no never is. */
  const said = { tracking: false, sharing: false };
  /** The events recorded under the present yes to sharing. */
  let allowed = new Set<string>();
  /** Kept ids that were withdrawn, reset or erased. */
  const retired = new Set<string>();
  const bodies = new Map<string, string>();
  const sessions = new Map<string, { launch: number; at: number; installId: string | null }>();
  const broken: unknown[] = [];
  let launches = 0;

  function checkRequest({ events, sentAt, life }) {
    ok(said.sharing, 'a request left without a yes');
    ok(events.length <= 50);
    equal(world.requests.filter((it) => it.life === life && it.isOpen).length, 1);
    equal(new Set(events.map((it) => `${it['session.id']} ${it['app.installation.id']}`)).size, 1);
    for (const event of events) {
      const { 'log.record.uid': uid, 'app.installation.id': installId } = event;
      ok(allowed.has(uid), 'an event from outside this yes was sent');
      ok(!installId || (said.tracking && !retired.has(installId)), 'a withdrawn id was sent');
      ok(sentAt - event.at <= 7 * DAY);
      reached.resent += Number(bodies.has(uid));
      equal(JSON.stringify(event), bodies.get(uid) ?? JSON.stringify(event));
      bodies.set(uid, JSON.stringify(event));
      reached.withKeptId += Number(Boolean(installId));
    }
    reached.requests += 1;
  }
  world.onRequest = (request) => {
    // The sender would swallow a failure that was thrown at it.
    try {
      checkRequest(request);
    } catch (error) {
      broken.push(error);
    }
  };

  function track(count: number) {
    world.track(count);
    const events = world.activity().events.slice(0, count);
    if (said.sharing) events.forEach(({ uid }) => allowed.add(uid));
    const [{ sessionId, installId, at }] = events;
    equal(installId !== null, world.consent().tracking === 'granted');
    const last = sessions.get(sessionId) ?? { launch: launches, at, installId };
    deepEqual([last.launch, last.installId], [launches, installId], 'a session links two ids');
    ok(at - last.at < 30 * MINUTE);
    sessions.set(sessionId, { ...last, at });
  }

  function retireId() {
    const { installId } = world.consent();
    if (installId) retired.add(installId);
  }

  function say(purpose: 'tracking' | 'sharing', isAllowed: boolean) {
    said[purpose] = isAllowed;
    if (!isAllowed && purpose === 'sharing') allowed = new Set();
    if (!isAllowed && purpose === 'tracking') retireId();
  }

  async function relaunch() {
    launches += 1;
    await world.launch();
  }

  const actions = {
    track,
    reply: (reply) => void (world.reply = reply),
    online: (isOnline) => void (world.device.isOnline = isOnline),
    full: (isFull) => void (world.failing = isFull ? ['write'] : []),
    wake: () => world.app.wake(),
    sharing(isAllowed) {
      say('sharing', isAllowed);
      return world.decide('sharing', isAllowed);
    },
    tracking(isAllowed) {
      say('tracking', isAllowed);
      if (!isIos) return world.decide('tracking', isAllowed);
      world.systemAnswer = isAllowed ? 'granted' : 'denied';
      return world.app.wake();
    },
    reset() {
      retireId();
      return world.app.privacy.resetId();
    },
    erase() {
      retireId();
      say('sharing', false);
      if (!isIos) say('tracking', false);
      return world.app.deleteAllData();
    },
  };

  for (const { kind, value, killAfter } of steps) {
    if (kind === 'wait') await world.wait(value);
    else if (kind === 'closedForDays') {
      world.kill();
      world.device.now += 4 * DAY;
      await relaunch();
    } else
      Promise.resolve(actions[kind](value)).catch(
        (error) => error.kind === 'storage' || broken.push(error)
      );

    const isKilled = killAfter !== null;
    if (isKilled) {
      for (let turn = 0; turn < killAfter; turn += 1) await null;
      await relaunch();
    }
    await settle();

    const consent = world.consent();
    const stored = world.storedText();
    if (broken.length > 0) throw broken[0];
    for (const purpose of ['tracking', 'sharing'] as const) {
      ok(
        said[purpose] || consent[purpose] !== 'granted',
        `${purpose} is on against the user’s word`
      );
      if (kind === purpose && value && !isKilled && world.failing.length === 0)
        equal(consent[purpose], 'granted');
    }
    if (isIos) equal(consent.tracking, world.systemAnswer);
    if (consent.sharing !== 'granted')
      ok(!stored.includes('analytics.outbox'), 'a queue outlived its yes');
    for (const id of retired) ok(!stored.includes(`"${id}"`), 'a withdrawn id is still stored');
    ok(world.activity().waiting.length <= 1000);
    for (const { isOpen, life, events } of world.requests) {
      const isWithdrawn = !said.sharing || retired.has(events[0]['app.installation.id']);
      ok(!isOpen || life.isDead || !isWithdrawn, 'a withdrawn request is still in flight');
    }
  }

  // Once all is well again, nothing is stranded.
  Object.assign(world, { reply: OK, failing: [] }).device.isOnline = true;
  await world.wait(10 * MINUTE);
  deepEqual([world.activity().waiting, broken], [[], []]);
  reached.aborted += world.requests.filter(({ signal }) => signal.aborted).length;
}

test('random consent changes, launches, kills and collector faults keep every rule', async () => {
  const anyHistory = fc
    .array(
      fc.oneof({ weight: 9, arbitrary: anyStep }, { weight: 1, arbitrary: fc.constant(BACKLOG) }),
      { minLength: 10, maxLength: 50, size: 'max' }
    )
    .map((steps) => steps.flat());
  await fc.assert(fc.asyncProperty(fc.boolean(), anyHistory, follow), {
    seed: 20270106,
    numRuns: Number(process.env.HISTORIES ?? 300),
  });
  for (const [name, count] of Object.entries(reached)) expect(count, name).toBeGreaterThan(5);
}, 120_000);
