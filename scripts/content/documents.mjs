import * as prettier from 'prettier';
import { CONTENT_DOCUMENTS } from '../../src/content/contentSchema.js';
import { MANIFEST_FILE_NAME } from '../../src/content/manifestSchema.js';
import { CONTENT_DIRECTORY, getContentPath, listDirectory, readText } from './files.mjs';

const DOCUMENT_NAMES = Object.values(CONTENT_DOCUMENTS).map(({ fileName }) => fileName);

// Xcode bundles the whole directory, so a stray file would ship in the app.
function assertNoUnknownFiles() {
  const knownNames = [...DOCUMENT_NAMES, MANIFEST_FILE_NAME, 'images'];
  const unknownName = listDirectory(CONTENT_DIRECTORY).find(name => !knownNames.includes(name));
  if (unknownName) {
    throw new Error(`${unknownName}: Unknown file. Move it out of ${CONTENT_DIRECTORY}/.`);
  }
}

// Formatting before hashing keeps line endings, indentation and `npm run format` out of the hash.
async function formatDocument(name) {
  const text = readText(getContentPath(name));
  const options = await prettier.resolveConfig(import.meta.url);
  try {
    return Buffer.from(await prettier.format(text, { ...options, parser: 'json' }));
  } catch (error) {
    // The first line ends with "(line:column)", and the rest is a code frame.
    throw new Error(`${name}: ${error.message.split('\n')[0]}`, { cause: error });
  }
}

/** Resolves to a Map from each document's name to its formatted bytes. */
export async function formatDocuments() {
  assertNoUnknownFiles();
  const bytesByName = new Map();
  for (const name of DOCUMENT_NAMES) {
    bytesByName.set(name, await formatDocument(name));
  }
  return bytesByName;
}

function listFieldPaths(value, prefix = '') {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([key, child]) => [
    prefix + key,
    ...listFieldPaths(child, `${prefix}${key}.`),
  ]);
}

// Validation sorts some lists, so a record's index can differ between its input and its output.
function removeIndexes(fieldPath) {
  return fieldPath.replace(/\b\d+\b/g, '');
}

/**
 * The app drops unknown fields, so that an older release accepts newer content. In the build, such
 * a field is a misspelling, and a misspelt optional field would otherwise vanish without an error.
 */
export function assertNoUnknownFields(bytesByName, content) {
  for (const [documentKey, { fileName }] of Object.entries(CONTENT_DOCUMENTS)) {
    const knownPaths = new Set(listFieldPaths(content[documentKey]).map(removeIndexes));
    const unknownPath = listFieldPaths(JSON.parse(bytesByName.get(fileName))).find(
      fieldPath => !knownPaths.has(removeIndexes(fieldPath)),
    );
    if (unknownPath) {
      throw new Error(`${fileName}, field ${unknownPath}: Unknown field`);
    }
  }
}
