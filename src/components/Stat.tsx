import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinQuantityParts, type QuantityPart } from '../domain/format/createWeightFormatter';
import { SPACING, type ColorName } from '../theme/tokens';
import { Quantity } from './Quantity';
import { Text } from './Text';

interface StatProps {
  label: string;
  /** Undefined shows a dash. */
  value: readonly QuantityPart[] | string | undefined;
  color?: ColorName;
}

/** A labeled figure. Its accessible name is `label: value`. */
export function Stat({ label, value, color }: StatProps): ReactNode {
  const parts = typeof value === 'string' ? [{ value }] : value;
  const valueText = parts ? joinQuantityParts(parts) : 'not available';
  return (
    <View accessible role="group" aria-label={`${label}: ${valueText}`} style={styles.stat}>
      <Text preset="caption" color="textMuted">
        {label}
      </Text>
      <Quantity parts={parts ?? [{ value: '–' }]} color={parts ? color : 'textMuted'} />
    </View>
  );
}

export function StatRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md },
});
