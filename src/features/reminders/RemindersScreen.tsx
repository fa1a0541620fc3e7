import BellRing from 'lucide-react-native/icons/bell-ring';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconBadge } from '../../components/IconBadge';
import { ModalHeader } from '../../components/ModalHeader';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useProfile } from '../../database/useJournal';
import { useNavigation } from '../../navigation/useNavigation';
import { NotificationBanner } from './NotificationBanner';
import { ReminderCard } from './ReminderCard';
import { useReminders } from './useReminders';
import { useReminderScheduling } from './useReminderScheduling';

function AddReminderButton(): ReactNode {
  const { openModal } = useNavigation();
  return (
    <Button
      label="Add reminder"
      icon={Plus}
      onPress={() => openModal({ name: 'reminderEditor' })}
    />
  );
}

function NoReminders(): ReactNode {
  const occasionText = useProfile().glp1Mode ? 'weigh in, log a shot or check in' : 'weigh in';
  return (
    <EmptyState
      illustration={<IconBadge icon={BellRing} size={64} />}
      title="A nudge, when you want one"
      message={`Choose a time to ${occasionText}. On days you’ve already logged, it stays quiet.`}
    >
      <AddReminderButton />
    </EmptyState>
  );
}

/** Scheduling is idempotent, so this repeats the background task in order to see its result. */
function SchedulingFailureNotice(): ReactNode {
  const { hasFailed, retryScheduling } = useReminderScheduling();
  return (
    hasFailed && (
      <Notice
        icon={TriangleAlert}
        message="Your reminders are saved, but your phone couldn’t schedule them."
        action={{ label: 'Try again', onPress: retryScheduling }}
      />
    )
  );
}

export function RemindersScreen(): ReactNode {
  const reminders = useReminders();
  const isEmpty = reminders.length === 0;
  return (
    <Screen header={<ModalHeader title="Reminders" />} footer={!isEmpty && <AddReminderButton />}>
      <NotificationBanner />
      <SchedulingFailureNotice />
      {reminders.map((reminder) => (
        <ReminderCard key={reminder.id} reminder={reminder} />
      ))}
      {isEmpty ? (
        <NoReminders />
      ) : (
        <Text preset="detail" color="textMuted" align="center">
          Reminders skip days you’ve logged.
        </Text>
      )}
    </Screen>
  );
}
