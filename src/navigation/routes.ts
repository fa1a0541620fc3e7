import type { DayRange } from '../domain/dates/epochDay';
import type { TagCategory } from '../domain/records/tag';
import type { BackupRoute } from './backupRoutes';
import type { DoseRoute } from './doseRoutes';
import type { HealthRoute } from './healthRoutes';
import type { ImportRoute } from './importRoutes';
import type { ReminderRoute } from './reminderRoutes';
import type { StoryRoute } from './storyRoutes';
import type { WidgetRoute } from './widgetRoutes';

export type TabKey = 'home' | 'timeline' | 'charts' | 'doses' | 'settings';

/** A route carries ids, never records, so its screen always shows the stored data. */
export type ModalRoute =
  | { name: 'weighInEditor'; weighInId?: string }
  | { name: 'chapter'; chapterId: string }
  | { name: 'chapterEditor'; chapterId?: string; initialRange?: DayRange }
  | { name: 'photoViewer'; photoKey: string }
  | { name: 'goalEditor'; isStartingMaintenance?: boolean }
  | { name: 'heightEditor' }
  | { name: 'tagManager' }
  | { name: 'tagEditor'; category: TagCategory; tagId?: string }
  | { name: 'disclaimer' }
  | BackupRoute
  | DoseRoute
  | HealthRoute
  | ImportRoute
  | ReminderRoute
  | StoryRoute
  | WidgetRoute;

export type ModalName = ModalRoute['name'];

/** A modal screen receives its route as props. */
export type ModalProps<Name extends ModalName> = Extract<ModalRoute, { name: Name }>;
