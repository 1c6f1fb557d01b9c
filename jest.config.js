const TRANSFORMED_PACKAGES = [
  '(@?expo|@?react-native)[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  'standard-navigation',
];

function buildProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/tests', '<rootDir>/dev'],
    testPathIgnorePatterns: ['<rootDir>/tests/browser/'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      // The React Native build of axios needs XMLHttpRequest, which the preset only mocks.
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/tests/support/nativeMocks.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  };
}

module.exports = {
  projects: [buildProject('ios'), buildProject('android')],
  globalSetup: '<rootDir>/tests/support/globalSetup.js',
  globalTeardown: '<rootDir>/tests/support/globalTeardown.js',
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
};
