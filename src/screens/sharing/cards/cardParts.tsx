import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { fitFontSize } from '@/documents/fontFitting';
import { useTranslation } from '@/i18n/TranslationContext';
import type { Mare } from '@/models/mare';
import type { Pregnancy } from '@/models/pregnancy';
import { type LabelledValue, omitEmptyFacts } from '@/selectors/labelledValues';
import { LIGHT_COLORS } from '@/theme/colors';

import { CanvasOverline, CanvasText, CanvasView } from '../Canvas';

const FULL_SIZE_VALUE_LENGTH = 22;

export interface CardProps {
  readonly mare: Mare;
  readonly pregnancy: Pregnancy;
  /** An image that fills its parent. A drawing stays under it, in case its file is missing. */
  readonly photo: ReactNode;
}

interface FactRowProps {
  readonly facts: readonly LabelledValue[];
  readonly valueSize: number;
}

/** Equal columns with a rule between them. */
export function FactRow({ facts, valueSize }: FactRowProps): ReactNode {
  return (
    <CanvasView style={styles.row}>
      {facts.map(({ label, value }, index) => (
        <CanvasView key={label} style={[styles.fact, index > 0 && styles.divided]}>
          <CanvasOverline size={8}>{label}</CanvasOverline>
          <CanvasText font="heading" size={fitFontSize(value, valueSize, FULL_SIZE_VALUE_LENGTH)}>
            {value}
          </CanvasText>
        </CanvasView>
      ))}
    </CanvasView>
  );
}

export function ParentRow({ mare, pregnancy }: Omit<CardProps, 'photo'>): ReactNode {
  const { t } = useTranslation();
  const facts = omitEmptyFacts([
    { label: t('foals.dam'), value: mare.name },
    { label: t('foals.sire'), value: pregnancy.sire },
  ]);
  return <FactRow facts={facts} valueSize={15} />;
}

export function Wordmark(): ReactNode {
  const { t } = useTranslation();
  return (
    <CanvasText font="heading" size={11} color="primary">
      {t('common.appName')}
    </CanvasText>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fact: { flex: 1, gap: 2, paddingHorizontal: 8 },
  divided: { borderLeftWidth: 0.75, borderColor: LIGHT_COLORS.window },
});
