import type { DayRange, EpochDay } from '../domain/dates/epochDay';
import type { TagCategory } from '../domain/records/tag';
import type { CardSubject } from '../domain/shareCard/cardTypes';

export type TabKey = 'home' | 'timeline' | 'charts' | 'doses' | 'settings';

/** A route carries ids, never records. An omitted `day` is today. */
export type ModalRoute =
  | { name: 'weighInEditor'; weighInId?: string }
  | { name: 'chapter'; chapterId: string }
  | {
      name: 'chapterEditor';
      chapterId?: string;
      initialRange?: DayRange;
      focusesReflection?: boolean;
    }
  | { name: 'photoViewer'; photoKey: string }
  | { name: 'goalEditor'; isStartingMaintenance?: boolean }
  | { name: 'heightEditor' }
  | { name: 'tagManager' }
  | { name: 'tagEditor'; category: TagCategory; tagId?: string }
  | { name: 'disclaimer' }
  | { name: 'injectionEditor'; injectionId?: string; day?: EpochDay }
  | { name: 'injectionList' }
  | { name: 'sideEffectEditor'; day?: EpochDay }
  | { name: 'doseIntervalEditor' }
  | { name: 'taper' }
  | { name: 'taperPlanEditor'; planId?: string }
  | { name: 'taperCheckInEditor'; day?: EpochDay }
  | { name: 'taperCheckInList' }
  | { name: 'reminders' }
  | { name: 'reminderEditor'; reminderId?: string }
  | { name: 'story'; chapterId?: string }
  | { name: 'recap'; year: number }
  | { name: 'compare' }
  /** `subject` defaults to the latest weigh-in. */
  | { name: 'shareCard'; subject?: CardSubject }
  | { name: 'import'; opensFilePicker?: boolean }
  | { name: 'healthImport' }
  | { name: 'backup' }
  | { name: 'restore' }
  | { name: 'csvExport' }
  | { name: 'erase' }
  | { name: 'coach' }
  | { name: 'widgetsHelp' };

export type ModalName = ModalRoute['name'];

/** A modal screen receives its route as props. */
export type ModalProps<Name extends ModalName> = Extract<ModalRoute, { name: Name }>;
