import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { abbreviateCell } from '../../domain/import/cells/cellText';
import { SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import type { Conversion } from './listConversions';

/** A ListGroup row. The result moves to a second line when the row is too narrow. */
export function ConversionRow({ label, source, result }: Conversion): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${source} is read as ${result}`}
      style={styles.row}
    >
      <View style={styles.source}>
        <Text>{label}</Text>
        <Text preset="detail" color="textMuted" style={styles.wrappingText}>
          {abbreviateCell(source)}
        </Text>
      </View>
      <View style={styles.result}>
        <Icon icon={ArrowRight} color="textMuted" size={14} />
        <Text preset="label" style={styles.wrappingText}>
          {result}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  source: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  result: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrappingText: { flexShrink: 1 },
}));
