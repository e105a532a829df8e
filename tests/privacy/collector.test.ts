import { describe, expect, test } from 'vitest';

import { DAY, HOUR, MINUTE, SECOND } from '@/lib/calendar/instant';
import { sendWithAxios } from '@/lib/http/axios-transport';

import { closedAfterTest } from '../contract/connected';
import { fakeCollector } from '../fakes/collector';
import { serveOnLoopback } from '../support/loopback';
import { OK, openWorld, refusal, settle, sharing, type World } from './world';

const sizesOf = (world: World) => world.requests.map(({ events }) => events.length);
const gapsOf = ({ requests }: World) =>
  requests.slice(1).map(({ sentAt }, index) => sentAt - requests[index].sentAt);

test('a build with no collector cannot share, and keeps only the latest events', async () => {
  const world = await openWorld({ analyticsAddress: null });
  await world.decide('sharing', true);
  world.track(10_000);
  await world.wait(DAY);
  expect([world.requests, world.storedText()]).toEqual([[], '']);
  expect(world.activity().events).toHaveLength(200);
});

test('events from before the yes are never stored or sent', async () => {
  const world = await openWorld();
  world.app.core.track('screen.viewed', { screen: 'privacy' });
  const [{ sessionId }] = world.activity().events;
  await world.decide('sharing', true);
  world.track();
  await world.wait(SECOND);
  expect(world.storedText()).toContain('samples.added');
  expect(world.storedText()).not.toContain('screen.viewed');
  await world.wait(MINUTE);
  expect(world.sent()).toMatchObject([{ name: 'samples.added' }]);
  expect(world.sent()[0]['session.id']).not.toBe(sessionId);
});

test('recording does no I/O on the caller’s path, and a burst shares one write', async () => {
  const world = await sharing();
  world.diskCalls.length = 0;
  world.device.isOnline = false;
  world.track(500);
  expect([world.diskCalls, world.requests]).toEqual([[], []]);
  await world.wait(SECOND);
  expect(world.diskCalls).toEqual(['write analytics.outbox']);
});

test('it sends after 30 seconds, at 20 events or on leaving, 50 at a time', async () => {
  const world = await sharing();
  world.track(19);
  await world.wait(30 * SECOND - 1);
  expect(sizesOf(world)).toEqual([]);
  await world.wait(1);
  for (const count of [20, 120]) {
    world.track(count);
    await settle();
  }
  world.track();
  await world.app.privacy.flush();
  await settle();
  expect(sizesOf(world)).toEqual([19, 20, 50, 50, 20, 1]);
  expect(world.device.stored.has('analytics.outbox')).toBe(false);
});

test('one request never holds two ids', async () => {
  const world = await sharing();
  world.track(2);
  await world.decide('tracking', true);
  world.track(3);
  await world.wait(MINUTE);
  expect(sizesOf(world)).toEqual([2, 3]);
});

describe('withdrawal', () => {
  test('of sharing aborts the request in flight and empties the queue', async () => {
    const world = await sharing();
    world.reply = 'hang';
    world.track(200);
    await world.wait(SECOND);
    void world.decide('sharing', false);
    expect([world.requests[0].signal.aborted, world.activity().waiting]).toEqual([true, []]);
    await settle();
    expect(world.device.stored.has('analytics.outbox')).toBe(false);

    world.reply = OK;
    await world.decide('sharing', true);
    await world.wait(DAY);
    expect(sizesOf(world)).toEqual([50]);
  });

  test.each([[[]], [['write']]])(
    'of tracking deletes the id and its events (failing: %j)',
    async (failing) => {
      const world = await sharing();
      world.device.isOnline = false;
      world.track(2);
      await world.decide('tracking', true);
      const { installId } = world.consent();
      world.track(3);
      await world.wait(SECOND);
      world.failing = failing;
      await world.decide('tracking', false);
      await settle();
      expect(world.storedText() + JSON.stringify(world.activity())).not.toContain(`"${installId}"`);
      world.device.isOnline = true;
      await world.wait(HOUR);
      expect(sizesOf(world)).toEqual([2]);
    }
  );

  test('of tracking aborts a request that carries the id', async () => {
    const world = await sharing();
    await world.decide('tracking', true);
    world.reply = 'hang';
    world.track(20);
    await settle();
    void world.decide('tracking', false);
    expect(world.requests[0].signal.aborted).toBe(true);
  });

  test('stops a request whose HTTP library was still loading', async () => {
    const bodies = [];
    const { origin } = await closedAfterTest(serveOnLoopback(fakeCollector(bodies)));
    const request = {
      method: 'POST',
      url: `${origin}/v1/logs`,
      headers: {},
      timeoutMs: 5000,
    } as const;
    await sendWithAxios({ ...request, body: 'withdrawn', signal: AbortSignal.abort() }, 'node');
    await sendWithAxios(
      { ...request, body: 'allowed', signal: new AbortController().signal },
      'node'
    );
    expect(bodies).toEqual(['allowed']);
  });
});

