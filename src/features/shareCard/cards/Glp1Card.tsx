import Sparkles from 'lucide-react-native/icons/sparkles';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Gradient } from '../../../components/Gradient';
import { LargeQuantity } from '../../../components/LargeQuantity';
import { CARD_WIDTH, MIN_CARD_HEIGHT } from '../../../components/sharing/useCardCapture';
import type { CardContent } from '../../../domain/shareCard/cardTypes';
import { RADII } from '../../../theme/tokens';
import { CardFooter } from './CardFooter';
import { CardPhoto } from './CardPhoto';
import { CardStats } from './CardStats';
import { CardText } from './CardText';
import { DoseChart } from './DoseChart';
import { GLP1_COLORS as COLORS } from './glp1Colors';

const PADDING_X = 42;
const PADDING_TOP = 36;
const RING_CENTER = { cx: 480, cy: 54 };
const RING_RADII = [56, 120, 196, 284, 384];
const PHOTO_FADE_STOPS = [0, 0.1, 0.36, 0.7, 0.92, 1, 1].map((opacity) => ({
  color: COLORS.bottom,
  opacity,
}));

function RingBackground(): ReactNode {
  return (
    <>
      <Gradient stops={[{ color: COLORS.top }, { color: COLORS.bottom }]} />
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={CARD_WIDTH} height={MIN_CARD_HEIGHT}>
          {RING_RADII.map((radius) => (
            <Circle
              key={radius}
              {...RING_CENTER}
              r={radius}
              fill={COLORS.textMuted}
              fillOpacity={0.045}
            />
          ))}
        </Svg>
      </View>
    </>
  );
}

function PhotoBanner({ photos }: Pick<CardContent, 'photos'>): ReactNode {
  return (
    <View style={styles.banner}>
      {photos.map((photo) => (
        <CardPhoto
          key={photo.assetId}
          photo={photo}
          fit={photos.length === 1 ? 'banner' : 'cover'}
          style={styles.photo}
        />
      ))}
      <View style={styles.bannerFade}>
        <Gradient stops={PHOTO_FADE_STOPS} />
      </View>
    </View>
  );
}

function Header({ overline, injectionLabel }: CardContent): ReactNode {
  return (
    <View style={styles.header}>
      <CardText variant="overline" color={COLORS.text} text={overline} />
      {injectionLabel === undefined ? (
        <Sparkles aria-hidden color={COLORS.text} size={36} strokeWidth={1.6} />
      ) : (
        <View style={styles.badge}>
          <Syringe aria-hidden color={COLORS.bottom} size={19} />
          <CardText variant="label" color={COLORS.bottom} text={injectionLabel} />
        </View>
      )}
    </View>
  );
}

/** A violet poster, with the injections marked beneath the trend or with edge-to-edge photos. */
export function Glp1Card({ content }: { content: CardContent }): ReactNode {
  const hasPhotos = content.photos.length > 0;
  const hasChart = !hasPhotos && content.weights.length > 1;
  return (
    <View style={styles.card}>
      {hasPhotos ? <PhotoBanner photos={content.photos} /> : <RingBackground />}
      <Header {...content} />
      <View style={[styles.heading, !hasPhotos && !hasChart && styles.headingWithoutArtwork]}>
        <LargeQuantity
          parts={content.headline}
          fontSize={hasPhotos ? 92 : 108}
          color={COLORS.text}
        />
        <CardText variant="caption" color={COLORS.text} text={content.caption} />
        <CardText variant="detail" color={COLORS.textMuted} text={content.exactWeightLabel} />
      </View>
      {hasChart && (
        <View style={styles.chart}>
          <DoseChart {...content} />
        </View>
      )}
      <CardStats content={content} valueColor={COLORS.text} labelColor={COLORS.textMuted} />
      <CardFooter content={content} color={COLORS.textMuted} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    gap: 18,
    paddingHorizontal: PADDING_X,
    paddingTop: PADDING_TOP,
    paddingBottom: 30,
    backgroundColor: COLORS.bottom,
  },
  banner: {
    flex: 1,
    flexDirection: 'row',
    gap: 3,
    marginHorizontal: -PADDING_X,
    marginTop: -PADDING_TOP,
    marginBottom: -76,
  },
  photo: { flex: 1 },
  bannerFade: { position: 'absolute', left: 0, right: 0, bottom: -2, height: 180 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.badge,
  },
  heading: { marginTop: -14 },
  headingWithoutArtwork: { flex: 1, justifyContent: 'flex-end', paddingBottom: 48 },
  chart: { flex: 1, marginVertical: 6 },
});
