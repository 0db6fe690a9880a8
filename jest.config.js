const DEVICE_ADAPTER_TESTS = '<rootDir>/src/services/device/';

const sharedOptions = {
  roots: ['src', 'dev', 'test', 'tools'].map((directory) => `<rootDir>/${directory}`),
  modulePathIgnorePatterns: ['<rootDir>/dev/dist/'],
  moduleNameMapper: {
    '\\.(webp|wav|png|mp4)$': '<rootDir>/test/mocks/assetId.js',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
};

const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: [DEVICE_ADAPTER_TESTS],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!(uuid|three)/)'],
};

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', `${DEVICE_ADAPTER_TESTS}**/*.test.ts`],
    moduleNameMapper: {
      ...sharedOptions.moduleNameMapper,
      // The package's "react-native" entry, which Metro bundles. Its "main" has worklets in an outdated format.
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
    },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['<rootDir>/test/setUpNativeModules.ts'],
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|uuid))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
  // With an empty cache, the first screen test of a file also compiles React Native.
  testTimeout: 120_000,
};
