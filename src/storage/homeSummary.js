import { SELF_ASSESSMENT_TOPIC_ID } from '../domain/sortTopicIds';
import { countNotesByHabit } from './notes';
import { countRows } from './rows';
import { getLatestSortSession } from './sortSessions';

export function getHomeSummary(database) {
  return {
    mapCount: countRows(database, 'maps'),
    noteCount: Object.values(countNotesByHabit(database)).reduce((sum, count) => sum + count, 0),
    roundCount: countRows(database, 'game_rounds'),
    selfAssessment: getLatestSortSession(database, SELF_ASSESSMENT_TOPIC_ID),
  };
}
