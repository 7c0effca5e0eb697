import { FIELD_LIMITS } from '../constants/fieldLimits';
import { isWithinLimit, sanitizeText } from './text';

export const TOPIC_FIELD_LIMITS = {
  title: FIELD_LIMITS.topicTitle,
  leftLabel: FIELD_LIMITS.topicLabel,
  rightLabel: FIELD_LIMITS.topicLabel,
};

export function hasValidLengths(topic) {
  return Object.entries(TOPIC_FIELD_LIMITS).every(([fieldName, limit]) =>
    isWithinLimit(topic[fieldName], limit),
  );
}

/** Ignores case. Two blank labels are a length problem, and do not count as equal. */
export function hasEqualLabels({ leftLabel, rightLabel }) {
  const [left, right] = [leftLabel, rightLabel].map(label => sanitizeText(label).toLowerCase());
  return left !== '' && left === right;
}
