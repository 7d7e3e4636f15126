import { act, screen } from '@testing-library/react-native';

import { fakeApi } from '@/testing/api/fakeApi';
import { unreleasedObjects } from '@/testing/images/imageManipulatorMock';
import { getImageSize, loadSkia, readTestFile } from '@/testing/images/testImages';
import { setOnline } from '@/testing/network';

import {
  renderReadWithImage,
  renderWithAmountSelected,
  tapImage,
} from '../../testing/imageGestures';
import {
  buildReading,
  buildReceiptReading,
  deferReplies,
  getRequestBodies,
  stubReply,
} from '../../testing/readApiFakes';
import { advanceTime, getRow, pressRow, typeText, UNREAD_DRAFT } from '../../testing/renderRead';

const ROUTE = 'POST /read';

beforeAll(loadSkia);
beforeEach(() => stubReply(ROUTE, buildReading('1280')));

describe('automatic read', () => {
  test('runs a scan line', async () => {
    deferReplies('POST /read/fields');
    await renderReadWithImage(UNREAD_DRAFT);

    expect(screen.getByTestId('scan-line')).toBeOnTheScreen();
  });

  test('marks each region with its label', async () => {
    stubReply('POST /read/fields', buildReceiptReading({ date: null }));
    await renderReadWithImage(UNREAD_DRAFT);

    const labels = screen.getAllByTestId('region-label', { includeHiddenElements: true });
    expect(labels).toHaveLength(2);
    expect(labels[0]).toHaveTextContent('Amount');
    expect(labels[1]).toHaveTextContent('Payee');
  });
});

describe('a tap', () => {
  test('fills the selected row', async () => {
    await renderWithAmountSelected();
    await tapImage();

    expect(getRow('amount')).toHaveTextContent(/¥1,280.*93%/);
  });

  test('sends only the band around it', async () => {
    await renderWithAmountSelected();
    await tapImage({ x: 229, y: 304 });

    const [body] = getRequestBodies();
    expect(body).toMatchObject({ field: 'amount', x: '0.75', w: '0', h: '0' });
    expect(Number(body.y)).toBeCloseTo(0.5);
    expect(getImageSize(readTestFile(String(body.image)))).toEqual({ width: 100, height: 30 });
  });

  test('stores the region in coordinates of the whole image', async () => {
    const { loadReceipt } = await renderWithAmountSelected();
    await tapImage({ x: 229, y: 304 });

    expect((await loadReceipt())?.fieldReads).toMatchObject([
      { region: { y: expect.closeTo(0.75) } },
    ]);
  });

  test("deletes the band's file", async () => {
    const { account } = await renderWithAmountSelected();
    await tapImage();

    expect(account.imageFiles.deletedTemporaryUris).toEqual([getRequestBodies()[0].image]);
  });

  test('releases every native image', async () => {
    await renderWithAmountSelected();
    await tapImage();

    expect(unreleasedObjects.size).toBe(0);
  });

  test('falls back to the whole image when the band has no value', async () => {
    fakeApi.overrideRoute(ROUTE, ({ body }) => ({
      status: 200,
      data: buildReading(body.image === 'reading' ? '2400' : null),
    }));
    await renderWithAmountSelected();
    await tapImage();

    expect(getRow('amount')).toHaveTextContent(/¥2,400/);
  });

  test('beside the image reads nothing', async () => {
    await renderWithAmountSelected();
    await tapImage({ x: 100, y: 204 });

    expect(getRequestBodies()).toEqual([]);
  });

  test('without a selected row asks for one', async () => {
    await renderReadWithImage();
    await tapImage();

    expect(screen.getByText('First select the row to read')).toBeOnTheScreen();
  });

  test('while offline says that reading is unavailable', async () => {
    await renderReadWithImage();
    await pressRow('amount');
    act(() => setOnline(false));
    await tapImage();

    expect(screen.getByText('Reading unavailable offline, enter manually')).toBeOnTheScreen();
  });
});

describe('a pending read', () => {
  test('leaves the row empty and shows the toast after 10 seconds', async () => {
    deferReplies(ROUTE);
    await renderWithAmountSelected();
    await tapImage();
    await advanceTime(10_000);

    expect(getRow('amount')).toHaveTextContent(/Not entered/);
    expect(screen.getByText('Could not read; type it in')).toBeOnTheScreen();
  });

  test('that fails keeps the previous value', async () => {
    fakeApi.overrideRoute(ROUTE, () => 'networkError');
    await renderWithAmountSelected({ amountYen: 500 });
    await tapImage();

    expect(getRow('amount')).toHaveTextContent(/¥500/);
  });

  test('never replaces what the user has typed since', async () => {
    const sendReply = deferReplies(ROUTE);
    const { loadReceipt } = await renderWithAmountSelected();
    await tapImage();
    await typeText('amount', '500');
    await sendReply(buildReading('1280'));

    expect(await loadReceipt()).toMatchObject({ amountYen: 500 });
  });

  test('never replaces the result of a later tap', async () => {
    const sendReply = deferReplies(ROUTE);
    await renderWithAmountSelected();
    await tapImage();
    await tapImage();
    await sendReply(buildReading('2000'), 1);
    await sendReply(buildReading('1280'), 0);

    expect(getRow('amount')).toHaveTextContent(/¥2,000/);
  });

  test('disables Confirm', async () => {
    deferReplies(ROUTE);
    await renderWithAmountSelected();
    await tapImage();

    expect(screen.getByRole('button', { name: 'Confirm and send' })).toBeDisabled();
  });
});
