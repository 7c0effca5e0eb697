import { screen, within } from '@testing-library/react-native';
import { getRouteName, navigateTo } from '../../../test/renderApp';
import { renderAppWithDocument } from '../../../test/renderAppWithDocument';
import { getButton, pressButton } from '../../../test/userActions';

const SUPPORT = {
  contactEmail: 'help@publisher.example',
  pages: [
    { id: 'schools', title: 'Our schools', body: '## Visits\n\nWe run workshops.', sortOrder: 1 },
    { id: 'terms', title: 'Terms', body: 'Use it freely.', sortOrder: 2 },
  ],
  faq: [{ id: 'price', question: 'Is it free?', answer: 'Yes, always.' }],
};

async function openSupport(overrides) {
  const app = await renderAppWithDocument('support.json', { ...SUPPORT, ...overrides });
  await navigateTo('Support');
  return app;
}

test('a press on a question expands its answer', async () => {
  await openSupport();

  await pressButton('Is it free?');

  expect(getButton('Is it free?')).toBeExpanded();
  expect(screen.getByText('Yes, always.')).toBeOnTheScreen();
});

test('a second press collapses the answer', async () => {
  await openSupport();
  await pressButton('Is it free?');

  await pressButton('Is it free?');

  expect(screen.queryByText('Yes, always.')).toBeNull();
});

test('omits the questions heading when there are no questions', async () => {
  await openSupport({ faq: [] });

  expect(screen.queryByText('Common questions')).toBeNull();
});

test('Contact us opens the mail composer with the address in the content', async () => {
  const { services } = await openSupport();

  await pressButton('Contact us');

  expect(services.linking.openedUrls).toEqual([
    'mailto:help@publisher.example?subject=Understory%20app',
  ]);
});

test('with no mail app, Contact us shows the address as selectable text', async () => {
  const { services } = await openSupport();
  services.linking.setMailAppInstalled(false);

  await pressButton('Contact us');

  const sheet = within(screen.getByLabelText('No mail app found'));
  expect(sheet.getByText('help@publisher.example')).toHaveProp('selectable', true);
});

test('a page shows its subheadings as headings', async () => {
  await openSupport();

  await pressButton('Our schools');

  expect(screen.getByRole('heading', { name: 'Visits' })).toBeOnTheScreen();
});

test('Back returns to Support after one page leads to another', async () => {
  await openSupport();
  await pressButton('Our schools');
  await pressButton('Terms');

  await pressButton('Back');

  expect(getRouteName()).toBe('Support');
});
