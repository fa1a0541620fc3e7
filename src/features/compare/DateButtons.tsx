import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSidePicker } from '../../components/weighInPicker/useSidePicker';
import {
  COMPARISON_SIDES,
  SIDE_LABELS,
  type Comparison,
  type SelectionPair,
} from '../../domain/compare/computeComparison';
import { useFormatter } from '../../services/useFormatter';
import { RADII, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

interface DateButtonsProps {
  comparison: Comparison;
  onChange: (selections: SelectionPair) => void;
}

export function DateButtons({ comparison, onChange }: DateButtonsProps): ReactNode {
  const styles = useStyles();
  const { formatDateWithYear } = useFormatter();
  const pickSide = useSidePicker(comparison, onChange);

  return (
    <View style={styles.row}>
      {COMPARISON_SIDES.map((side) => {
        const date = formatDateWithYear(comparison[side].day);
        return (
          <Touchable
            key={side}
            aria-label={`${SIDE_LABELS[side]}, ${date}`}
            onPress={() => pickSide(side)}
            style={styles.button}
          >
            <Icon icon={Calendar} size={16} />
            <Text preset="label" align="center" maxScale={1.3} style={styles.label}>
              {date}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
  label: { flexShrink: 1 },
}));
