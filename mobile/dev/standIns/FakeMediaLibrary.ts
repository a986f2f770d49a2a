import type { FileStore } from '../../src/services/FileStore';
import type {
  MediaAlbum,
  MediaAsset,
  MediaKind,
  MediaLibrary,
  MediaPage,
  MediaPermission,
  MediaQuery,
} from '../../src/services/MediaLibrary';
import { SAMPLE_PHOTOS } from './samplePhotos';

const PAGE_SIZE = 18;
const FAVOURITE_COUNT = 2;
const URI_PREFIX = 'data:image/svg+xml,';
const DRAWINGS = Object.values(SAMPLE_PHOTOS);

function createAsset(durationMs: number | null, index: number): MediaAsset {
  const drawing = `${DRAWINGS[index % DRAWINGS.length]}<!-- ${index} -->`;
  return { uri: URI_PREFIX + encodeURIComponent(drawing), durationMs };
}

export class FakeMediaLibrary implements MediaLibrary {
  permission: MediaPermission = 'granted';
  /** The user's answer to the permission prompt. */
  promptResult: MediaPermission = 'granted';
  assets: Record<MediaKind, MediaAsset[]> = {
    photo: Array<null>(40).fill(null).map(createAsset),
    video: [30_000, 74_000, 754_000, 12_000, 185_000].map(createAsset),
  };
  readonly savedVideoPaths: string[] = [];

  constructor(private readonly fileStore: FileStore) {}

  async getPermission(): Promise<MediaPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<MediaPermission> {
    if (this.permission === 'denied') this.permission = this.promptResult;
    return this.permission;
  }

  async editLimitedSelection(): Promise<void> {
    this.permission = this.promptResult;
  }

  async listAlbums(): Promise<MediaAlbum[]> {
    return [{ title: 'Favourites', assetCount: FAVOURITE_COUNT }];
  }

  async listAssets({ kind, albumTitle, cursor }: MediaQuery): Promise<MediaPage> {
    const assets = albumTitle ? this.assets[kind].slice(0, FAVOURITE_COUNT) : this.assets[kind];
    const endIndex = Number(cursor) + PAGE_SIZE;
    return {
      assets: assets.slice(Number(cursor), endIndex),
      nextCursor: endIndex < assets.length ? String(endIndex) : null,
    };
  }

  importPhoto(assetUri: string, destinationPath: string): Promise<void> {
    return this.fileStore.writeText(
      destinationPath,
      decodeURIComponent(assetUri.replace(URI_PREFIX, '')),
    );
  }

  importVideo(assetUri: string, destinationPath: string): Promise<void> {
    return this.importPhoto(assetUri, destinationPath);
  }

  async saveVideo(path: string): Promise<void> {
    if (!(await this.fileStore.hasFile(path))) throw new Error(`ENOENT: ${path}`);
    this.savedVideoPaths.push(path);
  }
}
