import type { PhotoClassifier, PhotoLabel } from '../../src/services/PhotoClassifier';

export class FakePhotoClassifier implements PhotoClassifier {
  /** Android returns none. */
  labels: PhotoLabel[] = [{ identifier: 'bread', confidence: 0.9 }];

  async classifyPhoto(): Promise<PhotoLabel[]> {
    return this.labels;
  }
}
