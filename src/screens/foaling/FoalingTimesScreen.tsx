import { type ReactNode, useState } from 'react';
import * as v from 'valibot';

import { saveFoalingTimes } from '@/actions/foaling';
import { AppText } from '@/components/AppText';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n/TranslationContext';
import { FOALING_TIME_FIELDS, type FoalingTimes } from '@/models/birth';
import { foalingSessionSchema } from '@/models/foaling';
import { getCurrentPregnancy } from '@/models/mare';
import { DARK_THEME, ThemeContext } from '@/theme/ThemeContext';

import { CallVetButton } from '../shared/CallVetButton';
import { DateTimeField } from '../shared/DateTimeField';
import { FormScreen } from '../shared/FormScreen';
import { type MareScreenProps, withMare } from '../shared/withMare';

const foalingTimesSchema = v.pick(foalingSessionSchema, [...FOALING_TIME_FIELDS]);

/** Corrects the recorded times, or asks for the birth time when there is no session yet. */
function FoalingTimesForm({ mare }: MareScreenProps<'FoalingTimes'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [session] = useState(getCurrentPregnancy(mare).foalingSession);
  const initialTimes: FoalingTimes = session ?? { bornAt: now };
  const form = useSchemaForm(foalingTimesSchema, initialTimes);

  return (
    <ThemeContext value={DARK_THEME}>
      <FormScreen
        title={t(session ? 'foaling.times.title' : 'foaling.alreadyFoaled')}
        subtitle={mare.name}
        form={form}
        getSubmission={(times) => ({
          action: (context) => saveFoalingTimes(context, mare.id, times),
        })}
      >
        <AppText variant="reading">
          {t(session ? 'foaling.times.correctionHint' : 'foaling.times.birthHint')}
        </AppText>
        {FOALING_TIME_FIELDS.filter((field) => initialTimes[field] !== undefined).map((field) => (
          <DateTimeField
            key={field}
            control={form.control}
            name={field}
            label={t(`foaling.times.fields.${field}`)}
            isPast
          />
        ))}
        <CallVetButton mare={mare} size="large" />
      </FormScreen>
    </ThemeContext>
  );
}

export const FoalingTimesScreen = withMare(FoalingTimesForm);
