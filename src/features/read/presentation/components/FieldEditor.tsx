import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import type { FieldName } from '@/features/receipts/domain/receipt';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { SPACING } from '@/infrastructure/theme/tokens';
import { useHasLargeText } from '@/infrastructure/theme/useHasLargeText';

import { FieldInput } from './FieldInput';
import { PayeeSuggestions } from './PayeeSuggestions';
import { YenKeypad } from './YenKeypad';
import { applyKeypadKey, type KeypadKey } from '../../domain/keypad';
import type { ReceiptEditor } from '../hooks/useReceiptEditor';

interface FieldEditorProps {
  field: FieldName;
  editor: ReceiptEditor;
  caption: ReactNode;
  message: ReactNode;
}

/** The content of a row while it is edited: the input, and the keypad or the suggestions. */
export function FieldEditor({ field, editor, caption, message }: FieldEditorProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const [isDirty, setIsDirty] = useState(false);
  const [keyPressCount, setKeyPressCount] = useState(0);
  const state = editor.fields[field];
  const doneAction = { label: t('read.done'), onPress: editor.stopEditing };

  function handleChangeText(text: string): void {
    setIsDirty(true);
    editor.enterText(field, text);
  }

  /** As on a calculator, the first digit replaces the amount. */
  function handleKeyPress(key: KeypadKey): void {
    handleChangeText(applyKeypadKey(isDirty || key === 'backspace' ? state.text : '', key));
    setKeyPressCount(keyPressCount + 1);
  }

  return (
    <>
      <View style={styles.content}>
        {caption}
        <View style={styles.inputLine}>
          <View style={styles.input}>
            <FieldInput
              key={keyPressCount}
              state={state}
              autoFocus={keyPressCount === 0}
              onChangeText={handleChangeText}
              onBlur={() => isDirty && editor.validateField(field)}
              onSubmitEditing={editor.stopEditing}
            />
          </View>
          {hasLargeText ? (
            <IconButton icon="check" {...doneAction} />
          ) : (
            <Button variant="link" {...doneAction} />
          )}
        </View>
      </View>
      {message}
      {field === 'amount' && <YenKeypad onKeyPress={handleKeyPress} />}
      {field === 'payee' && (
        <PayeeSuggestions searchText={isDirty ? state.text : ''} editor={editor} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingLeft: SPACING.md, paddingRight: SPACING.xs, paddingVertical: 6 },
  inputLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  input: { flex: 1 },
});
