const REGEXP_SYNTAX_PATTERN = /[.*+?^${}()|[\]\\]/g;

/** Returns the ideas tagged with `habitId`, or all of them if it is null, newest first. */
export function listIdeas(ideas, habitId) {
  return ideas
    .filter(idea => habitId === null || idea.habitIds.includes(habitId))
    .sort((first, second) => Date.parse(second.publishedAt) - Date.parse(first.publishedAt));
}

/** An idea without a picture of its own uses the picture of its first habit. */
export function getIdeaImageKey(idea, habitsById) {
  return idea.imageKey ?? habitsById[idea.habitIds[0]].imageKey;
}

/** Splits `text` so that each exact occurrence of one of `habitTitles` is a segment of its own. */
export function splitAtHabitTitles(text, habitTitles) {
  const escapedTitles = habitTitles.map(title => title.replace(REGEXP_SYNTAX_PATTERN, '\\$&'));
  return text.split(new RegExp(`(${escapedTitles.join('|')})`));
}
