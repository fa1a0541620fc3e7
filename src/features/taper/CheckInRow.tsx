import type { ReactNode } from 'react';
import { DatedRow } from '../../components/doses/DatedRow';
import { getDailyLogDay } from '../../domain/doses/dayRecords';
import type { TaperCheckIn } from '../../domain/records/taperCheckIn';
import { useNavigation } from '../../navigation/useNavigation';

interface CheckInRowProps {
  checkIn: TaperCheckIn;
  needsMonth?: boolean;
}

export function CheckInRow({ checkIn, needsMonth = false }: CheckInRowProps): ReactNode {
  const { openModal } = useNavigation();
  const day = getDailyLogDay(checkIn);
  return (
    <DatedRow
      day={day}
      needsMonth={needsMonth}
      title={`Weight ${checkIn.stability}`}
      value={`Hunger ${checkIn.hunger}`}
      note={checkIn.note}
      onPress={() => openModal({ name: 'taperCheckInEditor', day })}
    />
  );
}
