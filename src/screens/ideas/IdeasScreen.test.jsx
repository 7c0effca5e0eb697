import { screen } from '@testing-library/react-native';
import { buildIdea } from '../../../test/buildIdea';
import { navigateTo } from '../../../test/renderApp';
import { renderAppWithDocument } from '../../../test/renderAppWithDocument';
import { getAnnouncements, getButton, pressButton, selectOption } from '../../../test/userActions';

const IDEAS = [
  buildIdea({ id: 'slow-shower', title: 'Run a slow shower', habitIds: ['delays'] }),
  buildIdea({ id: 'seesaw', title: 'Balance a seesaw', habitIds: ['leverage'] }),
];

async function openIdeas(parameters) {
  await renderAppWithDocument('ideas.json', IDEAS);
  await navigateTo('Ideas', parameters);
}

test('the filter keeps only the ideas tagged with the habit', async () => {
  await openIdeas();

  await selectOption('Find the leverage');

  expect(getButton(/Balance a seesaw/)).toBeOnTheScreen();
  expect(screen.queryByText('Run a slow shower')).toBeNull();
});

test('announces how many ideas match the filter', async () => {
  await openIdeas();

  await selectOption('Find the leverage');

  expect(getAnnouncements()).toEqual(['1 idea']);
});

test('names the habit that has no ideas', async () => {
  await openIdeas({ habitId: 'big-picture' });

  expect(screen.getByText(/Nothing is tagged “See the whole”/)).toBeOnTheScreen();
});

test('Show all ideas clears the filter', async () => {
  await openIdeas({ habitId: 'big-picture' });

  await pressButton('Show all ideas');

  expect(screen.getByRole('radio', { name: 'All habits' })).toBeChecked();
});

test('explains content that has no ideas at all', async () => {
  await renderAppWithDocument('ideas.json', []);

  await navigateTo('Ideas');

  expect(screen.getByText(/New ideas arrive/)).toBeOnTheScreen();
});
