// Renders assets/icon/logo.svg to the app icons and launch logos of both native projects, and the About screen.
import {readFileSync} from 'node:fs';

import {chromium} from '@playwright/test';
import which from 'which';

const LOGO_SVG = readFileSync('assets/icon/logo.svg', 'utf8');
const BACKGROUND_COLOR = '#0b0e11';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/PaintballTimer/Images.xcassets';
const PIXELS_PER_DP = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

// `logoScale` is the logo's width as a fraction of the image's width.
const IOS_ICON = {logoScale: 0.88, isOpaque: true};
const LEGACY_ICON = {
  logoScale: 0.8,
  css: `main {background: ${BACKGROUND_COLOR}; clip-path: inset(4% round 20%)}`,
};
// Android's masks keep a central circle of 66 dp out of 108 dp.
const MASKED_LOGO = {logoScale: 0.56};
const MONOCHROME_LOGO = {...MASKED_LOGO, css: 'svg {filter: brightness(0)}'};

const IMAGES = [
  {...IOS_ICON, sizePx: 1024, path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`},
  {...IOS_ICON, sizePx: 360, path: 'src/screens/settings/about/appIcon.png'},
  {...MASKED_LOGO, sizePx: 576, path: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@2x.png`},
  {...MASKED_LOGO, sizePx: 864, path: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@3x.png`},
  {...MASKED_LOGO, sizePx: 864, path: `${ANDROID_RESOURCES}/drawable-xxhdpi/launch_logo.png`},
  ...Object.entries(PIXELS_PER_DP).flatMap(([density, pixelsPerDp]) => {
    const directory = `${ANDROID_RESOURCES}/mipmap-${density}`;
    return [
      {...LEGACY_ICON, sizePx: 48 * pixelsPerDp, path: `${directory}/ic_launcher.png`},
      {...MASKED_LOGO, sizePx: 108 * pixelsPerDp, path: `${directory}/ic_launcher_foreground.png`},
      {...MONOCHROME_LOGO, sizePx: 108 * pixelsPerDp, path: `${directory}/ic_launcher_monochrome.png`},
    ];
  }),
];

/** An opaque image is written without an alpha channel, which the App Store requires of an icon. */
async function renderImage(page, {path, sizePx, logoScale, isOpaque = false, css = ''}) {
  await page.setViewportSize({width: sizePx, height: sizePx});
  await page.setContent(`
    <style>
      html {background: ${isOpaque ? BACKGROUND_COLOR : 'transparent'}}
      main {position: fixed; inset: 0; display: grid; place-items: center}
      svg {width: ${sizePx * logoScale}px}
      ${css}
    </style>
    <main>${LOGO_SVG}</main>`);
  await page.screenshot({path, omitBackground: !isOpaque});
}

const browser = await chromium.launch({executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium')});
const page = await browser.newPage();
for (const image of IMAGES) await renderImage(page, image);
await browser.close();
console.log(`Rendered ${IMAGES.length} images.`);
