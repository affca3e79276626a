import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Footnote } from '@/components/Footnote';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { useAppState } from '@/hooks/useAppState';
import { useTranslation } from '@/i18n/TranslationContext';
import { countUsedSlots, getMareLimit } from '@/models/entitlement';

import { BenefitList } from './BenefitList';
import { RestorePurchasesButton } from '../shared/RestorePurchasesButton';

export function PlanScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entitlement = useAppState((state) => state.entitlement);
  const usedCount = useAppState((state) => countUsedSlots(state.mares));
  const { tier, extraSlots } = entitlement;
  const limit = getMareLimit(entitlement);
  const isLimited = tier !== 'lifetime';
  const usage = t(isLimited ? 'plans.slotsInUse' : 'plans.unlimitedSlots', { usedCount, limit });

  const plansButton = isLimited && (
    <Button
      label={t('premium.seePlans')}
      onPress={() => navigation.navigate('Paywall', { reason: 'general' })}
    />
  );

  return (
    <Screen title={t('plans.title')} footer={plansButton}>
      <Card title={t(`plans.tiers.${tier}`)}>
        <AppText>{usage}</AppText>
        {isLimited && <ProgressBar label={usage} fraction={Math.min(1, usedCount / limit)} />}
        {isLimited && extraSlots > 0 && (
          <AppText variant="detail" color="textMuted">
            {t(`plans.extraSlots.${tier}`, { extraSlots })}
          </AppText>
        )}
      </Card>
      <Card title={t(tier === 'free' ? 'plans.premiumAdds' : 'plans.included')}>
        <BenefitList />
      </Card>
      <RowGroup>
        {usedCount > limit && (
          <ListRow
            icon="pencil-lock-outline"
            title={t('plans.editable.title')}
            onPress={() => navigation.navigate('EditableMares')}
          />
        )}
        <ListRow
          icon="ticket-confirmation-outline"
          title={t('plans.code.title')}
          detail={t('plans.code.rowDetail')}
          onPress={() => navigation.navigate('SlotCode')}
        />
      </RowGroup>
      <Row>
        <RestorePurchasesButton />
      </Row>
      <Footnote text={t(tier === 'monthly' ? 'plans.cancellation' : 'plans.alwaysFree')} />
    </Screen>
  );
}
