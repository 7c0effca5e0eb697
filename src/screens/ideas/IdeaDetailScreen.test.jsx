import { screen } from '@testing-library/react-native';
import { buildIdea } from '../../../test/buildIdea';
import { navigateTo } from '../../../test/renderApp';
import { renderAppWithDocument } from '../../../test/renderAppWithDocument';
import { pressElement } from '../../../test/userActions';

async function openIdea(overrides) {
  const idea = buildIdea(overrides);
  const app = await renderAppWithDocument('ideas.json', [idea]);
  await navigateTo('IdeaDetail', { ideaId: idea.id });
  return app;
}

function pressSource() {
  return pressElement(screen.getByRole('link', { name: /A lesson plan/ }));
}

test.each([
  ['audience', 'Ages 9 to 12'],
  ['time', '30 minutes'],
  ['body', 'Hot water arrives late.'],
  ['materials', 'Pens'],
])('shows the %s', async (_fieldName, expectedText) => {
  await openIdea();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a step and its number are one element for screen readers', async () => {
  await openIdea();

  expect(screen.getByRole('listitem', { name: /Wait/ })).toHaveTextContent('2Wait.');
});

test('omits the materials section when there are no materials', async () => {
  await openIdea({ materials: [] });

  expect(screen.queryByText('What you need')).toBeNull();
});

test('opens the source in the browser', async () => {
  const { services } = await openIdea();

  await pressSource();

  expect(services.linking.openedUrls).toEqual(['https://lessons.example/shower']);
});

test('says that the source needs a connection when offline', async () => {
  const { services } = await openIdea();
  services.network.setOnline(false);

  await pressSource();

  expect(screen.getByText('The source’s website needs a connection.')).toBeOnTheScreen();
});

test('a source without a url is plain text', async () => {
  await openIdea({ source: { name: 'A lesson plan' } });

  expect(screen.getByText('A lesson plan')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});
