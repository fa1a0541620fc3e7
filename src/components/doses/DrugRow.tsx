import { useState, type ReactNode } from 'react';
import { useDoseHistory } from '../../database/useVisibleRecords';
import { listDrugNames } from '../../domain/doses/products';
import { TextField } from '../form/TextField';
import type { FieldProps } from '../form/useForm';
import { ListRow } from '../ListRow';
import { useOptionPicker } from '../sheets/useOptionPicker';
import { RowError, RowFooter } from './RowFooter';

const MAX_NAME_LENGTH = 60;
const CUSTOM_DRUG_OPTION = { value: '', label: 'Another medication', description: 'Type its name' };

interface DrugRowProps extends FieldProps<string> {
  /** Called instead of `onChange` when another option is chosen in the picker. */
  onPick?: (drug: string) => void;
}

/** A ListGroup row for choosing a product or typing any other name. */
export function DrugRow({ value, onChange, onPick = onChange, error }: DrugRowProps): ReactNode {
  const { injections } = useDoseHistory();
  const pickOption = useOptionPicker();
  const [isTypingName, setIsTypingName] = useState(false);

  async function pickDrug(): Promise<void> {
    const selectedValue = isTypingName ? CUSTOM_DRUG_OPTION.value : value || undefined;
    const drugOptions = listDrugNames(injections).map((name) => ({ value: name, label: name }));
    const options = [...drugOptions, CUSTOM_DRUG_OPTION];
    const drug = await pickOption({ title: 'Medication', options, selectedValue });
    if (drug !== undefined && drug !== selectedValue) {
      setIsTypingName(drug === CUSTOM_DRUG_OPTION.value);
      onPick(drug);
    }
  }

  return (
    <>
      <ListRow
        title="Medication"
        value={isTypingName ? 'Other' : value || 'Choose'}
        onPress={pickDrug}
      />
      {isTypingName ? (
        <RowFooter>
          <TextField
            autoFocus
            label="Medication name"
            autoCorrect={false}
            maxLength={MAX_NAME_LENGTH}
            value={value}
            onChange={onChange}
            error={error}
          />
        </RowFooter>
      ) : (
        <RowError message={error} />
      )}
    </>
  );
}
