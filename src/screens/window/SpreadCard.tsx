import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { MeasuredWidth } from '@/components/MeasuredWidth';
import { useTranslation } from '@/i18n/TranslationContext';
import type { Translate } from '@/i18n/translator';
import { estimateFoaledShare } from '@/models/foalingDistribution';

import { FoalingCurve } from './FoalingCurve';

function formatFoaledShare(t: Translate, day: number): string {
  const percent = Math.round(estimateFoaledShare(day) * 100);
  if (percent < 1) return t('foalingWindow.shareNone', { day });
  return percent > 99
    ? t('foalingWindow.shareAll', { day })
    : t('foalingWindow.share', { day, percent });
}

export function SpreadCard({ gestationDay }: { readonly gestationDay: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText role="heading" variant="overline" color="textMuted">
        {t('foalingWindow.spreadTitle')}
      </AppText>
      <View accessible role="img" aria-label={t('foalingWindow.curveLabel', { day: gestationDay })}>
        <MeasuredWidth>
          {(width) => <FoalingCurve gestationDay={gestationDay} width={width} />}
        </MeasuredWidth>
      </View>
      <AppText variant="smallLabel">{formatFoaledShare(t, gestationDay)}</AppText>
      <AppText variant="detail" color="textMuted">
        {t('foalingWindow.source')}
      </AppText>
    </Card>
  );
}
