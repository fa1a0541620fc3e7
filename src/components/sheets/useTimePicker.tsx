import { useState, type ReactNode } from 'react';
import type { LocalTime } from '../../domain/dates/timestamp';
import { useRegion } from '../../services/useFormatter';
import { useServices } from '../../services/useServices';
import { Button } from '../Button';
import { Sheet } from './Sheet';
import { useSheet } from './SheetHost';

interface TimeSheetProps {
  initialTime: LocalTime;
  onClose: (time?: LocalTime) => void;
}

function TimeSheet({ initialTime, onClose }: TimeSheetProps): ReactNode {
  const { presentation, Component: SystemTimePicker } = useServices().timePicker;
  const { uses24HourClock } = useRegion();
  const [time, setTime] = useState(initialTime);
  const pickerProps = { time, uses24HourClock, onDismiss: () => onClose() };

  if (presentation === 'dialog') {
    return <SystemTimePicker {...pickerProps} onChangeTime={onClose} />;
  }
  return (
    <Sheet
      title="Time"
      onDismiss={onClose}
      footer={<Button label="Done" onPress={() => onClose(time)} />}
    >
      <SystemTimePicker {...pickerProps} onChangeTime={setTime} />
    </Sheet>
  );
}

export function useTimePicker(): (initialTime: LocalTime) => Promise<LocalTime | undefined> {
  const showSheet = useSheet();
  return (initialTime) =>
    showSheet<LocalTime>((closeSheet) => (
      <TimeSheet initialTime={initialTime} onClose={closeSheet} />
    ));
}
