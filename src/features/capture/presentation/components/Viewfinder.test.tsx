import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/testing/buttons';

import { renderCapture, renderLiveCapture, setAppState } from '../../testing/renderCapture';

function tapPreview(locationX, locationY) {
  fireEvent(screen.getByTestId('focus-area'), 'responderRelease', {
    nativeEvent: { locationX, locationY },
  });
}

test('shows the guide and a tip over the camera image', async () => {
  await renderLiveCapture();
  expect(screen.getByTestId('receipt-guide')).toBeOnTheScreen();
  expect(screen.getByTestId('capture-tip')).toBeOnTheScreen();
});

test('disables the shutter until the camera is ready', async () => {
  await renderCapture({ status: 'starting' });
  await screen.findByTestId('camera-preview');
  expect(screen.getByRole('button', { name: 'Shutter' })).toBeDisabled();
});

test('waits for a restarted camera to be ready again', async () => {
  const { camera } = await renderLiveCapture();
  await setAppState('background');
  camera.status = 'starting';
  await setAppState('active');
  expect(screen.getByRole('button', { name: 'Shutter' })).toBeDisabled();
});

test('focuses the camera at a tap', async () => {
  const { camera } = await renderLiveCapture();
  tapPreview(120, 300);
  expect(camera.focusAtPoint).toHaveBeenCalledWith({ x: 120, y: 300 });
});

test('marks the focus point with a ring', async () => {
  await renderLiveCapture();
  tapPreview(120, 300);
  expect(screen.getByTestId('focus-ring')).toHaveStyle({ left: 120, top: 300 });
});

test('turns the torch on', async () => {
  await renderLiveCapture();
  await pressButton('Turn the light on');
  expect(screen.getByTestId('camera-preview')).toHaveProp('isTorchOn', true);
});

test('restarts with the torch off', async () => {
  await renderLiveCapture();
  await pressButton('Turn the light on');
  await setAppState('background');
  await setAppState('active');
  expect(screen.getByTestId('camera-preview')).toHaveProp('isTorchOn', false);
});

test('zooms to 2×', async () => {
  await renderLiveCapture();
  fireEvent.press(screen.getByRole('radio', { name: '2× zoom' }));
  expect(screen.getByTestId('camera-preview')).toHaveProp('zoomFactor', 2);
});
