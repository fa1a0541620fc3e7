import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../services/useFormatter';
import { useServices } from '../../services/useServices';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import type { Option } from '../SegmentedControl';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Half the visible gap between options. It belongs to their touch targets. */
const OPTION_INSET = 3;

interface NumberRadioGroupProps {
  /** The group's accessible name. */
  label: string;
  /** Each option shows its `value`. Its `label` is its accessible name. */
  options: readonly Option<number>[];
  shape: 'tile' | 'circle' | 'pill';
  value: number | undefined;
  /** Also called for the option that is already selected. */
  onSelect: (value: number) => void;
}

export function getMinimumGroupWidth(optionCount: number): number {
  return optionCount * MIN_TOUCH_SIZE - 2 * OPTION_INSET;
}

export function NumberRadioGroup({
  label,
  options,
  shape,
  value,
  onSelect,
}: NumberRadioGroupProps): ReactNode {
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  const { haptics } = useServices();

  function selectValue(selectedValue: number): void {
    haptics.playSelection();
    onSelect(selectedValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => selectValue(option.value)}
          style={[styles.target, shape === 'circle' && styles.circleTarget]}
        >
          <View style={[styles.option, styles[shape], option.value === value && styles.selected]}>
            <Text
              preset="bodyStrong"
              color={option.value === value ? 'onDose' : 'text'}
              maxScale={1.15}
            >
              {formatNumber(option.value)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', justifyContent: 'space-between', margin: -OPTION_INSET },
  target: { flex: 1, padding: OPTION_INSET },
  circleTarget: { maxWidth: 58 },
  option: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceMuted },
  tile: { height: 48, borderRadius: RADII.field },
  circle: { width: '100%', aspectRatio: 1, borderRadius: RADII.pill },
  pill: { height: MIN_TOUCH_SIZE - 2 * OPTION_INSET, borderRadius: RADII.pill },
  selected: { backgroundColor: colors.dose },
}));
