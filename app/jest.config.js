const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' };

/** Name prefixes of the packages that ship ES modules, Flow or TypeScript. */
const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@formatjs',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'heroui-native',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
  'uniwind',
];

/** Runs test/native/*.test.ts(x) on `platform`, and the files named *.test.<platform>.ts(x) on it alone. */
function createPhoneProject(platform) {
  const babelTransform = ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform } }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/test/native/**/*.test?(.${platform}).ts?(x)`],
    testPathIgnorePatterns: ['<rootDir>/test/native/prebuild/'],
    moduleNameMapper,
    resolver: '<rootDir>/test/native/support/resolver.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/native/support/setupHermes.ts',
      '<rootDir>/test/native/support/setupLibraries.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setupNativeModules.ts'],
    transform: { '\\.mjs$': babelTransform },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/src/**/*.test.ts'],
      moduleNameMapper,
      setupFiles: ['<rootDir>/test/setupProperties.ts'],
      transformIgnorePatterns: ['/node_modules/(?!@formatjs/)'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      displayName: 'prebuild',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/native/prebuild/*.test.ts'],
      moduleNameMapper,
    },
  ],
};
