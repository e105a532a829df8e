import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './app';
import { tour } from './tour';

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    test('axe finds no violation on any screen', async ({ app, page }, testInfo) => {
      test.slow();
      const found = [];
      await tour(app, async (screen) => {
        await page.screenshot({ path: testInfo.outputPath(`${screen}.png`) });
        for (const { id, nodes } of (await new AxeBuilder({ page }).analyze()).violations) {
          found.push({ screen, id, nodes: nodes.map(({ html }) => html.slice(0, 200)) });
        }
      });
      expect(found).toEqual([]);
      expect(app.outside).toEqual([]);
    });
  });
}
