import { describe, expect, test } from 'vitest';

import { DAY } from '@/lib/calendar/instant';

import { adMobRow } from '../fakes/admob';
import { adSenseHeaders, adSenseRow } from '../fakes/adsense';
import { json } from '../fakes/fake-provider';
import { OTHER_PUB, PUB, REFRESH_TOKENS, REPORT } from '../fakes/google';
import { googleError } from '../fakes/google-token';
import { createWorld, errorOf, monthOf, sourcesOf, todayOf } from './world';

describe.each(['adNetwork', 'adsPlatform'] as const)('%s', (type) => {
  test.each([
    OTHER_PUB,
    `accounts/${OTHER_PUB}`,
    `ca-${OTHER_PUB}`,
    `ca-app-${OTHER_PUB}~1234567890`,
    `ca-app-${OTHER_PUB}/1234567890`,
    ` ${OTHER_PUB.toUpperCase()} `,
    OTHER_PUB.slice(4),
  ])('finds the account typed as “%s”', async (typed) => {
    const { accounts, connect, runtime } = await createWorld();
    accounts[type].push({ id: OTHER_PUB, days: { '2027-01-06': '9.00' } });
    expect((await connect(type, typed)).account.ref).toBe(OTHER_PUB);
    expect(todayOf(runtime)).toBe(900n);
  });

  test('refuses a publisher id that cannot be one, before any request', async () => {
    const { connect, requests } = await createWorld();
    await expect(connect(type, '../payments')).rejects.toMatchObject({ field: 'accountRef' });
    expect(requests).toEqual([]);
  });

  test('keeps its account when another becomes the first listed', async () => {
    const { accounts, connect, device, runtime } = await createWorld();
    await connect(type);
    accounts[type].unshift({ id: OTHER_PUB, days: { '2027-01-06': '9.00' } });
    device.now += DAY;
    await runtime.syncAll();
    expect(errorOf(runtime)).toBeNull();
    expect(monthOf(runtime)).toBe(500n);
  });

  test('makes one request in a later sync of the same day', async () => {
    const { connect, requests, runtime } = await createWorld();
    await connect(type);
    requests.length = 0;
    await runtime.syncAll();
    expect(requests.map(({ url }) => url.pathname)).toEqual([expect.stringContaining(REPORT)]);
  });

  test('follows a new zone and currency, and counts no day twice', async () => {
    const { accounts, connect, device, runtime } = await createWorld();
    await connect(type);
    Object.assign(accounts[type][0], { timeZone: 'Asia/Seoul', currency: 'EUR' });
    device.now += DAY;
    await runtime.syncAll();
    expect(sourcesOf(runtime)[0]).toMatchObject({
      connection: { account: { timeZone: 'Asia/Seoul', currency: 'EUR' } },
      history: { entries: [{ date: '2027-01-06', amountMinor: 500, currency: 'EUR' }] },
    });
  });

  test('counts a day ahead of the device toward tomorrow', async () => {
    const days = { '2027-01-06': '5.00', '2027-01-07': '2.00' };
    const { connect, runtime } = await createWorld(
      { timeZone: 'Asia/Seoul', days },
      { now: '2027-01-06T20:00:00Z' }
    );
    await connect(type);
    expect(runtime.overview().totals).toMatchObject({
      today: { minor: 500n },
      tomorrow: { minor: 200n },
    });
  });

  test('keeps fractions of a cent until the sum is rounded', async () => {
    const days = { '2027-01-04': '0.004999', '2027-01-05': '0.004999', '2027-01-06': '0.004999' };
    const { connect, runtime } = await createWorld({ days });
    await connect(type);
    expect([todayOf(runtime), monthOf(runtime)]).toEqual([0n, 1n]);
  });

  test('never guesses a zone', async () => {
    const { connect } = await createWorld({ timeZone: 'Mars/Olympus' });
    await expect(connect(type)).rejects.toMatchObject({ kind: 'badReply' });
  });

  test('shows warnings, without a token that they echo', async () => {
    const { accounts, connect, runtime, tokens } = await createWorld();
    await connect(type);
    const [accessToken] = tokens.accessTokens.keys();
    accounts[type][0].warnings = [`Data is late for ${accessToken} and ${REFRESH_TOKENS[type]}`];
    await runtime.syncAll();
    expect(sourcesOf(runtime)[0]?.report.warnings).toEqual([
      expect.stringMatching(/says: Data is late for \[hidden] and \[hidden]$/),
    ]);
    expect(todayOf(runtime)).toBe(500n);
  });

  test.each([
    ['rateLimitExceeded', 'rateLimited'],
    ['userRateLimitExceeded', 'rateLimited'],
    ['quotaExceeded', 'rateLimited'],
    ['ACCESS_TOKEN_SCOPE_INSUFFICIENT', 'signInAgain'],
    ['insufficientPermissions', 'signInAgain'],
    ['SERVICE_DISABLED', 'refused'],
    ['accessNotConfigured', 'refused'],
    ['noAdSenseAccount', 'rejected'],
  ])('reads a 403 for %s as %s, wherever the reason is', async (reason, kind) => {
    const { answers, connect } = await createWorld();
    for (const place of ['details', 'errors']) {
      const reply = googleError(403, 'PERMISSION_DENIED', 'Not now.', {
        [place]: [{}, { reason }],
      });
      for (const body of [reply.body, `[${reply.body}]`]) {
        answers[REPORT] = () => ({ ...reply, body });
        await expect(connect(type)).rejects.toMatchObject({
          kind,
          message: expect.stringContaining('Not now.'),
        });
      }
    }
  });
});

