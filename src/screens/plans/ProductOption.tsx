import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { useAppState } from '@/hooks/useAppState';
import { useTranslation } from '@/i18n/TranslationContext';
import { getProductAvailability, type Product, type ProductAvailability } from '@/models/purchases';
import { RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

const AVAILABILITY_ICONS: Record<ProductAvailability, IconName> = {
  available: 'radiobox-blank',
  owned: 'check-decagram',
  notNeeded: 'minus',
  needsMonthly: 'lock-outline',
};

interface ProductOptionProps {
  readonly product: Product;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

export function ProductOption({ product, isSelected, onPress }: ProductOptionProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const availability = useAppState(({ entitlement }) =>
    getProductAvailability(entitlement.tier, product.id),
  );
  const title = t(`plans.products.${product.id}.title`);
  const detail =
    availability === 'available'
      ? t(`plans.products.${product.id}.detail`)
      : t(`plans.availability.${availability}`);

  const content = (
    <>
      <Icon
        name={isSelected ? 'check-circle' : AVAILABILITY_ICONS[availability]}
        color={isSelected || availability === 'owned' ? 'primary' : 'outline'}
      />
      <Column minWidth={124}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="detail" color="textMuted">
          {detail}
        </AppText>
      </Column>
      <AppText variant="heading" color={availability === 'available' ? 'text' : 'textMuted'}>
        {product.price}
      </AppText>
    </>
  );

  if (availability !== 'available') {
    return (
      <View accessible style={[styles.option, { borderColor: colors.border }]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={`${title}, ${detail}, ${product.price}`}
      onPress={onPress}
      style={[
        styles.option,
        { backgroundColor: colors.card, borderColor: isSelected ? colors.primary : colors.border },
      ]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
