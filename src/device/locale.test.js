import { uses24HourClock } from 'react-native-localize';
import { createLocale } from './locale';

jest.mock('react-native-localize', () => ({ uses24HourClock: jest.fn() }));

test('reads the current clock setting on each call', () => {
  const locale = createLocale();
  uses24HourClock.mockReturnValueOnce(false).mockReturnValueOnce(true);

  expect([locale.uses24HourClock(), locale.uses24HourClock()]).toEqual([false, true]);
});
