const expoPreset = require('jest-expo/jest-preset');

const UNTRANSPILED_PACKAGES = [
  'immer',
  'react-redux',
  'nativewind',
  '@shopify/flash-list',
  '@gorhom',
  'supercluster',
  'kdbush',
];

const [expoIgnorePattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/map-page'],
    testMatch: ['**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.tsx'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/src/testing/emptyModule.ts',
      // Metro takes this source; Jest would take a build whose callbacks are not worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@assets/(.*)$': '<rootDir>/assets/$1',
    },
    transformIgnorePatterns: [
      expoIgnorePattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
      ...otherIgnorePatterns,
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createPlatformProject),
  // The first test of a run pays for transforming React Native.
  testTimeout: 60_000,
};