describe('OTLP’s retry rules', () => {
  const passing = [...[429, 502, 503, 504].map((it) => refusal(it)), 'unreachable', 'timeout'];

  test.each(passing)('%j is retried with a growing, capped wait', async (reply) => {
    const world = await sharing();
    world.reply = reply as World['reply'];
    world.track();
    await world.wait(HOUR);
    expect(gapsOf(world).length).toBeGreaterThan(10);
    gapsOf(world).forEach((gap, failures) => {
      const full = Math.min(5 * SECOND * 2 ** failures, 5 * MINUTE);
      expect(gap).toBeGreaterThanOrEqual(full / 2 - 1);
      expect(gap).toBeLessThanOrEqual(full + 1);
    });
    world.reply = OK;
    await world.wait(HOUR);
    expect(world.activity()).toMatchObject({ waiting: [], tally: { accepted: 1, rejected: 0 } });
  });

  test.each([...[301, 400, 401, 404, 413, 500, 501].map((it) => refusal(it)), 'redirected'])(
    '%j drops the batch, and only the batch',
    async (reply) => {
      const world = await sharing();
      world.onRequest = () =>
        (world.reply = world.requests.length === 1 ? (reply as World['reply']) : OK);
      world.track(60);
      await world.wait(DAY);
      expect([sizesOf(world), world.activity().tally]).toEqual([
        [50, 10],
        { accepted: 10, rejected: 50 },
      ]);
    }
  );

  test.each([
    ['600', 10 * MINUTE],
    ['Wed, 06 Jan 2027 13:00:00 GMT', HOUR],
    ['99999999', DAY],
  ])('Retry-After: %s is obeyed, whatever else happens meanwhile', async (header, wait) => {
    const world = await sharing();
    world.reply = refusal(429, { 'retry-after': header });
    world.track(20);
    await settle();
    world.reply = OK;
    world.track(20);
    await world.app.privacy.flush();
    await world.wait(2 * DAY);
    expect(gapsOf(world)).toEqual([wait]);
  });

  test.each([
    ['{"partialSuccess":{"rejectedLogRecords":"2"}}', 2],
    ['{"partialSuccess":{"rejectedLogRecords":99}}', 5],
    ['', 0],
  ])('a 200 with %j is counted and never retried', async (body, rejected) => {
    const world = await sharing();
    world.reply = { ...OK, body };
    world.track(5);
    await world.wait(DAY);
    expect([sizesOf(world), world.activity().tally]).toEqual([
      [5],
      { accepted: 5 - rejected, rejected },
    ]);
  });
});

describe('the queue', () => {
  test('holds 512 KB at most, however large its events', async () => {
    let count = 0;
    const world = await sharing({ newId: () => String((count += 1)).padStart(400, '0') });
    world.device.isOnline = false;
    world.track(1000);
    await world.wait(SECOND);
    const { length } = world.device.stored.get('analytics.outbox');
    expect(length).toBeGreaterThan(500_000);
    expect(length).toBeLessThanOrEqual(512_000);
  });

  test.each([true, false])('drops what is over 7 days old (app closed: %s)', async (isClosed) => {
    const world = await sharing();
    world.device.isOnline = false;
    world.track(3);
    await world.wait(SECOND);
    world.device.now += 7 * DAY;
    if (isClosed) await world.launch();
    await world.wait(10 * MINUTE);
    expect([world.activity().waiting, world.device.stored.has('analytics.outbox')]).toEqual([
      [],
      false,
    ]);
  });

  test('checks stored events again, and one bad event does not take the others', async () => {
    const world = await sharing();
    world.track(3);
    await world.wait(SECOND);
    const record = JSON.parse(world.device.stored.get('analytics.outbox'));
    record.data.events[0].name = 'revenue.earned';
    record.data.events[1].props = { amount: '19.99' };
    world.device.stored.set('analytics.outbox', JSON.stringify(record));
    await world.launch();
    expect(sizesOf(world)).toEqual([2]);
    expect(world.requests[0].body).not.toMatch(/revenue\.earned|19\.99/);
  });

  test('still sends with storage full, or its record unreadable', async () => {
    const world = await sharing();
    world.device.stored.set('analytics.outbox', '{');
    world.failing = ['write'];
    await world.launch();
    world.track(2);
    await world.wait(MINUTE);
    expect(sizesOf(world)).toEqual([2]);
  });
});

test.each([
  ['https://collector.example/otlp/', 'https://collector.example/otlp/v1/logs'],
  ['https://collector.example/v1/logs', 'https://collector.example/v1/logs'],
  ['http://127.0.0.1:4318', 'http://127.0.0.1:4318/v1/logs'],
  ['http://collector.example', undefined],
  ['http://localhost.collector.example', undefined],
  ['http://localhost@collector.example', undefined],
  ['https://not a host', undefined],
])('the address %s sends to %s', async (analyticsAddress, url) => {
  const world = await sharing({ analyticsAddress });
  world.track();
  await world.wait(MINUTE);
  expect(world.requests[0]?.url).toBe(url);
});

test('a broken listener or transport breaks neither the caller nor the sender', async () => {
  const world = await sharing();
  const stop = world.app.privacy.subscribe(() => {
    throw new Error('A screen failed');
  });
  world.track();
  stop();
  world.onRequest = () => {
    if (world.requests.length === 1) throw new Error('The transport failed');
  };
  await world.wait(HOUR);
  expect(world.activity().tally.accepted).toBe(1);
});
