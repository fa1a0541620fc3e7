import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { SPACING, type ColorName } from '../../theme/tokens';

interface LegendItemProps {
  symbol: ReactNode;
  label: string;
  color?: ColorName;
}

/** Hidden from screen readers, because the figure that it explains has its own labels. */
export function Legend({ children }: PropsWithChildren): ReactNode {
  return (
    <View aria-hidden style={styles.legend}>
      {children}
    </View>
  );
}

export function LegendItem({ symbol, label, color = 'textMuted' }: LegendItemProps): ReactNode {
  return (
    <View style={styles.item}>
      {symbol}
      <Text preset="caption" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
