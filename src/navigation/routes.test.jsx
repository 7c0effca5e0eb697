import { screen } from '@testing-library/react-native';
import { processColor, StyleSheet } from 'react-native';
import { buildMap, MAP_HABIT_IDS } from '../../test/mapRecords';
import { buildChallenge } from '../../test/records';
import { getRouteName, navigateTo, renderApp } from '../../test/renderApp';
import { advanceTime, flushLayout } from '../../test/userActions';
import { ROUTES } from './routes';

const EMPTY_PARAMETERS = {
  CardDetail: { habitId: 'delays' },
  GroupGame: { challengeText: 'Why is the queue so long?' },
  IdeaDetail: { ideaId: 'in-and-out' },
  MapCanvas: { mapId: 'new-map', habitIds: MAP_HABIT_IDS },
  MapExport: { map: buildMap() },
  NoteEditor: { habitId: 'delays' },
  Practice: { habitId: 'delays' },
  SortBoard: { topicId: 'self-assessment' },
  SortHistory: { topicId: 'self-assessment', topicTitle: 'Self-assessment' },
  Spin: { challenge: buildChallenge() },
  SupportPage: { pageId: 'privacy' },
};

// These routes show one stored record, so they have no empty form.
const RECORD_ONLY_PARAMETERS = {
  Answer: { roundId: 'round-0' },
  GroupDebrief: { gameId: 'game-0' },
  SortSession: { sessionId: 'assessment-0' },
};

const FULL_PARAMETERS = {
  ...EMPTY_PARAMETERS,
  ...RECORD_ONLY_PARAMETERS,
  ChallengeEditor: { challengeId: 'challenge-0' },
  MapCanvas: { mapId: 'map-0' },
  NoteEditor: { noteId: 'note-0' },
  SortTopicEditor: { topicId: 'topic-0' },
};

const ROUTE_NAMES = ROUTES.map(route => route.name);
const CASES = [
  ...ROUTE_NAMES.filter(name => !(name in RECORD_ONLY_PARAMETERS)).map(name => [
    name,
    'empty',
    EMPTY_PARAMETERS[name],
  ]),
  ...ROUTE_NAMES.map(name => [name, 'typical', FULL_PARAMETERS[name]]),
];

// A phone silently drops a colour that it cannot parse.
function listUnparsableColors() {
  return screen.UNSAFE_root.findAll(element => typeof element.type === 'string')
    .flatMap(element => Object.entries(StyleSheet.flatten(element.props.style) ?? {}))
    .filter(
      ([property, value]) => /color$/i.test(property) && value && processColor(value) === undefined,
    );
}

test.each(CASES)('%s renders with the %s fixture', async (routeName, fixture, parameters) => {
  await renderApp({ fixture });

  await navigateTo(routeName, parameters);
  await flushLayout();
  await advanceTime(1000);

  expect(getRouteName()).toBe(routeName);
  expect(screen.getAllByRole('heading')).not.toHaveLength(0);
  expect(listUnparsableColors()).toEqual([]);
});
