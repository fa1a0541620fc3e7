import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useRecords } from '../../database/useJournal';
import type { SelectedWeighIn, WeighInSelection } from '../../domain/compare/weighInSelection';
import { listWeighInPhotos, type WeighInPhoto } from '../../domain/photos/photoLists';
import { getWeighInDay } from '../../domain/records/weighIn';
import { useFormatter } from '../../services/useFormatter';
import { RADII, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Photo } from '../photos/Photo';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ThumbnailProps {
  item: WeighInPhoto;
  isSelected: boolean;
  onSelect: (selection: WeighInSelection) => void;
}

interface ThumbnailStripProps extends Pick<ThumbnailProps, 'onSelect'> {
  selected: SelectedWeighIn | undefined;
}

function Thumbnail({ item: { weighIn, photo }, isSelected, onSelect }: ThumbnailProps): ReactNode {
  const styles = useStyles();
  const date = useFormatter().formatDateWithYear(getWeighInDay(weighIn));
  return (
    <Touchable
      aria-label={`Photo from ${date}${isSelected ? ', selected' : ''}`}
      onPress={() => onSelect({ weighInId: weighIn.id, assetId: photo.assetId })}
      style={styles.thumbnail}
    >
      <View style={[styles.outline, isSelected && styles.selectedOutline]}>
        <Photo photo={photo} style={styles.photo} />
      </View>
      <Text
        preset="caption"
        color={isSelected ? 'primary' : 'textMuted'}
        align="center"
        maxScale={1.1}
      >
        {date}
      </Text>
    </Touchable>
  );
}

/** Every photo in the journal, oldest first. Renders nothing without one. */
export function ThumbnailStrip({ selected, onSelect }: ThumbnailStripProps): ReactNode {
  const styles = useStyles();
  const weighIns = useRecords('weighIns');
  const items = useMemo(() => listWeighInPhotos(weighIns), [weighIns]);
  if (items.length === 0) {
    return null;
  }

  const selectedDay = selected?.day ?? Infinity;
  const previousIndex = items.findLastIndex(({ weighIn }) => getWeighInDay(weighIn) < selectedDay);
  return (
    <View style={styles.strip}>
      <FlashList
        horizontal
        data={items}
        keyExtractor={({ key }) => key}
        initialScrollIndex={Math.max(previousIndex, 0)}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <Thumbnail item={item} isSelected={item.photo === selected?.photo} onSelect={onSelect} />
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { height: 140, marginHorizontal: -SPACING.xl },
  content: { paddingHorizontal: SPACING.lg },
  thumbnail: { width: 96, gap: 2 },
  outline: {
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.thumbnail + 4,
  },
  selectedOutline: { borderColor: colors.primary },
  photo: { height: 110, borderRadius: RADII.thumbnail },
}));
