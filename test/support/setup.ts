import {timeoutManager} from '@tanstack/react-query';
import {configure} from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
require('react-native-reanimated').setUpTests();

configure({asyncUtilTimeout: 30_000});

// Cache expiry timers must not keep a finished worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout,
  clearInterval,
});

// The real server answers at any moment, so state updates cannot all happen inside act().
beforeEach(() => {
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
});

// react-native-modal uses a deprecated API. Any other warning still prints.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    printWarning(message, ...details);
  }
};
