import { within } from 'expo-router/testing-library';

import { BUNDLED_RATES } from '@/lib/rates/bundled-rates';

import { json } from '../fakes/fake-provider';
import { fakeLemonSqueezy, order } from '../fakes/lemon-squeezy';
import { fakeRevenueCat } from '../fakes/revenuecat';
import {
  addSource,
  launch,
  onboard,
  phone,
  press,
  pressText,
  pullToRefresh,
  screen,
  setOnline,
  storedText,
  textOf,
  totals,
  wait,
} from './harness';
import { KEY, openShop, SHOP_TOTALS, startWithShop } from './shop';

test('check 1: a fresh install, offline, shows the empty state and no error', async () => {
  phone.isOnline = false;
  await onboard();
  expect(screen.getByText('No sources yet')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.queryByText(/offline|error/i)).toBeNull();
  expect(phone.requests).toEqual([]);

  await pressText('Add source');
  expect(screen).toHavePathname('/sources');
});

test('check 2: a store with a valid key is listed as connected, with its revenue', async () => {
  await startWithShop();
  expect(screen).toHavePathname('/sources');
  expect(textOf('source-row')).toMatch(/Lemon Squeezy.*Connected · synced just now/);
  expect(await totals()).toEqual(SHOP_TOTALS);
  expect([...phone.keychain.values()].join()).toContain(KEY);
  expect(await storedText()).not.toContain(KEY);

  await launch();
  expect(await totals()).toEqual(SHOP_TOTALS);
});

test('check 3: a wrong key shows the error inline and saves nothing', async () => {
  openShop();
  await onboard();
  const before = await storedText();
  await addSource('storefront', { secret: 'not-the-key', account: '51385' });
  expect(textOf('test-failure')).toBe('Credentials rejected. Unauthenticated.');
  expect(screen.getByTestId('field-secret')).toHaveDisplayValue('not-the-key');
  expect(phone.keychain.size).toBe(0);
  expect(await storedText()).toBe(before);

  await launch('/sources');
  expect(screen.queryByTestId('source-row')).toBeNull();
});

test('check 4: dollars and won add up at the cached rate', async () => {
  const won = { currency: 'KRW', currency_rate: '0.00072000' };
  phone.api = fakeLemonSqueezy([
    { id: '1', key: 'key-one', orders: [order('2027-01-06T08:00:00Z', 1999)] },
    { id: '2', key: 'key-two', orders: [order('2027-01-06T09:00:00Z', 5_500_000, won)] },
  ]);
  await onboard();
  await addSource('storefront', { secret: 'key-one', account: '1' });
  await addSource('storefront', { secret: 'key-two', account: '2' });

  const day = Object.keys(BUNDLED_RATES.rates)
    .filter((it) => it <= '2027-01-06')
    .sort()
    .pop();
  const wonPerDollar = BUNDLED_RATES.rates[day].KRW;
  expect(await storedText()).toContain(`"KRW":"${wonPerDollar}"`);
  const [today] = await totals();
  expect(today).toBe(`$${(19.99 + 55_000 / Number(wonPerDollar)).toFixed(2)}`);
});

test('check 5: the MRR and Subscribers cards match the source’s overview', async () => {
  const project = {
    id: 'proj1ab2c3d4',
    key: 'sk_secretKeyOfTheProject',
    metrics: { mrr: 1043.5, active_subscriptions: 1212, active_trials: 17 },
    churn: { '2026-12-10': { actives: 200, lost: 3 } },
  };
  phone.api = fakeRevenueCat([project]);
  await onboard();
  await addSource('subscriptionAnalytics', { secret: project.key, account: project.id });
  project.metrics.active_subscriptions = 1213;
  await press('tab-dashboard');
  await pullToRefresh();
  expect([textOf('total-mrr'), textOf('total-subscribers')]).toEqual(['$1,043.50', '1,213']);

  await press('source-part');
  const shown = ['mrr', 'subscribers', 'trials', 'churn'].map((name) => textOf(`source-${name}`));
  expect(shown).toEqual(['$1,043.50', '1,213', '17', '1.5%']);
});

test('check 6: offline, a refresh leaves the figures and says when they are from', async () => {
  const shop = await startWithShop();
  await press('tab-dashboard');
  shop.orders.push(order('2027-01-06T11:00:00Z', 500));
  phone.isOnline = false;
  phone.requests = [];
  await pullToRefresh();
  expect(textOf('updated')).toBe('Offline · updated 12:00');
  expect(await totals()).toEqual(SHOP_TOTALS);
  expect(phone.requests).toEqual([]);

  await setOnline(true);
  expect(textOf('total-today')).toBe('$24.99');
  expect(textOf('updated')).toBe('Updated just now');
});

test('check 7: deleting a connection removes its figures and its keychain item', async () => {
  const shop = openShop();
  const other = { id: '2', key: 'other-key', orders: [order('2027-01-06T09:00:00Z', 100)] };
  phone.api = fakeLemonSqueezy([shop, other]);
  await onboard();
  await addSource('storefront', { secret: KEY, account: shop.id, label: 'Going' });
  await addSource('storefront', { secret: other.key, account: other.id, label: 'Staying' });
  await pressText('Going');
  await press('delete-source');
  await press('confirm-cancel');
  expect(phone.keychain.size).toBe(2);

  await press('delete-source');
  await press('confirm-accept');
  expect(screen).toHavePathname('/sources');
  expect(within(screen.getByTestId('source-row')).getByText('Staying')).toBeOnTheScreen();
  expect(await totals()).toEqual(['$1.00', '$1.00', '$1.00']);
  expect([...phone.keychain.values()].map((item) => JSON.parse(item).value)).toEqual([other.key]);
  expect(await storedText()).not.toContain('Going');
});

test('check 11: 429 to every retry ends in an error, with the old figures', async () => {
  await startWithShop();
  await press('tab-dashboard');
  const times = [];
  phone.api = () => {
    times.push(Date.now());
    return json({ errors: [{ detail: 'Too Many Attempts.' }] }, 429);
  };
  await press('refresh');
  expect(textOf('source-part')).toContain('Syncing…');
  await wait(14_000);

  expect(times.map((time) => time - times[0])).toEqual([0, 2000, 6000, 14_000]);
  expect(textOf('source-part')).toContain('Error');
  expect(await totals()).toEqual(SHOP_TOTALS);
  await press('notice-failed');
  expect(textOf('source-error')).toMatch(/rate limit.*Too Many Attempts/);
});

test('check 12: Delete all data leaves the empty state and an empty keychain', async () => {
  await startWithShop();
  phone.keychain.set('connection.19', 'left by an earlier install');
  await press('tab-settings');
  await press('delete-all');
  await press('confirm-accept');
  expect(screen.getByText('No sources yet')).toBeOnTheScreen();
  expect(phone.keychain.size).toBe(0);
  expect(await storedText()).not.toContain('51385');

  await launch();
  expect(screen.getByText('No sources yet')).toBeOnTheScreen();
});
