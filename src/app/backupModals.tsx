import type { ReactNode } from 'react';
import { BackupScreen } from '../features/backup/BackupScreen';
import { CsvExportScreen } from '../features/backup/CsvExportScreen';
import { EraseScreen } from '../features/backup/EraseScreen';
import { RestoreScreen } from '../features/backup/RestoreScreen';
import { CoachScreen } from '../features/coach/CoachScreen';
import { HealthPermissionRow } from '../features/health/HealthPermissionRow';
import { NotificationBanner } from '../features/reminders/NotificationBanner';
import type { BackupRoute } from '../navigation/backupRoutes';
import type { ModalScreens } from './modalScreens';

function RestoreModal(): ReactNode {
  return (
    <RestoreScreen
      notificationBanner={<NotificationBanner />}
      healthPermissionRow={<HealthPermissionRow />}
    />
  );
}

export const BACKUP_MODALS: Pick<ModalScreens, BackupRoute['name']> = {
  backup: { Screen: BackupScreen, presentation: 'detail' },
  restore: { Screen: RestoreModal, presentation: 'detail' },
  csvExport: { Screen: CsvExportScreen, presentation: 'detail' },
  erase: { Screen: EraseScreen, presentation: 'detail' },
  coach: { Screen: CoachScreen, presentation: 'detail' },
};
