import { BackupScreen } from '../features/backup/BackupScreen';
import { CsvExportScreen } from '../features/backup/CsvExportScreen';
import { EraseScreen } from '../features/backup/EraseScreen';
import { RestoreScreen } from '../features/backup/RestoreScreen';
import { CoachScreen } from '../features/coach/CoachScreen';
import type { BackupRoute } from '../navigation/backupRoutes';
import type { ModalScreens } from './modalScreens';

export const BACKUP_MODALS: Pick<ModalScreens, BackupRoute['name']> = {
  backup: { Screen: BackupScreen, presentation: 'detail' },
  restore: { Screen: RestoreScreen, presentation: 'detail' },
  csvExport: { Screen: CsvExportScreen, presentation: 'detail' },
  erase: { Screen: EraseScreen, presentation: 'detail' },
  coach: { Screen: CoachScreen, presentation: 'detail' },
};
