// Renders the app icon, splash and favicon PNGs into assets/. Run: node scripts/draw-assets.mjs
import { chromium } from '@playwright/test';

const ORANGE = '#F97316';
const NAVY = '#151D4F';
const WHITE = '#FFFFFF';

/** The logo's three bars on a 36-unit grid, scaled about the center. */
function drawBars({ scale = 1, lastColor = NAVY } = {}) {
  return `<g transform="translate(18 18) scale(${scale}) translate(-18 -18)">
    <rect x="8" y="20" width="5" height="8" rx="2.5" fill="${WHITE}"/>
    <rect x="15.5" y="14" width="5" height="14" rx="2.5" fill="${WHITE}"/>
    <rect x="23" y="8" width="5" height="20" rx="2.5" fill="${lastColor}"/>
  </g>`;
}

function drawTile(cornerRadius) {
  return `<rect width="36" height="36" rx="${cornerRadius}" fill="${ORANGE}"/>${drawBars()}`;
}

const ASSETS = [
  { name: 'icon', size: 1024, drawing: drawTile(0) },
  // Android masks an adaptive icon to its central 61%.
  { name: 'adaptive-icon', size: 1024, drawing: drawBars({ scale: 0.7 }) },
  { name: 'splash-icon', size: 512, drawing: drawTile(10) },
  { name: 'favicon', size: 96, drawing: drawTile(10) },
  { name: 'notification-icon', size: 96, drawing: drawBars({ scale: 1.4, lastColor: WHITE }) },
];

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
const page = await browser.newPage();
for (const { name, size, drawing } of ASSETS) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(
    `<body style="margin:0"><svg style="display:block" viewBox="0 0 36 36">${drawing}</svg></body>`,
  );
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
