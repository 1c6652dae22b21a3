const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'standard-navigation',
];

function createProject(platform, directories) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: directories.map((directory) => `<rootDir>/${directory}`),
    testMatch: ['**/__tests__/*.test.ts?(x)'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      '^axios$': require.resolve('axios'),
      ...preset.moduleNameMapper,
    },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    clearMocks: true,
  };
}

// Screens and device services run under both presets. The logic is the same on both, so it runs once.
module.exports = {
  // The first screen test on a new machine also compiles React Native.
  testTimeout: 180_000,
  projects: [
    createProject('ios', ['components', 'services', 'lib', 'stores', 'locales']),
    createProject('android', ['components', 'services']),
  ],
};
