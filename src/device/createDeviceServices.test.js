import { open } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { createDeviceServices } from './createDeviceServices';
import { DialogTimePicker } from './DialogTimePicker';
import { InlineTimePicker } from './InlineTimePicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));
jest.mock('react-native-share', () => ({}));

test('opens no storage', () => {
  createDeviceServices();

  expect(open).not.toHaveBeenCalled();
  expect(createMMKV).not.toHaveBeenCalled();
});

test('provides the time picker of the platform', () => {
  const expectedByPlatform = {
    android: { TimePicker: DialogTimePicker, timePickerPresentation: 'dialog' },
    ios: { TimePicker: InlineTimePicker, timePickerPresentation: 'inline' },
  };

  expect(createDeviceServices()).toMatchObject(expectedByPlatform[Platform.OS]);
});
