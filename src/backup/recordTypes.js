import { listRowEditTimes, listRowIds } from '../storage/backupQueries';
import { getChallenge, saveChallenge } from '../storage/challenges';
import { getGameRound, saveGameRound } from '../storage/gameRounds';
import { getGroupGame, saveGroupGame } from '../storage/groupGames';
import { getMap, saveMap } from '../storage/maps';
import {
  getNoteDraft,
  listLatestNoteEditTimes,
  listNoteDraftIds,
  saveNoteDraft,
} from '../storage/noteDrafts';
import { getNote, saveNote } from '../storage/notes';
import { getSortSession, saveSortSession } from '../storage/sortSessions';
import { getSortTopic, saveSortTopic } from '../storage/sortTopics';
import {
  challengeSchema,
  gameRoundSchema,
  groupGameSchema,
  mapSchema,
  noteDraftSchema,
  noteSchema,
  sortSessionSchema,
  sortTopicSchema,
} from './recordSchemas';

function createTableQueries(table) {
  return {
    listIds: database => listRowIds(database, table),
    listEditTimes: database => listRowEditTimes(database, table),
  };
}

/**
 * Everything that a backup holds, in the order of writing: a challenge precedes its rounds and a
 * topic its sessions. `name` is the key in the file. Unsaved changes to a record of a type with an
 * `editorName` are in the draft `<editorName>:<id>`. A sort board's draft belongs to its topic,
 * not to one session, so a restore keeps it.
 */
export const RECORD_TYPES = [
  {
    name: 'notes',
    schema: noteSchema,
    getRecord: getNote,
    saveRecord: saveNote,
    editorName: 'note',
    ...createTableQueries('notes'),
  },
  {
    name: 'noteDrafts',
    schema: noteDraftSchema,
    getRecord: getNoteDraft,
    saveRecord: saveNoteDraft,
    listIds: listNoteDraftIds,
    listEditTimes: listLatestNoteEditTimes,
  },
  {
    name: 'challenges',
    schema: challengeSchema,
    getRecord: getChallenge,
    saveRecord: saveChallenge,
    editorName: 'challenge',
    ...createTableQueries('challenges'),
  },
  {
    name: 'gameRounds',
    schema: gameRoundSchema,
    getRecord: getGameRound,
    saveRecord: saveGameRound,
    editorName: 'answer',
    ...createTableQueries('game_rounds'),
  },
  {
    name: 'groupGames',
    schema: groupGameSchema,
    getRecord: getGroupGame,
    saveRecord: saveGroupGame,
    editorName: 'groupGame',
    ...createTableQueries('group_games'),
  },
  {
    name: 'sortTopics',
    schema: sortTopicSchema,
    getRecord: getSortTopic,
    saveRecord: saveSortTopic,
    editorName: 'sortTopic',
    ...createTableQueries('sort_topics'),
  },
  {
    name: 'sortSessions',
    schema: sortSessionSchema,
    getRecord: getSortSession,
    saveRecord: saveSortSession,
    ...createTableQueries('sort_sessions'),
  },
  {
    name: 'maps',
    schema: mapSchema,
    getRecord: getMap,
    saveRecord: saveMap,
    editorName: 'map',
    ...createTableQueries('maps'),
  },
];
