import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Headline } from '../../../components/Headline';
import type { CardContent } from '../../../domain/shareCard/cardTypes';
import { CardFooter } from './CardFooter';
import { CardStats } from './CardStats';
import { CardText } from './CardText';
import { DoseChart, GLP1_COLORS as COLORS, PhotoPanel, RingBackground } from './Glp1Artwork';

/** A violet poster with the injections marked beneath the trend. */
export function Glp1Card({ content }: { content: CardContent }): ReactNode {
  const hasArtwork = content.photos.length > 0 || content.weights.length > 1;
  return (
    <View style={styles.card}>
      <RingBackground />
      <View style={styles.header}>
        <CardText variant="overline" color={COLORS.text} text={content.overline} />
        <View aria-hidden>
          <Sparkles color={COLORS.text} size={36} strokeWidth={1.6} />
        </View>
      </View>
      <View style={!hasArtwork && styles.headingWithoutArtwork}>
        <Headline parts={content.headline} fontSize={108} color={COLORS.text} />
        <CardText variant="caption" color={COLORS.text} text={content.caption} />
        <CardText
          variant="label"
          color={COLORS.textMuted}
          text={content.exactWeightLabel}
          style={styles.exactWeight}
        />
      </View>
      {hasArtwork && (
        <View style={styles.artwork}>
          {content.photos.length > 0 ? <PhotoPanel {...content} /> : <DoseChart {...content} />}
        </View>
      )}
      <CardStats content={content} valueColor={COLORS.text} labelColor={COLORS.textMuted} />
      <CardFooter content={content} color={COLORS.textMuted} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 14, paddingHorizontal: 42, paddingTop: 36, paddingBottom: 32 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  headingWithoutArtwork: { flex: 1, justifyContent: 'flex-end', paddingBottom: 48 },
  exactWeight: { marginTop: 8, fontSize: 21 },
  artwork: { flex: 1, marginTop: 10, marginBottom: 4 },
});
