import fc from 'fast-check';
import {
  addTeam,
  createTeam,
  dealHabit,
  dealRemainingHabits,
  getDealtHabitIds,
  getTeamNameProblem,
} from './teams';

const buildTeams = length => Array.from({ length }, (_team, index) => createTeam(`Team ${index}`));

describe('dealRemainingHabits', () => {
  test('gives every team a different habit', () => {
    const unitInterval = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });
    fc.assert(
      fc.property(
        fc.integer({ min: 2, max: 14 }),
        fc.infiniteStream(unitInterval),
        (teamCount, randomValues) => {
          const teams = dealRemainingHabits(buildTeams(teamCount), () => randomValues.next().value);

          expect(new Set(getDealtHabitIds(teams)).size).toBe(teamCount);
        },
      ),
    );
  });

  test('keeps a habit that is already dealt', () => {
    const teams = dealRemainingHabits(dealHabit(buildTeams(2), 'delays'), () => 0);

    expect(getDealtHabitIds(teams)).toEqual(['delays', 'big-picture']);
  });
});

describe('addTeam', () => {
  test('skips a default name that is in use', () => {
    const teams = addTeam([createTeam('otters ')], ['Otters', 'Herons']);

    expect(teams[1].name).toBe('Herons');
  });

  test('adds no fifteenth team', () => {
    expect(addTeam(buildTeams(14), ['Otters'])).toHaveLength(14);
  });
});

test.each([
  ['  ', 'empty'],
  ['a'.repeat(31), 'tooLong'],
  [' OTTERS', 'duplicate'],
  ['🦦'.repeat(30), null],
])('the name "%s" after Otters has the problem %s', (name, expectedProblem) => {
  expect(getTeamNameProblem([createTeam('Otters'), createTeam(name)], 1)).toBe(expectedProblem);
});
