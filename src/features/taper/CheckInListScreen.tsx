import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { ButtonRow } from '../../components/ButtonRow';
import { DatedRecordList } from '../../components/doses/DatedRecordList';
import { EmptyState } from '../../components/EmptyState';
import { IconBadge } from '../../components/IconBadge';
import { ModalHeader } from '../../components/ModalHeader';
import { Screen } from '../../components/Screen';
import { useMedicationRecords } from '../../database/useVisibleRecords';
import { getDailyLogDay } from '../../domain/doses/dayRecords';
import { CheckInRow } from './CheckInRow';
import { LogTaperDayButton } from './LogTaperDayButton';

export function CheckInListScreen(): ReactNode {
  const checkIns = useMedicationRecords('taperCheckIns');
  return (
    <Screen isScrollable={false} header={<ModalHeader title="All check-ins" />}>
      <DatedRecordList
        records={checkIns}
        getDay={getDailyLogDay}
        renderRecord={(checkIn) => <CheckInRow checkIn={checkIn} />}
        emptyState={
          <EmptyState
            illustration={<IconBadge icon={CalendarPlus} tone="dose" size={64} />}
            title="No check-ins yet"
            message="Each day you log is listed here."
          >
            <ButtonRow>
              <LogTaperDayButton />
            </ButtonRow>
          </EmptyState>
        }
      />
    </Screen>
  );
}
