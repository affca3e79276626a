import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import {
  addCustomEvent,
  addPresetEvent,
  rescheduleEvent,
  resetEventDate,
} from '@/actions/checkEvents';
import { DateField } from '@/components/form/DateField';
import { TextField } from '@/components/form/TextField';
import { createRequiredTextSchema } from '@/components/form/textSchemas';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useToday } from '@/hooks/useNow';
import { useRunAction } from '@/hooks/useRunAction';
import { formatEventSchedule, getEventTitle } from '@/i18n/gestationText';
import { useTranslation } from '@/i18n/TranslationContext';
import { getDefaultGestationDay } from '@/models/checkEvents';
import { findById } from '@/models/collections';
import { scheduleEvents } from '@/models/eventSchedule';
import { MAX_SHORT_TEXT_LENGTH } from '@/models/fields';
import { getCurrentPregnancy, type Mare } from '@/models/mare';
import { getLastBreedingDate } from '@/models/pregnancy';
import { listAvailablePresets } from '@/selectors/timeline';

import { getEventIcon } from '../shared/eventPresentation';
import { FormScreen } from '../shared/FormScreen';
import { type MareScreenProps, withMare } from '../shared/withMare';

function PresetList({ mare }: { readonly mare: Mare }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const navigation = useNavigation();
  const runAction = useRunAction();
  const presets = listAvailablePresets(getCurrentPregnancy(mare));
  if (presets.length === 0) return null;

  return (
    <RowGroup title={t('events.presets')}>
      {presets.map(({ templateKey, event }) => (
        <ListRow
          key={templateKey}
          icon={getEventIcon(event)}
          title={getEventTitle(t, event)}
          detail={formatEventSchedule(translator, event)}
          badge={{ label: t('common.add') }}
          onPress={async () => {
            const isAdded = await runAction(
              (context) => addPresetEvent(context, mare.id, templateKey),
              { successMessage: t('common.saved') },
            );
            if (isAdded && navigation.isFocused()) navigation.goBack();
          }}
        />
      ))}
    </RowGroup>
  );
}

function EventForm({ mare, params }: MareScreenProps<'EventForm'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const pregnancy = getCurrentPregnancy(mare);
  const event = findById(scheduleEvents(pregnancy), params.eventId);
  const reference = event && { mareId: mare.id, eventId: event.id };
  const hasFixedTitle = event?.templateKey !== undefined;
  const isMoved = event !== undefined && event.gestationDay !== getDefaultGestationDay(event);

  const form = useSchemaForm(
    v.object({
      title: createRequiredTextSchema(t, MAX_SHORT_TEXT_LENGTH, t('events.errors.titleRequired')),
      dueDate: v.pipe(v.string(), v.nonEmpty(t('common.errors.dateRequired'))),
    }),
    { title: event ? getEventTitle(t, event) : '', dueDate: event?.dueDate ?? '' },
  );

  return (
    <FormScreen
      title={event ? getEventTitle(t, event) : t('events.add')}
      form={form}
      getSubmission={({ title, dueDate }) => ({
        action: (context) =>
          reference
            ? rescheduleEvent(context, reference, hasFixedTitle ? { dueDate } : { title, dueDate })
            : addCustomEvent(context, mare.id, { title, dueDate }),
      })}
      secondarySubmissions={[
        isMoved &&
          reference && {
            label: t('events.resetDate'),
            action: (context) => resetEventDate(context, reference),
            successMessage: t('common.saved'),
          },
      ]}
    >
      {!hasFixedTitle && (
        <TextField control={form.control} name="title" label={t('common.title')} />
      )}
      <DateField
        control={form.control}
        name="dueDate"
        label={t('common.date')}
        hint={t(event?.type === 'windowStart' ? 'events.windowMoveHint' : 'events.moveHint')}
        today={today}
        minDate={getLastBreedingDate(pregnancy)}
      />
      {!event && <PresetList mare={mare} />}
    </FormScreen>
  );
}

export const EventFormScreen = withMare(EventForm);
