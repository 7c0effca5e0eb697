import { getRowEditTime, listRowIds } from '../storage/backupQueries';
import { getChallenge, saveChallenge } from '../storage/challenges';
import { getGameRound, saveGameRound } from '../storage/gameRounds';
import { getGroupGame, saveGroupGame } from '../storage/groupGames';
import { getMap, saveMap } from '../storage/maps';
import { getNote, saveNote } from '../storage/notes';
import { getSortSession, saveSortSession } from '../storage/sortSessions';
import { getSortTopic, saveSortTopic } from '../storage/sortTopics';
import {
  challengeSchema,
  gameRoundSchema,
  groupGameSchema,
  mapSchema,
  noteSchema,
  sortSessionSchema,
  sortTopicSchema,
} from './recordSchemas';

function createTableQueries(table) {
  return {
    listIds: database => listRowIds(database, table),
    getEditTime: (database, id) => getRowEditTime(database, table, id),
  };
}

/**
 * Everything that a backup holds, in the order of writing: a challenge precedes its rounds and a
 * topic its sessions. `name` is the key in the file.
 */
export const RECORD_TYPES = [
  {
    name: 'notes',
    schema: noteSchema,
    getRecord: getNote,
    saveRecord: saveNote,
    ...createTableQueries('notes'),
  },
  {
    name: 'challenges',
    schema: challengeSchema,
    getRecord: getChallenge,
    saveRecord: saveChallenge,
    ...createTableQueries('challenges'),
  },
  {
    name: 'gameRounds',
    schema: gameRoundSchema,
    getRecord: getGameRound,
    saveRecord: saveGameRound,
    ...createTableQueries('game_rounds'),
  },
  {
    name: 'groupGames',
    schema: groupGameSchema,
    getRecord: getGroupGame,
    saveRecord: saveGroupGame,
    ...createTableQueries('group_games'),
  },
  {
    name: 'sortTopics',
    schema: sortTopicSchema,
    getRecord: getSortTopic,
    saveRecord: saveSortTopic,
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
    ...createTableQueries('maps'),
  },
];
