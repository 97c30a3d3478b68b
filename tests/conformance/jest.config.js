const { projects, testTimeout } = require('../../jest.config');

const core = projects.find(({ displayName }) => displayName === 'core');

module.exports = {
  ...core,
  displayName: 'flam3',
  rootDir: '../..',
  testMatch: ['<rootDir>/tests/conformance/*.test.ts'],
  testTimeout,
  maxConcurrency: 3,
};
