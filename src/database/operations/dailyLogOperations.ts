import type { Draft } from '../../domain/records/fields';
import type { SideEffectLog } from '../../domain/records/sideEffectLog';
import type { TaperCheckIn } from '../../domain/records/taperCheckIn';
import type { Transaction } from '../createTransaction';

/** Replaces any log on `draft.date`. */
export async function saveSideEffectLog(
  transaction: Transaction,
  draft: Omit<Draft<SideEffectLog>, 'id'>,
): Promise<void> {
  await transaction.upsertRecords('sideEffectLogs', [
    { ...draft, id: draft.date, updatedAt: transaction.now },
  ]);
}

/** Replaces any check-in on `draft.date`. */
export async function saveTaperCheckIn(
  transaction: Transaction,
  draft: Omit<Draft<TaperCheckIn>, 'id'>,
): Promise<void> {
  await transaction.upsertRecords('taperCheckIns', [
    { ...draft, id: draft.date, updatedAt: transaction.now },
  ]);
}
