import { ImportScreen } from '../features/import/ImportScreen';
import type { ImportRoute } from '../navigation/importRoutes';
import type { ModalScreens } from './modalScreens';

export const IMPORT_MODALS: Pick<ModalScreens, ImportRoute['name']> = {
  import: { Screen: ImportScreen, presentation: 'detail' },
};
