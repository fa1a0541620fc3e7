import { HealthImportScreen } from '../features/health/HealthImportScreen';
import type { HealthRoute } from '../navigation/healthRoutes';
import type { ModalScreens } from './modalScreens';

export const HEALTH_MODALS: Pick<ModalScreens, HealthRoute['name']> = {
  healthImport: { Screen: HealthImportScreen, presentation: 'detail' },
};
