// Writes the launcher, notification and launch-screen images. Chromium rasterizes those for iOS.
import { chromium } from 'playwright-core';

import {
  BRAND_COLOR,
  createSvg,
  createVectorDrawable,
} from './iconArtwork.mjs';
import { writeOutputFile } from './writeOutputFile.mjs';

const WHITE = '#FFFFFF';
const DRAWABLE_DIRECTORY = 'android/app/src/main/res/drawable';
const CATALOG_DIRECTORY = 'ios/Suppertide/Images.xcassets';
const LAUNCH_LOGO_POINTS = 120;

const DRAWABLES = {
  ic_launcher_foreground: { color: WHITE, sizeDp: 108, inset: 0 },
  ic_notification: { color: WHITE, sizeDp: 24, inset: 23 },
  launch_logo: { color: BRAND_COLOR, sizeDp: 240, inset: 0 },
};

for (const [name, options] of Object.entries(DRAWABLES)) {
  writeOutputFile(
    `${DRAWABLE_DIRECTORY}/${name}.xml`,
    createVectorDrawable(options),
  );
}

const iconSvg = createSvg({ color: WHITE, background: BRAND_COLOR, inset: 12 });
const logoSvg = createSvg({ color: BRAND_COLOR, inset: 24 });

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
});

async function writePng(filePath, svg, sizePx, { isTransparent }) {
  const page = await browser.newPage({
    viewport: { width: sizePx, height: sizePx },
  });
  await page.setContent(
    `<body style="margin: 0; line-height: 0">${svg}</body>`,
  );
  writeOutputFile(
    filePath,
    await page.screenshot({ omitBackground: isTransparent }),
  );
}

// The App Store rejects an icon that has an alpha channel.
await writePng(
  `${CATALOG_DIRECTORY}/AppIcon.appiconset/icon.png`,
  iconSvg,
  1024,
  { isTransparent: false },
);
await writePng('assets/icon.png', iconSvg, 512, { isTransparent: false });
for (const scale of [2, 3]) {
  await writePng(
    `${CATALOG_DIRECTORY}/LaunchLogo.imageset/logo@${scale}x.png`,
    logoSvg,
    LAUNCH_LOGO_POINTS * scale,
    { isTransparent: true },
  );
}
await browser.close();
