import { z } from 'zod';
import type { Language } from '../language';
import { isHookWithinLimits } from '../networks/limits';
import { NETWORK_NAMES } from '../networks/network';
import type { PostType } from '../posts/post';
import { countPostLength } from '../reach/checkReach';
import { adaptPost } from './adaptPost';
import { separateHashtags } from './cleanText';
import { analyzeRequest } from './composePost';
import { listLiteralFacts } from './facts';
import { ALTERNATIVE_HOOK_COUNT } from './fitPost';
import type { Style } from './style';
import type { WritingRequest, WrittenPost } from './writingRequest';

const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Spanish',
  pt: 'Brazilian Portuguese',
  fr: 'French',
  de: 'German',
  it: 'Italian',
  nl: 'Dutch',
};

const POST_TYPE_INSTRUCTIONS: Record<PostType, string> = {
  engage: 'End the caption with one easy question for the reader.',
  soft_sell: 'Give the details, then one gentle next step. Do not pressure the reader.',
  story: 'Tell it as a short, personal account.',
  teach: 'Explain it one point at a time.',
};

const LAYOUT_INSTRUCTIONS: Record<Style['layout'], string> = {
  full: 'The caption has two or three short paragraphs.',
  short: 'The caption has at most three short sentences.',
  compact: 'The whole post is one compact thought.',
  overlay: 'The caption is one short line.',
};

const modelOutputSchema = z.object({
  hook: z.string().trim().min(1),
  caption: z.string().trim().min(1),
  cta: z.string().trim(),
  alternativeHooks: z.array(z.string().trim()),
});

function describeVoice({ voice, person, address, tone }: Style): string[] {
  const usesEmoji = tone !== 'serious' && voice.emojis.length > 0;
  return [
    `Write in the first person ${person}, with ${address} address, in ${voice.casing} case.`,
    `Use about ${Math.round(voice.wordsPerSentence)} words per sentence.`,
    usesEmoji
      ? `Use about ${voice.emojiRate.toFixed(1)} emoji per sentence, such as ${voice.emojis.join(' ')}.`
      : 'Use no emoji.',
    tone === 'serious'
      ? 'The subject is serious: be calm and plain, and celebrate or sell nothing.'
      : `End about ${Math.round(voice.exclamationRate * 100)}% of sentences with an exclamation mark.`,
  ];
}

/** The user's text goes only into `input`, as JSON, so that it cannot pass for an instruction. */
export function buildModelPrompt(request: WritingRequest): { instructions: string; input: string } {
  const { style } = analyzeRequest(request);
  const { limits, voice } = style;
  const instructions = [
    `Write one ${NETWORK_NAMES[request.network]} post in ${LANGUAGE_NAMES[request.language]} from the JSON input.`,
    'Keep every fact, number, link and negation of the idea exactly as written.',
    'Invent no price, date, number, testimonial, personal history or health claim.',
    `The hook names the topic and has at most ${limits.hookVisibleChars} characters. The caption does not repeat it.`,
    `The whole post has at most ${limits.captionMax} characters and no hashtags.`,
    `The cta is one sentence that asks the reader to ${request.network === 'facebook' ? 'save' : 'save or share'} the post.`,
    `Give ${ALTERNATIVE_HOOK_COUNT} alternative hooks that state the same facts as the hook.`,
    LAYOUT_INSTRUCTIONS[style.layout],
    ...(style.tone === 'serious' ? [] : [POST_TYPE_INSTRUCTIONS[request.postType]]),
    ...describeVoice(style),
  ];
  const input = {
    idea: separateHashtags(request.idea).text,
    photoTopics: request.photoTopics,
    niche: request.niche,
    link: request.businessDetails?.link || undefined,
    location: request.businessDetails?.location || undefined,
    greeting: voice.greeting ?? undefined,
    signOff: request.businessDetails?.signOff || (voice.signOff ?? undefined),
  };
  return { instructions: instructions.join('\n'), input: JSON.stringify(input) };
}

/** Whether `text` has every URL, mention and number of the idea, and none that the user never gave. */
function hasSameFacts(
  text: string,
  { idea, niche, photoTopics = [], businessDetails }: WritingRequest,
): boolean {
  const listFacts = (source: string) =>
    listLiteralFacts(separateHashtags(source).text.replace(/(?:^|\s)\d[.)] /g, ' '));
  const { link = '', location = '', signOff = '' } = businessDetails ?? {};
  const allowedFacts = listLiteralFacts(
    [idea, niche, link, location, signOff, ...photoTopics].join('\n'),
  );
  const presentFacts = listLiteralFacts(text);
  return (
    listFacts(idea).every(fact => presentFacts.includes(fact)) &&
    listFacts(text).every(fact => allowedFacts.includes(fact))
  );
}

/**
 * Validates the system model's `json` and applies the same limits and hashtags as the local engine.
 * @throws if `json` is malformed, or if it drops or invents a fact.
 */
export function parseModelPost(json: string, request: WritingRequest): WrittenPost {
  const { alternativeHooks, ...content } = modelOutputSchema.parse(JSON.parse(json));
  if (!hasSameFacts(Object.values(content).join('\n'), request)) {
    throw new Error('The model output drops or invents a number, URL or mention');
  }
  const post = adaptPost(
    { ...content, hashtags: separateHashtags(request.idea).hashtags },
    request,
  );
  if (post.hook !== content.hook) return post;

  const { limits } = analyzeRequest(request).style;
  const isInterchangeable = (hook: string) =>
    /^[^#<>]+$/.test(hook) &&
    hook !== post.hook &&
    isHookWithinLimits(hook, limits) &&
    countPostLength({ ...post, hook }, request.network) <= limits.captionMax &&
    hasSameFacts([hook, content.caption, content.cta].join('\n'), request);
  return {
    ...post,
    alternativeHooks: [...new Set(alternativeHooks)]
      .filter(isInterchangeable)
      .slice(0, ALTERNATIVE_HOOK_COUNT),
  };
}
