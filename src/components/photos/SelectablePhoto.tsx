import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { toEpochDay } from '../../domain/dates/epochDay';
import { createTimestampAtInstant, getLocalTime, toEpochMs } from '../../domain/dates/timestamp';
import { useFormatter } from '../../services/useFormatter';
import { useServices } from '../../services/useServices';
import { RADII } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Photo, type PhotoProps } from './Photo';
import { usePhotoState } from './PhotoStateProvider';

interface SelectablePhotoProps extends Pick<PhotoProps, 'photo' | 'isRevealed' | 'style'> {
  isSelected: boolean;
  onToggle: () => void;
}

export function SelectablePhoto({
  photo,
  isRevealed,
  isSelected,
  onToggle,
  style,
}: SelectablePhotoProps): ReactNode {
  const styles = useStyles();
  const { clock } = useServices();
  const { formatDate, formatTime } = useFormatter();
  const { isPhotoBlurred, revealPhoto } = usePhotoState();
  const takenAt = createTimestampAtInstant(toEpochMs(photo.takenAt), clock.timeZone);
  const isBlurred = !isRevealed && isPhotoBlurred(photo);

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`Photo taken ${formatDate(toEpochDay(takenAt))} at ${formatTime(getLocalTime(takenAt))}`}
      onPress={() => (isBlurred ? revealPhoto(photo) : onToggle())}
      style={[styles.frame, style]}
    >
      <Photo photo={photo} isRevealed={isRevealed} style={StyleSheet.absoluteFill} />
      {isSelected && (
        <View style={[StyleSheet.absoluteFill, styles.selectionBorder]}>
          <View style={styles.checkBadge}>
            <Icon icon={Check} color="onPrimary" size={14} />
          </View>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { borderRadius: RADII.thumbnail, overflow: 'hidden' },
  selectionBorder: {
    alignItems: 'flex-end',
    padding: 4,
    borderRadius: RADII.thumbnail,
    borderWidth: 3,
    borderColor: colors.primary,
  },
  checkBadge: { padding: 4, borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
