import { Alert } from 'react-native';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

export interface Dialogs {
  /** Resolves to true only when the user presses the button labelled `confirmLabel`. */
  confirmDestructiveAction(request: ConfirmationRequest): Promise<boolean>;
}

export const deviceDialogs: Dialogs = {
  confirmDestructiveAction: ({ title, message, confirmLabel, cancelLabel }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};
