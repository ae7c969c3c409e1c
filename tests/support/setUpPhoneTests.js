const { configure } = require('@testing-library/react-native');

// The libraries' own mocks, for parts that need native layout or native modules.
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The default of 1 s is too short for the first render of a screen on a busy machine.
configure({ asyncUtilTimeout: 30_000 });

// SQLite, sync and probes update the app on their own schedule, outside any act() call.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
