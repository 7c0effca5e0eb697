import { CUSTOM_CONTEXT } from '../domain/challengeContexts';
import { sanitizeText } from '../domain/text';
import { createRecordId, deleteRecord, RECORD_COLUMNS, upsertRow } from './rows';

const SELECT_CHALLENGES = `SELECT ${RECORD_COLUMNS}, context, text FROM challenges`;
const NEWEST_FIRST = 'ORDER BY created_at DESC, rowid DESC';

export function getChallenge(database, id) {
  return database.getRow(`${SELECT_CHALLENGES} WHERE id = ?`, [id]);
}

/** Returns a page of the user's challenges, newest first. CUSTOM_CONTEXT lists all of them. */
export function listChallenges(database, { context, limit, offset }) {
  const [condition, parameters] =
    context === CUSTOM_CONTEXT ? ['TRUE', []] : ['context = ?', [context]];
  return database
    .execute(`${SELECT_CHALLENGES} WHERE ${condition} ${NEWEST_FIRST} LIMIT ? OFFSET ?`, [
      ...parameters,
      limit,
      offset,
    ])
    .map(challenge => ({ ...challenge, isCustom: true }));
}

/** Returns the text of all the user's challenges, in the order of listChallenges. */
export function listChallengeTexts(database) {
  return database
    .execute(`SELECT text FROM challenges ${NEWEST_FIRST}`)
    .map(challenge => challenge.text);
}

export function saveChallenge(database, { id, context, text }, timestamps) {
  upsertRow(database, 'challenges', { id, context, text: sanitizeText(text) }, timestamps);
}

/** Adds a challenge for each of `texts`, last first, so that they are listed in the given order. */
export function addChallenges(database, { texts, context }) {
  database.runTransaction(() => {
    for (const text of texts.toReversed()) {
      saveChallenge(database, { id: createRecordId(), context, text });
    }
  });
}

/** Also deletes the challenge's rounds. */
export function deleteChallenge(database, id) {
  deleteRecord(database, 'challenges', id);
}
