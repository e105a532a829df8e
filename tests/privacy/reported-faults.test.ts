import { expect, test } from 'vitest';

import { DAY, HOUR, MINUTE, SECOND } from '@/lib/calendar/instant';

import { OK, openWorld, refusal, settle, sharing } from './world';

// Each of these was reported against, or measured in, a well-known analytics client.

const uidsOf = (events) => events.map((event) => event.uid ?? event['log.record.uid']);

test('PostHog: a second stored opt-in overrode a refusal at start-up', async () => {
  const world = await sharing();
  await world.decide('tracking', true);
  world.track();
  await world.wait(SECOND);
  const whileAllowed = new Map(world.device.stored);
  await world.decide('sharing', false);
  await world.decide('tracking', false);
  await settle();
  const afterRefusal = new Map(world.device.stored);

  for (const [key, text] of whileAllowed) {
    world.device.stored = new Map(afterRefusal).set(key, text);
    await world.launch();
    world.track();
    await world.wait(HOUR);
    expect(world.consent(), key).toMatchObject({ tracking: 'denied', sharing: 'denied' });
  }
  expect([whileAllowed.size, world.requests]).toEqual([4, []]);
});

test('TelemetryDeck: session and error events bypassed the off switch', async () => {
  const world = await sharing();
  await world.decide('sharing', false);
  await world.launch();
  world.app.core.track('app.started', { duration: '1-3s' });
  world.app.core.track('app.failed', { error: 'TypeError', fatal: true });
  await world.app.wake();
  await world.wait(DAY);
  expect([world.activity().events.length, world.requests]).toEqual([2, []]);
  expect(world.device.stored.has('analytics.outbox')).toBe(false);
});

test.each(['offline', 'blocked'])('Segment: the queue grew without bound (%s)', async (state) => {
  const world = await sharing();
  world.device.isOnline = state !== 'offline';
  world.reply = 'unreachable';
  for (let minute = 0; minute < 100; minute += 1) {
    world.track(100);
    await world.wait(MINUTE);
  }
  const { waiting, events } = world.activity();
  expect([waiting.length, events.length]).toEqual([1000, 1000]);
  expect(waiting[0].at).toBe(world.device.now - 10 * MINUTE);
  expect(world.storedText().length).toBeLessThan(512_000);
  expect(world.requests.length).toBeLessThan(state === 'offline' ? 1 : 50);
});

test('Segment and Aptabase: events were lost on exit', async () => {
  const world = await sharing();
  world.device.isOnline = false;
  world.track(3);
  await world.wait(SECOND);
  world.track(2);
  await world.app.privacy.flush();
  const recorded = uidsOf(world.activity().waiting);
  world.device.isOnline = true;
  await world.launch();
  expect([uidsOf(world.sent()), recorded.length]).toEqual([recorded, 5]);
});

test('PostHog: a crash after sending caused duplicates with new ids', async () => {
  const world = await sharing();
  world.reply = 'hang';
  world.track(20);
  await world.wait(SECOND);
  world.reply = OK;
  await world.launch();
  const [first, second] = world.requests;
  expect(second.body).toBe(first.body);
});

test('PostHog: events that arrived during a flush were stranded', async () => {
  const world = await sharing();
  world.onRequest = () => world.requests.length === 1 && world.track(2);
  world.track(20);
  await settle();
  expect(new Set(uidsOf(world.sent())).size).toBe(22);
});

test('PostHog: a reset repeated the install event, and cleared the opt-out', async () => {
  const world = await openWorld();
  await world.decide('sharing', false);
  await world.decide('tracking', true);
  await world.app.privacy.resetId();
  expect(world.activity().events).toEqual([]);
  await world.launch();
  expect(world.consent()).toMatchObject({ sharing: 'denied', decisions: { length: 2 } });
});

test('PostHog: the backlog was still sent after an opt-out', async () => {
  const world = await sharing();
  world.device.isOnline = false;
  world.track(100);
  await world.wait(MINUTE);
  void world.decide('sharing', false);
  world.device.isOnline = true;
  await world.launch();
  await world.decide('sharing', true);
  await world.wait(DAY);
  expect(world.requests).toEqual([]);
});

test('PostHog and Aptabase: a lasting 503 or a 429 dropped the batch', async () => {
  const world = await sharing();
  world.track(5);
  for (const status of [503, 429]) {
    world.reply = refusal(status);
    await world.wait(HOUR);
  }
  expect(world.activity().waiting).toHaveLength(5);
});
