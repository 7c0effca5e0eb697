import { formatFullDate } from '../../localization/formatDate';
import { t } from '../../localization/i18n';

export function formatTeamHeading(team, habit) {
  return `${team.name}: ${habit.title}`;
}

/** Returns a saved game as plain text for the share sheet. */
export function formatDebrief({ createdAt, challengeText, teams, debrief }, habitsById) {
  const paragraphs = [
    t('groupPlay.debrief.shareHeading', { date: formatFullDate(createdAt) }),
    t('game.answer.shareChallenge', { text: challengeText }),
    ...teams.map(team => `${formatTeamHeading(team, habitsById[team.habitId])}\n${team.answer}`),
  ];
  if (debrief.trim() !== '') {
    paragraphs.push(`${t('groupPlay.debrief.notesLabel')}\n${debrief}`);
  }
  return paragraphs.map(paragraph => paragraph.trim()).join('\n\n');
}
