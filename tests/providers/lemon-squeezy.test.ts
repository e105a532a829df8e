import { describe, expect, it } from 'vitest';

import { type FakeStore, fakeLemonSqueezy, invoice, order } from '../fakes/lemon-squeezy';
import { connectTo, type Setting, TODAY } from './connect-to';

const KEY = 'lemon-key-for-tests';

function connect(rows: Partial<FakeStore>, setting?: Setting) {
  const api = fakeLemonSqueezy([{ id: '42', key: KEY, ...rows }]);
  return connectTo('storefront', { secret: KEY, accountRef: '42' }, api, setting);
}

/** A minute apart, going back from 1 June 2026. */
function oldRows(make: typeof order, count: number) {
  const first = Date.parse('2026-06-01T00:00:00Z');
  return Array.from({ length: count }, (_, index) => {
    return make(new Date(first - index * 60_000).toISOString(), 100);
  });
}

describe('faults reported in other projects', () => {
  it('counts a first payment once, though order and invoice ids collide', async () => {
    const app = await connect({
      orders: [order(TODAY, 1000, { id: 7 })],
      invoices: [
        invoice(TODAY, 1000, { id: 6, billing_reason: 'initial' }),
        invoice(TODAY, 1000, { id: 7 }),
      ],
    });
    expect(app.total()).toBe(2000);
  });

  it.each(['partial_refund', 'paid'])('finds a partial refund on a %s order', async (status) => {
    const app = await connect({ orders: [order(TODAY, 5000, { status, refunded_amount: 1500 })] });
    expect(app.total()).toBe(3500);
  });

  it('converts each currency at our rate, not the provider’s', async () => {
    const orders = [
      order(TODAY, 1000),
      order(TODAY, 1000, { currency: 'GBP', currency_rate: '1.4' }),
    ];
    const rates = { base: 'USD', rates: { '2027-01-01': { GBP: '0.8' } } };
    expect((await connect({ orders }, { rates })).total()).toBe(2250);
  });

  it('reads won as hundredths', async () => {
    const won = { currency: 'KRW', currency_rate: '0.00070000', total_usd: 693 };
    const app = await connect({ orders: [order(TODAY, 990_000, won)] });
    expect(app.entries()).toEqual(['2027-01-06 sale 9900 KRW']);
  });

  it('reads past the first hundred orders, and only paid ones count', async () => {
    const paid = Array.from({ length: 101 }, () => order(TODAY, 100));
    const unpaid = ['pending', 'failed', 'fraudulent'].map((status) => {
      return order(TODAY, 100, { status, refunded_amount: 100 });
    });
    const app = await connect({ orders: [...paid, ...unpaid] });
    expect(app.total()).toBe(10_100);
    expect(app.source().report.skipped.status).toBe(0);
  });
});

describe('amounts', () => {
  it('books the dollar total where an amount is not hundredths, and says so', async () => {
    const yen = { currency: 'JPY', currency_rate: '0.0065', total_usd: 975 };
    const app = await connect({ orders: [order(TODAY, 1500, { ...yen, refunded_amount: 500 })] });
    expect(app.entries()).toEqual(['2027-01-06 refund -325 USD', '2027-01-06 sale 975 USD']);
    expect(app.source().report.warnings).toEqual([expect.stringContaining('US dollars')]);
  });

  it('keeps fractions of a cent until the total', async () => {
    const app = await connect({ orders: [order(TODAY, 100.4), order(TODAY, 100.4)] });
    expect(app.total()).toBe(201);
  });

  it('labels a test-mode store', async () => {
    const app = await connect({ orders: [order(TODAY, 100, { test_mode: true })] });
    expect(app.source().connection.mode).toBe('test');
  });

  it('skips one unreadable order, but fails where every order is', async () => {
    const orders = [order(TODAY, 100), order(TODAY, 200, { total: 'n/a' })];
    const app = await connect({ orders, invoices: [invoice(TODAY, 900)] });
    expect([app.total(), app.source().report.skipped.unreadable]).toEqual([1000, 1]);

    delete orders[0]!.attributes.total;
    await app.runtime.syncAll();
    expect([app.total(), app.source().connection.lastError?.kind]).toEqual([1000, 'badReply']);
  });

  it('counts a row once where a new sale shifts it to the next page', async () => {
    const orders = Array.from({ length: 150 }, (_, index) => {
      return order(new Date(Date.parse(TODAY) - index * 1000).toISOString(), 100);
    });
    const app = await connect({ orders });
    const usual = app.provider.answer;
    app.provider.answer = (request) => {
      const isSecondPage = request.url.searchParams.get('page[number]') === '2';
      if (isSecondPage) orders.push(order('2027-01-06T11:59:00Z', 700));
      return usual(request);
    };
    await app.runtime.syncAll();
    expect(app.total()).toBe(15_000);
  });
});

