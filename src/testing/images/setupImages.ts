// Runs Skia on its WebAssembly build, and expo-image-manipulator on Skia.
import '@shopify/react-native-skia/jestSetup';

jest.mock('expo-image-manipulator', () => jest.requireActual('./imageManipulatorMock'));

// `loadSkia` fills this object, so only the tests that process pixels pay for loading it.
Object.assign(globalThis, { CanvasKit: {} });
