import { AppError } from '@/common/appError';

import { getErrorMessage } from './errorMessages';
import { createTranslator } from './translator';

test('translates the code of an AppError', () => {
  const error = new AppError('network_error', 'connection refused');

  expect(getErrorMessage(error, createTranslator('ja'))).toBe('サーバーに接続できませんでした。');
});

test('hides the message of any other error', () => {
  const error = new Error('SQLITE_BUSY');

  expect(getErrorMessage(error, createTranslator('en'))).toBe(
    'Something went wrong. Please try again.',
  );
});
