import { assertString } from './assertString';

// iOS keeps the 64 earliest triggers and discards the others without an error.
const MAX_PENDING_TRIGGERS = 64;
const INITIAL_STATE = {
  permission: 'undetermined',
  channelName: null,
  pendingTriggers: [],
  deliveredTriggers: [],
};

function excludeTriggers(triggers, ids) {
  return triggers.filter(trigger => !ids.includes(trigger.id));
}

function getTrigger(triggers, id) {
  const trigger = triggers.find(candidate => candidate.id === id);
  if (!trigger) {
    throw new Error(`No trigger has the id "${id}"`);
  }
  return trigger;
}

function assertTrigger({ id, timestamp, title, body, habitId }) {
  assertString('id', id);
  assertString('title', title);
  assertString('body', body);
  assertString('habitId', habitId);
  if (id === '' || body === '') {
    throw new Error('id and body must not be empty');
  }
  if (!Number.isFinite(timestamp) || timestamp <= Date.now()) {
    throw new RangeError(`timestamp must be a future time in milliseconds, received ${timestamp}`);
  }
}

export function createNotifications({ state: initialState = INITIAL_STATE, onChange } = {}) {
  const listeners = new Set();
  let state = initialState;
  let backgroundHandler = null;
  let initialPress = null;

  function updateState(changes) {
    state = { ...state, ...changes };
    onChange?.();
  }

  // The app counts as in the foreground while it has a subscriber.
  async function emitEvent(event) {
    if (listeners.size > 0) {
      listeners.forEach(listener => listener(event));
    } else {
      await backgroundHandler?.(event);
    }
  }

  const notifications = {
    openSettingsCount: 0,

    async requestPermission() {
      if (state.permission === 'undetermined') {
        updateState({ permission: 'granted' });
      }
      return state.permission === 'granted';
    },

    async hasPermission() {
      return state.permission === 'granted';
    },

    async openSettings() {
      notifications.openSettingsCount += 1;
    },

    async createChannel({ name }) {
      assertString('name', name);
      updateState({ channelName: name });
    },

    async scheduleTrigger(trigger) {
      assertTrigger(trigger);
      // Android drops a notification whose channel does not exist.
      if (state.channelName === null) {
        throw new Error('createChannel must be called before scheduleTrigger');
      }
      const pendingTriggers = [...excludeTriggers(state.pendingTriggers, [trigger.id]), trigger]
        .sort((first, second) => first.timestamp - second.timestamp)
        .slice(0, MAX_PENDING_TRIGGERS);
      updateState({ pendingTriggers });
    },

    async getPendingTriggers() {
      return state.pendingTriggers.map(({ id, timestamp, title, body }) => ({
        id,
        timestamp,
        title,
        body,
      }));
    },

    async cancelTriggers(ids) {
      ids.forEach((id, index) => assertString(`ids[${index}]`, id));
      updateState({ pendingTriggers: excludeTriggers(state.pendingTriggers, ids) });
    },

    async getDeliveredIds() {
      return state.deliveredTriggers.map(({ id }) => id);
    },

    async dismissDelivered(ids) {
      updateState({ deliveredTriggers: excludeTriggers(state.deliveredTriggers, ids) });
    },

    async cancelAll() {
      updateState({ pendingTriggers: [], deliveredTriggers: [] });
    },

    async getInitialPress() {
      return initialPress;
    },

    subscribe(listener) {
      listeners.add(listener);
      return function unsubscribe() {
        listeners.delete(listener);
      };
    },

    setBackgroundHandler(handler) {
      backgroundHandler = handler;
    },

    setPermission(permission) {
      updateState({ permission });
    },

    async deliver(id) {
      const trigger = getTrigger(state.pendingTriggers, id);
      updateState({
        pendingTriggers: excludeTriggers(state.pendingTriggers, [id]),
        deliveredTriggers: [...excludeTriggers(state.deliveredTriggers, [id]), trigger],
      });
      await emitEvent({ type: 'delivered', id, habitId: trigger.habitId });
    },

    /** Accepts a delivered or pending `id`. Without a subscriber, it becomes the initial press. */
    async press(id) {
      const { habitId } = getTrigger([...state.deliveredTriggers, ...state.pendingTriggers], id);
      updateState({
        pendingTriggers: excludeTriggers(state.pendingTriggers, [id]),
        deliveredTriggers: excludeTriggers(state.deliveredTriggers, [id]),
      });
      if (listeners.size === 0) {
        initialPress = { id, habitId };
      }
      await emitEvent({ type: 'press', id, habitId });
    },

    exportState() {
      return state;
    },
  };
  return notifications;
}
