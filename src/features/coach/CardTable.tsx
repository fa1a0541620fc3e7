import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import type { SummaryRow, SummaryTable } from '../../domain/coach/summaryTable';
import { SPACING, type ColorName } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { CardSection } from './CardSection';

const BAR_WIDTH = 64;
const BAR_HEIGHT = 8;

interface CardTableProps {
  /** Undefined renders nothing. */
  table: SummaryTable | undefined;
  color: ColorName;
}

function TableRow({ label, detail, value, barFraction }: SummaryRow): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <Text preset="label" style={styles.label}>
        {label}
      </Text>
      <Text preset="detail" color="textMuted" style={styles.detail}>
        {detail}
      </Text>
      {barFraction !== undefined && (
        <View style={styles.barTrack}>
          <View style={[styles.barFill, { width: BAR_WIDTH * barFraction }]} />
        </View>
      )}
      <Text preset="label" align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

export function CardTable({ table, color }: CardTableProps): ReactNode {
  if (!table) {
    return null;
  }
  const { rows, ...sectionProps } = table;
  return (
    <CardSection color={color} {...sectionProps}>
      {rows.map((row, index) => (
        <TableRow key={index} {...row} />
      ))}
    </CardSection>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  label: { width: 132 },
  detail: { flex: 1 },
  value: { minWidth: 100 },
  barTrack: { width: BAR_WIDTH, borderRadius: BAR_HEIGHT / 2, backgroundColor: colors.doseMuted },
  barFill: {
    minWidth: BAR_HEIGHT,
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    backgroundColor: colors.dose,
  },
}));
