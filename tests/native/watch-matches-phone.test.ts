import { expect, test } from 'vitest';

import { buyPremium } from '@/lib/billing/premium';
import { shiftDay } from '@/lib/calendar/day';
import { DAY, HOUR } from '@/lib/calendar/instant';
import { dayAt, dayStart } from '@/lib/calendar/zone';
import { formatMoney } from '@/lib/money/format';
import { caveatOf, DASH, figureText, PERIOD_TITLES } from '@/lib/overview/wording';
import { accessoryOf } from '@/lib/snapshot/accessory';
import { WATCH_MESSAGES, widgetMessage } from '@/lib/snapshot/captions';
import { followChanges } from '@/lib/snapshot/follow-changes';
import { pickFrame } from '@/lib/snapshot/pick-frame';
import { createPublisher } from '@/lib/snapshot/publisher';
import { DAYS_AHEAD, STALE_AFTER } from '@/lib/snapshot/snapshot';

import { order } from '../fakes/lemon-squeezy';
import { seededRandom } from '../simulation/random';
import { AWKWARD_ZONES } from '../support/property';
import { openShop } from '../support/shop';
import { withSwift } from './run';

/** The app with its real publisher. `publish` gives what the native module was handed. */
async function openPhone(options = {}, locale = 'en-US') {
  const shop = await openShop(options);
  const { app, device } = shop;
  let handed;
  async function deliver(forWidgets, forWatch) {
    handed = { widgetJson: JSON.stringify(forWidgets), watchJson: JSON.stringify(forWatch) };
  }
  const publisher = createPublisher(app, deliver, () => locale);
  return {
    ...shop,
    publisher,
    buy: () => buyPremium(app.core, { purchase: async () => 'purchased' }),
    async publish(moments = [device.now]) {
      await publisher.publish({ exactAge: true });
      return { ...handed, publishedAt: device.now, moments };
    },
  };
}

/** For each case and each of its moments, what the compiled Swift shows on every surface. */
async function shownBySwift(cases) {
  return JSON.parse(await withSwift(['.build/debug/show-snapshots'], JSON.stringify(cases)));
}

function dashboardOf(app, locale = 'en-US') {
  const { totals, view } = app.overview();
  const { isKnown, mrr } = totals.recurring;
  return [
    ...['today', 'month', 'last28'].map((period) => [
      PERIOD_TITLES[period],
      figureText(totals[period], view.currency, locale),
      caveatOf(totals[period]) ?? '',
    ]),
    ['MRR', isKnown ? formatMoney(mrr.minor, view.currency, locale) : DASH, expect.any(String)],
  ];
}

test('acceptance check 10: Today and Month on the watch match the phone', async () => {
  const orders = { 1: [order('2027-01-06T09:00Z', 1999), order('2027-01-02T09:00Z', 120_000)] };
  const phone = await openPhone({ orders });
  await phone.connect('1');
  await phone.buy();
  phone.stores[0].orders.push(order('2027-01-06T11:00Z', 501));
  await phone.app.syncAll();

  const [[{ watch, complication }]] = await shownBySwift([await phone.publish()]);
  expect(watch.figures).toEqual(dashboardOf(phone.app));
  expect(watch.figures.slice(0, 2)).toEqual([
    ['Today', '$25.00', ''],
    ['This month', '$1,225.00', ''],
  ]);
  expect(complication).toEqual(watch);
});

test("acceptance check 8, and each state in the words of the phone's previews", async () => {
  const phone = await openPhone();
  await phone.connect('1');
  const free = await phone.publish();
  await phone.buy();
  const bought = await phone.publish();
  const empty = await openPhone();
  await empty.buy();
  const noSources = await empty.publish();
  const follower = followChanges(phone.app.core, phone.publisher);
  await phone.app.deleteAllData();
  follower.stop();
  const erased = await phone.publish();

  const cases = [free, bought, noSources, erased];
  const shown = (await shownBySwift(cases)).flat();
  const gist = (surface) => shown.map((it) => it[surface].title ?? it[surface].figures[0][1]);
  expect(gist('small')).toEqual(['$10.00', '$10.00', 'No sources yet', 'Data deleted']);
  expect(gist('large').slice(0, 3)).toEqual(['Premium', '$10.00', 'No sources yet']);
  expect(gist('watch')).toEqual(['Unlock on iPhone', '$10.00', 'No sources yet', 'Data deleted']);
  for (const index of [0, 2, 3]) {
    const { watchJson, widgetJson } = cases[index];
    expect(WATCH_MESSAGES[JSON.parse(watchJson).state]).toMatchObject(shown[index].watch);
    expect(widgetMessage('large', JSON.parse(widgetJson))).toMatchObject(shown[index].large);
  }
});

