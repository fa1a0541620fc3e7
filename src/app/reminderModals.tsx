import { ReminderEditor } from '../features/reminders/ReminderEditor';
import { RemindersScreen } from '../features/reminders/RemindersScreen';
import type { ReminderRoute } from '../navigation/reminderRoutes';
import type { ModalScreens } from './modalScreens';

export const REMINDER_MODALS: Pick<ModalScreens, ReminderRoute['name']> = {
  reminders: { Screen: RemindersScreen, presentation: 'detail' },
  reminderEditor: { Screen: ReminderEditor, presentation: 'editor' },
};
