import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { NewerFormatError } from '../database/formatVersion';
import type { JournalDatabase } from '../database/openJournalDatabase';
import { DatabaseContext } from '../database/useJournal';
import { useServices } from '../services/useServices';
import { FailureScreen, type FailureCause } from './FailureScreen';
import { acquireDatabase, releaseDatabase } from './sharedDatabase';

/** Opens and loads the database. Renders nothing meanwhile, which continues the launch screen. */
export function DatabaseProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ database?: JournalDatabase; cause?: FailureCause }>({});

  useEffect(() => {
    acquireDatabase(services).then(
      (database) => setResult({ database }),
      (error) =>
        setResult({ cause: error instanceof NewerFormatError ? 'newerFormat' : 'database' }),
    );
    return () => {
      void releaseDatabase();
    };
  }, [attemptCount, services]);

  function retryOpening(): void {
    setResult({});
    setAttemptCount(attemptCount + 1);
  }

  if (result.cause) {
    return <FailureScreen cause={result.cause} onRetry={retryOpening} />;
  }
  return result.database && <DatabaseContext value={result.database}>{children}</DatabaseContext>;
}
