import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { createFakeCamera } from '@/testing/fakeCamera';
import { renderApp } from '@/testing/renderApp';

export async function renderCapture(options?: Parameters<typeof createFakeCamera>[0]) {
  const camera = createFakeCamera(options);
  jest.mocked(AppState.addEventListener).mockClear();
  return { camera, ...(await renderApp('Capture', { services: { camera } })) };
}

export async function renderLiveCapture() {
  const result = await renderCapture();
  await screen.findByRole('button', { name: 'Shutter', disabled: false });
  return result;
}

export function setAppState(status: AppStateStatus) {
  return act(async () => {
    for (const [type, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (type === 'change') listener(status);
    }
  });
}
