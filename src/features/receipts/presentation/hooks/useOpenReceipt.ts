import { StackActions, useNavigation } from '@react-navigation/native';

import { isEditable, type ReceiptSummary } from '../../domain/receipt';

/** Returns a function that opens a draft or failed receipt in Read, and any other in Detail. */
export function useOpenReceipt(): (receipt: ReceiptSummary) => void {
  const navigation = useNavigation();
  return function openReceipt(receipt) {
    // A push lets Read open a second receipt above itself. The focus check ignores a double tap.
    if (navigation.isFocused()) {
      const routeName = isEditable(receipt) ? 'Read' : 'Detail';
      navigation.dispatch(StackActions.push(routeName, { receiptId: receipt.id }));
    }
  };
}
