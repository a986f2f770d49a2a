import { getLanguagePack } from '../../data/languagePacks';
import { NETWORK_RULES } from '../../data/networkRules';
import { isHookWithinLimits, resolveFormat } from '../networks/limits';
import type { PostContent } from '../posts/post';
import { MAX_IDEA_LENGTH } from '../posts/post';
import { hasSaveOrSharePrompt } from '../reach/savePrompt';
import { sliceGraphemes } from '../text/graphemes';
import { finishText, replaceForbiddenCharacters } from './applyVoice';
import { classifyIntent } from './classifyIntent';
import { separateHashtags } from './cleanText';
import { fitPost } from './fitPost';
import { createStatement, parseIdea } from './parseIdea';
import type { Block } from './postPlan';
import { toSentence } from './prose';
import { writeCtas } from './saveShareCta';
import { fitHook } from './selectLead';
import { splitSentences } from './splitSentences';
import type { Style } from './style';
import { createStyle } from './style';
import { planHashtags } from './suggestHashtags';
import { removeOpener, writeOpeners } from './writeHooks';
import type { PostTarget, WrittenPost } from './writingRequest';

/** Splits finished `text` into blocks that join back to the same lines. */
function splitIntoBlocks(text: string, style: Style): Block[] {
  const { lexicon } = style.pack;
  return text.split('\n').flatMap((line, lineIndex, lines) => {
    if (line.trim() === '') return [];
    const lineSeparator = lines[lineIndex - 1]?.trim() ? '\n' : '\n\n';
    const sentences = /^(?:[•-]|\d+\.) /.test(line) ? [line] : splitSentences(line, lexicon);
    return sentences.map((sentence, index): Block => {
      const { factKinds, isNegated } = createStatement(
        { text: sentence, listStyle: null },
        lexicon,
      );
      return {
        text: replaceForbiddenCharacters(sentence, style),
        role: factKinds.length > 0 || isNegated || sentence.startsWith('…') ? 'fact' : 'content',
        separator: index === 0 ? lineSeparator : ' ',
      };
    });
  });
}

/** Fits a finished post to `target`'s network. Its wording changes only where a rule requires it. */
export function adaptPost(content: PostContent, target: PostTarget): WrittenPost {
  const { language, network } = target;
  const pack = getLanguagePack(language);
  const { lexicon } = pack;
  const hook = separateHashtags(content.hook);
  const caption = separateHashtags(content.caption);
  const cta = separateHashtags(content.cta);
  const toStatement = (text: string) => createStatement({ text, listStyle: null }, lexicon);
  const text = `${hook.text}\n${caption.text}`;
  const idea = parseIdea(sliceGraphemes(text, MAX_IDEA_LENGTH), 'engage', pack);
  const style = createStyle(
    { ...target, format: resolveFormat(network, target.format) },
    classifyIntent(idea, 'engage', pack),
    text,
  );
  const finishPhrase = (phrase: { text: string }) => ({
    ...phrase,
    text: finishText(phrase.text, style),
  });

  const isHookUsable = isHookWithinLimits(hook.text, style.limits);
  const { lead, body } = fitHook(
    isHookUsable ? hook.text : finishText(removeOpener(hook.text, style), style),
    style,
  );
  const hooks = lead
    ? [{ text: replaceForbiddenCharacters(lead, style) }]
    : writeOpeners(style).map(finishPhrase);

  // Only a plain prompt may be replaced. The rest of the CTA is the user's text, like the caption.
  const ctaBlocks = splitIntoBlocks(cta.text, style);
  const prompt = ctaBlocks.find(
    block =>
      hasSaveOrSharePrompt(block.text, [language]) &&
      toStatement(block.text).factKinds.length === 0,
  );
  const isCtaKept =
    hasSaveOrSharePrompt(cta.text, [language]) && !NETWORK_RULES[network].demotesSharePrompts;
  const overflow = body.map(statement => finishText(toSentence(statement.text), style));
  const plan = {
    hooks,
    blocks: splitIntoBlocks([...overflow, caption.text].join('\n\n'), style),
    ctas: [{ text: replaceForbiddenCharacters(cta.text, style) }],
    ...planHashtags(
      { text, typedHashtags: [hook, caption, cta, content].flatMap(({ hashtags }) => hashtags) },
      style,
    ),
  };
  if (isCtaKept && cta.text.length + hook.text.length < style.limits.captionMax) {
    const post = fitPost(plan, style);
    if (post.omittedFacts.length === 0 && post.hook === hooks[0]?.text) return post;
  }
  return fitPost(
    {
      ...plan,
      blocks: [...plan.blocks, ...ctaBlocks.filter(block => block !== prompt)],
      ctas: writeCtas(style).map(finishPhrase),
    },
    style,
  );
}
