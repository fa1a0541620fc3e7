import Eye from 'lucide-react-native/icons/eye';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileX from 'lucide-react-native/icons/file-x';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconBadge } from '../../components/IconBadge';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ModalHeader } from '../../components/ModalHeader';
import { Notice } from '../../components/Notice';
import { SceneFan } from '../../components/photos/SceneFan';
import { Screen } from '../../components/Screen';
import type { ErrorText } from './describeRestoreError';

function RestoreIntroduction(): ReactNode {
  return (
    <>
      <EmptyState
        illustration={<SceneFan />}
        title="Continue your story"
        message="No backup file yet? On your old phone, open Settings, then Backup."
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

interface RestoreFileStepProps {
  /** Why the last picked file was refused. */
  errorText?: ErrorText;
  isPicking: boolean;
  onPickFile: () => void;
}

export function RestoreFileStep({
  errorText,
  isPicking,
  onPickFile,
}: RestoreFileStepProps): ReactNode {
  return (
    <Screen
      header={<ModalHeader title="Restore" />}
      footer={
        <Button
          label={errorText ? 'Choose another file' : 'Choose backup file'}
          isBusy={isPicking}
          onPress={onPickFile}
        />
      }
    >
      {errorText ? <FileError {...errorText} /> : <RestoreIntroduction />}
    </Screen>
  );
}
