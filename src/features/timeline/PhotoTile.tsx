import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon } from '../../components/Icon';
import { PhotoButton } from '../../components/photos/PhotoButton';
import { usePhotoState } from '../../components/photos/PhotoStateProvider';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { WeighInPhoto } from '../../domain/photos/photoLists';
import { getWeighInDay } from '../../domain/records/weighIn';
import { useNavigation } from '../../navigation/useNavigation';
import { useFormatter } from '../../services/useFormatter';
import { RADII } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { usePhotoRelink } from './usePhotoRelink';

interface PhotoTileProps {
  item: WeighInPhoto;
  style: StyleProp<ViewStyle>;
}

/** A linked photo that opens the viewer, or a placeholder that offers to relink it. */
export function PhotoTile({ item, style }: PhotoTileProps): ReactNode {
  const styles = useStyles();
  const { openModal } = useNavigation();
  const { isPhotoMissing } = usePhotoState();
  const offerRelink = usePhotoRelink();
  const dateText = useFormatter().formatDate(getWeighInDay(item.weighIn));

  if (isPhotoMissing(item.photo)) {
    return (
      <Touchable
        aria-label={`Relink missing photo from ${dateText}`}
        onPress={() => offerRelink(item)}
        style={[styles.tile, styles.placeholder, style]}
      >
        <Icon icon={ImageOff} color="primary" size={18} />
        <Text preset="caption" color="primary" maxScale={1.15}>
          Relink
        </Text>
      </Touchable>
    );
  }
  return (
    <PhotoButton
      photo={item.photo}
      label={`Photo from ${dateText}`}
      onPress={() => openModal({ name: 'photoViewer', photoKey: item.key })}
      style={[styles.tile, style]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { borderRadius: RADII.thumbnail },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textMuted,
  },
}));
