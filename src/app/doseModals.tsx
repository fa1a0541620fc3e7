import { DoseIntervalEditor } from '../features/doses/DoseIntervalEditor';
import { InjectionEditor } from '../features/doses/InjectionEditor';
import { InjectionListScreen } from '../features/doses/InjectionListScreen';
import { SideEffectEditor } from '../features/doses/SideEffectEditor';
import { CheckInListScreen } from '../features/taper/CheckInListScreen';
import { TaperCheckInEditor } from '../features/taper/TaperCheckInEditor';
import { TaperPlanEditor } from '../features/taper/TaperPlanEditor';
import { TaperScreen } from '../features/taper/TaperScreen';
import type { DoseRoute } from '../navigation/doseRoutes';
import type { ModalScreens } from './modalScreens';

export const DOSE_MODALS: Pick<ModalScreens, DoseRoute['name']> = {
  injectionEditor: { Screen: InjectionEditor, presentation: 'editor' },
  injectionList: { Screen: InjectionListScreen, presentation: 'detail' },
  sideEffectEditor: { Screen: SideEffectEditor, presentation: 'editor' },
  doseIntervalEditor: { Screen: DoseIntervalEditor, presentation: 'editor' },
  taper: { Screen: TaperScreen, presentation: 'detail' },
  taperPlanEditor: { Screen: TaperPlanEditor, presentation: 'editor' },
  taperCheckInEditor: { Screen: TaperCheckInEditor, presentation: 'editor' },
  taperCheckInList: { Screen: CheckInListScreen, presentation: 'detail' },
};
