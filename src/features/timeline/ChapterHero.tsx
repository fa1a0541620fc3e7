import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '../../components/Gradient';
import { Photo } from '../../components/photos/Photo';
import { RevealPhotosButton } from '../../components/photos/RevealPhotosButton';
import { Scrim } from '../../components/photos/Scrim';
import { Text } from '../../components/Text';
import { TrendLine } from '../../components/TrendLine';
import type { ChapterSummary } from '../../components/useChapterSummary';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const HEADER_HEIGHT = 64;
const STATUS_BAR_SCRIM_OPACITIES = [0.45, 0.36, 0.18, 0.05, 0];

interface ChapterHeroProps {
  title: string;
  summary: ChapterSummary;
}

export function ChapterHero({ title, summary }: ChapterHeroProps): ReactNode {
  const { colors } = useTheme();
  const { coverPhoto, dailyMeans, overline } = summary;
  const paddingTop = useSafeAreaInsets().top + HEADER_HEIGHT;

  const titles = (
    <>
      <Text preset="label" color={coverPhoto ? 'onScrim' : 'primary'} maxScale={1.3}>
        {overline}
      </Text>
      <Text role="heading" preset="title" color={coverPhoto ? 'onScrim' : 'text'}>
        {title}
      </Text>
    </>
  );

  if (!coverPhoto) {
    return (
      <View style={[styles.caption, { paddingTop, backgroundColor: colors.primaryMuted }]}>
        {dailyMeans.length > 1 && <TrendLine hasEndDot weights={dailyMeans} height={72} />}
        {titles}
      </View>
    );
  }
  return (
    <View style={[styles.photoHero, { paddingTop }]}>
      <Photo photo={coverPhoto} fit="banner" style={StyleSheet.absoluteFill} />
      <View style={[styles.statusBarScrim, { height: paddingTop }]}>
        <Gradient
          stops={STATUS_BAR_SCRIM_OPACITIES.map((opacity) => ({ color: colors.scrim, opacity }))}
        />
      </View>
      <Scrim style={styles.caption}>{titles}</Scrim>
      <RevealPhotosButton photos={[coverPhoto]} />
    </View>
  );
}

const styles = StyleSheet.create({
  photoHero: { minHeight: 320, justifyContent: 'flex-end' },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0 },
  caption: { gap: 2, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xl },
});
