// The tests that drive Chromium. They run on Node like the server's, and need the same back end.
const { projects, testTimeout } = require('./jest.config');

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'server'),
  displayName: 'browser',
  testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
  testTimeout,
};
