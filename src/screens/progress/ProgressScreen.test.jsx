import { act, screen } from '@testing-library/react-native';
import { buildGameRound, buildTimestamps } from '../../../test/records';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { getButton, pressButton } from '../../../test/userActions';
import { saveGameRound } from '../../storage/gameRounds';
import { saveNote } from '../../storage/notes';
import { getLatestSortSession, saveSortSession } from '../../storage/sortSessions';

let database;

function saveAssessment(date, leftHabitIds, rightHabitIds) {
  const session = {
    id: date,
    topicId: 'self-assessment',
    topicTitle: 'Self-assessment',
    leftLabel: 'I use this',
    rightLabel: 'Not yet',
    leftHabitIds,
    rightHabitIds,
  };
  saveSortSession(database, session, buildTimestamps(new Date(`${date}T12:00`).toISOString()));
}

beforeEach(async () => {
  ({ database } = await renderApp());
});

test('offers the self-assessment when there is none', async () => {
  await navigateTo('Progress');

  expect(getButton('Take the self-assessment')).toBeOnTheScreen();
});

test('adds up a habit’s notes and answers', async () => {
  act(() => {
    saveGameRound(database, buildGameRound());
    saveNote(database, { id: 'note-1', habitId: 'delays', title: '', body: 'Wait.' });
  });

  await navigateTo('Progress');

  expect(getButton('Allow for delays, practised 2 times')).toBeOnTheScreen();
});

describe('after two self-assessments', () => {
  beforeEach(async () => {
    act(() => {
      saveAssessment('2026-09-01', ['structure'], ['leverage', 'delays']);
      saveAssessment('2026-10-01', ['structure', 'leverage'], ['delays']);
    });
    await navigateTo('Progress');
  });

  test('compares the latest with the first', () => {
    expect(screen.getByText('1 more than on 1 September 2026.')).toBeOnTheScreen();
  });

  test('describes the chart to screen readers', () => {
    const name = 'Habits in use over time. 1 September 2026: 1. 1 October 2026: 2.';

    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  test('states the reason for its suggestion', () => {
    expect(getButton(/^Try next/)).toHaveTextContent(
      /Allow for delaysIn “Not yet”, and never practised/,
    );
  });

  test('sends the "Not yet" habits to the Reminders sort', async () => {
    await pressButton(/^Remind me/);
    await pressButton('Save');

    expect(getLatestSortSession(database, 'reminders').rightHabitIds).toEqual(['delays']);
  });
});
