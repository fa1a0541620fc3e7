import { InjectionEditor } from '../features/doses/InjectionEditor';
import { TaperCheckInEditor } from '../features/taper/TaperCheckInEditor';
import type { DoseRoute } from '../navigation/doseRoutes';
import type { ModalScreens } from './modalScreens';

export const DOSE_MODALS: Pick<ModalScreens, DoseRoute['name']> = {
  injectionEditor: { Screen: InjectionEditor, presentation: 'editor' },
  taperCheckInEditor: { Screen: TaperCheckInEditor, presentation: 'editor' },
};
