import {
  replaceSide,
  SIDE_LABELS,
  type Comparison,
  type ComparisonSide,
  type SelectionPair,
} from '../../domain/compare/computeComparison';
import { useWeighInPicker } from './useWeighInPicker';

/** Asks for another weigh-in for one side of `comparison`, and passes the new pair to `onChange`. */
export function useSidePicker(
  comparison: Comparison,
  onChange: (selections: SelectionPair) => void,
): (side: ComparisonSide) => Promise<void> {
  const pickWeighIn = useWeighInPicker();
  return async (side) => {
    const selection = await pickWeighIn(SIDE_LABELS[side], comparison[side]);
    if (selection) {
      onChange(replaceSide(comparison, side, selection));
    }
  };
}
