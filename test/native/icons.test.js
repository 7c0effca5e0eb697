import sharp from 'sharp';
import { RESOURCE_DIRECTORY } from './androidProject';
import { resolvePath } from './projectFiles';

const IOS_ICON_PATH = 'ios/Understory/Images.xcassets/AppIcon.appiconset/icon.png';

function openAndroidImage(imagePath) {
  return sharp(resolvePath(`${RESOURCE_DIRECTORY}/${imagePath}`));
}

async function listVisiblePixels(image) {
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const pixels = [];
  for (let index = 0; index < info.width * info.height; index += 1) {
    const offset = index * info.channels;
    if (data[offset + 3] >= 128) {
      pixels.push({
        x: index % info.width,
        y: Math.floor(index / info.width),
        color: data.toString('hex', offset, offset + 3),
      });
    }
  }
  return pixels;
}

test('the iOS icon is 1024 px square with no alpha channel', async () => {
  const metadata = await sharp(resolvePath(IOS_ICON_PATH)).metadata();

  expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});

test.each([
  ['mipmap', 'ic_launcher', [48, 72, 96, 144, 192]],
  ['mipmap', 'ic_launcher_round', [48, 72, 96, 144, 192]],
  ['mipmap', 'ic_launcher_background', [108, 162, 216, 324, 432]],
  ['mipmap', 'ic_launcher_foreground', [108, 162, 216, 324, 432]],
  ['drawable', 'ic_notification', [24, 36, 48, 72, 96]],
  ['drawable', 'bootsplash_logo', [288, 432, 576, 864, 1152]],
])('@%s/%s is sized for each density', async (resourceType, name, expectedWidths) => {
  const images = await Promise.all(
    ['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'].map(density =>
      openAndroidImage(`${resourceType}-${density}/${name}.png`).metadata(),
    ),
  );

  expect(images.map(({ width }) => width)).toEqual(expectedWidths);
});

test('the adaptive foreground fits the 48 to 66 dp safe zone', async () => {
  const center = 54;
  const pixels = await listVisiblePixels(
    openAndroidImage('mipmap-mdpi/ic_launcher_foreground.png'),
  );

  const diameter = 2 * Math.max(...pixels.map(({ x, y }) => Math.hypot(x - center, y - center)));

  expect(diameter).toBeGreaterThanOrEqual(48);
  expect(diameter).toBeLessThanOrEqual(66);
});

test('the notification icon is white', async () => {
  const pixels = await listVisiblePixels(openAndroidImage('drawable-xxxhdpi/ic_notification.png'));

  expect(new Set(pixels.map(({ color }) => color))).toEqual(new Set(['ffffff']));
});

test('the notification icon has a transparent background', async () => {
  const { isOpaque } = await openAndroidImage('drawable-xxxhdpi/ic_notification.png').stats();

  expect(isOpaque).toBe(false);
});
