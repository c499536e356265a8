// Only Metro compiles the style sheet, so class names resolve to no styles in these tests.
jest.mock('../../../global.css', () => ({}));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Under Jest, `createMMKV` returns the library's own in-memory store and never calls Nitro.
jest.mock('react-native-nitro-modules', () => ({}));

// The package's own mock returns undefined.
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
