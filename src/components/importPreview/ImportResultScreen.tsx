import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, type ReactNode } from 'react';
import type { ImportedRecords } from '../../domain/import/importedRecords';
import { useFormatter } from '../../services/useFormatter';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { IconBadge } from '../IconBadge';
import { ModalHeader } from '../ModalHeader';
import { Screen } from '../Screen';
import { useExclusiveTask } from '../useExclusiveTask';
import { formatRecordCounts, formatRecordRange } from './describeRecords';
import { ImportChart } from './ImportChart';

interface ImportResultScreenProps {
  /** The result of importRecords. */
  records: ImportedRecords;
  /** Runs undoImport and leaves this screen. The button is busy until it resolves. */
  onUndo: () => Promise<unknown>;
  onDone: () => void;
  /** Source-specific content below the result. */
  children?: ReactNode;
}

export function ImportResultScreen({
  records,
  onUndo,
  onDone,
  children,
}: ImportResultScreenProps): ReactNode {
  const formatter = useFormatter();
  const { isRunning: isUndoing, runTask } = useExclusiveTask();
  const rangeText = useMemo(() => formatRecordRange(records, formatter), [formatter, records]);

  return (
    <Screen
      header={<ModalHeader title="Import" />}
      footer={<Button label="Done" isDisabled={isUndoing} onPress={onDone} />}
    >
      <EmptyState
        illustration={<IconBadge icon={Check} size={64} />}
        title={`${formatRecordCounts(records, formatter)} imported`}
        message={rangeText ?? 'Your journal already had everything.'}
      >
        <ImportChart weighIns={records.weighIns} />
        <Button
          label="Undo import"
          variant="neutral"
          icon={Undo2}
          isBusy={isUndoing}
          onPress={() => runTask(onUndo)}
        />
      </EmptyState>
      {children}
    </Screen>
  );
}
