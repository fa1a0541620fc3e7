import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { TrendArea } from '../../../components/TrendArea';
import { useLayoutSize } from '../../../components/useLayoutSize';
import type { CardContent } from '../../../domain/shareCard/cardTypes';
import { CardPhoto } from './CardPhoto';
import { JOURNAL_COLORS as COLORS } from './journalColors';
import { useMaxFrameWidth } from './useMaxFrameWidth';

const GRID_SPACING = 20;
const GRID_SIZE = 440;
const GRID_PATH = Array.from({ length: GRID_SIZE / GRID_SPACING }, (_, index) => {
  const offset = (index + 1) * GRID_SPACING - 2;
  return `M0,${offset} H${GRID_SIZE} M${offset},0 V${GRID_SIZE}`;
}).join(' ');

interface TapedPrintProps {
  angleDegrees: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function TapedPrint({ angleDegrees, style, children }: TapedPrintProps): ReactNode {
  return (
    <View
      aria-hidden
      style={[styles.print, style, { transform: [{ rotate: `${angleDegrees}deg` }] }]}
    >
      <View style={styles.shadow} />
      <View style={styles.paper}>{children}</View>
      <View style={styles.tape} />
    </View>
  );
}

/** The trend on graph paper, or a seedling with fewer than two weights. */
export function TapedChart({ weights }: Pick<CardContent, 'weights'>): ReactNode {
  const { width, height, onLayout } = useLayoutSize();
  return (
    <TapedPrint angleDegrees={-1.5}>
      <View onLayout={onLayout} style={StyleSheet.absoluteFill}>
        <Svg width={width} height={height}>
          <Path d={GRID_PATH} stroke={COLORS.grid} />
        </Svg>
      </View>
      {weights.length > 1 ? (
        <TrendArea weights={weights} color={COLORS.line} style={styles.chart} />
      ) : (
        <View style={styles.illustration}>
          <Sprout color={COLORS.line} size={210} strokeWidth={0.5} />
        </View>
      )}
    </TapedPrint>
  );
}

export function TapedPhotos({ photos }: Pick<CardContent, 'photos'>): ReactNode {
  const { maxWidth, onLayout } = useMaxFrameWidth();
  return (
    <View onLayout={onLayout} style={styles.photoRow}>
      {photos.map((photo, index) => (
        <TapedPrint
          key={photo.assetId}
          angleDegrees={index % 2 === 0 ? -2.5 : 2.5}
          style={{ maxWidth }}
        >
          <CardPhoto photo={photo} style={styles.photo} />
        </TapedPrint>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  print: { flex: 1 },
  shadow: {
    position: 'absolute',
    top: 5,
    right: -4,
    bottom: -5,
    left: 4,
    backgroundColor: COLORS.shadow,
  },
  paper: { flex: 1, borderWidth: 1, borderColor: COLORS.rule, backgroundColor: COLORS.print },
  tape: {
    position: 'absolute',
    top: -14,
    alignSelf: 'center',
    width: '44%',
    maxWidth: 104,
    height: 28,
    backgroundColor: COLORS.tape,
  },
  chart: { flex: 1, margin: 38 },
  illustration: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  photoRow: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: 6 },
  photo: { flex: 1, margin: 10, marginBottom: 24 },
});
