import { AMOUNT_READ } from '@/testing/receiptFactories';

import { createFieldEdit } from './fields';
import { getDateWarning, getReadStatus } from './fieldStatus';

const TODAY = '2026-05-12';

test.each([
  [0.58, 58, true],
  [0.599, 59, true],
  [0.6, 60, false],
  [1, 100, false],
])('confidence %d is %d percent, low: %s', (confidence, confidencePercent, isLowConfidence) => {
  const edit = createFieldEdit('amount', '1280', { ...AMOUNT_READ, confidence }, TODAY);

  expect(getReadStatus(edit, null)).toMatchObject({ confidencePercent, isLowConfidence });
});

test('a corrected value keeps its region and has no confidence', () => {
  const edit = createFieldEdit('amount', '1290', AMOUNT_READ, TODAY);

  expect(getReadStatus(edit, null)).toMatchObject({
    region: AMOUNT_READ.region,
    confidencePercent: null,
  });
});

test.each([
  ['2026-05-13', 'future'],
  ['2026-05-12', null],
  ['2024-05-12', null],
  ['2024-05-11', 'tooOld'],
])('the warning for %s is %s', (date, expected) => {
  expect(getDateWarning(date, TODAY)).toBe(expected);
});
