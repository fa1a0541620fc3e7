import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { CardContent } from '../../../domain/shareCard/cardTypes';
import { CardText } from './CardText';

interface CardStatsProps {
  content: CardContent;
  valueColor: string;
  labelColor: string;
  isCentered?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The labeled figures and the tags. Renders nothing without a figure. */
export function CardStats({
  content: { stats, tagsLabel },
  valueColor,
  labelColor,
  isCentered,
  style,
}: CardStatsProps): ReactNode {
  const alignment = isCentered && styles.centered;
  return (
    stats.length > 0 && (
      <View style={[styles.block, alignment, style]}>
        <View style={styles.row}>
          {stats.map(({ label, value }) => (
            <View key={label} style={alignment}>
              <CardText variant="label" color={labelColor} text={label} />
              <CardText variant="value" color={valueColor} text={value} />
            </View>
          ))}
        </View>
        <CardText variant="caption" color={labelColor} text={tagsLabel} style={styles.tags} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  block: { gap: 4 },
  row: { flexDirection: 'row', gap: 44 },
  centered: { alignItems: 'center' },
  tags: { fontSize: 20, lineHeight: 28 },
});
