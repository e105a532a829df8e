import { AxeBuilder } from '@axe-core/playwright';

import { type App, expect, test } from './app';

async function open(app: App, screen: 'watch' | 'widgets') {
  await app.id('tab-settings').click();
  await app.id(`open-${screen}`).click();
  await expect(app.id(screen === 'watch' ? 'watch-preview' : 'widget-large')).toBeVisible();
}

/** Texts in a preview that are cut off, or that spill out of it. */
function misfits(app: App) {
  return app.page.getByRole('img').evaluateAll((pictures) =>
    pictures.flatMap((picture) => {
      const box = picture.getBoundingClientRect();
      return [...picture.querySelectorAll('[dir]')]
        .filter((text) => {
          const spills = text.getBoundingClientRect().right > box.right + 1;
          return spills || text.scrollWidth > text.clientWidth + 1;
        })
        .map((text) => text.textContent);
    })
  );
}

test('the previews show the Dashboard’s figures, and a dash after midnight', async ({ app }) => {
  await app.withSamples('2027-01-06T23:50:00Z');
  const today = await app.id('total-today').textContent();
  const month = await app.id('total-month').textContent();

  await open(app, 'watch');
  await expect(app.id('watch-preview')).toContainText('Unlock on iPhone');
  await app.id('unlock-premium').click();
  await app.id('buy').click();
  await expect(app.id('watch-today')).toHaveText(today);
  await expect(app.id('watch-month')).toHaveText(month);
  await expect(app.id('watch-preview')).toContainText('Sample data');

  await app.page.clock.fastForward('20:00');
  await expect(app.id('watch-today')).toHaveText('—');
  await expect(app.id('complication-rectangular')).toContainText('Updated Jan 6, 23:5');
});

for (const [colorScheme, width] of [
  ['light', 390],
  ['dark', 390],
  ['light', 320],
  ['dark', 320],
] as const) {
  test.describe(`${colorScheme} at ${width} points`, () => {
    const viewport = { width, height: 1800 };
    test.use({ colorScheme, viewport, contextOptions: { reducedMotion: 'reduce' } });

    test('both screens fit, and axe finds no violation', async ({ app, page }, testInfo) => {
      test.slow();
      async function look(name: string) {
        await page.screenshot({ path: testInfo.outputPath(`${name}.png`) });
        const { violations } = await new AxeBuilder({ page }).analyze();
        expect(violations.map(({ id, nodes }) => [id, nodes.map((it) => it.html)])).toEqual([]);
        expect(await misfits(app)).toEqual([]);
      }
      async function lookAtBoth(name: string) {
        for (const screen of ['watch', 'widgets'] as const) {
          await open(app, screen);
          if (name === 'free') await look(`${screen}-free`);
          await app.id('preview-premium').click();
          await look(`${screen}-${name === 'free' ? 'premium' : name}`);
          await app.id('back').click();
        }
      }

      await app.withSamples();
      await lookAtBoth('free');

      // The longest texts: amounts in rupiah, a failed sync and an old figure.
      await app.chooseCurrency('IDR');
      await app.id('tab-sources').click();
      await page.getByRole('button', { name: /Icon packs/ }).click();
      await app.id('fail-401').click();
      await expect(app.id('source-error')).toBeVisible();
      await app.id('back').click();
      await page.clock.fastForward('04:00:00');
      await lookAtBoth('troubled');
    });
  });
}
