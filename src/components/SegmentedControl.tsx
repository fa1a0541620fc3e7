import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsCompactLayout } from './useIsCompactLayout';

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
  // In a compact layout, a longer label gets a wider segment.
  const flexBasis = useIsCompactLayout() ? 'auto' : 0;
  const hasSelection = options.some((option) => option.value === value);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, { flexBasis }]}
          >
            {index > 0 && !hasSelection && <View style={styles.divider} />}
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
  target: { flexGrow: 1, flexShrink: 1, padding: SEGMENT_INSET },
  divider: {
    position: 'absolute',
    top: 12,
    bottom: 12,
    left: 0,
    width: 1,
    opacity: 0.3,
    backgroundColor: colors.textMuted,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: 2,
    borderRadius: RADII.field - SEGMENT_INSET,
  },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)' },
}));
