import { FIELD_LIMITS } from '../constants/fieldLimits';
import { HABIT_IDS } from './habitIds';
import { selectRandomHabitId } from './spinner';
import { countCharacters, sanitizeText } from './text';

/** Each team needs a habit of its own. */
export const TEAM_COUNT = { min: 2, max: HABIT_IDS.length, initial: 4 };

export function createTeam(name) {
  return { name, habitId: null, answer: '' };
}

function hasTeamNamed(teams, name) {
  return teams.some(
    team => sanitizeText(team.name).toLowerCase() === sanitizeText(name).toLowerCase(),
  );
}

/** Appends a team with the first of `defaultNames` that is not in use, up to TEAM_COUNT.max. */
export function addTeam(teams, defaultNames) {
  if (teams.length === TEAM_COUNT.max) {
    return teams;
  }
  return [...teams, createTeam(defaultNames.find(name => !hasTeamNamed(teams, name)))];
}

export function updateTeam(teams, teamIndex, changes) {
  return teams.map((team, index) => (index === teamIndex ? { ...team, ...changes } : team));
}

/** Returns 'empty', 'tooLong', 'duplicate' or null. Of two equal names, the later is the duplicate. */
export function getTeamNameProblem(teams, teamIndex) {
  const { name } = teams[teamIndex];
  const characterCount = countCharacters(name);
  if (characterCount < FIELD_LIMITS.teamName.min) {
    return 'empty';
  }
  if (characterCount > FIELD_LIMITS.teamName.max) {
    return 'tooLong';
  }
  return hasTeamNamed(teams.slice(0, teamIndex), name) ? 'duplicate' : null;
}

export function hasValidTeamNames(teams) {
  return teams.every((_team, index) => getTeamNameProblem(teams, index) === null);
}

export function getDealtHabitIds(teams) {
  return teams.map(team => team.habitId).filter(habitId => habitId !== null);
}

/** Returns the first team without a habit, or undefined once every team has one. */
export function findNextTeam(teams) {
  return teams.find(team => team.habitId === null);
}

export function selectUndealtHabitId(teams, random) {
  return selectRandomHabitId(getDealtHabitIds(teams), random);
}

/** Gives `habitId` to the first team without a habit. */
export function dealHabit(teams, habitId) {
  return updateTeam(teams, teams.indexOf(findNextTeam(teams)), { habitId });
}

export function dealRemainingHabits(teams, random) {
  let dealtTeams = teams;
  while (findNextTeam(dealtTeams)) {
    dealtTeams = dealHabit(dealtTeams, selectUndealtHabitId(dealtTeams, random));
  }
  return dealtTeams;
}
