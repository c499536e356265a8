const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' };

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
  ],
};
