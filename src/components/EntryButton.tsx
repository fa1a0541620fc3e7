import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateBadge } from './DateBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { EpochDay } from '../domain/dates/epochDay';
import { useFormatter } from '../services/useFormatter';
import { SPACING } from '../theme/tokens';

interface EntryButtonProps {
  day: EpochDay;
  needsMonth: boolean;
  /** The accessible description of `children`. */
  description: string;
  note: string;
  onPress: () => void;
  children: ReactNode;
}

/** A dated list row. */
export function EntryButton({
  day,
  needsMonth,
  description,
  note,
  onPress,
  children,
}: EntryButtonProps): ReactNode {
  const { formatDateWithWeekday } = useFormatter();
  return (
    <Touchable
      aria-label={[formatDateWithWeekday(day), description, note].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.button}
    >
      <DateBadge day={day} showsMonth={needsMonth} />
      <View style={styles.details}>
        {children}
        {note !== '' && (
          <Text preset="detail" color="textMuted" numberOfLines={2}>
            {note}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  details: { flex: 1, gap: SPACING.xs },
});
