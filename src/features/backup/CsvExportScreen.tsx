import Activity from 'lucide-react-native/icons/activity';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Scale from 'lucide-react-native/icons/scale';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { AddWeighInButton } from '../../components/AddWeighInButton';
import { EmptyState } from '../../components/EmptyState';
import { IconBadge } from '../../components/IconBadge';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ModalHeader } from '../../components/ModalHeader';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { useToast } from '../../components/ToastHost';
import { useRecords } from '../../database/useJournal';
import { useMedicationRecords, useVisibleTags } from '../../database/useVisibleRecords';
import { toLocalDate } from '../../domain/dates/epochDay';
import {
  CSV_MIME_TYPE,
  formatJournalCsv,
  type CsvRecords,
} from '../../domain/export/formatJournalCsv';
import { useCurrentModal } from '../../navigation/useNavigation';
import type { CachedFile } from '../../services/FileStore';
import { useFormatter } from '../../services/useFormatter';
import { useServices } from '../../services/useServices';
import { useToday } from '../../services/useToday';
import { ExportButtons } from './ExportButtons';
import { formatFileName } from './formatFileName';

const RECORD_ROWS = [
  { name: 'weighIns', title: 'Weigh-ins', icon: Scale, tone: 'primary' },
  { name: 'injections', title: 'Shots', icon: Syringe, tone: 'dose' },
  { name: 'sideEffectLogs', title: 'Side effects', icon: Activity, tone: 'dose' },
  { name: 'taperCheckIns', title: 'Taper check-ins', icon: Sunrise, tone: 'dose' },
] as const;

function useCsvRecords(): CsvRecords {
  return {
    weighIns: useRecords('weighIns'),
    injections: useMedicationRecords('injections'),
    sideEffectLogs: useMedicationRecords('sideEffectLogs'),
    taperCheckIns: useMedicationRecords('taperCheckIns'),
    tags: useVisibleTags(),
  };
}

function EmptyExportScreen(): ReactNode {
  return (
    <Screen header={<ModalHeader title="Export CSV" />}>
      <EmptyState
        illustration={<IconBadge icon={FileSpreadsheet} size={64} />}
        title="Nothing to export yet"
        message="Log a weigh-in, and you can take your entries to any spreadsheet."
      >
        <AddWeighInButton />
      </EmptyState>
    </Screen>
  );
}

export function CsvExportScreen(): ReactNode {
  const { fileStore } = useServices();
  const { formatInteger } = useFormatter();
  const { closeModal } = useCurrentModal();
  const showToast = useToast();
  const fileName = `weight-journal-${toLocalDate(useToday())}.csv`;
  const records = useCsvRecords();
  const rows = RECORD_ROWS.filter(({ name }) => records[name].length > 0);
  if (rows.length === 0) {
    return <EmptyExportScreen />;
  }

  function writeCsvFile(): Promise<CachedFile> {
    const bytes = new TextEncoder().encode(formatJournalCsv(records));
    return fileStore.writeCacheFile({ name: fileName, mimeType: CSV_MIME_TYPE, bytes });
  }

  function completeExport(): void {
    showToast('CSV exported');
    closeModal();
  }

  return (
    <Screen
      header={<ModalHeader title="Export CSV" />}
      footer={<ExportButtons getFile={writeCsvFile} onCompleted={completeExport} />}
    >
      <ScreenHeading
        overline={formatFileName(fileName)}
        title="Your data, to keep"
        message="One row for each entry, with its date, time and note. It opens in any spreadsheet."
      />
      <ListGroup>
        {rows.map(({ name, ...rowProps }) => (
          <ListRow key={name} value={formatInteger(records[name].length)} {...rowProps} />
        ))}
      </ListGroup>
      <Notice
        icon={LockOpen}
        title="Not encrypted, and not a backup"
        message="Anyone with the file can read it. It leaves out chapters, photos and settings."
      />
    </Screen>
  );
}
