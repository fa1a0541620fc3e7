import { isAboveLargestDose } from '../../domain/doses/products';
import type { Injection } from '../../domain/records/injection';
import { useFormatter } from '../../services/useFormatter';
import { useConfirmation } from '../sheets/useConfirmation';

type DrugDose = Pick<Injection, 'drug' | 'doseMg'>;

/** `storedDoses` were accepted earlier, so they need no confirmation. */
type ConfirmDose = (dose: DrugDose, storedDoses: readonly DrugDose[]) => Promise<boolean>;

/** Returns a function that asks whether a dose above its product's largest is in milligrams. */
export function useDoseConfirmation(): ConfirmDose {
  const requestConfirmation = useConfirmation();
  const { formatDose, formatNumber } = useFormatter();

  return async ({ drug, doseMg }, storedDoses) => {
    const isStored = storedDoses.some((stored) => stored.drug === drug && stored.doseMg === doseMg);
    if (isStored || !isAboveLargestDose({ drug, doseMg })) {
      return true;
    }
    return requestConfirmation({
      title: `Is ${formatNumber(doseMg)} in mg?`,
      message: `That’s above the doses this journal lists for ${drug}. Syringes are often marked in units, and the journal records milligrams.`,
      confirmLabel: `Yes, ${formatDose(doseMg)}`,
      cancelLabel: 'Change it',
      variant: 'dose',
    });
  };
}
