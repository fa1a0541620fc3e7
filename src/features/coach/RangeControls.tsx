import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { ChipButton, ChipRow } from '../../components/Chip';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useDatePicker } from '../../components/sheets/useDatePicker';
import { PRESET_OPTIONS } from '../../domain/charts/viewport';
import type { DayRange } from '../../domain/dates/epochDay';
import { useFormatter } from '../../services/useFormatter';
import type { RangeChoice } from './useCoachSummary';

interface RangeControlsProps {
  choice: RangeChoice;
  /** The days that `choice` resolves to. */
  range: DayRange;
  bounds: DayRange;
  onChange: (choice: RangeChoice) => void;
}

/** Choosing a date beyond the other end of the range moves that end too. */
export function RangeControls({ choice, range, bounds, onChange }: RangeControlsProps): ReactNode {
  const pickDate = useDatePicker();
  const { formatDate } = useFormatter();
  const limits = { minDay: bounds.startDay, maxDay: bounds.endDay };

  async function changeStartDay(): Promise<void> {
    const startDay = await pickDate({ title: 'From', selectedDay: range.startDay, ...limits });
    if (startDay !== undefined) {
      onChange({ startDay, endDay: Math.max(startDay, range.endDay) });
    }
  }

  async function changeEndDay(): Promise<void> {
    const endDay = await pickDate({ title: 'To', selectedDay: range.endDay, ...limits });
    if (endDay !== undefined) {
      onChange({ startDay: Math.min(range.startDay, endDay), endDay });
    }
  }

  return (
    <>
      <SegmentedControl
        label="Date range"
        options={PRESET_OPTIONS}
        value={choice}
        onChange={onChange}
      />
      <ChipRow>
        <ChipButton
          icon={Calendar}
          label={`From ${formatDate(range.startDay)}`}
          onPress={changeStartDay}
        />
        <ChipButton
          icon={Calendar}
          label={`To ${formatDate(range.endDay)}`}
          onPress={changeEndDay}
        />
      </ChipRow>
    </>
  );
}
