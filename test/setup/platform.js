import { Dimensions, Platform } from 'react-native';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import { readNativeStyles } from './nativeStyles';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const phoneDimensions = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: phoneDimensions, screen: phoneDimensions });

injectData(readNativeStyles(Platform.OS));

beforeEach(() => {
  jest.clearAllMocks();
});
