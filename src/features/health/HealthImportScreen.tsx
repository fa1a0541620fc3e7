import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { ImportResultScreen } from '../../components/importPreview/ImportResultScreen';
import { Notice } from '../../components/Notice';
import { useRecords } from '../../database/useJournal';
import { useNavigation } from '../../navigation/useNavigation';
import { FirstReadScreen } from './FirstReadScreen';
import { HealthAccessScreen } from './HealthAccessScreen';
import { HealthScreen } from './HealthScreen';
import { SyncStatusScreen } from './SyncStatusScreen';
import { useFirstImport } from './useFirstImport';
import { useHealthAccess } from './useHealthAccess';

export function HealthImportScreen(): ReactNode {
  const { permission, requestPermission } = useHealthAccess();
  const { selectTab } = useNavigation();
  const { result, isImporting, importChanges, undoImport } = useFirstImport();
  const [state] = useRecords('healthSyncStates');
  const [readAttemptCount, setReadAttemptCount] = useState(0);

  if (result) {
    return (
      <ImportResultScreen
        records={result}
        onUndo={() => undoImport(result)}
        onDone={() => selectTab('home')}
      >
        <Notice
          icon={RefreshCw}
          tone="primary"
          title="Sync is on"
          message="New weigh-ins arrive each time you open the app. You can turn this off in Settings."
        />
      </ImportResultScreen>
    );
  }
  if (permission === undefined) {
    return <HealthScreen />;
  }
  if (permission !== 'granted') {
    return <HealthAccessScreen permission={permission} onRequest={requestPermission} />;
  }
  if (state?.isEnabled && !isImporting) {
    return <SyncStatusScreen lastSyncedAt={state.lastSyncedAt} />;
  }
  return (
    <FirstReadScreen
      key={readAttemptCount}
      isImporting={isImporting}
      onImport={importChanges}
      onRetry={() => setReadAttemptCount(readAttemptCount + 1)}
    />
  );
}
