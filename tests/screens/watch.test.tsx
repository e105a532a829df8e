import { act } from 'expo-router/testing-library';
import { defineTask } from 'expo-task-manager';

import { order } from '../fakes/lemon-squeezy';
import { buy, lastPublished, link, openFromSettings, startEntry } from './glance';
import { kill, phone, press, screen, setAppState, textOf, wait } from './harness';
import { SHOP_TOTALS, startWithShop } from './shop';

const MINUTE = 60_000;
const WORN = { support: 'known', isPaired: true, isAppInstalled: true, hasComplication: true };

const facts = () =>
  ['paired', 'installed', 'on-face', 'sent'].map(
    (it) => screen.queryByTestId(`watch-${it}`) && textOf(`watch-${it}`)
  );

async function changeStatus(changes) {
  link.status = { ...link.status, ...changes };
  await act(async () => link.emit('onStatusChange'));
  await wait();
}

async function startWithPremium() {
  const shop = await startWithShop();
  startEntry();
  await openFromSettings('watch');
  await buy();
  return shop;
}

test('the watch is locked until premium is bought, and then matches the Dashboard', async () => {
  await startWithShop();
  startEntry();
  await openFromSettings('watch');
  await setAppState('active');
  expect(textOf('watch-preview')).toContain('Unlock on iPhone');
  expect(textOf('complication-rectangular')).not.toContain('$');
  expect((await lastPublished()).watch).toMatchObject({ state: 'locked', frames: [] });

  await buy();
  expect(['today', 'month', 'last28'].map((it) => textOf(`watch-${it}`))).toEqual(SHOP_TOTALS);
  for (const family of ['circular', 'corner', 'inline', 'rectangular']) {
    expect(textOf(`complication-${family}`)).toContain('$19.99');
  }
  const [{ today, month, last28 }] = (await lastPublished()).watch.frames;
  expect([today.full, month.full, last28.full]).toEqual(SHOP_TOTALS);
});

test('a locked copy keeps its digest while the widgets get news', async () => {
  const shop = await startWithShop();
  startEntry();
  await setAppState('active');
  const first = await lastPublished();
  await wait(16 * MINUTE);
  shop.orders.push(order('2027-01-06T12:10:00Z', 1000));
  await act(async () => link.emit('onWatchRequest'));
  const second = await lastPublished();
  expect(second.watch.counter).toBeGreaterThan(first.watch.counter);
  expect(second.digest).toBe(first.digest);

  await openFromSettings('watch');
  await buy();
  expect((await lastPublished()).digest).not.toBe(first.digest);
});

test("the preview has the watch's order, with each reason under its own figure", async () => {
  await startWithPremium();
  const [today, month, last28] = SHOP_TOTALS;
  expect(textOf('watch-preview').replace(/\s/g, '')).toBe(
    `Today ${today} Updated 12:00 This month ${month} Last 28 days ${last28}
    MRR — No subscription source Further down`.replace(/\s/g, '')
  );
});

test('the status follows the system, and is unknown until it answers', async () => {
  link.status = { ...link.status, support: 'unknown' };
  await startWithShop();
  await openFromSettings('watch');
  expect(facts()).toEqual(['Unknown', 'Unknown', null, 'Never']);

  await changeStatus({ support: 'known', isPaired: true });
  expect(facts()).toEqual(['Yes', 'No', null, 'Never']);
  expect(screen.getByText(/^Install Creator Revenue/)).toBeTruthy();
  expect(screen.getByTestId('watch-send')).toBeDisabled();

  await changeStatus({ ...WORN, lastSentAt: Date.parse('2027-01-05T09:30Z') });
  expect(facts()).toEqual(['Yes', 'Yes', 'Yes', 'Jan 5, 09:30']);

  await changeStatus({ support: 'unsupported' });
  expect(textOf('watch-unsupported')).toContain('needs an iPhone');
});

test('Send now sends again, and tells of a failure', async () => {
  link.status = { ...WORN, lastSentAt: null };
  await startWithPremium();
  link.resend.mockRejectedValueOnce(new Error('Not activated'));
  await press('watch-send');
  expect(screen.getByText(/^Could not send/)).toBeTruthy();

  link.resend.mockImplementation(async () => (link.status = { ...WORN, lastSentAt: Date.now() }));
  await press('watch-send');
  expect(textOf('watch-sent')).toBe('12:00');
});

test('a request from the watch syncs what is due, and is answered at once', async () => {
  const shop = await startWithPremium();
  await wait(16 * MINUTE);
  shop.orders.push(order('2027-01-06T12:10:00Z', 1000));
  await act(async () => link.emit('onWatchRequest'));
  await wait();
  expect(link.published.at(-1).watch.frames[0]).toMatchObject({
    today: { full: '$29.99' },
    age: '12:16',
  });
});

test('a change of zone is published with no sync', async () => {
  await startWithPremium();
  await lastPublished();
  phone.timeZone = 'Pacific/Auckland';
  await wait(5000);
  expect((await lastPublished()).watch.frames[0]).toMatchObject({ day: '2027-01-07' });
});

test('a background run has published by the time that it ends', async () => {
  const shop = await startWithShop();
  kill();
  jest.setSystemTime(Date.now() + 60 * MINUTE);
  shop.orders.push(order('2027-01-06T12:10:00Z', 1000));
  const [, task] = defineTask.mock.calls[0];
  const ended = task().then(() => link.published.at(-1));
  await wait();
  expect((await ended).widgets.todayMinor).toBe(2999);
});

test('Delete all data reaches the watch and its preview', async () => {
  await startWithPremium();
  await press('back');
  await press('delete-all');
  await press('confirm-accept');
  expect(link.published.at(-1).watch).toMatchObject({ state: 'erased', frames: [] });
  await openFromSettings('watch');
  expect(textOf('watch-preview')).toContain('Data deleted');
});
