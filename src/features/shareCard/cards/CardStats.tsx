import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CardContent } from '../../../domain/shareCard/cardTypes';
import { CardText } from './CardText';

interface CardStatsProps {
  content: CardContent;
  valueColor: string;
  labelColor: string;
}

/** The labeled figures, beside the tags. Renders nothing without a figure. */
export function CardStats({
  content: { stats, tagLabels },
  valueColor,
  labelColor,
}: CardStatsProps): ReactNode {
  return (
    stats.length > 0 && (
      <View style={styles.row}>
        {stats.map(({ label, value }) => (
          <View key={label}>
            <CardText variant="label" color={labelColor} text={label} />
            <CardText variant="value" color={valueColor} text={value} />
          </View>
        ))}
        <View style={styles.tags}>
          {tagLabels.map((label) => (
            <CardText key={label} variant="tag" color={valueColor} align="right" text={label} />
          ))}
        </View>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 30 },
  tags: { flex: 1 },
});
