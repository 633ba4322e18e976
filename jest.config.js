const appBabel = require('./app/babel.config');
const nodeBabel = require('./babel.node');

// A zone with daylight saving, far from UTC, so that a slip into UTC days fails a test.
process.env.TZ = 'America/Los_Angeles';

const UNCOMPILED =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@gorhom|@notifee|nativewind|@reduxjs|immer|react-redux|standard-navigation';

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/{acceptance,screens,device}/**/*.test.js'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: appBabel.presets,
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED})`],
  moduleNameMapper: { '\\.css$': '<rootDir>/test/support/noStyles.js' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.js'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{app,server,dev}/**/*.test.js', '<rootDir>/test/books/**/*.test.js'],
      transform: { '\\.m?js$': ['babel-jest', nodeBabel] },
      setupFiles: ['<rootDir>/test/support/seedProperties.js'],
    },
    phone('ios'),
    phone('android'),
  ],
};
