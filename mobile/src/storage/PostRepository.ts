import { millisecondsInDay } from 'date-fns/constants';
import type { InstantRange } from '../domain/planning/calendar';
import { getPostInstant, type Post } from '../domain/posts/post';
import type { FileStore } from '../services/FileStore';
import { FileRepository } from './FileRepository';
import { postBatchFormat, postFormat, type PostBatch } from './formats/postFormat';

const ACTIVE_DIRECTORY = 'posts/active';
const ARCHIVE_DIRECTORY = 'posts/archive';
const BATCH_DIRECTORY = 'posts/batches';
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** Longer than a week, so that the weekly goal never needs the archive. */
const ARCHIVE_AGE_MS = 8 * millisecondsInDay;

function getUtcDate(instant: string): string {
  return instant.slice(0, 10);
}

function listUtcDates({ start, end }: InstantRange): string[] {
  const dates = [];
  for (
    let timeMs = Date.parse(getUtcDate(start));
    timeMs <= Date.parse(end);
    timeMs += millisecondsInDay
  ) {
    dates.push(getUtcDate(new Date(timeMs).toISOString()));
  }
  return dates;
}

/**
 * Launch reads only the active directory. Older published and missed posts move to one archive
 * directory per UTC date and load on demand, so launch time does not grow with the history.
 */
export class PostRepository extends FileRepository<Post> {
  private readonly batches: FileRepository<PostBatch>;
  private abortedBatches: PostBatch[] = [];
  private unloadedArchiveDates: Set<string> | null = null;

  constructor(fileStore: FileStore) {
    super(fileStore, postFormat, ACTIVE_DIRECTORY);
    this.batches = new FileRepository(fileStore, postBatchFormat, BATCH_DIRECTORY);
  }

  /** Returns archived posts that are not loaded yet: those on the dates of `range`, or all. */
  async loadArchive(range?: InstantRange): Promise<Post[]> {
    const unloadedDates = await this.getUnloadedArchiveDates();
    const posts: Post[] = [];
    for (const date of range ? listUtcDates(range) : unloadedDates) {
      if (!unloadedDates.has(date)) continue;
      const directory = `${ARCHIVE_DIRECTORY}/${date}`;
      try {
        posts.push(...(await this.load(directory)));
        unloadedDates.delete(date);
        this.unreadablePaths.delete(directory);
      } catch {
        this.unreadablePaths.add(directory);
      }
    }
    return posts;
  }

  /**
   * Splits the unloaded part of the archive into ranges, newest first. Each has twice the dates of
   * the one before, because the store reprocesses all loaded posts for each page.
   */
  async listArchivePages(firstDateCount: number): Promise<InstantRange[]> {
    const dates = [...(await this.getUnloadedArchiveDates())]
      .filter(name => DATE_PATTERN.test(name))
      .sort();
    const pages: InstantRange[] = [];
    while (dates.length > 0) {
      const pageDates = dates.splice(-firstDateCount * 2 ** pages.length);
      pages.push({
        start: `${pageDates[0]}T00:00:00.000Z`,
        end: `${pageDates.at(-1)}T23:59:59.999Z`,
      });
    }
    return pages;
  }

  async archiveOldPosts(posts: readonly Post[], now: Date): Promise<void> {
    const cutoff = new Date(now.getTime() - ARCHIVE_AGE_MS).toISOString();
    for (const post of posts) {
      const instant = getPostInstant(post);
      const isSettled = post.status === 'published' || post.status === 'missed';
      if (isSettled && instant !== null && instant < cutoff && this.isStored(post)) {
        await this.move(post.id, `${ARCHIVE_DIRECTORY}/${getUtcDate(instant)}`);
      }
    }
  }

  /** Saves all of the new `posts` or none. Deleting the batch record commits them. */
  async saveBatch(batchId: string, posts: readonly Post[]): Promise<void> {
    // A retry has the same post ids, so launch would roll it back with the aborted batch.
    await this.rollBackAbortedBatches();
    const batch = { id: batchId, postIds: posts.map(post => post.id) };
    await this.batches.save(batch);
    try {
      for (const post of posts) await this.save(post);
      await this.batches.delete(batch.id);
    } catch (error) {
      this.abortedBatches.push(batch);
      await this.rollBackAbortedBatches();
      throw error;
    }
  }

  /** Returns the active posts, without those of a batch that was interrupted. */
  async loadActive(): Promise<Post[]> {
    const [posts, interruptedBatches] = await Promise.all([this.load(), this.batches.load()]);
    const uncommittedIds = new Set(interruptedBatches.flatMap(batch => batch.postIds));
    this.abortedBatches = interruptedBatches;
    // A rollback that fails is repeated before the next batch and at the next launch.
    await Promise.allSettled([this.rollBackAbortedBatches()]);
    return posts.filter(post => !uncommittedIds.has(post.id));
  }

  private async getUnloadedArchiveDates(): Promise<Set<string>> {
    this.unloadedArchiveDates ??= new Set(await this.fileStore.listDirectory(ARCHIVE_DIRECTORY));
    return this.unloadedArchiveDates;
  }

  private async rollBackAbortedBatches(): Promise<void> {
    for (const batch of this.abortedBatches) {
      for (const postId of batch.postIds) await this.delete(postId);
      await this.batches.delete(batch.id);
    }
    this.abortedBatches = [];
  }
}
