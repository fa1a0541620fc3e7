import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { buildDotsPath } from '../../../components/buildDotsPath';
import { LargeQuantity } from '../../../components/LargeQuantity';
import { CARD_WIDTH, MIN_CARD_HEIGHT } from '../../../components/sharing/useCardCapture';
import type { CardContent } from '../../../domain/shareCard/cardTypes';
import { CardFooter } from './CardFooter';
import { CardStats } from './CardStats';
import { CardText } from './CardText';
import { JOURNAL_COLORS as COLORS } from './journalColors';
import { TapedChart, TapedPhotos } from './TapedPrints';

const SPINE_WIDTH = 30;
const DOT_SPACING = 27;
const DOT_COLUMN_COUNT = 19;
const DOT_ROW_COUNT = 24;
const RIBBON_PATH = 'M466,0 h32 v66 l-16,-14 l-16,14 Z';
const DOT_GRID_PATH = buildDotsPath(
  Array.from({ length: DOT_COLUMN_COUNT * DOT_ROW_COUNT }, (_, index) => ({
    x: ((index % DOT_COLUMN_COUNT) + 1) * DOT_SPACING,
    y: (Math.floor(index / DOT_COLUMN_COUNT) + 1) * DOT_SPACING,
  })),
  1.1,
);

function NotebookPage(): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={CARD_WIDTH} height={MIN_CARD_HEIGHT}>
        <Path d={DOT_GRID_PATH} fill={COLORS.rule} />
        <Rect width={SPINE_WIDTH} height={MIN_CARD_HEIGHT} fill={COLORS.accent} />
        <Path
          d={`M${SPINE_WIDTH - 9},4 V${MIN_CARD_HEIGHT}`}
          stroke={COLORS.paper}
          strokeOpacity={0.7}
          strokeWidth={1.5}
          strokeDasharray="10 8"
        />
        <Path d={RIBBON_PATH} fill={COLORS.line} />
      </Svg>
    </View>
  );
}

/** A notebook page, with the chart or the photos taped in above the entry. */
export function JournalCard({ content }: { content: CardContent }): ReactNode {
  const { photos, weights } = content;
  return (
    <View style={styles.card}>
      <NotebookPage />
      <CardText variant="overline" color={COLORS.accent} text={content.overline} />
      <View style={styles.prints}>
        {photos.length > 0 ? <TapedPhotos photos={photos} /> : <TapedChart weights={weights} />}
      </View>
      <View>
        <LargeQuantity parts={content.headline} fontSize={88} color={COLORS.ink} />
        <CardText variant="caption" color={COLORS.ink} text={content.caption} />
        <CardText
          variant="detail"
          color={COLORS.ink}
          text={content.exactWeightLabel}
          style={styles.exactWeight}
        />
      </View>
      <CardStats content={content} valueColor={COLORS.ink} labelColor={COLORS.inkMuted} />
      <View style={styles.footer}>
        <CardFooter content={content} color={COLORS.inkMuted} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    gap: 16,
    paddingLeft: SPINE_WIDTH + 36,
    paddingRight: 36,
    paddingTop: 29,
    paddingBottom: 26,
    backgroundColor: COLORS.paper,
  },
  prints: { flex: 1, marginTop: 24 },
  exactWeight: {
    alignSelf: 'flex-start',
    paddingHorizontal: 8,
    backgroundColor: COLORS.tape,
  },
  footer: { paddingTop: 12, borderTopWidth: 1.5, borderTopColor: COLORS.ink },
});
