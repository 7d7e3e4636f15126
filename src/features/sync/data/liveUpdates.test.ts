import { setImmediate as flushPromises } from 'node:timers/promises';

import { AppState, type AppStateStatus } from 'react-native';

import { setOnline } from '@/testing/network';
import { sockets } from '@/testing/socketMock';
import { createTestAccount, type TestAccount } from '@/testing/testAccount';

import { startLiveUpdates } from './liveUpdates';

let account: TestAccount;
let stopLiveUpdates: () => void;

function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](appState);
}

beforeEach(async () => {
  AppState.currentState = 'active';
  account = createTestAccount();
  stopLiveUpdates = startLiveUpdates(account.sync, account.session.token);
  await flushPromises();
});

afterEach(() => stopLiveUpdates());

test('connects with the session token', () => {
  expect(sockets).toMatchObject([{ active: true, auth: { token: account.session.token } }]);
});

test.each(['receipt_statuses', 'connect'])('applies an import on the %s event', async (event) => {
  const { id } = await account.addReceipt({ status: 'sent' });
  account.server.importReceipt(id);

  sockets[0].emit(event);
  await flushPromises();

  expect(await account.findReceipt(id)).toMatchObject({ status: 'imported' });
});

test.each([
  ['in the background', () => setAppState('background')],
  ['while offline', () => setOnline(false)],
  ['when stopped', () => stopLiveUpdates()],
])('closes the socket %s', (_name, changeState) => {
  changeState();

  expect(sockets[0].active).toBe(false);
});

test('reopens the socket in the foreground', () => {
  setAppState('background');
  setAppState('active');

  expect(sockets[0].active).toBe(true);
});

test('pulls the changes that happened in the background', async () => {
  setAppState('background');
  const { id } = account.addRemoteReceipt();

  setAppState('active');
  await flushPromises();

  expect(await account.findReceipt(id)).toMatchObject({ status: 'sent' });
});
