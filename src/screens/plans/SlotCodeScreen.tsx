import type { ReactNode } from 'react';
import * as v from 'valibot';

import { redeemSlotCode } from '@/actions/billing';
import { AppText } from '@/components/AppText';
import { TextField } from '@/components/form/TextField';
import { createRequiredTextSchema } from '@/components/form/textSchemas';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useTranslation } from '@/i18n/TranslationContext';
import { MAX_NOTE_LENGTH } from '@/models/fields';

import { FormScreen } from '../shared/FormScreen';

export function SlotCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(
    v.object({ code: createRequiredTextSchema(t, MAX_NOTE_LENGTH, t('plans.code.errors.empty')) }),
    { code: '' },
  );

  return (
    <FormScreen
      title={t('plans.code.title')}
      saveLabel={t('plans.code.redeem')}
      form={form}
      getSubmission={({ code }) => ({
        action: (context) => redeemSlotCode(context, code),
        successMessage: t('plans.code.redeemed'),
      })}
    >
      <AppText variant="reading">{t('plans.code.explanation')}</AppText>
      <TextField
        control={form.control}
        name="code"
        label={t('plans.code.label')}
        hint={t('plans.code.hint')}
        autoCapitalize="characters"
        autoCorrect={false}
        multiline
      />
    </FormScreen>
  );
}
