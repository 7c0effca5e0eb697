import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getPositiveModulo } from './modulo';

/** Returns the habit for a local calendar date. Consecutive dates step through `habits` in order. */
export function selectDailyHabit(habits, date) {
  const dayNumber = differenceInCalendarDays(date, new Date(2027, 0, 4));
  return habits[getPositiveModulo(dayNumber, habits.length)];
}
