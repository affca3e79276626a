import type { ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ValueRow } from '@/components/ValueRow';
import { formatEventRecord, getEventTitle } from '@/i18n/gestationText';
import { joinDetails } from '@/i18n/text';
import { useTranslation } from '@/i18n/TranslationContext';
import { scheduleEvents } from '@/models/eventSchedule';
import { getPregnancy } from '@/models/mare';
import { getGestationLength } from '@/models/pregnancy';
import { formatOutcome, formatRisks } from '@/selectors/pregnancySummary';

import { getEventIcon } from '../shared/eventPresentation';
import { PregnancyFoals } from '../shared/PregnancyFoals';
import { PregnancyLinkRow } from '../shared/PregnancyLinkRow';
import { type MareScreenProps, withMare } from '../shared/withMare';

function PregnancyRecord({ mare, params }: MareScreenProps<'PregnancyRecord'>): ReactNode {
  const translator = useTranslation();
  const { t, formatDate } = translator;
  const pregnancy = getPregnancy(mare, params.pregnancyId);
  const gestationLength = getGestationLength(pregnancy);
  const doneEvents = scheduleEvents(pregnancy).filter((event) => event.doneDate);

  return (
    <Screen title={t('pregnancy.record.title')} subtitle={mare.name}>
      <RowGroup>
        <ValueRow
          label={t('pregnancy.record.outcome')}
          value={formatOutcome(translator, pregnancy)}
        />
        {gestationLength !== undefined && pregnancy.outcome !== 'notInFoal' && (
          <ValueRow
            label={t('pregnancy.gestationLength')}
            value={t('common.dayCount', { count: gestationLength })}
          />
        )}
        <ValueRow label={t('pregnancy.sire')} value={pregnancy.sire ?? t('common.notRecorded')} />
        <ValueRow label={t('pregnancy.risksTitle')} value={formatRisks(translator, pregnancy)} />
      </RowGroup>
      <PregnancyFoals mare={mare} pregnancy={pregnancy} />
      {pregnancy.breedings.length > 0 && (
        <RowGroup title={t('pregnancy.record.history')}>
          {pregnancy.breedings.map((breeding) => (
            <ListRow
              key={breeding.id}
              icon="calendar-heart"
              title={t('breedings.bred')}
              detail={joinDetails(formatDate(breeding.date), breeding.note)}
            />
          ))}
          {doneEvents.map((event) => (
            <ListRow
              key={event.id}
              icon={getEventIcon(event)}
              title={getEventTitle(t, event)}
              detail={formatEventRecord(translator, event)}
            />
          ))}
        </RowGroup>
      )}
      <RowGroup title={t('pregnancy.record.more')}>
        <PregnancyLinkRow routeName="PregnancyLog" params={params} />
        <PregnancyLinkRow routeName="Photos" params={params} />
        <PregnancyLinkRow routeName="Share" params={params} />
      </RowGroup>
    </Screen>
  );
}

export const PregnancyRecordScreen = withMare(PregnancyRecord);
