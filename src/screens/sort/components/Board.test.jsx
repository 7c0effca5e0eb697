import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { navigateTo, renderApp } from '../../../../test/renderApp';
import { listCardTitles, moveCard } from '../../../../test/sortActions';
import {
  flushLayout,
  getAnnouncements,
  pressButton,
  selectOption,
} from '../../../../test/userActions';

const OFFSET_TO_RIGHT_COLUMN = { absoluteX: 240, absoluteY: -250 };

let services;

async function dragFirstCard(offset, finalState = State.END) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId('drag-big-picture'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      offset,
      { ...offset, state: finalState },
    ]);
  });
  await flushLayout();
}

beforeEach(async () => {
  ({ services } = await renderApp());
  await navigateTo('SortBoard', { topicId: 'self-assessment' });
});

test('a drop is announced with its column and the remaining count', async () => {
  await dragFirstCard(OFFSET_TO_RIGHT_COLUMN);

  expect(getAnnouncements()).toEqual(['See the whole moved to Not yet. 13 left to sort.']);
});

test('a drag has one haptic for the lift and one for the drop', async () => {
  await dragFirstCard(OFFSET_TO_RIGHT_COLUMN);

  expect(services.haptics.events).toEqual(['selection', 'impact']);
});

test('a drag that the system cancels moves nothing', async () => {
  await dragFirstCard(OFFSET_TO_RIGHT_COLUMN, State.CANCELLED);

  expect(listCardTitles('unsorted')).toHaveLength(14);
});

test('a return to the tray is announced', async () => {
  await moveCard('Follow the loop', 'I use this');

  await selectOption('Follow the loop');
  await pressButton('Put back');

  expect(getAnnouncements().at(-1)).toBe('Follow the loop put back. 14 left to sort.');
});

test('a second tap clears the selection', async () => {
  await selectOption('Follow the loop');
  await selectOption('Follow the loop');

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('a screen reader action moves a card in one step', async () => {
  const card = screen.getByRole('radio', { name: 'Follow the loop' });
  const action = card.props.accessibilityActions.find(({ label }) => label === 'Move to Not yet');

  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
  await flushLayout();

  expect(listCardTitles('right')).toEqual(['Follow the loop']);
});

test('the questions of the selected card open over the board', async () => {
  await selectOption('See the whole');

  await pressButton('Questions');

  expect(screen.getByText('What is the whole thing for?')).toBeOnTheScreen();
});

test('a screen reader hears which column a card is in', async () => {
  await moveCard('Follow the loop', 'Not yet');

  expect(screen.getByRole('radio', { name: 'Follow the loop' })).toHaveAccessibilityValue({
    text: 'Not yet',
  });
});
