import { NO_BACK_SWIPE } from '../../navigation/screenOptions';
import { SortBoardScreen } from './SortBoardScreen';
import { SortHistoryScreen } from './SortHistoryScreen';
import { SortSessionScreen } from './SortSessionScreen';
import { SortTopicEditorScreen } from './SortTopicEditorScreen';
import { SortTopicsScreen } from './SortTopicsScreen';

export const sortRoutes = [
  { name: 'SortTopics', getComponent: () => SortTopicsScreen },
  { name: 'SortTopicEditor', getComponent: () => SortTopicEditorScreen },
  { name: 'SortBoard', getComponent: () => SortBoardScreen, options: NO_BACK_SWIPE },
  { name: 'SortHistory', getComponent: () => SortHistoryScreen },
  { name: 'SortSession', getComponent: () => SortSessionScreen },
];
