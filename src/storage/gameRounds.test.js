import { createTestApp } from '../../test/createTestApp';
import { buildGameRound } from '../../test/records';
import { listGameRounds, saveGameRound, summarizeRoundsByChallenge } from './gameRounds';

let app;

function searchRoundIds(query) {
  const parameters = { query, habitTitlesById: app.content.habitTitlesById, limit: 50, offset: 0 };
  return listGameRounds(app.database, parameters).map(round => round.id);
}

beforeEach(async () => {
  app = await createTestApp();
  saveGameRound(app.database, buildGameRound({ id: 'older', answer: 'The Café is 100% full' }));
  saveGameRound(app.database, buildGameRound({ id: 'newer', habitId: 'leverage' }));
});

test.each([
  ['an empty query lists all rounds, newest first', '', ['newer', 'older']],
  ['case and accents are ignored', 'CAFE', ['older']],
  ['the challenge text is searched', 'queue', ['newer', 'older']],
  ['the habit title is searched', 'lever', ['newer']],
  ['every term must match', 'delays bell', []],
  ['a percent sign is literal', '%', ['older']],
  ['SQL is literal', "' OR 1=1 --", []],
  ['a pasted essay is accepted', 'zebra '.repeat(5000), []],
])('in a search, %s', (_description, query, expectedIds) => {
  expect(searchRoundIds(query)).toEqual(expectedIds);
});

test('summarises the rounds of the requested challenges', () => {
  saveGameRound(app.database, buildGameRound({ id: 'third' }));

  expect(summarizeRoundsByChallenge(app.database, ['challenge-1', 'unplayed'])).toEqual({
    'challenge-1': { roundCount: 3, habitIds: ['delays', 'leverage'] },
  });
});
