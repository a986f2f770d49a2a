// An archive is a header, a JSON manifest, and the photos' bytes in the manifest's order. That
// lets a phone validate it without reading the photos, and extract it in constant memory.
import type { Post } from '../../domain/posts/post';
import type { Preferences, Profile } from '../../domain/profile/profile';
import { profileInputSchema } from '../../domain/profile/profileInput';
import type { FileStore } from '../../services/FileStore';
import { backupManifestFormat } from '../formats/backupManifestFormat';
import { postFormat } from '../formats/postFormat';
import { VALUE_FORMATS } from '../formats/valueFormats';
import { decodeRecord, encodeRecord, NewerVersionError } from '../recordFormat';
import { BackupError } from './BackupError';

const HEADER_PATTERN = /^HOOKLINE BACKUP (\d{10})\n$/;
const HEADER_BYTE_COUNT = formatHeader(0).length;
const CHUNK_BYTE_COUNT = 96 * 1024;
/** Android's file API takes offsets as 32-bit integers. */
const MAX_ARCHIVE_BYTE_COUNT = 2_000_000_000;
const MAX_MANIFEST_BYTE_COUNT = 64_000_000;

interface BackupContent {
  createdAt: string;
  profile: Profile;
  preferences: Preferences;
  posts: Post[];
}

interface ByteRange {
  offset: number;
  byteCount: number;
}

export interface ArchivedPhoto extends ByteRange {
  path: string;
}

export interface Backup extends BackupContent {
  photos: ArchivedPhoto[];
}

function formatHeader(manifestByteCount: number): string {
  return `HOOKLINE BACKUP ${String(manifestByteCount).padStart(10, '0')}\n`;
}

function sumByteCounts(photos: { byteCount: number }[]): number {
  return photos.reduce((sum, photo) => sum + photo.byteCount, 0);
}

function assertSizeLimit(byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount)
    throw new BackupError('tooLarge', `${byteCount} bytes exceed the limit of ${maxByteCount}.`);
}

function assertComplete(fileSize: number, expectedSize: number): void {
  if (fileSize < expectedSize)
    throw new BackupError('truncated', `The archive has ${fileSize} of ${expectedSize} bytes.`);
}

async function appendRange(
  fileStore: FileStore,
  sourcePath: string,
  range: ByteRange,
  destinationPath: string,
): Promise<void> {
  for (let copiedCount = 0; copiedCount < range.byteCount; copiedCount += CHUNK_BYTE_COUNT) {
    const byteCount = Math.min(CHUNK_BYTE_COUNT, range.byteCount - copiedCount);
    await fileStore.appendBytes(
      destinationPath,
      await fileStore.readBytes(sourcePath, range.offset + copiedCount, byteCount),
    );
  }
}

/** `archivePath` must not exist. Videos, and photos whose file is missing, are left out. */
export async function writeArchive(
  fileStore: FileStore,
  archivePath: string,
  content: BackupContent,
): Promise<void> {
  const photos: { path: string; byteCount: number }[] = [];
  for (const path of new Set(content.posts.flatMap(post => post.photoPath ?? []))) {
    const byteCount = (await fileStore.hasFile(path)) ? await fileStore.getFileSize(path) : 0;
    if (byteCount > 0) photos.push({ path, byteCount });
  }

  const manifest = encodeRecord(backupManifestFormat, {
    createdAt: content.createdAt,
    profile: encodeRecord(VALUE_FORMATS.profile, content.profile),
    preferences: encodeRecord(VALUE_FORMATS.preferences, content.preferences),
    posts: content.posts.map(post => encodeRecord(postFormat, { ...post, videoPath: null })),
    photos,
  });
  const manifestByteCount = new TextEncoder().encode(manifest).length;
  assertSizeLimit(manifestByteCount, MAX_MANIFEST_BYTE_COUNT);
  assertSizeLimit(
    HEADER_BYTE_COUNT + manifestByteCount + sumByteCounts(photos),
    MAX_ARCHIVE_BYTE_COUNT,
  );

  await fileStore.writeText(archivePath, formatHeader(manifestByteCount) + manifest);
  for (const { path, byteCount } of photos)
    await appendRange(fileStore, path, { offset: 0, byteCount }, archivePath);
}

/** Validates the whole archive and changes nothing. Throws a `BackupError` for a bad file. */
export async function readArchive(fileStore: FileStore, archivePath: string): Promise<Backup> {
  const readText = async (offset: number, byteCount: number) =>
    new TextDecoder().decode(await fileStore.readBytes(archivePath, offset, byteCount));

  const fileSize = await fileStore.getFileSize(archivePath);
  assertSizeLimit(fileSize, MAX_ARCHIVE_BYTE_COUNT);
  const header =
    fileSize < HEADER_BYTE_COUNT ? null : HEADER_PATTERN.exec(await readText(0, HEADER_BYTE_COUNT));
  if (!header) throw new BackupError('wrongFile', `${archivePath} has no backup header.`);

  const manifestByteCount = Number(header[1]);
  const photosOffset = HEADER_BYTE_COUNT + manifestByteCount;
  assertSizeLimit(manifestByteCount, MAX_MANIFEST_BYTE_COUNT);
  assertComplete(fileSize, photosOffset);

  const backup = decodeManifest(await readText(HEADER_BYTE_COUNT, manifestByteCount), photosOffset);
  assertComplete(fileSize, photosOffset + sumByteCounts(backup.photos));
  return backup;
}

function decodeManifest(text: string, photosOffset: number): Backup {
  try {
    const manifest = decodeRecord(backupManifestFormat, text);
    const profile = decodeRecord(VALUE_FORMATS.profile, manifest.profile);
    if (!profile || !profileInputSchema.safeParse(profile).success)
      throw new Error('profile is invalid.');

    const photos: ArchivedPhoto[] = [];
    let offset = photosOffset;
    for (const photo of manifest.photos) {
      photos.push({ ...photo, offset });
      offset += photo.byteCount;
    }
    return {
      createdAt: manifest.createdAt,
      profile,
      preferences: decodeRecord(VALUE_FORMATS.preferences, manifest.preferences),
      posts: manifest.posts.map(post => decodeRecord(postFormat, post)),
      photos,
    };
  } catch (error) {
    throw new BackupError(
      error instanceof NewerVersionError ? 'newerVersion' : 'corrupt',
      String(error),
    );
  }
}

/** The photo appears at its path complete or not at all. */
export async function extractPhoto(
  fileStore: FileStore,
  archivePath: string,
  photo: ArchivedPhoto,
): Promise<void> {
  const temporaryPath = `${archivePath}.photo`;
  await fileStore.deletePath(temporaryPath);
  await appendRange(fileStore, archivePath, photo, temporaryPath);
  await fileStore.moveFile(temporaryPath, photo.path);
}
