import { useOptionPicker } from '../../components/sheets/useOptionPicker';
import type { AmbiguousFile, MappedTable } from '../../domain/import/readImportFile';
import { useFormatter } from '../../services/useFormatter';

/** Returns a function that resolves to the reading that the user chooses, or undefined for none. */
export function useCommaQuestion(): (file: AmbiguousFile) => Promise<MappedTable | undefined> {
  const pickOption = useOptionPicker();
  const { formatNumber } = useFormatter();

  return ({ splitNumber: { columnTitle, integerPart, fractionPart }, readings }) => {
    const amountText = formatNumber(parseFloat(`${integerPart}.${fractionPart}`));
    return pickOption({
      title: `Is “${integerPart},${fractionPart}” one number?`,
      options: [
        {
          value: readings.decimal,
          label: 'Yes, one number',
          description: `“${columnTitle}” is ${amountText}`,
        },
        {
          value: readings.delimiter,
          label: 'No, two values',
          description: `“${columnTitle}” is ${integerPart}, and the next column is ${fractionPart}`,
        },
      ],
    });
  };
}
