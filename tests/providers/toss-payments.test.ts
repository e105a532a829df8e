import { describe, expect, it } from 'vitest';

import {
  type FakePayment,
  fakeTossPayments,
  payment,
  sale,
  tossError,
  transaction,
} from '../fakes/toss-payments';
import { json } from '../fakes/fake-provider';
import { connectTo, type Setting, TODAY } from './connect-to';

const KEY = 'live_sk_forTestsOnly';
const YESTERDAY = '2027-01-05T03:00:00Z';
const EARLIER = '2027-01-04T03:00:00Z';

function connect(payments: FakePayment[], setting?: Setting, key = KEY) {
  const api = fakeTossPayments([{ key, payments }]);
  return connectTo('krGateway', { secret: key }, api, { currency: 'KRW', ...setting });
}

function refunded(amount: number, cancel?: Record<string, unknown>) {
  return payment([
    transaction('DONE', YESTERDAY, 30_000),
    transaction('PARTIAL_CANCELED', TODAY, amount, cancel),
  ]);
}

const isLookUp = ({ url }: { url: URL }) => url.pathname.startsWith('/v1/payments/');

describe('faults reported in other projects', () => {
  it('does not take an unpaid virtual account for a refund', async () => {
    const unpaid = payment([
      transaction('WAITING_FOR_DEPOSIT', YESTERDAY, 0),
      transaction('CANCELED', TODAY, 20_000),
    ]);
    expect((await connect([sale(TODAY, 50_000), unpaid])).total()).toBe(50_000);
  });

  it('keeps the saved total where the second page is refused', async () => {
    const payments = [sale(TODAY, 90_000)];
    const app = await connect(payments);
    payments.splice(0, 1, ...Array.from({ length: 5000 }, () => sale(TODAY, 12)));
    const usual = app.provider.answer;
    app.provider.answer = (request) =>
      request.url.searchParams.has('startingAfter')
        ? tossError(400, 'INVALID_TRANSACTION_KEY', 'Invalid transaction key')
        : usual(request);
    await app.runtime.syncAll();
    expect(app.total()).toBe(90_000);
    expect(app.source().connection.lastError).toMatchObject({
      kind: 'refused',
      message: expect.stringMatching(/^Toss Payments refused.*Invalid transaction key/),
    });
  });

  it('has today’s figure while settlements are empty', async () => {
    const rows = [
      transaction('DONE', TODAY, 30_000),
      transaction('PARTIAL_CANCELED', TODAY, 10_000),
    ];
    expect((await connect([payment(rows)])).total('today')).toBe(20_000);
  });

  it('scales each currency by its own exponent', async () => {
    const app = await connect([
      sale(TODAY, 9900),
      sale(TODAY, 19.99, { currency: 'USD' }),
      sale(YESTERDAY, 726_240_000, { currency: 'MUSD' }),
    ]);
    expect(app.entries()).toEqual([
      '2027-01-05 sale 72624 USD',
      '2027-01-06 sale 1999 USD',
      '2027-01-06 sale 9900 KRW',
    ]);
  });
});

describe('refunds', () => {
  it('takes the part from the payment, where the row gives the whole', async () => {
    const app = await connect([refunded(30_000, { cancelAmount: 10_000 })]);
    expect([app.total('today'), app.total()]).toEqual([-10_000, 20_000]);
  });

  it('looks a payment up once, and books only its cancels in the window', async () => {
    const app = await connect([
      payment([
        transaction('DONE', '2026-10-01T03:00:00Z', 30_000),
        transaction('PARTIAL_CANCELED', '2026-10-02T03:00:00Z', 1000),
        transaction('PARTIAL_CANCELED', YESTERDAY, 2000),
        transaction('PARTIAL_CANCELED', TODAY, 27_000),
      ]),
    ]);
    expect(app.entries()).toEqual(['2027-01-05 refund -2000 KRW', '2027-01-06 refund -27000 KRW']);
    expect(app.provider.requests.filter(isLookUp)).toHaveLength(1);
  });

  it.each([
    [undefined, 20_000, 0],
    ['IN_PROGRESS', 30_000, 0],
    ['DISPUTED', 30_000, 1],
  ])('with cancelStatus %s, totals %i and skips %i', async (cancelStatus, total, skipped) => {
    const app = await connect([refunded(10_000, { cancelStatus })]);
    expect([app.total(), app.source().report.skipped.status]).toEqual([total, skipped]);
  });

  it('counts a cancel row as skipped where its payment lists no cancel', async () => {
    const app = await connect([refunded(10_000)]);
    const usual = app.provider.answer;
    app.provider.answer = (request) =>
      isLookUp(request) ? json({ approvedAt: YESTERDAY, cancels: null }) : usual(request);
    await app.runtime.syncAll();
    expect([app.total(), app.source().report.skipped.unreadable]).toEqual([30_000, 1]);
  });

  it.each([
    ['rateLimited', tossError(403, 'FORBIDDEN_CONSECUTIVE_REQUEST', 'Too many')],
    ['refused', tossError(404, 'NOT_FOUND_PAYMENT', 'No such payment')],
    ['badReply', json({ cancels: [] })],
  ])('never saves a sale without its refund when the look-up is %s', async (kind, reply) => {
    const app = await connect([refunded(10_000)]);
    const usual = app.provider.answer;
    app.provider.answer = (request) => (isLookUp(request) ? reply : usual(request));
    await app.runtime.syncAll();
    expect([app.total(), app.source().connection.lastError?.kind]).toEqual([20_000, kind]);
  });

  it('looks up three payments at a time', async () => {
    const app = await connect(Array.from({ length: 20 }, () => refunded(10_000)));
    const usual = app.provider.answer;
    let [open, most] = [0, 0];
    app.provider.answer = async (request) => {
      most = Math.max(most, (open += 1));
      await new Promise(setImmediate);
      open -= 1;
      return usual(request);
    };
    await app.runtime.syncAll();
    expect([most, app.total()]).toEqual([3, 400_000]);
  });
});

