import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform, ScrollView } from 'react-native';

import { setOnline } from '@/testing/network';
import { AMOUNT_READ } from '@/testing/receiptFactories';
import { createTestAccount } from '@/testing/testAccount';

import {
  EMPTY_DRAFT,
  flushQueries,
  getInput,
  getRow,
  getRowSelector,
  pressButton,
  pressRow,
  renderRead,
  TODAY,
  typeText,
} from '../../testing/renderRead';

describe('a press on a row', () => {
  test('selects it', async () => {
    await renderRead();
    await pressRow('payee');

    expect(getRowSelector('payee')).toBeChecked();
    expect(screen.getByText('Payee: tap or drag a box')).toBeOnTheScreen();
  });

  test('opens the input of a selected row', async () => {
    await renderRead();
    await pressRow('date');
    await pressRow('date');

    expect(getInput('date')).toHaveDisplayValue('2024/05/12');
  });

  test('opens the input at once while offline', async () => {
    setOnline(false);
    await renderRead();
    await pressRow('payee');

    expect(getInput('payee')).toHaveDisplayValue('あおば文具店');
  });
});

describe('typing', () => {
  test('saves an era date before the input closes', async () => {
    const { loadReceipt } = await renderRead(EMPTY_DRAFT);
    await typeText('date', '令和6年5月12日');

    expect(await loadReceipt()).toMatchObject({ receiptDate: '2024-05-12' });
  });

  test('saves a pasted line break as a space', async () => {
    const { loadReceipt } = await renderRead();
    await typeText('payee', 'ひので書房\r\n駅前店\n');

    expect(await loadReceipt()).toMatchObject({ payee: 'ひので書房 駅前店' });
  });

  test('saves a text that does not parse', async () => {
    const { loadReceipt } = await renderRead();
    await typeText('date', '令和6年');

    expect(await loadReceipt()).toMatchObject({
      receiptDate: null,
      typedTexts: { date: '令和6年' },
    });
  });

  test('marks a corrected read as edited by the user', async () => {
    const { loadReceipt } = await renderRead({ fieldReads: [AMOUNT_READ] });
    await typeText('amount', '1290');

    expect((await loadReceipt())?.fieldReads).toEqual([{ ...AMOUNT_READ, userEdited: true }]);
  });

  test('never writes to the input, which would break a composition', async () => {
    await renderRead();
    await typeText('payee', 'わかb');

    expect(getInput('payee')).toHaveProp('defaultValue', 'あおば文具店');
    expect(getInput('payee')).not.toHaveProp('value');
    expect(getInput('payee')).not.toHaveProp('maxLength');
  });

  test('validates on blur and not before', async () => {
    await renderRead();
    await typeText('date', '2024/2/30');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();

    fireEvent(getInput('date'), 'blur');
    await flushQueries();

    expect(screen.getByRole('alert')).toHaveTextContent('That date is not in the calendar');
  });

  test('scrolls the edited row into view when the keyboard shrinks the list', async () => {
    await renderRead();
    fireEvent(getRow('payee'), 'layout', { nativeEvent: { layout: { y: 164 } } });
    await pressButton('Type Payee');
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    fireEvent(screen.getByTestId('field-list'), 'layout', {
      nativeEvent: { layout: { height: 100 } },
    });

    expect(scrollTo).toHaveBeenCalledWith({ y: 156 });
  });
});

test('shows a saved text that does not parse', async () => {
  await renderRead({ receiptDate: null, typedTexts: { date: '令和6年' } });

  expect(getRow('date')).toHaveTextContent(/令和6年/);
});

describe('the yen keypad', () => {
  test.each([
    ['replaces the amount with new digits', ['2', '9', '6', '7'], '¥2,967'],
    ['corrects the last digit', ['Delete last digit', '5'], '¥1,285'],
    ['clears the amount', ['Clear'], ''],
  ])('%s', async (_behavior, keys, expectedText) => {
    await renderRead();
    await pressButton('Type Amount');
    for (const key of keys) await pressButton(key);

    expect(getInput('amount')).toHaveDisplayValue(expectedText);
  });

  test('closes on Android Back', async () => {
    await renderRead();
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton('Type Amount');
    platform.restore();

    const [, handleBackPress] = addListener.mock.lastCall!;
    await act(async () => handleBackPress());

    expect(screen.queryByLabelText('Yen keypad')).not.toBeOnTheScreen();
  });
});

describe('the date', () => {
  test('has the era beside the year in Japanese', async () => {
    await renderRead({}, { language: 'ja' });

    expect(getRow('date')).toHaveTextContent(/日付・令和6年2024年5月12日/);
  });

  test.each([
    ['2024-05-12', '2024-05-12'],
    [null, TODAY],
  ])('%s opens the picker on %s', async (receiptDate, expectedDate) => {
    await renderRead({ receiptDate });
    await pressButton('Pick from the calendar');

    expect(screen.getByLabelText('Picked date')).toHaveDisplayValue(expectedDate);
  });

  test('is saved from the picker', async () => {
    const { loadReceipt } = await renderRead();
    await pressButton('Pick from the calendar');
    fireEvent.changeText(screen.getByLabelText('Picked date'), '2024-04-30');
    await flushQueries();

    expect(await loadReceipt()).toMatchObject({ receiptDate: '2024-04-30' });
  });

  test.each([
    ['2024-06-02', /in the future/],
    ['2022-05-31', /over 2 years old/],
  ])('%s has the warning %s', async (receiptDate, expectedWarning) => {
    await renderRead({ receiptDate });

    expect(screen.getByRole('alert')).toHaveTextContent(expectedWarning);
  });
});

describe('earlier payees', () => {
  beforeEach(async () => {
    const account = createTestAccount();
    await account.addReceipt({ status: 'sent', payee: 'ひので書房' });
    await account.addReceipt({ status: 'sent', payee: '若葉交通' });
    await renderRead(EMPTY_DRAFT, { account });
  });

  test('are suggested for a selected empty row', async () => {
    await pressRow('payee');

    expect(getRow('payee')).toHaveTextContent(/若葉交通.*ひので書房/);
  });

  test('are filtered by the typed text', async () => {
    await typeText('payee', 'ひの');

    expect(getRow('payee')).not.toHaveTextContent(/若葉交通/);
  });

  test('replace the typed text when pressed', async () => {
    await typeText('payee', 'ひの');
    await pressButton('ひので書房');

    expect(getRowSelector('payee')).toHaveAccessibleName('Payee, ひので書房');
  });
});
