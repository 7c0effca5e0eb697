import { FlashList } from '@shopify/flash-list';
import { act, screen } from '@testing-library/react-native';
import { navigateTo, renderApp } from '../../test/renderApp';
import { fillField } from '../../test/userActions';
import { deleteGameRound } from '../storage/gameRounds';

// Saved answers stands for every list that is built on usePagedQuery.
let database;

function getListProps() {
  return screen.UNSAFE_getByType(FlashList.type).props;
}

function loadNextPage() {
  act(() => getListProps().onEndReached());
}

beforeEach(async () => {
  ({ database } = await renderApp({ fixture: 'typical' }));
  await navigateTo('SavedAnswers');
});

test('reaching the end appends the next 50 rows', () => {
  loadNextPage();

  expect(getListProps().data.map(round => round.id)).toEqual(
    Array.from({ length: 100 }, (_row, index) => `round-${index}`),
  );
});

test('a write keeps the loaded pages', () => {
  loadNextPage();

  act(() => deleteGameRound(database, 'round-0'));

  expect(getListProps().data.at(-1).id).toBe('round-100');
});

test('new parameters return to the first page', async () => {
  loadNextPage();

  await fillField('Search answers', 'e');

  expect(getListProps().data).toHaveLength(50);
});

test('a covered screen does not read again', async () => {
  await navigateTo('Cards');

  act(() => deleteGameRound(database, 'round-0'));

  expect(getListProps().data[0].id).toBe('round-0');
});
