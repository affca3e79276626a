import type { Dialogs } from '@/services/dialogs';

import { createElement } from './domElements';

/** `Alert.alert` does nothing in a browser. */
export const browserDialogs: Dialogs = {
  showDialog: ({ title, message = '', cancelLabel, buttons }) =>
    new Promise((resolve) => {
      function closeDialog(buttonIndex?: number): void {
        dialog.remove();
        resolve(buttonIndex);
      }

      const dialog = createElement(
        'dialog',
        { className: 'system-dialog', ariaLabel: title, onclose: () => closeDialog() },
        createElement('h2', {}, title),
        createElement('p', {}, message),
        ...buttons.map(({ label, isDestructive }, index) =>
          createElement(
            'button',
            { className: isDestructive ? 'destructive' : '', onclick: () => closeDialog(index) },
            label,
          ),
        ),
        createElement('button', { autofocus: true, onclick: () => closeDialog() }, cancelLabel),
      );
      document.body.append(dialog);
      dialog.showModal();
    }),
};
