import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Gradient } from '../../../components/Gradient';
import { LargeQuantity } from '../../../components/LargeQuantity';
import { CARD_WIDTH, MIN_CARD_HEIGHT } from '../../../components/sharing/useCardCapture';
import { TrendArea } from '../../../components/TrendArea';
import type { CardContent } from '../../../domain/shareCard/cardTypes';
import { RADII } from '../../../theme/tokens';
import { CardFooter } from './CardFooter';
import { CardPhoto } from './CardPhoto';
import { CardStats } from './CardStats';
import { CardText } from './CardText';
import { InjectionDots } from './InjectionDots';

const COLORS = { top: '#7351BC', bottom: '#2A1B55', text: '#FFFFFF', textMuted: '#DDD0FA' };
const PADDING_X = 42;
const PADDING_TOP = 36;
const RING_CENTER = { cx: 480, cy: 54 };
const RING_RADII = [120, 196, 284, 384];
const PHOTO_FADE_STOPS = [0, 0.1, 0.36, 0.7, 0.92, 1, 1].map((opacity) => ({
  color: COLORS.bottom,
  opacity,
}));

interface CardProps {
  content: CardContent;
}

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

function PhotoBanner({ content: { photos } }: CardProps): ReactNode {
  return (
    <View style={styles.banner}>
      {photos.map((photo) => (
        <CardPhoto
          key={photo.assetId}
          photo={photo}
          fit={photos.length === 1 ? 'banner' : 'cover'}
          style={styles.fill}
        />
      ))}
      <View style={styles.bannerFade}>
        <Gradient stops={PHOTO_FADE_STOPS} />
      </View>
    </View>
  );
}

function Header({ content: { overline, injectionLabel } }: CardProps): ReactNode {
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

/** The trend above one dot for each injection, or a seedling with fewer than two weights. */
function Artwork({ content: { weights, injectionPositions } }: CardProps): ReactNode {
  if (weights.length < 2) {
    return (
      <View aria-hidden style={styles.emblem}>
        <View style={styles.outerDisc}>
          <View style={styles.innerDisc}>
            <Sprout color={COLORS.text} size={124} strokeWidth={0.9} />
          </View>
        </View>
      </View>
    );
  }
  return (
    <View style={styles.chart}>
      <TrendArea weights={weights} color={COLORS.text} style={styles.fill} />
      {injectionPositions.length > 0 && (
        <InjectionDots
          positions={injectionPositions}
          width={CARD_WIDTH - 2 * PADDING_X}
          color={COLORS.textMuted}
        />
      )}
    </View>
  );
}

/** A violet poster, with the injections marked beneath the trend or with edge-to-edge photos. */
export function Glp1Card({ content }: CardProps): ReactNode {
  const hasPhotos = content.photos.length > 0;
  return (
    <View style={styles.card}>
      {hasPhotos ? <PhotoBanner content={content} /> : <RingBackground />}
      <View style={!hasPhotos && styles.spacedHeading}>
        <Header content={content} />
        <View>
          <LargeQuantity
            parts={content.headline}
            fontSize={hasPhotos ? 88 : 108}
            color={COLORS.text}
          />
          <CardText variant="caption" color={COLORS.text} text={content.caption} />
          <CardText variant="detail" color={COLORS.textMuted} text={content.exactWeightLabel} />
        </View>
      </View>
      {!hasPhotos && <Artwork content={content} />}
      <CardStats content={content} valueColor={COLORS.text} labelColor={COLORS.textMuted} />
      <CardFooter content={content} color={COLORS.textMuted} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    gap: 20,
    paddingHorizontal: PADDING_X,
    paddingTop: PADDING_TOP,
    paddingBottom: 30,
    backgroundColor: COLORS.bottom,
  },
  fill: { flex: 1 },
  banner: {
    flex: 1,
    flexDirection: 'row',
    gap: 3,
    marginHorizontal: -PADDING_X,
    marginTop: -PADDING_TOP,
    marginBottom: -76,
  },
  bannerFade: { position: 'absolute', left: 0, right: 0, bottom: -2, height: 180 },
  spacedHeading: { gap: 12 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.text,
  },
  chart: { flex: 1, gap: 30, marginTop: 16, marginBottom: 4 },
  emblem: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  outerDisc: {
    padding: 30,
    borderRadius: RADII.pill,
    backgroundColor: 'rgba(221, 208, 250, 0.08)',
  },
  innerDisc: { padding: 44, borderRadius: RADII.pill, backgroundColor: COLORS.top },
});
