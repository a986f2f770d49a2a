import { VisionClassifier } from '../../../modules/photo-classifier';
import type { FileStore } from '../FileStore';
import type { PhotoClassifier } from '../PhotoClassifier';

/** Vision scores each of its 1,300 labels, nearly all of them close to zero. */
const MIN_CONFIDENCE = 0.05;

export function createDevicePhotoClassifier(fileStore: FileStore): PhotoClassifier {
  return {
    classifyPhoto: async path =>
      VisionClassifier?.classifyPhoto(fileStore.getUri(path), MIN_CONFIDENCE) ?? [],
  };
}
