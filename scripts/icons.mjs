// Draws the app's icons: a curve that stays under a dashed limit. No glass, no bottle.
import { chromium } from '@playwright/test';
import { chromiumPath } from './chromium.mjs';

const SLATE = '#3E4260';
const CREAM = '#FFEAD7';

const MARK = `
  <g fill="none" stroke="${CREAM}" stroke-linecap="round" stroke-linejoin="round">
    <path d="M-280 -190H280" stroke-width="36" stroke-dasharray="62 62.5" opacity="0.7"/>
    <path d="M-280 200L-120 -50L280 200" stroke-width="60"/>
  </g>
  <circle cx="-120" cy="-40" r="66" fill="${CREAM}"/>`;

// Android crops an adaptive icon to its middle two thirds.
const ICONS = [
  { name: 'icon', size: 1024, scale: 1.05, ground: SLATE },
  { name: 'favicon', size: 64, scale: 1.3, ground: SLATE },
  { name: 'mark', size: 1024, scale: 0.78, ground: 'transparent' },
];

const browser = await chromium.launch({ executablePath: chromiumPath() });
for (const { name, size, scale, ground } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin:0;background:${ground}">
    <svg style="display:block" viewBox="-512 -512 1024 1024"><g transform="scale(${scale})">${MARK}</g></svg>`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
