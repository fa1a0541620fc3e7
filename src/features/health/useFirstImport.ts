import { useState } from 'react';
import { useExclusiveTask } from '../../components/useExclusiveTask';
import { useWrite } from '../../components/useWrite';
import {
  applyHealthChanges,
  undoHealthImport,
  type HealthImport,
} from '../../database/operations/healthOperations';
import type { HealthChanges } from '../../domain/health/healthChanges';

interface FirstImport {
  /** Defined after an import that added weigh-ins, until it is undone. */
  result: HealthImport | undefined;
  isImporting: boolean;
  importChanges: (changes: HealthChanges) => Promise<void>;
  undoImport: (healthImport: HealthImport) => Promise<void>;
}

export function useFirstImport(): FirstImport {
  const runWrite = useWrite();
  const { isRunning, runTask } = useExclusiveTask();
  const [result, setResult] = useState<HealthImport>();

  async function importChanges(changes: HealthChanges): Promise<void> {
    let healthImport: HealthImport | undefined;
    const isCommitted = await runWrite(async (transaction) => {
      healthImport = await applyHealthChanges(transaction, changes);
    }, 'Sync turned on');
    if (isCommitted && healthImport?.weighIns.length) {
      setResult(healthImport);
    }
  }

  return {
    result,
    isImporting: isRunning,
    importChanges: (changes) => runTask(() => importChanges(changes)),
    undoImport: async (healthImport) => {
      if (
        await runWrite(
          (transaction) => undoHealthImport(transaction, healthImport),
          'Import undone',
        )
      ) {
        setResult(undefined);
      }
    },
  };
}
