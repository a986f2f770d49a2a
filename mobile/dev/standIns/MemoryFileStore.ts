import { fromByteArray } from 'base64-js';
import type { FileStore } from '../../src/services/FileStore';

type Directory = Map<string, Directory | Uint8Array>;

/** Has the strictest behaviour of either platform, so that tests catch what a phone would. */
export class MemoryFileStore implements FileStore {
  /** Called before each change; throwing from it fails that change. */
  onWrite: ((path: string) => void) | undefined;
  private readonly root: Directory = new Map();

  /** Sample photos are SVG documents, whatever their file extension. */
  getUri(path: string): string {
    const entry = this.findEntry(path);
    const isPhoto = entry instanceof Uint8Array && path.endsWith('.jpg');
    return isPhoto ? `data:image/svg+xml;base64,${fromByteArray(entry)}` : `data:,${path}`;
  }

  async createDirectory(path: string): Promise<void> {
    let directory = this.root;
    for (const name of splitPath(path)) {
      const entry = directory.get(name) ?? new Map();
      if (!(entry instanceof Map)) throw new Error(`ENOTDIR: ${path}`);
      directory.set(name, entry);
      directory = entry;
    }
  }

  async listDirectory(path: string): Promise<string[]> {
    const entry = this.findEntry(path);
    return entry instanceof Map ? [...entry.keys()] : [];
  }

  /** Returns the paths of all files below `path`. */
  listFiles(path = ''): string[] {
    const entry = this.findEntry(path);
    if (!(entry instanceof Map)) return entry ? [path] : [];
    return [...entry.keys()].flatMap(name => this.listFiles(path ? `${path}/${name}` : name));
  }

  async hasFile(path: string): Promise<boolean> {
    return this.findEntry(path) !== undefined;
  }

  async getFileSize(path: string): Promise<number> {
    return this.getFile(path).length;
  }

  async readText(path: string): Promise<string> {
    return new TextDecoder().decode(this.getFile(path));
  }

  async readBytes(path: string, offset: number, byteCount: number): Promise<Uint8Array> {
    return this.getFile(path).slice(offset, offset + byteCount);
  }

  async writeText(path: string, text: string): Promise<void> {
    // A failed write leaves a truncated file.
    this.setFile(path, new Uint8Array());
    this.onWrite?.(path);
    this.setFile(path, new Uint8Array(new TextEncoder().encode(text)));
  }

  async appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    this.onWrite?.(path);
    const previousBytes = this.findEntry(path) ? this.getFile(path) : new Uint8Array();
    const joinedBytes = new Uint8Array(previousBytes.length + bytes.length);
    joinedBytes.set(previousBytes);
    joinedBytes.set(bytes, previousBytes.length);
    this.setFile(path, joinedBytes);
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    this.onWrite?.(destinationPath);
    if (this.findEntry(destinationPath)) throw new Error(`EEXIST: ${destinationPath}`);
    this.setFile(destinationPath, this.getFile(sourcePath));
    this.removeEntry(sourcePath);
  }

  async deletePath(path: string): Promise<void> {
    this.onWrite?.(path);
    if (this.findEntry(path)) this.removeEntry(path);
  }

  getFile(path: string): Uint8Array {
    const entry = this.findEntry(path);
    if (!(entry instanceof Uint8Array)) throw new Error(`ENOENT: ${path}`);
    return entry;
  }

  private findEntry(path: string): Directory | Uint8Array | undefined {
    let entry: Directory | Uint8Array | undefined = this.root;
    for (const name of splitPath(path)) entry = entry instanceof Map ? entry.get(name) : undefined;
    return entry;
  }

  private findParent(path: string): { directory: Directory; name: string } {
    const names = splitPath(path);
    const name = names.pop();
    const directory = this.findEntry(names.join('/'));
    if (!name || !(directory instanceof Map)) throw new Error(`ENOENT: parent of ${path}`);
    return { directory, name };
  }

  private setFile(path: string, bytes: Uint8Array): void {
    const { directory, name } = this.findParent(path);
    directory.set(name, bytes);
  }

  private removeEntry(path: string): void {
    const { directory, name } = this.findParent(path);
    directory.delete(name);
  }
}

function splitPath(path: string): string[] {
  return path.split('/').filter(name => name !== '');
}
