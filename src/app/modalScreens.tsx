import type { ComponentType, ReactNode } from 'react';
import { BackupScreen } from '../features/backup/BackupScreen';
import { CsvExportScreen } from '../features/backup/CsvExportScreen';
import { EraseScreen } from '../features/backup/EraseScreen';
import { CoachScreen } from '../features/coach/CoachScreen';
import { CompareScreen } from '../features/compare/CompareScreen';
import { DoseIntervalEditor } from '../features/doses/DoseIntervalEditor';
import { InjectionEditor } from '../features/doses/InjectionEditor';
import { InjectionListScreen } from '../features/doses/InjectionListScreen';
import { SideEffectEditor } from '../features/doses/SideEffectEditor';
import { HealthImportScreen } from '../features/health/HealthImportScreen';
import { ImportScreen } from '../features/import/ImportScreen';
import { ReminderEditor } from '../features/reminders/ReminderEditor';
import { RemindersScreen } from '../features/reminders/RemindersScreen';
import { DisclaimerScreen } from '../features/settings/DisclaimerScreen';
import { GoalEditor } from '../features/settings/GoalEditor';
import { HeightEditor } from '../features/settings/HeightEditor';
import { TagEditor } from '../features/settings/TagEditor';
import { TagManagerScreen } from '../features/settings/TagManagerScreen';
import { ShareCardScreen } from '../features/shareCard/ShareCardScreen';
import { RecapScreen } from '../features/stories/recap/RecapScreen';
import { StoryScreen } from '../features/stories/StoryScreen';
import { CheckInListScreen } from '../features/taper/CheckInListScreen';
import { TaperCheckInEditor } from '../features/taper/TaperCheckInEditor';
import { TaperPlanEditor } from '../features/taper/TaperPlanEditor';
import { TaperScreen } from '../features/taper/TaperScreen';
import { ChapterEditor } from '../features/timeline/ChapterEditor';
import { ChapterScreen } from '../features/timeline/ChapterScreen';
import { PhotoViewer } from '../features/timeline/PhotoViewer';
import { WeighInEditor } from '../features/weighIn/WeighInEditor';
import { WidgetsHelpScreen } from '../features/widgets/WidgetsHelpScreen';
import type { ModalName, ModalProps, ModalRoute } from '../navigation/routes';
import type { ModalPresentation } from '../navigation/useNavigation';
import { RestoreModal } from './RestoreModal';

type ModalScreens = {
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
  injectionEditor: { Screen: InjectionEditor, presentation: 'editor' },
  injectionList: { Screen: InjectionListScreen, presentation: 'detail' },
  sideEffectEditor: { Screen: SideEffectEditor, presentation: 'editor' },
  doseIntervalEditor: { Screen: DoseIntervalEditor, presentation: 'editor' },
  taper: { Screen: TaperScreen, presentation: 'detail' },
  taperPlanEditor: { Screen: TaperPlanEditor, presentation: 'editor' },
  taperCheckInEditor: { Screen: TaperCheckInEditor, presentation: 'editor' },
  taperCheckInList: { Screen: CheckInListScreen, presentation: 'detail' },
  reminders: { Screen: RemindersScreen, presentation: 'detail' },
  reminderEditor: { Screen: ReminderEditor, presentation: 'editor' },
  story: { Screen: StoryScreen, presentation: 'editor' },
  recap: { Screen: RecapScreen, presentation: 'editor' },
  compare: { Screen: CompareScreen, presentation: 'editor' },
  shareCard: { Screen: ShareCardScreen, presentation: 'editor' },
  import: { Screen: ImportScreen, presentation: 'detail' },
  healthImport: { Screen: HealthImportScreen, presentation: 'detail' },
  backup: { Screen: BackupScreen, presentation: 'detail' },
  restore: { Screen: RestoreModal, presentation: 'detail' },
  csvExport: { Screen: CsvExportScreen, presentation: 'detail' },
  erase: { Screen: EraseScreen, presentation: 'detail' },
  coach: { Screen: CoachScreen, presentation: 'detail' },
  widgetsHelp: { Screen: WidgetsHelpScreen, presentation: 'detail' },
};

export function getModalPresentation(route: ModalRoute): ModalPresentation {
  return MODAL_SCREENS[route.name].presentation;
}

export function renderModalScreen(route: ModalRoute, key: number): ReactNode {
  // TypeScript cannot correlate `route.name` with `route`; the ModalScreens type guarantees it.
  const Screen = MODAL_SCREENS[route.name].Screen as ComponentType<ModalRoute>;
  return <Screen key={key} {...route} />;
}
