const roots = ['<rootDir>/dev', '<rootDir>/scripts', '<rootDir>/src', '<rootDir>/test'];

// Components and device adapters run once for each platform; *.android.test.jsx only as Android.
const createPlatformProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  roots,
  testMatch: ['**/*.test.jsx', '**/src/device/**/*.test.js'],
  testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test\\.jsx$'] : [],
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  transform: { '\\.(jsx|mjs)$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@notifee|nativewind|@shopify/flash-list|@fortawesome/react-native-fontawesome))',
  ],
  globalSetup: '<rootDir>/test/setup/compileNativeStyles.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/common.js', '<rootDir>/test/setup/platform.js'],
});

const nodeProject = {
  displayName: 'node',
  roots,
  testMatch: ['**/*.test.js'],
  testPathIgnorePatterns: ['<rootDir>/src/device/'],
  // The stand-in services include a component, so react-native has to be importable.
  preset: '@react-native/jest-preset',
  transform: { '\\.(jsx|mjs)$': 'babel-jest' },
  transformIgnorePatterns: ['node_modules/(?!(react-native|@react-native))'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/common.js'],
};

module.exports = {
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
  // The first render in a test file also loads and transforms the screens.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
