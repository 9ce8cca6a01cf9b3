// Draws the phones' app icons from web/icon.svg. CHROMIUM names the browser, if not Chrome.
import { readFileSync } from 'node:fs';
import { chromium } from 'playwright-core';

const android = 'android/app/src/main/res/mipmap-xxxhdpi';

const icons = [
  // iOS rounds the corners itself and refuses transparency.
  {
    path: 'ios/SlabTrade/Images.xcassets/AppIcon.appiconset/icon.png',
    size: 1024,
    css: '#ground { rx: 0 }',
  },
  { path: `${android}/ic_launcher.png`, size: 192, css: '' },
  // A launcher may crop an adaptive icon to a circle of 61% of its width.
  {
    path: `${android}/ic_launcher_foreground.png`,
    size: 432,
    css: '#ground { display: none } svg { scale: 0.66 }',
  },
];

const svg = readFileSync('web/icon.svg', 'utf8');
const executablePath = process.env.CHROMIUM;
const browser = await chromium.launch(executablePath ? { executablePath } : { channel: 'chrome' });
try {
  for (const { path, size, css } of icons) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`);
    await page.screenshot({ path, omitBackground: true });
    console.log(path);
  }
} finally {
  await browser.close();
}
