import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip } from '../../components/Chip';
import { LANDSCAPE_PALETTES } from '../../components/landscape/landscapePalettes';
import { TrendLandscape } from '../../components/landscape/TrendLandscape';
import { Photo } from '../../components/photos/Photo';
import { PhotoAccessNotice } from '../../components/photos/PhotoAccessNotice';
import { usePhotoState } from '../../components/photos/PhotoStateProvider';
import { RevealPhotosButton } from '../../components/photos/RevealPhotosButton';
import { SegmentedControl, type Option } from '../../components/SegmentedControl';
import { useWeightSeries } from '../../database/useJournal';
import {
  COMPARISON_SIDES,
  type Comparison,
  type ComparisonSide,
} from '../../domain/compare/computeComparison';
import { clampValue } from '../../domain/math';
import { getDailyMeans } from '../../domain/weight/weightSeries';
import { RADII, SPACING } from '../../theme/tokens';
import { OverlayPhotoStack, SliderPhotoStack } from './PhotoStack';
import { WeightCaptions } from './WeightCaptions';

type CompareMode = 'sideBySide' | 'slider' | 'overlay';

const MODE_OPTIONS: readonly Option<CompareMode>[] = [
  { value: 'sideBySide', label: 'Side by side' },
  { value: 'slider', label: 'Slider' },
  { value: 'overlay', label: 'Overlay' },
];

/** The height of the header, the dates, the change and the footer. */
const RESERVED_HEIGHT = 316;
/** The height of the mode control, and of the visible part of the body composition. */
const OPTIONAL_ROW_HEIGHT = 55;
const GROUND_HEIGHT = 60;
const MIN_FRAME_HEIGHT = 256;
const MIN_FRAME_ASPECT_RATIO = 0.85;
const SIDE_PALETTES = { before: LANDSCAPE_PALETTES.dusk, after: LANDSCAPE_PALETTES.sunrise };

interface PicturesProps {
  comparison: Comparison;
}

function useFrameHeight(optionalRowCount: number): number {
  const { width, height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  const reservedHeight = top + bottom + RESERVED_HEIGHT + optionalRowCount * OPTIONAL_ROW_HEIGHT;
  const maxHeight = (width - 2 * SPACING.xl) / MIN_FRAME_ASPECT_RATIO;
  return clampValue(height - reservedHeight, MIN_FRAME_HEIGHT, maxHeight);
}

function SidePane({ comparison, side }: PicturesProps & { side: ComparisonSide }): ReactNode {
  const { isPhotoMissing, permission } = usePhotoState();
  const unavailableLabel = permission === 'denied' ? 'No access' : 'Missing';
  const { photo } = comparison[side];
  const hasPhoto = photo !== undefined && !isPhotoMissing(photo);
  return (
    <View style={styles.pane}>
      {hasPhoto ? (
        <>
          <Photo photo={photo} style={StyleSheet.absoluteFill} />
          <RevealPhotosButton photos={[photo]} />
        </>
      ) : (
        <>
          <TrendLandscape weights={[]} palette={SIDE_PALETTES[side]} groundHeight={GROUND_HEIGHT} />
          <View style={styles.status}>
            <Chip icon={ImageOff} label={photo ? unavailableLabel : 'No photo'} />
          </View>
        </>
      )}
      <WeightCaptions comparison={comparison} sides={[side]} isOnPhoto={hasPhoto} />
    </View>
  );
}

function TrendPane({ comparison }: PicturesProps): ReactNode {
  const range = { startDay: comparison.before.day, endDay: comparison.after.day };
  const weights = getDailyMeans(useWeightSeries(), range);
  return (
    <View style={styles.pane}>
      <TrendLandscape
        weights={weights}
        palette={LANDSCAPE_PALETTES.sunrise}
        groundHeight={GROUND_HEIGHT}
      />
      <WeightCaptions comparison={comparison} isOnPhoto={false} />
    </View>
  );
}

/** The two photos in the chosen mode, or the trend between the dates when neither has a photo. */
export function ComparisonPictures({ comparison }: PicturesProps): ReactNode {
  const { isPhotoMissing } = usePhotoState();
  const [mode, setMode] = useState<CompareMode>('sideBySide');
  const linkedPhotos = COMPARISON_SIDES.flatMap((side) => comparison[side].photo ?? []);
  const photos = linkedPhotos.filter((photo) => !isPhotoMissing(photo));
  const [beforePhoto, afterPhoto] = photos;
  const hasBothPhotos = beforePhoto !== undefined && afterPhoto !== undefined;
  const hasComposition = (comparison.bodyFatPct ?? comparison.leanKg) !== undefined;
  const height = useFrameHeight(Number(hasBothPhotos) + Number(hasComposition));

  function renderPictures(): ReactNode {
    if (!hasBothPhotos || mode === 'sideBySide') {
      return (
        <View style={[styles.frame, { height }]}>
          {linkedPhotos.length === 0 ? (
            <TrendPane comparison={comparison} />
          ) : (
            COMPARISON_SIDES.map((side) => (
              <SidePane key={side} comparison={comparison} side={side} />
            ))
          )}
        </View>
      );
    }
    const PhotoStack = mode === 'slider' ? SliderPhotoStack : OverlayPhotoStack;
    return (
      <PhotoStack beforePhoto={beforePhoto} afterPhoto={afterPhoto}>
        <WeightCaptions isOnPhoto comparison={comparison} />
        <RevealPhotosButton photos={photos} />
      </PhotoStack>
    );
  }

  return (
    <>
      {linkedPhotos.some(isPhotoMissing) && (
        <PhotoAccessNotice requestMessage="The journal needs your permission to show these photos." />
      )}
      {hasBothPhotos && (
        <SegmentedControl label="View" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      )}
      {renderPictures()}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', gap: SPACING.sm },
  pane: { flex: 1, borderRadius: RADII.card, overflow: 'hidden' },
  status: { alignItems: 'flex-start', padding: SPACING.md },
});
