import Check from 'lucide-react-native/icons/check';
import Merge from 'lucide-react-native/icons/merge';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ChoiceCard } from '../../components/ChoiceCard';
import { ModalHeader } from '../../components/ModalHeader';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { Section } from '../../components/Section';
import { useConfirmation } from '../../components/sheets/useConfirmation';
import { useExclusiveTask } from '../../components/useExclusiveTask';
import { useWrite } from '../../components/useWrite';
import { restoreBackup } from '../../database/operations/backupOperations';
import { useProfile, useRecords } from '../../database/useJournal';
import type { Backup } from '../../domain/backup/backupPayload';
import type { RestoreMode } from '../../domain/backup/computeRestoredJournal';
import { toEpochDay } from '../../domain/dates/epochDay';
import { getLocalTime } from '../../domain/dates/timestamp';
import { useFormatter } from '../../services/useFormatter';
import { useServices } from '../../services/useServices';
import { JournalSummaryCard } from './JournalSummaryCard';

const SUBMIT_LABELS: Record<RestoreMode, string> = {
  merge: 'Merge into my journal',
  replace: 'Replace my journal',
};

function ModeChoice({
  mode,
  onChange,
}: {
  mode: RestoreMode;
  onChange: (mode: RestoreMode) => void;
}): ReactNode {
  return (
    <Section title="How to restore it">
      <ChoiceCard
        icon={Merge}
        title="Merge"
        description="Keep what’s on this phone and add what’s missing."
        isSelected={mode === 'merge'}
        onPress={() => onChange('merge')}
      />
      <ChoiceCard
        icon={RefreshCw}
        tone="notice"
        title="Replace"
        description="Remove what’s on this phone and use only the backup."
        isSelected={mode === 'replace'}
        onPress={() => onChange('replace')}
      />
    </Section>
  );
}

interface RestorePreviewStepProps {
  backup: Backup;
  onRestored: () => void;
}

/** During onboarding there is no journal to merge with or to lose, so it asks no question. */
export function RestorePreviewStep({ backup, onRestored }: RestorePreviewStepProps): ReactNode {
  const { screenReader } = useServices();
  const { isOnboarded } = useProfile();
  const storedWeighInCount = useRecords('weighIns').length;
  const { formatCount, formatDateWithYear, formatTime } = useFormatter();
  const requestConfirmation = useConfirmation();
  const runWrite = useWrite('Couldn’t restore');
  const { isRunning, runTask } = useExclusiveTask();
  const [mode, setMode] = useState<RestoreMode>(isOnboarded ? 'merge' : 'replace');
  const dateText = formatDateWithYear(toEpochDay(backup.createdAt));

  function confirmReplacement(): Promise<boolean> {
    return requestConfirmation({
      title: 'Replace your journal?',
      message: `You have ${formatCount(storedWeighInCount, 'weigh-in')} on this phone. Anything that isn’t in the backup from ${dateText} will be removed for good.`,
      confirmLabel: 'Replace',
      variant: 'danger',
    });
  }

  async function submitRestore(): Promise<void> {
    if (isOnboarded && mode === 'replace' && !(await confirmReplacement())) {
      return;
    }
    if (await runWrite((transaction) => restoreBackup(transaction, backup, mode))) {
      screenReader.announceText('Backup restored');
      onRestored();
    }
  }

  return (
    <Screen
      header={<ModalHeader title="Restore" />}
      footer={
        <Button
          label={isOnboarded ? SUBMIT_LABELS[mode] : 'Restore my journal'}
          isBusy={isRunning}
          onPress={() => runTask(submitRestore)}
        />
      }
    >
      <ScreenHeading
        overline={`Made on ${dateText} at ${formatTime(getLocalTime(backup.createdAt))}`}
        title="Inside this backup"
      />
      <JournalSummaryCard journal={backup.journal} />
      {isOnboarded ? (
        <ModeChoice mode={mode} onChange={setMode} />
      ) : (
        <Notice
          icon={Check}
          tone="primary"
          title="Your settings come too"
          message="Your goal, units, tags and reminders come back with your entries."
        />
      )}
    </Screen>
  );
}
