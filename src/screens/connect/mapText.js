import { FIELD_LIMITS } from '../../constants/fieldLimits';
import { isWithinLimit, sanitizeText } from '../../domain/text';
import { formatBulletSection } from '../../localization/formatBulletSection';
import { t } from '../../localization/i18n';

export function describePair({ fromHabitId, toHabitId }, habitsById) {
  return t('connect.pair', {
    first: habitsById[fromHabitId].title,
    second: habitsById[toHabitId].title,
  });
}

/** Says why `map` cannot be saved or shared. Returns null if it can. */
export function describeMapProblem({ title, links }, habitsById) {
  const { mapTitle, linkLabel } = FIELD_LIMITS;
  if (sanitizeText(title) === '') {
    return t('connect.canvas.titleMissing');
  }
  if (!isWithinLimit(title, mapTitle)) {
    return t('connect.canvas.titleTooLong', { max: mapTitle.max });
  }
  const invalidLink = links.find(link => !isWithinLimit(link.label, linkLabel));
  if (invalidLink) {
    const pair = describePair(invalidLink, habitsById);
    return t('connect.canvas.labelTooLong', { pair, max: linkLabel.max });
  }
  return null;
}

export function buildMapSummary({ title, positions, links }, habitsById) {
  const habitItems = positions.map(({ habitId }) => habitsById[habitId].title);
  const linkItems = links.map(link => {
    const pair = describePair(link, habitsById);
    const label = sanitizeText(link.label);
    return label === '' ? pair : t('connect.export.labelledLink', { pair, label });
  });
  return [
    sanitizeText(title),
    formatBulletSection(t('connect.export.habitsHeading'), habitItems),
    links.length > 0
      ? formatBulletSection(t('connect.export.linksHeading'), linkItems)
      : t('connect.link.emptyTitle'),
  ].join('\n\n');
}
