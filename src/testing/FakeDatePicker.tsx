import { Button, TextInput } from 'react-native';

import type { DatePickerProps } from '@/infrastructure/device/DeviceDatePicker';

/** A test picks a date by changing the text of "Picked date" to YYYY-MM-DD. */
export function FakeDatePicker({ initialDate, onSelect, onDismiss }: DatePickerProps) {
  return (
    <>
      <TextInput aria-label="Picked date" defaultValue={initialDate} onChangeText={onSelect} />
      <Button title="Dismiss date picker" onPress={onDismiss} />
    </>
  );
}
