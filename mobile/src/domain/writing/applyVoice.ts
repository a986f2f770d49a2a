import { NETWORK_RULES } from '../../data/networkRules';
import { isHookWithinLimits } from '../networks/limits';
import { replaceAngleBrackets } from '../text/angleBrackets';
import { extractEmoji } from '../text/length';
import { separateHashtags } from './cleanText';
import { hasCue, toSearchText } from './cues';
import type { PostPlan } from './postPlan';
import { applyMarks, mapProse } from './prose';
import { rotateItems } from './rotation';
import type { Style } from './style';
import type { Phrase } from './templates';

/** Emoji that suit only the post they came from: moods, seasons, pointers and labels. */
const CONTEXTUAL_EMOJI =
  /[😢😭😞😔😡😠😩😱🤮💔💀😂🤣😅🙄🙏🎄🎅🎃🐣🎂👇👆👉👈⬇➡⚠❌🚨📍📅📞⏰🔗©®™]/u;

/** Emoji that are safe only when the idea is known to be good news. */
const JOYFUL_EMOJI = /[😀-😏😘-😝😸-😽🥰🤩🥳🤤🎉🎊🙌]/u;

/** The hook, its alternatives and a few more, in case some exceed the post's limit. */
const MAX_HOOK_COUNT = 6;

/** The voice's rates from which each part of a post gets an emoji or an exclamation mark. */
const MIN_RATES = {
  hook: { emoji: 0.1, exclamation: 0.25 },
  cta: { emoji: 0.35, exclamation: 0.5 },
  closing: { emoji: 0.7, exclamation: 0.75 },
};

export function replaceForbiddenCharacters(text: string, { target }: Style): string {
  return NETWORK_RULES[target.network].rejectsAngleBrackets ? replaceAngleBrackets(text) : text;
}

function applyCasing(text: string, { voice }: Style): string {
  if (voice.casing === 'sentence') return text;
  if (voice.casing === 'upper') return mapProse(text, prose => prose.toUpperCase());
  // A word in capitals may be a discount code.
  const lowerCaseWord = (word: string) =>
    /[A-Z][A-Z\d]{2}/.test(word) ? word : word.toLowerCase();
  return mapProse(text, prose => prose.replace(/[A-ZÀ-Þ]\S*/g, lowerCaseWord));
}

/** Applies the voice's casing and the network's character rules. */
export function finishText(text: string, style: Style): string {
  return replaceForbiddenCharacters(applyCasing(text, style), style);
}

function addExclamation(text: string, { pack }: Style): string {
  // Only the last sentence, and only if it ends in a word that is no URL or mention.
  return text.replace(/(?<=^|[.!?] )[^.!?@]*[a-zà-ÿ\d]\.?$/i, sentence =>
    applyMarks(sentence, pack.lexicon.spelling.exclamationMarks),
  );
}

function decorateText(text: string, part: keyof typeof MIN_RATES, style: Style): string {
  const { voice, tone, isProfessional, seed } = style;
  if (tone === 'serious' || (isProfessional && part !== 'hook')) return text;
  const minRates = MIN_RATES[part];
  const isExclaimed =
    voice.exclamationRate >= minRates.exclamation && (tone === 'bright' || part !== 'hook');
  const sentence = isExclaimed ? addExclamation(text, style) : text;
  if (voice.emojiRate < minRates.emoji || text.endsWith('…') || extractEmoji(text).length > 0)
    return sentence;

  const emojis = voice.emojis.filter(
    emoji => !CONTEXTUAL_EMOJI.test(emoji) && (tone === 'bright' || !JOYFUL_EMOJI.test(emoji)),
  );
  const emoji = rotateItems(emojis, seed)[Object.keys(MIN_RATES).indexOf(part)];
  return emoji ? `${sentence.replace(/\.$/, '')} ${emoji}` : sentence;
}

function addGreeting(
  hook: string,
  { voice, tone, layout, limits, isProfessional, pack }: Style,
): string {
  const isConversational =
    layout === 'full' && tone !== 'serious' && !isProfessional && !limits.titleMax;
  if (!voice.greeting || !isConversational) return hook;
  const { spelling, voiceMarkers } = pack.lexicon;
  if (hasCue(toSearchText(hook), voiceMarkers.greetings)) return hook;
  return `${applyMarks(voice.greeting.replace(/,$/, ''), spelling.exclamationMarks)} ${hook}`;
}

function decorateHook(hook: string, style: Style): string {
  const decoratedHook = decorateText(hook, 'hook', style);
  const candidates = [addGreeting(decoratedHook, style), decoratedHook, hook].map(text =>
    finishText(text, style),
  );
  return candidates.find(text => isHookWithinLimits(text, style.limits)) ?? hook;
}

function getSignOff({ target, voice, tone, layout }: Style): string {
  if (layout !== 'full') return '';
  const ownSignOff = separateHashtags(target.businessDetails?.signOff ?? '').text;
  return ownSignOff || (tone === 'serious' ? '' : (voice.signOff ?? ''));
}

/** Adds the user's emoji, exclamation marks, greeting and sign-off, and applies their casing. */
export function applyVoice(plan: PostPlan, style: Style): PostPlan {
  const decorateCta = (cta: Phrase) => ({
    ...cta,
    text: finishText(decorateText(cta.text, 'cta', style), style),
  });
  const decoratedCtas = plan.ctas.slice(0, 1).map(decorateCta);
  const signOff = getSignOff(style);
  const signedCtas = signOff
    ? decoratedCtas.map(cta => ({ ...cta, text: `${cta.text}\n${signOff}` }))
    : [];
  const plainCtas = plan.ctas.map(cta => ({ ...cta, text: finishText(cta.text, style) }));
  return {
    ...plan,
    hooks: plan.hooks
      .slice(0, MAX_HOOK_COUNT)
      .map(hook => ({ ...hook, text: decorateHook(hook.text, style) })),
    blocks: plan.blocks.map(block => {
      const isClosing = block === plan.blocks.at(-1) && block.role === 'filler';
      return {
        ...block,
        text: finishText(
          isClosing ? decorateText(block.text, 'closing', style) : block.text,
          style,
        ),
      };
    }),
    ctas: [...signedCtas, ...decoratedCtas, ...plainCtas],
  };
}
