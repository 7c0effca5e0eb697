import fs from 'node:fs';
import sharp from 'sharp';
import {
  getImageFileName,
  IMAGE_SIZES,
  ONBOARDING_IMAGE_KEYS,
} from '../../src/content/imageFiles.js';
import { parseJson } from '../../src/content/readContent.js';
import { getContentPath, hashBytes, listDirectory, readText } from './files.mjs';

// Maps each image name to `{ sourceHash, hash }`. The encoder's output can differ between
// platforms and releases, so an image is rendered again only when its source has changed.
export const LOCK_PATH = 'assets/illustrations.lock.json';

const SOURCE_DIRECTORY = 'assets/illustrations';
const SOURCE_NAME_PATTERN = /^([a-z0-9-]+)\.[A-Za-z]+$/;

function listSources() {
  return listDirectory(SOURCE_DIRECTORY).map(sourceName => {
    const sourcePath = `${SOURCE_DIRECTORY}/${sourceName}`;
    const imageKey = SOURCE_NAME_PATTERN.exec(sourceName)?.[1];
    if (!imageKey) {
      throw new Error(`${sourcePath}: Use only a-z, 0-9 and hyphens before the extension.`);
    }
    return { imageKey, sourcePath, sourceHash: hashBytes(fs.readFileSync(sourcePath)) };
  });
}

function assertOnboardingSources(sources) {
  const missingKey = ONBOARDING_IMAGE_KEYS.find(
    key => !sources.some(({ imageKey }) => imageKey === key),
  );
  if (missingKey) {
    throw new Error(`${SOURCE_DIRECTORY}: ${missingKey} is missing. Onboarding shows it.`);
  }
}

// The build overwrites and deletes these files, so it refuses any that it did not write.
function readRenderedImages(lock) {
  const bytesByName = new Map();
  for (const entryName of listDirectory(getContentPath('images'))) {
    const name = `images/${entryName}`;
    const bytes = fs.readFileSync(getContentPath(name));
    if (hashBytes(bytes) !== lock[name]?.hash) {
      throw new Error(
        `${name}: Not written by the build. Move it to ${SOURCE_DIRECTORY}/ or delete it.`,
      );
    }
    bytesByName.set(name, bytes);
  }
  return bytesByName;
}

async function renderImage(sourcePath, width) {
  try {
    const image = sharp(sourcePath, { autoOrient: true });
    const { format } = await image.metadata();
    // Dithering prevents banding in a photograph, but adds noise to flat artwork.
    return await image
      .resize(width, (width * 3) / 4, { fit: 'cover' })
      .png({ palette: true, dither: format === 'svg' ? 0 : 1 })
      .toBuffer();
  } catch (error) {
    throw new Error(`${sourcePath}: ${error.message}`, { cause: error });
  }
}

/**
 * Resolves to `{ bytesByName, obsoleteNames, lock }` and writes nothing. `obsoleteNames` lists the
 * rendered images whose source is gone.
 */
export async function renderImages() {
  const sources = listSources();
  assertOnboardingSources(sources);
  const previousLock = fs.existsSync(LOCK_PATH) ? parseJson(LOCK_PATH, readText(LOCK_PATH)) : {};
  const previousBytesByName = readRenderedImages(previousLock);

  const bytesByName = new Map();
  const lock = {};
  for (const { imageKey, sourcePath, sourceHash } of sources) {
    for (const [size, { width }] of Object.entries(IMAGE_SIZES)) {
      const name = getImageFileName(imageKey, size);
      if (bytesByName.has(name)) {
        throw new Error(`${sourcePath}: Another source also renders to ${name}. Keep only one.`);
      }
      const isUnchanged =
        previousBytesByName.has(name) && previousLock[name].sourceHash === sourceHash;
      const bytes = isUnchanged
        ? previousBytesByName.get(name)
        : await renderImage(sourcePath, width);
      bytesByName.set(name, bytes);
      lock[name] = { sourceHash, hash: hashBytes(bytes) };
    }
  }
  const obsoleteNames = [...previousBytesByName.keys()].filter(name => !bytesByName.has(name));
  return { bytesByName, obsoleteNames, lock };
}
