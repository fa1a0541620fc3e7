import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import type { DayMarking } from '../../components/calendar/DayCell';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useDatePicker } from '../../components/sheets/useDatePicker';
import { useMedicationRecords } from '../../database/useVisibleRecords';
import { findDailyLog } from '../../domain/doses/dayRecords';
import { useNavigation } from '../../navigation/useNavigation';
import { useToday } from '../../services/useToday';
import { CheckInRow } from './CheckInRow';

const ROW_COUNT = 4;
const CHECK_IN_MARKING: DayMarking = {
  description: 'checked in',
  markers: [{ shape: 'dot', color: 'dose' }],
};

export function RecentCheckIns({ canAdd }: { canAdd: boolean }): ReactNode {
  const { openModal } = useNavigation();
  const checkIns = useMedicationRecords('taperCheckIns');
  const today = useToday();
  const pickDate = useDatePicker();
  const recentCheckIns = checkIns.slice(-ROW_COUNT).reverse();
  const listAction = {
    label: 'See all',
    accessibilityLabel: 'See all check-ins',
    onPress: () => openModal({ name: 'taperCheckInList' }),
  };

  async function addCheckIn(): Promise<void> {
    const pickedDay = await pickDate({
      title: 'Which day?',
      tone: 'dose',
      maxDay: today,
      getDayMarking: (day) => findDailyLog(checkIns, day) && CHECK_IN_MARKING,
    });
    if (pickedDay !== undefined) {
      openModal({ name: 'taperCheckInEditor', day: pickedDay });
    }
  }

  if (checkIns.length === 0 && !canAdd) {
    return null;
  }
  return (
    <Section title="Check-ins" action={checkIns.length > ROW_COUNT ? listAction : undefined}>
      <ListGroup>
        {recentCheckIns.map((checkIn) => (
          <CheckInRow key={checkIn.id} needsMonth checkIn={checkIn} />
        ))}
        {canAdd && (
          <ListRow
            icon={CalendarPlus}
            tone="dose"
            title="Add an earlier day"
            onPress={addCheckIn}
          />
        )}
      </ListGroup>
    </Section>
  );
}
