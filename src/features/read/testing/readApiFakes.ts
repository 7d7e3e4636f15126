import type { FieldReading, ReceiptReading } from '@/infrastructure/api/generated';
import { fakeApi, type FakeOutcome } from '@/testing/api/fakeApi';

import { flushQueries } from './renderRead';

type ReadRoute = 'POST /read' | 'POST /read/fields';

export function buildReading(parsedValue: string | null, confidence = 0.93, y = 0.5): FieldReading {
  return {
    rawText: parsedValue ?? '',
    parsedValue,
    confidence,
    region: { x: 0.5, y, w: 0.25, h: 0.02 },
  };
}

export function buildReceiptReading(overrides: Partial<ReceiptReading> = {}): ReceiptReading {
  return {
    amount: buildReading('1280', 0.99, 0.8),
    date: buildReading('2024-05-12', 0.98, 0.2),
    payee: buildReading('あおば文具店', 0.9, 0.1),
    registrationNumber: null,
    ...overrides,
  };
}

export function stubReply(route: ReadRoute, data: FieldReading | ReceiptReading) {
  fakeApi.overrideRoute(route, () => ({ status: 200, data }));
}

/** Leaves the requests of `route` pending, and returns the function that answers one of them. */
export function deferReplies(route: ReadRoute) {
  const resolvers: ((outcome: FakeOutcome) => void)[] = [];
  fakeApi.overrideRoute(route, () => new Promise((resolve) => resolvers.push(resolve)));
  return (data: FieldReading | ReceiptReading, requestIndex = 0) => {
    resolvers[requestIndex]({ status: 200, data });
    return flushQueries();
  };
}

export function getRequestBodies() {
  return fakeApi.getRequests('POST /read').map(({ body }) => body);
}
