import * as v from 'valibot';
import { updateReminderSettings } from '../storage/reminders';

export const preferencesSchema = v.object({
  appearance: v.picklist(['system', 'light', 'dark']),
  reminders: v.object({
    enabled: v.boolean(),
    frequency: v.picklist(['daily', 'weekdays']),
    timeOfDay: v.pipe(v.string(), v.isoTime()),
  }),
});

/** Returns the settings that the user chose. The others describe this device and stay on it. */
export function getPreferences(settings) {
  const { enabled, frequency, timeOfDay } = settings.get('reminders');
  return { appearance: settings.get('appearance'), reminders: { enabled, frequency, timeOfDay } };
}

/** Returns the entries of `preferences` that differ from the current settings. */
export function getChangedPreferences(settings, preferences) {
  const currentPreferences = getPreferences(settings);
  return Object.fromEntries(
    Object.entries(preferences).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(currentPreferences[name]),
    ),
  );
}

export function savePreferences(settings, { appearance, reminders }) {
  settings.set('appearance', appearance);
  updateReminderSettings(settings, reminders);
}
