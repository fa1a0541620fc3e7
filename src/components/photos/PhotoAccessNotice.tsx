import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useServices } from '../../services/useServices';
import { Notice } from '../Notice';
import { usePhotoState } from './PhotoStateProvider';

interface PhotoAccessNoticeProps {
  /** Says why access is needed, before the system prompt has been shown. */
  requestMessage?: string;
}

/** Explains any photo permission other than full access. */
export function PhotoAccessNotice({
  requestMessage = 'Link a photo to your weigh-in. Photos stay in your library and are never copied.',
}: PhotoAccessNoticeProps): ReactNode {
  const { linking } = useServices();
  const { permission, requestPermission } = usePhotoState();
  const settingsAction = { label: 'Open Settings', onPress: linking.openSystemSettings };

  switch (permission) {
    case 'undetermined':
      return (
        <Notice
          icon={Images}
          tone="primary"
          message={requestMessage}
          action={{ label: 'Allow photo access', onPress: requestPermission }}
        />
      );
    case 'denied':
      return (
        <Notice
          icon={ImageOff}
          message="Photo access is off, so the journal can’t suggest or show your photos."
          action={settingsAction}
        />
      );
    case 'limited':
      return (
        <Notice
          icon={Images}
          tone="neutral"
          message="The journal sees only the photos you’ve chosen to share with it."
          action={settingsAction}
        />
      );
    default:
      return null;
  }
}
