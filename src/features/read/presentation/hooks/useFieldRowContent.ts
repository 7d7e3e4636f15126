import type { FieldName } from '@/features/receipts/domain/receipt';
import { formatDate, formatEraYear, formatYen } from '@/features/receipts/presentation/formatters';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import type { Language } from '@/infrastructure/localization/translator';

import type { ReceiptEditor } from './useReceiptEditor';
import type { FieldState } from './useReceiptForm';
import { getDateWarning } from '../../domain/fieldStatus';

export interface FieldRowContent {
  /** The field's name, with the era and the request to check where they apply. */
  caption: string;
  /** The formatted value, or the typed text if it does not parse. Empty for an empty row. */
  valueText: string;
  placeholder: string;
  /** The validation error or the date warning. */
  message: string | null;
  highlight: 'error' | 'warning' | null;
  isReading: boolean;
}

function formatValue(state: FieldState, language: Language): string {
  if (state.value === null) return state.text.trim();
  if (state.field === 'amount') return formatYen(state.value);
  return state.field === 'date' ? formatDate(state.value, 'date', language) : state.value;
}

export function useFieldRowContent(editor: ReceiptEditor, field: FieldName): FieldRowContent {
  const { t, language } = useTranslation();
  const state = editor.fields[field];
  const name = t(`common.fields.${field}`);
  const valueText = formatValue(state, language);

  const awaitsAutoRead = editor.isAutoReading && valueText === '' && editor.editingField !== field;
  if (awaitsAutoRead || editor.pendingRegions[field]) {
    return {
      caption: name,
      valueText: '',
      placeholder: t('read.row.reading'),
      message: null,
      highlight: null,
      isReading: true,
    };
  }

  const date = state.field === 'date' ? state.value : null;
  const dateWarning = date ? getDateWarning(date, editor.today) : null;
  const captionParts = [
    name,
    date && formatEraYear(date, language),
    state.isLowConfidence && t('read.row.lowConfidence'),
  ];
  const content = {
    caption: captionParts.filter(Boolean).join(t('read.row.separator')),
    valueText,
    placeholder: t(editor.isOnline ? 'read.row.empty' : 'read.offline'),
    isReading: false,
  };
  if (state.error) {
    return { ...content, message: t(`read.errors.${state.error}`), highlight: 'error' };
  }
  return {
    ...content,
    message: dateWarning && t(`read.dateWarnings.${dateWarning}`),
    highlight: dateWarning || state.isLowConfidence ? 'warning' : null,
  };
}
