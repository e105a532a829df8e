import { describe, expect, it } from 'vitest';

import { SOURCE_TYPES } from '@/lib/sources/kit/adapter';

import { connected, LAST_MONTH, NAMED_SUBJECTS, THIS_MONTH, TODAY, usd } from './connected';
import { SUBJECTS } from './subjects';

const NO_SKIPS = { status: 0, currency: 0, unreadable: 0 };

/** Adds a field to every object in a reply, except those that are keyed by id. */
function withUnknownFields(_key: string, value: unknown) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  if (!isObject || Object.keys(value).every((key) => /^\d+$/.test(key))) return value;
  return { ...value, added_later: { amount: 999, total: [999] } };
}

it('has a subject for every source type', () => {
  expect(SUBJECTS.map(({ type }) => type).sort()).toEqual([...SOURCE_TYPES].sort());
});

describe.each(NAMED_SUBJECTS)('%s', (_name, subject) => {
  const { paging, supports } = subject;
  const usual = [usd(TODAY, 19.99), usd(THIS_MONTH, 0.07), usd(LAST_MONTH, 1234.56)];

  it('shows zero for an empty account', async () => {
    const app = await connected(subject, []);
    expect(app.figures()).toEqual([0, 0, 0]);
    expect(app.source().report).toMatchObject({ skipped: NO_SKIPS, warnings: [] });
  });

  it('totals to the cent, and keeps the secret out of storage', async () => {
    const app = await connected(subject, usual);
    expect(app.figures()).toEqual([1999, 2006, 125462]);
    expect(app.source().connection.mode).toBe('live');
    app.expectNoSecret();
  });

  it('counts nothing twice on a second sync, and follows a correction', async () => {
    const app = await connected(subject, usual);
    await app.runtime.syncAll();
    expect(app.figures()).toEqual([1999, 2006, 125462]);
    app.setEarnings([usd(TODAY, 5)]);
    await app.runtime.syncAll();
    expect(app.figures()).toEqual([500, 500, 500]);
  });

  if (paging) {
    it.each([
      ['exactly one page', paging.size],
      ['several pages', 2 * paging.size + 1],
    ])('reads %s', async (_what, count) => {
      const at = (index: number) => new Date(Date.parse(TODAY) - index * 1000).toISOString();
      const earnings = Array.from({ length: count }, (_, index) => usd(at(index), 1.01));
      const app = await connected(subject, earnings);
      expect(app.figures()[0]).toBe(count * 101);
    });
  }

  if (supports.refunds) {
    it('takes a refund off the day that it happens', async () => {
      const app = await connected(subject, [
        usd(LAST_MONTH, 50, { refund: { at: TODAY, amount: 15 } }),
        usd(LAST_MONTH, 20, { refund: { at: THIS_MONTH, amount: 20 } }),
      ]);
      expect(app.figures()).toEqual([-1500, -3500, 3500]);
    });

    it('books the refund of a sale from before the window, once', async () => {
      const old = usd('2026-09-01T12:00:00Z', 80, { refund: { at: TODAY, amount: 80 } });
      const app = await connected(subject, [old]);
      await app.runtime.syncAll();
      expect(app.figures()).toEqual([-8000, -8000, -8000]);
    });
  }

  it('keeps a zero-decimal currency in whole units', async () => {
    const app = await connected(subject, [{ at: TODAY, amount: 9900, currency: 'JPY' }]);
    await app.runtime.setDisplayCurrency('JPY');
    expect(app.source().history.entries).toMatchObject([{ amountMinor: 9900, currency: 'JPY' }]);
    expect(app.figures()).toEqual([9900, 9900, 9900]);
  });

  it('ignores fields that it does not know', async () => {
    const app = await connected(subject, []);
    app.setEarnings(usual);
    app.meddle(async (_request, send) => {
      const reply = await send();
      return { ...reply, body: JSON.stringify(JSON.parse(reply.body, withUnknownFields)) };
    });
    await app.runtime.syncAll();
    expect(app.figures()).toEqual([1999, 2006, 125462]);
    expect(app.source().report.skipped).toEqual(NO_SKIPS);
  });

  if (supports.statuses) {
    it('leaves out a row with an unknown status, and counts it', async () => {
      const app = await connected(subject, [
        usd(TODAY, 3),
        usd(TODAY, 9, { hasUnknownStatus: true }),
      ]);
      expect(app.figures()).toEqual([300, 300, 300]);
      expect(app.source().report.skipped).toEqual({ ...NO_SKIPS, status: 1 });
    });
  }

  if (supports.rowCurrencies) {
    it('leaves out a row in an unknown currency, and counts it', async () => {
      const app = await connected(subject, [usd(TODAY, 3), usd(TODAY, 9, { currency: 'ZZZ' })]);
      expect(app.figures()).toEqual([300, 300, 300]);
      expect(app.source().report.skipped).toEqual({ ...NO_SKIPS, currency: 1 });
    });

    it('never adds one currency to another unconverted', async () => {
      const app = await connected(subject, [usd(TODAY, 3), usd(TODAY, 9, { currency: 'GBP' })]);
      expect(app.figures()).toEqual([300, 300, 300]);
      expect(app.runtime.overview().totals.notConverted).toEqual(['GBP']);
    });
  } else {
    it('fails on a report in an unknown currency, and keeps the old figures', async () => {
      const app = await connected(subject, [usd(TODAY, 3)]);
      app.setEarnings([usd(TODAY, 9, { currency: 'ZZZ' })]);
      await app.runtime.syncAll();
      expect(app.error()?.kind).toBe('badReply');
      expect(app.figures()).toEqual([300, 300, 300]);
    });
  }
});
