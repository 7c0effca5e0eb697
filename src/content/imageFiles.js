/** Every imageKey has one 4:3 file for each size. `width` is in pixels. */
export const IMAGE_SIZES = {
  card: { suffix: '', width: 1200 },
  thumbnail: { suffix: '-thumbnail', width: 360 },
};

/** Named by the app's code and by no document, so they are always read from the bundle. */
export const ONBOARDING_IMAGE_KEYS = [
  'onboarding-habits',
  'onboarding-practice',
  'onboarding-growth',
];

export function getImageFileName(imageKey, size) {
  return `images/${imageKey}${IMAGE_SIZES[size].suffix}.png`;
}

export function getImageFileNames(imageKey) {
  return Object.keys(IMAGE_SIZES).map(size => getImageFileName(imageKey, size));
}
