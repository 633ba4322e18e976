// Apart from the browser tests, because only one Metro may run in a checkout at a time.
const { globalSetup, ...shared } = require('../browser/jest.config');

module.exports = { ...shared, testMatch: ['<rootDir>/test/release/*.test.js'] };
