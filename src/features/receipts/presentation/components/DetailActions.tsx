import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ContentColumn } from '@/components/ContentColumn';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { SPACING } from '@/infrastructure/theme/tokens';

import { hasConflict, isEditable, type Receipt } from '../../domain/receipt';
import { useCommandRunner } from '../hooks/useCommandRunner';
import { useDeleteReceiptFlow } from '../hooks/useDeleteReceiptFlow';

export function DetailActions({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runCommand, isRunning } = useCommandRunner();
  const { requestDelete, isDeleting } = useDeleteReceiptFlow();
  const { id, status } = receipt;
  const canEdit = status === 'sent' || (isEditable(receipt) && !hasConflict(receipt));

  function handleEdit(): void {
    runCommand(async (commands) => {
      if (status === 'sent') {
        await commands.reopenReceipt(id);
      }
      navigation.dispatch(StackActions.replace('Read', { receiptId: id }));
    });
  }

  async function handleDelete(): Promise<void> {
    // The user may have left this screen while the request was running.
    if ((await requestDelete(receipt)) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <ContentColumn style={styles.actions}>
      {canEdit && (
        <Button
          icon="edit"
          label={t('detail.editAndResend')}
          disabled={isRunning || isDeleting}
          onPress={handleEdit}
        />
      )}
      <Button
        variant="destructive"
        label={t(status === 'imported' ? 'detail.delete.importedAction' : 'common.delete')}
        isLoading={isDeleting}
        onPress={handleDelete}
      />
    </ContentColumn>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.xs, paddingTop: SPACING.sm } });
