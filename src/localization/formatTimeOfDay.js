import { format } from 'date-fns/format';
import { parseTimeOfDay } from '../domain/timeOfDay';

/** Returns "08:00" or "8:00 AM", following the clock setting of the `locale` service. */
export function formatTimeOfDay(timeOfDay, locale) {
  return locale.uses24HourClock() ? timeOfDay : format(parseTimeOfDay(timeOfDay), 'h:mm a');
}
