import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/testing/buttons';

import { renderCapture, renderLiveCapture, setAppState } from '../../testing/renderCapture';

function queryPreview() {
  return screen.queryByTestId('camera-preview', { includeHiddenElements: true });
}

describe('before the permission is requested', () => {
  test('explains the purpose without prompting', async () => {
    const { camera } = await renderCapture({ permission: 'undetermined' });
    expect(await screen.findByText('Photograph your receipts')).toBeOnTheScreen();
    expect(camera.requestPermission).not.toHaveBeenCalled();
  });

  test('starts the camera once it is granted', async () => {
    await renderCapture({ permission: 'undetermined' });
    await pressButton('Continue');
    expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
  });
});

describe('when the permission is denied', () => {
  test('explains why the shutter is disabled', async () => {
    await renderCapture({ permission: 'blocked' });
    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Shutter' })).toBeDisabled();
  });

  test('opens the system settings', async () => {
    const { services } = await renderCapture({ permission: 'blocked' });
    await pressButton('Open settings');
    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('asks again where the system allows that', async () => {
    await renderCapture({ permission: 'denied' });
    await pressButton('Ask me again');
    expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
  });

  test('starts the camera on return from the settings', async () => {
    const { camera } = await renderCapture({ permission: 'blocked' });
    await screen.findByText('Camera access is off');
    await setAppState('background');
    camera.getPermission.mockResolvedValue('granted');
    await setAppState('active');
    expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
  });
});

describe('without a camera', () => {
  test('offers the photo library', async () => {
    await renderCapture({ status: 'unavailable' });
    await screen.findByText('Camera unavailable');
    expect(screen.getByRole('button', { name: 'Choose from photos' })).toBeEnabled();
  });

  test('starts the camera again on Retry', async () => {
    const { camera } = await renderCapture({ status: 'unavailable' });
    await screen.findByText('Camera unavailable');
    camera.status = 'ready';
    await pressButton('Retry');
    expect(queryPreview()).toBeOnTheScreen();
  });
});

describe('the camera stops', () => {
  test('in the background', async () => {
    await renderLiveCapture();
    await setAppState('background');
    expect(queryPreview()).toBeNull();
  });

  test('behind another tab', async () => {
    await renderLiveCapture();
    fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
    await screen.findByText('Sign out');
    expect(queryPreview()).toBeNull();
  });
});

test('opens Guidelines', async () => {
  await renderLiveCapture();
  await pressButton('Guidelines');
  expect(await screen.findByRole('heading', { name: 'Guidelines' })).toBeOnTheScreen();
});
