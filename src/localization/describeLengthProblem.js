import { formatNumber } from './formatNumber';
import { t } from './i18n';

/** Says how far `characterCount` is outside `limit`. Returns null when it is inside. */
export function describeLengthProblem(characterCount, limit) {
  if (characterCount > limit.max) {
    const count = characterCount - limit.max;
    return t('common.counter.over', { count, formattedCount: formatNumber(count) });
  }
  if (characterCount < limit.min) {
    return t('common.counter.under', { count: limit.min - characterCount });
  }
  return null;
}
