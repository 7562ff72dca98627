// A zone with daylight saving time exposes code that confuses local dates with UTC dates.
process.env.TZ = 'Europe/London';

// Packages that publish only untranspiled or ES module code.
const TRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  '@gorhom',
  '@notifee',
  'immer',
  'react-redux',
  'sonner-native',
  'standard-navigation',
];

function defineProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/(dev/)?dist'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/test/libraryMocks.tsx'],
    clearMocks: true,
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // The build for phones needs XMLHttpRequest; this one reaches the API stand-in over HTTP.
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
      '^ws$': '<rootDir>/node_modules/ws/index.js',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  projects: [defineProject('ios'), defineProject('android')],
  // The first test of a file also loads React Native's lazily required modules.
  testTimeout: 30_000,
};
