import { sumCounts } from '../domain/collections';
import { SELF_ASSESSMENT_TOPIC_ID } from '../domain/sortTopicIds';
import { countGameRounds } from './gameRounds';
import { countNotesByHabit } from './notes';
import { countRows } from './rows';
import { getLatestSortSession } from './sortSessions';

export function getHomeSummary(database) {
  return {
    mapCount: countRows(database, 'maps'),
    noteCount: sumCounts(countNotesByHabit(database)),
    roundCount: countGameRounds(database),
    selfAssessment: getLatestSortSession(database, SELF_ASSESSMENT_TOPIC_ID),
  };
}
