import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { fakeLemonSqueezy, order } from '../fakes/lemon-squeezy';
import { fakeRevenueCat } from '../fakes/revenuecat';
import { byHost } from '../support/transports';
import {
  addSource,
  kill,
  launch,
  onboard,
  phone,
  press,
  pressText,
  screen,
  setAppState,
  textOf,
  totals,
  type,
  wait,
} from './harness';
import { KEY, openShop, SHOP_TOTALS, startWithShop } from './shop';

const MINUTE = 60_000;

function skipAhead(milliseconds: number) {
  jest.setSystemTime(Date.now() + milliseconds);
}

test('onboarding offers the locale’s currency, and Settings changes it by search', async () => {
  phone.locale = { ...phone.locale, languageTag: 'en-KR', regionCode: 'KR', currencyCode: null };
  await launch();
  expect(screen.getByText('Your data stays on this device')).toBeOnTheScreen();
  expect(textOf('display-currency')).toContain('KRW');

  phone.locale = { ...phone.locale, languageTag: 'en-US' };
  await startWithShop();
  expect((await totals())[0]).toMatch(/^₩\d\d,\d{3}$/);
  await press('tab-settings');
  await press('display-currency');
  await type('currency-search', ' us dollar');
  await press('currency-USD');
  expect(await totals()).toEqual(SHOP_TOTALS);
});

test('figures have context only where the history covers it', async () => {
  await startWithShop();
  await press('tab-dashboard');
  expect(textOf('yesterday')).toBe('Yesterday $25.00');
  // $53.99, and 25 days at a 28th of $134.00.
  expect(textOf('month-end')).toBe('≈ $174');
  expect(screen.getByText('last 7 full days vs the 7 before')).toBeOnTheScreen();
  // The window starts on 2 December, so last month's first day is unknown.
  expect(screen.queryByText(/^vs /)).toBeNull();
  expect([textOf('total-mrr'), textOf('total-subscribers')]).toEqual(['—', '—']);

  skipAhead(31 * 24 * 60 * MINUTE);
  await setAppState('active');
  expect(screen.getByText('vs Jan 1 – Jan 6')).toBeOnTheScreen();
  expect(screen.getByText('vs 28 days before')).toBeOnTheScreen();
  expect(screen.getAllByText('−100%')).toHaveLength(2);
});

test('a launch or a return syncs only after 15 minutes, and shows saved figures first', async () => {
  const shop = await startWithShop();
  shop.orders.push(order('2027-01-06T11:00:00Z', 1));
  phone.requests = [];
  skipAhead(14 * MINUTE);
  await launch();
  await setAppState('active');
  expect(phone.requests).toEqual([]);

  const { api } = phone;
  phone.api = (request) => new Promise((resolve) => setTimeout(() => resolve(api(request)), 1000));
  skipAhead(2 * MINUTE);
  await launch();
  expect(textOf('total-today')).toBe('$19.99');
  expect(textOf('updated')).toBe('Syncing 1 source · updated 16 min ago');
  await wait(3000);
  expect(textOf('total-today')).toBe('$20.00');
});

test('the background task syncs with no screen mounted', async () => {
  const shop = await startWithShop();
  expect(registerTaskAsync).toHaveBeenCalledWith('sync', { minimumInterval: 15 });
  kill();
  shop.orders.push(order('2027-01-06T11:00:00Z', 1));
  skipAhead(60 * MINUTE);
  const [, task] = jest.mocked(defineTask).mock.calls.find(([name]) => name === 'sync');
  await task();

  phone.isOnline = false;
  await launch();
  expect(textOf('total-today')).toBe('$20.00');
  expect(textOf('updated')).toBe('Offline · updated 13:00');
});

test('at midnight Today becomes a dash with no sync, and a change of zone moves the days', async () => {
  await startWithShop();
  await press('tab-dashboard');
  phone.requests = [];
  phone.timeZone = 'Pacific/Honolulu';
  await wait(5000);
  expect(await totals()).toEqual(['$0.00', '$53.99', '$153.99']);

  phone.timeZone = 'UTC';
  jest.setSystemTime(new Date('2027-01-06T23:59:50Z'));
  await wait(15_000);
  expect(await totals()).toEqual(['—', '$53.99', '$153.99']);
  expect(textOf('yesterday')).toBe('Yesterday $19.99 (incomplete)');
  expect(phone.requests).toEqual([]);

  await press('notice-notSynced');
  expect(textOf('total-today')).toBe('$0.00');
  expect(textOf('yesterday')).toBe('Yesterday $19.99');
});

test('a figure that only some sources have synced is marked incomplete', async () => {
  const shop = openShop();
  const other = { id: '2', key: 'other-key', orders: [] };
  phone.api = fakeLemonSqueezy([shop, other]);
  await onboard();
  await addSource('storefront', { secret: KEY, account: shop.id });
  await addSource('storefront', { secret: other.key, account: other.id });
  shop.key = 'revoked';
  other.orders.push(order('2027-01-07T01:00:00Z', 800));
  skipAhead(24 * 60 * MINUTE);
  await launch();
  expect(textOf('total-today')).toBe('$8.00');
  expect(screen.getByText('Incomplete')).toBeOnTheScreen();
  expect(textOf('updated')).toBe('Updated Jan 6, 12:00');
});

