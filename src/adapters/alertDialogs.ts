import { Alert, type AlertButton } from 'react-native';

import type { Dialogs } from '@/services/dialogs';

export const alertDialogs: Dialogs = {
  showDialog: ({ title, message, cancelLabel, buttons }) =>
    new Promise((resolve) => {
      const cancelDialog = (): void => resolve(undefined);
      const actionButtons = buttons.map((button, index): AlertButton => ({
        text: button.label,
        style: button.isDestructive ? 'destructive' : 'default',
        onPress: () => resolve(index),
      }));
      Alert.alert(
        title,
        message,
        [{ text: cancelLabel, style: 'cancel', onPress: cancelDialog }, ...actionButtons],
        { cancelable: true, onDismiss: cancelDialog },
      );
    }),
};
