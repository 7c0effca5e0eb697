import fs from 'node:fs';
import { isDeepStrictEqual, parseArgs } from 'node:util';
import * as v from 'valibot';
import {
  assertFileSize,
  CONTENT_SCHEMA_VERSION,
  MANIFEST_FILE_NAME,
  manifestSchema,
} from '../src/content/manifestSchema.js';
import {
  parseJson,
  readContent,
  validateDocument,
  validateManifest,
} from '../src/content/readContent.js';
import { assertNoUnknownFields, formatDocuments } from './content/documents.mjs';
import { encodeJson, getContentPath, hashBytes, readText } from './content/files.mjs';
import { LOCK_PATH, renderImages } from './content/images.mjs';

const MANIFEST_PATH = getContentPath(MANIFEST_FILE_NAME);

function readPreviousManifest() {
  if (!fs.existsSync(MANIFEST_PATH)) {
    return { version: 0 };
  }
  // Only `version` must be valid, because the manifest may have an earlier schemaVersion.
  const schema = v.looseObject({ version: manifestSchema.entries.version });
  const input = parseJson(MANIFEST_FILE_NAME, readText(MANIFEST_PATH));
  return validateDocument({ fileName: MANIFEST_FILE_NAME, schema }, input);
}

function createManifest(bytesByName) {
  const previous = readPreviousManifest();
  const files = [...bytesByName.keys()]
    .sort()
    .map(name => ({ name, hash: hashBytes(bytesByName.get(name)) }));
  const isUnchanged = isDeepStrictEqual(files, previous.files);
  return validateManifest({
    schemaVersion: CONTENT_SCHEMA_VERSION,
    version: isUnchanged ? previous.version : previous.version + 1,
    updatedAt: isUnchanged ? previous.updatedAt : new Date().toISOString(),
    files,
  });
}

function hasBytes(filePath, bytes) {
  return fs.existsSync(filePath) && fs.readFileSync(filePath).equals(bytes);
}

/** Builds and validates everything in memory, so that an error leaves every file as it was. */
async function planBuild() {
  const documentBytesByName = await formatDocuments();
  const images = await renderImages();
  const bytesByName = new Map([...documentBytesByName, ...images.bytesByName]);
  bytesByName.forEach((bytes, name) => assertFileSize(name, bytes.length));
  const manifest = createManifest(bytesByName);
  const reader = { readText: name => bytesByName.get(name).toString() };
  assertNoUnknownFields(bytesByName, await readContent(reader, manifest));

  const outputs = [
    ...[...bytesByName].map(([name, bytes]) => ({ filePath: getContentPath(name), bytes })),
    { filePath: LOCK_PATH, bytes: encodeJson(images.lock) },
    { filePath: MANIFEST_PATH, bytes: encodeJson(manifest) },
  ];
  return {
    version: manifest.version,
    changedOutputs: outputs.filter(({ filePath, bytes }) => !hasBytes(filePath, bytes)),
    obsoletePaths: images.obsoleteNames.map(getContentPath),
  };
}

function assertUpToDate({ changedOutputs }) {
  if (changedOutputs.length > 0) {
    throw new Error(`${changedOutputs[0].filePath} is stale. Run npm run build:content.`);
  }
}

function writeOutputs({ changedOutputs, obsoletePaths }) {
  fs.mkdirSync(getContentPath('images'), { recursive: true });
  for (const filePath of obsoletePaths) {
    fs.rmSync(filePath);
    console.log(`Deleted ${filePath}`);
  }
  for (const { filePath, bytes } of changedOutputs) {
    fs.writeFileSync(filePath, bytes);
    console.log(`Wrote ${filePath}`);
  }
}

try {
  const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
  const plan = await planBuild();
  if (options.check) {
    assertUpToDate(plan);
  } else {
    writeOutputs(plan);
  }
  console.log(`Content version ${plan.version} is ready to upload.`);
} catch (error) {
  // A message can quote input that contains line breaks.
  console.error(error.message.replace(/\s+/g, ' '));
  process.exitCode = 1;
}
