import type { Dispatch, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  getToggleableLayers,
  type ChartLayer,
  type LayerFlags,
} from '../../domain/charts/chartLayers';
import type { ChartModel } from '../../domain/charts/chartModel';
import type { ChartAction } from '../../domain/charts/chartView';
import { RADII, SPACING, TONES, type ColorName } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const MAX_TEXT_SCALE = 1.3;

interface LegendEntry {
  layer: ChartLayer;
  label: string;
  symbol: 'dot' | 'line';
  foreground: ColorName;
  background: ColorName;
}

const LEGEND_ENTRIES: readonly LegendEntry[] = [
  { layer: 'weighIns', label: 'Weigh-ins', symbol: 'dot', ...TONES.primary },
  { layer: 'average', label: 'Average', symbol: 'line', ...TONES.primary },
  { layer: 'injections', label: 'Shots', symbol: 'dot', ...TONES.dose },
  {
    layer: 'heartRate',
    label: 'Heart rate',
    symbol: 'line',
    ...TONES.neutral,
    foreground: 'heartRate',
  },
];

interface LayerToggleProps {
  entry: LegendEntry;
  isEnabled: boolean;
  onPress: () => void;
}

interface LayerTogglesProps {
  model: ChartModel;
  enabledLayers: LayerFlags;
  dispatch: Dispatch<ChartAction>;
}

function LayerToggle({ entry, isEnabled, onPress }: LayerToggleProps): ReactNode {
  const { colors } = useTheme();
  const foreground = isEnabled ? entry.foreground : 'textMuted';
  const chipColors = isEnabled
    ? { backgroundColor: colors[entry.background], borderColor: colors[entry.background] }
    : { borderColor: colors.border };
  return (
    <Touchable role="checkbox" aria-checked={isEnabled} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, chipColors]}>
        <View
          style={[styles[isEnabled ? entry.symbol : 'ring'], { borderColor: colors[foreground] }]}
        />
        <Text preset="caption" color={foreground} maxScale={MAX_TEXT_SCALE}>
          {entry.label}
        </Text>
      </View>
    </Touchable>
  );
}

/** The legend. Each entry shows or hides its layer. */
export function LayerToggles({ model, enabledLayers, dispatch }: LayerTogglesProps): ReactNode {
  const toggleableLayers = getToggleableLayers(model);
  const entries = LEGEND_ENTRIES.filter(({ layer }) => toggleableLayers[layer]);
  if (entries.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      {entries.map((entry) => (
        <LayerToggle
          key={entry.layer}
          entry={entry}
          isEnabled={enabledLayers[entry.layer]}
          onPress={() => dispatch({ type: 'toggleLayer', layer: entry.layer })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xs,
    marginBottom: -SPACING.sm,
  },
  target: { justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: 6,
    paddingRight: 7,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  dot: { width: 6, height: 6, borderWidth: 3, borderRadius: RADII.pill },
  line: { width: 8, height: 2, borderWidth: 1, borderRadius: RADII.pill },
  ring: { width: 7, height: 7, borderWidth: 1, borderRadius: RADII.pill },
});
