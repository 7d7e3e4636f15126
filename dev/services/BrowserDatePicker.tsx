import dayjs, { type Dayjs } from 'dayjs';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { formatDate } from '@/features/receipts/presentation/formatters';
import type { DatePickerProps } from '@/infrastructure/device/DeviceDatePicker';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { createThemedStyles } from '@/infrastructure/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADIUS } from '@/infrastructure/theme/tokens';

const DAYS_PER_WEEK = 7;
const GRID_WEEK_COUNT = 6;

/** Stands in for the native calendar with a month grid in the layout of iOS. */
export function BrowserDatePicker({
  initialDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactNode {
  const { t, language } = useTranslation();
  const styles = useStyles();
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const [month, setMonth] = useState(() => dayjs(initialDate).startOf('month'));
  const days = Array.from({ length: GRID_WEEK_COUNT * DAYS_PER_WEEK }, (_, index) =>
    month.startOf('week').add(index, 'day'),
  );

  function renderDay(day: Dayjs): ReactNode {
    const date = day.format('YYYY-MM-DD');
    if (!day.isSame(month, 'month')) return <View key={date} style={styles.cell} />;
    const isSelected = date === selectedDate;
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={isSelected}
        onPress={() => setSelectedDate(date)}
        style={[styles.cell, isSelected && styles.selectedCell]}
      >
        <AppText variant="subtitle" color={isSelected ? 'onPrimary' : 'text'}>
          {day.format('D')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Sheet title={t('read.datePicker.title')} isVisible onClose={onDismiss}>
      <View style={styles.grid}>
        <View style={styles.header}>
          <IconButton
            icon="chevron-left"
            label="Previous month"
            onPress={() => setMonth(month.subtract(1, 'month'))}
          />
          <AppText variant="heading">{formatDate(month.format(), 'month', language)}</AppText>
          <IconButton
            icon="chevron-right"
            label="Next month"
            onPress={() => setMonth(month.add(1, 'month'))}
          />
        </View>
        {days.slice(0, DAYS_PER_WEEK).map((day) => (
          <AppText key={day.day()} variant="label" color="secondaryText" style={styles.weekday}>
            {day.locale(language).format('ddd')}
          </AppText>
        ))}
        {days.map(renderDay)}
      </View>
      <Button label={t('read.datePicker.select')} onPress={() => onSelect(selectedDate)} />
    </Sheet>
  );
}

const COLUMN_WIDTH = '14.28%';

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  header: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  weekday: { width: COLUMN_WIDTH, textAlign: 'center' },
  cell: {
    width: COLUMN_WIDTH,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedCell: { borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
