import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';
import which from 'which';

import { PROJECT_ROOT } from './paths';
import { runCommand } from './run-command';

const ASSETS = path.join(PROJECT_ROOT, 'assets');
const ROUNDED = 'svg { border-radius: 22.5% }';

/** Android crops its icon to any shape inside the middle two thirds. */
const MARK_ONLY =
  '#tile { display: none } #mark { transform: scale(0.66); transform-origin: 50% 50% }';

const PICTURES = [
  { name: 'icon.png', size: 1024, style: '' },
  { name: 'icon-foreground.png', size: 1024, style: MARK_ONLY },
  { name: 'splash.png', size: 512, style: ROUNDED },
  { name: 'favicon.png', size: 96, style: ROUNDED },
];

runCommand(async () => {
  const svg = readFileSync(path.join(ASSETS, 'icon.svg'), 'utf8');
  const executablePath = which.sync(process.env.CHROMIUM || 'chromium');
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage();
  for (const { name, size, style } of PICTURES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block } ${style}</style>${svg}`
    );
    // The App Store refuses an icon with an alpha channel.
    await page.screenshot({ path: path.join(ASSETS, name), omitBackground: style !== '' });
  }
  await browser.close();
});
