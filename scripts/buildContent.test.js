import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { editFirstRecord, readBundledFile, renameFirstHabit } from '../test/contentFiles';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const COPIED_PATHS = ['content', 'assets/illustrations', 'assets/illustrations.lock.json'];
const BUNDLED_MANIFEST = JSON.parse(readBundledFile('manifest.json'));
const SQUARE_SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 8 8"><circle r="4"/></svg>';

let workingDirectory;

const resolvePath = relativePath => path.join(workingDirectory, relativePath);
const writeFile = (relativePath, data) => fs.writeFileSync(resolvePath(relativePath), data);
const readManifest = () => JSON.parse(fs.readFileSync(resolvePath('content/manifest.json')));

function writeContentFiles(changes) {
  Object.entries(changes).forEach(([name, data]) => writeFile(`content/${name}`, data));
}

function runBuild(...scriptArguments) {
  const scriptPath = path.join(__dirname, 'buildContent.mjs');
  return spawnSync(process.execPath, ['--no-warnings', scriptPath, ...scriptArguments], {
    cwd: workingDirectory,
    encoding: 'utf8',
  });
}

function createJpeg() {
  return sharp(Buffer.from(SQUARE_SVG)).jpeg().toBuffer();
}

beforeEach(() => {
  workingDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'understory-content-'));
  for (const relativePath of COPIED_PATHS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, relativePath), resolvePath(relativePath), {
      recursive: true,
    });
  }
});

afterEach(() => fs.rmSync(workingDirectory, { recursive: true }));

test('the committed manifest and images are up to date', () => {
  expect(runBuild('--check')).toMatchObject({ status: 0, stderr: '' });
});

test('--check fails on a stale manifest', () => {
  writeFile(
    'content/habits.json',
    String(readBundledFile('habits.json')).replace('"title": "', '"title": "New '),
  );

  expect(runBuild('--check')).toMatchObject({
    status: 1,
    stderr: 'content/manifest.json is stale. Run npm run build:content.\n',
  });
});

test('keeps the manifest when no hash changes', () => {
  expect(runBuild().status).toBe(0);
  expect(readManifest()).toEqual(BUNDLED_MANIFEST);
});

test.each([
  ['content/habits.json', renameFirstHabit('Zoom out')['habits.json']],
  ['assets/illustrations/delays.svg', SQUARE_SVG],
])('raises the version once after a change to %s', (relativePath, text) => {
  writeFile(relativePath, text);

  runBuild();
  runBuild();

  expect(readManifest().version).toBe(BUNDLED_MANIFEST.version + 1);
});

test('a byte order mark and CRLF line endings do not change a hash', () => {
  const text = String(readBundledFile('habits.json'));
  writeFile('content/habits.json', `\uFEFF${text.replaceAll('\n', '\r\n')}`);

  expect(runBuild().status).toBe(0);
  expect(fs.readFileSync(resolvePath('content/habits.json'), 'utf8')).toBe(text);
  expect(readManifest()).toEqual(BUNDLED_MANIFEST);
});

test.each([
  ['poster.svg', () => SQUARE_SVG],
  ['poster.JPG', createJpeg],
])('renders %s as a 4:3 PNG in both sizes', async (sourceName, createSource) => {
  writeFile(`assets/illustrations/${sourceName}`, await createSource());

  runBuild();

  const readMetadata = name => sharp(resolvePath(`content/images/${name}`)).metadata();
  expect(await readMetadata('poster.png')).toMatchObject({ width: 1200, height: 900 });
  expect(await readMetadata('poster-thumbnail.png')).toMatchObject({ width: 360, height: 270 });
});

test('deletes the images of a removed source', () => {
  writeFile('assets/illustrations/poster.svg', SQUARE_SVG);
  runBuild();
  fs.rmSync(resolvePath('assets/illustrations/poster.svg'));

  expect(runBuild().stdout).toContain('Deleted content/images/poster.png');
  expect(fs.existsSync(resolvePath('content/images/poster.png'))).toBe(false);
});

test('ignores the files that Finder and Explorer add', () => {
  writeFile('content/.DS_Store', '');
  writeFile('assets/illustrations/Thumbs.db', '');

  expect(runBuild('--check').status).toBe(0);
});

test('writes nothing when validation fails', () => {
  writeFile('assets/illustrations/poster.svg', SQUARE_SVG);
  writeContentFiles(renameFirstHabit(''));

  runBuild();

  expect(fs.existsSync(resolvePath('content/images/poster.png'))).toBe(false);
  expect(readManifest()).toEqual(BUNDLED_MANIFEST);
});

test.each([
  ['habits.json, field 0.title: Text must not be empty', renameFirstHabit(' ')],
  ['ideas.json, field 0.imagekey: Unknown field', editFirstRecord('ideas.json', { imagekey: 'a' })],
  ['ideas.json, field 0.id: Invalid format', editFirstRecord('ideas.json', { id: 'two\nlines' })],
  ['ideas.json: Unexpected token, expected "," (3:1)', { 'ideas.json': '[\n{}\n{}]' }],
  ['ideas.json: Invalid encoding', { 'ideas.json': Buffer.from('["café"]', 'latin1') }],
  ['exceeds the limit of 5000000', editFirstRecord('ideas.json', { body: 'a'.repeat(5_000_000) })],
  ['ideas - Copy.json: Unknown file', { 'ideas - Copy.json': '[]' }],
  ['images/delays.png: Not written by the build', { 'images/delays.png': 'replacement' }],
  ['manifest.json, field version: Invalid type', { 'manifest.json': '{ "version": "2" }' }],
])('reports on one line: %s', (expectedError, changes) => {
  writeContentFiles(changes);

  const { status, stderr } = runBuild();

  expect(status).toBe(1);
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(expectedError)]);
});

test.each([
  ['My Poster.svg', 'Use only a-z, 0-9 and hyphens'],
  ['poster.png', 'Input file contains unsupported image format'],
  ['delays.webp', 'Another source also renders to images/delays.png'],
])('rejects the source %s', (sourceName, expectedError) => {
  writeFile(`assets/illustrations/${sourceName}`, 'not an image');

  expect(runBuild().stderr).toContain(`assets/illustrations/${sourceName}: ${expectedError}`);
});
