import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { deleteLogEntry, saveLogEntry } from '@/actions/logEntries';
import { Chip } from '@/components/Chip';
import { ChoiceField } from '@/components/form/ChoiceField';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { Row } from '@/components/Layout';
import { useLog } from '@/hooks/useLog';
import { useToday } from '@/hooks/useNow';
import { useTranslation } from '@/i18n/TranslationContext';
import { findById } from '@/models/collections';
import { toIsoDate } from '@/models/dates';
import { getGestationDay } from '@/models/gestation';
import { appendNoteTag, type LogEntry, MILK_APPEARANCES, UDDER_STATES } from '@/models/logEntries';
import { getCurrentPregnancy, getOngoingBreedingDate } from '@/models/mare';
import { isCalciumReading, listVetPromptReasons } from '@/models/milkCalcium';
import { formatEntryAge } from '@/selectors/logEntryText';

import { MeasurementFields } from './MeasurementFields';
import { useLogForm } from './useLogForm';
import { DateTimeField } from '../shared/DateTimeField';
import { createDeletion, FormScreen } from '../shared/FormScreen';
import { withEditableMare } from '../shared/withEditableMare';
import type { MareScreenProps } from '../shared/withMare';

const NOTE_TAGS = ['restless', 'sweating', 'softTailHead', 'eatingWell', 'lyingDown'] as const;

function QuickLog({ mare, params }: MareScreenProps<'QuickLog'>): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const navigation = useNavigation();
  const today = useToday();
  const pregnancy = getCurrentPregnancy(mare);
  const { entries = [] } = useLog(pregnancy.id);
  const logForm = useLogForm(findById(entries, params.entryId));
  const { form, entryId } = logForm;
  const { control } = form;
  const isEdit = entryId === params.entryId;

  const lastReading = isEdit ? undefined : entries.findLast(isCalciumReading);
  const hintLines = [
    t('log.dilutionHint'),
    lastReading &&
      t('log.lastCalcium', {
        ppm: lastReading.calciumPpm,
        age: formatEntryAge(translator, lastReading.observedAt, today),
      }),
  ];

  function closeForm(entry: LogEntry): void {
    const breedingDate = getOngoingBreedingDate(mare);
    const gestationDay = breedingDate
      ? getGestationDay(breedingDate, toIsoDate(entry.observedAt))
      : undefined;
    const reasons = listVetPromptReasons(entry, gestationDay);
    if (reasons.length === 0) navigation.goBack();
    else navigation.dispatch(StackActions.replace('VetPrompt', { mareId: mare.id, reasons }));
  }

  function addTag(tag: string): void {
    form.setValue('note', appendNoteTag(form.getValues('note'), tag), { shouldDirty: true });
  }

  return (
    <FormScreen
      title={t(isEdit ? 'log.edit' : 'log.quickLog')}
      subtitle={mare.name}
      form={form}
      getSubmission={(values) => {
        const entry = logForm.buildEntry(values);
        return {
          action: (context) => saveLogEntry(context, mare.id, entry),
          onSuccess: () => closeForm(entry),
        };
      }}
      secondarySubmissions={[
        isEdit &&
          createDeletion(t, t('log.delete'), (context) =>
            deleteLogEntry(context, mare.id, entryId),
          ),
      ]}
    >
      <MeasurementFields logForm={logForm} hint={hintLines.filter(Boolean).join('\n')} />
      <ChoiceField
        control={control}
        name="milk"
        selection="optional"
        label={t('log.fields.milk')}
        options={MILK_APPEARANCES}
        getLabel={(milk) => t(`log.milkChoices.${milk}`)}
      />
      <ChoiceField
        control={control}
        name="udder"
        selection="optional"
        label={t('log.fields.udder')}
        options={UDDER_STATES}
        getLabel={(udder) => t(`log.udderChoices.${udder}`)}
      />
      <Field label={t('log.addToNote')}>
        <Row isWrapping gap="sm">
          {NOTE_TAGS.map((tagKey) => {
            const tag = t(`log.tags.${tagKey}`);
            return <Chip key={tagKey} icon="plus" label={tag} onPress={() => addTag(tag)} />;
          })}
        </Row>
      </Field>
      <TextField control={control} name="note" label={t('common.note')} multiline />
      <DateTimeField
        control={control}
        name="observedAt"
        label={t('log.fields.observedAt')}
        minDate={pregnancy.breedings[0]?.date}
        isPast
      />
    </FormScreen>
  );
}

export const QuickLogScreen = withEditableMare(QuickLog);
