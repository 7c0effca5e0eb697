import { groupHabitIdsByZone, ZONES } from '../../domain/sortPlacement';
import { formatBulletSection } from '../../localization/formatBulletSection';
import { formatFullDate } from '../../localization/formatDate';
import { t } from '../../localization/i18n';

/** Takes a topic or a session. */
export function getZoneLabels({ leftLabel, rightLabel }) {
  return { left: leftLabel, right: rightLabel, unsorted: t('sort.unsorted') };
}

export function getMoveLabel(topic, zone) {
  return zone === 'unsorted'
    ? t('sort.board.putBack')
    : t('sort.board.moveTo', { label: getZoneLabels(topic)[zone] });
}

/** `placement` is the result of the move. */
export function describeMove({ topic, placement, habit, zone }) {
  return t(zone === 'unsorted' ? 'sort.board.returned' : 'sort.board.moved', {
    title: habit.title,
    label: getZoneLabels(topic)[zone],
    remaining: t('sort.board.remaining', { count: groupHabitIdsByZone(placement).unsorted.length }),
  });
}

/** Returns `{ zone, label, habitIds }` for both columns, and for the unsorted habits if any. */
export function listSessionGroups(session) {
  const labels = getZoneLabels(session);
  const habitIdsByZone = groupHabitIdsByZone(session);
  return ZONES.filter(zone => zone !== 'unsorted' || habitIdsByZone.unsorted.length > 0).map(
    zone => ({ zone, label: labels[zone], habitIds: habitIdsByZone[zone] }),
  );
}

export function formatSessionText(session, habitTitlesById) {
  const paragraphs = listSessionGroups(session).map(({ label, habitIds }) =>
    formatBulletSection(
      t('sort.session.zoneHeading', { label, count: habitIds.length }),
      habitIds.map(habitId => habitTitlesById[habitId]),
    ),
  );
  return [`${session.topicTitle}\n${formatFullDate(session.updatedAt)}`, ...paragraphs].join(
    '\n\n',
  );
}
