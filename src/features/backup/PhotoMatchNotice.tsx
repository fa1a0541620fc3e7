import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import { useCallback, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PhotoAccessNotice } from '../../components/photos/PhotoAccessNotice';
import { usePhotoState } from '../../components/photos/PhotoStateProvider';
import { useDatabase } from '../../database/useJournal';
import { canReadPhotos } from '../../services/PhotoLibrary';
import { useDeviceQuery } from '../../services/useDeviceQuery';
import { useFormatter } from '../../services/useFormatter';
import { useServices } from '../../services/useServices';
import { useTheme } from '../../theme/useTheme';
import { rematchPhotos, type PhotoMatchCounts } from './rematchPhotos';

function MatchProgress(): ReactNode {
  const { colors } = useTheme();
  return (
    <ListGroup>
      <ListRow
        icon={Images}
        title="Finding your photos…"
        subtitle="You don’t need to wait"
        accessory={<ActivityIndicator aria-hidden color={colors.primary} />}
      />
    </ListGroup>
  );
}

interface MatchCountsProps extends PhotoMatchCounts {
  isAccessLimited: boolean;
}

function MatchCounts({ matchedCount, totalCount, isAccessLimited }: MatchCountsProps): ReactNode {
  const { formatCount, formatInteger } = useFormatter();
  const isComplete = matchedCount === totalCount;
  const causeText = isAccessLimited
    ? 'Photo access is limited.'
    : 'Your library may still be syncing.';
  return (
    <Notice
      icon={Images}
      tone={isComplete ? 'primary' : 'notice'}
      title={`${formatInteger(matchedCount)} of ${formatCount(totalCount, 'photo')} matched`}
      message={
        isComplete
          ? 'Everything is linked to your photo library.'
          : `${causeText} To relink a photo, tap it on the Timeline.`
      }
    />
  );
}

function MatchStatus({ isAccessLimited }: { isAccessLimited: boolean }): ReactNode {
  const database = useDatabase();
  const { photoLibrary } = useServices();
  const { value, hasFailed, reloadValue } = useDeviceQuery(
    useCallback(() => rematchPhotos(database, photoLibrary), [database, photoLibrary]),
  );

  if (hasFailed) {
    return (
      <Notice
        icon={ImageOff}
        title="Couldn’t look for your photos"
        message="Every photo link is safe in your journal."
        action={{ label: 'Try again', onPress: reloadValue }}
      />
    );
  }
  return value ? <MatchCounts {...value} isAccessLimited={isAccessLimited} /> : <MatchProgress />;
}

/** Matches the journal's photos with the library as soon as it is readable, and shows the count. */
export function PhotoMatchNotice(): ReactNode {
  const { permission } = usePhotoState();
  return (
    <>
      {canReadPhotos(permission) && <MatchStatus isAccessLimited={permission === 'limited'} />}
      <PhotoAccessNotice requestMessage="A backup links to the photos in your library. Allow access to find them again." />
    </>
  );
}
