import { NativeModules } from 'react-native';

/** The library looks up its Android modules when it is imported, so this is a setup file. */
export const nativeDatePicker = { open: jest.fn(), dismiss: jest.fn() };

Object.assign(NativeModules, {
  RNCDatePicker: nativeDatePicker,
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
