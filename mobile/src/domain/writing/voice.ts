import { getLanguagePack } from '../../data/languagePacks';
import type { Language } from '../language';
import { extractEmoji } from '../text/length';
import { cacheByKey } from '../cacheByKey';
import { listMostCommon } from '../counts';
import { isUpperCaseText, separateHashtags } from './cleanText';
import { countCues, hasCue, toSearchText } from './cues';
import type { VoiceMarkers } from './lexicon';
import { countWords } from './words';

export type Person = 'singular' | 'plural';
export type Address = 'informal' | 'formal';

/** A null field means that the samples give no evidence. */
export interface Voice {
  sampleCount: number;
  /** Emoji per sentence. */
  emojiRate: number;
  /** Most frequent first. */
  emojis: string[];
  casing: 'sentence' | 'lower' | 'upper';
  wordsPerSentence: number;
  /** The share of sentences with an exclamation mark. */
  exclamationRate: number;
  lineBreaks: 'none' | 'single' | 'double';
  person: Person | null;
  address: Address | null;
  addressesGroup: boolean;
  greeting: string | null;
  signOff: string | null;
}

const NEUTRAL_VOICE: Voice = {
  sampleCount: 0,
  emojiRate: 0,
  emojis: [],
  casing: 'sentence',
  wordsPerSentence: 10,
  exclamationRate: 0,
  lineBreaks: 'double',
  person: null,
  address: null,
  addressesGroup: false,
  greeting: null,
  signOff: null,
};

const SENTENCE_BOUNDARY = /(?<=[\uFE0F.!?…\u2600-\u27BF\uDC00-\uDFFF]) +(?=[A-Za-zÀ-ž¿¡])|\n+/;
const MAX_EMOJI_COUNT = 5;
const MAX_GREETING_WORDS = 3;
const MAX_SIGN_OFF_WORDS = 5;

function measureCasing(text: string, sentences: string[]): Voice['casing'] {
  if (/[A-Z]{2}/.test(text) && isUpperCaseText(text)) return 'upper';
  const lowerCount = sentences.filter(sentence => /^[¿¡]?[a-zà-ÿ]/.test(sentence)).length;
  const upperCount = sentences.filter(sentence => /^[¿¡]?[A-ZÀ-Þ]/.test(sentence)).length;
  return lowerCount > upperCount * 3 ? 'lower' : 'sentence';
}

function measureLineBreaks(samples: string[], sentenceCount: number): Voice['lineBreaks'] {
  if (samples.some(sample => sample.includes('\n\n'))) return 'double';
  if (samples.some(sample => sample.includes('\n'))) return 'single';
  return sentenceCount > samples.length ? 'none' : NEUTRAL_VOICE.lineBreaks;
}

export function detectPerson(searchText: string, markers: VoiceMarkers): Person | null {
  const balance = countCues(searchText, markers.plural) - countCues(searchText, markers.singular);
  if (balance === 0) return null;
  return balance > 0 ? 'plural' : 'singular';
}

export function hasGroupAddress(searchText: string, { informalGroup }: VoiceMarkers): boolean {
  return informalGroup !== undefined && hasCue(searchText, informalGroup);
}

export function detectAddress(
  text: string,
  searchText: string,
  markers: VoiceMarkers,
): Address | null {
  if (hasCue(searchText, markers.informal) || hasGroupAddress(searchText, markers))
    return 'informal';
  return markers.formal?.test(text) ? 'formal' : null;
}

function findGreeting(sample: string, markers: VoiceMarkers): string[] {
  const opening = /^[A-Za-zÀ-ž¡'’ \u00A0\u202F]+[!,.]?/.exec(sample)?.[0].trim() ?? '';
  return countWords(opening.replace(/\s!/, '')) <= MAX_GREETING_WORDS &&
    hasCue(toSearchText(opening), markers.greetings)
    ? [opening]
    : [];
}

/** A sign-off is a known formula, a signature after a dash, or an ending that samples share. */
function findSignOff(samples: string[], markers: VoiceMarkers): string | null {
  const endings = [...new Set(samples)]
    .flatMap(sample =>
      sample
        .replace(/,\n(?=.*$)/, ', ')
        .split(SENTENCE_BOUNDARY)
        .slice(1)
        .slice(-1),
    )
    .filter(ending => countWords(ending) <= MAX_SIGN_OFF_WORDS && !/\d/.test(ending));
  const signOff = endings.find(
    (ending, index) =>
      endings.includes(ending, index + 1) ||
      /^[–—~] ?\S+$|^- ?[A-Z]\S+$/.test(ending) ||
      hasCue(toSearchText(ending), markers.signOffs),
  );
  return signOff ?? null;
}

function measureSamples(voiceSamples: readonly string[], markers: VoiceMarkers): Voice {
  const samples = voiceSamples.map(sample => separateHashtags(sample).text).filter(Boolean);
  if (samples.length === 0) return NEUTRAL_VOICE;

  const text = samples.join('\n');
  const searchText = toSearchText(text);
  const sentences = text.split(SENTENCE_BOUNDARY);
  const emojis = extractEmoji(text);
  const greetings = samples.flatMap(sample => findGreeting(sample, markers));
  return {
    sampleCount: samples.length,
    emojiRate: emojis.length / sentences.length,
    emojis: listMostCommon(emojis, MAX_EMOJI_COUNT),
    casing: measureCasing(text, sentences),
    wordsPerSentence: countWords(text) / sentences.length,
    exclamationRate: sentences.filter(sentence => sentence.includes('!')).length / sentences.length,
    lineBreaks: measureLineBreaks(samples, sentences.length),
    person: detectPerson(searchText, markers),
    address: detectAddress(text, searchText, markers),
    addressesGroup: hasGroupAddress(searchText, markers),
    greeting: listMostCommon(greetings, 1)[0] ?? null,
    signOff: findSignOff(samples, markers),
  };
}

const getVoiceCache = cacheByKey((markers: VoiceMarkers) =>
  cacheByKey((samples: readonly string[]) => measureSamples(samples, markers)),
);

export function measureVoice(voiceSamples: readonly string[], language: Language): Voice {
  return getVoiceCache(getLanguagePack(language).lexicon.voiceMarkers)(voiceSamples);
}
