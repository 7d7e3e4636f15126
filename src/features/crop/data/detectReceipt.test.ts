import { getDistance } from '@/common/geometry';
import { createTestPhoto, loadSkia, PAPER_CORNERS } from '@/testing/images/testImages';
import { isolatedWorkletRunner } from '@/testing/workletInspection';

import { detectReceipt } from './detectReceipt';

beforeAll(loadSkia);
afterEach(() => jest.useRealTimers());

test('finds the paper under the rules of a worklet runtime', async () => {
  const { corners } = await detectReceipt(isolatedWorkletRunner, createTestPhoto());
  const errors = PAPER_CORNERS.map((expected, index) => getDistance(expected, corners[index]));
  expect(Math.max(...errors)).toBeLessThan(0.02);
});

test('times out after 8 seconds', async () => {
  jest.useFakeTimers();
  const handleError = jest.fn();
  detectReceipt({ runWorklet: () => new Promise(() => {}) }, createTestPhoto()).catch(handleError);

  await jest.advanceTimersByTimeAsync(7999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});
