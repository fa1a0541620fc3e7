import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useMemo, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ImportSummary } from '../../components/importPreview/ImportSummary';
import { OmissionRow } from '../../components/importPreview/OmissionRow';
import { ListGroup } from '../../components/ListGroup';
import { ModalHeader } from '../../components/ModalHeader';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useDatabase } from '../../database/useJournal';
import type { HealthChanges } from '../../domain/health/healthChanges';
import { planWeighInSync } from '../../domain/health/planWeighInSync';
import { useFormatter } from '../../services/useFormatter';
import { useServices } from '../../services/useServices';
import { HealthDataRows } from './HealthDataRows';

export interface ImportControls {
  isImporting: boolean;
  onImport: (changes: HealthChanges) => void;
}

interface HealthPreviewScreenProps extends ImportControls {
  changes: HealthChanges;
}

export function HealthPreviewScreen({
  changes,
  isImporting,
  onImport,
}: HealthPreviewScreenProps): ReactNode {
  const { displayName } = useServices().healthStore;
  const database = useDatabase();
  const { formatCount } = useFormatter();
  const { invalidCount } = changes;
  const { records, userDeletedCount } = useMemo(() => {
    const plan = planWeighInSync(database.getJournal(), changes);
    const duplicateCount =
      changes.weighIns.length - plan.newWeighIns.length - plan.userDeletedCount;
    return { ...plan, records: { weighIns: plan.newWeighIns, injections: [], duplicateCount } };
  }, [changes, database]);
  const newCount = records.weighIns.length;
  const label = newCount > 0 ? `Import ${formatCount(newCount, 'weigh-in')}` : 'Turn on sync';

  return (
    <Screen
      header={<ModalHeader title="Import" />}
      footer={<Button label={label} isBusy={isImporting} onPress={() => onImport(changes)} />}
    >
      <ImportSummary sourceName={displayName} records={records} />
      <Section title="What could be read">
        <HealthDataRows weighIns={changes.weighIns} heartRateDayCount={changes.heartRates.length} />
      </Section>
      {invalidCount + userDeletedCount > 0 && (
        <Section title="Will be left out">
          <ListGroup>
            {invalidCount > 0 && (
              <OmissionRow
                icon={CircleAlert}
                color="danger"
                title={formatCount(invalidCount, 'reading')}
                message="The weight or the date can’t be right."
              />
            )}
            {userDeletedCount > 0 && (
              <OmissionRow
                icon={Trash2}
                title={formatCount(userDeletedCount, 'weigh-in')}
                message="Deleted from your journal earlier."
              />
            )}
          </ListGroup>
        </Section>
      )}
    </Screen>
  );
}
