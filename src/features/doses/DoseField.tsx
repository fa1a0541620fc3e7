import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NumberRadioGroup } from '../../components/doses/NumberRadioGroup';
import { FieldError } from '../../components/form/FieldError';
import { InputBox } from '../../components/form/InputBox';
import type { FieldProps } from '../../components/form/useForm';
import { Section } from '../../components/Section';
import { parseDoseInput } from '../../domain/doses/doseInput';
import { findProduct } from '../../domain/doses/products';
import { useFormatter } from '../../services/useFormatter';

/** The product's doses as chips, and a text input for any other dose or drug. */
export function DoseField({
  drug,
  value,
  onChange,
  error,
}: FieldProps<string> & { drug: string }): ReactNode {
  const { formatDose, formatNumber } = useFormatter();
  const [isTyping, setIsTyping] = useState(false);
  const productDosesMg = findProduct(drug)?.dosesMg ?? [];
  const hasChips = productDosesMg.length > 0;
  const selectedDoseMg = productDosesMg.find((doseMg) => doseMg === parseDoseInput(value));
  const hasInput = isTyping || !hasChips || (value !== '' && selectedDoseMg === undefined);

  function selectDose(doseMg: number): void {
    setIsTyping(false);
    onChange(formatNumber(doseMg));
  }

  function typeDose(text: string): void {
    setIsTyping(true);
    onChange(text);
  }

  return (
    <Section
      title="Dose in mg"
      action={hasInput ? undefined : { label: 'Other dose', onPress: () => setIsTyping(true) }}
    >
      {hasChips && (
        <NumberRadioGroup
          label="Listed doses"
          shape="tile"
          options={productDosesMg.map((doseMg) => ({ value: doseMg, label: formatDose(doseMg) }))}
          value={selectedDoseMg}
          onSelect={selectDose}
        />
      )}
      {hasInput && (
        <View style={styles.inputRow}>
          <InputBox
            selectTextOnFocus
            aria-label="Dose in mg"
            autoFocus={isTyping}
            inputMode="decimal"
            suffix="mg"
            hasError={error !== undefined}
            value={value}
            onChangeText={typeDose}
          />
        </View>
      )}
      <FieldError message={error} />
    </Section>
  );
}

const styles = StyleSheet.create({
  inputRow: { flexDirection: 'row' },
});
