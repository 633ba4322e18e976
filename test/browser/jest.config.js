module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/browser/*.test.js'],
  transform: { '\\.js$': ['babel-jest', require('../../babel.node')] },
  globalSetup: '<rootDir>/test/browser/buildApp.js',
  testTimeout: 600_000,
  // Most of a browser test is waiting.
  maxWorkers: 2,
};
