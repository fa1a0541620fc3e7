import {
  iosReadGalleryPermission,
  iosRequestReadWriteGalleryPermission,
  type CameraRollAuthorizationStatus,
} from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import type { PhotoLibrary, PhotoPermission } from '../services/PhotoLibrary';

type PhotoPermissions = Pick<PhotoLibrary, 'getPermission' | 'requestPermission'>;

interface AndroidPermissionNames {
  fullAccess: Permission;
  limitedAccess?: Permission;
  /** Needed to save a camera photo before scoped storage. */
  writeAccess?: Permission;
}

const ANDROID_10_API_LEVEL = 29;
const ANDROID_13_API_LEVEL = 33;
const ANDROID_14_API_LEVEL = 34;

const PERMISSIONS_BY_IOS_STATUS: Record<CameraRollAuthorizationStatus, PhotoPermission> = {
  'not-determined': 'undetermined',
  granted: 'granted',
  limited: 'limited',
  denied: 'denied',
  blocked: 'denied',
  unavailable: 'denied',
};

function createIosPermissions(): PhotoPermissions {
  return {
    getPermission: async () =>
      PERMISSIONS_BY_IOS_STATUS[await iosReadGalleryPermission('readWrite')],
    requestPermission: async () =>
      PERMISSIONS_BY_IOS_STATUS[await iosRequestReadWriteGalleryPermission()],
  };
}

function getAndroidPermissionNames(apiLevel: number): AndroidPermissionNames {
  const { PERMISSIONS } = PermissionsAndroid;
  return {
    fullAccess:
      apiLevel >= ANDROID_13_API_LEVEL
        ? PERMISSIONS.READ_MEDIA_IMAGES
        : PERMISSIONS.READ_EXTERNAL_STORAGE,
    limitedAccess:
      apiLevel >= ANDROID_14_API_LEVEL ? PERMISSIONS.READ_MEDIA_VISUAL_USER_SELECTED : undefined,
    writeAccess: apiLevel < ANDROID_10_API_LEVEL ? PERMISSIONS.WRITE_EXTERNAL_STORAGE : undefined,
  };
}

function createAndroidPermissions(apiLevel: number): PhotoPermissions {
  const { fullAccess, limitedAccess, writeAccess } = getAndroidPermissionNames(apiLevel);
  // Android reveals that it no longer shows the prompt only in the reply to a request.
  let isPromptBlocked = false;

  async function getPermission(): Promise<PhotoPermission> {
    if (await PermissionsAndroid.check(fullAccess)) {
      return 'granted';
    }
    if (limitedAccess && (await PermissionsAndroid.check(limitedAccess))) {
      return 'limited';
    }
    return isPromptBlocked ? 'denied' : 'undetermined';
  }

  async function requestPermission(): Promise<PhotoPermission> {
    const names = [fullAccess, limitedAccess, writeAccess].filter((name) => name !== undefined);
    const statuses = await PermissionsAndroid.requestMultiple(names);
    isPromptBlocked = statuses[fullAccess] === 'never_ask_again';
    return getPermission();
  }
  return { getPermission, requestPermission };
}

export function createPhotoPermissions(): PhotoPermissions {
  return Platform.OS === 'android'
    ? createAndroidPermissions(Platform.Version)
    : createIosPermissions();
}
