import { getNextStatus } from './receiptStatus';

test.each([
  ['draft', 'confirm', 'queued'],
  ['queued', 'send', 'sending'],
  ['sending', 'acknowledge', 'sent'],
  ['sending', 'requeue', 'queued'],
  ['sending', 'fail', 'failed'],
  ['failed', 'retry', 'queued'],
  ['sent', 'import', 'imported'],
  ['sent', 'reopen', 'draft'],
] as const)('%s on %s becomes %s', (status, event, expected) => {
  expect(getNextStatus(status, event)).toBe(expected);
});

test.each(['send', 'retry', 'acknowledge'] as const)('a draft refuses %s', (event) => {
  expect(() => getNextStatus('draft', event)).toThrow(
    expect.objectContaining({ code: 'invalid_status' }),
  );
});

test.each(['edit', 'confirm', 'reopen'] as const)('an imported receipt refuses %s', (event) => {
  expect(() => getNextStatus('imported', event)).toThrow(
    expect.objectContaining({ code: 'receipt_imported' }),
  );
});
