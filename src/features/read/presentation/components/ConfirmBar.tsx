import * as Haptics from 'expo-haptics';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import type { FieldName } from '@/features/receipts/domain/receipt';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { createThemedStyles } from '@/infrastructure/theme/ThemeProvider';
import { SPACING } from '@/infrastructure/theme/tokens';

import { DuplicateWarning } from './DuplicateWarning';
import type { ValidationError } from '../../domain/receiptSchema';
import type { ReceiptEditor } from '../hooks/useReceiptEditor';
import type { SendFlow } from '../hooks/useSendFlow';

interface ConfirmBarProps {
  receiptId: string;
  editor: ReceiptEditor;
  sendFlow: SendFlow;
}

/** Includes the duplicate warning, so that it is visible whenever the button is. */
export function ConfirmBar({ receiptId, editor, sendFlow }: ConfirmBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  function handleInvalid(field: FieldName, error: ValidationError): void {
    editor.selectField(field);
    AccessibilityInfo.announceForAccessibility(t(`read.errors.${error}`));
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
  }

  function handleConfirm(): void {
    editor.stopEditing();
    void editor.submitForm(sendFlow.confirmReceipt, handleInvalid);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + SPACING.md }]}>
      <DuplicateWarning receiptId={receiptId} editor={editor} />
      <Button
        icon="send"
        label={t('read.confirm')}
        onPress={handleConfirm}
        isLoading={sendFlow.phase === 'saving'}
        // A row with a pending read still holds the value that the user is replacing.
        disabled={Object.values(editor.pendingRegions).some(Boolean)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    backgroundColor: colors.background,
  },
}));
