import { setImmediate as flushPromises } from 'node:timers/promises';

import type { RouteHandler } from '@/testing/api/fakeApi';
import { createErrorResponse } from '@/testing/api/FakeReceiptServer';

export const FAULTS = ['none', 'lostRequest', 'lostReply', 'lateRequest', 'serverError'] as const;
export type Fault = (typeof FAULTS)[number];

export const LATENCY_MS = 100;
const LATE_REQUEST_DELAY_MS = 45_000;

function waitFor(delayMs: number) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** Advances Jest's fake clock timer by timer, and lets promises settle after each one. */
export async function advanceTime(durationMs: number) {
  let hasElapsed = false;
  setTimeout(() => (hasElapsed = true), durationMs);
  await flushPromises();
  while (!hasElapsed) {
    jest.advanceTimersToNextTimer();
    await flushPromises();
  }
}

/** Delays every request and reply, so that other actions happen while they are in flight. */
export class SimulatedNetwork {
  /** The faults of the next requests, in order. */
  faults: Fault[] = [];

  readonly handleRequest: RouteHandler = async (_request, handleDefault) => {
    const fault = this.faults.shift();
    await waitFor(LATENCY_MS);
    switch (fault) {
      case 'lostRequest':
        return 'networkError';
      case 'serverError':
        return createErrorResponse(500, 'internal_error');
      case 'lateRequest':
        setTimeout(handleDefault, LATE_REQUEST_DELAY_MS);
        return 'timeout';
      default: {
        const response = handleDefault();
        await waitFor(LATENCY_MS);
        return fault === 'lostReply' ? 'networkError' : response;
      }
    }
  };
}
