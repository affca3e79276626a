import { useNavigation } from '@react-navigation/native';

import { pickBackupFile } from '@/actions/backup';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';

interface PickerButtonProps {
  /** True until the system has copied the picked file, which can include a download. */
  readonly isBusy: boolean;
  readonly onPress: () => Promise<void>;
}

/** Returns the props of a button that opens the file picker and then the import screen. */
export function useBackupPicker(): PickerButtonProps {
  const navigation = useNavigation();
  const { isBusy, runExclusiveAction } = useExclusiveAction({
    failureKey: 'backup.import.openFailed',
  });

  function openPicker(): Promise<void> {
    return runExclusiveAction(async (context) => {
      const file = await pickBackupFile(context);
      if (file) navigation.navigate('ImportBackup', { file });
    });
  }

  return { isBusy, onPress: openPicker };
}
