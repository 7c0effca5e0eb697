import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { createHttpContentSource } from '../../src/content/httpContentSource';
import { createStandInServices } from '../standIns/createStandInServices';
import { createKeyValueStore } from '../standIns/keyValueStore';
import { browserDocuments } from './browserDocuments';
import { BrowserTimePicker } from './BrowserTimePicker';
import { bundledContent } from './bundledContent';
import { queueSnapshot, readSnapshots } from './snapshotStore';

const SNAPSHOT_EXPORTERS = {
  database: services => services.exportDatabase(),
  fileSystem: services => services.fileSystem.exportState(),
  notifications: services => services.notifications.exportState(),
};

const localStorageEntries = {
  get: key => localStorage.getItem(key) ?? undefined,
  set: (key, value) => localStorage.setItem(key, value),
  delete: key => localStorage.removeItem(key),
};

// Browsers detect a raster format from its bytes, so one media type serves every image.
function createDataUri(path, base64 = '') {
  return `data:image/png;base64,${base64}`;
}

export async function createPreviewServices({ contentUrl, isPersistent, onChange }) {
  const [SQL, snapshots] = await Promise.all([
    initSqlJs({ locateFile: () => sqlWasmUrl }),
    isPersistent ? readSnapshots() : {},
  ]);

  function handleChange(serviceName) {
    if (isPersistent && serviceName in SNAPSHOT_EXPORTERS) {
      queueSnapshot(serviceName, () => SNAPSHOT_EXPORTERS[serviceName](services));
    }
    onChange(serviceName, services);
  }

  const services = {
    ...createStandInServices({
      SQL,
      bundledContent,
      databaseBytes: snapshots.database,
      fileSystemState: snapshots.fileSystem,
      notificationsState: snapshots.notifications,
      createFileUri: createDataUri,
      onChange: handleChange,
    }),
    keyValueStore: createKeyValueStore(isPersistent ? localStorageEntries : new Map()),
    contentSource: contentUrl ? createHttpContentSource(contentUrl) : null,
    documents: browserDocuments,
    TimePicker: BrowserTimePicker,
  };
  return services;
}
