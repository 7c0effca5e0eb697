import { SELF_ASSESSMENT_TOPIC_ID } from '../domain/sortTopicIds';
import { countRows } from './rows';
import { getLatestSortSession } from './sortSessions';

export function getHomeSummary(database) {
  return {
    mapCount: countRows(database, 'maps'),
    noteCount: countRows(database, 'notes'),
    roundCount: countRows(database, 'game_rounds'),
    selfAssessment: getLatestSortSession(database, SELF_ASSESSMENT_TOPIC_ID),
  };
}
