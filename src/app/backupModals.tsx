import { RestoreScreen } from '../features/backup/RestoreScreen';
import { CoachScreen } from '../features/coach/CoachScreen';
import type { BackupRoute } from '../navigation/backupRoutes';
import type { ModalScreens } from './modalScreens';

export const BACKUP_MODALS: Pick<ModalScreens, BackupRoute['name']> = {
  restore: { Screen: RestoreScreen, presentation: 'detail' },
  coach: { Screen: CoachScreen, presentation: 'detail' },
};
