import { Platform } from 'react-native';
import { checkMultiple, openPhotoPicker, requestMultiple } from 'react-native-permissions';
import {
  editLimitedSelection,
  getMediaPermission,
  requestMediaPermission,
} from './deviceMediaPermission';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

function setAndroidApiLevel(apiLevel) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

test.each([
  ['granted', 'granted'],
  ['limited', 'limited'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('maps the iOS status %s to %s', async (status, expectedPermission) => {
  checkMultiple.mockResolvedValueOnce({ 'ios.permission.PHOTO_LIBRARY': status });
  expect(await getMediaPermission()).toBe(expectedPermission);
});

test.each([
  ['granted', 'granted', 'granted'],
  ['blocked', 'granted', 'limited'],
  ['denied', 'denied', 'denied'],
  ['blocked', 'blocked', 'blocked'],
])(
  'maps Android full access %s and partial access %s to %s',
  async (fullStatus, partialStatus, expectedPermission) => {
    setAndroidApiLevel(34);
    requestMultiple.mockResolvedValueOnce({
      'android.permission.READ_MEDIA_IMAGES': fullStatus,
      'android.permission.READ_MEDIA_VIDEO': fullStatus,
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED': partialStatus,
    });
    expect(await requestMediaPermission()).toBe(expectedPermission);
  },
);

test.each([
  [28, ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']],
  [32, ['READ_EXTERNAL_STORAGE']],
  [33, ['READ_MEDIA_IMAGES', 'READ_MEDIA_VIDEO']],
  [34, ['READ_MEDIA_IMAGES', 'READ_MEDIA_VIDEO', 'READ_MEDIA_VISUAL_USER_SELECTED']],
])('API level %i requests %j', async (apiLevel, expectedNames) => {
  setAndroidApiLevel(apiLevel);
  await requestMediaPermission();
  expect(requestMultiple).toHaveBeenCalledWith(
    expectedNames.map(name => `android.permission.${name}`),
  );
});

test('a request under partial access opens no dialog', async () => {
  setAndroidApiLevel(34);
  checkMultiple.mockResolvedValueOnce({
    'android.permission.READ_MEDIA_VISUAL_USER_SELECTED': 'granted',
  });
  expect(await requestMediaPermission()).toBe('limited');
  expect(requestMultiple).not.toHaveBeenCalled();
});

test('iOS edits a limited selection in the system picker', async () => {
  await editLimitedSelection();
  expect(openPhotoPicker).toHaveBeenCalledTimes(1);
});

test('Android edits a limited selection through a new request', async () => {
  setAndroidApiLevel(34);
  await editLimitedSelection();
  expect(requestMultiple).toHaveBeenCalledTimes(1);
});
