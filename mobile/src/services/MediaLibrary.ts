/** `denied` can be requested; `blocked` can only be changed in the system settings. */
export type MediaPermission = 'granted' | 'limited' | 'denied' | 'blocked';

export type MediaKind = 'photo' | 'video';

export interface MediaAsset {
  /** A library URI (`ph://` or `content://`) that expo-image displays, for videos too. */
  uri: string;
  /** Null for a photo. */
  durationMs: number | null;
}

export interface MediaAlbum {
  title: string;
  assetCount: number;
}

export interface MediaPage {
  assets: MediaAsset[];
  nextCursor: string | null;
}

export interface MediaQuery {
  kind: MediaKind;
  albumTitle: string | null;
  cursor: string | null;
}

/** The system photo library. Paths are `FileStore` paths whose parent directory exists. */
export interface MediaLibrary {
  getPermission(): Promise<MediaPermission>;
  requestPermission(): Promise<MediaPermission>;
  /** Lets the user change which items the app can see under limited access. */
  editLimitedSelection(): Promise<void>;
  listAlbums(kind: MediaKind): Promise<MediaAlbum[]>;
  /** Newest first. */
  listAssets(query: MediaQuery): Promise<MediaPage>;
  /** Writes a downscaled JPEG without metadata. */
  importPhoto(assetUri: string, destinationPath: string): Promise<void>;
  importVideo(assetUri: string, destinationPath: string): Promise<void>;
  saveVideo(path: string): Promise<void>;
}
