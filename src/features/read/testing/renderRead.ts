import { act, fireEvent, screen, within } from '@testing-library/react-native';

import type { FieldName, Receipt } from '@/features/receipts/domain/receipt';
import { renderApp } from '@/testing/renderApp';
import { createTestAccount } from '@/testing/testAccount';

export const TODAY = '2024-06-01';
export const EMPTY_DRAFT = { amountYen: null, receiptDate: null, payee: null };
export const UNREAD_DRAFT = { ...EMPTY_DRAFT, hasAutoRead: false };

/** The receipt, its image URI and the automatic read load one after the other. */
const DEPENDENT_QUERY_COUNT = 5;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T12:00`) });
});

afterEach(() => {
  jest.useRealTimers();
});

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function flushQueries() {
  for (let index = 0; index < DEPENDENT_QUERY_COUNT; index++) await advanceTime(1);
}

/** Opens Read on a filled draft with `overrides`, under fake timers that start on `TODAY`. */
export async function renderRead(
  overrides: Partial<Receipt> = {},
  options: Parameters<typeof renderApp>[1] = {},
) {
  const { account = createTestAccount() } = options;
  const receipt = await account.addReceipt(overrides);
  await renderApp('Read', { ...options, account, params: { receiptId: receipt.id } });
  await flushQueries();
  return { account, receipt, loadReceipt: () => account.findReceipt(receipt.id) };
}

export function getRow(field: FieldName) {
  return screen.getByTestId(`${field}-row`);
}

export function getRowSelector(field: FieldName) {
  return within(getRow(field)).getByRole('radio');
}

export async function pressRow(field: FieldName) {
  fireEvent.press(getRowSelector(field));
  await flushQueries();
}

export async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushQueries();
}

const FIELD_LABELS = { amount: 'Amount', date: 'Date', payee: 'Payee' };

export function getInput(field: FieldName) {
  return screen.getByLabelText(FIELD_LABELS[field]);
}

/** Types `text` into a row and leaves its input open. */
export async function typeText(field: FieldName, text: string) {
  await pressButton(`Type ${FIELD_LABELS[field]}`);
  fireEvent.changeText(getInput(field), text);
  await flushQueries();
}
