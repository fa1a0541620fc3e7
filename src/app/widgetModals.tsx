import { WidgetsHelpScreen } from '../features/widgets/WidgetsHelpScreen';
import type { WidgetRoute } from '../navigation/widgetRoutes';
import type { ModalScreens } from './modalScreens';

export const WIDGET_MODALS: Pick<ModalScreens, WidgetRoute['name']> = {
  widgetsHelp: { Screen: WidgetsHelpScreen, presentation: 'detail' },
};
