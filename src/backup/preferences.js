import * as v from 'valibot';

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

export function savePreferences(settings, { appearance, reminders }) {
  settings.set('appearance', appearance);
  settings.set('reminders', { ...settings.get('reminders'), ...reminders });
}
