import { describe, expect, test } from 'vitest';

import { DAY, MINUTE } from '@/lib/calendar/instant';
import { NOTICE_VERSION } from '@/lib/consent/decisions';

import { openWorld, settle, sharing, type World } from './world';

const historyOf = (world: World) =>
  world.consent().decisions.map(({ purpose, answer, origin }) => `${purpose} ${answer} ${origin}`);

function nextEvent(world: World) {
  world.track();
  return world.activity().events[0];
}

test('a new install has said nothing, and stores nothing', async () => {
  const world = await openWorld();
  world.track(30);
  await world.wait(DAY);
  expect(world.consent()).toMatchObject({ tracking: 'unknown', sharing: 'unknown' });
  expect([world.storedText(), world.requests]).toEqual(['', []]);
});

test('each decision is kept once, with its time, origin, notice and recipient', async () => {
  const world = await openWorld();
  const start = world.device.now;
  await world.decide('tracking', false);
  await world.decide('tracking', false);
  await world.wait(MINUTE);
  await world.decide('sharing', true);
  await world.launch();
  const common = { origin: 'app', notice: NOTICE_VERSION };
  expect(world.consent().decisions).toEqual([
    { ...common, purpose: 'tracking', answer: 'denied', at: start, recipient: null },
    {
      ...common,
      purpose: 'sharing',
      answer: 'granted',
      at: start + MINUTE,
      recipient: 'https://collector.example/v1/logs',
    },
  ]);
});

test('the history is bounded, and one purpose never pushes the other out', async () => {
  const world = await sharing();
  for (let turn = 0; turn < 250; turn += 1) await world.decide('tracking', turn % 2 === 0);
  await world.launch();
  expect(world.consent()).toMatchObject({ tracking: 'denied', sharing: 'granted' });
  expect(world.consent().decisions).toHaveLength(101);
});

describe('ids', () => {
  test('the anonymous id is new at a launch and after 30 idle minutes', async () => {
    const world = await openWorld();
    const first = nextEvent(world);
    for (let turn = 0; turn < 2; turn += 1) {
      await world.wait(30 * MINUTE - 1);
      expect(nextEvent(world)).toMatchObject({ sessionId: first.sessionId, installId: null });
    }
    await world.wait(29 * MINUTE);
    expect(world.activity().id).toBe(first.sessionId);
    await world.wait(MINUTE);
    const afterIdling = nextEvent(world);
    world.device.now -= DAY;
    const afterClockChange = nextEvent(world);
    await world.launch();
    const events = [first, afterIdling, afterClockChange, nextEvent(world)];
    expect(new Set(events.map(({ sessionId }) => sessionId)).size).toBe(4);
  });

  test.each([
    ['sync.finished', { type: 'storefront', outcome: 'ok', duration: '1-3s' }],
    ['app.failed', { error: 'other', fatal: false }],
  ] as const)('%s, which needs no user, keeps no anonymous id alive', async (name, props) => {
    const world = await openWorld();
    const ids = [nextEvent(world).sessionId];
    for (let turn = 0; turn < 4; turn += 1) {
      await world.wait(15 * MINUTE);
      world.app.core.track(name, props as never);
      ids.push(world.activity().events[0].sessionId);
    }
    expect(ids.map((id) => ids.indexOf(id))).toEqual([0, 0, 2, 2, 4]);
  });

  test('the kept id outlasts a launch, and a reset leaves no trace of it', async () => {
    const world = await sharing();
    world.device.isOnline = false;
    await world.decide('tracking', true);
    const { installId } = nextEvent(world);
    await world.wait(DAY);
    await world.launch();
    const before = nextEvent(world);
    expect([before.installId, world.activity().id]).toEqual([installId, installId]);

    await world.app.privacy.resetId();
    await settle();
    expect(nextEvent(world).installId).toBe(world.activity().id);
    const left = world.storedText() + JSON.stringify(world.activity());
    expect(left).not.toContain(`"${installId}"`);
    expect(left).not.toContain(`"${before.sessionId}"`);
  });

  test('Reset renews the anonymous id too', async () => {
    const world = await openWorld();
    const { sessionId } = nextEvent(world);
    await world.app.privacy.resetId();
    expect(nextEvent(world).sessionId).not.toBe(sessionId);
    expect(world.storedText()).toBe('');
  });
});

