import { toByteArray } from 'base64-js';
import { inflateSync, strFromU8 } from 'fflate';
import type { LanguagePack } from '../../domain/writing/languagePack';

/** The parts that `scripts/generatePackTexts.mts` compresses. */
export type PackTexts = Pick<LanguagePack, 'content' | 'patterns' | 'subjectGroups'>;

type CompressedPart = keyof PackTexts | 'models';

/** Returns a getter that reverses `scripts/compressJson.ts` at its first call. */
function createInflater<Value>(base64: string): () => Value {
  let value: Value | undefined;
  return () => (value ??= JSON.parse(strFromU8(inflateSync(toByteArray(base64)))) as Value);
}

/** The large parts are bundled compressed, and each is inflated when it is first read. */
export function createLanguagePack(
  { factHooks, lexicon, photoTopics }: Omit<LanguagePack, CompressedPart>,
  compressedParts: Record<CompressedPart, string>,
): LanguagePack {
  const getContent = createInflater<LanguagePack['content']>(compressedParts.content);
  const getModels = createInflater<LanguagePack['models']>(compressedParts.models);
  const getPatterns = createInflater<LanguagePack['patterns']>(compressedParts.patterns);
  const getGroups = createInflater<LanguagePack['subjectGroups']>(compressedParts.subjectGroups);
  // A spread in this literal would compile to Object.assign, which runs the getters.
  return {
    factHooks,
    lexicon,
    photoTopics,
    get content() {
      return getContent();
    },
    get models() {
      return getModels();
    },
    get patterns() {
      return getPatterns();
    },
    get subjectGroups() {
      return getGroups();
    },
  };
}
