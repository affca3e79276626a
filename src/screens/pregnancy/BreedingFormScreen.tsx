import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { addBreeding, deleteBreeding, updateBreeding } from '@/actions/breedings';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { NAME_INPUT_PROPS, TextField } from '@/components/form/TextField';
import { createOptionalTextSchema } from '@/components/form/textSchemas';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useToday } from '@/hooks/useNow';
import { useRetainedRecord } from '@/hooks/useRetainedRecord';
import { useTranslation } from '@/i18n/TranslationContext';
import { needsPregnancyConfirmation } from '@/models/breedings';
import { findById, removeById } from '@/models/collections';
import type { IsoDate } from '@/models/dates';
import { MAX_NOTE_LENGTH, MAX_SHORT_TEXT_LENGTH } from '@/models/fields';
import { getCurrentPregnancy } from '@/models/mare';

import { createBreedingDateSchema } from '../shared/breedingDateSchema';
import { BreedingPreview } from '../shared/BreedingPreview';
import { createDeletion, FormScreen } from '../shared/FormScreen';
import { useYearConfirmation } from '../shared/useYearConfirmation';
import { type MareScreenProps, withMare } from '../shared/withMare';

/** What became of the ongoing pregnancy when a breeding follows it after a long gap. */
const GAP_ANSWERS = ['ongoing', 'notInFoal', 'lost', 'foaled'] as const;

function BreedingForm({ mare, params }: MareScreenProps<'BreedingForm'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const getYearConfirmation = useYearConfirmation();
  const pregnancy = getCurrentPregnancy(mare);
  const breeding = useRetainedRecord(findById(pregnancy.breedings, params.breedingId));
  const hasLongGap = (date: IsoDate): boolean =>
    !breeding && date !== '' && needsPregnancyConfirmation(mare, date);

  const form = useSchemaForm(
    v.pipe(
      v.object({
        date: createBreedingDateSchema(t, today, mare, breeding?.id),
        gapAnswer: v.nullable(v.picklist(GAP_ANSWERS)),
        sire: createOptionalTextSchema(t, MAX_SHORT_TEXT_LENGTH),
        note: createOptionalTextSchema(t, MAX_NOTE_LENGTH),
      }),
      v.forward(
        v.check(
          (values) => !hasLongGap(values.date) || values.gapAnswer !== null,
          t('breedings.gap.required'),
        ),
        ['gapAnswer'],
      ),
    ),
    { date: breeding?.date ?? '', gapAnswer: null, sire: '', note: breeding?.note ?? '' },
  );
  const { control } = form;
  const [date, gapAnswer] = useWatch({ control, name: ['date', 'gapAnswer'] });

  const outcome = hasLongGap(date) && gapAnswer ? gapAnswer : pregnancy.outcome;
  const previousOutcome = breeding || outcome === 'ongoing' ? undefined : outcome;
  const otherBreedings = previousOutcome ? [] : removeById(pregnancy.breedings, breeding?.id);
  const lastDate = otherBreedings.findLast((other) => other.date > date)?.date ?? date;

  return (
    <FormScreen
      title={t(breeding ? 'breedings.edit' : 'breedings.add')}
      subtitle={mare.name}
      form={form}
      getSubmission={({ sire, note }) => ({
        confirmation: date === breeding?.date ? undefined : getYearConfirmation(date),
        action: (context) =>
          breeding
            ? updateBreeding(context, mare.id, { id: breeding.id, date, note })
            : addBreeding(context, mare.id, { date, note, sire, previousOutcome }),
      })}
      secondarySubmissions={[
        breeding &&
          createDeletion(
            t,
            t('breedings.delete'),
            (context) => deleteBreeding(context, mare.id, breeding.id),
            t('breedings.deleteMessage'),
          ),
      ]}
    >
      <DateField
        control={control}
        name="date"
        label={t('breedings.date')}
        hint={previousOutcome && t('breedings.newPregnancyHint')}
        today={today}
        maxDate={today}
      />
      {hasLongGap(date) && (
        <ChoiceField
          control={control}
          name="gapAnswer"
          label={t('breedings.gap.question')}
          options={GAP_ANSWERS}
          getLabel={(answer) => t(`breedings.gap.answers.${answer}`)}
        />
      )}
      {date ? <BreedingPreview breedingDate={lastDate} /> : null}
      {previousOutcome && (
        <TextField
          control={control}
          name="sire"
          label={t('pregnancy.sire')}
          {...NAME_INPUT_PROPS}
        />
      )}
      <TextField control={control} name="note" label={t('common.note')} multiline />
    </FormScreen>
  );
}

export const BreedingFormScreen = withMare(BreedingForm);
