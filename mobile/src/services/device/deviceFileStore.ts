import {
  appendFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  read,
  readdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import type { FileStore } from '../FileStore';

export function getAbsolutePath(path: string): string {
  return `${DocumentDirectoryPath}/data/${path}`;
}

export function createDeviceFileStore(): FileStore {
  const hasPath = (path: string) => exists(getAbsolutePath(path));
  return {
    getUri: path => `file://${encodeURI(getAbsolutePath(path))}`,
    createDirectory: path => mkdir(getAbsolutePath(path), { NSURLIsExcludedFromBackupKey: true }),
    listDirectory: async path => ((await hasPath(path)) ? readdir(getAbsolutePath(path)) : []),
    hasFile: hasPath,
    getFileSize: async path => (await stat(getAbsolutePath(path))).size,
    readText: path => readFile(getAbsolutePath(path), 'utf8'),
    async readBytes(path, offset, byteCount) {
      // iOS reads to the end of the file when the length is 0.
      if (byteCount === 0) return new Uint8Array();
      return toByteArray(await read(getAbsolutePath(path), byteCount, offset, 'base64'));
    },
    writeText: (path, text) => writeFile(getAbsolutePath(path), text, 'utf8'),
    appendBytes: (path, bytes) => appendFile(getAbsolutePath(path), fromByteArray(bytes), 'base64'),
    moveFile: (sourcePath, destinationPath) =>
      moveFile(getAbsolutePath(sourcePath), getAbsolutePath(destinationPath)),
    async deletePath(path) {
      if (await hasPath(path)) await unlink(getAbsolutePath(path));
    },
  };
}
