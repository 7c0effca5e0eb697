import { editFirstRecord, renameFirstHabit } from '../../test/contentFiles';
import {
  createRefreshServices,
  downloadContent,
  launchAndGetContent,
  launchAndRefresh,
  listDownloads,
  publishContent,
  readDownloadedImage,
} from '../../test/contentRefreshSteps';
import { relaunchTestApp } from '../../test/createTestApp';
import { refreshContent } from './refreshContent';

const SERVICE_NAMES = ['fileSystem', 'contentSource', 'network', 'keyValueStore'];

function buildVersion(version) {
  return {
    version,
    changes: {
      ...renameFirstHabit(`Habit ${version}`),
      ...editFirstRecord('ideas.json', { title: `Idea ${version}` }),
      'images/delays.png': `image ${version}`,
      'images/leverage.png': 'shared image',
    },
  };
}

/** The device shows version 3 and still holds version 2. The store has version 4. */
async function createOutdatedServices() {
  const services = await createRefreshServices();
  await downloadContent(services, buildVersion(2));
  await downloadContent(services, buildVersion(3));
  publishContent(services, buildVersion(4));
  return services;
}

/** Fails each service call whose index satisfies `shouldFail`. Resolves to the names called. */
async function refreshWithFaults(services, shouldFail) {
  const app = await relaunchTestApp(services);
  const operationNames = [];
  for (const service of SERVICE_NAMES.map(name => services[name])) {
    const methods = Object.entries(service).filter(([, value]) => typeof value === 'function');
    for (const [methodName, method] of methods) {
      jest.spyOn(service, methodName).mockImplementation((...parameters) => {
        const operationIndex = operationNames.length;
        operationNames.push(methodName);
        if (shouldFail(operationIndex)) {
          throw new Error(`Injected failure in ${methodName}`);
        }
        return method(...parameters);
      });
    }
  }
  await Promise.allSettled([refreshContent(app)]);
  jest.restoreAllMocks();
  return operationNames;
}

async function launchAndSummarize(services) {
  const content = await launchAndGetContent(services);
  return [
    content.habits[0].title,
    content.ideas[0].title,
    await readDownloadedImage(services, content, 'delays'),
    await readDownloadedImage(services, content, 'leverage'),
  ].join(', ');
}

let allOperationNames;

beforeAll(async () => {
  allOperationNames = await refreshWithFaults(await createOutdatedServices(), () => false);
});

test('the scenario reaches every kind of operation', () => {
  expect([...new Set(allOperationNames)].sort()).toEqual([
    'copyFile',
    'exists',
    'getFile',
    'getManifest',
    'hashFile',
    'isOnline',
    'listDirectory',
    'makeDirectory',
    'readBundledText',
    'readText',
    'remove',
    'set',
    'writeBase64',
    'writeText',
  ]);
});

describe.each([
  ['any one operation fails', (index, faultIndex) => index === faultIndex],
  ['the process is killed at any operation', (index, faultIndex) => index >= faultIndex],
])('after %s', (_fault, shouldFail) => {
  async function forEachFault(verifyServices) {
    for (const faultIndex of allOperationNames.keys()) {
      const services = await createOutdatedServices();
      await refreshWithFaults(services, index => shouldFail(index, faultIndex));
      await verifyServices(services);
    }
  }

  test('the next launch shows one complete version', () =>
    forEachFault(async services => {
      expect([
        'Habit 3, Idea 3, image 3, shared image',
        'Habit 4, Idea 4, image 4, shared image',
      ]).toContain(await launchAndSummarize(services));
    }));

  test('the next launch leaves no stray directory', () =>
    forEachFault(async services => {
      services.network.setOnline(false);
      const app = await relaunchTestApp(services);

      await refreshContent(app);

      const { directoryName } = app.settings.get('downloadedContent');
      expect(await listDownloads(services)).toEqual([directoryName]);
    }));

  test('the next refresh succeeds', () =>
    forEachFault(async services => {
      await launchAndRefresh(services);

      expect(await launchAndSummarize(services)).toBe('Habit 4, Idea 4, image 4, shared image');
    }));
});
