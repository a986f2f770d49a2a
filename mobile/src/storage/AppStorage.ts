import { EMPTY_COMPOSER } from '../domain/posts/composer';
import type { ReelProject } from '../domain/reels/reelProject';
import type { FileStore } from '../services/FileStore';
import type { KeyValueStore } from '../services/KeyValueStore';
import { FileRepository } from './FileRepository';
import { composerFormat } from './formats/composerFormat';
import { reelProjectFormat } from './formats/reelProjectFormat';
import { listMediaPaths } from './mediaPaths';
import { PostRepository } from './PostRepository';
import { StorageQueue } from './StorageQueue';
import { ValueRepository } from './ValueRepository';

/** The app's records. After launch, every repository operation runs through `queue`. */
export class AppStorage {
  readonly queue = new StorageQueue();
  readonly values: ValueRepository;
  readonly posts: PostRepository;
  readonly reels: FileRepository<ReelProject>;

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly fileStore: FileStore,
  ) {
    this.values = new ValueRepository(keyValueStore);
    this.posts = new PostRepository(fileStore);
    this.reels = new FileRepository(fileStore, reelProjectFormat, 'reels');
  }

  countUnreadableRecords(): number {
    return (
      this.values.unreadableKeys.size +
      this.posts.unreadablePaths.size +
      this.reels.unreadablePaths.size
    );
  }

  /** The media files of the stored records, without those of archived posts not loaded yet. */
  listReferencedMediaPaths(): Promise<string[]> {
    return this.queue.runOperation(async () => {
      const composer = (await this.values.load(composerFormat)) ?? EMPTY_COMPOSER;
      return listMediaPaths(
        [composer, ...this.posts.listStoredRecords()],
        this.reels.listStoredRecords(),
      );
    });
  }

  /** Deletes every record, media file and cache. This instance never writes again. */
  async deleteAll(): Promise<void> {
    await this.queue.close();
    for (const name of await this.fileStore.listDirectory(''))
      await this.fileStore.deletePath(name);
    // The profile goes last: after an interruption the user returns to Settings and can repeat.
    await this.keyValueStore.clear();
  }
}
