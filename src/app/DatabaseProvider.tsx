import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { NewerFormatError } from '../database/formatVersion';
import { openJournalDatabase, type JournalDatabase } from '../database/openJournalDatabase';
import { DatabaseContext } from '../database/useJournal';
import { createTaskQueue } from '../domain/createTaskQueue';
import { useServices } from '../services/useServices';
import { FailureScreen, type FailureCause } from './FailureScreen';

// Android can recreate the activity, and so remount the app, in a running process. The previous
// database must be closed before the next one opens.
const enqueueLifecycleTask = createTaskQueue();

/** Opens and loads the database. Renders nothing meanwhile, which continues the launch screen. */
export function DatabaseProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ database?: JournalDatabase; cause?: FailureCause }>({});

  useEffect(() => {
    let database: JournalDatabase | undefined;
    void enqueueLifecycleTask(async () => {
      try {
        database = await openJournalDatabase(services);
        setResult({ database });
      } catch (error) {
        setResult({ cause: error instanceof NewerFormatError ? 'newerFormat' : 'database' });
      }
    });
    return () => {
      void enqueueLifecycleTask(async () => database?.closeDatabase());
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
