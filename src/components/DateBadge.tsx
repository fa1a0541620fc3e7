import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatEpochDay } from '../domain/dates/calendar';
import type { EpochDay } from '../domain/dates/epochDay';
import { Text } from './Text';

interface DateBadgeProps {
  day: EpochDay;
  /** Shows the month instead of the weekday. */
  showsMonth?: boolean;
}

/** The leading column of a dated list row. */
export function DateBadge({ day, showsMonth }: DateBadgeProps): ReactNode {
  return (
    <View style={styles.badge}>
      <Text preset="caption" color="textMuted" maxScale={1.25}>
        {formatEpochDay(day, showsMonth ? 'MMM' : 'ddd')}
      </Text>
      <Text preset="heading" maxScale={1.1}>
        {formatEpochDay(day, 'D')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 34, alignItems: 'center' },
});
