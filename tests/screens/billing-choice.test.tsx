function billingOf({ os, isDevelopment, module }) {
  const wasDevelopment = globalThis.__DEV__;
  let billing;
  jest.isolateModules(() => {
    jest.doMock('@/modules/store-billing', () => ({ storeBillingModule: module }));
    jest.doMock('@/lib/runtime/app-runtime', () => ({}));
    jest.requireActual('@/lib/clock/device-clock');
    jest.requireActual('expo-constants');
    const platform = jest.replaceProperty(jest.requireActual('react-native').Platform, 'OS', os);
    globalThis.__DEV__ = isDevelopment;
    ({ billing } = jest.requireActual('@/lib/runtime/app-billing'));
    globalThis.__DEV__ = wasDevelopment;
    platform.restore();
  });
  return billing;
}

test.each(['ios', 'android'])('a release build for %s buys from the store', async (os) => {
  const module = { purchase: jest.fn(async () => 'pending') };
  const billing = billingOf({ os, isDevelopment: false, module });
  expect(billing.charges).toBe(true);
  expect(await billing.purchase()).toBe('pending');
  expect(module.purchase).toHaveBeenCalledTimes(1);
});

test.each(['ios', 'android'])('on %s a missing store never becomes the local one', async (os) => {
  const billing = billingOf({ os, isDevelopment: false, module: null });
  await expect(billing.purchase()).rejects.toThrow('no store billing');
});

test.each([
  ['web', false],
  ['ios', true],
])('%s with development %s charges nothing', (os, isDevelopment) => {
  expect(billingOf({ os, isDevelopment, module: null }).charges).toBe(false);
});
