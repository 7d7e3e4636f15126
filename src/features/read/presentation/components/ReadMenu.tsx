import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { Sheet } from '@/components/Sheet';
import { canRecrop, type Receipt } from '@/features/receipts/domain/receipt';
import { useDeleteReceiptFlow } from '@/features/receipts/presentation/hooks/useDeleteReceiptFlow';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';

import type { ReceiptEditor } from '../hooks/useReceiptEditor';

interface ReadMenuProps {
  receipt: Receipt;
  editor: ReceiptEditor;
  isVisible: boolean;
  onClose: () => void;
}

export function ReadMenu({ receipt, editor, isVisible, onClose }: ReadMenuProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestDelete } = useDeleteReceiptFlow();
  const hasEmptyField = Object.values(editor.fields).some(({ text }) => text.trim() === '');

  function runAction(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet title={t('read.menu.title')} isVisible={isVisible} onClose={onClose}>
      <ListSection>
        {editor.canRead && hasEmptyField && (
          <ListRow
            icon="auto-awesome"
            label={t('read.menu.readAgain')}
            onPress={() => runAction(editor.readEmptyFields)}
          />
        )}
        {canRecrop(receipt) && (
          <ListRow
            icon="crop"
            label={t('read.menu.recrop')}
            onPress={() => runAction(() => navigation.navigate('Crop', { receiptId: receipt.id }))}
          />
        )}
        <ListRow
          icon="delete"
          label={t('read.menu.delete')}
          isDestructive
          onPress={() => runAction(() => requestDelete(receipt))}
        />
      </ListSection>
    </Sheet>
  );
}
