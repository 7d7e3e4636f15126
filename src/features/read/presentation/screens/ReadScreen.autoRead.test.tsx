import { act, screen } from '@testing-library/react-native';

import { THEMES } from '@/infrastructure/theme/colors';
import { fakeApi, type FakeOutcome } from '@/testing/api/fakeApi';
import { setOnline } from '@/testing/network';
import { buildDraftInput, RECEIPT_VALUES } from '@/testing/receiptFactories';
import { createTestAccount } from '@/testing/testAccount';

import {
  buildReading,
  buildReceiptReading,
  deferReplies,
  stubReply,
} from '../../testing/readApiFakes';
import {
  advanceTime,
  EMPTY_DRAFT,
  flushQueries,
  getRow,
  getRowSelector,
  pressButton,
  renderRead,
  typeText,
  UNREAD_DRAFT,
} from '../../testing/renderRead';

const ROUTE = 'POST /read/fields';
const FAILURE_TOAST = 'Could not read; type it in';

test('says in each empty row that it is being read', async () => {
  deferReplies(ROUTE);
  await renderRead({ ...UNREAD_DRAFT, amountYen: 500 });

  expect(screen.getAllByRole('radio', { name: /Reading…/, busy: true })).toHaveLength(2);
});

test('fills the rows with their values and confidence', async () => {
  stubReply(ROUTE, buildReceiptReading());
  await renderRead(UNREAD_DRAFT);

  expect(getRowSelector('amount')).toHaveAccessibleName('Amount, ¥1,280, Confidence 99%');
  expect(getRowSelector('date')).toHaveAccessibleName(
    'Date · Reiwa 6, May 12, 2024, Confidence 98%',
  );
  expect(getRowSelector('payee')).toHaveAccessibleName('Payee, あおば文具店, Confidence 90%');
});

test('saves the read values to the draft', async () => {
  stubReply(ROUTE, buildReceiptReading());
  const { loadReceipt } = await renderRead(UNREAD_DRAFT);

  expect(await loadReceipt()).toMatchObject(RECEIPT_VALUES);
});

test('does not read a draft a second time', async () => {
  await renderRead({ ...EMPTY_DRAFT, hasAutoRead: true });

  expect(fakeApi.getRequests(ROUTE)).toEqual([]);
});

test('highlights a row under 0.6 confidence', async () => {
  stubReply(ROUTE, buildReceiptReading({ payee: buildReading('あおば文貝店', 0.54) }));
  await renderRead(UNREAD_DRAFT);

  expect(getRow('payee')).toHaveTextContent(/Please check.*54%/);
  expect(getRow('payee')).toHaveStyle({ backgroundColor: THEMES.light.variants.warning.fill });
});

test('selects the first row without a value', async () => {
  stubReply(ROUTE, buildReceiptReading({ date: null, payee: null }));
  await renderRead(UNREAD_DRAFT);

  expect(getRowSelector('date')).toBeChecked();
});

test('prefers the payee that was confirmed for the registration number', async () => {
  const registrationNumber = 'T9234567890123';
  const account = createTestAccount();
  const { id } = await account.addReceipt({ registrationNumber });
  await account.commands.confirmReceipt(id, { ...RECEIPT_VALUES, payee: '青葉文具 本店' });
  stubReply(ROUTE, buildReceiptReading({ registrationNumber, payee: buildReading('青菜', 0.3) }));
  await renderRead(UNREAD_DRAFT, { account });

  expect(getRow('payee')).toHaveTextContent(/^Payee青葉文具 本店.*As before/);
});

test.each([
  ['a valid', '500', /¥500/],
  ['an invalid', '5.5', /5\.5/],
])('a late result keeps %s typed amount', async (_validity, text, expectedText) => {
  const sendReply = deferReplies(ROUTE);
  await renderRead(UNREAD_DRAFT);
  await typeText('amount', text);
  await pressButton('Done');

  await sendReply(buildReceiptReading());

  expect(getRow('amount')).toHaveTextContent(expectedText);
  expect(getRow('payee')).toHaveTextContent(/あおば文具店/);
});

test('a late result skips the row whose input is open', async () => {
  const sendReply = deferReplies(ROUTE);
  const { loadReceipt } = await renderRead(UNREAD_DRAFT);
  await pressButton('Type Payee');

  await sendReply(buildReceiptReading());

  expect(await loadReceipt()).toMatchObject({ amountYen: 1280, payee: null });
});

test.each<[string, FakeOutcome]>([
  ['a network error', 'networkError'],
  ['a busy reader', { status: 503 }],
  [
    'a blank image',
    { status: 200, data: { amount: null, date: null, payee: null, registrationNumber: null } },
  ],
])('%s leaves the rows empty and shows the toast', async (_cause, outcome) => {
  fakeApi.overrideRoute(ROUTE, () => outcome);
  await renderRead(UNREAD_DRAFT);

  expect(screen.getAllByText('Not entered')).toHaveLength(3);
  expect(screen.getByText(FAILURE_TOAST)).toBeOnTheScreen();
});

test('times out after 10 seconds', async () => {
  deferReplies(ROUTE);
  await renderRead(UNREAD_DRAFT);

  await advanceTime(9900);
  expect(screen.queryByText(FAILURE_TOAST)).not.toBeOnTheScreen();
  await advanceTime(200);
  expect(screen.getByText(FAILURE_TOAST)).toBeOnTheScreen();
});

test('reads a cleared row again from the menu', async () => {
  stubReply(ROUTE, buildReceiptReading());
  await renderRead(UNREAD_DRAFT);
  await typeText('amount', '');

  await pressButton('More actions');
  await pressButton('Read the empty rows again');

  expect(getRow('amount')).toHaveTextContent(/¥1,280/);
});

test('restores the confidence of an unchanged value after a re-crop', async () => {
  stubReply(ROUTE, buildReceiptReading());
  const { account, receipt } = await renderRead();

  await act(() => account.commands.replaceCrop(receipt.id, buildDraftInput()));
  await flushQueries();

  expect(getRow('amount')).toHaveTextContent(/¥1,280.*99%/);
});

describe('offline', () => {
  beforeEach(() => setOnline(false));

  test('the rows ask for manual entry and nothing is requested', async () => {
    await renderRead(UNREAD_DRAFT);

    expect(screen.getAllByText('Reading unavailable offline, enter manually')).toHaveLength(3);
    expect(fakeApi.getRequests(ROUTE)).toEqual([]);
  });

  test('reads when the connection returns', async () => {
    stubReply(ROUTE, buildReceiptReading());
    await renderRead(UNREAD_DRAFT);

    act(() => setOnline(true));
    await flushQueries();

    expect(getRow('amount')).toHaveTextContent(/¥1,280/);
  });
});
