export interface PhotoLabel {
  /** An English identifier of the Vision framework, such as `baked_goods`. */
  identifier: string;
  confidence: number;
}

export interface PhotoClassifier {
  /** Runs on the device. Returns no labels where the platform has no private classifier. */
  classifyPhoto(path: string): Promise<PhotoLabel[]>;
}
