import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatEpochDay } from '../../domain/dates/calendar';
import type { EpochDay } from '../../domain/dates/epochDay';
import { useFormatter } from '../../services/useFormatter';
import { useToday } from '../../services/useToday';
import { RADII, TONES, type ColorName } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export const SELECTED_TEXT_COLORS = { primary: 'onPrimary', dose: 'onDose' } as const;

export type CalendarTone = keyof typeof SELECTED_TEXT_COLORS;

export interface DayMarkerProps {
  shape: 'dot' | 'diamond';
  color: ColorName;
}

export interface DayMarking {
  /** Appended to the day's accessible name. */
  description: string;
  markers: readonly DayMarkerProps[];
  isHighlighted?: boolean;
}

interface DayCellProps {
  day: EpochDay;
  tone: CalendarTone;
  marking: DayMarking | undefined;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function DayMarker({ shape, color }: DayMarkerProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles[shape], { backgroundColor: colors[color] }]} />;
}

export function DayCell({
  day,
  tone,
  marking,
  isSelected,
  isDisabled,
  onPress,
}: DayCellProps): ReactNode {
  const { colors } = useTheme();
  const { formatDateWithWeekday } = useFormatter();
  const isToday = day === useToday();
  const { foreground, background } = TONES[tone];
  const selectedColor = isSelected ? SELECTED_TEXT_COLORS[tone] : undefined;
  const label = [formatDateWithWeekday(day), marking?.description, isSelected && 'selected']
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.target}>
      <View
        style={[
          styles.circle,
          isToday && { borderColor: colors[foreground] },
          marking?.isHighlighted && { backgroundColor: colors[background] },
          isSelected && { backgroundColor: colors[foreground] },
        ]}
      >
        <Text
          preset="label"
          maxScale={1.2}
          color={selectedColor ?? (marking?.isHighlighted ? foreground : 'text')}
        >
          {formatEpochDay(day, 'D')}
        </Text>
        <View style={styles.markers}>
          {marking?.markers.map(({ shape, color }) => (
            <DayMarker key={shape} shape={shape} color={selectedColor ?? color} />
          ))}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  markers: { position: 'absolute', bottom: 3, flexDirection: 'row', gap: 2 },
  dot: { width: 5, height: 5, borderRadius: RADII.pill },
  diamond: { width: 5, height: 5, transform: [{ rotate: '45deg' }] },
});
