import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  type SharedValue,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';

import { useTranslation } from '@/i18n/TranslationContext';
import type { Animal } from '@/models/growth';
import { SPACING } from '@/theme/metrics';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { getNextStepAngle } from './turntableGeometry';
import { WoodenToy } from './WoodenToy';

/** Shows the toy's edge before the first touch. */
const INITIAL_ANGLE_DEGREES = -25;
const DEGREES_PER_POINT = 0.9;

/** The first axis to move this far owns the touch: horizontal rotates, vertical scrolls. */
const DIRECTION_THRESHOLD = 8;

/** With the screen's and the card's padding, leaves 48 points to the system's back gesture. */
const EDGE_INSET = 24;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function createRotationGesture(angleDegrees: SharedValue<number>): PanGesture {
  return Gesture.Pan()
    .activeOffsetX([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .failOffsetY([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .hitSlop({ horizontal: -EDGE_INSET })
    .onBegin(() => cancelAnimation(angleDegrees))
    .onChange(({ changeX }) => angleDegrees.set(angleDegrees.get() + changeX * DEGREES_PER_POINT))
    .onEnd(({ velocityX }) =>
      angleDegrees.set(withDecay({ velocity: velocityX * DEGREES_PER_POINT })),
    );
}

/** `withDecay` and `withTiming` follow the system's Reduce Motion setting. */
export function Turntable({ animal }: { readonly animal: Animal }): ReactNode {
  const { t } = useTranslation();
  const angleDegrees = useSharedValue(INITIAL_ANGLE_DEGREES);
  const rotationGesture = useMemo(() => createRotationGesture(angleDegrees), [angleDegrees]);

  function rotateByStep(direction: 1 | -1): void {
    angleDegrees.set(withTiming(getNextStepAngle(angleDegrees.get(), direction)));
  }

  return (
    <Card tone="primary" style={styles.card} testID="turntable">
      <GestureDetector gesture={rotationGesture}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={t('growth.turntable.label', { size: t(`growth.animals.${animal}.size`) })}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            rotateByStep(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
        >
          <WoodenToy animal={animal} angleDegrees={angleDegrees} />
        </View>
      </GestureDetector>
      <Row gap="sm">
        <IconButton
          icon="rotate-left"
          label={t('growth.turntable.turnLeft')}
          onPress={() => rotateByStep(-1)}
          background="primarySoft"
        />
        <Column isFlexible>
          <AppText variant="detail" color="primary" isCentered>
            {t('growth.turntable.hint')}
          </AppText>
        </Column>
        <IconButton
          icon="rotate-right"
          label={t('growth.turntable.turnRight')}
          onPress={() => rotateByStep(1)}
          background="primarySoft"
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm, paddingTop: SPACING.lg, gap: 0 },
});
