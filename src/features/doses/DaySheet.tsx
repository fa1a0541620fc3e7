import Activity from 'lucide-react-native/icons/activity';
import Syringe from 'lucide-react-native/icons/syringe';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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
import { SPACING } from '../../theme/tokens';
import { LogButtons } from './LogButtons';

interface DaySheetProps {
  day: EpochDay;
  /** Receives the editor that the user chose, if any. */
  onClose: (route?: ModalRoute) => void;
}

function RowNote({ note }: { note: string }): ReactNode {
  return (
    note !== '' && (
      <Text preset="reflection" color="textMuted" numberOfLines={3} style={styles.note}>
        {note}
      </Text>
    )
  );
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
            <Fragment key={injection.id}>
              <ListRow
                icon={Syringe}
                tone="dose"
                title={injection.drug}
                value={formatter.formatDose(injection.doseMg)}
                subtitle={formatTimeAndSite(injection, formatter) || undefined}
                onPress={() => onClose({ name: 'injectionEditor', injectionId: injection.id })}
              />
              <RowNote note={injection.note} />
            </Fragment>
          ))}
          {log && (
            <ListRow
              icon={Activity}
              tone="notice"
              title="Side effects"
              subtitle={describeSymptoms(log.symptoms, tags).join('\n') || undefined}
              onPress={() => onClose({ name: 'sideEffectEditor', day })}
            />
          )}
          {log && <RowNote note={log.note} />}
        </ListGroup>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { marginBottom: SPACING.md },
});