describe('a deposit that bounced', () => {
  const bounced = () => [
    transaction('WAITING_FOR_DEPOSIT', '2027-01-03T03:00:00Z', 0),
    transaction('DONE', EARLIER, 20_000),
    transaction('WAITING_FOR_DEPOSIT', YESTERDAY, 0),
  ];

  it('is no sale', async () => {
    expect((await connect([payment(bounced())])).entries()).toEqual([]);
  });

  it('counts once when it is paid again', async () => {
    const app = await connect([payment([...bounced(), transaction('DONE', TODAY, 20_000)])]);
    expect(app.entries()).toEqual(['2027-01-06 sale 20000 KRW']);
  });

  it('is no refund when the order is then cancelled', async () => {
    const app = await connect([payment([...bounced(), transaction('CANCELED', TODAY, 20_000)])]);
    expect(app.entries()).toEqual([]);
  });
});

describe('the account', () => {
  it('is labelled as test data for a test key', async () => {
    const app = await connect([], {}, 'test_gsk_forTestsOnly');
    expect(app.source().connection.mode).toBe('test');
  });

  it('is named by the first rows, and stays through a quiet month', async () => {
    const payments: FakePayment[] = [];
    const app = await connect(payments);
    expect(app.source().connection.account.ref).toBe('');
    payments.push(sale(TODAY, 1000));
    await app.runtime.syncAll();
    await app.syncAt('2027-04-01T00:00:00Z');
    expect(app.source().connection.account.ref).toBe('demoshop');
  });

  it('stays the same for a key with several merchants, which all count', async () => {
    const payments = [sale(TODAY, 1000, { mId: 'shop_b' })];
    const app = await connect(payments);
    payments.push(sale(TODAY, 500, { mId: 'shop_a' }));
    await app.runtime.syncAll();
    expect([app.source().connection.account.ref, app.total()]).toEqual(['shop_b', 1500]);
    expect(app.source().report.warnings).toEqual([expect.stringContaining('(shop_a, shop_b)')]);
  });

  it('cannot be connected again with its other key', async () => {
    const payments = [sale(TODAY, 1000)];
    const app = await connect(payments);
    const draft = { secret: 'live_gsk_forTestsOnly', accountRef: '', label: '' };
    app.provider.answer = fakeTossPayments([{ key: draft.secret, payments }]);
    await expect(app.runtime.addConnection('krGateway', draft)).rejects.toThrow(/already/);
  });
});

it('asks in Korean time, from a day early to the end of today, and waits over a minute', async () => {
  const app = await connect([], { now: '2027-01-06T16:00:00Z' });
  expect(Object.fromEntries(app.provider.requests[0]!.url.searchParams)).toEqual({
    startDate: '2026-12-01T00:00:00',
    endDate: '2027-01-07T23:59:59',
    limit: '5000',
  });
  const { transport } = app.device;
  const timeouts: number[] = [];
  app.device.transport = (request) => (timeouts.push(request.timeoutMs), transport(request));
  await app.runtime.syncAll();
  expect(timeouts).toEqual([70_000]);
});

it('takes INVALID_API_KEY for a rejected key, though it comes as a 400', async () => {
  const api = () => tossError(400, 'INVALID_API_KEY', 'Wrong secret key');
  await expect(connectTo('krGateway', { secret: KEY }, api)).rejects.toThrow(
    'Credentials rejected. Wrong secret key.'
  );
});
