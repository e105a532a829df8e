import { AxeBuilder } from '@axe-core/playwright';

import { COLLECTOR, eventsIn, fakeCollector } from '../fakes/collector';
import { fakeLemonSqueezy, order } from '../fakes/lemon-squeezy';
import { byHost } from '../support/transports';
import { type App, expect, test } from './app';

const STORE_HOST = 'api.lemonsqueezy.com';
const KEY = 'key-of-the-store';

const store = () =>
  fakeLemonSqueezy([{ id: '1', key: KEY, orders: [order('2027-01-06T08:00:00Z', 3000)] }]);

const stored = (app: App) => app.page.evaluate(() => JSON.stringify(localStorage));

/**
 * An export writes `ANALYTICS_ADDRESS` into one JSON string in the entry script, and changes nothing
 * else. Writing it there as the script is served saves a second export.
 */
async function configureCollector({ page }: App) {
  await page.context().route('**/index-*.js', async (route) => {
    const response = await route.fetch();
    const extra = String.raw`\"extra\":{`;
    const address = String.raw`\"analyticsAddress\":\"${COLLECTOR}\",`;
    await route.fulfill({
      response,
      body: (await response.text()).replace(extra, extra + address),
    });
  });
}

async function openPrivacy(app: App) {
  await app.id('tab-settings').click();
  await app.id('open-privacy').click();
}

/** Each visit to a tab is one event. */
async function wander(app: App) {
  for (const tab of ['sources', 'settings', 'dashboard']) await app.id(`tab-${tab}`).click();
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [answer, ad] of [
  ['allow', /· personalised/],
  ['deny', /non-personalised/],
] as const) {
  test(`a default build calls only the connected provider (${answer})`, async ({
    app,
    page,
    baseURL,
  }) => {
    const hosts = new Set();
    page.on('request', (request) => hosts.add(new URL(request.url()).host));
    app.api = store();
    await app.start();
    await app.id('onboarding-continue').click();
    const [deny, allow] = await Promise.all(
      ['deny', 'allow'].map((it) => app.id(`tracking-${it}`).boundingBox())
    );
    expect([allow.width, allow.height]).toEqual([deny.width, deny.height]);
    await app.id(`tracking-${answer}`).click();
    await expect(app.id('ad-banner')).toContainText(ad);

    await app.addSource('storefront', { secret: KEY, account: '1' });
    await openPrivacy(app);
    await expect(app.id('hosts')).toContainText(STORE_HOST);
    await expect(app.id('sharing-choice')).toHaveCount(0);
    await page.clock.fastForward('01:00:00');
    await page.reload();
    await expect(app.id('tracking-choice')).toBeChecked({ checked: answer === 'allow' });
    expect([...hosts]).toEqual([new URL(baseURL).host, STORE_HOST]);
    expect(await stored(app)).not.toContain('screen.viewed');
  });
}

test('Global Privacy Control means denied, and nothing is asked', async ({ app, page }) => {
  await page.addInitScript('navigator.globalPrivacyControl = true');
  await app.start();
  await app.id('onboarding-continue').click();
  await expect(app.id('ad-banner')).toContainText('non-personalised');
  await openPrivacy(app);
  await expect(app.id('decision')).toHaveText(/Tracking refused.*Global Privacy Control/);
  await expect(page.getByRole('switch')).toHaveCount(0);
});

test('a double click answers no question that it brings up', async ({ app, page }) => {
  await configureCollector(app);
  await app.start();
  const { x, y, width, height } = await app.id('onboarding-continue').boundingBox();
  for (const question of ['tracking', 'sharing']) {
    await page.mouse.dblclick(x + width * 0.75, y + height / 2, { delay: 60 });
    await page.waitForTimeout(600);
    await expect(app.id(`${question}-allow`)).toBeEnabled();
    expect(await stored(app)).not.toContain(`consent.${question}`);
  }
});

test('a withdrawal in one tab reaches another', async ({ app, page, context }) => {
  await app.onboard();
  const other = await context.newPage();
  await other.goto('/privacy');
  for (const ad of [/· personalised/, /non-personalised/]) {
    await other.getByTestId('tracking-choice').click();
    await expect(page.getByTestId('ad-banner')).toContainText(ad);
  }
});

test('nothing reaches a collector before the yes, or after a withdrawal', async ({
  app,
  page,
}, testInfo) => {
  const bodies: string[] = [];
  const collector = fakeCollector(bodies);
  let isHanging = false;
  app.api = byHost({
    [STORE_HOST]: store(),
    [new URL(COLLECTOR).host]: (request) =>
      isHanging ? new Promise(() => {}) : collector(request),
  });
  const calls = () => app.outside.filter((url) => url.startsWith(COLLECTOR)).length;
  async function look(name: string) {
    await page.screenshot({ path: testInfo.outputPath(`${name}.png`) });
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  }

  await configureCollector(app);
  await app.start();
  await app.id('onboarding-continue').click();
  await app.id('tracking-allow').click();
  await expect(app.id('sharing-deny')).toBeEnabled();
  await look('sharing');
  await app.id('sharing-deny').click();
  await app.addSource('storefront', { secret: KEY, account: '1' });
  await openPrivacy(app);
  await page.clock.fastForward('01:00');
  await app.id('event').first().click();
  expect([calls(), await stored(app)]).toEqual([0, expect.not.stringContaining('outbox')]);

  await app.id('sharing-choice').click();
  await app.id('back').click();
  await app.id('open-privacy').click();
  await expect(app.id('event').first()).toContainText('Waiting');
  await app.id('event').first().click();
  await app.id('show-request').click();
  const [shown] = eventsIn(await app.id('event-request').textContent());
  await look('privacy');
  await page.clock.fastForward('00:30');
  const sent = () => bodies.flatMap(eventsIn);
  await expect.poll(sent).toEqual([expect.objectContaining({ screen: 'settings' }), shown]);
  await expect(app.id('analytics-id')).toHaveText(shown['app.installation.id']);

  // A request in flight, and a backlog behind it.
  isHanging = true;
  await app.id('back').click();
  await wander(app);
  await openPrivacy(app);
  await expect.poll(() => stored(app)).toContain('screen.viewed');
  const before = calls();
  await page.clock.fastForward('00:30');
  await expect.poll(calls).toBe(before + 1);
  // From here the request's own time-out cannot be what ends it.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await page.evaluate(() => window.dispatchEvent(new ErrorEvent('error')));
  const aborted = page.waitForEvent('requestfailed');
  await app.id('sharing-choice').click();
  expect((await aborted).failure().errorText).toBe('net::ERR_ABORTED');
  await page.clock.resume();

  isHanging = false;
  await page.clock.fastForward('10:00');
  await page.reload();
  await expect(app.id('sharing-choice')).not.toBeChecked();
  await page.clock.fastForward('10:00');
  await app.id('back').click();
  await wander(app);
  expect([calls(), await stored(app)]).toEqual([before + 1, expect.not.stringContaining('outbox')]);
});
