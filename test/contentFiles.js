import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

const CONTENT_DIRECTORY = path.join(__dirname, '../content');

export function readBundledFile(name) {
  return fs.readFileSync(path.join(CONTENT_DIRECTORY, name));
}

/** Returns `{ [name]: text }` for the bundled document after `mutateDocument` has changed it. */
export function editDocument(name, mutateDocument) {
  const document = JSON.parse(readBundledFile(name));
  mutateDocument(document);
  return { [name]: JSON.stringify(document) };
}

export function editFirstRecord(name, fields) {
  return editDocument(name, records => Object.assign(records[0], fields));
}

export function renameFirstHabit(title) {
  return editFirstRecord('habits.json', { title });
}

/**
 * Returns a content store as a Map from file name to Buffer: the bundled files with `changes`
 * applied, and their manifest. A null in `changes` removes that file.
 */
export function buildStoreFiles({ version, changes, mutateManifest }) {
  const manifest = JSON.parse(readBundledFile('manifest.json'));
  const bundledFiles = Object.fromEntries(
    manifest.files.map(({ name }) => [name, readBundledFile(name)]),
  );
  const entries = Object.entries({ ...bundledFiles, ...changes })
    .filter(([, data]) => data !== null)
    .map(([name, data]) => [name, Buffer.from(data)]);
  manifest.version = version;
  manifest.files = entries.map(([name, bytes]) => ({
    name,
    hash: createHash('sha256').update(bytes).digest('hex'),
  }));
  mutateManifest?.(manifest);
  return new Map([...entries, ['manifest.json', Buffer.from(JSON.stringify(manifest))]]);
}
