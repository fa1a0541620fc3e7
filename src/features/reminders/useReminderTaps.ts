import { useEffect, useEffectEvent } from 'react';
import { useProfile } from '../../database/useJournal';
import { parseOccurrenceKind } from '../../domain/reminders/reminderOccurrences';
import { getVisibleKinds } from '../../domain/reminders/visibleReminders';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/useServices';
import { DETAILS_BY_KIND } from './reminderKinds';

/** Opens the editor of each tapped notification. */
export function useReminderTaps(): void {
  const { notifications } = useServices();
  const { glp1Mode } = useProfile();
  const { openModal } = useNavigation();

  const openEditor = useEffectEvent((notificationId: string) => {
    const kind = parseOccurrenceKind(notificationId);
    if (kind && getVisibleKinds(glp1Mode).includes(kind)) {
      openModal(DETAILS_BY_KIND[kind].editorRoute);
    }
  });
  useEffect(() => notifications.subscribeToTaps((id) => openEditor(id)), [notifications]);
}
