import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { completeEvent, deleteEvent, undoEventCompletion } from '@/actions/checkEvents';
import { Button } from '@/components/Button';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { createOptionalTextSchema } from '@/components/form/textSchemas';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useToday } from '@/hooks/useNow';
import { getEventTitle } from '@/i18n/gestationText';
import { useTranslation } from '@/i18n/TranslationContext';
import { isDefaultEvent } from '@/models/checkEvents';
import { isVisit } from '@/models/eventSchedule';
import { MAX_NOTE_LENGTH, MAX_SHORT_TEXT_LENGTH } from '@/models/fields';
import { getCurrentPregnancy, type Mare } from '@/models/mare';
import type { TimelineEvent } from '@/selectors/timeline';

import { EventOffsets } from './EventOffsets';
import { EventSummary } from './EventSummary';
import { createDeletion, FormScreen, type SecondarySubmission } from '../shared/FormScreen';

interface EventRecordFormProps {
  readonly mare: Mare;
  readonly event: TimelineEvent;
}

export function EventRecordForm({ mare, event }: EventRecordFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const reference = { mareId: mare.id, eventId: event.id };
  const isDone = event.status === 'done';

  const shortTextSchema = createOptionalTextSchema(t, MAX_SHORT_TEXT_LENGTH);
  const form = useSchemaForm(
    v.object({
      doneDate: v.string(),
      vaccine: shortTextSchema,
      batch: shortTextSchema,
      who: shortTextSchema,
      note: createOptionalTextSchema(t, MAX_NOTE_LENGTH),
    }),
    {
      doneDate: event.doneDate ?? (event.status === 'notRecorded' ? event.dueDate : today),
      vaccine: event.vaccine ?? '',
      batch: event.batch ?? '',
      who: event.who ?? '',
      note: event.note ?? '',
    },
  );
  const { control } = form;

  const undoSubmission: SecondarySubmission = {
    label: t('events.markNotDone'),
    action: (context) => undoEventCompletion(context, reference),
    successMessage: t('events.markedNotDone'),
  };
  const deleteSubmission = createDeletion(t, t('events.delete'), (context) =>
    deleteEvent(context, reference),
  );

  return (
    <FormScreen
      exit="back"
      title={getEventTitle(t, event)}
      subtitle={mare.name}
      form={form}
      saveLabel={t(isDone ? 'common.save' : 'events.markDone')}
      getSubmission={(record) => ({
        action: (context) => completeEvent(context, reference, record),
        undoAction: isDone ? undefined : undoSubmission.action,
      })}
      secondarySubmissions={[isDone && undoSubmission, !isDefaultEvent(event) && deleteSubmission]}
    >
      <EventSummary event={event}>
        {!isDone && (
          <Button
            variant="soft"
            size="small"
            icon="calendar-edit"
            label={t(event.templateKey ? 'events.move' : 'events.edit')}
            onPress={() => navigation.navigate('EventForm', reference)}
          />
        )}
      </EventSummary>
      {event.status === 'upcoming' && <EventOffsets mareId={mare.id} event={event} />}
      <DateField
        control={control}
        name="doneDate"
        label={t('events.doneDate')}
        today={today}
        minDate={getCurrentPregnancy(mare).breedings[0]?.date}
        maxDate={today}
      />
      {(event.type === 'ehv' || event.type === 'custom') && (
        <>
          <TextField control={control} name="vaccine" label={t('events.vaccine')} />
          <TextField
            control={control}
            name="batch"
            label={t('events.batch')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </>
      )}
      {isVisit(event) && (
        <TextField control={control} name="who" label={t('events.who')} autoCapitalize="words" />
      )}
      <TextField control={control} name="note" label={t('common.note')} multiline />
    </FormScreen>
  );
}
