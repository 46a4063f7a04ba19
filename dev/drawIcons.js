// Redraws assets/ from the mark: node dev/drawIcons.js
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import colors from '../src/constants/colors.js';
import { MARK } from '../src/constants/mark.js';
import { chromiumOptions } from './chromium.js';

const SIDE = 1024;

// `share` is the mark's part of the height. Android crops an adaptive icon to its middle two thirds.
const ICONS = {
  'icon.png': { share: 0.72, ink: colors.onAccent, ground: colors.accent },
  'adaptive-icon.png': { share: 0.5, ink: colors.onAccent },
  'splash.png': { share: 0.64, ink: colors.accent },
};

const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage({ viewport: { width: SIDE, height: SIDE } });
for (const [name, { share, ink, ground = 'none' }] of Object.entries(ICONS)) {
  const paths = MARK.paths.map(({ d, opacity }) => `<path d="${d}" opacity="${opacity}"/>`);
  await page.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${ground}">
      <svg height="${SIDE * share}" viewBox="0 0 ${MARK.width} ${MARK.height}" fill="${ink}">${paths.join('')}</svg>
    </body>`);
  await page.screenshot({
    path: join(import.meta.dirname, '../assets', name),
    omitBackground: ground === 'none',
  });
}
await browser.close();
