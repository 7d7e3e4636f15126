import { useNavigation, useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { useOpenReceipt } from '@/features/receipts/presentation/hooks/useOpenReceipt';
import { usePossibleDuplicates } from '@/features/receipts/presentation/hooks/useReceiptQueries';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';

import type { ReceiptEditor } from '../hooks/useReceiptEditor';

interface DuplicateWarningProps {
  receiptId: string;
  editor: ReceiptEditor;
}

export function DuplicateWarning({ receiptId, editor }: DuplicateWarningProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const previousParams = useNavigationState(({ routes }) => routes.at(-2)?.params);
  const openReceipt = useOpenReceipt();
  const [duplicate] = usePossibleDuplicates({ id: receiptId, ...editor.values });

  function openDuplicate(): void {
    editor.stopEditing();
    // Two receipts link to each other, and a second form for one draft would make the first stale.
    const isOpenBelow =
      previousParams && 'receiptId' in previousParams && previousParams.receiptId === duplicate.id;
    if (isOpenBelow) navigation.goBack();
    else openReceipt(duplicate);
  }

  if (!duplicate) return null;
  return (
    <Banner
      variant="warning"
      icon="content-copy"
      message={t('read.duplicate.message')}
      action={{ label: t('read.duplicate.view'), onPress: openDuplicate }}
    />
  );
}