describe('AdMob', () => {
  const header = { header: {} };
  const footer = { footer: { matchingRowCount: '1' } };
  const row = adMobRow('20270106', '9000000');
  const dated = { dimensionValues: { DATE: { value: '20270106' } } };

  test('asks for the window and a day more, in the account’s zone and currency', async () => {
    const account = { timeZone: 'America/Los_Angeles', currency: 'KRW' };
    const { connect, sentTo } = await createWorld(account, { now: '2027-01-06T03:00:00Z' });
    await connect('adNetwork');
    expect(JSON.parse(sentTo(REPORT)[0]?.body ?? '').reportSpec).toMatchObject({
      dateRange: {
        startDate: { year: 2026, month: 11, day: 30 },
        endDate: { year: 2027, month: 1, day: 5 },
      },
      localizationSettings: { currencyCode: 'KRW' },
    });
  });

  test('takes a new zone from the report’s header at once', async () => {
    const { accounts, connect, runtime } = await createWorld({}, { now: '2027-01-06T20:00:00Z' });
    await connect('adNetwork');
    Object.assign(accounts.adNetwork[0], {
      timeZone: 'Asia/Seoul',
      days: { '2027-01-07': '2.00' },
    });
    await runtime.syncAll();
    expect(runtime.overview().totals.tomorrow.minor).toBe(200n);
  });

  test('takes dashes, counts a row with no metric as zero, and skips an unreadable one', async () => {
    const { answers, connect, runtime } = await createWorld();
    const odd = [
      adMobRow('2027-01-05', '1000000'),
      { row: dated },
      adMobRow('20271340', '1000000'),
    ];
    answers[REPORT] = () => json([header, row, ...odd, { novelty: {} }, footer]);
    await connect('adNetwork');
    expect(monthOf(runtime)).toBe(1000n);
    expect(sourcesOf(runtime)[0]?.report.skipped).toEqual({
      status: 0,
      currency: 0,
      unreadable: 1,
    });
  });

  test.each([
    ['one object', { ...header, ...row, ...footer }, 'badReply'],
    ['no parts', [], 'badReply'],
    ['no footer', [header, row], 'badReply'],
    ['rows under another name', [header, { line: row.row }, footer], 'badReply'],
    [
      'amounts under another name',
      [
        header,
        { row: { ...dated, metricValues: { ESTIMATED_EARNINGS: { decimal_value: '9' } } } },
        footer,
      ],
      'badReply',
    ],
    [
      'metrics under another name',
      [header, { row: { ...dated, metric_values: {} } }, footer],
      'badReply',
    ],
    ['an error of no known shape', [header, row, { error: 'oops' }, footer], 'badReply'],
    [
      'an error after its rows',
      [header, row, { error: { code: 500, message: 'Internal.' } }, footer],
      'unavailable',
    ],
  ])('keeps the old figures on a report with %s', async (_, body, kind) => {
    const { answers, connect, runtime } = await createWorld();
    await connect('adNetwork');
    answers[REPORT] = () => json(body);
    await runtime.syncAll();
    expect(errorOf(runtime)?.kind).toBe(kind);
    expect(todayOf(runtime)).toBe(500n);
  });
});

describe('AdSense', () => {
  const headers = adSenseHeaders('USD');
  const rows = [adSenseRow('2027-01-06', '9.00')];

  test('names every open account, across pages, where there are several', async () => {
    const { accounts, connect } = await createWorld();
    accounts.adsPlatform.push({ id: 'pub-3', state: 'CLOSED' }, { id: OTHER_PUB });
    await expect(connect('adsPlatform')).rejects.toMatchObject({
      field: 'accountRef',
      message: expect.stringContaining(`${PUB}, ${OTHER_PUB}.`),
    });
  });

  test('passes over a closed account, unless it is named', async () => {
    const { accounts, connect, runtime } = await createWorld();
    accounts.adsPlatform.unshift({ id: OTHER_PUB, state: 'CLOSED' });
    const open = await connect('adsPlatform');
    expect(open.account.ref).toBe(PUB);
    await runtime.deleteConnection(open.id);
    expect((await connect('adsPlatform', OTHER_PUB)).account.ref).toBe(OTHER_PUB);
  });

  test('finds its columns by name, and skips a row that it cannot read', async () => {
    const { answers, connect, runtime } = await createWorld();
    const turned = [
      adSenseRow('9.00', '2027-01-06'),
      adSenseRow('1.00', 'today'),
      adSenseRow('', '2027-01-05'),
    ];
    answers[REPORT] = () => json({ headers: [...headers].reverse(), rows: turned });
    await connect('adsPlatform');
    expect(monthOf(runtime)).toBe(900n);
    expect(sourcesOf(runtime)[0]?.report.skipped.unreadable).toBe(2);
  });

  test.each([
    ['nothing in it', {}],
    ['plain arrays for rows', { headers, rows: [['2027-01-06', '9.00']] }],
    [
      'another metric',
      { headers: [headers[0], { name: 'TOTAL_EARNINGS', currencyCode: 'USD' }], rows },
    ],
    ['no currency', { headers: [headers[0], { name: 'ESTIMATED_EARNINGS' }], rows }],
    ['fewer rows than matched', { headers, rows, totalMatchedRows: '2' }],
    ['a total but no rows', { headers, totals: { cells: [{}, { value: '9.00' }] } }],
  ])('keeps the old figures on a report with %s', async (_, body) => {
    const { answers, connect, runtime } = await createWorld();
    await connect('adsPlatform');
    answers[REPORT] = () => json(body);
    await runtime.syncAll();
    expect(errorOf(runtime)?.kind).toBe('badReply');
    expect(todayOf(runtime)).toBe(500n);
  });
});
