import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';

import { isEditable, type Receipt, type ReceiptValues } from '@/features/receipts/domain/receipt';
import { useReceiptCommands } from '@/features/receipts/presentation/hooks/useReceiptCommands';

import { useReadToasts } from './useReadToasts';

const CHECK_MARK_DURATION_MS = 800;

type SendPhase = 'editing' | 'saving' | 'queued';

export interface SendFlow {
  phase: SendPhase;
  confirmReceipt: (values: ReceiptValues) => void;
  retryReceipt: () => void;
}

/** Queues the receipt, and leaves Read once the receipt is no longer editable. */
export function useSendFlow(receipt: Receipt): SendFlow {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const commands = useReceiptCommands();
  const { showError } = useReadToasts();
  const [phase, setPhase] = useState<SendPhase>('editing');
  // A second press can arrive before the render that disables the button.
  const isEnqueuing = useRef(false);
  const receiptId = receipt.id;

  // An import, a late acknowledgement or a resolved conflict changes the status from outside.
  const isLocked = phase === 'editing' && !isEditable(receipt);
  useEffect(() => {
    if (isLocked && isFocused) navigation.dispatch(StackActions.replace('Detail', { receiptId }));
  }, [isLocked, isFocused, navigation, receiptId]);

  useEffect(() => {
    if (phase !== 'queued') return undefined;
    const timer = setTimeout(
      () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Receipts' })),
      CHECK_MARK_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [phase, navigation]);

  async function enqueueReceipt(command: () => Promise<void>): Promise<void> {
    if (isEnqueuing.current) return;
    isEnqueuing.current = true;
    setPhase('saving');
    try {
      await command();
      setPhase('queued');
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    } catch (error) {
      isEnqueuing.current = false;
      setPhase('editing');
      showError(error);
    }
  }

  return {
    phase,
    confirmReceipt: (values) =>
      void enqueueReceipt(() => commands.confirmReceipt(receiptId, values)),
    retryReceipt: () => void enqueueReceipt(() => commands.retryReceipt(receiptId)),
  };
}
