import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';

/** Names the two ends of the horizontal scale above it. */
export function ScaleLabels({
  startLabel,
  endLabel,
}: {
  startLabel: string;
  endLabel: string;
}): ReactNode {
  return (
    <View style={styles.row}>
      {[startLabel, endLabel].map((label) => (
        <Text key={label} preset="caption" color="textMuted" maxScale={1.5}>
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
