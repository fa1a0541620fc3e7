import Eye from 'lucide-react-native/icons/eye';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileX from 'lucide-react-native/icons/file-x';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconBadge } from '../../components/IconBadge';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ModalHeader } from '../../components/ModalHeader';
import { Notice } from '../../components/Notice';
import { SceneFan } from '../../components/photos/SceneFan';
import { Screen } from '../../components/Screen';
import { useExclusiveTask } from '../../components/useExclusiveTask';
import { useServices } from '../../services/useServices';
import { pickBackupFile, type PickedBackupFile } from './backupFiles';
import { describeRestoreError, type ErrorText } from './describeRestoreError';

function RestoreIntroduction(): ReactNode {
  return (
    <>
      <EmptyState
        illustration={<SceneFan />}
        title="Pick up where you left off"
        message="On your old phone, open Settings, then Backup, and send the file here."
      />
      <ListGroup>
        <ListRow icon={FileLock} title="Choose the file" subtitle="Its name ends in .wjbackup" />
        <ListRow icon={KeyRound} title="Enter its passphrase" subtitle="The one you chose for it" />
        <ListRow
          icon={Eye}
          title="See what’s inside"
          subtitle="Nothing changes until you confirm"
        />
      </ListGroup>
    </>
  );
}

function FileError({ title, message }: ErrorText): ReactNode {
  return (
    <>
      <EmptyState
        illustration={<IconBadge icon={FileX} tone="notice" size={64} />}
        title={title}
        message={message}
      />
      <Notice icon={ShieldCheck} tone="primary" message="Your journal hasn’t been changed." />
    </>
  );
}

export function RestoreFileStep({
  onPicked,
}: {
  onPicked: (file: PickedBackupFile) => void;
}): ReactNode {
  const { fileStore, screenReader } = useServices();
  const { isRunning, runTask } = useExclusiveTask();
  const [errorText, setErrorText] = useState<ErrorText>();

  async function pickFile(): Promise<void> {
    try {
      const file = await pickBackupFile(fileStore);
      if (file) {
        onPicked(file);
      }
    } catch (error) {
      const text = describeRestoreError(error);
      screenReader.announceText(text.title);
      setErrorText(text);
    }
  }

  return (
    <Screen
      header={<ModalHeader title="Restore" />}
      footer={
        <Button
          label={errorText ? 'Choose another file' : 'Choose backup file'}
          isBusy={isRunning}
          onPress={() => runTask(pickFile)}
        />
      }
    >
      {errorText ? <FileError {...errorText} /> : <RestoreIntroduction />}
    </Screen>
  );
}
