// Only Metro compiles the style sheet, so here class names resolve to no styles and theme colors to gray.
jest.mock('../../../global.css', () => ({}));
jest.mock('uniwind', () => {
  const getVariable = (name) => (name.startsWith('--color-') ? '#808080' : undefined);
  return {
    ...jest.requireActual('uniwind'),
    useCSSVariable: (names) => (Array.isArray(names) ? names.map(getVariable) : getVariable(names)),
  };
});

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Under Jest, `createMMKV` returns the library's own in-memory store and never calls Nitro.
jest.mock('react-native-nitro-modules', () => ({}));

// The package's own mock returns undefined.
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
