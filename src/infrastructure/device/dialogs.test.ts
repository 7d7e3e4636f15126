import { Alert } from 'react-native';

import { deviceDialogs } from './dialogs';

function openConfirmation() {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const result = deviceDialogs.confirmDestructiveAction({
    title: 'Delete?',
    message: 'This cannot be undone.',
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
  });
  const [, , buttons, options] = alert.mock.lastCall;
  const pressButton = (label) => buttons.find(({ text }) => text === label).onPress();
  return { result, pressButton, dismissDialog: options.onDismiss };
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves to %s', async (label, expected) => {
  const { result, pressButton } = openConfirmation();

  pressButton(label);

  await expect(result).resolves.toBe(expected);
});

test('dismissing the dialog with Android Back resolves to false', async () => {
  const { result, dismissDialog } = openConfirmation();

  dismissDialog();

  await expect(result).resolves.toBe(false);
});
