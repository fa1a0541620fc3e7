import type { ComponentType, ReactNode } from 'react';
import { DisclaimerScreen } from '../features/settings/DisclaimerScreen';
import { GoalEditor } from '../features/settings/GoalEditor';
import { HeightEditor } from '../features/settings/HeightEditor';
import { TagEditor } from '../features/settings/TagEditor';
import { TagManagerScreen } from '../features/settings/TagManagerScreen';
import { ChapterEditor } from '../features/timeline/ChapterEditor';
import { ChapterScreen } from '../features/timeline/ChapterScreen';
import { PhotoViewer } from '../features/timeline/PhotoViewer';
import { WeighInEditor } from '../features/weighIn/WeighInEditor';
import type { ModalName, ModalProps, ModalRoute } from '../navigation/routes';
import type { ModalPresentation } from '../navigation/useNavigation';
import { BACKUP_MODALS } from './backupModals';
import { DOSE_MODALS } from './doseModals';
import { HEALTH_MODALS } from './healthModals';
import { IMPORT_MODALS } from './importModals';
import { REMINDER_MODALS } from './reminderModals';
import { STORY_MODALS } from './storyModals';
import { WIDGET_MODALS } from './widgetModals';

export type ModalScreens = {
  [Name in ModalName]: { Screen: ComponentType<ModalProps<Name>>; presentation: ModalPresentation };
};

const MODAL_SCREENS: ModalScreens = {
  weighInEditor: { Screen: WeighInEditor, presentation: 'editor' },
  chapter: { Screen: ChapterScreen, presentation: 'detail' },
  chapterEditor: { Screen: ChapterEditor, presentation: 'editor' },
  photoViewer: { Screen: PhotoViewer, presentation: 'editor' },
  goalEditor: { Screen: GoalEditor, presentation: 'editor' },
  heightEditor: { Screen: HeightEditor, presentation: 'editor' },
  tagManager: { Screen: TagManagerScreen, presentation: 'detail' },
  tagEditor: { Screen: TagEditor, presentation: 'editor' },
  disclaimer: { Screen: DisclaimerScreen, presentation: 'detail' },
  ...BACKUP_MODALS,
  ...DOSE_MODALS,
  ...HEALTH_MODALS,
  ...IMPORT_MODALS,
  ...REMINDER_MODALS,
  ...STORY_MODALS,
  ...WIDGET_MODALS,
};

export function getModalPresentation(route: ModalRoute): ModalPresentation {
  return MODAL_SCREENS[route.name].presentation;
}

export function renderModalScreen(route: ModalRoute): ReactNode {
  // TypeScript cannot correlate `route.name` with `route`; the ModalScreens type guarantees it.
  const Screen = MODAL_SCREENS[route.name].Screen as ComponentType<ModalRoute>;
  return <Screen {...route} />;
}
