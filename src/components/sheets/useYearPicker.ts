import { useRecords } from '../../database/useJournal';
import { listRecapYears } from '../../domain/recap/listRecapYears';
import { useFormatter } from '../../services/useFormatter';
import { useOptionPicker } from './useOptionPicker';

/** Asks for one of the years that have a weigh-in. With only one, it resolves without asking. */
export function useYearPicker(): (selectedYear?: number) => Promise<number | undefined> {
  const weighIns = useRecords('weighIns');
  const pickOption = useOptionPicker();
  const { formatCount } = useFormatter();

  return async (selectedYear) => {
    const options = listRecapYears(weighIns).map(({ year, weighInCount }) => ({
      value: year,
      label: String(year),
      description: formatCount(weighInCount, 'weigh-in'),
    }));
    return options.length > 1
      ? pickOption({ title: 'Choose a year', options, selectedValue: selectedYear })
      : options[0]?.value;
  };
}
