import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { FieldError } from '../../components/form/FieldError';
import { TextInput } from '../../components/form/TextInput';
import type { FieldProps } from '../../components/form/useForm';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { getPartLabel, type MeasurementInput } from '../../domain/forms/measurementInput';
import { getWeightInputUnits, stepWeightInput } from '../../domain/forms/weightInput';
import { useFormatter } from '../../services/useFormatter';
import { useServices } from '../../services/useServices';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';

const MAX_INPUT_LENGTH = 6;
/** Below these screen widths, a weight in display type does not fit between the buttons. */
const MIN_DISPLAY_WIDTHS = { kg: 360, lb: 360, st: 390 };

type WeightFieldProps = FieldProps<MeasurementInput>;

function StepButton({
  direction,
  value,
  onChange,
}: WeightFieldProps & { direction: -1 | 1 }): ReactNode {
  const { haptics } = useServices();
  const steppedValue = stepWeightInput(value, direction, useFormatter());
  return (
    <IconButton
      icon={direction < 0 ? Minus : Plus}
      label={direction < 0 ? 'Decrease weight' : 'Increase weight'}
      isDisabled={steppedValue === undefined}
      onPress={() => {
        haptics.playSelection();
        onChange(steppedValue ?? value);
      }}
    />
  );
}

export function WeightStepper({
  autoFocus,
  ...field
}: WeightFieldProps & { autoFocus: boolean }): ReactNode {
  const { unit: weightUnit, formatDecimal } = useFormatter();
  const { width } = useSafeAreaFrame();
  const units = getWeightInputUnits(weightUnit);
  const preset = width < MIN_DISPLAY_WIDTHS[weightUnit] ? 'title' : 'display';
  // With stones filled in, usually only the pounds change.
  const [focusedUnit] = useState(field.value.st ? 'lb' : weightUnit);

  return (
    <>
      <View style={styles.row}>
        <StepButton direction={-1} {...field} />
        <View style={styles.parts}>
          {units.map((unit) => {
            const text = field.value[unit] ?? '';
            const placeholder = formatDecimal(0, unit === 'st' ? 0 : 1);
            return (
              <Fragment key={unit}>
                <View style={styles.part}>
                  <Text aria-hidden preset={preset} numberOfLines={1} style={styles.widthSizer}>
                    {text || placeholder}
                  </Text>
                  <TextInput
                    selectTextOnFocus
                    aria-label={getPartLabel('Weight', unit)}
                    autoFocus={autoFocus && unit === focusedUnit}
                    inputMode="decimal"
                    maxLength={MAX_INPUT_LENGTH}
                    placeholder={placeholder}
                    preset={preset}
                    value={text}
                    onChangeText={(newText) => field.onChange({ ...field.value, [unit]: newText })}
                    style={styles.input}
                  />
                </View>
                <Text
                  aria-hidden
                  color="textMuted"
                  maxScale={1}
                  style={preset === 'display' ? styles.displayUnit : styles.titleUnit}
                >
                  {unit}
                </Text>
              </Fragment>
            );
          })}
        </View>
        <StepButton direction={1} {...field} />
      </View>
      <FieldError message={field.error} align="center" />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  parts: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  part: { flexShrink: 1, minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  // A text input does not size itself to its content, so it covers an invisible copy of its text.
  widthSizer: { opacity: 0, padding: SPACING.xs },
  input: { position: 'absolute', width: '100%', height: '100%', textAlign: 'center' },
  // These paddings align the unit with the baseline of the digits.
  displayUnit: { paddingBottom: 11, fontSize: 19 },
  titleUnit: { paddingBottom: 7 },
});
