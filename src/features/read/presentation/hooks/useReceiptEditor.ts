import { AccessibilityInfo } from 'react-native';

import type { FieldName, FieldRead, Receipt, Region } from '@/features/receipts/domain/receipt';
import { useIsOnline } from '@/infrastructure/api/useIsOnline';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';

import { useAutoRead } from './useAutoRead';
import { type FieldSelection, useFieldSelection } from './useFieldSelection';
import { useReadToasts } from './useReadToasts';
import { type ReceiptForm, useReceiptForm } from './useReceiptForm';
import { type PendingRegions, useRegionRead } from './useRegionRead';
import type { AutoRead } from '../../domain/autoRead';
import { FIELD_NAMES } from '../../domain/fields';
import { getReadStatus } from '../../domain/fieldStatus';

export interface ReceiptEditor
  extends FieldSelection, Omit<ReceiptForm, 'setText' | 'applyAutoRead'> {
  isOnline: boolean;
  /** False while offline or without an image. */
  canRead: boolean;
  isAutoReading: boolean;
  pendingRegions: PendingRegions;
  /** Sets text that the user typed or picked, and cancels the row's pending read. */
  enterText: (field: FieldName, text: string) => void;
  readSelectedField: (region: Region) => void;
  readEmptyFields: () => void;
}

/** Connects the form, the row selection and the two kinds of read. */
export function useReceiptEditor(receipt: Receipt, imageUri: string | null): ReceiptEditor {
  const { t } = useTranslation();
  const { showInfo, showReadFailure } = useReadToasts();
  const isOnline = useIsOnline();
  const { setText, applyAutoRead, ...form } = useReceiptForm(receipt);
  const selection = useFieldSelection(form.validateField);

  function handleRegionRead(fieldRead: FieldRead | null): void {
    if (fieldRead === null) {
      showReadFailure();
      return;
    }
    setText(fieldRead.field, fieldRead.parsedValue, fieldRead);
    AccessibilityInfo.announceForAccessibility(fieldRead.parsedValue);
  }

  /** Selects the first empty or low-confidence row, so that the next tap on the image fills it. */
  function handleAutoRead(autoRead: AutoRead | null): void {
    const edits = autoRead ? applyAutoRead(autoRead, selection.editingField) : [];
    const rows = FIELD_NAMES.map(
      (field) => edits.find((edit) => edit.field === field) ?? form.fields[field],
    );
    const rememberedPayee = autoRead?.rememberedPayee ?? null;
    const rowToCheck = rows.find(
      (row) => row.value === null || getReadStatus(row, rememberedPayee).isLowConfidence,
    );
    if (rowToCheck && selection.selectedField === null) selection.selectField(rowToCheck.field);
    if (edits.length > 0) AccessibilityInfo.announceForAccessibility(t('read.finished'));
    else if (rows.some((row) => row.value === null)) showReadFailure();
  }

  const regionReader = useRegionRead(handleRegionRead);
  const autoReader = useAutoRead(receipt, imageUri, handleAutoRead);

  return {
    ...form,
    ...selection,
    isOnline,
    canRead: isOnline && imageUri !== null,
    isAutoReading: autoReader.isReading,
    pendingRegions: regionReader.pendingRegions,
    readEmptyFields: autoReader.repeatRead,

    startEditing: (field) => {
      regionReader.cancelRead(field);
      selection.startEditing(field);
    },

    enterText: (field, text) => {
      regionReader.cancelRead(field);
      // Text that is pasted into a single-line input can keep its line breaks.
      setText(field, text.replace(/[\r\n\t]+/g, ' '));
    },

    readSelectedField: (region) => {
      const field = selection.selectedField;
      selection.stopEditing();
      if (!isOnline) showInfo('read.offline');
      else if (field === null) showInfo('read.selectRowFirst');
      else if (imageUri !== null) void regionReader.startRead({ imageUri, field, region });
    },
  };
}
