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

// The preset's Modal never calls `onDismiss`, which iOS calls once the modal is gone.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useRef } = require('react');
  function Modal(props) {
    const { visible, onDismiss } = props;
    const wasVisibleRef = useRef(visible);
    useEffect(() => {
      if (wasVisibleRef.current && !visible) {
        onDismiss?.();
      }
      wasVisibleRef.current = visible;
    }, [visible, onDismiss]);
    return visible ? createElement('Modal', props) : null;
  }
  return { __esModule: true, default: Modal };
});
