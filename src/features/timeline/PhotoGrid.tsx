import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddWeighInButton } from '../../components/AddWeighInButton';
import { EmptyState } from '../../components/EmptyState';
import { SceneFan } from '../../components/photos/SceneFan';
import { Text } from '../../components/Text';
import type { WeighInPhoto } from '../../domain/photos/photoLists';
import { getWeighInDay } from '../../domain/records/weighIn';
import { useTabReselection } from '../../navigation/useTabReselection';
import { useFormatter } from '../../services/useFormatter';
import { SPACING } from '../../theme/tokens';
import { PhotoTile } from './PhotoTile';
import { useJournalPhotos } from './useJournalPhotos';

function GridCell({ item }: { item: WeighInPhoto }): ReactNode {
  const { formatDate, formatWeight } = useFormatter();
  return (
    <View style={styles.cell}>
      <PhotoTile item={item} style={styles.photo} />
      <Text preset="label" maxScale={1.2} style={styles.weight}>
        {formatWeight(item.weighIn.weightKg)}
      </Text>
      <Text preset="caption" color="textMuted" maxScale={1.2}>
        {formatDate(getWeighInDay(item.weighIn))}
      </Text>
    </View>
  );
}

export function PhotoGrid(): ReactNode {
  const listRef = useRef<FlashListRef<WeighInPhoto>>(null);
  useTabReselection(() => listRef.current?.scrollToTop());
  return (
    <FlashList
      ref={listRef}
      data={useJournalPhotos()}
      numColumns={3}
      keyExtractor={(item) => item.key}
      renderItem={({ item }) => <GridCell item={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <View style={styles.cell}>
          <EmptyState
            illustration={<SceneFan scenes={['dusk', 'beach', 'meal']} />}
            title="No photos yet"
            message="Link a photo to any weigh-in, and it appears here with its date and weight."
          >
            <AddWeighInButton />
          </EmptyState>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.xl - SPACING.xs },
  cell: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.lg },
  photo: { aspectRatio: 3 / 4 },
  weight: { marginTop: 6 },
});
