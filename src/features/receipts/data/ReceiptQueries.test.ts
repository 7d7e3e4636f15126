import { RECEIPT_VALUES } from '@/testing/receiptFactories';
import { createTestAccount, STAFF_ACCOUNT, type TestAccount } from '@/testing/testAccount';

import { PAGE_SIZE, type ReceiptQueries } from './ReceiptQueries';
import type { Receipt } from '../domain/receipt';
import { ALL_RECEIPTS, type ReceiptFilter } from '../domain/receiptFilter';

let account: TestAccount;
let queries: ReceiptQueries;

beforeEach(() => {
  account = createTestAccount();
  queries = account.sync.queries;
});

function addReceipts(receipts: Partial<Receipt>[]) {
  return Promise.all(receipts.map((overrides) => account.addReceipt(overrides)));
}

function listReceipts(filter: Partial<ReceiptFilter>) {
  return queries.listPage({ ...ALL_RECEIPTS, ...filter }, null);
}

describe('listPage', () => {
  test('orders by creation time, not by receipt date', async () => {
    const [older, newer] = await addReceipts([
      { receiptDate: '2024-06-01' },
      { receiptDate: '2024-01-01' },
    ]);

    expect(await listReceipts({})).toMatchObject([{ id: newer.id }, { id: older.id }]);
  });

  test('pages through receipts with the same creation time without a gap or a repeat', async () => {
    const createdAt = '2024-05-12T00:00:00.000Z';
    const receipts = await addReceipts(Array(PAGE_SIZE + 5).fill({ createdAt }));

    const firstPage = await queries.listPage(ALL_RECEIPTS, null);
    const secondPage = await queries.listPage(ALL_RECEIPTS, firstPage.at(-1)!);

    const listedIds = [...firstPage, ...secondPage].map(({ id }) => id);
    expect(listedIds.sort()).toEqual(receipts.map(({ id }) => id).sort());
  });

  test.each([
    ['unsent', ['draft', 'failed', 'queued', 'sending']],
    ['sent', ['imported', 'sent']],
  ] as const)('selects the statuses of the %s filter', async (statusFilter, expected) => {
    const statuses = ['draft', 'queued', 'sending', 'failed', 'sent', 'imported'] as const;
    await addReceipts(statuses.map((status) => ({ status })));

    const receipts = await listReceipts({ status: statusFilter });

    expect(receipts.map(({ status }) => status).sort()).toEqual(expected);
  });

  test.each([
    [{ kind: 'fiscalYear', fiscalYear: 2024 }, ['2025-03-31', '2024-04-01']],
    [{ kind: 'month', month: '2024-03' }, ['2024-03-31']],
  ] as const)('selects the dates in %j', async (period, expected) => {
    const dates = ['2024-03-31', '2024-04-01', '2025-03-31', '2025-04-01', null];
    await addReceipts(dates.map((receiptDate) => ({ receiptDate })));

    const receipts = await listReceipts({ period });

    expect(receipts.map(({ receiptDate }) => receiptDate)).toEqual(expected);
  });
});

describe('search', () => {
  beforeEach(() => account.addReceipt({ payee: 'ＡＢＣ ガーデンあおば 24号店', amountYen: 1380 }));

  test.each([
    ...['abc', 'ａｂｃ', 'がーでん', 'ｶﾞｰﾃﾞﾝ', 'ガ-デン', 'アオバ', 'cガ', '　あおば ', '24'],
    ...['1380', '１３８０', '¥1,380', '￥１，３８０', '1,380円', '13', '¥1,380-', '¥ 1,380'],
    ...['あおば　ガーデン', 'あおば 1,380円'],
  ])('finds the receipt by %j', async (searchText) => {
    expect(await listReceipts({ searchText })).toHaveLength(1);
  });

  test.each(['%', '_', 'a_c', "' OR 1=1 --", '380', '13800', 'あおば 1280'])(
    'finds nothing for %j',
    async (searchText) => {
      expect(await listReceipts({ searchText })).toEqual([]);
    },
  );

  test('finds a percent sign as text', async () => {
    const { id } = await account.addReceipt({ payee: '100%果汁の店' });

    expect(await listReceipts({ searchText: '%' })).toMatchObject([{ id }]);
  });
});

test('getTotals counts a draft without an amount and adds nothing for it', async () => {
  await addReceipts([{ amountYen: 100 }, { amountYen: 250 }, { amountYen: null }]);

  expect(await queries.getTotals(ALL_RECEIPTS)).toEqual({ count: 3, totalYen: 350 });
});

test('listPeriods groups months by fiscal year, newest first', async () => {
  const dates = ['2024-03-31', '2024-04-01', '2025-01-05', '2025-01-20', null];
  await addReceipts(dates.map((receiptDate) => ({ receiptDate, amountYen: 100 })));

  expect(await queries.listPeriods(ALL_RECEIPTS)).toMatchObject([
    {
      fiscalYear: 2024,
      count: 3,
      totalYen: 300,
      months: [
        { month: '2025-01', count: 2, totalYen: 200 },
        { month: '2024-04', count: 1, totalYen: 100 },
      ],
    },
    { fiscalYear: 2023, count: 1, months: [{ month: '2024-03' }] },
  ]);
});

describe('listDuplicates', () => {
  test('finds only other receipts with the same date and amount', async () => {
    const [receipt, duplicate] = await addReceipts([
      {},
      { payee: '若葉交通' },
      { amountYen: 1 },
      { receiptDate: '2024-01-01' },
    ]);

    expect(await queries.listDuplicates(receipt)).toMatchObject([{ id: duplicate.id }]);
  });

  test('does not match two empty amounts', async () => {
    const [receipt] = await addReceipts([{ amountYen: null }, { amountYen: null }]);

    expect(await queries.listDuplicates(receipt)).toEqual([]);
  });
});

describe('listPayees', () => {
  test('lists each matching payee once, most recent first', async () => {
    const payees = ['あおば文具店', 'アオバ交通', 'あおば文具店', 'ひので書房'];
    await addReceipts(payees.map((payee) => ({ payee, status: 'sent' })));

    expect(await queries.listPayees('ｱｵﾊﾞ')).toEqual(['あおば文具店', 'アオバ交通']);
  });

  test('omits the unconfirmed payee of a draft', async () => {
    await account.addReceipt();

    expect(await queries.listPayees('')).toEqual([]);
  });
});

test.each([
  ['findReceipt', () => queries.findReceipt('staff-receipt'), null],
  ['listPage', () => listReceipts({}), []],
  ['getTotals', () => queries.getTotals(ALL_RECEIPTS), { count: 0, totalYen: 0 }],
  ['listPeriods', () => queries.listPeriods(ALL_RECEIPTS), []],
  ['countReceipts', () => queries.countReceipts(['queued']), 0],
  ['listDuplicates', () => queries.listDuplicates({ id: 'new', ...RECEIPT_VALUES }), []],
  ['listPayees', () => queries.listPayees(''), []],
  ['listQueue', () => queries.listQueue(), []],
  ['listNewestSentIds', () => queries.listNewestSentIds(10), []],
])("%s omits another account's receipts", async (_name, runQuery, expected) => {
  const staff = createTestAccount({ account: STAFF_ACCOUNT, database: account.database });
  await staff.addReceipt({ id: 'staff-receipt', status: 'queued' });
  await staff.addReceipt({ status: 'sent' });

  expect(await runQuery()).toEqual(expected);
});
