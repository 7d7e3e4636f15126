import { applyKeypadKey, type KeypadKey } from './keypad';

test.each<[string, string, KeypadKey, string]>([
  ['appends a digit', '128', '0', '1280'],
  ['continues a formatted amount', '¥1,280', '5', '12805'],
  ['ignores a leading zero', '', '0', ''],
  ['ignores an eighth digit', '1234567', '8', '1234567'],
  ['deletes the last digit', '1280', 'backspace', '128'],
  ['clears the amount', '1280', 'clear', ''],
])('%s', (_behavior, text, key, expected) => {
  expect(applyKeypadKey(text, key)).toBe(expected);
});
