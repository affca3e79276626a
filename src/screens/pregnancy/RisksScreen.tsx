import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { saveRisks } from '@/actions/pregnancies';
import { Disclaimer } from '@/components/Disclaimer';
import { ChoiceField } from '@/components/form/ChoiceField';
import { TextField } from '@/components/form/TextField';
import { createOptionalTextSchema } from '@/components/form/textSchemas';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Notice } from '@/components/Notice';
import { useTranslation } from '@/i18n/TranslationContext';
import { MAX_NOTE_LENGTH } from '@/models/fields';
import { getCurrentPregnancy } from '@/models/mare';
import { RISKS } from '@/models/pregnancy';

import { CallVetButton } from '../shared/CallVetButton';
import { FormScreen } from '../shared/FormScreen';
import { type MareScreenProps, withMare } from '../shared/withMare';

function Risks({ mare }: MareScreenProps<'Risks'>): ReactNode {
  const { t } = useTranslation();
  const pregnancy = getCurrentPregnancy(mare);
  const form = useSchemaForm(
    v.object({
      risks: v.array(v.picklist(RISKS)),
      riskNote: createOptionalTextSchema(t, MAX_NOTE_LENGTH),
    }),
    { risks: pregnancy.risks, riskNote: pregnancy.riskNote ?? '' },
  );
  const selectedRisks = useWatch({ control: form.control, name: 'risks' });

  return (
    <FormScreen
      title={t('pregnancy.risksTitle')}
      subtitle={mare.name}
      form={form}
      getSubmission={(values) => ({ action: (context) => saveRisks(context, mare.id, values) })}
    >
      <ChoiceField
        control={form.control}
        name="risks"
        selection="multiple"
        label={t('pregnancy.risksQuestion')}
        options={RISKS}
        getLabel={(risk) => t(`pregnancy.risks.${risk}`)}
      />
      {selectedRisks.map((risk) => (
        <Notice key={risk} message={t(`pregnancy.riskAdvice.${risk}`)} />
      ))}
      <TextField control={form.control} name="riskNote" label={t('common.note')} multiline />
      <CallVetButton mare={mare} />
      <Disclaimer />
    </FormScreen>
  );
}

export const RisksScreen = withMare(Risks);
