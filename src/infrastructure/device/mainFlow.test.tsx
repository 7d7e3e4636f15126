// Runs the phone's entry point with its own services. Only native code and the server are replaced.
import './testing/setupNativeFiles';
import './testing/setupNativeModules';

import { act, render, screen } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';
import { Paths } from 'expo-file-system';
import { AppRegistry } from 'react-native';

import { buildReceiptReading, stubReply } from '@/features/read/testing/readApiFakes';
import { fakeApi } from '@/testing/api/fakeApi';
import { createErrorResponse } from '@/testing/api/FakeReceiptServer';
import { pressButton } from '@/testing/buttons';
import { getImageSize } from '@/testing/images/testImages';
import { setOnline } from '@/testing/network';
import { MEMBER_ACCOUNT } from '@/testing/testAccount';

import { runBackgroundTask } from './testing/nativeBackgroundTask';
import { loadSignInPage, ONE_TIME_CODE } from './testing/nativeWebBrowser';

// A worklet runs from its source text, without access to its module, as on a second runtime.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createWorkletRuntime: () => ({}),
  runOnRuntimeAsync: (_runtime, worklet, ...args) =>
    jest
      .requireActual('@/testing/workletInspection')
      .isolatedWorkletRunner.runWorklet(worklet, ...args),
}));

/** Width divided by height of the paper in the camera's photo. */
const PAPER_ASPECT_RATIO = 0.5;

let RootComponent;

beforeAll(() => {
  jest.spyOn(AppRegistry, 'registerComponent').mockImplementation((_name, getComponent) => {
    RootComponent = getComponent();
  });
  jest.requireActual('../../../index');
});

beforeEach(() => {
  const session = { token: fakeApi.issueToken(MEMBER_ACCOUNT.id), profile: MEMBER_ACCOUNT };
  fakeApi.overrideRoute('POST /auth/session', ({ body }) =>
    body.code === ONE_TIME_CODE
      ? { status: 200, data: session }
      : createErrorResponse(400, 'code_invalid'),
  );
  stubReply('POST /read/fields', buildReceiptReading());
});

async function launchAndLinkAccount() {
  render(<RootComponent />);
  await pressButton('Link account');
  await screen.findByRole('button', { name: 'Shutter', disabled: false });
}

async function captureAndReadReceipt() {
  await pressButton('Shutter');
  await pressButton('Use');
  await screen.findByText('¥1,280');
}

async function sendReceipt() {
  await launchAndLinkAccount();
  await captureAndReadReceipt();
  await pressButton('Confirm and send');
  await screen.findByLabelText(/^あおば文具店, .*, Sent$/);
}

function listServerRecords() {
  return [...fakeApi.getServer(MEMBER_ACCOUNT.id).records.values()];
}

test('shutter, Use and Confirm send the values that were read', async () => {
  await sendReceipt();

  expect(listServerRecords()).toMatchObject([
    { amountYen: 1280, receiptDate: '2024-05-12', payee: 'あおば文具店' },
  ]);
});

test('the image part is a JPEG of the paper without its background', async () => {
  await sendReceipt();

  const [{ body }] = fakeApi.getRequests('POST /receipts/{id}/image');
  const { width, height } = getImageSize(new Uint8Array(await body.image.arrayBuffer()));
  expect(body.image.type).toBe('image/jpeg');
  expect(width / height).toBeCloseTo(PAPER_ASPECT_RATIO, 1);
});

test('a sent receipt leaves no temporary file', async () => {
  await sendReceipt();

  expect(Paths.cache.list()).toEqual([]);
});

test('sign-in asks for the redirect URI that the server allows', async () => {
  await launchAndLinkAccount();

  const [authorizeUrl] = loadSignInPage.mock.lastCall;
  expect(new URL(authorizeUrl).searchParams.get('redirectUri')).toBe('reshipa://auth');
});

test('the session survives a restart', async () => {
  await launchAndLinkAccount();

  screen.unmount();
  render(<RootComponent />);

  expect(await screen.findByRole('button', { name: 'Shutter', disabled: false })).toBeOnTheScreen();
});

test('the background task sends a queued receipt while no screen is mounted', async () => {
  await launchAndLinkAccount();
  await captureAndReadReceipt();
  act(() => setOnline(false));
  await pressButton('Confirm and send');
  await screen.findByLabelText(/^あおば文具店, .*, Queued$/);
  screen.unmount();

  expect(await runBackgroundTask()).toBe(BackgroundTaskResult.Success);
  expect(listServerRecords()).toMatchObject([{ amountYen: 1280 }]);
});
