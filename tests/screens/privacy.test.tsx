import * as Linking from 'expo-linking';
import { act, fireEvent } from 'expo-router/testing-library';

import { COLLECTOR, eventsIn, fakeCollector } from '../fakes/collector';
import { byHost } from '../support/transports';
import {
  addSource,
  kill,
  launch,
  onboard,
  phone,
  press,
  pullToRefresh,
  screen,
  setAppState,
  storedText,
  textOf,
  wait,
} from './harness';
import { KEY, openShop } from './shop';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

const isPersonalised = () => textOf('ad-banner').includes('· personalised');
const history = () => screen.getAllByTestId('decision');

async function openPrivacy() {
  await press('tab-settings');
  await press('open-privacy');
}

describe('on iOS', () => {
  test('one Continue leads to the prompt, which waits for the app to be active', async () => {
    phone.promptAnswer = 'granted';
    await launch();
    await press('onboarding-continue');
    expect(screen.getAllByRole('button')).toEqual([
      screen.getByRole('button', { name: 'Continue' }),
    ]);
    await setAppState('inactive');
    await press('onboarding-continue');
    expect(phone.prompts).toBe(0);
    await setAppState('active');
    expect([phone.prompts, isPersonalised()]).toEqual([1, true]);

    phone.trackingStatus = 'denied';
    await setAppState('active');
    expect(isPersonalised()).toBe(false);
    await openPrivacy();
    expect(history()[0]).toHaveTextContent(/Tracking refused.*From iOS Settings/);
    expect(history()[1]).toHaveTextContent(/Tracking allowed.*In the iOS prompt/);
    await press('tracking-choice');
    expect([phone.prompts, jest.mocked(Linking.openSettings).mock.calls.length]).toEqual([1, 1]);
  });

  test('an unanswered prompt blocks nothing, and can be answered from Settings', async () => {
    phone.promptAnswer = 'undetermined';
    await onboard();
    expect(isPersonalised()).toBe(false);
    await openPrivacy();
    expect(screen.queryByTestId('decision')).toBeNull();
    phone.promptAnswer = 'granted';
    await press('tracking-choice');
    expect(textOf('tracking-choice')).toMatch(/On$/);
  });

  test('where the system has already refused, nothing is asked', async () => {
    phone.trackingStatus = 'denied';
    await launch();
    await press('onboarding-continue');
    expect(screen.getByText('No sources yet')).toBeOnTheScreen();
    expect(phone.prompts).toBe(0);
  });
});

test('elsewhere the app asks, the id follows the answer, and Delete all data forgets both', async () => {
  phone.edges = { trackingAuthority: null };
  await launch();
  await press('onboarding-continue');
  await press('tracking-allow');
  expect([isPersonalised(), phone.prompts]).toEqual([true, 0]);
  await openPrivacy();
  const first = textOf('analytics-id');
  await launch('/privacy');
  expect(textOf('analytics-id')).toBe(first);
  await press('reset-id');
  expect(await storedText()).toContain(textOf('analytics-id'));
  expect(await storedText()).not.toContain(first);

  await launch('/settings');
  await press('delete-all');
  await press('confirm-accept');
  expect(screen.getByText('No sources yet')).toBeOnTheScreen();
  expect(isPersonalised()).toBe(false);
  expect(await storedText()).not.toContain('consent');
  await openPrivacy();
  await press('tracking-choice');
  expect(screen.getByRole('switch', { checked: true })).toBeOnTheScreen();
  expect(history()).toHaveLength(1);
});

test('a double tap answers no question that it brings up', async () => {
  phone.edges = { trackingAuthority: null, analyticsAddress: COLLECTOR };
  async function tap(testID: string, pageX: number) {
    const touch = { nativeEvent: { pageX, pageY: 700 } };
    fireEvent(screen.getByTestId(testID), 'startShouldSetResponderCapture', touch);
    await press(testID);
    await wait(150);
  }
  await launch();
  await tap('onboarding-continue', 300);
  await tap('tracking-allow', 305);
  expect(await storedText()).not.toContain('consent');
  await wait(300);
  await tap('tracking-allow', 305);
  await tap('sharing-allow', 300);
  await tap('sharing-deny', 100);
  await openPrivacy();
  expect(history()).toHaveLength(2);
  expect(history()[0]).toHaveTextContent(/Sharing refused/);
  expect(history()[1]).toHaveTextContent(/Tracking allowed/);
});

test('a collector hears the way from onboarding to a purchase, and none of the user’s words', async () => {
  const bodies = [];
  const shop = openShop();
  phone.api = byHost({
    'api.lemonsqueezy.com': phone.api,
    [new URL(COLLECTOR).host]: fakeCollector(bodies),
  });
  phone.edges = { analyticsAddress: COLLECTOR };
  await onboard();
  await press('sharing-allow');
  await addSource('storefront', { secret: KEY, account: shop.id, label: 'CANARY' });
  await press('source-row');
  await press('back');
  await press('tab-dashboard');
  await pullToRefresh();
  await press('remove-ads');
  await press('buy');
  await setAppState('background');
  await setAppState('active');

  await wait(30_000);
  kill();
  const usual = jest.fn();
  ErrorUtils.setGlobalHandler(usual);
  await launch();
  const error = new TypeError('CANARY');
  await act(async () => ErrorUtils.getGlobalHandler()(error, true));
  await wait();
  expect(usual).toHaveBeenCalledWith(error, true);

  const events = bodies.flatMap(eventsIn);
  expect(events.filter(({ name }) => name !== 'screen.viewed')).toMatchObject([
    { name: 'onboarding.finished' },
    { name: 'source.connected', type: 'storefront', first: true, test: false },
    { name: 'sync.finished', outcome: 'ok' },
    { name: 'purchase.finished', action: 'buy', outcome: 'purchased' },
    { name: 'app.opened', sources: '1', premium: true, widget: false, watch: false },
    { name: 'app.started' },
    { name: 'app.opened' },
    { name: 'app.failed', error: 'TypeError', fatal: true },
  ]);
  expect(events.flatMap((it) => it.screen ?? []).join()).toBe(
    'dashboard,sources,add-source,sources,source,sources,dashboard,paywall,dashboard,dashboard'
  );
  expect(bodies.join()).not.toMatch(new RegExp(`CANARY|${KEY}|"${shop.id}"|19\\.99|USD`));
});
