import { act, screen } from '@testing-library/react-native';
import { captureRef } from 'react-native-view-shot';
import { openStoredMap } from '../../../test/mapActions';
import { buildLink } from '../../../test/mapRecords';
import { fillField, getButton, pressButton } from '../../../test/userActions';
import { getMap } from '../../storage/maps';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'AAAA') }));

async function openExport(overrides) {
  const app = await openStoredMap(overrides);
  await pressButton('Share');
  return app;
}

async function loadImages(imageCount = 6) {
  const images = screen.UNSAFE_root.findAll(
    element => element.type === 'Image' && element.props.onLoadEnd,
  );
  await act(async () => images.slice(0, imageCount).forEach(image => image.props.onLoadEnd()));
}

test('does not capture until every card picture has loaded', async () => {
  await openExport();

  await loadImages(5);

  expect(captureRef).not.toHaveBeenCalled();
});

test('shares a PNG in the export directory with the summary', async () => {
  const { services } = await openExport();
  await loadImages();

  await pressButton('Share picture');

  expect(services.share.requests).toEqual([
    {
      url: expect.stringMatching(/^file:\/\/\/cache\/exports\/understory-map-\d+\.png$/),
      message: expect.stringContaining('Allow for delays – Test assumptions: hides the cause'),
    },
  ]);
});

test('the text alone has the title, every habit and every link, as literal text', async () => {
  const { services } = await openExport({
    links: [
      buildLink({ label: '<b>{{pair}}</b> $t(connect.title)' }),
      buildLink({ id: 'link-2', toHabitId: 'leverage' }),
    ],
  });

  await pressButton('Share text only');

  expect(services.share.requests).toEqual([
    {
      message: `The lunch queue

Habits:
• Watch for patterns
• Follow the loop
• Test assumptions
• Find the leverage
• Trace the ripples
• Allow for delays

Links:
• Allow for delays – Test assumptions: <b>{{pair}}</b> $t(connect.title)
• Allow for delays – Find the leverage`,
    },
  ]);
});

test('shares unsaved changes without saving them', async () => {
  const { database, services } = await openStoredMap();
  await fillField('Map title', 'Sleep');

  await pressButton('Share');
  await pressButton('Share text only');

  expect(services.share.requests[0].message).toMatch(/^Sleep\n/);
  expect(getMap(database, 'map-1').title).toBe('The lunch queue');
});

test('a failed capture can be retried', async () => {
  captureRef.mockRejectedValueOnce(new Error('Failed to capture view snapshot'));
  await openExport();
  await loadImages();

  await pressButton('Try again');
  await loadImages();

  expect(getButton('Share picture')).toBeEnabled();
});

test('a failed write names the cause', async () => {
  const { services } = await openExport();
  await loadImages();
  jest.spyOn(services.fileSystem, 'writeBase64').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Share picture');

  expect(screen.getByText(/^Picture not shared. This device’s storage is full/)).toBeOnTheScreen();
});
