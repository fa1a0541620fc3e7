import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PictureCaption } from '../../components/landscape/PictureCaption';
import { Quantity } from '../../components/Quantity';
import { Text } from '../../components/Text';
import {
  COMPARISON_SIDES,
  SIDE_LABELS,
  type Comparison,
  type ComparisonSide,
} from '../../domain/compare/computeComparison';
import { useFormatter } from '../../services/useFormatter';
import { SPACING } from '../../theme/tokens';

interface WeightCaptionsProps {
  comparison: Comparison;
  sides?: readonly ComparisonSide[];
  isOnPhoto: boolean;
}

/** The weight of each side, along the bottom of a picture. */
export function WeightCaptions({
  comparison,
  sides = COMPARISON_SIDES,
  isOnPhoto,
}: WeightCaptionsProps): ReactNode {
  const { getWeightParts } = useFormatter();
  return (
    <View style={styles.layer}>
      <PictureCaption isOnPhoto={isOnPhoto} style={styles.row}>
        {sides.map((side, index) => (
          <View key={side} style={[styles.caption, index > 0 && styles.trailingCaption]}>
            <Text preset="caption" color="onScrim" maxScale={1.3}>
              {SIDE_LABELS[side]}
            </Text>
            <Quantity color="onScrim" parts={getWeightParts(comparison[side].weighIn.weightKg)} />
          </View>
        ))}
      </PictureCaption>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: 14,
    paddingBottom: SPACING.md,
  },
  caption: { flexShrink: 1 },
  trailingCaption: { alignItems: 'flex-end' },
});
