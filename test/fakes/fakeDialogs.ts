import type { DialogRequest } from '@/services/dialogs';

export function createFakeDialogs() {
  const openDialogs: { request: DialogRequest; resolve: (buttonIndex?: number) => void }[] = [];

  return {
    showDialog: (request: DialogRequest) =>
      new Promise<number | undefined>((resolve) => openDialogs.push({ request, resolve })),

    getOpenDialog: () => openDialogs.at(-1)?.request,

    pressButton(label: string) {
      const dialog = openDialogs.pop();
      if (!dialog) throw new Error(`No dialog is open for button "${label}"`);
      if (label === dialog.request.cancelLabel) return dialog.resolve();

      const buttonIndex = dialog.request.buttons.findIndex((button) => button.label === label);
      if (buttonIndex < 0) throw new Error(`Dialog "${dialog.request.title}" has no "${label}"`);
      dialog.resolve(buttonIndex);
    },
  };
}
