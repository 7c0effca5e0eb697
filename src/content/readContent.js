// scripts/buildContent.mjs also loads this module, so relative imports need their extension.
import * as v from 'valibot';
import { CONTENT_DOCUMENTS } from './contentSchema.js';
import { getImageFileName, IMAGE_SIZES } from './imageFiles.js';
import { MANIFEST_FILE_NAME, manifestSchema } from './manifestSchema.js';

const ILLUSTRATED_DOCUMENTS = ['habits', 'ideas', 'products'];

async function readDocument(reader, { fileName, schema }) {
  try {
    // trim() also removes the byte order mark that Windows editors write.
    const json = (await reader.readText(fileName)).trim();
    return v.parse(schema, JSON.parse(json), { abortEarly: true });
  } catch (error) {
    const fieldPath = v.isValiError(error) && v.getDotPath(error.issues[0]);
    const location = fieldPath ? `${fileName}, field ${fieldPath}` : fileName;
    throw new Error(`${location}: ${error.message}`, { cause: error });
  }
}

function assertImagesListed(documents, manifest) {
  const listedNames = new Set(manifest.files.map(file => file.name));
  for (const documentKey of ILLUSTRATED_DOCUMENTS) {
    documents[documentKey].forEach(({ imageKey }, index) => {
      const missingName = Object.keys(IMAGE_SIZES)
        .map(size => getImageFileName(imageKey, size))
        .find(name => !listedNames.has(name));
      if (imageKey && missingName) {
        const { fileName } = CONTENT_DOCUMENTS[documentKey];
        throw new Error(`${fileName}, field ${index}.imageKey: ${missingName} is missing`);
      }
    });
  }
}

export function readManifest(reader) {
  return readDocument(reader, { fileName: MANIFEST_FILE_NAME, schema: manifestSchema });
}

/**
 * Reads and validates one content version. `reader` is `{ readText(name), getUri(name) }`.
 * Rejects with an error that names the file and the field.
 */
export async function readContent(reader, manifest) {
  const entries = await Promise.all(
    Object.entries(CONTENT_DOCUMENTS).map(async ([documentKey, definition]) => [
      documentKey,
      await readDocument(reader, definition),
    ]),
  );
  const documents = Object.fromEntries(entries);
  assertImagesListed(documents, manifest);
  return {
    ...documents,
    version: manifest.version,
    habitsById: Object.fromEntries(documents.habits.map(habit => [habit.id, habit])),
    habitTitlesById: Object.fromEntries(documents.habits.map(habit => [habit.id, habit.title])),
    getImageUri: (imageKey, size) => reader.getUri(getImageFileName(imageKey, size)),
  };
}
