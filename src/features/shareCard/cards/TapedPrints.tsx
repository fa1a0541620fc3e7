import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { TrendLine } from '../../../components/TrendLine';
import { useLayoutSize } from '../../../components/useLayoutSize';
import type { CardContent } from '../../../domain/shareCard/cardTypes';
import { CardPhoto } from './CardPhoto';
import { JOURNAL_COLORS as COLORS } from './journalColors';

const GRID_SPACING = 20;
const GRID_SIZE = 440;
const GRID_PATH = Array.from({ length: GRID_SIZE / GRID_SPACING }, (_, index) => {
  const offset = (index + 1) * GRID_SPACING - 2;
  return `M0,${offset} H${GRID_SIZE} M${offset},0 V${GRID_SIZE}`;
}).join(' ');
const CHART_PADDING = 32;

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
      {children}
      <View style={styles.tape} />
    </View>
  );
}

/** The trend on graph paper, or a seedling with fewer than two weights. */
export function TapedChart({ weights }: Pick<CardContent, 'weights'>): ReactNode {
  const { width, height, onLayout } = useLayoutSize();
  const contentHeight = Math.max(height - 2 * CHART_PADDING, 0);
  return (
    <TapedPrint angleDegrees={-1.5}>
      <View onLayout={onLayout} style={StyleSheet.absoluteFill}>
        <Svg width={width} height={height}>
          <Path d={GRID_PATH} stroke={COLORS.grid} />
        </Svg>
      </View>
      <View style={[StyleSheet.absoluteFill, styles.chart]}>
        {weights.length > 1 ? (
          <TrendLine hasEndDot weights={weights} height={contentHeight} strokeColor={COLORS.line} />
        ) : (
          <View style={styles.illustration}>
            <Sprout color={COLORS.line} size={contentHeight * 0.8} strokeWidth={0.5} />
          </View>
        )}
      </View>
    </TapedPrint>
  );
}

export function TapedPhotos({ photos }: Pick<CardContent, 'photos'>): ReactNode {
  return photos.map((photo, index) => (
    <TapedPrint
      key={photo.assetId}
      angleDegrees={index % 2 === 0 ? -2.5 : 2.5}
      style={styles.photoPrint}
    >
      <CardPhoto photo={photo} style={styles.photo} />
    </TapedPrint>
  ));
}

const styles = StyleSheet.create({
  print: { flex: 1, borderWidth: 1, borderColor: COLORS.rule, backgroundColor: COLORS.print },
  tape: {
    position: 'absolute',
    top: -14,
    left: '50%',
    width: 92,
    height: 28,
    marginLeft: -46,
    backgroundColor: COLORS.tape,
  },
  chart: { justifyContent: 'center', paddingHorizontal: CHART_PADDING },
  illustration: { alignItems: 'center' },
  photoPrint: { maxWidth: 280, padding: 10, paddingBottom: 24 },
  photo: { flex: 1 },
});
