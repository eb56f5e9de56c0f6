import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

import { phoneWindow, setWindow } from './window';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
// Otherwise every icon renders a second time once its font has loaded.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

configure({ asyncUtilTimeout: 20_000 });

// The preset's default window has a font scale of 2.
setWindow(phoneWindow);

// The app's sync loop does real I/O and renders whenever that finishes, so no test can wrap every
// update in `act`. Testing Library still turns the flag on inside `render`, `fireEvent` and `act`.
beforeAll(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// @react-navigation/stack triggers this warning once in every test file.
const { warn } = console;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated'))
    warn(message, ...details);
};
