import createEmojiRegex from 'emoji-regex';
import { NETWORK_RULES } from '../../data/networkRules';
import type { NetworkId } from '../networks/network';
import type { LengthUnit } from '../networks/networkRule';
import { replaceRanges } from './ranges';
import { findUrls } from './urls';

const X_URL_WEIGHT = 23;
const X_EMOJI_WEIGHT = 2;
const X_DOUBLE_WEIGHT_CODE_UNIT =
  /[\u1100-\u1FFF\u200E\u200F\u2020-\u2031\u2038-\uD7FF\uE000-\uFFFF]/g;

const EMOJI = createEmojiRegex();
// The emoji pattern has hundreds of alternatives, so it only runs on text that can hold an emoji.
const POSSIBLE_EMOJI_RUN = /[#*0-9]?[\uFE0F\u00A9\u00AE\u203C-\u3299\uD800-\uDFFF\u200D]+/g;

const utf8Encoder = new TextEncoder();

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

export function extractEmoji(text: string): string[] {
  return text.match(POSSIBLE_EMOJI_RUN)?.flatMap(run => run.match(EMOJI) ?? []) ?? [];
}

function countUtf8Bytes(text: string): number {
  return utf8Encoder.encode(text).length;
}

function countCodePoints(text: string): number {
  return text.length - countMatches(text, /[\uD800-\uDBFF][\uDC00-\uDFFF]/g);
}

/** A code point above U+FFFF weighs 2, which is already its UTF-16 length. */
function sumXCodePointWeights(text: string): number {
  return text.length + countMatches(text, X_DOUBLE_WEIGHT_CODE_UNIT);
}

function countXLength(text: string): number {
  const normalizedText = text.normalize('NFC');
  const urls = findUrls(normalizedText);
  const maskedText = replaceRanges(normalizedText, urls, () => ' '.repeat(X_URL_WEIGHT));
  const emoji = extractEmoji(maskedText);
  const nonEmojiWeight = sumXCodePointWeights(maskedText) - sumXCodePointWeights(emoji.join(''));
  return nonEmojiWeight + emoji.length * X_EMOJI_WEIGHT;
}

function countThreadsLength(text: string): number {
  const emojiText = extractEmoji(text).join('');
  return countCodePoints(text) - countCodePoints(emojiText) + countUtf8Bytes(emojiText);
}

const LENGTH_COUNTERS: Record<LengthUnit, (text: string) => number> = {
  utf16: text => text.length,
  utf8: countUtf8Bytes,
  xWeighted: countXLength,
  threadsWeighted: countThreadsLength,
};

/** Returns the length of `text` in the unit of the network's own limit. */
export function countTextLength(text: string, networkId: NetworkId): number {
  return LENGTH_COUNTERS[NETWORK_RULES[networkId].lengthUnit](text);
}
