import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import sharp from 'sharp';
import { getImageFileName, IMAGE_SIZES } from '../src/content/imageFiles.js';
import { CONTENT_SCHEMA_VERSION, MANIFEST_FILE_NAME } from '../src/content/manifestSchema.js';
import { readContent } from '../src/content/readContent.js';

const CONTENT_DIRECTORY = 'content';
const ILLUSTRATION_DIRECTORY = 'assets/illustrations';

const getContentPath = name => path.join(CONTENT_DIRECTORY, name);

async function renderImages() {
  fs.mkdirSync(getContentPath('images'), { recursive: true });
  for (const sourceName of fs.readdirSync(ILLUSTRATION_DIRECTORY)) {
    for (const [size, { width }] of Object.entries(IMAGE_SIZES)) {
      await sharp(path.join(ILLUSTRATION_DIRECTORY, sourceName))
        .resize(width, (width * 3) / 4)
        .png({ palette: true, dither: 0 })
        .toFile(getContentPath(getImageFileName(path.parse(sourceName).name, size)));
    }
  }
}

function hashContentFiles() {
  return fs
    .readdirSync(CONTENT_DIRECTORY, { recursive: true })
    .filter(name => /\.(json|png)$/.test(name) && name !== MANIFEST_FILE_NAME)
    .sort()
    .map(name => ({
      name,
      hash: createHash('sha256')
        .update(fs.readFileSync(getContentPath(name)))
        .digest('hex'),
    }));
}

await renderImages();
const manifestPath = getContentPath(MANIFEST_FILE_NAME);
const previousManifest = fs.existsSync(manifestPath)
  ? JSON.parse(fs.readFileSync(manifestPath, 'utf8'))
  : { version: 0 };
const manifest = {
  schemaVersion: CONTENT_SCHEMA_VERSION,
  version: previousManifest.version + 1,
  updatedAt: new Date().toISOString(),
  files: hashContentFiles(),
};
await readContent({ readText: name => fs.readFileSync(getContentPath(name), 'utf8') }, manifest);
if (!isDeepStrictEqual(manifest.files, previousManifest.files)) {
  fs.writeFileSync(manifestPath, `${JSON.stringify(manifest, null, 2)}\n`);
}
