import type { LucideIcon } from 'lucide-react-native';
import Scale from 'lucide-react-native/icons/scale';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReminderKind } from '../../domain/records/reminder';
import type { ModalRoute } from '../../navigation/routes';
import type { LocalNotification } from '../../services/Notifications';

interface ReminderKindDetails {
  label: string;
  icon: LucideIcon;
  tone: 'primary' | 'dose';
  /** Visible on the lock screen, so it names no drug, dose or weight. */
  notificationText: Pick<LocalNotification, 'title' | 'body'>;
  editorRoute: ModalRoute;
}

export const DETAILS_BY_KIND: Record<ReminderKind, ReminderKindDetails> = {
  weighIn: {
    label: 'Weigh-in',
    icon: Scale,
    tone: 'primary',
    notificationText: { title: 'Time to weigh in', body: 'Tap to add today’s entry.' },
    editorRoute: { name: 'weighInEditor' },
  },
  shot: {
    label: 'Shot',
    icon: Syringe,
    tone: 'dose',
    notificationText: { title: 'Your shot reminder', body: 'Tap to log it in your journal.' },
    editorRoute: { name: 'injectionEditor' },
  },
  taper: {
    label: 'Taper check-in',
    icon: Sunrise,
    tone: 'dose',
    notificationText: { title: 'Time to check in', body: 'Tap to note how today is going.' },
    editorRoute: { name: 'taperCheckInEditor' },
  },
};