describe.each(['tracking', 'sharing'])('%s', (purpose) => {
  test.each([
    ['room', []],
    ['storage full', ['write']],
  ])('a withdrawal holds through a kill in the same instant, with %s', async (_name, failing) => {
    const world = await openWorld();
    await world.decide(purpose, true);
    world.failing = failing;
    void world.decide(purpose, false);
    expect(world.consent()[purpose]).toBe('denied');
    await world.launch();
    expect(world.consent()[purpose]).toBe('denied');
    expect(historyOf(world)).toEqual([`${purpose} granted app`, `${purpose} denied interrupted`]);
  });

  test('with storage full, a no succeeds, and is written once there is room', async () => {
    const world = await openWorld();
    await world.decide(purpose, true);
    world.failing = ['write'];
    await world.decide(purpose, false);
    world.failing = [];
    await world.app.wake();
    await world.wait(0);
    await world.launch();
    expect(historyOf(world)).toEqual([`${purpose} granted app`, `${purpose} denied app`]);
  });

  test('a yes that cannot be saved is refused, and taken back', async () => {
    const world = await openWorld();
    world.failing = ['write'];
    await expect(world.decide(purpose, true)).rejects.toMatchObject({ kind: 'storage' });
    expect(world.consent()).toMatchObject({ [purpose]: 'unknown', decisions: [] });
  });

  test('a no that cannot be saved at all says so, and holds all the same', async () => {
    const world = await openWorld();
    await world.decide(purpose, true);
    world.failing = ['write', 'remove'];
    await expect(world.decide(purpose, false)).rejects.toMatchObject({ kind: 'storage' });
    await world.app.wake();
    await settle();
    expect(world.consent()[purpose]).toBe('denied');
  });

  test('a no wins over a yes, and a read, that are still under way', async () => {
    const world = await openWorld();
    const { consent } = world.app.privacy;
    await Promise.all([
      world.decide(purpose, true),
      consent.refresh(),
      world.decide(purpose, false),
    ]);
    expect(world.consent()[purpose]).toBe('denied');
    await world.launch();
    expect(world.consent()[purpose]).toBe('denied');
  });

  test('a yes to an older notice lapses', async () => {
    const world = await openWorld();
    await world.decide(purpose, true);
    const { stored } = world.device;
    stored.set(
      'consent.decisions',
      stored.get('consent.decisions').replace(/"notice":\d+/, '"notice":0')
    );
    await world.launch();
    expect(historyOf(world).at(-1)).toBe(`${purpose} unknown outdated`);
    expect([...stored.keys()]).toEqual(['consent.decisions']);
  });
});

test.each(['https://another.example', null])(
  'a yes to one collector is no yes to %s',
  async (analyticsAddress) => {
    const world = await sharing();
    world.track();
    await world.wait(1000);
    await world.launch({ analyticsAddress });
    world.track();
    await world.wait(DAY);
    expect([world.consent().sharing, world.requests]).toEqual(['unknown', []]);
    expect([...world.device.stored.keys()]).toEqual(['consent.decisions']);
  }
);

test('a withdrawal in another browser tab stops this one before its next request', async () => {
  const world = await sharing();
  world.track();
  const other = await world.startAnother();
  await other.privacy.consent.decide('sharing', false);
  await world.wait(DAY);
  expect([world.consent().sharing, world.requests]).toEqual(['denied', []]);
  expect(world.device.stored.has('analytics.outbox')).toBe(false);
});

test.each(['withdrawal', 'reset'])(
  'a %s also clears the id from a queue that a closed tab left',
  async (action) => {
    const world = await sharing();
    await world.decide('tracking', true);
    const { installId } = world.consent();
    const other = await world.startAnother();
    other.core.track('samples.added', {});
    await world.wait(1000);
    world.kill();
    expect(world.device.stored.get('analytics.outbox')).toContain(`"${installId}"`);

    await (action === 'reset' ? world.app.privacy.resetId() : world.decide('tracking', false));
    await settle();
    expect(world.storedText()).not.toContain(`"${installId}"`);
  }
);

test('a yes in a tab that names another collector is no yes in this one', async () => {
  const world = await openWorld();
  const other = await world.startAnother({ analyticsAddress: 'https://another.example' });
  await other.privacy.consent.decide('sharing', true);
  await world.app.privacy.consent.refresh();
  world.track();
  await world.wait(DAY);
  expect([world.consent().sharing, world.requests]).toEqual(['unknown', []]);
});

