import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useCallback, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconBadge } from '../../components/IconBadge';
import { useDatabase } from '../../database/useJournal';
import { useDeviceQuery } from '../../services/useDeviceQuery';
import { useFormatter } from '../../services/useFormatter';
import { useServices } from '../../services/useServices';
import { useTheme } from '../../theme/useTheme';
import { HealthPreviewScreen, type ImportControls } from './HealthPreviewScreen';
import { HealthScreen } from './HealthScreen';
import { NothingFoundScreen } from './NothingFoundScreen';
import { readHealthChanges } from './readHealthChanges';

interface FirstReadScreenProps extends ImportControls {
  onRetry: () => void;
}

/** Reads the whole health store, and again after a return from its permission settings. */
export function FirstReadScreen({
  onRetry,
  isImporting,
  onImport,
}: FirstReadScreenProps): ReactNode {
  const services = useServices();
  const database = useDatabase();
  const { colors } = useTheme();
  const { formatCount } = useFormatter();
  const [sampleCount, setSampleCount] = useState(0);
  const readChanges = useCallback(() => {
    let readCount = 0;
    return readHealthChanges(services, database.getJournal(), (pageSampleCount) => {
      readCount += pageSampleCount;
      setSampleCount(readCount);
    });
  }, [database, services]);
  const { value: changes, hasFailed } = useDeviceQuery(readChanges);

  if (hasFailed) {
    return (
      <HealthScreen footer={<Button label="Try again" onPress={onRetry} />}>
        <EmptyState
          illustration={<IconBadge icon={CircleAlert} tone="notice" size={64} />}
          title={`Couldn’t read ${services.healthStore.displayName}`}
          message="Nothing was changed, and your journal is safe. Try again, and keep the app open while it reads."
        />
      </HealthScreen>
    );
  }
  if (!changes) {
    return (
      <HealthScreen>
        <EmptyState
          illustration={
            <ActivityIndicator
              aria-label="Reading"
              size="large"
              color={colors.primary}
              style={styles.spinner}
            />
          }
          title="Reading your history"
          message={
            sampleCount > 0
              ? `${formatCount(sampleCount, 'reading')} so far`
              : 'You’ll see a preview first.'
          }
        />
      </HealthScreen>
    );
  }
  if (changes.weighIns.length === 0) {
    return <NothingFoundScreen isEnabling={isImporting} onEnableSync={() => onImport(changes)} />;
  }
  return <HealthPreviewScreen changes={changes} isImporting={isImporting} onImport={onImport} />;
}

const styles = StyleSheet.create({
  spinner: { height: 64 },
});
