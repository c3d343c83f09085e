const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

process.env.TZ = 'America/New_York';

const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'nativewind',
];

function createDeviceProject(displayName, { watchPlugins, ...preset }, testMatch) {
  return {
    ...preset,
    displayName,
    testMatch,
    transform: { ...preset.transform, '\\.css$': '<rootDir>/dev/testing/nativeWindTransformer.js' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFilesAfterEnv: [
      '<rootDir>/dev/testing/failOnConsoleOutput.ts',
      '<rootDir>/dev/testing/mockNativeLibraries.ts',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,dev}/**/*.test.ts'],
      testPathIgnorePatterns: ['/src/adapters/expo/'],
      testEnvironment: '<rootDir>/dev/testing/timeZoneEnvironment.js',
      transform: {
        '\\.ts$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
      setupFilesAfterEnv: ['<rootDir>/dev/testing/failOnConsoleOutput.ts'],
    },
    createDeviceProject('ios', iosPreset, [
      '<rootDir>/{App,src/**/*}.test.tsx',
      '<rootDir>/src/adapters/expo/*.test.ts',
    ]),
    createDeviceProject('android', androidPreset, [
      '<rootDir>/App.test.tsx',
      '<rootDir>/src/adapters/expo/*.test.{ts,tsx}',
    ]),
  ],
};
