import { writeFile } from 'node:fs/promises';

import { type App, expect, test } from './app';

interface Device {
  name: string;
  width: number;
  height: number;
  insets?: { top?: number; bottom?: number; left?: number; right?: number };
  hinge?: { offset: number; maskLength: number };
  rail: 'left' | 'right' | null;
  columns: 1 | 2;
}

const PHONE: Device = {
  name: 'phone',
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 34 },
  rail: null,
  columns: 1,
};
const DUAL: Device = {
  name: 'dual screen',
  width: 1114,
  height: 720,
  hinge: { offset: 540, maskLength: 34 },
  rail: 'left',
  columns: 2,
};

const DEVICES: Device[] = [
  PHONE,
  {
    name: 'phone on its side',
    width: 844,
    height: 390,
    insets: { left: 47, right: 47, bottom: 21 },
    rail: 'left',
    columns: 2,
  },
  {
    name: 'tablet',
    width: 1024,
    height: 768,
    insets: { top: 24, bottom: 20 },
    rail: 'left',
    columns: 2,
  },
  DUAL,
  {
    name: 'inset at the left',
    width: 520,
    height: 760,
    insets: { left: 84, bottom: 34 },
    rail: 'left',
    columns: 1,
  },
  {
    name: 'inset at the right',
    width: 520,
    height: 760,
    insets: { right: 84, bottom: 34 },
    rail: 'right',
    columns: 1,
  },
];

test.use({ viewport: null, contextOptions: { reducedMotion: 'reduce' } });

async function emulator({ page }: App) {
  const session = await page.context().newCDPSession(page);
  return {
    async become({ width, height, insets, hinge }: Device) {
      await session.send('Emulation.setSafeAreaInsetsOverride', {
        insets: { top: 0, bottom: 0, left: 0, right: 0, ...insets },
      });
      await session.send('Emulation.setDeviceMetricsOverride', {
        width,
        height,
        deviceScaleFactor: 1,
        mobile: false,
        ...(hinge && { displayFeature: { orientation: 'vertical', ...hinge } }),
      });
    },
    // Playwright's own screenshot would clear the hinge.
    async capture(path: string) {
      await writeFile(path, (await session.send('Page.captureScreenshot')).data, 'base64');
    },
  };
}

/** Text and controls in an unsafe place. What scrolls may pass under the foot, but not the sides. */
function hiddenThings({ page }: App, device: Device) {
  return page.evaluate(({ width, height, insets = {}, hinge }) => {
    const { top = 0, bottom = 0, left = 0, right = 0 } = insets;
    const scrollerOf = (node) =>
      node &&
      (/auto|scroll/.test(getComputedStyle(node).overflowY)
        ? node
        : scrollerOf(node.parentElement));
    const controls = document.querySelectorAll(
      '[role=button],[role=tab],[role=radio],[role=slider],input'
    );
    const boxes = [...controls].map((element) => ({
      element,
      box: element.getBoundingClientRect(),
    }));
    const texts = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const range = document.createRange();
      range.selectNode(texts.currentNode);
      boxes.push({ element: texts.currentNode.parentElement, box: range.getBoundingClientRect() });
    }
    const shown = boxes.filter(({ element, box }) => box.width > 0 && !element.closest('[inert]'));
    if (shown.length < 5) return ['nothing is on the screen'];
    return shown
      .filter(({ element, box }) => {
        const scroller = scrollerOf(element.parentElement);
        const frame = scroller?.getBoundingClientRect() ?? box;
        const leftToScroll = scroller
          ? scroller.scrollHeight - scroller.clientHeight - scroller.scrollTop
          : 0;
        return (
          box.left < left - 0.5 ||
          box.right > width - right + 0.5 ||
          frame.top < top - 0.5 ||
          box.bottom - leftToScroll > height - bottom + 0.5 ||
          (hinge && box.right > hinge.offset && box.left < hinge.offset + hinge.maskLength)
        );
      })
      .map(({ element }) => element.getAttribute('aria-label') ?? element.textContent);
  }, device);
}

