import { setImmediate } from 'node:timers/promises';

import type { WireFailure, WireReply, WireRequest } from '@/lib/http/transport';
import type { Edges } from '@/lib/runtime/edges';

import { COLLECTOR, eventsIn } from '../fakes/collector';
import { createDevice } from '../support/device';

export const OK = { status: 200, headers: {}, body: '{"partialSuccess":{}}' };
export const refusal = (status: number, headers = {}) => ({ status, headers, body: '' });

/** Everything here runs on promises alone, so one turn of the event loop finishes all that can. */
export const settle = () => setImmediate();

const never = () => new Promise<never>(() => {});

export type World = Awaited<ReturnType<typeof openWorld>>;

/** The app beside a collector, with a clock that moves only when told, and a process that can die. */
export async function openWorld({
  isIos = false,
  ...edges
}: Partial<Edges> & { isIos?: boolean } = {}) {
  const device = createDevice({ transport: async () => 'unreachable' });
  let timers: { at: number; wake(): void }[] = [];
  let run = { isDead: false };

  function edgesOf(life: typeof run): Partial<Edges> {
    async function onDisk<T>(call: string, key: string, effect: () => T): Promise<T> {
      if (life.isDead) return never();
      world.diskCalls.push(`${call} ${key}`);
      if (world.failing.includes(call)) throw new Error(`Cannot ${call}`);
      const result = effect();
      await null;
      return life.isDead ? never() : result;
    }
    return {
      analyticsAddress: COLLECTOR,
      disk: {
        read: (key) => onDisk('read', key, () => device.stored.get(key) ?? null),
        write: (key, text) => onDisk('write', key, () => void device.stored.set(key, text)),
        remove: (key) => onDisk('remove', key, () => void device.stored.delete(key)),
      },
      clock: {
        now: () => device.now,
        timeZone: () => 'UTC',
        sleep: (milliseconds, signal) =>
          new Promise((resolve) => {
            const wake = () => life.isDead || resolve();
            signal.addEventListener('abort', wake);
            timers.push({ at: device.now + milliseconds, wake });
          }),
      },
      async transport(request) {
        if (life.isDead) return never();
        const sent = {
          ...request,
          sentAt: device.now,
          events: eventsIn(request.body),
          isOpen: true,
          life,
        };
        world.requests.push(sent);
        world.onRequest(sent);
        const { reply } = world;
        if (reply === 'hang') {
          await new Promise<void>((resolve) => {
            request.signal.addEventListener('abort', () => resolve());
            timers.push({ at: device.now + request.timeoutMs, wake: resolve });
          });
        }
        sent.isOpen = false;
        return life.isDead ? never() : reply === 'hang' ? 'timeout' : reply;
      },
      trackingAuthority: isIos
        ? {
            origin: 'system',
            read: async () => world.systemAnswer,
            async prompt() {
              if (world.systemAnswer === 'unknown') world.systemAnswer = world.promptAnswer;
            },
          }
        : null,
    };
  }

  const world = {
    device,
    app: null as Awaited<ReturnType<typeof device.launch>>,
    reply: OK as WireReply | WireFailure | 'hang',
    requests: [] as (WireRequest & { sentAt: number; events: any[]; isOpen: boolean; life })[],
    onRequest: (_request) => {},
    /** Which of `read`, `write` and `remove` fail. A full disk fails only writes. */
    failing: [] as string[],
    diskCalls: [] as string[],
    systemAnswer: 'unknown' as 'unknown' | 'granted' | 'denied',
    promptAnswer: 'granted' as 'unknown' | 'granted' | 'denied',

    consent: () => world.app.privacy.consent.current(),
    decide: (purpose, isAllowed) => world.app.privacy.consent.decide(purpose, isAllowed),
    activity: () => world.app.privacy.activity(),
    sent: () => world.requests.flatMap(({ events }) => events),
    storedText: () => [...device.stored].flat().join('\n'),
    track(count = 1) {
      for (let done = 0; done < count; done += 1) world.app.core.track('samples.added', {});
    },

    /** Only what storage has already been asked to do still happens. */
    kill() {
      run.isDead = true;
      timers = [];
    },
    /** Starts a process beside the running one, as a second browser tab is. */
    async startAnother(more: Partial<Edges> = {}) {
      run = { isDead: false };
      const app = await device.launch({ ...edgesOf(run), ...edges, ...more });
      await settle();
      return app;
    },
    async launch(more: Partial<Edges> = {}) {
      world.kill();
      world.app = await world.startAnother(more);
    },
    async wait(milliseconds: number) {
      const end = device.now + milliseconds;
      for (;;) {
        await settle();
        timers.sort((a, b) => a.at - b.at);
        if (!(timers[0]?.at <= end)) break;
        const { at, wake } = timers.shift();
        device.now = Math.max(device.now, at);
        wake();
      }
      device.now = end;
    },
  };
  await world.launch();
  return world;
}

export async function sharing(options?: Parameters<typeof openWorld>[0]) {
  const world = await openWorld(options);
  await world.decide('sharing', true);
  await settle();
  return world;
}
