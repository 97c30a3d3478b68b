const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

const core = {
  displayName: 'core',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/tests/{flame,engine,cli}/**/*.test.ts'],
  moduleNameMapper,
  transform: { '\\.[cm]?[jt]s$': '<rootDir>/tests/support/esbuild-transform.js' },
  transformIgnorePatterns: ['/node_modules/(?!(nanoid|htmlparser2|entities|dom[a-z-]*)/)', '<rootDir>/build/'],
};

const UNTRANSPILED =
  '(@?react-native|@?expo|@react-navigation|@gluestack-ui|@gorhom|@shopify|nativewind|moti|nanoid|standard-navigation|htmlparser2|entities|dom)';

/** The app's screens and native services, as each phone resolves them. */
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testEnvironment: '<rootDir>/tests/app/support/environment.js',
  testMatch: ['<rootDir>/tests/app/**/*.test.{ts,tsx}'],
  resolver: '<rootDir>/tests/app/support/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/app/support/setup.js'],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    // As Metro resolves it: the worklets in its CommonJS build capture all of react-native.
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    ...moduleNameMapper,
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED})`,
    '/node_modules/@react-native/babel-preset/',
    '<rootDir>/build/',
  ],
});

module.exports = { projects: [core, phone('ios'), phone('android')], testTimeout: 60_000 };
