import type { FrontCodedList } from './frontCoding';
import type { Network } from './network';
import type { Vocabulary } from './vocabulary';

/** What `dev/training/` learns from all languages together. */
export interface SharedModel {
  network: Network;
  /** A row for each gloss of the vocabularies. */
  glossEmbeddings: Int8Array;
}

/** What it learns for one language. */
export interface LanguageModel {
  vocabulary: Vocabulary;
  /** The names of the rows of `featureEmbeddings`. */
  features: FrontCodedList;
  featureEmbeddings: Int8Array;
}

export type TextModels = SharedModel & LanguageModel;
