import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect, type ReactNode } from 'react';
import { HealthSourceRow } from '../../components/health/HealthSourceRow';
import { InfoCard } from '../../components/InfoCard';
import { ListGroup } from '../../components/ListGroup';
import { ModalHeader } from '../../components/ModalHeader';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { Section } from '../../components/Section';
import { useProfile } from '../../database/useJournal';
import type { Refusal } from '../../domain/import/refusals';
import { useServices } from '../../services/useServices';
import { FileSourceRow } from './FileSourceRow';

interface SourceStepProps {
  /** Why the last file could not be read. */
  refusal: Refusal | undefined;
  onChooseFile: () => void;
}

export function SourceStep({ refusal, onChooseFile }: SourceStepProps): ReactNode {
  const { screenReader } = useServices();
  const { glp1Mode } = useProfile();
  const appNames = `${glp1Mode ? 'Shotsy, ' : ''}Withings, Fitbit, Garmin, Renpho, MyFitnessPal`;
  useEffect(() => {
    if (refusal) {
      screenReader.announceText(refusal.title);
    }
  }, [refusal, screenReader]);

  return (
    <Screen header={<ModalHeader title="Import" />}>
      <ScreenHeading
        title="Bring your history"
        message="You’ll see a preview before anything is added. Nothing leaves this phone."
      />
      {refusal && <Notice icon={FileX} tone="danger" {...refusal} />}
      <ListGroup>
        <FileSourceRow onPress={onChooseFile} />
        <HealthSourceRow />
      </ListGroup>
      <Section title="Getting a file">
        <InfoCard
          icon={Smartphone}
          title="From another app"
          message={`Look for Export in its settings. CSV and JSON files from ${appNames} and many more work as they are. If you get a ZIP, unzip it first.`}
        />
        <InfoCard
          icon={FileSpreadsheet}
          title="From a spreadsheet"
          message="Save a copy as “CSV UTF-8”. A date column and a weight column are all it needs."
        />
      </Section>
    </Screen>
  );
}
