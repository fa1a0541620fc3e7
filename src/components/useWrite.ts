import { useCallback } from 'react';
import type { Transaction } from '../database/createTransaction';
import { useDatabase } from '../database/useJournal';
import { useConfirmation, type ConfirmationRequest } from './sheets/useConfirmation';
import { useToast } from './ToastHost';

const RETRY_REQUEST: ConfirmationRequest = {
  title: 'Couldn’t save',
  message:
    'Nothing was changed, and your journal is safe. If your phone is low on storage, free some up and try again.',
  confirmLabel: 'Try again',
  cancelLabel: 'Not now',
};

export type WriteOperation = (transaction: Transaction) => Promise<unknown>;

/** Resolves to true once `operation` is committed, and to false if the user gives up on it. */
type RunWrite = (operation: WriteOperation, successMessage?: string) => Promise<boolean>;

/** Returns the function through which screens write. It reports a failure and offers a retry. */
export function useWrite(failureTitle = RETRY_REQUEST.title): RunWrite {
  const database = useDatabase();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  return useCallback<RunWrite>(
    async function runWrite(operation, successMessage): Promise<boolean> {
      try {
        await database.runTransaction(operation);
      } catch {
        const shouldRetry = await requestConfirmation({ ...RETRY_REQUEST, title: failureTitle });
        return shouldRetry && runWrite(operation, successMessage);
      }
      if (successMessage !== undefined) {
        showToast(successMessage);
      }
      return true;
    },
    [database, failureTitle, requestConfirmation, showToast],
  );
}
