import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { PickerBox } from '@/components/form/PickerBox';
import { Column } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { useServices } from '@/hooks/useAppContext';
import { formatTimeOfDay } from '@/i18n/dateFormatter';
import { useTranslation } from '@/i18n/TranslationContext';
import type { TimeOfDay } from '@/models/dates';
import { useTheme } from '@/theme/ThemeContext';

interface TimeBoxProps {
  readonly label: string;
  readonly value: TimeOfDay;
  readonly hasError: boolean;
  readonly onChange: (time: TimeOfDay) => void;
}

/** Shows a time and opens the system's time picker. */
export function TimeBox({ label, value, hasError, onChange }: TimeBoxProps): ReactNode {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { timePicker } = useServices();
  const [sheetTime, setSheetTime] = useState<TimeOfDay>();

  async function openPicker(): Promise<void> {
    if (timePicker.kind === 'inline') return setSheetTime(value);
    const time = await timePicker.pickTime(value);
    if (time) onChange(time);
  }

  function confirmTime(time: TimeOfDay): void {
    setSheetTime(undefined);
    onChange(time);
  }

  return (
    <>
      <PickerBox
        label={label}
        icon="clock-outline"
        text={formatTimeOfDay(value)}
        hasError={hasError}
        onPress={openPicker}
      />
      {sheetTime && timePicker.kind === 'inline' && (
        <Sheet title={label} onClose={() => setSheetTime(undefined)}>
          <Column align="center">
            <timePicker.Picker
              label={t('common.time')}
              value={sheetTime}
              isDark={isDark}
              onChange={setSheetTime}
            />
          </Column>
          <Button label={t('common.done')} onPress={() => confirmTime(sheetTime)} />
        </Sheet>
      )}
    </>
  );
}
