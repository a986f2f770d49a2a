import { getLanguagePack } from '../../data/languagePacks';
import { getPostLimits } from '../networks/limits';
import type { PostLimits } from '../networks/networkRule';
import { hasCue, toSearchText } from './cues';
import type { Classification } from './intent';
import type { LanguagePack } from './languagePack';
import type { CategoryPatterns } from './patterns';
import { hashText } from './rotation';
import type { Address, Person, Voice } from './voice';
import { detectAddress, detectPerson, hasGroupAddress, measureVoice } from './voice';
import type { PostTarget } from './writingRequest';

/** `overlay` is one line on a story, `compact` one paragraph, `short` a reel's caption. */
type Layout = 'full' | 'short' | 'compact' | 'overlay';

/** What every stage after parsing needs to know about the writer and the destination. */
export interface Style extends Classification {
  target: PostTarget;
  pack: LanguagePack;
  limits: PostLimits;
  layout: Layout;
  voice: Voice;
  person: Person;
  address: Address;
  /** True when the informal address is plural, like German "ihr". */
  addressesGroup?: boolean;
  isProfessional: boolean;
  /** A non-negative integer that depends on the request's seed and text. */
  seed: number;
  /** The request's own seed. Low values select the most specific hooks. */
  attemptIndex: number;
}

/** Peers disagree on how Threads counts its 500 characters. */
const THREADS_SAFE_LENGTH = 450;
const COMPACT_CAPTION_MAX = 280;

function selectLayout({ format }: PostTarget, { captionMax }: PostLimits): Layout {
  if (format === 'story') return 'overlay';
  if (captionMax <= COMPACT_CAPTION_MAX) return 'compact';
  return format === 'reel' ? 'short' : 'full';
}

/** The person and address in `userText` override the voice, so that a post never mixes them. */
export function createStyle(
  target: PostTarget,
  classification: Classification,
  userText: string,
): Style {
  const pack = getLanguagePack(target.language);
  const markers = pack.lexicon.voiceMarkers;
  const voice = measureVoice(target.voiceSamples, target.language);
  const searchText = toSearchText(userText);
  const limits = getPostLimits(target.network, target.format);
  const isProfessional = target.network === 'linkedin';
  const defaultPerson = hasCue(toSearchText(target.niche), markers.pluralNiches)
    ? 'plural'
    : 'singular';
  const { defaultAddress } = pack.patterns;
  const userAddress = detectAddress(userText, searchText, markers);
  const attemptIndex = Math.abs(Math.trunc(target.seed));
  return {
    target,
    pack,
    limits: target.network === 'threads' ? { ...limits, captionMax: THREADS_SAFE_LENGTH } : limits,
    layout: selectLayout(target, limits),
    ...classification,
    voice,
    person: detectPerson(searchText, markers) ?? voice.person ?? defaultPerson,
    address:
      userAddress ?? voice.address ?? defaultAddress[isProfessional ? 'professional' : 'social'],
    addressesGroup: userAddress ? hasGroupAddress(searchText, markers) : voice.addressesGroup,
    isProfessional,
    seed: hashText(userText) + attemptIndex,
    attemptIndex,
  };
}

/** Returns the patterns of the narrowest category. */
export function getCategoryPatterns({
  pack,
  categories: [category = 'any'],
}: Style): CategoryPatterns {
  return pack.patterns.categories[category];
}
