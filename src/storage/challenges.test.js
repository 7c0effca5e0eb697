import { createTestApp } from '../../test/createTestApp';
import { buildChallenge, buildGameRound } from '../../test/records';
import {
  addChallenges,
  deleteChallenge,
  listChallenges,
  listChallengeTexts,
  saveChallenge,
} from './challenges';
import { getDraftValue, saveDraft } from './drafts';
import { getGameRound, saveGameRound } from './gameRounds';

let database;

beforeEach(async () => {
  ({ database } = await createTestApp());
  saveChallenge(database, buildChallenge({ context: 'science' }));
  saveGameRound(database, buildGameRound());
});

test('editing a challenge keeps its rounds with their original text', () => {
  saveChallenge(database, buildChallenge({ text: 'Why is the queue so short?' }));

  expect(getGameRound(database, 'round-1').challengeText).toBe('Why is the queue so long?');
});

test('deleting a challenge deletes its rounds in the same transaction', () => {
  const previousRevision = database.getRevision();

  deleteChallenge(database, 'challenge-1');

  expect(getGameRound(database, 'round-1')).toBeNull();
  expect(database.getRevision()).toBe(previousRevision + 1);
});

test('deleting a challenge keeps the rounds of other challenges', () => {
  saveGameRound(database, buildGameRound({ id: 'round-2', challengeId: 'science-wolves-return' }));

  deleteChallenge(database, 'challenge-1');

  expect(getGameRound(database, 'round-2')).not.toBeNull();
});

test('deleting a challenge deletes only the drafts that name it', () => {
  saveDraft(database, { id: 'spin:challenge-1:wheel', value: { answer: 'first' } });
  saveDraft(database, { id: 'spin:challenge-10:wheel', value: { answer: 'second' } });

  deleteChallenge(database, 'challenge-1');

  expect(getDraftValue(database, 'spin:challenge-1:wheel')).toBeNull();
  expect(getDraftValue(database, 'spin:challenge-10:wheel')).toEqual({ answer: 'second' });
});

test.each([
  ['science', 1],
  ['custom', 1],
  ['health', 0],
])('the %s context lists a custom science challenge %i time(s)', (context, expectedCount) => {
  expect(listChallenges(database, { context, limit: 50, offset: 0 })).toHaveLength(expectedCount);
});

test.each([9, 301])('rejects a text of %i characters', length => {
  expect(() => saveChallenge(database, buildChallenge({ text: 'a'.repeat(length) }))).toThrow(
    'CHECK',
  );
});

describe('addChallenges', () => {
  test('lists the new challenges first, in the given order', () => {
    addChallenges(database, { texts: ['First challenge', 'Second challenge'], context: 'custom' });

    expect(listChallengeTexts(database)).toEqual([
      'First challenge',
      'Second challenge',
      'Why is the queue so long?',
    ]);
  });

  test('adds nothing if one row fails', () => {
    const texts = ['First challenge', 'Why?', 'Third challenge'];

    expect(() => addChallenges(database, { texts, context: 'custom' })).toThrow('CHECK');
    expect(listChallengeTexts(database)).toEqual(['Why is the queue so long?']);
  });
});
