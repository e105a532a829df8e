// The watch link, faked. Import this before anything of the app.

import { kill, press, wait } from './harness';

const NO_WATCH = {
  support: 'known',
  isPaired: false,
  isAppInstalled: false,
  hasComplication: false,
  lastSentAt: null,
};

export const link = {
  status: NO_WATCH,
  /** Each pair of copies that the app handed over. */
  published: [],
  resend: jest.fn(),
  listeners: new Set<{ event: string; listener: () => void }>(),
  emit: (name) => link.listeners.forEach(({ event, listener }) => event === name && listener()),
};

const mockLink = link;

jest.mock('@/modules/snapshot-link', () => ({
  snapshotLink: {
    async publish(widgets, watch, digest) {
      mockLink.published.push({ widgets: JSON.parse(widgets), watch: JSON.parse(watch), digest });
    },
    resend: () => mockLink.resend(),
    getStatus: async () => mockLink.status,
    getWidgetFamilies: async () => [],
    addListener(event, listener) {
      const entry = { event, listener };
      mockLink.listeners.add(entry);
      return { remove: () => mockLink.listeners.delete(entry) };
    },
  },
}));

// Each launch has its own runtime, and so its own publisher.
jest.mock('@/lib/runtime/app-snapshot', () => {
  const publishers = new WeakMap();
  return {
    __esModule: true,
    get publisher() {
      const { runtime } = jest.requireMock('@/lib/runtime/app-runtime');
      const { createPublisher } = jest.requireActual('@/lib/snapshot/publisher');
      const { deliver } = jest.requireActual('@/lib/snapshot/deliver');
      if (!publishers.has(runtime)) {
        publishers.set(
          runtime,
          createPublisher(runtime, deliver, () => 'en-US')
        );
      }
      return publishers.get(runtime);
    },
  };
});

let stop;

beforeEach(() => {
  Object.assign(link, { status: NO_WATCH, published: [], resend: jest.fn() });
  kill();
  jest.requireActual('@/lib/runtime/app-billing').billing.setOwned(false);
});
afterEach(() => stop?.());

/** Does for the running app what its entry file does. */
export function startEntry() {
  const { startPublishing } = jest.requireActual('@/lib/runtime/app-snapshot-start');
  stop = startPublishing(jest.requireActual('@/stores/moment-store').useMomentStore.subscribe);
}

/** The last pair of copies, once the changes have settled. */
export async function lastPublished() {
  await wait(2000);
  return link.published.at(-1);
}

export async function openFromSettings(name: 'watch' | 'widgets') {
  await press('tab-settings');
  await press(`open-${name}`);
}

export async function buy() {
  await press('unlock-premium');
  await press('buy');
  await wait(1000);
}
