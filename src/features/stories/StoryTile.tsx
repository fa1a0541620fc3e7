import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PictureCaption } from '../../components/landscape/PictureCaption';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { COLORS_BY_SCHEME, RADII, SPACING } from '../../theme/tokens';

const { surface: BADGE_COLOR, text: BADGE_ICON_COLOR } = COLORS_BY_SCHEME.light;

interface StoryTileProps {
  title: string;
  subtitle: string;
  /** Must fill its parent. */
  picture: ReactNode;
  hasPhoto?: boolean;
  onPress: () => void;
}

export function StoryTile({
  title,
  subtitle,
  picture,
  hasPhoto = false,
  onPress,
}: StoryTileProps): ReactNode {
  return (
    <Touchable aria-label={`${title}, ${subtitle}`} onPress={() => onPress()} style={styles.tile}>
      {picture}
      <View aria-hidden style={styles.badge}>
        <Play size={14} color={BADGE_ICON_COLOR} fill={BADGE_ICON_COLOR} />
      </View>
      <PictureCaption isOnPhoto={hasPhoto} style={styles.text}>
        <Text preset="bodyStrong" color="onScrim" maxScale={1.2}>
          {title}
        </Text>
        <Text preset="caption" color="onScrim" maxScale={1.4}>
          {subtitle}
        </Text>
      </PictureCaption>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: 212,
    justifyContent: 'space-between',
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  badge: {
    alignSelf: 'flex-start',
    margin: SPACING.md,
    padding: 9,
    borderRadius: RADII.pill,
    backgroundColor: BADGE_COLOR,
  },
  text: { paddingLeft: 14, paddingRight: SPACING.xs, paddingBottom: 14 },
});
