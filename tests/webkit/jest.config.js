const conformance = require('../conformance/jest.config');

module.exports = { ...conformance, displayName: 'webkit', testMatch: ['<rootDir>/tests/webkit/*.test.ts'] };
