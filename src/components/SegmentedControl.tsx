import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                preset="label"
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
                maxScale={1.3}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADII.field, backgroundColor: colors.surfaceMuted },
  target: { flex: 1, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: 2,
    borderRadius: RADII.field - SEGMENT_INSET,
  },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)' },
}));
