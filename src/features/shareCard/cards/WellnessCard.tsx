import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Headline } from '../../../components/Headline';
import { LANDSCAPE_PALETTES } from '../../../components/landscape/landscapePalettes';
import { TrendLandscape } from '../../../components/landscape/TrendLandscape';
import type { CardContent } from '../../../domain/shareCard/cardTypes';
import { CardFooter } from './CardFooter';
import { CardPhoto } from './CardPhoto';
import { CardStats } from './CardStats';
import { CardText } from './CardText';

const COLORS = { onSky: '#1B4334', onGround: '#FFFBEE', onGroundMuted: '#CFE0D0' };
const MAX_ARCH_WIDTH = 250;
const ARCH_ROW_WIDTH = 432;
const ARCH_BORDER_WIDTH = 6;
const ARCH_BOTTOM_RADIUS = 18;

function getArchCorners(width: number, inset: number): Record<string, number> {
  return {
    borderRadius: ARCH_BOTTOM_RADIUS - inset,
    borderTopLeftRadius: width / 2 - inset,
    borderTopRightRadius: width / 2 - inset,
  };
}

function PhotoArches({ photos }: Pick<CardContent, 'photos'>): ReactNode {
  const width = Math.min(ARCH_ROW_WIDTH / photos.length, MAX_ARCH_WIDTH);
  return (
    <View style={styles.arches}>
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
        groundHeight={content.stats.length > 0 ? 64 : 24}
      />
      <View style={styles.heading}>
        <CardText variant="overline" color={COLORS.onSky} text={content.overline} />
        <Headline parts={content.headline} fontSize={108} color={COLORS.onSky} />
        <CardText variant="caption" color={COLORS.onSky} align="center" text={content.caption} />
        <CardText
          variant="label"
          color={COLORS.onSky}
          text={content.exactWeightLabel}
          style={styles.exactWeight}
        />
      </View>
      <PhotoArches photos={content.photos} />
      <CardStats
        isCentered
        content={content}
        valueColor={COLORS.onGround}
        labelColor={COLORS.onGround}
      />
      <CardFooter content={content} color={COLORS.onGroundMuted} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 18, paddingHorizontal: 38, paddingTop: 46, paddingBottom: 28 },
  heading: { alignItems: 'center' },
  exactWeight: { marginTop: 8, fontSize: 21 },
  arches: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: 16 },
  arch: { padding: ARCH_BORDER_WIDTH, backgroundColor: COLORS.onGround },
  photo: { flex: 1 },
});
