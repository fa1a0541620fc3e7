import { useConfirmation, type ConfirmationRequest } from '../../components/sheets/useConfirmation';
import { useAlertDismissal } from '../../components/useAlertDismissal';
import type { PhotoReference } from '../../domain/records/weighIn';
import type { CaptureResult } from '../../services/PhotoLibrary';
import { useServices } from '../../services/useServices';

const LIBRARY_NOTICE: ConfirmationRequest = {
  title: 'Photos go to your library',
  message:
    'The journal links to photos and never keeps a copy. A photo you take here is saved to your photo library, and syncs wherever your library does.',
  confirmLabel: 'Open camera',
};

const DENIED_NOTICE: ConfirmationRequest = {
  title: 'Camera access is off',
  message: 'Allow the camera in Settings to take a photo from here.',
  confirmLabel: 'Open Settings',
};

const FAILURE_NOTICE: ConfirmationRequest = {
  title: 'Couldn’t take a photo',
  message:
    'The camera isn’t available, or the photo couldn’t be saved. Your weigh-in is still here.',
  confirmLabel: 'Try again',
};

/** Returns a function that takes a photo. It explains where photos are saved before the first. */
export function useCamera(): () => Promise<PhotoReference | undefined> {
  const { linking, photoLibrary } = useServices();
  const requestConfirmation = useConfirmation();
  const libraryNotice = useAlertDismissal({ kind: 'camera' });

  async function capturePhoto(): Promise<PhotoReference | undefined> {
    const result = await photoLibrary
      .capturePhoto()
      .catch((): CaptureResult => ({ status: 'unavailable' }));
    switch (result.status) {
      case 'captured':
        return result.photo;
      case 'cancelled':
        return undefined;
      case 'denied':
        if (await requestConfirmation(DENIED_NOTICE)) {
          await linking.openSystemSettings();
        }
        return undefined;
      case 'unavailable':
        return (await requestConfirmation(FAILURE_NOTICE)) ? capturePhoto() : undefined;
    }
  }

  return async () => {
    if (!libraryNotice.isDismissed) {
      if (!(await requestConfirmation(LIBRARY_NOTICE))) {
        return undefined;
      }
      await libraryNotice.saveDismissal();
    }
    return capturePhoto();
  };
}
