import { test as base, expect, type Page } from '@playwright/test';

import type { FakeApi } from '../fakes/fake-provider';

export { expect };

export const NOW = '2027-01-06T12:00:00Z';

const ALLOW_ANY_PAGE = { 'access-control-allow-origin': '*', 'access-control-allow-headers': '*' };

/** The built app in one page, with the providers faked at the network. */
export class App {
  api: FakeApi = () => ({ status: 404, body: '' });
  /** Every address outside the app's own server that the page asked for. */
  readonly outside: string[] = [];

  constructor(readonly page: Page) {}

  async start(now = NOW) {
    await this.page.route(/^https:/, async (route) => {
      const request = route.request();
      this.outside.push(request.url());
      const reply = await this.api({
        method: request.method(),
        url: new URL(request.url()),
        headers: request.headers(),
        body: request.postData() ?? '',
      });
      await route.fulfill({ ...reply, headers: { ...ALLOW_ANY_PAGE, ...reply.headers } });
    });
    await this.page.clock.install({ time: new Date(now) });
    await this.page.goto('/');
  }

  id(testID: string) {
    return this.page.getByTestId(testID).filter({ visible: true });
  }

  async onboard(now = NOW) {
    await this.start(now);
    await this.finishOnboarding();
  }

  async finishOnboarding() {
    await this.id('onboarding-continue').click();
    await this.id('tracking-deny').click();
    await expect(this.page.getByText('No sources yet')).toBeVisible();
  }

  async withSamples(now = NOW) {
    await this.onboard(now);
    await this.id('sample-data').click();
    await expect(this.id('source-part')).toHaveCount(6);
  }

  async fillSource(type: string, fields: Record<string, string>) {
    await this.id('tab-sources').click();
    await this.id('add-source').click();
    await this.id(`type-${type}`).click();
    for (const [name, text] of Object.entries(fields)) await this.id(`field-${name}`).fill(text);
    await this.id('test-connection').click();
  }

  async addSource(type: string, fields: Record<string, string>) {
    await this.fillSource(type, fields);
    await expect(this.id('test-connection')).toHaveCount(0);
  }

  async chooseCurrency(code: string) {
    await this.id('display-currency').click();
    await this.id('currency-search').fill(code);
    await this.id(`currency-${code}`).click();
    await expect(this.id('currency-search')).toHaveCount(0);
  }

  async expectTotals(today: string, month: string, last28: string) {
    await this.id('tab-dashboard').click();
    await expect(this.id('total-today')).toHaveText(today);
    await expect(this.id('total-month')).toHaveText(month);
    await expect(this.id('total-28d')).toHaveText(last28);
  }
}

export const test = base.extend<{ app: App }>({
  async app({ page }, provide) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provide(new App(page));
    expect(errors).toEqual([]);
  },
});
