import type { Dialogs } from '@/infrastructure/device/dialogs';

const CONFIRM_VALUE = 'confirm';

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

export const browserDialogs: Dialogs = {
  confirmDestructiveAction({ title, message, confirmLabel, cancelLabel }) {
    const form = createElement('form', { method: 'dialog' });
    form.append(
      createElement('h2', { textContent: title }),
      createElement('p', { textContent: message }),
      createElement('button', { textContent: confirmLabel, value: CONFIRM_VALUE }),
      createElement('button', { textContent: cancelLabel, autofocus: true }),
    );
    const dialog = createElement('dialog', { className: 'confirmation', role: 'alertdialog' });
    dialog.append(form);
    document.body.append(dialog);
    dialog.showModal();
    return new Promise((resolve) => {
      dialog.addEventListener('close', () => {
        dialog.remove();
        resolve(dialog.returnValue === CONFIRM_VALUE);
      });
    });
  },
};
