// Only the edges are faked: network, keychain and system settings. Jest's timers are the clock.

jest.mock('@/lib/http/axios-transport', () => {
  const { phone } = jest.requireActual('./device');
  const { directTransport } = jest.requireActual('../support/transports');
  return {
    async sendWithAxios(request) {
      phone.requests.push(request.url);
      return phone.isOnline ? directTransport(phone.api)(request) : 'unreachable';
    },
  };
});

jest.mock('expo-network', () => {
  const { phone } = jest.requireActual('./device');
  return {
    getNetworkStateAsync: async () => ({ isConnected: phone.isOnline }),
    addNetworkStateListener(listener) {
      phone.networkListeners.add(listener);
      return { remove: () => phone.networkListeners.delete(listener) };
    },
  };
});

jest.mock('expo-secure-store', () => {
  const { keychain } = jest.requireActual('./device').phone;
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (name) => keychain.get(name) ?? null,
    setItemAsync: async (name, value) => void keychain.set(name, value),
    deleteItemAsync: async (name) => void keychain.delete(name),
  };
});

jest.mock('expo-localization', () => {
  const { phone } = jest.requireActual('./device');
  return { getLocales: () => [phone.locale], getCalendars: () => [{ timeZone: phone.timeZone }] };
});

jest.mock('expo-crypto', () => {
  const { createHash, randomBytes, randomUUID } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    getRandomBytes: (count) => new Uint8Array(randomBytes(count)),
    digestStringAsync: async (_algorithm, text, { encoding = 'hex' } = {}) =>
      createHash('sha256').update(text).digest(encoding),
  };
});

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));

jest.mock('expo-tracking-transparency', () => {
  const { phone } = jest.requireActual('./device');
  return {
    getTrackingPermissionsAsync: async () => ({ status: phone.trackingStatus }),
    async requestTrackingPermissionsAsync() {
      phone.prompts += 1;
      if (phone.trackingStatus === 'undetermined') phone.trackingStatus = phone.promptAnswer;
      return { status: phone.trackingStatus };
    },
  };
});

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

// A relaunch makes a new runtime on the same edges, as a new process would.
jest.mock('@/lib/runtime/app-runtime', () => {
  let current;
  return {
    __esModule: true,
    get runtime() {
      return (current ??= jest.requireActual('@/lib/runtime/app-runtime').runtime);
    },
    endProcess() {
      const { createRuntime } = jest.requireActual('@/lib/runtime/create-runtime');
      const { deviceEdges } = jest.requireActual('@/lib/runtime/device-edges');
      current = createRuntime({ ...deviceEdges, ...jest.requireActual('./device').phone.edges });
    },
  };
});
