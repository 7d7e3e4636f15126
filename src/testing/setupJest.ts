// Replaces the native modules that every screen loads with their publishers' Jest mocks.
import { configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

// The default of 1 s is too short for a first render on a loaded machine.
configure({ asyncUtilTimeout: 15_000 });

// The preset ends each native animation from a real timer, so its end callback, such as that of a
// tab transition, would set state at an arbitrary point of a test. Here an animation never ends.
NativeModules.NativeAnimatedModule.startAnimatingNode = () => {};

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
