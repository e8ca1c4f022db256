require('@shopify/flash-list/jestSetup');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The stack navigator and the modal library both read this deprecated export, which logs a warning.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({
  __esModule: true,
  default: () => {},
}));

// Mocked scroll views have no native tag, which Reanimated warns about for each sortable list.
const reanimated = require('react-native-reanimated');
reanimated.configureReanimatedLogger({
  level: reanimated.ReanimatedLogLevel.error,
});
