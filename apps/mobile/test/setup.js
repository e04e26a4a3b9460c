import { cleanupAsync, configure } from '@testing-library/react-native/pure';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: false }] }));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// The test renderer has no native views, and the bottom sheet warns when its scroll view has no handle.
jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

// The first render in a test file loads its modules, which exceeds the default of one second.
configure({ asyncUtilTimeout: 15_000 });

// The library's own clean-up first yields to the event loop, where a due timer would update the tree outside `act`.
afterEach(() => cleanupAsync());
