import { type ReactNode, useState } from 'react';

import type { Receipt } from '@/features/receipts/domain/receipt';
import { useReceiptImage } from '@/features/receipts/presentation/hooks/useReceiptImage';

import { ConfirmBar } from './ConfirmBar';
import { ConfirmedOverlay } from './ConfirmedOverlay';
import { FieldList } from './FieldList';
import { ImagePane } from './ImagePane';
import { ReadLayout } from './ReadLayout';
import { ReadMenu } from './ReadMenu';
import { SendFailureNotice } from './SendFailureNotice';
import { useReceiptEditor } from '../hooks/useReceiptEditor';
import { useSendFlow } from '../hooks/useSendFlow';

export function ReadContent({ receipt }: { receipt: Receipt }): ReactNode {
  const image = useReceiptImage(receipt, 'reading');
  const editor = useReceiptEditor(receipt, image.status === 'ready' ? image.uri : null);
  const sendFlow = useSendFlow(receipt);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  function openMenu(): void {
    editor.stopEditing();
    setIsMenuVisible(true);
  }

  return (
    <>
      <ReadLayout
        imagePane={<ImagePane image={image} editor={editor} onMenuPress={openMenu} />}
        isEditing={editor.editingField !== null}
      >
        <FieldList
          editor={editor}
          header={<SendFailureNotice receipt={receipt} onRetry={sendFlow.retryReceipt} />}
          footer={<ConfirmBar receiptId={receipt.id} editor={editor} sendFlow={sendFlow} />}
        />
      </ReadLayout>
      <ReadMenu
        receipt={receipt}
        editor={editor}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
      {sendFlow.phase === 'queued' && <ConfirmedOverlay isOnline={editor.isOnline} />}
    </>
  );
}
