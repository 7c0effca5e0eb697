import bundledManifest from '../../content/manifest.json';
import { editDocument, editFirstRecord } from '../../test/contentFiles';
import {
  createRefreshServices,
  downloadContent,
  launchAndGetContent,
  listDownloads,
} from '../../test/contentRefreshSteps';

function buildFillerFiles(totalFileCount) {
  const length = totalFileCount - bundledManifest.files.length;
  return Object.fromEntries(Array.from({ length }, (_, index) => [`images/${index}.png`, 'image']));
}

const INVALID_NAMES = [
  '../habits.json',
  '/habits.json',
  'images/../habits.json',
  'images\\delays.png',
  'images/nested/delays.png',
  'sounds/delays.png',
  'Habits.json',
  'my habits.json',
  'habits.json?x=1',
  'habits.json\n',
  'index.js',
];

const INVALID_UPDATES = [
  ...INVALID_NAMES.map(name => ({
    fault: `the file name ${JSON.stringify(name)}`,
    changes: { [name]: '[]' },
    expectedError: /^manifest\.json, field files\.\d+\.name:/,
  })),
  {
    fault: 'a duplicate file name',
    mutateManifest: ({ files }) => files.push(files[0]),
    expectedError: 'manifest.json, field files: File names must be unique',
  },
  {
    fault: '501 files',
    changes: buildFillerFiles(501),
    expectedError: 'manifest.json, field files: Invalid length: Expected <=500 but received 501',
  },
  {
    fault: 'a file over 5 MB',
    changes: { 'images/delays.png': Buffer.alloc(5_000_001) },
    expectedError: 'images/delays.png: 5000001 bytes exceeds the limit of 5000000',
  },
  {
    fault: 'an unknown schemaVersion',
    mutateManifest: manifest => Object.assign(manifest, { schemaVersion: 2 }),
    expectedError: 'manifest.json, field schemaVersion:',
  },
  {
    fault: 'a missing document',
    changes: { 'ideas.json': null },
    expectedError: 'manifest.json, field files: ideas.json is missing',
  },
  {
    fault: 'a document that is not JSON',
    changes: { 'ideas.json': '[{' },
    expectedError: /^ideas\.json: .*JSON/,
  },
  {
    fault: 'a schema violation',
    changes: editFirstRecord('habits.json', { questions: ['Why?', 'How?'] }),
    expectedError: 'habits.json, field 0.questions:',
  },
  {
    fault: 'a date that does not exist',
    changes: editFirstRecord('ideas.json', { publishedAt: '2027-02-31' }),
    expectedError: 'ideas.json, field 0.publishedAt: Date "2027-02-31" does not exist',
  },
  {
    fault: 'a context without challenges',
    changes: editDocument('challenges.json', challenges => challenges.splice(1)),
    expectedError: 'challenges.json: Each context needs at least one challenge',
  },
  {
    fault: 'a renamed self-assessment topic id',
    changes: editFirstRecord('sort-topics.json', { id: 'assessment' }),
    expectedError: 'sort-topics.json: Exactly one topic must have kind "selfAssessment"',
  },
  {
    fault: 'a reference to a missing image',
    changes: editFirstRecord('products.json', { imageKey: 'absent' }),
    expectedError: 'products.json, field 0.imageKey: images/absent.png is missing',
  },
  {
    fault: 'a missing thumbnail',
    changes: { 'images/big-picture-thumbnail.png': null },
    expectedError: 'habits.json, field 0.imageKey: images/big-picture-thumbnail.png is missing',
  },
  {
    fault: 'a reference to a missing habit',
    changes: editFirstRecord('ideas.json', { habitIds: ['absent'] }),
    expectedError: 'ideas.json, field 0.habitIds.0:',
  },
  {
    fault: 'a repeated habit reference',
    changes: editFirstRecord('ideas.json', { habitIds: ['delays', 'delays'] }),
    expectedError: 'ideas.json, field 0.habitIds: Habit ids must be unique',
  },
  {
    fault: 'a changed habit id',
    changes: editFirstRecord('habits.json', { id: 'whole-picture' }),
    expectedError: 'habits.json, field 0.id:',
  },
  {
    fault: 'a duplicate habit id',
    changes: editFirstRecord('habits.json', { id: 'delays' }),
    expectedError: 'Duplicate id "delays"',
  },
  {
    fault: '13 habits',
    changes: editDocument('habits.json', habits => habits.pop()),
    expectedError: 'habits.json: Invalid length: Expected 14 but received 13',
  },
  {
    fault: 'an http: product link',
    changes: editFirstRecord('products.json', { externalUrl: 'http://shop.example/' }),
    expectedError: 'products.json, field 0.externalUrl: Expected an https: URL',
  },
  {
    fault: 'a tel: source link',
    changes: editFirstRecord('ideas.json', { source: { name: 'School', url: 'tel:0123' } }),
    expectedError: 'ideas.json, field 0.source.url: Expected an https: URL',
  },
];

test.each(INVALID_UPDATES)(
  'rejects an update with $fault',
  async ({ changes, mutateManifest, expectedError }) => {
    const services = await createRefreshServices();

    await expect(
      downloadContent(services, { version: 2, changes, mutateManifest }),
    ).rejects.toThrow(expectedError);

    expect((await launchAndGetContent(services)).version).toBe(1);
    expect(await listDownloads(services)).toEqual([]);
  },
);

test.each([
  ['500 files', buildFillerFiles(500)],
  ['a file of exactly 5 MB', { 'images/delays.png': Buffer.alloc(5_000_000) }],
])('accepts an update with %s', async (_limit, changes) => {
  const services = await createRefreshServices();

  await downloadContent(services, { version: 2, changes });

  expect((await launchAndGetContent(services)).version).toBe(2);
});
