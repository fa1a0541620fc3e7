import Camera from 'lucide-react-native/icons/camera';
import { useCallback, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { FieldProps } from '../../components/form/useForm';
import { Icon } from '../../components/Icon';
import { PhotoAccessNotice } from '../../components/photos/PhotoAccessNotice';
import { PhotoLoadFailure } from '../../components/photos/PhotoLoadFailure';
import { SelectablePhoto } from '../../components/photos/SelectablePhoto';
import { usePhotoState } from '../../components/photos/PhotoStateProvider';
import { usePhotoPicker } from '../../components/photos/usePhotoPicker';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { EpochDay } from '../../domain/dates/epochDay';
import { getDayStartEpochMs } from '../../domain/dates/timestamp';
import { deduplicatePhotos, includesPhoto, togglePhoto } from '../../domain/photos/photoLists';
import type { PhotoReference } from '../../domain/records/weighIn';
import { canReadPhotos } from '../../services/PhotoLibrary';
import { useDeviceQuery, type DeviceQuery } from '../../services/useDeviceQuery';
import { useServices } from '../../services/useServices';
import { RADII, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { useCamera } from './useCamera';

const MAX_SUGGESTION_COUNT = 40;

interface PhotoFieldProps extends FieldProps<PhotoReference[]> {
  day: EpochDay;
}

function usePhotoSuggestions(day: EpochDay, canRead: boolean): DeviceQuery<PhotoReference[]> {
  const { clock, photoLibrary } = useServices();
  return useDeviceQuery(
    useCallback(async () => {
      if (!canRead) {
        return [];
      }
      const takenWithin = {
        startEpochMs: getDayStartEpochMs(day, clock.timeZone),
        endEpochMs: getDayStartEpochMs(day + 1, clock.timeZone),
      };
      return (await photoLibrary.listPhotos({ pageSize: MAX_SUGGESTION_COUNT, takenWithin }))
        .photos;
    }, [canRead, clock, day, photoLibrary]),
  );
}

export function PhotoField({ day, value, onChange }: PhotoFieldProps): ReactNode {
  const styles = useStyles();
  const pickPhotos = usePhotoPicker();
  const takePhoto = useCamera();
  const { permission } = usePhotoState();
  const canRead = canReadPhotos(permission);
  const suggestions = usePhotoSuggestions(day, canRead);
  // These lead the strip and stay in it when deselected, so toggling never moves a photo.
  const [pinnedPhotos, setPinnedPhotos] = useState(value);
  const photos = deduplicatePhotos([...pinnedPhotos, ...(suggestions.value ?? []), ...value]);

  function selectAndPin(selectedPhotos: PhotoReference[] | undefined): void {
    if (selectedPhotos) {
      setPinnedPhotos(selectedPhotos);
      onChange(selectedPhotos);
    }
  }

  async function chooseFromLibrary(): Promise<void> {
    selectAndPin(await pickPhotos({ title: 'All photos', initialSelection: value }));
  }

  async function attachNewPhoto(): Promise<void> {
    const photo = await takePhoto();
    selectAndPin(photo && [...value, photo]);
  }

  return (
    <Section
      title="Photos from this day"
      action={canRead ? { label: 'All photos', onPress: chooseFromLibrary } : undefined}
    >
      {(canRead || photos.length > 0) && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.stripContent}
        >
          {canRead && (
            <Touchable onPress={attachNewPhoto} style={[styles.tile, styles.cameraTile]}>
              <Icon icon={Camera} color="primary" size={22} />
              <Text preset="caption" color="primary" maxScale={1.3}>
                Camera
              </Text>
            </Touchable>
          )}
          {photos.map((photo) => (
            <SelectablePhoto
              key={photo.assetId}
              photo={photo}
              isSelected={includesPhoto(value, photo)}
              onToggle={() => onChange(togglePhoto(value, photo))}
              style={styles.tile}
            />
          ))}
          {suggestions.value && photos.length === 0 && (
            <View style={styles.emptyMessage}>
              <Text preset="detail" color="textMuted">
                None found. Take one, or look in All&nbsp;photos.
              </Text>
            </View>
          )}
        </ScrollView>
      )}
      {suggestions.hasFailed && <PhotoLoadFailure onRetry={suggestions.reloadValue} />}
      <PhotoAccessNotice />
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { marginHorizontal: -SPACING.xl },
  stripContent: { gap: SPACING.sm, paddingHorizontal: SPACING.xl },
  tile: { width: 92, height: 116 },
  cameraTile: {
    width: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.primaryMuted,
  },
  emptyMessage: { width: 192, justifyContent: 'center', paddingLeft: SPACING.sm },
}));
