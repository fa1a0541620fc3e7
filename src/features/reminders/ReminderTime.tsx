import type { ReactNode } from 'react';
import { Quantity } from '../../components/Quantity';
import type { LocalTime } from '../../domain/dates/timestamp';
import { useFormatter } from '../../services/useFormatter';
import type { ColorName } from '../../theme/tokens';

interface ReminderTimeProps {
  time: LocalTime;
  preset: 'display' | 'title';
  color?: ColorName;
}

/** Serif digits, with a smaller AM or PM on a 12-hour clock. */
export function ReminderTime({ time, ...textProps }: ReminderTimeProps): ReactNode {
  const [digits = time, dayPeriod] = useFormatter().formatTime(time).split(' ');
  return <Quantity parts={[{ value: digits, unit: dayPeriod }]} {...textProps} />;
}