for (const device of DEVICES) {
  test(`${device.name}: nothing lies under an inset or the hinge`, async ({
    app,
    page,
  }, testInfo) => {
    const screen = await emulator(app);
    async function check(name: string, shows: string) {
      await expect(app.id(shows).first()).toBeVisible();
      await expect.poll(() => hiddenThings(app, device), { message: name }).toEqual([]);
      await screen.capture(testInfo.outputPath(`${name}.png`));
    }
    await screen.become(device);
    await app.start();
    await check('onboarding', 'onboarding-continue');
    await app.finishOnboarding();
    await check('empty', 'sample-data');
    await app.id('sample-data').click();
    await check('dashboard', 'source-part');

    const [first, second] = [
      await app.id('tab-dashboard').boundingBox(),
      await app.id('tab-sources').boundingBox(),
    ];
    expect(first.x === second.x ? (first.x < device.width / 2 ? 'left' : 'right') : null).toBe(
      device.rail
    );
    const [start, end] = [
      await app.id('column-start').boundingBox(),
      await app.id('column-end').boundingBox(),
    ];
    expect(start.y === end.y ? 2 : 1).toBe(device.columns);
    if (device.columns === 2)
      expect((start.x + start.width + end.x) / 2).toBeCloseTo(device.width / 2, 0);

    await app.id('tab-sources').click();
    await check('sources', 'source-row');
    await app.id('source-row').nth(2).click();
    await check('source', 'source-today');
    await app.id('delete-source').click();
    await check('dialog', 'confirm-accept');
    await app.id('confirm-cancel').click();
    await app.id('back').click();
    await app.id('add-source').click();
    await app.id('type-storefront').click();
    await check('form', 'test-connection');
    await page.keyboard.press('Escape');
    await app.id('tab-settings').click();
    await check('settings', 'upgrade');
    await app.id('upgrade').click();
    await check('paywall', 'buy');
  });
}

test('folding and unfolding loses no state', async ({ app, page }) => {
  const screen = await emulator(app);
  await screen.become(PHONE);
  await app.withSamples();
  await page.getByRole('radio', { name: 'Today' }).click();
  await app.id('tab-sources').click();
  await app.id('add-source').click();
  await app.id('type-storefront').click();
  await app.id('field-label').fill('Half typed');

  await screen.become(DUAL);
  await expect.poll(() => hiddenThings(app, DUAL)).toEqual([]);
  await expect(app.id('field-label')).toHaveValue('Half typed');
  await app.id('field-label').clear();
  await page.keyboard.press('Escape');
  await app.id('tab-dashboard').click();
  await expect(page.getByRole('radio', { name: 'Today' })).toBeChecked();
  await screen.become(PHONE);
  await expect(page.getByRole('radio', { name: 'Today' })).toBeChecked();
});

test('the banner covers no content, and goes with premium', async ({ app, page }) => {
  await (await emulator(app)).become(PHONE);
  await app.withSamples();
  const last = app.id('source-part').last();
  await last.evaluate((row) => row.scrollIntoView());
  const { y, height } = await last.boundingBox();
  expect(y + height).toBeLessThanOrEqual((await app.id('ad-banner').boundingBox()).y);

  await app.id('remove-ads').click();
  await app.id('buy').click();
  await expect(app.id('ad-banner')).toHaveCount(0);
  await page.reload();
  await expect(app.id('source-part')).toHaveCount(6);
  await expect(app.id('ad-banner')).toHaveCount(0);
});

test('on its side with the keyboard up, a form still shows its field', async ({ app }) => {
  const screen = await emulator(app);
  await screen.become(PHONE);
  await app.onboard();
  await app.fillSource('storefront', { label: 'Half typed' });
  await app.id('field-label').focus();
  await screen.become({ ...PHONE, width: 667, height: 175, insets: {} });
  await expect(app.id('field-label')).toBeInViewport({ ratio: 0.99 });
  await expect(app.id('field-label')).toBeFocused();
});
