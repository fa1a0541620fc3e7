import Activity from 'lucide-react-native/icons/activity';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';
import { useMedicationRecords, useVisibleTags } from '../../database/useVisibleRecords';
import type { EpochDay } from '../../domain/dates/epochDay';
import { findDailyLog, getInjectionsOnDay } from '../../domain/doses/dayRecords';
import { formatTimeAndSite } from '../../domain/doses/doseText';
import { describeSymptoms } from '../../domain/doses/symptoms';
import type { ModalRoute } from '../../navigation/routes';
import { useFormatter } from '../../services/useFormatter';
import { LogButtons } from './LogButtons';

interface DaySheetProps {
  day: EpochDay;
  /** Receives the editor that the user chose, if any. */
  onClose: (route?: ModalRoute) => void;
}

function formatSubtitle(lines: string[], note: string): string | undefined {
  return [...lines, note && `“${note}”`].filter(Boolean).join('\n') || undefined;
}

export function DaySheet({ day, onClose }: DaySheetProps): ReactNode {
  const formatter = useFormatter();
  const tags = useVisibleTags();
  const injections = getInjectionsOnDay(useMedicationRecords('injections'), day);
  const log = findDailyLog(useMedicationRecords('sideEffectLogs'), day);

  return (
    <Sheet
      title={formatter.formatDateWithWeekday(day)}
      onDismiss={onClose}
      footer={<LogButtons day={day} onOpenEditor={onClose} />}
    >
      {injections.length === 0 && !log ? (
        <Text color="textMuted">Nothing is logged for this day.</Text>
      ) : (
        <ListGroup>
          {injections.map((injection) => (
            <ListRow
              key={injection.id}
              icon={Syringe}
              tone="dose"
              title={injection.drug}
              value={formatter.formatDose(injection.doseMg)}
              subtitle={formatSubtitle([formatTimeAndSite(injection, formatter)], injection.note)}
              onPress={() => onClose({ name: 'injectionEditor', injectionId: injection.id })}
            />
          ))}
          {log && (
            <ListRow
              icon={Activity}
              tone="notice"
              title="Side effects"
              subtitle={formatSubtitle(describeSymptoms(log.symptoms, tags), log.note)}
              onPress={() => onClose({ name: 'sideEffectEditor', day })}
            />
          )}
        </ListGroup>
      )}
    </Sheet>
  );
}
