import type { ReactNode } from 'react';

import type { PurchaseOutcome } from '@/actions/billing';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useAppState } from '@/hooks/useAppState';
import { useTranslation } from '@/i18n/TranslationContext';
import type { Product } from '@/models/purchases';
import type { Tone } from '@/theme/colors';

const OUTCOME_TONES: Record<PurchaseOutcome, Tone> = {
  purchased: 'primary',
  cancelled: 'neutral',
  pending: 'neutral',
  failed: 'danger',
  timedOut: 'danger',
  notSaved: 'danger',
};

interface PurchaseControlsProps {
  readonly product: Product;
  readonly status: PurchaseOutcome | 'purchasing' | 'idle';
  readonly onBuy: () => void;
}

export function PurchaseControls({ product, status, onBuy }: PurchaseControlsProps): ReactNode {
  const { t } = useTranslation();
  const isSubscriber = useAppState((state) => state.entitlement.tier === 'monthly');
  const termsKey =
    isSubscriber && product.id === 'lifetime'
      ? 'plans.subscriberLifetimeTerms'
      : (`plans.products.${product.id}.terms` as const);

  return (
    <>
      {status !== 'idle' && status !== 'purchasing' && (
        <Notice tone={OUTCOME_TONES[status]} message={t(`plans.outcomes.${status}`)} />
      )}
      <Button
        label={t(status === 'purchasing' ? 'plans.purchasing' : `plans.products.${product.id}.buy`)}
        isBusy={status === 'purchasing'}
        onPress={onBuy}
      />
      <AppText variant="detail" color="textMuted" isCentered maxFontSizeMultiplier={1.3}>
        {t(termsKey, { price: product.price })}
      </AppText>
    </>
  );
}