describe('running refund totals', () => {
  async function partlyRefunded() {
    const row = order('2026-12-20T10:00:00Z', 5000, {
      status: 'partial_refund',
      refunded_amount: 1000,
      updated_at: '2027-01-02T10:00:00Z',
    });
    const app = await connect({ orders: [row] });
    return { ...app, change: (fields: object) => Object.assign(row.attributes, fields) };
  }

  it('keeps each part on its own day', async () => {
    const app = await partlyRefunded();
    app.change({ refunded_amount: 2500, updated_at: '2027-01-07T10:00:00Z' });
    await app.syncAt('2027-01-07T12:00:00Z');
    const at = '2027-01-09T10:00:00Z';
    app.change({ status: 'refunded', refunded: true, refunded_amount: 5000, refunded_at: at });
    await app.syncAt('2027-01-09T12:00:00Z');
    expect(app.entries()).toEqual([
      '2026-12-20 sale 5000 USD',
      '2027-01-02 refund -1000 USD',
      '2027-01-07 refund -1500 USD',
      '2027-01-09 refund -2500 USD',
    ]);
  });

  it('books only the new part once the first has left the window', async () => {
    const app = await partlyRefunded();
    app.change({ refunded_amount: 1600, updated_at: '2027-05-01T10:00:00Z' });
    await app.syncAt('2027-05-01T12:00:00Z');
    expect(app.total()).toBe(-600);
  });

  it.each([1000, 5000])('does not book %i again when the order is edited', async (amount) => {
    const app = await partlyRefunded();
    app.change({ refunded_amount: amount });
    await app.syncAt('2027-01-06T13:00:00Z');
    await app.syncAt('2027-04-20T12:00:00Z');
    app.change({ updated_at: '2027-05-01T10:00:00Z' });
    await app.syncAt('2027-05-01T12:00:00Z');
    expect(app.total()).toBe(0);
  });

  it.each(['fraudulent', 'escrowed'])('drops the refund with a sale turned %s', async (status) => {
    const app = await partlyRefunded();
    app.change({ status });
    await app.runtime.syncAll();
    expect(app.entries()).toEqual([]);
  });

  it('takes the whole total where an older reply has no refunded amount', async () => {
    const refund = { refunded: true, refunded_at: TODAY, refunded_amount: undefined };
    const app = await connect({ orders: [order('2027-01-02T10:00:00Z', 900, refund)] });
    expect([app.total('today'), app.total()]).toEqual([-900, 0]);
  });
});

describe('refunds of old payments', () => {
  const refund = { status: 'refunded', refunded: true, refunded_at: TODAY, refunded_amount: 100 };

  it('pages back to an old order', async () => {
    const orders = oldRows(order, 1500);
    Object.assign(orders[1499]!.attributes, refund);
    const app = await connect({ orders });
    expect(app.entries()).toEqual(['2027-01-06 refund -100 USD']);
    expect(app.source().report.warnings).toEqual([]);
  });

  it('stops 20 pages past the window, and says how far it reached', async () => {
    const app = await connect({ orders: [order(TODAY, 500), ...oldRows(order, 2500)] });
    const pages = app.provider.requests.filter(({ url }) => url.pathname === '/v1/orders');
    expect([app.total(), pages.length]).toEqual([500, 21]);
    expect(app.source().report.warnings).toEqual([
      expect.stringContaining('reached back to orders of 30 May 2026'),
    ]);
  });

  it('finds a refunded renewal beyond that reach by the list’s filter', async () => {
    const invoices = oldRows(invoice, 2500);
    for (const index of [5, 2499]) Object.assign(invoices[index]!.attributes, refund);
    expect((await connect({ invoices })).entries()).toEqual(['2027-01-06 refund -200 USD']);
  });

  it('does not report an old row in an unknown currency as skipped', async () => {
    const long = { ...refund, currency: 'ZZZ', refunded_at: '2026-06-02T00:00:00Z' };
    const app = await connect({ orders: [order('2026-06-01T00:00:00Z', 100, long)] });
    expect(app.source().report.skipped.currency).toBe(0);
  });
});
