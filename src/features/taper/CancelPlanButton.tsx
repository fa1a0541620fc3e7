import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { useConfirmation, type ConfirmationRequest } from '../../components/sheets/useConfirmation';
import { useWrite } from '../../components/useWrite';
import { cancelTaperPlan } from '../../database/operations/taperPlanOperations';
import type { TaperPlan } from '../../domain/records/taperPlan';

const CANCEL_REQUEST: ConfirmationRequest = {
  title: 'Cancel this plan?',
  message:
    'Home goes back to counting from your last shot, on your usual schedule. Your shots and check-ins stay.',
  confirmLabel: 'Cancel plan',
  cancelLabel: 'Keep plan',
  variant: 'danger',
};

export function CancelPlanButton({ plan }: { plan: TaperPlan }): ReactNode {
  const requestConfirmation = useConfirmation();
  const runWrite = useWrite();

  async function confirmCancellation(): Promise<void> {
    if (await requestConfirmation(CANCEL_REQUEST)) {
      await runWrite((transaction) => cancelTaperPlan(transaction, plan), 'Plan cancelled');
    }
  }
  return <Button label="Cancel this plan" variant="dangerText" onPress={confirmCancellation} />;
}
