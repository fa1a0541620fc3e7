import { useCurrentModal } from '../../navigation/useNavigation';
import { useWrite, type WriteOperation } from '../useWrite';

/** Returns a function that runs a write, and closes the current modal if it is committed. */
export function useEditorWrite(): (
  operation: WriteOperation,
  successMessage: string,
) => Promise<void> {
  const runWrite = useWrite();
  const { closeModal } = useCurrentModal();
  return async (operation, successMessage) => {
    if (await runWrite(operation, successMessage)) {
      closeModal();
    }
  };
}
