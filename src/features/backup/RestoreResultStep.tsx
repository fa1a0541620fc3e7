import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { useHealthPermission } from '../../components/health/useHealthPermission';
import { ListGroup } from '../../components/ListGroup';
import { ModalHeader } from '../../components/ModalHeader';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { useJournal } from '../../database/useJournal';
import { useNavigation } from '../../navigation/useNavigation';
import { JournalSummaryCard } from './JournalSummaryCard';
import { PhotoMatchNotice } from './PhotoMatchNotice';

/** What other features contribute. Permissions do not move to a new phone with the journal. */
export interface PermissionSlots {
  notificationBanner: ReactNode;
  healthPermissionRow: ReactNode;
}

export function RestoreResultStep({
  notificationBanner,
  healthPermissionRow,
}: PermissionSlots): ReactNode {
  const journal = useJournal();
  const { selectTab } = useNavigation();
  const { permission: healthPermission } = useHealthPermission();
  const hasPhotos = journal.weighIns.some(({ photos }) => photos.length > 0);
  const hasReminders = journal.reminders.some(({ enabled }) => enabled);
  const needsHealthPermission =
    journal.healthSyncStates[0]?.isEnabled && healthPermission === 'undetermined';

  return (
    <Screen
      header={<ModalHeader title="Restore" />}
      footer={<Button label="Open my journal" onPress={() => selectTab('home')} />}
    >
      <ScreenHeading title="Backup restored" message="Here’s your journal now." />
      <JournalSummaryCard journal={journal} />
      {hasPhotos && <PhotoMatchNotice />}
      {hasReminders && notificationBanner}
      {needsHealthPermission && <ListGroup>{healthPermissionRow}</ListGroup>}
    </Screen>
  );
}
