import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { MediaImport } from '../../../modules/media-import';
import { createDeviceMediaLibrary } from './deviceMediaLibrary';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { getAlbums: jest.fn(), getPhotos: jest.fn(), saveAsset: jest.fn() },
}));
jest.mock('../../../modules/media-import', () => ({ MediaImport: { copyPhoto: jest.fn() } }));

const library = createDeviceMediaLibrary({ getUri: path => `file:///data/${path}` });

function setPage(image, hasNextPage) {
  CameraRoll.getPhotos.mockResolvedValue({
    edges: [{ node: { image } }],
    page_info: { has_next_page: hasNextPage, end_cursor: image.uri },
  });
}

test('lists videos with durations in milliseconds and the next cursor', async () => {
  setPage({ uri: 'ph://1', playableDuration: 12.3456 }, true);
  expect(await library.listAssets({ kind: 'video', albumTitle: null, cursor: null })).toEqual({
    assets: [{ uri: 'ph://1', durationMs: 12_346 }],
    nextCursor: 'ph://1',
  });
});

test('ignores the cursor that iOS returns with the last page', async () => {
  setPage({ uri: 'ph://1', playableDuration: null }, false);
  expect(await library.listAssets({ kind: 'photo', albumTitle: null, cursor: null })).toEqual({
    assets: [{ uri: 'ph://1', durationMs: null }],
    nextCursor: null,
  });
});

test('queries a later page of an album without optional fields', async () => {
  setPage({ uri: 'ph://2' }, false);
  await library.listAssets({ kind: 'photo', albumTitle: 'Bakery', cursor: 'ph://1' });
  expect(CameraRoll.getPhotos).toHaveBeenLastCalledWith({
    first: 60,
    assetType: 'Photos',
    include: [],
    after: 'ph://1',
    groupTypes: 'Album',
    groupName: 'Bakery',
  });
});

test('merges albums that share a title, largest first', async () => {
  CameraRoll.getAlbums.mockResolvedValue([
    { title: 'Shop', count: 4 },
    { title: 'Bakery', count: 2 },
    { title: 'Bakery', count: 3 },
  ]);
  expect(await library.listAlbums('photo')).toEqual([
    { title: 'Bakery', assetCount: 5 },
    { title: 'Shop', assetCount: 4 },
  ]);
});

test('imports a downscaled photo into the data directory', async () => {
  await library.importPhoto('ph://1', 'media/a.jpg');
  expect(MediaImport.copyPhoto).toHaveBeenCalledWith(
    'ph://1',
    'file:///data/media/a.jpg',
    2048,
    90,
  );
});

test('saves an export to the library as a video', async () => {
  await library.saveVideo('media/a.mp4');
  expect(CameraRoll.saveAsset).toHaveBeenCalledWith('file:///data/media/a.mp4', { type: 'video' });
});
