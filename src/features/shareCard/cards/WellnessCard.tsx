import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { LargeQuantity } from '../../../components/LargeQuantity';
import { LANDSCAPE_PALETTES } from '../../../components/landscape/landscapePalettes';
import { TrendLandscape } from '../../../components/landscape/TrendLandscape';
import { CARD_WIDTH } from '../../../components/sharing/useCardCapture';
import type { CardContent } from '../../../domain/shareCard/cardTypes';
import { CardFooter } from './CardFooter';
import { CardPhoto } from './CardPhoto';
import { CardStats } from './CardStats';
import { CardText } from './CardText';
import { useMaxFrameWidth } from './useMaxFrameWidth';

const COLORS = { text: '#1B4334', surface: '#FFFBEE', onGround: '#CFE0D0' };
/** The horizon is at the same height in both, beneath the heading. */
const LANDSCAPE_WITHOUT_STATS = { groundHeight: 24, hillScale: 0.96 };
const LANDSCAPE_WITH_STATS = { groundHeight: 134, hillScale: 0.64 };
const PADDING_X = 38;
const ARCH_GAP = 16;
const ARCH_BORDER_WIDTH = 6;
const ARCH_BOTTOM_RADIUS = 18;

function getArchCorners(width: number, inset: number): ViewStyle {
  return {
    borderRadius: ARCH_BOTTOM_RADIUS - inset,
    borderTopLeftRadius: width / 2 - inset,
    borderTopRightRadius: width / 2 - inset,
  };
}

function PhotoArches({ photos }: Pick<CardContent, 'photos'>): ReactNode {
  const { maxWidth, onLayout } = useMaxFrameWidth();
  const freeWidth = CARD_WIDTH - 2 * PADDING_X - (photos.length - 1) * ARCH_GAP;
  const width = Math.min(freeWidth / photos.length, maxWidth);
  return (
    <View onLayout={onLayout} style={styles.arches}>
      {photos.map((photo) => (
        <View key={photo.assetId} style={[styles.arch, { width }, getArchCorners(width, 0)]}>
          <CardPhoto
            photo={photo}
            style={[styles.photo, getArchCorners(width, ARCH_BORDER_WIDTH)]}
          />
        </View>
      ))}
    </View>
  );
}

/** Centered text over a sunrise, in which the weight trend is a ridge. */
export function WellnessCard({ content }: { content: CardContent }): ReactNode {
  return (
    <View style={styles.card}>
      <TrendLandscape
        weights={content.weights}
        palette={LANDSCAPE_PALETTES.sunrise}
        hasDetails={content.photos.length < 2}
        {...(content.stats.length > 0 ? LANDSCAPE_WITH_STATS : LANDSCAPE_WITHOUT_STATS)}
      />
      <View style={styles.heading}>
        <CardText variant="overline" color={COLORS.text} text={content.overline} />
        <LargeQuantity parts={content.headline} fontSize={108} color={COLORS.text} />
        <CardText variant="caption" color={COLORS.text} align="center" text={content.caption} />
        <CardText variant="detail" color={COLORS.text} text={content.exactWeightLabel} />
      </View>
      <PhotoArches photos={content.photos} />
      <CardStats content={content} valueColor={COLORS.surface} labelColor={COLORS.onGround} />
      <CardFooter content={content} color={COLORS.onGround} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 18, paddingHorizontal: PADDING_X, paddingTop: 42, paddingBottom: 28 },
  heading: { alignItems: 'center' },
  arches: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: ARCH_GAP },
  arch: { padding: ARCH_BORDER_WIDTH, backgroundColor: COLORS.surface },
  photo: { flex: 1 },
});
