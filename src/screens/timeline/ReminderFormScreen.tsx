import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import * as v from 'valibot';

import { deleteReminder, saveReminder } from '@/actions/reminders';
import { Chip } from '@/components/Chip';
import { ChoiceField } from '@/components/form/ChoiceField';
import { TextField } from '@/components/form/TextField';
import { createRequiredTextSchema } from '@/components/form/textSchemas';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Row } from '@/components/Layout';
import { RowGroup } from '@/components/RowGroup';
import { ToggleRow } from '@/components/ToggleRow';
import { useNow } from '@/hooks/useNow';
import { useRetainedRecord } from '@/hooks/useRetainedRecord';
import { useTranslation } from '@/i18n/TranslationContext';
import { findById } from '@/models/collections';
import { addCalendarDays, combineDateAndTime, toIsoDate } from '@/models/dates';
import { MAX_SHORT_TEXT_LENGTH } from '@/models/fields';
import { isExpiredReminder, REPEAT_WEEK_COUNTS } from '@/models/reminders';
import { formatRepeat } from '@/selectors/reminders';

import { DateTimeField } from '../shared/DateTimeField';
import { createDeletion, FormScreen } from '../shared/FormScreen';
import { withEditableMare } from '../shared/withEditableMare';
import type { MareScreenProps } from '../shared/withMare';

const NO_REPEAT = 0;
const REPEAT_OPTIONS = [NO_REPEAT, ...REPEAT_WEEK_COUNTS] as const;
const DEFAULT_TIME = { hours: 9, minutes: 0 };
const PRESETS = [
  { key: 'farrier', icon: 'horseshoe' },
  { key: 'deworming', icon: 'pill' },
  { key: 'vet', icon: 'stethoscope' },
] as const;

function ReminderForm({ mare, params }: MareScreenProps<'ReminderForm'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const reminder = useRetainedRecord(findById(mare.reminders, params.reminderId));
  const tomorrow = addCalendarDays(toIsoDate(now), 1);

  const form = useSchemaForm(
    v.pipe(
      v.object({
        title: createRequiredTextSchema(t, MAX_SHORT_TEXT_LENGTH, t('reminders.errors.title')),
        firstAt: v.number(),
        repeatWeeks: v.pipe(
          v.picklist(REPEAT_OPTIONS),
          v.transform((weekCount) => (weekCount === NO_REPEAT ? undefined : weekCount)),
        ),
        isActive: v.boolean(),
      }),
      v.forward(
        v.check(
          (values) => !values.isActive || !isExpiredReminder(values, now),
          t('reminders.errors.past'),
        ),
        ['firstAt'],
      ),
    ),
    {
      title: reminder?.title ?? '',
      firstAt: reminder?.firstAt ?? combineDateAndTime(tomorrow, DEFAULT_TIME),
      repeatWeeks: reminder?.repeatWeeks ?? NO_REPEAT,
      isActive: reminder?.isActive ?? true,
    },
  );
  const { control } = form;
  const { field: activeField } = useController({ control, name: 'isActive' });

  function applyPreset(title: string): void {
    form.setValue('title', title, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormScreen
      title={t(reminder ? 'reminders.edit' : 'reminders.add')}
      subtitle={mare.name}
      form={form}
      getSubmission={(values) => ({
        action: (context) => saveReminder(context, mare.id, { ...values, id: reminder?.id }),
      })}
      secondarySubmissions={[
        reminder &&
          createDeletion(t, t('reminders.delete'), (context) =>
            deleteReminder(context, mare.id, reminder.id),
          ),
      ]}
    >
      <TextField control={control} name="title" label={t('common.title')} />
      <Row isWrapping gap="sm">
        {PRESETS.map(({ key, icon }) => {
          const title = t(`reminders.presets.${key}`);
          return <Chip key={key} icon={icon} label={title} onPress={() => applyPreset(title)} />;
        })}
      </Row>
      <DateTimeField control={control} name="firstAt" label={t('reminders.when')} />
      <ChoiceField
        control={control}
        name="repeatWeeks"
        label={t('reminders.repeat')}
        options={REPEAT_OPTIONS}
        getLabel={(weekCount) => formatRepeat(t, weekCount)}
      />
      <RowGroup>
        <ToggleRow
          title={t('reminders.active')}
          value={activeField.value}
          onChange={activeField.onChange}
        />
      </RowGroup>
    </FormScreen>
  );
}

export const ReminderFormScreen = withEditableMare(ReminderForm);
