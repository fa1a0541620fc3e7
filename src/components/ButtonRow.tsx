import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';

/** Lays Buttons with `isInRow` side by side, and stacks them when their labels do not fit. */
export function ButtonRow({
  isInRow,
  children,
}: PropsWithChildren<{ isInRow?: boolean }>): ReactNode {
  return <View style={[styles.row, isInRow && styles.nestedRow]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  nestedRow: { flexGrow: 1, maxWidth: '100%' },
});
