import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { resumePregnancy } from '@/actions/pregnancies';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { useIsEditable } from '@/hooks/useAppState';
import { useRunAction } from '@/hooks/useRunAction';
import { useTranslation } from '@/i18n/TranslationContext';
import type { Mare } from '@/models/mare';
import type { EndedOutcome } from '@/models/pregnancy';
import { SPACING } from '@/theme/metrics';

import { NextSteps } from './NextSteps';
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
      <Column gap="sm" style={styles.heading}>
        <AppText role="heading" variant="title" isCentered>
          {t(`pregnancy.ended.${outcome}`)}
        </AppText>
        <AppText color="textMuted" isCentered>
          {t('pregnancy.ended.recordsKept')}
        </AppText>
      </Column>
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

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACING.lg },
});
