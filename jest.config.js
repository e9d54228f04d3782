const ES_MODULES =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|react-intl|intl-messageformat|@formatjs';

function project(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '<rootDir>/tests/support/environment.js',
    setupFiles: ['<rootDir>/tests/support/hermes.js'],
    modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/dist'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULES}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    project('android', ['<rootDir>/{src,scripts,tests}/**/*.test.{ts,tsx}']),
    project('ios', ['<rootDir>/tests/reminders/**/*.test.{ts,tsx}']),
  ],
};
