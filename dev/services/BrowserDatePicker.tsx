import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { DatePickerProps } from '@/infrastructure/device/DeviceDatePicker';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { useTheme } from '@/infrastructure/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/infrastructure/theme/tokens';
import { TEXT_VARIANTS } from '@/infrastructure/theme/typography';
import { type ReactNode, useState } from 'react';

/** Stands in for the native calendar with the browser's date input. */
export function BrowserDatePicker({
  initialDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const [date, setDate] = useState(initialDate);
  return (
    <Sheet title={t('read.datePicker.title')} isVisible onClose={onDismiss}>
      <input
        type="date"
        aria-label={t('read.datePicker.title')}
        value={date}
        onChange={(event) => setDate(event.target.value)}
        style={{
          padding: SPACING.lg,
          border: `1px solid ${colors.border}`,
          borderRadius: RADIUS.input,
          background: colors.surface,
          color: colors.text,
          colorScheme: scheme,
          font: `${TEXT_VARIANTS.subtitle.fontSize}px Outfit_600SemiBold`,
        }}
      />
      <Button
        label={t('read.datePicker.select')}
        disabled={date === ''}
        onPress={() => onSelect(date)}
      />
    </Sheet>
  );
}
