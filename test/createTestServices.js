import fs from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';
import { loadFixture } from '../dev/fixtures/loadFixture';
import { createStandInServices } from '../dev/standIns/createStandInServices';

const CONTENT_DIRECTORY = path.join(__dirname, '../content');

const bundledContent = {
  readText: async name => fs.readFileSync(path.join(CONTENT_DIRECTORY, name), 'utf8'),
  getUri: name => `asset:/content/${name}`,
};

/** `fixture: null` is a fresh install. Other options go to createStandInServices. */
export async function createTestServices({ fixture = 'empty', ...standInOptions } = {}) {
  const services = createStandInServices({
    SQL: await initSqlJs(),
    bundledContent,
    ...standInOptions,
  });
  if (fixture) {
    await loadFixture(services, fixture);
  }
  return services;
}
