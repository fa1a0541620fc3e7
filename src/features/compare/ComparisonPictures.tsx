import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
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
import { PhotoBlend, type BlendMode } from './PhotoBlend';
import { WeightCaptions } from './WeightCaptions';

type CompareMode = 'sideBySide' | BlendMode;

const MODE_OPTIONS: readonly Option<CompareMode>[] = [
  { value: 'sideBySide', label: 'Side by side' },
  { value: 'slider', label: 'Slider' },
  { value: 'overlay', label: 'Overlay' },
];

/** The height of the header, the controls, the change and the footer. */
const RESERVED_HEIGHT = 455;
const MIN_FRAME_HEIGHT = 240;
const MIN_FRAME_ASPECT_RATIO = 0.85;
const SIDE_PALETTES = { before: LANDSCAPE_PALETTES.dusk, after: LANDSCAPE_PALETTES.sunrise };

interface PicturesProps {
  comparison: Comparison;
}

function useFrameHeight(): number {
  const { width, height } = useSafeAreaFrame();
  const maxHeight = (width - 2 * SPACING.xl) / MIN_FRAME_ASPECT_RATIO;
  return clampValue(height - RESERVED_HEIGHT, MIN_FRAME_HEIGHT, maxHeight);
}

function SidePane({ comparison, side }: PicturesProps & { side: ComparisonSide }): ReactNode {
  const { isPhotoMissing } = usePhotoState();
  const { photo } = comparison[side];
  return (
    <View style={styles.pane}>
      {photo && !isPhotoMissing(photo) ? (
        <>
          <Photo photo={photo} style={StyleSheet.absoluteFill} />
          <RevealPhotosButton photos={[photo]} />
        </>
      ) : (
        <>
          <TrendLandscape weights={[]} palette={SIDE_PALETTES[side]} groundHeight="22%" />
          <View style={styles.status}>
            <Chip icon={ImageOff} label={photo ? 'Missing' : 'No photo'} />
          </View>
        </>
      )}
      <WeightCaptions comparison={comparison} sides={[side]} />
    </View>
  );
}

function TrendPane({ comparison }: PicturesProps): ReactNode {
  const range = { startDay: comparison.before.day, endDay: comparison.after.day };
  const weights = getDailyMeans(useWeightSeries(), range);
  return (
    <View style={styles.pane}>
      <TrendLandscape weights={weights} palette={LANDSCAPE_PALETTES.sunrise} groundHeight="12%" />
      <WeightCaptions comparison={comparison} />
    </View>
  );
}

/** The two photos in the chosen mode, or the trend between the dates when neither has a photo. */
export function ComparisonPictures({ comparison }: PicturesProps): ReactNode {
  const { isPhotoMissing, permission, requestPermission } = usePhotoState();
  const height = useFrameHeight();
  const [mode, setMode] = useState<CompareMode>('sideBySide');
  const linkedPhotos = COMPARISON_SIDES.flatMap((side) => comparison[side].photo ?? []);
  const photos = linkedPhotos.filter((photo) => !isPhotoMissing(photo));
  const [beforePhoto, afterPhoto] = photos;

  function renderPanes(): ReactNode {
    if (linkedPhotos.length === 0) {
      return <TrendPane comparison={comparison} />;
    }
    if (!beforePhoto || !afterPhoto || mode === 'sideBySide') {
      return COMPARISON_SIDES.map((side) => (
        <SidePane key={side} comparison={comparison} side={side} />
      ));
    }
    return (
      <View style={styles.pane}>
        <PhotoBlend key={mode} mode={mode} beforePhoto={beforePhoto} afterPhoto={afterPhoto} />
        <RevealPhotosButton photos={photos} />
        <WeightCaptions comparison={comparison} />
      </View>
    );
  }

  return (
    <>
      {linkedPhotos.some(isPhotoMissing) && (
        <PhotoAccessNotice
          permission={permission}
          requestPermission={requestPermission}
          requestMessage="The journal needs your permission to show these photos."
        />
      )}
      {beforePhoto && afterPhoto && (
        <SegmentedControl label="View" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      )}
      <View style={[styles.frame, { height }]}>{renderPanes()}</View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', gap: SPACING.sm },
  pane: { flex: 1, borderRadius: RADII.card, overflow: 'hidden' },
  status: { alignItems: 'flex-start', padding: SPACING.md },
});
