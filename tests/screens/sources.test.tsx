import { act, fireEvent } from 'expo-router/testing-library';

import { runtime } from '@/lib/runtime/app-runtime';

import { fakeLemonSqueezy, order } from '../fakes/lemon-squeezy';
import {
  addSource,
  onboard,
  phone,
  press,
  pressText,
  screen,
  storedText,
  textOf,
  totals,
  type,
  wait,
} from './harness';
import { KEY, openShop, SHOP_TOTALS, startWithShop } from './shop';

/** What a screen reader hears with the field: its error, or else its help. */
function noteOf(field: string) {
  return screen.getByTestId(`field-${field}`).props.accessibilityHint;
}

async function closeSheet() {
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await wait();
}

test('a key pasted with spaces and a store ID typed with # both work', async () => {
  openShop();
  await onboard();
  await addSource('storefront', { secret: `  ${KEY}\r\n`, account: ' #51385 ' });
  expect(await totals()).toEqual(SHOP_TOTALS);
});

test('each mistake gets its message beside its field, and nothing is sent', async () => {
  await onboard();
  await addSource('storefront', { secret: '  ', account: 'my shop', label: 'x'.repeat(41) });
  expect(noteOf('secret')).toBe('Enter your API key.');
  expect(noteOf('account')).toMatch(/store ID is a number/);
  expect(noteOf('label')).toBe('Use at most 40 characters. This has 41.');
  expect(phone.requests).toEqual([]);
});

test('a duplicate store, and a duplicate key, are refused', async () => {
  await startWithShop();
  await addSource('storefront', { secret: 'another-key', account: '#51385' });
  expect(noteOf('account')).toBe('This account is already connected as “Lemon Squeezy”.');
  await type('field-account', '7');
  await type('field-secret', KEY);
  await press('test-connection');
  expect(noteOf('secret')).toMatch(/^This key is already connected/);
});

test('a 21st connection is refused', async () => {
  const stores = Array.from({ length: 21 }, (_, n) => ({ id: `${n + 1}`, key: `key-${n + 1}` }));
  phone.api = fakeLemonSqueezy(stores);
  await onboard();
  for (const { id, key } of stores.slice(0, 20)) {
    await act(() =>
      runtime.addConnection('storefront', { secret: key, accountRef: id, label: '' })
    );
  }
  await addSource('storefront', { secret: 'key-21', account: '21' });
  expect(noteOf('secret')).toMatch(/20 sources, which is the limit/);
  expect(phone.keychain.size).toBe(20);
});

test('closing a form asks before it loses typed text', async () => {
  await onboard();
  await addSource('storefront', { secret: 'half a key' });
  await closeSheet();
  await pressText('Keep editing');
  expect(screen.getByTestId('field-secret')).toHaveDisplayValue('half a key');
  await closeSheet();
  await pressText('Discard');
  expect(screen).toHavePathname('/sources');
});

test('Source detail syncs, renames, disables and enables', async () => {
  const shop = await startWithShop();
  await press('source-row');
  shop.orders.push(order('2027-01-06T11:00:00Z', 1));
  await press('sync-now');
  expect(textOf('source-today')).toBe('$20.00');

  phone.requests = [];
  await press('edit-source');
  await type('field-label', '<b>Fonts</b>');
  await pressText('Save');
  expect(screen.getByRole('heading', { name: '<b>Fonts</b>' })).toBeOnTheScreen();
  expect(phone.requests).toEqual([]);

  await press('toggle-source');
  await press('back');
  expect(textOf('source-row')).toContain('Disabled');
  expect(await totals()).toEqual(['—', '—', '—']);
  await press('refresh');
  expect(phone.requests).toEqual([]);

  await press('notice-disabled');
  await press('toggle-source');
  await press('back');
  expect(await totals()).toEqual(['$20.00', '$54.00', '$154.00']);
});

