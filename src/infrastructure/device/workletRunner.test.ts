import { createWorkletRuntime } from 'react-native-worklets';

import { deviceWorkletRunner } from './workletRunner';

jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets/src/mock'),
  createWorkletRuntime: jest.fn(({ name }) => ({ name })),
}));

function subtractNumbers(minuend, subtrahend) {
  'worklet';
  return minuend - subtrahend;
}

test('passes the arguments and resolves to the result', async () => {
  expect(await deviceWorkletRunner.runWorklet(subtractNumbers, 5, 3)).toBe(2);
});

test('creates one runtime for all calls', async () => {
  await deviceWorkletRunner.runWorklet(subtractNumbers, 1, 1);
  await deviceWorkletRunner.runWorklet(subtractNumbers, 2, 2);
  expect(createWorkletRuntime).toHaveBeenCalledTimes(1);
});
