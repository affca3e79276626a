import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { endPregnancy } from '@/actions/pregnancies';
import { AppText } from '@/components/AppText';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useToday } from '@/hooks/useNow';
import { useTranslation } from '@/i18n/TranslationContext';
import { getCurrentPregnancy } from '@/models/mare';
import { EARLY_OUTCOMES, getLastBreedingDate } from '@/models/pregnancy';

import { FormScreen } from '../shared/FormScreen';
import { LossAdvice } from '../shared/LossAdvice';
import { type MareScreenProps, withMare } from '../shared/withMare';

function EndPregnancy({ mare }: MareScreenProps<'EndPregnancy'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const form = useSchemaForm(
    v.object({ outcome: v.picklist(EARLY_OUTCOMES), endDate: v.string() }),
    { outcome: 'notInFoal', endDate: today },
  );
  const selectedOutcome = useWatch({ control: form.control, name: 'outcome' });

  return (
    <FormScreen
      title={t('pregnancy.end.title')}
      subtitle={mare.name}
      form={form}
      getSubmission={(values) => ({
        action: (context) => endPregnancy(context, mare.id, values),
        onSuccess: () => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true }),
      })}
    >
      <AppText variant="reading">{t('pregnancy.end.introduction')}</AppText>
      <ChoiceField
        control={form.control}
        name="outcome"
        label={t('pregnancy.end.question')}
        options={EARLY_OUTCOMES}
        getLabel={(outcome) => t(`breedings.gap.answers.${outcome}`)}
      />
      <DateField
        control={form.control}
        name="endDate"
        label={t('common.date')}
        today={today}
        minDate={getLastBreedingDate(getCurrentPregnancy(mare))}
        maxDate={today}
      />
      {selectedOutcome === 'lost' && <LossAdvice mare={mare} />}
    </FormScreen>
  );
}

export const EndPregnancyScreen = withMare(EndPregnancy);
