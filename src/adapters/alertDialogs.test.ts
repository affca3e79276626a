import { Alert } from 'react-native';

import { alertDialogs } from './alertDialogs';

function showDeleteDialog() {
  const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const result = alertDialogs.showDialog({
    title: 'Delete Bella?',
    cancelLabel: 'Cancel',
    buttons: [{ label: 'Archive' }, { label: 'Delete', isDestructive: true }],
  });
  const [, , buttons, options] = alertSpy.mock.lastCall;
  return { result, buttons, options };
}

describe('alertDialogs', () => {
  it('passes each button with its style', () => {
    expect(showDeleteDialog().buttons).toMatchObject([
      { text: 'Cancel', style: 'cancel' },
      { text: 'Archive', style: 'default' },
      { text: 'Delete', style: 'destructive' },
    ]);
  });

  it('resolves with the index of the pressed button', async () => {
    const { result, buttons } = showDeleteDialog();

    buttons[2].onPress();

    expect(await result).toBe(1);
  });

  it('resolves as cancelled when Android dismisses the dialog', async () => {
    const { result, options } = showDeleteDialog();

    options.onDismiss();

    expect(await result).toBeUndefined();
  });
});
