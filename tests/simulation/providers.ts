import type { Transport } from '@/lib/http/transport';

import { json } from '../fakes/fake-provider';
import { fakeLemonSqueezy, invoice, order } from '../fakes/lemon-squeezy';
import { fakeRevenueCat } from '../fakes/revenuecat';
import { directTransport } from '../support/transports';
import { DAY, nameOf, utcDay } from './model/calendar';
import { CURRENCIES } from './model/money';
import { type Account, CENTS_PER_SUBSCRIBER, type Payment } from './model/state';
import type { Random } from './random';

/** In every key, so that a leak of any is easy to find. */
export const SECRET_MARK = 'sk_hush';

export const OUTAGES = [401, 403, 429, 503, 'timeout', 'cutOff', 'wrongShape', 'halfway'] as const;

function toRow({ id, at, hundredths, currency, isPaid, refunded, refundedAt }: Payment, test) {
  const isFinal = refunded === hundredths;
  const changedAt = new Date(refunded ? refundedAt : at).toISOString();
  return (id % 3 ? order : invoice)(new Date(at).toISOString(), hundredths, {
    id,
    currency,
    status: !isPaid ? 'fraudulent' : isFinal ? 'refunded' : 'paid',
    refunded: isFinal,
    refunded_amount: refunded,
    refunded_at: isFinal ? changedAt : null,
    updated_at: changedAt,
    test_mode: test,
  });
}

function apiOf({ type, ref: id, payments, isTest, subscribers }: Account, key: string) {
  if (type === 'storefront') {
    const rows = payments.map((payment) => toRow(payment, isTest));
    const orders = rows.filter(({ attributes }) => !attributes.billing_reason);
    const invoices = rows.filter(({ attributes }) => attributes.billing_reason);
    return fakeLemonSqueezy([{ id, key, orders, invoices }]);
  }
  const revenue: Record<string, number> = {};
  for (const { at, hundredths } of payments.filter(({ isPaid }) => isPaid)) {
    const day = nameOf(utcDay(at));
    revenue[day] = (Math.round((revenue[day] ?? 0) * 100) + hundredths) / 100;
  }
  const mrr = (subscribers * CENTS_PER_SUBSCRIBER) / 100;
  const metrics = { mrr, active_subscriptions: subscribers };
  return fakeRevenueCat([{ id, key, revenue, metrics }]);
}

function account(type: Account['type'], ref: string, isTest = false): Account {
  const keys = [1, 2].map((count) => `${SECRET_MARK}_${ref}_${isTest ? 'test' : 'live'}_${count}`);
  return { type, ref, isTest, keys, payments: [], subscribers: 100 };
}

export type Providers = ReturnType<typeof createProviders>;

/** The accounts that a history can connect, behind the providers' fakes. */
export function createProviders(random: Random, now: number) {
  let ids = 0;
  const accounts = [
    account('storefront', '11'),
    account('storefront', '11', true),
    account('storefront', '22'),
    account('storefront', '33'),
    account('subscriptionAnalytics', 'projA'),
    account('subscriptionAnalytics', 'projB'),
  ];
  const outages = new Map<Account, (typeof OUTAGES)[number]>();
  const currencies = ['USD', random.pick(CURRENCIES), random.pick(['EUR', 'KRW'])];

  function sell({ type, payments }: Account, at: number) {
    const currency = type === 'storefront' ? random.pick(currencies) : 'USD';
    const hundredths = random.between(1, 50_000);
    const isPaid = !random.chance(0.1);
    payments.push({ id: (ids += 1), at, hundredths, currency, isPaid, refunded: 0, refundedAt: 0 });
  }

  /** Half go to an order that has had one, so that refunds come in parts. */
  function refund({ payments }: Account, at: number) {
    const open = payments.filter((it) => it.refunded < it.hundredths && it.at < at);
    const begun = open.filter((it) => it.refunded > 0);
    const payment = random.pick(begun.length > 0 && random.chance(0.5) ? begun : open);
    if (!payment) return;
    const left = payment.hundredths - payment.refunded;
    payment.refunded += random.chance(0.4) ? left : random.between(1, left);
    payment.refundedAt = at;
  }

  function trade(from: number, to: number) {
    const when = () => random.pick([from + 1, to, random.between(from + 1, to)]);
    for (const it of accounts) {
      for (let sales = random.between(0, to - from > DAY ? 3 : 1); sales > 0; sales -= 1) {
        sell(it, when());
      }
      if (it.type === 'storefront' && random.chance(0.5)) refund(it, when());
      it.subscribers = Math.max(1, it.subscribers + random.between(-3, 5));
    }
  }

  const transport: Transport = async (request) => {
    const key = request.headers.Authorization.replace('Bearer ', '');
    const owner = accounts.find(({ keys }) => keys.includes(key));
    const outage = owner ? outages.get(owner) : 401;
    const echo = json({ message: `Bad key ${key}`, errors: [{ detail: `Bad key ${key}` }] });
    if (outage === 'timeout') return outage;
    if (outage === 'cutOff') return { status: 200, headers: {}, body: '{"data":[' };
    if (outage === 'wrongShape') return { status: 200, headers: {}, body: '{}' };
    if (typeof outage === 'number') return { ...echo, headers: {}, status: outage };
    if (outage && /invoices|overview/.test(request.url))
      return { ...echo, headers: {}, status: 500 };
    return directTransport(apiOf(owner, key))(request);
  };

  for (const it of accounts) {
    for (const days of [1, 8, 30, 37, 60]) sell(it, now - random.between(0, days * DAY));
  }
  return { accounts, outages, trade, transport };
}
