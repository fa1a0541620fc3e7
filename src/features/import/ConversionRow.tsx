import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { PreviewRow } from '../../components/importPreview/PreviewRow';
import { Text } from '../../components/Text';
import { abbreviateCell } from '../../domain/import/cells/cellText';
import { SPACING } from '../../theme/tokens';
import type { Conversion } from './listConversions';

/** A ListGroup row. The result moves to a second line when the row is too narrow. */
export function ConversionRow({ label, source, result }: Conversion): ReactNode {
  return (
    <PreviewRow accessibilityLabel={`${label}: ${source} is read as ${result}`} style={styles.row}>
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
    </PreviewRow>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: SPACING.sm },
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
});
