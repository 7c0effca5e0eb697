import { format } from 'date-fns/format';

/** Returns the local calendar date of `date` at the wall-clock time `timeOfDay` ('HH:mm'). */
export function setTimeOfDay(date, timeOfDay) {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate(), hours, minutes);
}

/** Returns `timeOfDay` on a date with no daylight-saving change, for pickers and formatting. */
export function parseTimeOfDay(timeOfDay) {
  return setTimeOfDay(new Date(2026, 0, 15), timeOfDay);
}

export function getTimeOfDay(date) {
  return format(date, 'HH:mm');
}
