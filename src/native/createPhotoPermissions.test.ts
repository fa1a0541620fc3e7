import { iosReadGalleryPermission } from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid } from 'react-native';
import { mockAndroidPlatform } from '../../test/mockAndroidPlatform';
import { createPhotoPermissions } from './createPhotoPermissions';

jest.mock('@react-native-camera-roll/camera-roll', () => ({ iosReadGalleryPermission: jest.fn() }));

const {
  READ_EXTERNAL_STORAGE,
  READ_MEDIA_IMAGES,
  READ_MEDIA_VISUAL_USER_SELECTED,
  WRITE_EXTERNAL_STORAGE,
} = PermissionsAndroid.PERMISSIONS;

function mockAndroidStatuses(statuses) {
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue(statuses);
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async (name) => statuses[name] === 'granted');
}

it.each([
  ['not-determined', 'undetermined'],
  ['granted', 'granted'],
  ['limited', 'limited'],
  ['denied', 'denied'],
  ['unavailable', 'denied'],
])('reads the iOS status %s as %s', async (status, expectedPermission) => {
  iosReadGalleryPermission.mockResolvedValue(status);

  expect(await createPhotoPermissions().getPermission()).toBe(expectedPermission);
});

it.each([
  [28, [READ_EXTERNAL_STORAGE, WRITE_EXTERNAL_STORAGE]],
  [29, [READ_EXTERNAL_STORAGE]],
  [32, [READ_EXTERNAL_STORAGE]],
  [33, [READ_MEDIA_IMAGES]],
  [34, [READ_MEDIA_IMAGES, READ_MEDIA_VISUAL_USER_SELECTED]],
])('on Android API level %i requests %j', async (apiLevel, expectedNames) => {
  mockAndroidPlatform(apiLevel);
  mockAndroidStatuses({});

  await createPhotoPermissions().requestPermission();

  expect(PermissionsAndroid.requestMultiple).toHaveBeenLastCalledWith(expectedNames);
});

it.each([
  ['granted', 'granted', 'granted'],
  ['never_ask_again', 'granted', 'limited'],
  ['denied', 'denied', 'undetermined'],
  ['never_ask_again', 'never_ask_again', 'denied'],
])(
  'reads Android full access %s with selected access %s as %s',
  async (fullStatus, limitedStatus, expectedPermission) => {
    mockAndroidPlatform();
    mockAndroidStatuses({
      [READ_MEDIA_IMAGES]: fullStatus,
      [READ_MEDIA_VISUAL_USER_SELECTED]: limitedStatus,
    });

    expect(await createPhotoPermissions().requestPermission()).toBe(expectedPermission);
  },
);

it('follows a grant in the Android settings after a denial', async () => {
  mockAndroidPlatform();
  mockAndroidStatuses({ [READ_MEDIA_IMAGES]: 'never_ask_again' });
  const permissions = createPhotoPermissions();
  await permissions.requestPermission();

  mockAndroidStatuses({ [READ_MEDIA_IMAGES]: 'granted' });

  expect(await permissions.getPermission()).toBe('granted');
});
