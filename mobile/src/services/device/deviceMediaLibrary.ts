import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { MediaImport } from '../../../modules/media-import';
import type { FileStore } from '../FileStore';
import type { MediaAlbum, MediaKind, MediaLibrary, MediaPage, MediaQuery } from '../MediaLibrary';
import {
  editLimitedSelection,
  getMediaPermission,
  requestMediaPermission,
} from './deviceMediaPermission';

const ASSET_TYPES = { photo: 'Photos', video: 'Videos' } as const;
const PAGE_SIZE = 60;
const MAX_PHOTO_EDGE_PIXELS = 2048;
const JPEG_QUALITY_PERCENT = 90;

export function createDeviceMediaLibrary(fileStore: FileStore): MediaLibrary {
  return {
    getPermission: getMediaPermission,
    requestPermission: requestMediaPermission,
    editLimitedSelection,
    listAlbums,
    listAssets,
    importPhoto: (assetUri, destinationPath) =>
      MediaImport.copyPhoto(
        assetUri,
        fileStore.getUri(destinationPath),
        MAX_PHOTO_EDGE_PIXELS,
        JPEG_QUALITY_PERCENT,
      ),
    importVideo: (assetUri, destinationPath) =>
      MediaImport.copyVideo(assetUri, fileStore.getUri(destinationPath)),
    async saveVideo(path) {
      await CameraRoll.saveAsset(fileStore.getUri(path), { type: 'video' });
    },
  };
}

async function listAlbums(kind: MediaKind): Promise<MediaAlbum[]> {
  const albums = await CameraRoll.getAlbums({ assetType: ASSET_TYPES[kind], albumType: 'Album' });

  // `getPhotos` selects albums by title, so albums that share a title are one album here.
  const assetCounts = new Map<string, number>();
  for (const { title, count } of albums) {
    assetCounts.set(title, (assetCounts.get(title) ?? 0) + count);
  }
  return [...assetCounts]
    .map(([title, assetCount]) => ({ title, assetCount }))
    .sort((first, second) => second.assetCount - first.assetCount);
}

async function listAssets({ kind, albumTitle, cursor }: MediaQuery): Promise<MediaPage> {
  const { edges, page_info: pageInfo } = await CameraRoll.getPhotos({
    first: PAGE_SIZE,
    assetType: ASSET_TYPES[kind],
    // Without this array, iOS reads every optional field, including the location.
    include: kind === 'video' ? ['playableDuration'] : [],
    ...(cursor !== null && { after: cursor }),
    // iOS ignores `groupName` unless `groupTypes` is set.
    ...(albumTitle !== null && { groupTypes: 'Album', groupName: albumTitle }),
  });
  return {
    assets: edges.map(({ node: { image } }) => ({
      uri: image.uri,
      durationMs: kind === 'video' ? Math.round(image.playableDuration * 1000) : null,
    })),
    nextCursor: pageInfo.has_next_page ? (pageInfo.end_cursor ?? null) : null,
  };
}
