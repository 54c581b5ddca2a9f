const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  '@reduxjs/toolkit',
  'immer',
  'lucide-react-native',
  'n2words',
  'react-redux',
  'standard-navigation',
];

const createPlatformProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  testEnvironment: '<rootDir>/tests/support/TestEnvironment.js',
  testMatch: ['<rootDir>/(src|tests)/**/*.test.js'],
  testPathIgnorePatterns: ['\\.node\\.test\\.js$'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {displayName: 'node', testMatch: ['<rootDir>/tests/**/*.node.test.js']},
  ],
};
