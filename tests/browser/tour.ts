import { type App, expect } from './app';

/** Visits every screen, sheet and dialog with sample data, and calls `look` at each. */
export async function tour(app: App, look: (name: string) => Promise<void>) {
  const { page } = app;
  async function open(testID: string, shows: string, name: string) {
    await app.id(testID).first().click();
    await expect(app.id(shows).first()).toBeVisible();
    await look(name);
  }
  async function close(shows: string) {
    await page.keyboard.press('Escape');
    await expect(app.id(shows)).toHaveCount(0);
  }

  await app.start();
  await expect(app.id('onboarding-continue')).toBeVisible();
  await look('onboarding');
  await open('display-currency', 'currency-search', 'currency');
  await close('currency-search');
  await open('onboarding-continue', 'tracking-deny', 'tracking');
  await open('tracking-deny', 'sample-data', 'dashboard-empty');
  await open('tab-sources', 'add-source', 'sources-empty');
  await open('add-source', 'type-storefront', 'add-source');
  await open('type-adNetwork', 'field-label', 'google-form');
  await page.getByRole('dialog').getByRole('button', { name: 'Back' }).click();
  await app.id('type-storefront').click();
  await app.id('test-connection').click();
  await expect(page.getByText('Enter your API key.')).toBeVisible();
  await look('key-form');
  await close('test-connection');

  await app.id('tab-dashboard').click();
  await open('sample-data', 'source-part', 'dashboard');
  await open('chart', 'chart-split', 'chart');
  await open('tab-sources', 'source-row', 'sources');
  await page.getByRole('button', { name: /Icon packs/ }).click();
  await open('fail-401', 'source-error', 'source');
  await open('delete-source', 'confirm-accept', 'delete-source');
  await close('confirm-accept');
  await app.id('back').click();
  await page.getByRole('button', { name: /Habit app/ }).click();
  await expect(app.id('source-churn')).toBeVisible();
  await look('subscriptions');
  await app.id('back').click();

  await open('tab-settings', 'open-rates', 'settings');
  await open('open-rates', 'rate-KRW', 'rates');
  await open('rate-KRW', 'field-rate', 'own-rate');
  await close('field-rate');
  await app.id('back').click();
  await open('open-privacy', 'analytics-id', 'privacy');
  await open('event', 'show-request', 'privacy-events');
  await app.id('back').click();
  await open('open-storage', 'back', 'storage');
  await app.id('back').click();
}
