// A format change writes under a new prefix, after migrating the values from this one.
const KEY_PREFIX = 'v1.';

export const DEFAULT_SETTINGS = {
  appearance: 'system',
  downloadedContent: null,
  hasSeenOnboarding: false,
  lastBackupAt: null,
  lastInitialPressId: null,
  lastSpinHabitId: null,
  pendingResetStep: null,
  pressedHabitId: null,
  reminders: {
    enabled: false,
    frequency: 'daily',
    timeOfDay: '08:00',
    habitIds: [],
    scheduledIds: [],
    rotation: null,
    isPermissionDenied: false,
    hasSchedulingFailed: false,
  },
};

/** Stores each setting as one JSON value, so that changing a setting is one atomic write. */
export function createSettings(keyValueStore) {
  const listeners = new Set();
  const values = {};
  for (const [name, defaultValue] of Object.entries(DEFAULT_SETTINGS)) {
    const json = keyValueStore.getString(KEY_PREFIX + name);
    values[name] = json === undefined ? defaultValue : JSON.parse(json);
  }

  return {
    get: name => values[name],

    set(name, value) {
      keyValueStore.set(KEY_PREFIX + name, JSON.stringify(value));
      values[name] = value;
      listeners.forEach(listener => listener());
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
