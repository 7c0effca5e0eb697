import fs from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.join(__dirname, '../src');

/** Returns `{ filePath, source }` for each JavaScript file in src that is not a test. */
export function listSourceFiles() {
  return fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(fileName => /(?<!\.test)\.jsx?$/.test(fileName))
    .map(fileName => path.join(SOURCE_DIRECTORY, fileName))
    .map(filePath => ({ filePath, source: fs.readFileSync(filePath, 'utf8') }));
}
