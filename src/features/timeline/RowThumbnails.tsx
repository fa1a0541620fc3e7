import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useIsCompactLayout } from '../../components/useIsCompactLayout';
import { listWeighInPhotos } from '../../domain/photos/photoLists';
import type { WeighIn } from '../../domain/records/weighIn';
import { RADII, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { PhotoTile } from './PhotoTile';

export function RowThumbnails({ weighIn }: { weighIn: WeighIn }): ReactNode {
  const styles = useStyles();
  const visibleCount = useIsCompactLayout() ? 1 : 2;
  const hiddenCount = weighIn.photos.length - visibleCount;

  return (
    <View style={styles.row}>
      {listWeighInPhotos([weighIn])
        .slice(0, visibleCount)
        .map((item) => (
          <PhotoTile key={item.key} item={item} style={styles.thumbnail} />
        ))}
      {hiddenCount > 0 && (
        <View style={styles.countBadge}>
          <Text preset="caption" color="onScrim" maxScale={1}>
            +{hiddenCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.xs, marginVertical: SPACING.md },
  thumbnail: { width: 54, height: 64 },
  countBadge: {
    position: 'absolute',
    right: -SPACING.xs,
    bottom: -SPACING.xs,
    paddingHorizontal: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
}));
