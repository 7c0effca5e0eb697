import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
const ICON_PATH = path.join(ROOT_DIRECTORY, 'assets/brand/icon.svg');
const NOTIFICATION_ICON_PATH = path.join(ROOT_DIRECTORY, 'assets/brand/notification-icon.svg');
const ANDROID_RESOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, 'android/app/src/main/res');
const IOS_CATALOG_DIRECTORY = path.join(ROOT_DIRECTORY, 'ios/Understory/Images.xcassets');

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [1, 2, 3];
const IOS_ICON_SIZE_PX = 1024;

const ADAPTIVE_CANVAS_SIZE_DP = 108;
const ADAPTIVE_VIEWPORT_SIZE_DP = 72;
const LEGACY_CANVAS_SIZE_DP = 48;
const LEGACY_ICON_SIZE_DP = 44;
const NOTIFICATION_ICON_SIZE_DP = 24;
// Android scales the splash drawable to 288 dp and masks it to the central 192 dp circle.
const SPLASH_CANVAS_SIZE_DP = 288;
const SPLASH_LOGO_SIZE_DP = 128;

const BACKGROUND_STYLESHEET = '#tree { display: none }';
const FOREGROUND_STYLESHEET = '#background { display: none }';

function renderSvg(svgPath, size, stylesheet) {
  return sharp(svgPath, { svg: { stylesheet } }).resize(size, size).png().toBuffer();
}

async function renderRoundedIcon(size, cornerRadius) {
  const mask = Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
      <rect width="${size}" height="${size}" rx="${cornerRadius}"/>
    </svg>`,
  );
  return sharp(await renderSvg(ICON_PATH, size))
    .composite([{ input: mask, blend: 'dest-in' }])
    .toBuffer();
}

async function padImage(image, canvasSize, extendWith = 'background') {
  const { width } = await sharp(image).metadata();
  const margin = (canvasSize - width) / 2;
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  return sharp(image)
    .extend({ ...margins, extendWith, background: 'transparent' })
    .toBuffer();
}

async function renderAdaptiveLayer(scale, stylesheet) {
  const layer = await renderSvg(ICON_PATH, ADAPTIVE_VIEWPORT_SIZE_DP * scale, stylesheet);
  // Launcher animations reveal the margin, so the edge pixels are repeated into it.
  return padImage(layer, ADAPTIVE_CANVAS_SIZE_DP * scale, 'copy');
}

async function renderLegacyIcon(scale, cornerRadius) {
  const icon = await renderRoundedIcon(LEGACY_ICON_SIZE_DP * scale, cornerRadius);
  return padImage(icon, LEGACY_CANVAS_SIZE_DP * scale);
}

function renderSplashLogo(scale) {
  return renderRoundedIcon(SPLASH_LOGO_SIZE_DP * scale, '50%');
}

async function writeImages(outputDirectory, imagesByName) {
  await mkdir(outputDirectory, { recursive: true });
  for (const [name, image] of Object.entries(imagesByName)) {
    await sharp(image)
      .png({ compressionLevel: 9 })
      .toFile(path.join(outputDirectory, `${name}.png`));
  }
}

async function buildAndroidImages() {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writeImages(path.join(ANDROID_RESOURCE_DIRECTORY, `mipmap-${density}`), {
      ic_launcher: await renderLegacyIcon(scale, '20%'),
      ic_launcher_round: await renderLegacyIcon(scale, '50%'),
      ic_launcher_background: await renderAdaptiveLayer(scale, BACKGROUND_STYLESHEET),
      ic_launcher_foreground: await renderAdaptiveLayer(scale, FOREGROUND_STYLESHEET),
    });
    await writeImages(path.join(ANDROID_RESOURCE_DIRECTORY, `drawable-${density}`), {
      bootsplash_logo: await padImage(await renderSplashLogo(scale), SPLASH_CANVAS_SIZE_DP * scale),
      ic_notification: await renderSvg(NOTIFICATION_ICON_PATH, NOTIFICATION_ICON_SIZE_DP * scale),
    });
  }
}

async function buildIosImages() {
  const icon = await renderSvg(ICON_PATH, IOS_ICON_SIZE_PX);
  await writeImages(path.join(IOS_CATALOG_DIRECTORY, 'AppIcon.appiconset'), {
    // App Store Connect rejects an icon that has an alpha channel.
    icon: await sharp(icon).removeAlpha().toBuffer(),
  });
  for (const scale of IOS_SCALES) {
    await writeImages(path.join(IOS_CATALOG_DIRECTORY, 'BootSplashLogo.imageset'), {
      [`logo@${scale}x`]: await renderSplashLogo(scale),
    });
  }
}

await buildAndroidImages();
await buildIosImages();
