import { expect, test } from '../browser/app';
import { RECORDED_STORE, RECORDED_TOTALS, recordedStore } from './recorded-store';

const pounds = (pence: number) => `£${(pence / 100).toFixed(2)}`;

for (const { now, timeZone, today, month, last28 } of RECORDED_TOTALS) {
  test.describe(`${now} in ${timeZone}`, () => {
    test.use({ timezoneId: timeZone });

    test('the built app totals the recorded store', async ({ app, page }) => {
      app.api = recordedStore;
      await app.start(now);
      await app.chooseCurrency('GBP');
      await app.finishOnboarding();
      await app.addSource('storefront', { secret: RECORDED_STORE.key, account: '#51385' });
      await app.expectTotals(pounds(today), pounds(month), pounds(last28));
      await expect(page.getByText('Test data').filter({ visible: true })).toBeVisible();
    });
  });
}
