import type { ReactNode } from 'react';
import * as v from 'valibot';

import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Sheet } from '@/components/Sheet';
import { useTranslation } from '@/i18n/TranslationContext';

import { createOptionalPhoneSchema } from './phoneSchema';

interface VetPhoneSheetProps {
  readonly submitLabel: string;
  readonly onSubmit: (vetPhone: string) => void;
  readonly onClose: () => void;
}

export function VetPhoneSheet({ submitLabel, onSubmit, onClose }: VetPhoneSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(
    v.object({ vetPhone: v.pipe(createOptionalPhoneSchema(t), v.string(t('vet.invalidPhone'))) }),
    { vetPhone: '' },
  );

  return (
    <Sheet title={t('vet.call')} onClose={onClose}>
      <TextField
        control={form.control}
        name="vetPhone"
        label={t('vet.phone')}
        inputMode="tel"
        autoFocus
      />
      <Button
        variant="emergency"
        size="large"
        icon="phone"
        label={submitLabel}
        onPress={form.handleSubmit(({ vetPhone }) => onSubmit(vetPhone))}
      />
    </Sheet>
  );
}
