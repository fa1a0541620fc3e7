import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Percent from 'lucide-react-native/icons/percent';
import { useState, type ReactNode } from 'react';
import { MeasurementField } from '../../components/form/MeasurementField';
import { TextField } from '../../components/form/TextField';
import type { FieldProps } from '../../components/form/useForm';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { isInputEmpty, type MeasurementInput } from '../../domain/forms/measurementInput';
import { getWeightInputUnits } from '../../domain/forms/weightInput';
import { useFormatter } from '../../services/useFormatter';
import { RADII, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

interface BodyCompositionFieldsProps {
  bodyFat: FieldProps<string>;
  leanMass: FieldProps<MeasurementInput>;
}

/** Starts collapsed unless the weigh-in has one of the values. */
export function BodyCompositionFields({
  bodyFat,
  leanMass,
}: BodyCompositionFieldsProps): ReactNode {
  const styles = useStyles();
  const { unit } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(
    bodyFat.value !== '' || !isInputEmpty(leanMass.value),
  );

  if (!isExpanded) {
    return (
      <Touchable aria-expanded={false} onPress={() => setIsExpanded(true)} style={styles.toggle}>
        <Icon icon={Percent} color="textMuted" />
        <Text style={styles.toggleLabel}>Body fat and lean mass</Text>
        <Icon icon={ChevronDown} color="textMuted" />
      </Touchable>
    );
  }
  return (
    <>
      <TextField label="Body fat" suffix="%" inputMode="decimal" {...bodyFat} />
      <MeasurementField label="Lean mass" units={getWeightInputUnits(unit)} {...leanMass} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  toggleLabel: { flex: 1 },
}));
