const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

const core = {
  displayName: 'core',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/tests/{flame,engine,cli}/**/*.test.ts'],
  moduleNameMapper,
  transform: { '\\.[cm]?[jt]s$': '<rootDir>/tests/support/esbuild-transform.js' },
  transformIgnorePatterns: ['/node_modules/(?!(nanoid|htmlparser2|entities|dom[a-z-]*)/)', '<rootDir>/build/'],
};

module.exports = { projects: [core], testTimeout: 60_000 };
