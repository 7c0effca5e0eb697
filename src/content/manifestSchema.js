// scripts/buildContent.mjs also loads this module, so relative imports need their extension.
import * as v from 'valibot';
import { areDistinct } from '../domain/collections.js';

export const MANIFEST_FILE_NAME = 'manifest.json';
export const CONTENT_SCHEMA_VERSION = 1;

const MAX_FILE_COUNT = 500;
const MAX_FILE_BYTE_COUNT = 5_000_000;

const fileSchema = v.object({
  name: v.pipe(v.string(), v.regex(/^(images\/)?[a-z0-9-]+\.(json|png)$/)),
  hash: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/)),
});

export const manifestSchema = v.object({
  schemaVersion: v.literal(CONTENT_SCHEMA_VERSION),
  version: v.pipe(v.number(), v.safeInteger(), v.minValue(1)),
  updatedAt: v.pipe(v.string(), v.isoTimestamp()),
  files: v.pipe(
    v.array(fileSchema),
    v.maxLength(MAX_FILE_COUNT),
    v.check(files => areDistinct(files.map(file => file.name)), 'File names must be unique'),
  ),
});

export function assertFileSize(name, byteCount) {
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new Error(`${name}: ${byteCount} bytes exceeds the limit of ${MAX_FILE_BYTE_COUNT}`);
  }
}
