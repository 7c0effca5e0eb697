import { createHash } from 'node:crypto';
import fs from 'node:fs';

export const CONTENT_DIRECTORY = 'content';

const SYSTEM_FILE_PATTERN = /^(\..*|Thumbs\.db|desktop\.ini)$/;

export function getContentPath(name) {
  return `${CONTENT_DIRECTORY}/${name}`;
}

export function hashBytes(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

export function encodeJson(value) {
  return Buffer.from(`${JSON.stringify(value, null, 2)}\n`);
}

/** Sorted entry names, without those that Finder and Explorer add. A missing directory has none. */
export function listDirectory(directoryPath) {
  const names = fs.existsSync(directoryPath) ? fs.readdirSync(directoryPath) : [];
  return names.filter(name => !SYSTEM_FILE_PATTERN.test(name)).sort();
}

/** Reads a UTF-8 file, without its byte order mark. */
export function readText(filePath) {
  const bytes = fs.readFileSync(filePath);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new Error(`${filePath}: Invalid encoding. Save the file as UTF-8.`, { cause: error });
  }
}
