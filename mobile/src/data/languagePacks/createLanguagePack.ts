import { toByteArray } from 'base64-js';
import { inflateSync, strFromU8 } from 'fflate';
import type { LanguagePack } from '../../domain/writing/languagePack';
import type {
  LanguageModel,
  SharedModel,
  TextModels,
} from '../../domain/writing/models/textModels';
import { COMPRESSED_MODEL as SHARED_MODEL } from '../generated/textModels/shared';

/** The parts that `scripts/generatePackTexts.mts` compresses. */
export type PackTexts = Pick<LanguagePack, 'content' | 'patterns' | 'subjectGroups'>;

type CompressedModel = typeof SHARED_MODEL;

function inflateJson<Value>(base64: string): Value {
  return JSON.parse(strFromU8(inflateSync(toByteArray(base64)))) as Value;
}

function inflateEmbeddings({ embeddings }: CompressedModel): Int8Array {
  return new Int8Array(inflateSync(toByteArray(embeddings)));
}

let sharedModel: SharedModel | undefined;

function inflateModels(model: CompressedModel): TextModels {
  sharedModel ??= {
    network: inflateJson(SHARED_MODEL.json),
    glossEmbeddings: inflateEmbeddings(SHARED_MODEL),
  };
  return {
    ...sharedModel,
    ...inflateJson<Omit<LanguageModel, 'featureEmbeddings'>>(model.json),
    featureEmbeddings: inflateEmbeddings(model),
  };
}

/** The large parts are bundled as `scripts/compress.ts` writes them, and inflated when first read. */
export function createLanguagePack(
  { factHooks, lexicon, photoTopics }: Omit<LanguagePack, keyof PackTexts | 'models'>,
  texts: Record<keyof PackTexts, string>,
  model: CompressedModel,
): LanguagePack {
  const parts: Partial<LanguagePack> = {};
  // A spread in this literal would compile to Object.assign, which runs the getters.
  return {
    factHooks,
    lexicon,
    photoTopics,
    get content() {
      return (parts.content ??= inflateJson<PackTexts['content']>(texts.content));
    },
    get models() {
      return (parts.models ??= inflateModels(model));
    },
    get patterns() {
      return (parts.patterns ??= inflateJson<PackTexts['patterns']>(texts.patterns));
    },
    get subjectGroups() {
      return (parts.subjectGroups ??= inflateJson<PackTexts['subjectGroups']>(texts.subjectGroups));
    },
  };
}
