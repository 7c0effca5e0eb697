// scripts/buildContent.mjs also loads this module, so relative imports need their extension.
import * as v from 'valibot';
import { CONTENT_DOCUMENTS } from './contentSchema.js';
import { getImageFileName, getImageFileNames } from './imageFiles.js';
import { MANIFEST_FILE_NAME, manifestSchema } from './manifestSchema.js';

const ILLUSTRATED_DOCUMENTS = ['habits', 'ideas', 'products'];

export function parseJson(fileName, text) {
  try {
    // trim() also removes the byte order mark that Windows editors write.
    return JSON.parse(text.trim());
  } catch (error) {
    throw new Error(`${fileName}: ${error.message}`, { cause: error });
  }
}

export function validateDocument({ fileName, schema }, input) {
  const { success, output, issues } = v.safeParse(schema, input, { abortEarly: true });
  if (!success) {
    const fieldPath = v.getDotPath(issues[0]);
    const location = fieldPath ? `${fileName}, field ${fieldPath}` : fileName;
    throw new Error(`${location}: ${issues[0].message}`);
  }
  return output;
}

export function validateManifest(input) {
  return validateDocument({ fileName: MANIFEST_FILE_NAME, schema: manifestSchema }, input);
}

async function readJson(reader, fileName) {
  return parseJson(fileName, await reader.readText(fileName));
}

function assertDocumentsListed(listedNames) {
  for (const { fileName } of Object.values(CONTENT_DOCUMENTS)) {
    if (!listedNames.has(fileName)) {
      throw new Error(`${MANIFEST_FILE_NAME}, field files: ${fileName} is missing`);
    }
  }
}

function assertImagesListed(documents, listedNames) {
  for (const documentKey of ILLUSTRATED_DOCUMENTS) {
    documents[documentKey].forEach(({ imageKey }, index) => {
      const missingName =
        imageKey && getImageFileNames(imageKey).find(name => !listedNames.has(name));
      if (missingName) {
        const { fileName } = CONTENT_DOCUMENTS[documentKey];
        throw new Error(`${fileName}, field ${index}.imageKey: ${missingName} is missing`);
      }
    });
  }
}

export async function readManifest(reader) {
  return validateManifest(await readJson(reader, MANIFEST_FILE_NAME));
}

/**
 * Reads and validates one content version. `reader` is `{ readText(name), getUri(name) }`.
 * Invalid content rejects with an error that names the file and the field.
 */
export async function readContent(reader, manifest) {
  const listedNames = new Set(manifest.files.map(file => file.name));
  assertDocumentsListed(listedNames);
  const entries = await Promise.all(
    Object.entries(CONTENT_DOCUMENTS).map(async ([documentKey, definition]) => [
      documentKey,
      validateDocument(definition, await readJson(reader, definition.fileName)),
    ]),
  );
  const documents = Object.fromEntries(entries);
  assertImagesListed(documents, listedNames);
  return {
    ...documents,
    version: manifest.version,
    habitsById: Object.fromEntries(documents.habits.map(habit => [habit.id, habit])),
    habitTitlesById: Object.fromEntries(documents.habits.map(habit => [habit.id, habit.title])),
    getImageUri: (imageKey, size) => reader.getUri(getImageFileName(imageKey, size)),
  };
}
