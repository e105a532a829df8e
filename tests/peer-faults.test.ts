import { describe, expect, test } from 'vitest';

import { formatClock } from '@/lib/calendar/format';
import { rangeOf } from '@/lib/calendar/periods';
import { formatMoney } from '@/lib/money/format';
import { describeSkipped } from '@/lib/overview/wording';
import { splitByDay, splitBySource } from '@/lib/totals/breakdown';

import { invoice, order } from './fakes/lemon-squeezy';
import { fakeTossPayments, payment, sale, transaction } from './fakes/toss-payments';
import { connectionsOf, openShop, sourcesOf } from './support/shop';
import { directTransport } from './support/transports';

const MORNING = '2027-01-06T09:00Z';

function shown(app, period = 'today') {
  const { totals, view } = app.overview();
  return totals[period].isKnown ? formatMoney(totals[period].minor, view.currency, 'en-US') : '—';
}

/** Today as the card, the chart's last point and the breakdown each have it. */
function todayEverywhere(app) {
  const { totals, earners, view } = app.overview();
  const [part] = splitBySource(earners, rangeOf('today', view.today), view);
  return [totals.today, splitByDay(earners, view)[27].figure, part.figure].map((it) => it.minor);
}

async function withStore(orders, options = {}) {
  const shop = await openShop({ orders: { 1: orders }, ...options });
  await shop.connect('1');
  return shop;
}

async function addGateway({ app, device }, payments) {
  const secret = 'live_sk_0123456789abcdef';
  device.transport = directTransport(fakeTossPayments([{ key: secret, payments }]));
  await app.addConnection('krGateway', { secret, accountRef: '', label: '' });
}

const ownRate = (from: string, rate: string) => ({ from, to: 'USD', rate, date: '2027-01-01' });

describe('faults reported against similar apps', () => {
  test('not every currency has two decimals', async () => {
    const shop = await withStore([order(MORNING, 1000)]);
    await addGateway(shop, [sale(MORNING, 15_000)]);
    await shop.app.saveOwnRate(ownRate('KRW', '0.00072'));
    expect(shown(shop.app)).toBe('$20.80');
  });

  test('currencies are never added without conversion', async () => {
    const { app } = await withStore([
      order(MORNING, 2000, { currency: 'EUR' }),
      order(MORNING, 1000),
    ]);
    expect([shown(app), app.overview().totals.notConverted]).toEqual(['$10.00', ['EUR']]);
    await app.saveOwnRate(ownRate('EUR', '1.10'));
    expect([shown(app), app.overview().totals.notConverted]).toEqual(['$32.00', []]);
  });

  test('the display currency does not follow the locale', async () => {
    const { app } = await withStore([order(MORNING, 4250, { currency: 'EUR' })]);
    await app.setDisplayCurrency('EUR');
    expect(shown(app)).toBe('€42.50');
  });

  test('all figures agree on a sale just after local midnight', async () => {
    const shop = await openShop({ now: '2027-01-06T12:00+09:00', timeZone: 'Asia/Seoul' });
    await shop.app.setDisplayCurrency('KRW');
    await addGateway(shop, [sale('2027-01-05T15:30Z', 10_000)]);
    expect(todayEverywhere(shop.app)).toEqual([10_000n, 10_000n, 10_000n]);
  });

  test('a refresh after the date has changed brings in the new day', async () => {
    const orders = [order('2027-01-05T09:00Z', 3000)];
    const { app, device } = await withStore(orders, { now: '2027-01-05T12:00Z' });
    device.now = Date.parse('2027-01-06T12:00Z');
    orders.push(order(MORNING, 800));
    await app.syncAll();
    expect([shown(app), shown(app, 'month')]).toEqual(['$8.00', '$38.00']);
  });

  test('past midnight, with no sync, the old day and month are not shown as current', async () => {
    const orders = [order('2027-01-31T09:00Z', 4000), order(MORNING, 86_000)];
    const { app, device } = await withStore(orders, { now: '2027-01-31T23:50Z' });
    expect([shown(app), shown(app, 'month')]).toEqual(['$40.00', '$900.00']);
    device.now = Date.parse('2027-02-01T00:10Z');
    expect([shown(app), shown(app, 'month')]).toEqual(['—', '—']);
    expect(formatClock(app.overview().updatedAt, 'UTC')).toBe('23:50');
  });

  test('rejected credentials leave the figure and its time in view', async () => {
    const { app, device, stores } = await withStore([order(MORNING, 1200)], { now: MORNING });
    device.now = Date.parse('2027-01-06T09:30Z');
    stores[0].key = 'replaced';
    await app.wake();
    expect([shown(app), formatClock(app.overview().updatedAt, 'UTC')]).toEqual(['$12.00', '09:00']);
    expect(connectionsOf(app)[0].lastError.kind).toBe('rejected');
  });

  test('a row that is not understood is never left out silently', async () => {
    const { app } = await withStore([order(MORNING, 1000), order(MORNING, 561, { status: 'new' })]);
    expect(shown(app)).toBe('$10.00');
    expect(describeSkipped(sourcesOf(app)[0].report)).toContain('1 row with an unknown status');
  });

  test('a failed renewal is not revenue', async () => {
    const { app, stores } = await withStore([]);
    stores[0].invoices = [invoice(MORNING, 900), invoice(MORNING, 900, { status: 'void' })];
    await app.syncAll();
    expect(shown(app)).toBe('$9.00');
  });

  test('an order counts when it is paid, in every figure alike', async () => {
    const shop = await openShop({ now: '2027-01-01T12:00Z' });
    const rows = [
      transaction('WAITING_FOR_DEPOSIT', '2026-12-31T09:00Z', 25),
      transaction('DONE', '2027-01-01T09:00Z', 25),
    ];
    await addGateway(shop, [payment(rows, { currency: 'USD' })]);
    expect(todayEverywhere(shop.app)).toEqual([2500n, 2500n, 2500n]);
    expect([shown(shop.app, 'month'), shown(shop.app, 'last28')]).toEqual(['$25.00', '$25.00']);
  });

  test.each([
    ['Pacific/Pago_Pago', '-11:00'],
    ['Pacific/Kiritimati', '+14:00'],
  ])('the month does not start a day early or late in %s', async (timeZone, offset) => {
    const orders = [
      order(`2026-12-31T23:59:59${offset}`, 1),
      order(`2027-01-01T00:00${offset}`, 500),
    ];
    expect(shown((await withStore(orders, { timeZone })).app, 'month')).toBe('$5.00');
  });

  test('revenue is not cut short at the first page', async () => {
    const { app } = await withStore(Array.from({ length: 250 }, () => order(MORNING, 100)));
    expect(shown(app)).toBe('$250.00');
  });
});
