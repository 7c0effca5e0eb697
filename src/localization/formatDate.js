import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { t } from './i18n';

/** Returns "Today", "Yesterday", "Tue", "2 Jan" or "18 Dec 2026". */
export function formatShortDate(date, today = new Date()) {
  const ageInDays = differenceInCalendarDays(today, date);
  if (ageInDays === 0) {
    return t('common.today');
  }
  if (ageInDays === 1) {
    return t('common.yesterday');
  }
  if (ageInDays > 1 && ageInDays < 7) {
    return format(date, 'EEE');
  }
  return format(date, isSameYear(date, today) ? 'd MMM' : 'd MMM yyyy');
}

/** Returns "8 January 2027". */
export function formatFullDate(date) {
  return format(date, 'd MMMM yyyy');
}

/** Returns "Friday 8 January". */
export function formatWeekdayAndDate(date) {
  return format(date, 'EEEE d MMMM');
}
