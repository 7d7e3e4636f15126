// Runs expo-camera's patched JavaScript. Only the native module and view are replaced.
import { act, render, screen } from '@testing-library/react-native';
import { requireNativeModule } from 'expo';
import { createRef, useImperativeHandle } from 'react';
import { Dimensions, Platform, View } from 'react-native';

import { deviceCamera } from './camera';

jest.mock('expo-camera', () => {
  const core = jest.requireMock('expo-modules-core');
  jest.spyOn(core, 'requireNativeViewManager').mockReturnValue(MockNativeView);
  jest.spyOn(core, 'requireNativeModule').mockReturnValue({
    getCameraPermissionsAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
  });
  return jest.requireActual('expo-camera');
});

const nativeModule = requireNativeModule('ExpoCamera');
const viewFunctions = {
  takePicture: jest.fn(async () => ({ uri: 'file:///cache/photo.jpg' })),
  focusAtPoint: jest.fn(),
  getAvailableLenses: jest.fn(),
};

function MockNativeView({ ref, ...props }) {
  useImperativeHandle(ref, () => viewFunctions);
  return <View testID="native-view" {...props} />;
}

function renderPreview(overrides = {}) {
  const props = {
    ref: createRef(),
    isTorchOn: false,
    zoomFactor: 1,
    onReady: jest.fn(),
    onUnavailable: jest.fn(),
    ...overrides,
  };
  render(<deviceCamera.Preview {...props} />);
  return { ...props, nativeProps: screen.getByTestId('native-view').props };
}

test.each([
  ['undetermined', true, 'undetermined'],
  ['granted', true, 'granted'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
])('maps status %s with canAskAgain %s to %s', async (status, canAskAgain, expected) => {
  nativeModule.getCameraPermissionsAsync.mockResolvedValue({ status, canAskAgain });
  expect(await deviceCamera.getPermission()).toBe(expected);
});

test('returns the answer to a permission request', async () => {
  nativeModule.requestCameraPermissionsAsync.mockResolvedValue({ status: 'granted' });
  expect(await deviceCamera.requestPermission()).toBe('granted');
});

test('leaves the focus lock off, which means continuous autofocus', () => {
  expect(renderPreview().nativeProps.autoFocus).toBe('off');
});

test('passes the torch and the zoom factor to the native view', () => {
  const { nativeProps } = renderPreview({ isTorchOn: true, zoomFactor: 2 });
  expect(nativeProps).toMatchObject({ enableTorch: true, zoomFactor: 2 });
});

test('passes a focus point to the native view', async () => {
  await renderPreview().ref.current.focusAtPoint({ x: 120, y: 300 });
  expect(viewFunctions.focusAtPoint).toHaveBeenCalledWith(120, 300);
});

test('returns the URI of a photo', async () => {
  const { uri } = await renderPreview().ref.current.takePhoto();
  expect(uri).toBe('file:///cache/photo.jpg');
});

test('returns the shape of the preview only on Android', async () => {
  Dimensions.set({ window: { width: 400, height: 800, scale: 3, fontScale: 1 } });
  const { visibleAspectRatio } = await renderPreview().ref.current.takePhoto();
  expect(visibleAspectRatio).toBe(Platform.OS === 'android' ? 0.5 : undefined);
});

test('reports readiness', async () => {
  const { nativeProps, onReady } = renderPreview();
  viewFunctions.getAvailableLenses.mockImplementation(
    Platform.select({
      ios: async () => ['Back Camera'],
      android: () => Promise.reject(new Error('getAvailableLenses exists only on iOS')),
    }),
  );
  await act(async () => nativeProps.onCameraReady());
  expect(onReady).toHaveBeenCalledTimes(1);
});

test('reports a device without a camera', async () => {
  const { nativeProps, onUnavailable } = renderPreview();
  viewFunctions.getAvailableLenses.mockResolvedValue([]);
  const emitEvent = Platform.select({
    ios: () => nativeProps.onCameraReady(),
    android: () => nativeProps.onMountError({ nativeEvent: { message: 'no camera' } }),
  });
  await act(async () => emitEvent());
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
