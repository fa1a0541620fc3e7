import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import type { FieldProps } from '../../components/form/useForm';
import { useTimePicker } from '../../components/sheets/useTimePicker';
import { Touchable } from '../../components/Touchable';
import type { LocalTime } from '../../domain/dates/timestamp';
import { useFormatter } from '../../services/useFormatter';
import { SPACING } from '../../theme/tokens';
import { ReminderTime } from './ReminderTime';

export function TimeCard({ value, onChange }: FieldProps<LocalTime>): ReactNode {
  const { formatTime } = useFormatter();
  const pickTime = useTimePicker();

  async function changeTime(): Promise<void> {
    onChange((await pickTime(value)) ?? value);
  }
  return (
    <Touchable aria-label={`Change time, ${formatTime(value)}`} onPress={changeTime}>
      <Card style={styles.card}>
        <ReminderTime time={value} preset="display" />
        <Chip icon={Clock} label="Change time" size="large" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.sm },
});
