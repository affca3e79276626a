import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Landscape } from '@/components/art/Landscape';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { LoadingState } from '@/components/LoadingState';
import { Notice } from '@/components/Notice';
import { SceneLayout } from '@/components/SceneLayout';
import { ScreenFooter } from '@/components/ScreenFooter';
import { StatusBarBackdrop } from '@/components/StatusBarBackdrop';
import { useTranslation } from '@/i18n/TranslationContext';
import type { TranslationKey } from '@/i18n/translator';
import type { PaywallReason, StackRoutes } from '@/navigation/routes';
import { getLandscapePalette } from '@/theme/landscapes';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { BenefitList } from './BenefitList';
import { ProductOption } from './ProductOption';
import { PurchaseControls } from './PurchaseControls';
import { usePaywall } from './usePaywall';
import { usePurchaseContinuation } from './usePurchaseContinuation';
import { RestorePurchasesButton } from '../shared/RestorePurchasesButton';

function getHeadlineKey(reason: PaywallReason): TranslationKey {
  switch (reason) {
    case 'addMare':
    case 'unarchive':
    case 'readOnly':
    case 'general':
      return `plans.headlines.${reason}`;
    default:
      return `premium.features.${reason}.title`;
  }
}

export function PaywallScreen({
  navigation,
  route,
}: NativeStackScreenProps<StackRoutes, 'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const palette = getLandscapePalette('harvest', useTheme().isDark);
  const paywall = usePaywall();
  const { products, selectedProduct } = paywall;
  usePurchaseContinuation(route.params);

  const scene = (
    <View style={{ height: insets.top + 160 }}>
      <Landscape palette={palette} figure="mareAndFoal" />
    </View>
  );

  return (
    <>
      <SceneLayout scene={scene}>
        <AppText role="heading" variant="title" style={styles.headline}>
          {t(getHeadlineKey(route.params.reason))}
        </AppText>
        <BenefitList />
        {products === 'loading' && <LoadingState message={t('plans.loading')} />}
        {products === 'unavailable' && (
          <Notice
            icon="store-off-outline"
            title={t('plans.unavailable.title')}
            message={t('plans.unavailable.message')}
          >
            <Button size="small" label={t('common.retry')} onPress={paywall.reloadProducts} />
          </Notice>
        )}
        {typeof products !== 'string' &&
          products.map((product) => (
            <ProductOption
              key={product.id}
              product={product}
              isSelected={product === selectedProduct}
              onPress={() => paywall.selectProduct(product.id)}
            />
          ))}
        <Row isWrapping gap="xs">
          <RestorePurchasesButton />
          <Button
            variant="text"
            size="small"
            isFlexible
            label={t('plans.code.title')}
            onPress={() => navigation.navigate('SlotCode')}
          />
        </Row>
        <AppText variant="detail" color="textMuted" isCentered>
          {t('plans.alwaysFree')}
        </AppText>
      </SceneLayout>
      <ScreenFooter>
        {selectedProduct && (
          <PurchaseControls
            product={selectedProduct}
            status={paywall.purchaseStatus}
            onBuy={() => paywall.buyProduct(selectedProduct.id)}
          />
        )}
      </ScreenFooter>
      <View style={[styles.closeButton, { top: insets.top + SPACING.md }]}>
        <IconButton
          icon="close"
          background="card"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
      </View>
      <StatusBarBackdrop color={palette.skyTop} />
    </>
  );
}

const styles = StyleSheet.create({
  headline: { marginTop: SPACING.sm },
  closeButton: { position: 'absolute', left: SPACING.lg },
});