test('an amount with no rate is left out and named, until the user gives a rate', async () => {
  jest.setSystemTime(new Date('2020-01-06T12:00:00Z'));
  const euros = { currency: 'EUR', currency_rate: '1.10000000' };
  const orders = [order('2020-01-06T08:00:00Z', 1000), order('2020-01-02T08:00:00Z', 2000, euros)];
  phone.api = fakeLemonSqueezy([{ id: '1', key: KEY, orders }]);
  await onboard();
  await addSource('storefront', { secret: KEY, account: '1' });
  expect(await totals()).toEqual(['$10.00', '$10.00', '$10.00']);
  expect(screen.getAllByText('EUR not converted').length).toBeGreaterThanOrEqual(2);

  await press('notice-notConverted');
  await press('rate-EUR');
  await type('field-rate', '0');
  await press('save-rate');
  expect(screen.getByText('A rate must be above zero.')).toBeOnTheScreen();
  await type('field-rate', '1,10');
  expect(screen.getByText('Read as 1 EUR = 1.1 USD')).toBeOnTheScreen();
  await press('save-rate');
  await press('back');
  expect(await totals()).toEqual(['$10.00', '$32.00', '$32.00']);
  expect(screen.queryByTestId(/^notice-/)).toBeNull();

  await launch('/rates');
  await press('remove-rate');
  await press('confirm-accept');
  await press('back');
  expect(await totals()).toEqual(['$10.00', '$10.00', '$10.00']);
});

test('full storage keeps the old figures and has a screen that says what to do', async () => {
  const shop = await startWithShop();
  shop.orders.push(order('2027-01-06T11:00:00Z', 1));
  const setItem = jest.mocked(AsyncStorage.setItem);
  const working = setItem.getMockImplementation();
  setItem.mockRejectedValue(new Error('database or disk is full'));
  await press('tab-dashboard');
  await press('refresh');
  setItem.mockImplementation(working);
  expect(await totals()).toEqual(SHOP_TOTALS);

  await press('notice-storageFull');
  expect(screen.getByText(/Free some space/)).toBeOnTheScreen();
  await pressText('Sync again');
  await press('back');
  expect(textOf('total-today')).toBe('$20.00');
});

test('unreadable data is named, and stays until the user removes it', async () => {
  await startWithShop();
  await AsyncStorage.setItem('creator-revenue/source.1', '{"format":1,"da');
  await AsyncStorage.setItem('creator-revenue/settings', '{"format":99}');
  await launch();
  expect(screen.getByText(/A newer version of the app saved this/)).toBeOnTheScreen();
  expect(await AsyncStorage.getItem('creator-revenue/settings')).toBe('{"format":99}');

  await AsyncStorage.removeItem('creator-revenue/settings');
  await onboard();
  expect(await totals()).toEqual(SHOP_TOTALS);
  expect(screen.getAllByText('Incomplete').length).toBeGreaterThanOrEqual(3);
  await press('notice-unreadable');
  await press('discard-record');
  expect(await AsyncStorage.getItem('creator-revenue/source.1')).not.toBeNull();
  await press('confirm-accept');
  expect(screen.getByText('All saved data is readable')).toBeOnTheScreen();
});

test('a source that has failed for days marks the longer periods, MRR and Subscribers', async () => {
  const shop = openShop();
  const project = { id: 'proj1ab2c3d4', key: 'sk_secretKeyOfTheProject' };
  phone.api = byHost({
    'api.lemonsqueezy.com': phone.api,
    'api.revenuecat.com': fakeRevenueCat([project]),
  });
  await onboard();
  await addSource('storefront', { secret: KEY, account: shop.id });
  await addSource('subscriptionAnalytics', { secret: project.key, account: project.id });
  project.key = 'sk_replaced';
  skipAhead(20 * 24 * 60 * MINUTE);
  await launch();
  // This month, Last 28 days and the chart; then the two cards.
  expect(screen.getAllByText('Partly as of Jan 6')).toHaveLength(3);
  expect(screen.getAllByText('As of Jan 6')).toHaveLength(2);
});

test('an own rate for today covers a sale that the source dates yesterday', async () => {
  jest.setSystemTime(new Date('2027-01-06T23:30:00Z'));
  phone.timeZone = 'Asia/Seoul';
  phone.locale = { ...phone.locale, currencyCode: 'KRW' };
  phone.api = fakeLemonSqueezy([
    { id: '1', key: KEY, orders: [order('2027-01-06T22:00:00Z', 10_000)] },
  ]);
  await onboard();
  await addSource('storefront', { secret: KEY, account: '1' });
  await launch('/rate/USD');
  await type('field-rate', '1500');
  await press('save-rate');
  expect((await totals())[0]).toBe('₩150,000');
});

test.each(['GMT+0900', 'Asia/Not_Yet_Known'])('the zone %s does not stop the app', async (zone) => {
  phone.timeZone = zone;
  await startWithShop();
  expect((await totals())[2]).toBe('$153.99');
});
