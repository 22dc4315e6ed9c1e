import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 3000 });

// The bottom sheet logs these on every mount without native views.
const SHEET_WARNING_PATTERN = /scrollable node handle|Dependencies should only/;
const logWarning = console.warn;
console.warn = (...args) => {
  if (!SHEET_WARNING_PATTERN.test(String(args[0]))) logWarning(...args);
};

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-15T12:00:00Z') });
});

afterEach(() => {
  jest.clearAllTimers();
});
