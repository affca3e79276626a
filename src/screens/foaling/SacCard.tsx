import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Defs, RadialGradient, Stop, Svg } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { useTranslation } from '@/i18n/TranslationContext';
import { useTheme } from '@/theme/ThemeContext';

const SAC_SIZE = 60;
const SAC_COLORS = {
  whiteSac: { highlight: '#FFFFFF', shadow: '#C9D6DB' },
  redBag: { highlight: '#CC3D36', shadow: '#7E1613' },
};

interface SacCardProps {
  readonly kind: keyof typeof SAC_COLORS;
  readonly onPress: () => void;
}

export function SacCard({ kind, onPress }: SacCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const gradientId = useId();
  const isEmergency = kind === 'redBag';
  const title = t(`foaling.${kind}.title`);
  const appearance = t(`foaling.${kind}.appearance`);
  const meaning = t(`foaling.${kind}.meaning`);

  return (
    <Card
      tone={isEmergency ? 'danger' : undefined}
      action={{ label: `${title}. ${appearance} ${meaning}`, onPress }}
      style={isEmergency && [styles.emergency, { borderColor: colors.danger }]}
    >
      <Row gap="lg">
        <View style={styles.sac}>
          <Svg width={SAC_SIZE} height={SAC_SIZE} style={StyleSheet.absoluteFill}>
            <Defs>
              <RadialGradient id={gradientId} cx="35%" cy="30%" r="75%">
                <Stop offset="0" stopColor={SAC_COLORS[kind].highlight} />
                <Stop offset="1" stopColor={SAC_COLORS[kind].shadow} />
              </RadialGradient>
            </Defs>
            <Circle cx="50%" cy="50%" r="50%" fill={`url(#${gradientId})`} />
          </Svg>
          <View>{isEmergency && <Icon name="alert" size={28} color="emergencyText" />}</View>
        </View>
        <Column isFlexible>
          <AppText variant="heading">{title}</AppText>
          <AppText color={isEmergency ? 'text' : 'textMuted'}>{appearance}</AppText>
          <AppText variant="smallLabel">{meaning}</AppText>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  emergency: { borderWidth: 2 },
  sac: { width: SAC_SIZE, height: SAC_SIZE, alignItems: 'center', justifyContent: 'center' },
});
