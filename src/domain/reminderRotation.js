import { addDays } from 'date-fns/addDays';
import { differenceInBusinessDays } from 'date-fns/differenceInBusinessDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isWeekend } from 'date-fns/isWeekend';
import { getPositiveModulo } from './modulo';
import { setTimeOfDay } from './timeOfDay';

// Notifee rejects a timestamp that has passed by the time it is validated.
const MIN_LEAD_TIME_MS = 5000;
// Calendar dates are held at noon, which no daylight-saving change skips or repeats.
const NOON = '12:00';

const FREQUENCIES = {
  daily: { isEligible: () => true, countEligibleDays: differenceInCalendarDays },
  weekdays: { isEligible: date => !isWeekend(date), countEligibleDays: differenceInBusinessDays },
};

function formatCalendarDate(date) {
  return format(date, 'yyyy-MM-dd');
}

function parseCalendarDate(text) {
  const [year, month, day] = text.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

function listUpcomingDates({ frequency, timeOfDay }, now, count) {
  const dates = [];
  for (let date = setTimeOfDay(now, NOON); dates.length < count; date = addDays(date, 1)) {
    const leadTimeMs = setTimeOfDay(date, timeOfDay) - now;
    if (FREQUENCIES[frequency].isEligible(date) && leadTimeMs >= MIN_LEAD_TIME_MS) {
      dates.push(date);
    }
  }
  return dates;
}

/**
 * Returns a rotation whose first reminder after `now` is for `anchorHabitId`. `preferences` is
 * `{ enabled, frequency, timeOfDay, habitIds }`. A paused rotation has a null `anchorDate`.
 */
export function createRotation(preferences, anchorHabitId, now) {
  const isActive = preferences.enabled && preferences.habitIds.length > 0;
  const [firstDate] = listUpcomingDates(preferences, now, 1);
  return {
    preferences,
    anchorHabitId,
    anchorDate: isActive ? formatCalendarDate(firstDate) : null,
  };
}

/** Returns the next `count` reminders as `{ id, timestamp, habitId }`. Ids sort by date. */
export function listUpcomingReminders(rotation, now, count) {
  if (!rotation?.anchorDate) {
    return [];
  }
  const { frequency, timeOfDay, habitIds } = rotation.preferences;
  const anchorDate = parseCalendarDate(rotation.anchorDate);
  const anchorIndex = habitIds.indexOf(rotation.anchorHabitId);
  return listUpcomingDates(rotation.preferences, now, count).map(date => {
    const offset = FREQUENCIES[frequency].countEligibleDays(date, anchorDate);
    return {
      id: `reminder-${formatCalendarDate(date)}`,
      timestamp: setTimeOfDay(date, timeOfDay).getTime(),
      habitId: habitIds[getPositiveModulo(anchorIndex + offset, habitIds.length)],
    };
  });
}
