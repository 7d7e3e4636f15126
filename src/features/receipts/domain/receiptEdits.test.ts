import { AMOUNT_READ, buildReceipt, RECEIPT_VALUES } from '@/testing/receiptFactories';

import { applyAutoRead, applyCrop, applyFieldEdit, type FieldEdit } from './receiptEdits';

function createTypedEdit(typedText: string, value: number | null): FieldEdit {
  return { field: 'amount', value, typedText, fieldRead: null };
}

describe('applyFieldEdit', () => {
  test('keeps text that does not parse', () => {
    const receipt = applyFieldEdit(buildReceipt(), createTypedEdit('12x', null));

    expect(receipt).toMatchObject({ amountYen: null, typedTexts: { amount: '12x' } });
  });

  test("replaces only its own row's field read", () => {
    const dateRead = { ...AMOUNT_READ, field: 'date' as const };
    const draft = buildReceipt({ fieldReads: [AMOUNT_READ, dateRead] });

    expect(applyFieldEdit(draft, createTypedEdit('5', 5)).fieldReads).toEqual([dateRead]);
  });

  test('turns a failed receipt into a draft when the value changes', () => {
    const receipt = applyFieldEdit(buildReceipt({ status: 'failed' }), createTypedEdit('5', 5));

    expect(receipt).toMatchObject({ status: 'draft', errorCode: null });
  });

  test('returns a failed receipt unchanged when the value is the same', () => {
    const receipt = buildReceipt({ status: 'failed' });

    expect(applyFieldEdit(receipt, createTypedEdit('1,280', 1280))).toBe(receipt);
  });

  test.each(['queued', 'sending', 'sent', 'imported'] as const)('refuses status %s', (status) => {
    expect(() => applyFieldEdit(buildReceipt({ status }), createTypedEdit('5', 5))).toThrow(
      `event "edit" is not allowed in status "${status}"`,
    );
  });
});

describe('applyAutoRead', () => {
  const edit: FieldEdit = { field: 'amount', value: 1280, typedText: null, fieldRead: AMOUNT_READ };
  const result = { edits: [edit], registrationNumber: 'T9234567890123' };

  test('fills an empty row', () => {
    const receipt = applyAutoRead(buildReceipt({ amountYen: null, hasAutoRead: false }), result);

    expect(receipt).toMatchObject({ amountYen: 1280, hasAutoRead: true });
  });

  test('restores the field read of an equal value', () => {
    expect(applyAutoRead(buildReceipt(), result).fieldReads).toEqual([AMOUNT_READ]);
  });

  test('keeps a different value', () => {
    expect(applyAutoRead(buildReceipt({ amountYen: 5 }), result).amountYen).toBe(5);
  });

  test('keeps typed text that does not parse', () => {
    const row = { amountYen: null, typedTexts: { amount: '12x' } };

    expect(applyAutoRead(buildReceipt(row), result)).toMatchObject(row);
  });

  test('ignores a result that arrives after the confirmation', () => {
    const receipt = buildReceipt({ status: 'queued' });

    expect(applyAutoRead(receipt, result)).toBe(receipt);
  });
});

test('applyCrop keeps the values and drops the field reads', () => {
  const draft = buildReceipt({ fieldReads: [AMOUNT_READ] });

  const receipt = applyCrop(draft, draft.corners, { upload: 'new.jpg' });

  expect(receipt).toMatchObject({ ...RECEIPT_VALUES, fieldReads: [] });
});
