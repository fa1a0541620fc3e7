import {
  createTimestampAtInstant,
  toEpochMs,
  UTC,
  type Timestamp,
} from '../../domain/dates/timestamp';
import type { TaperPlan } from '../../domain/records/taperPlan';
import type { Transaction } from '../createTransaction';

const TIMESTAMP_PRECISION_MS = 1000;

export type TaperPlanDraft = Pick<TaperPlan, 'id' | 'drug' | 'steps' | 'stopDate'>;

/** `createdAt` selects the current plan, so it must increase even if the clock was set back. */
function getCreationTimestamp({ getJournal, now }: Transaction): Timestamp {
  const latestPlan = getJournal().taperPlans.at(-1);
  if (!latestPlan || toEpochMs(now) > toEpochMs(latestPlan.createdAt)) {
    return now;
  }
  return createTimestampAtInstant(toEpochMs(latestPlan.createdAt) + TIMESTAMP_PRECISION_MS, UTC);
}

/** A new plan becomes the current one. Saving a cancelled plan puts it back in effect. */
export async function saveTaperPlan(
  transaction: Transaction,
  draft: TaperPlanDraft,
): Promise<void> {
  const storedPlan = transaction.getJournal().taperPlans.find(({ id }) => id === draft.id);
  const createdAt = storedPlan?.createdAt ?? getCreationTimestamp(transaction);
  await transaction.upsertRecords('taperPlans', [
    { ...draft, createdAt, updatedAt: transaction.now },
  ]);
}

export async function cancelTaperPlan(transaction: Transaction, plan: TaperPlan): Promise<void> {
  const { now } = transaction;
  await transaction.upsertRecords('taperPlans', [{ ...plan, cancelledAt: now, updatedAt: now }]);
}
