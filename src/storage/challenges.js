import { CUSTOM_CONTEXT } from '../domain/challengeContexts';
import { sanitizeText } from '../domain/text';
import { deleteRecord, RECORD_COLUMNS, upsertRow } from './rows';

const SELECT_CHALLENGES = `SELECT ${RECORD_COLUMNS}, context, text FROM challenges`;

export function getChallenge(database, id) {
  return database.getRow(`${SELECT_CHALLENGES} WHERE id = ?`, [id]);
}

/** Returns a page of the user's challenges, newest first. CUSTOM_CONTEXT lists all of them. */
export function listChallenges(database, { context, limit, offset }) {
  const [condition, parameters] =
    context === CUSTOM_CONTEXT ? ['TRUE', []] : ['context = ?', [context]];
  return database
    .execute(
      `${SELECT_CHALLENGES} WHERE ${condition}
       ORDER BY created_at DESC, rowid DESC LIMIT ? OFFSET ?`,
      [...parameters, limit, offset],
    )
    .map(challenge => ({ ...challenge, isCustom: true }));
}

export function saveChallenge(database, { id, context, text }, timestamps) {
  upsertRow(database, 'challenges', { id, context, text: sanitizeText(text) }, timestamps);
}

/** Also deletes the challenge's rounds. */
export function deleteChallenge(database, id) {
  deleteRecord(database, 'challenges', id);
}
