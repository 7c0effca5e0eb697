import { buildStoreFiles, readBundledFile, renameFirstHabit } from '../../test/contentFiles';
import {
  createRefreshServices,
  launchAndGetContent,
  launchAndRefresh,
  listDownloads,
} from '../../test/contentRefreshSteps';
import { startContentServer } from '../../test/startContentServer';
import { createHttpContentSource } from './httpContentSource';

let server;
let services;

beforeEach(async () => {
  server = await startContentServer(
    buildStoreFiles({ version: 2, changes: renameFirstHabit('Zoom out — café') }),
  );
  services = await createRefreshServices();
  services.contentSource = createHttpContentSource(server.url);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  return server.close();
});

const respondWithStatus = status => response => response.writeHead(status).end();

function respondWithHtml(response) {
  response.writeHead(200, { 'Content-Type': 'text/html' }).end('<html>Sign in to Wi-Fi</html>');
}

test('a refresh downloads a newer version from a static server', async () => {
  await launchAndRefresh(services);

  expect((await launchAndGetContent(services)).habits[0].title).toBe('Zoom out — café');
});

test('returns the exact bytes of an image', async () => {
  const bytes = await services.contentSource.getFile('images/delays.png');

  expect(readBundledFile('images/delays.png').equals(bytes)).toBe(true);
});

test('accepts a store address with a trailing slash', async () => {
  const manifest = await createHttpContentSource(`${server.url}/`).getManifest();

  expect(manifest.version).toBe(2);
});

test('asks caches to revalidate', async () => {
  await services.contentSource.getManifest();

  expect(server.requests[0].headers['cache-control']).toBe('no-cache');
});

test('rejects an oversized Content-Length without waiting for the body', async () => {
  server.files.set('habits.json', response =>
    response.writeHead(200, { 'Content-Length': 5_000_001 }).flushHeaders(),
  );

  await expect(services.contentSource.getFile('habits.json')).rejects.toThrow(
    'habits.json: 5000001 bytes exceeds the limit of 5000000',
  );
});

test.each(['manifest.json', 'habits.json'])(
  'aborts a stalled body of %s after 10 seconds',
  async name => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    server.files.set(name, response => response.writeHead(200).write('{'));
    const fetchResponse = globalThis.fetch;
    jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
      const response = await fetchResponse(url, options);
      if (url.endsWith(name)) {
        // The clock advances only once the headers have arrived and the body is being read.
        setImmediate(() => jest.advanceTimersByTime(10_000));
      }
      return response;
    });

    await expect(launchAndRefresh(services)).rejects.toMatchObject({ name: 'AbortError' });

    expect(await listDownloads(services)).toEqual([]);
  },
);

test('rejects when the server drops the connection', async () => {
  server.dropConnections();

  await expect(launchAndRefresh(services)).rejects.toThrow('fetch failed');
});

test.each([
  ['manifest.json', 'status 404', respondWithStatus(404), 'status 200, received 404'],
  ['manifest.json', 'status 500', respondWithStatus(500), 'status 200, received 500'],
  ['manifest.json', 'an HTML page with status 200', respondWithHtml, /^manifest\.json: .*JSON/],
  ['manifest.json', 'bad JSON', Buffer.from('{"version": 2,'), /^manifest\.json: .*JSON/],
  ['habits.json', 'status 206', respondWithStatus(206), 'status 200, received 206'],
  ['habits.json', 'status 404', respondWithStatus(404), 'status 200, received 404'],
  ['habits.json', 'status 500', respondWithStatus(500), 'status 200, received 500'],
  ['habits.json', 'an HTML page with status 200', respondWithHtml, 'habits.json: expected hash'],
  ['habits.json', 'a wrong hash', readBundledFile('habits.json'), 'habits.json: expected hash'],
])(
  'keeps the current content when %s arrives with %s',
  async (name, _fault, file, expectedError) => {
    server.files.set(name, file);

    await expect(launchAndRefresh(services)).rejects.toThrow(expectedError);

    expect((await launchAndGetContent(services)).version).toBe(1);
    expect(await listDownloads(services)).toEqual([]);
  },
);
