import { Platform } from 'react-native';
import {
  checkMultiple,
  openPhotoPicker,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
} from 'react-native-permissions';
import type { MediaPermission } from '../MediaLibrary';

const { ANDROID, IOS } = PERMISSIONS;

/** Android reports `blocked` only in the result of a request; until then it reports `denied`. */
export async function getMediaPermission(): Promise<MediaPermission> {
  return combineStatuses(await checkMultiple(listPermissions()));
}

export async function requestMediaPermission(): Promise<MediaPermission> {
  // With partial access, a request would open Android's selection dialog.
  if ((await getMediaPermission()) === 'limited') return 'limited';
  return combineStatuses(await requestMultiple(listPermissions()));
}

export async function editLimitedSelection(): Promise<void> {
  await (Platform.OS === 'ios' ? openPhotoPicker() : requestMultiple(listPermissions()));
}

function listFullAccessPermissions(): Permission[] {
  if (Platform.OS !== 'android') return [IOS.PHOTO_LIBRARY];
  if (Platform.Version >= 33) return [ANDROID.READ_MEDIA_IMAGES, ANDROID.READ_MEDIA_VIDEO];
  if (Platform.Version >= 29) return [ANDROID.READ_EXTERNAL_STORAGE];
  return [ANDROID.READ_EXTERNAL_STORAGE, ANDROID.WRITE_EXTERNAL_STORAGE];
}

function listPermissions(): Permission[] {
  const permissions = listFullAccessPermissions();
  const hasPartialAccess = Platform.OS === 'android' && Platform.Version >= 34;
  return hasPartialAccess ? [...permissions, ANDROID.READ_MEDIA_VISUAL_USER_SELECTED] : permissions;
}

function combineStatuses(statuses: Record<Permission, PermissionStatus>): MediaPermission {
  const fullAccessStatuses = listFullAccessPermissions().map(permission => statuses[permission]);
  if (fullAccessStatuses.every(status => status === 'granted')) return 'granted';
  if (fullAccessStatuses.includes('limited')) return 'limited';
  if (statuses[ANDROID.READ_MEDIA_VISUAL_USER_SELECTED] === 'granted') return 'limited';
  return fullAccessStatuses.includes('denied') ? 'denied' : 'blocked';
}
