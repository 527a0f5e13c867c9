const PACKAGES_TO_TRANSFORM = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'uuid',
  'node-ical',
];

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dev/dist/', '<rootDir>/dist/'],
  transformIgnorePatterns: [`node_modules/(?!${PACKAGES_TO_TRANSFORM.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 60_000,
};
