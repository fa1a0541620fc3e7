import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InputBox } from './InputBox';
import type { FieldProps } from './useForm';

export function NoteField({ value, onChange }: FieldProps<string>): ReactNode {
  return (
    <View style={styles.row}>
      <InputBox
        multiline
        aria-label="Note"
        icon={PencilLine}
        placeholder="Add a note"
        value={value}
        onChangeText={onChange}
        style={value !== '' && styles.filledInput}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  filledInput: { minHeight: 96 },
});
