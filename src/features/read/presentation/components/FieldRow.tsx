import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import type { FieldName } from '@/features/receipts/domain/receipt';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { createThemedStyles, useTheme } from '@/infrastructure/theme/ThemeProvider';
import { SPACING } from '@/infrastructure/theme/tokens';

import { DatePickerButton } from './DatePickerButton';
import { FieldEditor } from './FieldEditor';
import { FieldSummary } from './FieldSummary';
import { PayeeSuggestions } from './PayeeSuggestions';
import { useFieldRowContent } from '../hooks/useFieldRowContent';
import type { ReceiptEditor } from '../hooks/useReceiptEditor';

interface FieldRowProps {
  field: FieldName;
  editor: ReceiptEditor;
}

export function FieldRow({ field, editor }: FieldRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors, variants } = useTheme();
  const styles = useStyles();
  const content = useFieldRowContent(editor, field);
  const state = editor.fields[field];
  const isSelected = editor.selectedField === field;
  const { text: color, fill } = content.highlight
    ? variants[content.highlight]
    : { text: colors.secondaryText, fill: colors.surface };
  const cardStyle = [
    isSelected ? styles.selectedCard : styles.card,
    { backgroundColor: fill },
    content.highlight === 'error' && { borderColor: color },
  ];
  const caption = (
    <AppText variant="label" style={[styles.caption, { color }]}>
      {content.caption}
    </AppText>
  );
  const message = content.message !== null && (
    <AppText role="alert" aria-live="polite" variant="label" style={[styles.message, { color }]}>
      {content.message}
    </AppText>
  );

  /** Opens the input if the row is already selected, or if `canRead` is false. */
  function handlePress(): void {
    if (isSelected || !editor.canRead) editor.startEditing(field);
    else editor.selectField(field);
  }

  if (editor.editingField === field) {
    return (
      <Card testID={`${field}-row`} style={cardStyle}>
        <FieldEditor field={field} editor={editor} caption={caption} message={message} />
      </Card>
    );
  }
  return (
    <Card testID={`${field}-row`} style={cardStyle}>
      <View style={styles.line}>
        <FieldSummary
          state={state}
          content={content}
          caption={caption}
          isSelected={isSelected}
          onPress={handlePress}
        />
        {(field !== 'date' || isSelected || state.confidencePercent === null) && (
          <IconButton
            icon={field === 'amount' ? 'dialpad' : 'edit'}
            label={t('read.row.edit', { field: t(`common.fields.${field}`) })}
            onPress={() => editor.startEditing(field)}
          />
        )}
        {field === 'date' && <DatePickerButton editor={editor} />}
      </View>
      {message}
      {field === 'payee' && isSelected && state.value === null && (
        <PayeeSuggestions searchText="" editor={editor} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The padding makes up for the thinner border, so that selecting a row moves nothing.
  card: { padding: 1 },
  selectedCard: { borderWidth: 2, borderColor: colors.primary },
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: 2 },
  caption: { flexShrink: 1 },
  message: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm, marginTop: -SPACING.xs },
}));
