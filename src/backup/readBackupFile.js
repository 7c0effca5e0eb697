import * as v from 'valibot';
import { areDistinct } from '../domain/collections';
import { BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_BYTES } from './backupFormat';
import { preferencesSchema } from './preferences';
import { timestampSchema } from './recordSchemas';
import { RECORD_TYPES } from './recordTypes';

const FORMAT_PROPERTY_PATTERN = new RegExp(`"format"\\s*:\\s*"${BACKUP_FORMAT}"`);

function createRecordListSchema(recordSchema) {
  return v.pipe(
    v.array(recordSchema),
    v.check(records => areDistinct(records.map(record => record.id))),
  );
}

const backupSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.literal(BACKUP_VERSION),
  createdAt: timestampSchema,
  preferences: preferencesSchema,
  records: v.object(
    Object.fromEntries(
      RECORD_TYPES.map(({ name, schema }) => [name, createRecordListSchema(schema)]),
    ),
  ),
});

function parseBackup(text) {
  let json;
  try {
    // trim also removes a byte order mark, which JSON.parse rejects.
    json = JSON.parse(text.trim());
  } catch {
    return { problem: { kind: FORMAT_PROPERTY_PATTERN.test(text) ? 'truncated' : 'foreign' } };
  }
  if (json?.format !== BACKUP_FORMAT) {
    return { problem: { kind: 'foreign' } };
  }
  if (json.version > BACKUP_VERSION) {
    return { problem: { kind: 'newer' } };
  }
  const { success, output, issues } = v.safeParse(backupSchema, json, { abortEarly: true });
  return success
    ? { backup: output }
    : { problem: { kind: 'invalid', path: issues[0].path.map(item => item.key) } };
}

/**
 * Takes a file from `documents.pickFile`. Resolves to `{ backup }`, or to `{ problem }` whose `kind`
 * is 'empty', 'tooLarge' (with `size`), 'foreign', 'truncated', 'newer' or 'invalid' (with `path`).
 */
export async function readBackupFile({ size, readText }) {
  // On Android readText rejects for an empty file.
  if (size === 0) {
    return { problem: { kind: 'empty' } };
  }
  if (size > MAX_BACKUP_BYTES) {
    return { problem: { kind: 'tooLarge', size } };
  }
  return parseBackup(await readText());
}

/** Returns what readBackupFile would for a file that holds `text`. */
export function readBackupText(text) {
  return readBackupFile({ size: new TextEncoder().encode(text).length, readText: () => text });
}
