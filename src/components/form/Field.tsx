import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Text } from '../Text';
import { FieldError } from './FieldError';

interface FieldLayoutProps {
  label: string;
  hint?: string;
  error?: string;
  /** One or more InputBoxes, side by side. */
  children: ReactNode;
}

export function Field({ label, hint, error, children }: FieldLayoutProps): ReactNode {
  return (
    <View style={styles.field}>
      <Text aria-hidden preset="label" color="textMuted">
        {label}
      </Text>
      <View style={styles.inputs}>{children}</View>
      <FieldError message={error} />
      {hint !== undefined && error === undefined && (
        <Text preset="detail" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm, paddingTop: SPACING.xs },
  inputs: { flexDirection: 'row', gap: SPACING.sm },
});
