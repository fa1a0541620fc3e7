import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SwitchIndicator } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useWrite } from '../../components/useWrite';
import { saveReminder } from '../../database/operations/reminderOperations';
import type { Reminder } from '../../domain/records/reminder';
import { useNavigation } from '../../navigation/useNavigation';
import { useFormatter } from '../../services/useFormatter';
import { SPACING } from '../../theme/tokens';
import { DETAILS_BY_KIND } from './reminderKinds';
import { ReminderTime } from './ReminderTime';
import { ScheduleSummary } from './ScheduleSummary';
import { useReminderDescription } from './useReminders';

export function ReminderCard({ reminder }: { reminder: Reminder }): ReactNode {
  const { formatTime } = useFormatter();
  const { openModal } = useNavigation();
  const runWrite = useWrite();
  const { scheduleText, statusText } = useReminderDescription(reminder);
  const { id, kind, time, enabled } = reminder;
  const { label, icon, tone } = DETAILS_BY_KIND[kind];
  const accentColor = enabled ? tone : 'textMuted';
  const stateText = enabled ? statusText : 'Off';

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[label, formatTime(time), scheduleText, stateText].join(', ')}
        onPress={() => openModal({ name: 'reminderEditor', reminderId: id })}
        style={styles.summary}
      >
        <View style={styles.kind}>
          <Icon icon={icon} color={accentColor} size={16} />
          <Text preset="label" color={accentColor} maxScale={1.4}>
            {label}
          </Text>
        </View>
        <ReminderTime time={time} preset="title" color={enabled ? 'text' : 'textMuted'} />
        <ScheduleSummary scheduleText={scheduleText} statusText={stateText} />
      </Touchable>
      <Touchable
        role="switch"
        aria-checked={enabled}
        aria-label={`${label} reminder at ${formatTime(time)}`}
        onPress={() =>
          runWrite((transaction) => saveReminder(transaction, { ...reminder, enabled: !enabled }))
        }
        style={styles.switch}
      >
        <SwitchIndicator isOn={enabled} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  summary: { gap: 2, padding: SPACING.lg },
  kind: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  switch: { position: 'absolute', top: 0, right: 0, padding: SPACING.lg },
});
