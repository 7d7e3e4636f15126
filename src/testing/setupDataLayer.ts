// Replaces SQLite, random bytes, the socket and HTTP, and resets them before each test.
import axios from 'axios';

import { fakeApi } from './api/fakeApi';
import { deleteAllRows } from './expoSqliteMock';
import { setOnline } from './network';
import { sockets } from './socketMock';

jest.mock('expo-crypto', () => jest.requireActual('./expoCryptoMock'));
jest.mock('expo-sqlite', () => jest.requireActual('./expoSqliteMock'));
jest.mock('socket.io-client', () => jest.requireActual('./socketMock'));

axios.defaults.adapter = fakeApi.adapter;

beforeEach(() => {
  fakeApi.reset();
  deleteAllRows();
  setOnline(true);
  sockets.length = 0;
});
