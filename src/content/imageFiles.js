/** Every imageKey has one 4:3 file for each size. `width` is in pixels. */
export const IMAGE_SIZES = {
  card: { suffix: '', width: 1200 },
  thumbnail: { suffix: '-thumbnail', width: 360 },
};

export function getImageFileName(imageKey, size) {
  return `images/${imageKey}${IMAGE_SIZES[size].suffix}.png`;
}
