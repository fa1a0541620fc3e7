import type { ReactNode } from 'react';
import { useCacheCleanup } from '../features/backup/useCacheCleanup';
import { usePhotoRematching } from '../features/backup/usePhotoRematching';
import { useAutomaticHealthSync } from '../features/health/useAutomaticHealthSync';
import { useReminderScheduling } from '../features/reminders/useReminderScheduling';
import { useReminderTaps } from '../features/reminders/useReminderTaps';
import { useDeepLinks } from '../features/widgets/useDeepLinks';
import { useWidgetUpdates } from '../features/widgets/useWidgetUpdates';

/** Runs with or without a profile, so that erasing the journal also clears the device. */
export function DeviceTasks(): ReactNode {
  useCacheCleanup();
  useReminderScheduling();
  useWidgetUpdates();
  return null;
}

/** Runs once onboarding is complete. */
export function JournalTasks(): ReactNode {
  useAutomaticHealthSync();
  useDeepLinks();
  usePhotoRematching();
  useReminderTaps();
  return null;
}
