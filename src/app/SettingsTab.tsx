import type { ReactNode } from 'react';
import { TaperRow } from '../components/doses/TaperRow';
import { BackupRow } from '../features/backup/BackupRow';
import { CsvExportRow } from '../features/backup/CsvExportRow';
import { EraseRow } from '../features/backup/EraseRow';
import { DoseIntervalRow } from '../features/doses/DoseIntervalRow';
import { HealthSyncRow } from '../features/health/HealthSyncRow';
import { ImportRow } from '../features/import/ImportRow';
import { NotificationBanner } from '../features/reminders/NotificationBanner';
import { RemindersRow } from '../features/reminders/RemindersRow';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { WidgetsRow } from '../features/widgets/WidgetsRow';

export function SettingsTab(): ReactNode {
  return (
    <SettingsScreen
      banner={<NotificationBanner />}
      journalRows={
        <>
          <RemindersRow />
          <WidgetsRow />
        </>
      }
      medicationRows={
        <>
          <DoseIntervalRow />
          <TaperRow />
        </>
      }
      dataRows={
        <>
          <BackupRow />
          <ImportRow />
          <HealthSyncRow />
          <CsvExportRow />
          <EraseRow />
        </>
      }
    />
  );
}
