import type { FileStore } from '../services/FileStore';
import { decodeRecord, encodeRecord, type RecordFormat } from './recordFormat';

const FILE_NAME_PATTERN = /^(.+)\.(\d+)\.json$/;

interface Revision<Data> {
  directory: string;
  fileName: string;
  record: Data;
}

function getRevisionPath({ directory, fileName }: Revision<unknown>): string {
  return `${directory}/${fileName}`;
}

/** Returns the record files among `fileNames`, lowest revision number first. */
function parseFileNames(fileNames: string[]) {
  return fileNames
    .flatMap(fileName => {
      const [, id, revisionNumber] = FILE_NAME_PATTERN.exec(fileName) ?? [];
      return id ? [{ fileName, id, revisionNumber: Number(revisionNumber) }] : [];
    })
    .sort((first, second) => first.revisionNumber - second.revisionNumber);
}

/**
 * Stores each record as `<id>.<revision number>.json`. A save adds a revision before it deletes
 * the previous one, so a crash at any point leaves a complete revision. A file that cannot be
 * decoded is never deleted or overwritten. Callers must not run two operations concurrently.
 */
export class FileRepository<Data extends { id: string }> {
  readonly unreadablePaths = new Set<string>();
  /** The readable revisions of each record, oldest first. */
  private readonly revisionsById = new Map<string, Revision<Data>[]>();
  private readonly lastRevisionNumberById = new Map<string, number>();

  constructor(
    protected readonly fileStore: FileStore,
    private readonly format: RecordFormat<Data>,
    private readonly directory: string,
  ) {}

  /** Returns the newest readable revision of each record in `directory` that is not loaded yet. */
  async load(directory = this.directory): Promise<Data[]> {
    const files = parseFileNames(await this.fileStore.listDirectory(directory)).filter(
      file => !this.revisionsById.has(file.id),
    );
    const records = await Promise.all(
      files.map(file => this.readRecord(`${directory}/${file.fileName}`, file.id)),
    );

    const newestRecordById = new Map<string, Data>();
    files.forEach(({ fileName, id, revisionNumber }, index) => {
      this.lastRevisionNumberById.set(id, revisionNumber);
      const record = records[index];
      if (!record) return;
      this.addRevision({ directory, fileName, record });
      newestRecordById.set(id, record);
    });
    return [...newestRecordById.values()];
  }

  /** The stored version of each record that has been loaded or saved. */
  listStoredRecords(): Data[] {
    return [...this.revisionsById.values()].flatMap(revisions => revisions.at(-1)?.record ?? []);
  }

  /** True when this exact object was the last one loaded or saved under its id. */
  protected isStored(record: Data): boolean {
    return this.revisionsById.get(record.id)?.at(-1)?.record === record;
  }

  async save(record: Data): Promise<void> {
    if (this.isStored(record)) return;
    await this.move(record.id, this.directory);

    const revisionNumber = (this.lastRevisionNumberById.get(record.id) ?? 0) + 1;
    this.lastRevisionNumberById.set(record.id, revisionNumber);
    const revision = {
      directory: this.directory,
      fileName: `${record.id}.${revisionNumber}.json`,
      record,
    };
    const temporaryPath = `${this.directory}/write.tmp`;
    await this.fileStore.createDirectory(this.directory);
    await this.fileStore.writeText(temporaryPath, encodeRecord(this.format, record));
    await this.fileStore.moveFile(temporaryPath, getRevisionPath(revision));
    this.addRevision(revision);
    await this.deleteRevisions(record.id, 1);
  }

  async delete(id: string): Promise<void> {
    await this.deleteRevisions(id, 0);
  }

  async move(id: string, directory: string): Promise<void> {
    const revision = this.revisionsById.get(id)?.at(-1);
    if (!revision || revision.directory === directory) return;
    await this.deleteRevisions(id, 1);
    await this.fileStore.createDirectory(directory);
    await this.fileStore.moveFile(getRevisionPath(revision), `${directory}/${revision.fileName}`);
    revision.directory = directory;
  }

  private async readRecord(path: string, expectedId: string): Promise<Data | null> {
    try {
      const record = decodeRecord(this.format, await this.fileStore.readText(path));
      if (record.id !== expectedId) throw new Error(`${path} contains record ${record.id}.`);
      this.unreadablePaths.delete(path);
      return record;
    } catch {
      this.unreadablePaths.add(path);
      return null;
    }
  }

  private addRevision(revision: Revision<Data>): void {
    const { id } = revision.record;
    this.revisionsById.set(id, [...(this.revisionsById.get(id) ?? []), revision]);
  }

  /** Deletes the oldest revision first, so that an interruption never exposes an outdated one. */
  private async deleteRevisions(id: string, retainedCount: number): Promise<void> {
    const revisions = this.revisionsById.get(id) ?? [];
    for (const revision of revisions.slice(0, revisions.length - retainedCount)) {
      await this.fileStore.deletePath(getRevisionPath(revision));
      revisions.shift();
    }
  }
}
