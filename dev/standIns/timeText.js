import { format } from 'date-fns/format';
import { set } from 'date-fns/set';

const TIME_PATTERN = /^([01]\d|2[0-3]):([0-5]\d)$/;

export function formatTimeText(date) {
  return format(date, 'HH:mm');
}

/** Returns `referenceDate` at the time in `text`, or null unless `text` is a complete 'HH:mm'. */
export function parseTimeText(text, referenceDate) {
  const match = TIME_PATTERN.exec(text);
  return match && set(referenceDate, { hours: Number(match[1]), minutes: Number(match[2]) });
}
