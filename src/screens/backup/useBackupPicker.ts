import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { pickBackupFile } from '@/actions/backup';
import { useRunAction } from '@/hooks/useRunAction';

interface PickerButtonProps {
  /** True until the system has copied the picked file, which can include a download. */
  readonly isBusy: boolean;
  readonly onPress: () => Promise<void>;
}

/** Returns the props of a button that opens the file picker and then the import screen. */
export function useBackupPicker(): PickerButtonProps {
  const navigation = useNavigation();
  const runAction = useRunAction();
  const [isBusy, setIsBusy] = useState(false);
  // A second press can arrive before the render that disables the button.
  const isPickingRef = useRef(false);

  async function openPicker(): Promise<void> {
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    setIsBusy(true);
    await runAction(
      async (context) => {
        const file = await pickBackupFile(context);
        if (file) navigation.navigate('ImportBackup', { file });
      },
      { failureKey: 'backup.import.openFailed' },
    );
    isPickingRef.current = false;
    setIsBusy(false);
  }

  return { isBusy, onPress: openPicker };
}
