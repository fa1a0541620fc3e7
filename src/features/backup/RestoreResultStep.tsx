import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ModalHeader } from '../../components/ModalHeader';
import { Screen } from '../../components/Screen';
import { useJournal } from '../../database/useJournal';
import { useNavigation } from '../../navigation/useNavigation';
import { Headline } from './Headline';
import { JournalSummaryCard } from './JournalSummaryCard';
import { PhotoMatchNotice } from './PhotoMatchNotice';

export function RestoreResultStep(): ReactNode {
  const journal = useJournal();
  const { selectTab } = useNavigation();
  const hasPhotos = journal.weighIns.some(({ photos }) => photos.length > 0);

  return (
    <Screen
      header={<ModalHeader title="Restore" />}
      footer={<Button label="Open my journal" onPress={() => selectTab('home')} />}
    >
      <Headline title="Your journal is back" message="Here’s what it holds now." />
      <JournalSummaryCard journal={journal} />
      {hasPhotos && <PhotoMatchNotice />}
    </Screen>
  );
}
