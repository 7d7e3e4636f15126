import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { useAppServices } from '@/infrastructure/device/AppServices';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';

import type { ReceiptEditor } from '../hooks/useReceiptEditor';

export function DatePickerButton({ editor }: { editor: ReceiptEditor }): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useAppServices();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    editor.selectField('date');
    setIsOpen(true);
  }

  function handleSelect(date: string): void {
    setIsOpen(false);
    editor.enterText('date', date);
  }

  return (
    <>
      <IconButton icon="calendar-today" label={t('read.datePicker.open')} onPress={openPicker} />
      {isOpen && (
        <DatePicker
          initialDate={editor.values.receiptDate ?? editor.today}
          onSelect={handleSelect}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