// Month ends, a leap day, and days on which one of the zones changes its clocks.
const TURNS = [
  '2027-01-01',
  '2027-02-01',
  '2028-03-01',
  '2027-03-14',
  '2027-03-28',
  '2027-04-04',
  '2027-09-05',
  '2027-10-03',
  '2027-10-31',
  '2027-11-07',
];
const RATES = { base: 'USD', rates: { '2026-01-01': { EUR: '0.8571', KRW: '1358.19' } } };

async function seededCase(seed: number) {
  const { between, chance, pick } = seededRandom(seed);
  const timeZone = pick(AWKWARD_ZONES);
  const locale = pick(['en-US', 'de-DE', 'ko-KR', 'ar-EG']);
  const start = Date.parse(pick(TURNS)) + between(-5 * DAY, DAY);
  const sales = () =>
    Array.from({ length: between(1, 6) }, () => {
      const at = new Date(start - between(0, pick([DAY, 33 * DAY]))).toISOString();
      return order(at, between(1, pick([10_000, 900_000_000_000])));
    });
  const now = new Date(start).toISOString();
  const options = { now, timeZone, rates: RATES, orders: { 1: sales(), 2: sales() } };
  const { app, device, ...phone } = await openPhone(options, locale);

  await app.setDisplayCurrency(pick(['USD', 'EUR', 'KRW', 'KRW', 'GBP']));
  await phone.buy();
  if (chance(0.03)) await app.addSamples();
  else {
    await phone.connect('1');
    // The first store may now be a day behind, which makes a figure incomplete.
    device.now += between(0, 20 * HOUR);
    if (chance(0.5)) await phone.connect('2');
  }

  const today = dayAt(device.now, timeZone);
  const midnight = (days: number) => dayStart(shiftDay(today, days), timeZone);
  const edges = [1, between(2, DAYS_AHEAD), DAYS_AHEAD + 1].map(midnight);
  const moments = [
    device.now,
    device.now + between(0, 10 * DAY),
    ...[...edges, app.overview().updatedAt + STALE_AFTER].flatMap((edge) => [edge - 1, edge]),
  ].filter((moment) => moment >= device.now);
  const given = await phone.publish(moments);
  const snapshot = JSON.parse(given.watchJson);

  const expected = moments.map((moment) => {
    device.now = moment;
    const isPastTheEnd = moment >= midnight(DAYS_AHEAD + 1);
    const dashboard = dashboardOf(app, locale);
    const frame = pickFrame(snapshot, moment);
    const preview = accessoryOf(snapshot, frame, null);
    const picture = {
      figures: isPastTheEnd ? dashboard.map(([title]) => [title, DASH, 'Out of date']) : dashboard,
      shortToday: frame.today.short,
      heading: preview.heading,
      spokenToday: preview.spoken,
      knownDays: frame.sparkline.points.filter((point) => point !== null).length,
    };
    return { watch: picture, complication: picture, small: picture, large: picture };
  });
  return { given, expected };
}

test('1,000 seeded snapshots match the Dashboard across midnights and clock changes', async () => {
  const cases = [];
  for (let seed = 1; seed <= 1000; seed += 1) cases.push(await seededCase(seed));
  const shown = await shownBySwift(cases.map(({ given }) => given));
  cases.forEach(({ expected }, index) => {
    expect(shown[index], `seed ${index + 1}`).toEqual(expected);
  });

  const spoken = shown.flat().map(({ watch }) => watch.spokenToday);
  const states = ['Updated', 'Old', 'Incomplete', 'not converted', 'Not synced', 'Sample data'];
  expect(states.filter((state) => !spoken.some((it) => it.includes(state)))).toEqual([]);
});