test('a rejected key leads from the Dashboard to its cure', async () => {
  const shop = await startWithShop();
  shop.key = 'a-new-key';
  await press('tab-dashboard');
  await press('refresh');
  expect(await totals()).toEqual(SHOP_TOTALS);
  await press('notice-failed');
  expect(textOf('source-error')).toBe('Credentials rejected. Unauthenticated.');
  await press('source-cure');
  await type('field-secret', 'a-new-key');
  await press('test-connection');
  expect(screen.queryByTestId('source-error')).toBeNull();
  expect([...phone.keychain.values()].join()).not.toContain(KEY);
});

test('Source detail shows each currency, refunds apart, the rate and skipped rows', async () => {
  const shop = openShop();
  const euros = { currency: 'EUR', currency_rate: '1.10000000' };
  shop.orders.push(
    order('2027-01-03T08:00:00Z', 5000, { ...euros, refunded_amount: 1500 }),
    order('2027-01-04T08:00:00Z', 999, { status: 'on_hold' })
  );
  await onboard();
  await addSource('storefront', { secret: KEY, account: shop.id });
  await press('source-row');
  expect(textOf('statement-USD')).toMatch(/Earned\$153\.99Total\$153\.99$/);
  expect(textOf('statement-EUR')).toMatch(
    /Earned€50\.00Refunds-€15\.00Total€35\.00In USD\$\d+\.\d\d1 EUR = 1\.\d+ USDBuilt-in table · \w+ \d+, 202\d/
  );
  expect(screen.getByText(/1 row with an unknown status/)).toBeOnTheScreen();
  expect(screen.getByText(/including tax, before fees/)).toBeOnTheScreen();
});

test('sample data is labelled, fails on demand, and goes with one tap', async () => {
  phone.isOnline = false;
  await onboard();
  await press('sample-data');
  expect(screen.getByText('Sample data')).toBeOnTheScreen();
  expect(screen.getAllByTestId('source-part')).toHaveLength(6);
  expect(textOf('total-subscribers')).toBe('648');

  phone.isOnline = true;
  await pressText('Icon packs');
  await press('fail-401');
  expect(textOf('source-error')).toMatch(/^Credentials rejected/);
  await press('back');
  await press('clear-sample-data');
  expect(screen.getByText('No sources yet')).toBeOnTheScreen();
  expect(phone.requests).toEqual([]);
});

test('the first real source clears the sample data', async () => {
  openShop();
  await onboard();
  await press('sample-data');
  await addSource('storefront', { secret: KEY, account: '51385' });
  expect(screen.getAllByTestId('source-row')).toHaveLength(1);
  expect(await totals()).toEqual(SHOP_TOTALS);
  expect(screen.queryByText('Sample data')).toBeNull();
});

test('a key that was rejected is tested again once its cause is gone', async () => {
  const shop = await startWithShop();
  await press('source-row');
  shop.key = 'paused';
  await press('sync-now');
  shop.key = KEY;
  await press('source-cure');
  await pressText('Test connection');
  expect(screen.queryByTestId('source-error')).toBeNull();
});

test('credentials for another account ask before they cost history', async () => {
  const shop = await startWithShop();
  const other = { id: '2', key: 'other-key', orders: [order('2027-02-01T09:00:00Z', 100)] };
  phone.api = fakeLemonSqueezy([shop, other]);
  jest.setSystemTime(new Date('2027-02-01T12:00:00Z'));
  await press('source-row');
  await press('edit-source');
  await type('field-secret', other.key);
  await type('field-account', other.id);
  await press('test-connection');
  await press('confirm-cancel');
  expect(await storedText()).toContain('51385');
  expect([...phone.keychain.values()].join()).not.toContain(other.key);

  await press('test-connection');
  await press('confirm-accept');
  expect(textOf('source-28d')).toBe('$1.00');
  expect(await storedText()).not.toContain('51385');
});

test('a double tap opens one screen', async () => {
  await startWithShop();
  const row = screen.getByTestId('source-row');
  await act(async () => [row, row].forEach((it) => fireEvent.press(it)));
  await press('back');
  expect(screen).toHavePathname('/sources');
});
