import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { renderApp } from '@/testing/renderApp';
import { createTestAccount } from '@/testing/testAccount';

const ALL_PAYEES = ['中央駐車場', 'ワカバ交通', 'ひので書房', 'あおば文具店'];

beforeEach(async () => {
  const account = createTestAccount();
  const receipts = [
    { status: 'imported', payee: 'あおば文具店', amountYen: 1280, receiptDate: '2024-03-31' },
    { status: 'sent', payee: 'ひので書房', amountYen: 4400, receiptDate: '2024-04-01' },
    { status: 'draft', payee: 'ワカバ交通', amountYen: 2340, receiptDate: '2024-05-12' },
    {
      status: 'sent',
      payee: '中央駐車場',
      amountYen: 600,
      receiptDate: dayjs().format('YYYY-MM-DD'),
    },
  ] as const;
  for (const receipt of receipts) {
    await account.addReceipt(receipt);
  }
  await renderApp('Receipts', { account });
  await expectPayees(ALL_PAYEES);
});

function expectPayees(expectedPayees: string[]) {
  return waitFor(() => {
    const payees = screen.queryAllByText(new RegExp(`^(${ALL_PAYEES.join('|')})$`));
    expect(payees.map(({ props }) => props.children)).toEqual(expectedPayees);
  });
}

function typeSearchText(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

function openPeriodPicker() {
  fireEvent.press(screen.getByRole('button', { name: 'Period: All time' }));
}

test('shows the count and total of the list', async () => {
  expect(await screen.findByText('4 receipts · ¥8,620')).toBeOnTheScreen();
});

test('shows the total of the current fiscal year', async () => {
  expect(await screen.findByLabelText(/^FY\d{4} total: ¥600$/)).toBeOnTheScreen();
});

test('lists only unsent receipts under Unsent', async () => {
  fireEvent.press(await screen.findByRole('radio', { name: 'Unsent 1' }));

  await expectPayees(['ワカバ交通']);
});

test('lists sent and imported receipts under Sent', async () => {
  fireEvent.press(screen.getByRole('radio', { name: 'Sent' }));

  await expectPayees(['中央駐車場', 'ひので書房', 'あおば文具店']);
});

test.each([
  ['a katakana payee by hiragana', 'わかば', 'ワカバ交通'],
  ['an amount by full-width digits', '４，４００', 'ひので書房'],
])('finds %s', async (_description, searchText, expectedPayee) => {
  typeSearchText(searchText);

  await expectPayees([expectedPayee]);
});

test('restores the list when the search text is cleared', async () => {
  typeSearchText('ひので');
  await expectPayees(['ひので書房']);

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(await screen.findByText('あおば文具店')).toBeOnTheScreen();
});

test('says when nothing matches', async () => {
  typeSearchText('みどり');

  expect(await screen.findByText('No matching receipts')).toBeOnTheScreen();
});

test('resets the filter from the empty state', async () => {
  typeSearchText('みどり');

  fireEvent.press(await screen.findByRole('button', { name: 'Show all receipts' }));

  expect(await screen.findByText('4 receipts · ¥8,620')).toBeOnTheScreen();
});

test('resets the filter after a visit to Capture', async () => {
  typeSearchText('みどり');
  await expectPayees([]);

  fireEvent.press(screen.getByRole('tab', { name: 'Capture' }));
  fireEvent.press(await screen.findByRole('tab', { name: 'Receipts' }));

  await expectPayees(ALL_PAYEES);
});

test('shows the count and total of each period in the picker', async () => {
  openPeriodPicker();

  const option = await screen.findByRole('radio', { name: /FY2024 \(Reiwa 6\)/ });
  expect(option).toHaveTextContent(/2 receipts · ¥6,740/);
});

test('filters by a fiscal year that starts in April', async () => {
  openPeriodPicker();

  fireEvent.press(await screen.findByRole('radio', { name: /FY2024/ }));

  await expectPayees(['ワカバ交通', 'ひので書房']);
});

test('filters by a month', async () => {
  openPeriodPicker();

  fireEvent.press(await screen.findByRole('radio', { name: /March 2024/ }));

  await expectPayees(['あおば文具店']);
});
