// Replaces the app configuration, SQLite, random bytes, the socket and HTTP for every test.
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import axios from 'axios';

import { fakeApi } from './api/fakeApi';
import { deleteAllRows } from './expoSqliteMock';
import { setOnline } from './network';
import { sockets } from './socketMock';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: { scheme: 'reshipa', version: '1.0.0' },
  },
}));
jest.mock('expo-crypto', () => jest.requireActual('./expoCryptoMock'));
jest.mock('expo-sqlite', () => jest.requireActual('./expoSqliteMock'));
jest.mock('socket.io-client', () => jest.requireActual('./socketMock'));

axios.defaults.adapter = fakeApi.adapter;

// React Query notifies components from a timer, which is outside any test's `act`.
notifyManager.setNotifyFunction(act);

// The cache timer of a mutation that a test leaves pending must not keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(() => {
  fakeApi.resetState();
  deleteAllRows();
  setOnline(true);
  sockets.length = 0;
});
