import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import type { ReminderDescription } from '../../domain/reminders/describeReminder';
import { SPACING } from '../../theme/tokens';

export function ScheduleSummary({ scheduleText, statusText }: ReminderDescription): ReactNode {
  return (
    <View style={styles.row}>
      {[scheduleText, statusText].map((text) => (
        <Text key={text} preset="detail" color="textMuted" style={styles.text}>
          {text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  text: { flexShrink: 1 },
});
