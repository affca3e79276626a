import type { ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Field, FieldError } from '@/components/form/Field';
import { TextBox } from '@/components/form/TextBox';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/i18n/TranslationContext';
import { UNITS } from '@/models/measurements';
import { SPACING } from '@/theme/metrics';

import type { MeasurementName } from './logForm';
import type { LogForm } from './useLogForm';

const INPUTS: Record<MeasurementName, { testID: string; minWidth: number }> = {
  calciumPpm: { testID: 'calcium-input', minWidth: 124 },
  ph: { testID: 'ph-input', minWidth: 68 },
  temperatureCelsius: { testID: 'temperature-input', minWidth: 118 },
};

interface MeasurementInputProps {
  readonly logForm: LogForm;
  readonly name: MeasurementName;
  readonly onSwitchUnit?: () => void;
}

function MeasurementInput({ logForm, name, onSwitchUnit }: MeasurementInputProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: logForm.form.control, name });
  const label = t(`log.fields.${name}`);
  const { symbol } = UNITS[logForm.units[name]];

  const unitButton = onSwitchUnit && (
    <Touchable
      label={t('log.switchUnit', { unit: symbol })}
      onPress={onSwitchUnit}
      style={styles.unit}
    >
      <AppText variant="caption" color="primary">
        {symbol}
      </AppText>
      <Icon name="unfold-more-horizontal" size={16} color="primary" />
    </Touchable>
  );

  return (
    <View style={[styles.column, { width: INPUTS[name].minWidth * fontScale }]}>
      <Field label={label}>
        <TextBox
          ref={ref}
          label={label}
          value={value}
          onChangeText={onChange}
          hasError={fieldState.invalid}
          inputMode="decimal"
          accessory={unitButton}
          testID={INPUTS[name].testID}
        />
      </Field>
    </View>
  );
}

interface MeasurementFieldsProps {
  readonly logForm: LogForm;
  readonly hint: string;
}

/** Three inputs side by side. Their errors span the full width under them. */
export function MeasurementFields({ logForm, hint }: MeasurementFieldsProps): ReactNode {
  const { errors } = useFormState({ control: logForm.form.control });
  const messages = [errors.calciumPpm, errors.ph, errors.temperatureCelsius].flatMap(
    (error) => error?.message ?? [],
  );

  return (
    <Column gap="sm">
      <Row isWrapping gap="sm" align="flex-end">
        <MeasurementInput
          logForm={logForm}
          name="calciumPpm"
          onSwitchUnit={logForm.switchCalciumUnit}
        />
        <MeasurementInput logForm={logForm} name="ph" />
        <MeasurementInput
          logForm={logForm}
          name="temperatureCelsius"
          onSwitchUnit={logForm.switchTemperatureUnit}
        />
      </Row>
      {messages.map((message) => (
        <FieldError key={message} message={message} />
      ))}
      <AppText variant="detail" color="textMuted">
        {hint}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, maxWidth: '100%' },
  unit: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: SPACING.sm,
  },
});
