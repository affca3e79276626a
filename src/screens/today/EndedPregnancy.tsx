import type { ReactNode } from 'react';

import { resumePregnancy } from '@/actions/pregnancies';
import { Button } from '@/components/Button';
import { useIsEditable } from '@/hooks/useAppState';
import { useRunAction } from '@/hooks/useRunAction';
import { useTranslation } from '@/i18n/TranslationContext';
import type { Mare } from '@/models/mare';
import type { EndedOutcome } from '@/models/pregnancy';

import { NextSteps } from './NextSteps';
import { OutcomeHeading } from './OutcomeHeading';
import { LossAdvice } from '../shared/LossAdvice';

interface EndedPregnancyProps {
  readonly mare: Mare;
  readonly outcome: Exclude<EndedOutcome, 'foaled'>;
}

export function EndedPregnancy({ mare, outcome }: EndedPregnancyProps): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const canResume = useIsEditable(mare) && outcome !== 'stillborn';

  return (
    <>
      <OutcomeHeading
        title={t(`pregnancy.ended.${outcome}`)}
        detail={t('pregnancy.ended.recordsKept')}
      />
      {outcome !== 'notInFoal' && <LossAdvice mare={mare} />}
      <NextSteps mare={mare} />
      {canResume && (
        <Button
          variant="text"
          label={t('pregnancy.ended.resume')}
          onPress={() =>
            runAction((context) => resumePregnancy(context, mare.id), {
              successMessage: t('pregnancy.ended.resumed'),
            })
          }
        />
      )}
    </>
  );
}