describe('unreadable consent', () => {
  test.each(['{', '{"format":2,"data":[]}', '{"format":1,"data":7}'])(
    '%s counts as no, and only the user replaces it',
    async (text) => {
      const world = await sharing();
      await world.decide('tracking', true);
      world.device.stored.set('consent.decisions', text);
      const before = world.storedText();
      await world.launch();
      world.track();
      await world.wait(DAY);
      expect(world.consent()).toMatchObject({ stage: 'unreadable', installId: null });
      expect([world.storedText(), world.requests]).toEqual([before, []]);

      await world.decide('tracking', false);
      await world.launch();
      expect(historyOf(world)).toEqual(['tracking denied app']);
      expect([...world.device.stored.keys()]).toEqual(['consent.decisions']);
    }
  );

  test('a launch before the first unlock loses neither the id nor the backlog', async () => {
    const world = await sharing({ isIos: true });
    await world.app.privacy.consent.askSystem();
    const { installId, uid } = nextEvent(world);
    await world.wait(1000);
    world.failing = ['read'];
    await world.launch();
    world.track();
    await world.wait(DAY);
    expect(world.requests).toEqual([]);

    world.failing = [];
    await world.app.wake();
    await world.wait(MINUTE);
    expect(world.sent()).toMatchObject([
      { 'log.record.uid': uid, 'app.installation.id': installId },
    ]);
  });
});

describe('on iOS', () => {
  test('an unanswered prompt is no refusal, and the app cannot answer in its place', async () => {
    const world = await openWorld({ isIos: true });
    world.promptAnswer = 'unknown';
    await world.app.privacy.consent.askSystem();
    await world.decide('tracking', true);
    expect(world.consent()).toMatchObject({ tracking: 'unknown', decisions: [] });
  });

  test('a change in Settings is noticed on a return, and at a launch before any event', async () => {
    const world = await openWorld({ isIos: true });
    await world.app.privacy.consent.askSystem();
    for (const answer of ['denied', 'granted'] as const) {
      world.systemAnswer = answer;
      await world.app.wake();
      await settle();
    }
    let answer;
    const slow = new Promise<'denied'>((resolve) => (answer = resolve));
    await world.launch({ trackingAuthority: { origin: 'system', read: () => slow } });
    world.track();
    expect([world.consent().stage, world.activity().events]).toEqual(['loading', []]);
    answer('denied');
    await settle();
    expect(world.activity().events).toMatchObject([{ installId: null }]);
    expect(historyOf(world)).toEqual([
      'tracking granted prompt',
      'tracking denied system',
      'tracking granted system',
      'tracking denied system',
    ]);
  });

  test('a change in Settings is noticed before a backlog is sent, with no return', async () => {
    const world = await sharing({ isIos: true });
    await world.app.privacy.consent.askSystem();
    world.track();
    world.systemAnswer = 'denied';
    await world.wait(DAY);
    expect([world.consent().tracking, world.requests]).toEqual(['denied', []]);
  });

  test('a status that cannot be read is no yes', async () => {
    const world = await openWorld({ isIos: true });
    await world.app.privacy.consent.askSystem();
    await world.launch({
      trackingAuthority: { origin: 'system', read: () => Promise.reject(new Error()) },
    });
    expect(world.consent()).toMatchObject({ tracking: 'unknown', installId: null });
  });

  test('after Delete all data the system’s answer stands, under a new id', async () => {
    const world = await sharing({ isIos: true });
    await world.app.privacy.consent.askSystem();
    const { installId } = world.consent();
    await world.app.deleteAllData();
    expect(historyOf(world)).toEqual(['tracking granted system']);
    expect(world.consent().installId).toEqual(expect.not.stringMatching(`^${installId}$`));
    expect(world.consent().sharing).toBe('unknown');
  });
});

test('Global Privacy Control overrules a yes, and its absence brings none back', async () => {
  const world = await openWorld();
  await world.decide('tracking', true);
  await world.launch({ trackingAuthority: { origin: 'browser', read: async () => 'denied' } });
  await world.decide('tracking', true);
  await world.launch();
  expect(historyOf(world)).toEqual(['tracking granted app', 'tracking denied browser']);
  expect(world.consent().installId).toBeNull();
});

test.each([[[]], [['write']]])(
  'Delete all data clears the record, ids and queue (failing: %j)',
  async (failing) => {
    const world = await sharing();
    await world.decide('tracking', true);
    world.reply = 'hang';
    world.track(60);
    await world.wait(1000);
    const { id } = world.activity();
    world.failing = failing;
    await world.app.deleteAllData();
    expect(world.consent()).toMatchObject({
      tracking: 'unknown',
      sharing: 'unknown',
      decisions: [],
    });
    expect([world.storedText(), world.activity().events]).toEqual(['', []]);
    expect(world.activity().id).not.toBe(id);
    expect(world.requests.map(({ signal }) => signal.aborted)).toEqual([true]);
  }
);
