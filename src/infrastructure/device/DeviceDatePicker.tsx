import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { useTheme } from '@/infrastructure/theme/ThemeProvider';

/** A date picker is open while it is mounted. Dates are YYYY-MM-DD. */
export interface DatePickerProps {
  initialDate: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}

/** Returns local noon, which no daylight saving change moves to another day. */
function toPickerValue(date: string): Date {
  return dayjs(date).hour(12).toDate();
}

function fromPickerValue(value: Date): string {
  return dayjs(value).format('YYYY-MM-DD');
}

/** iOS has only a calendar view, so the sheet and its button are the app's own. */
function IosDatePicker({ initialDate, onSelect, onDismiss }: DatePickerProps): ReactNode {
  const { t, language } = useTranslation();
  const { colors, scheme } = useTheme();
  const [date, setDate] = useState(initialDate);
  return (
    <Sheet title={t('read.datePicker.title')} isVisible onClose={onDismiss}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={toPickerValue(date)}
        onValueChange={(_event, value) => setDate(fromPickerValue(value))}
        locale={language}
        themeVariant={scheme}
        accentColor={colors.link}
        style={styles.calendar}
      />
      <Button label={t('read.datePicker.select')} onPress={() => onSelect(date)} />
    </Sheet>
  );
}

/** Uses the imperative API, because the component resets its dialog when a callback changes. */
function AndroidDatePicker({ initialDate, onSelect, onDismiss }: DatePickerProps): ReactNode {
  const handleSelect = useEffectEvent(onSelect);
  const handleDismiss = useEffectEvent(onDismiss);
  const [initialValue] = useState(() => toPickerValue(initialDate));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialValue,
      onValueChange: (_event, value) => handleSelect(fromPickerValue(value)),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [initialValue]);

  return null;
}

export const DeviceDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
