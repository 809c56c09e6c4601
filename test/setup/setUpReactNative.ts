// The automatic set-up would turn on the act() environment for each whole test.
import '@testing-library/react-native/dont-cleanup-after-each';

import { cleanupAsync, configure } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual<object>('./bottomSheetMock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
// React Native's mock omits the commands that a press on an Android ripple sends.
jest.mock('react-native/Libraries/Components/View/ViewNativeComponent', () => ({
  __esModule: true,
  default: jest.requireActual<{ default: unknown }>(
    '@react-native/jest-preset/jest/mocks/ViewNativeComponent',
  ).default,
  Commands: { hotspotUpdate: jest.fn(), setPressed: jest.fn() },
}));

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// The tests run the whole app on real timers, so storage, lists and toasts update between a test's
// steps, as on a phone. Testing Library still turns this on inside its own act() calls.
Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

afterEach(cleanupAsync);

beforeEach(() => {
  // React Native's mock describes a 750-point window with 200% text.
  const phone = { width: 390, height: 844, scale: 3, fontScale: 1 };
  Dimensions.set({ window: phone, screen: phone });
  AppState.currentState = 'active';
});
