import { NETWORK_RULES } from '../../data/networkRules';
import { SAVE_PROMPT_RULES } from '../../data/savePrompts';
import { cacheByKey } from '../cacheByKey';
import { finishText } from './applyVoice';
import type { Category } from './intent';
import type { CtaPatterns } from './patterns';
import { orderByFreshness } from './rotation';
import type { Style } from './style';
import { createStyle, getCategoryPatterns } from './style';
import { findAudience } from './subjects';
import type { Phrase } from './templates';
import { renderTemplates } from './templates';
import { moveRepetitionsLast } from './words';
import type { PostTarget } from './writingRequest';

const PRACTICAL_CATEGORIES: readonly Category[] = ['announcement', 'advice'];

const listAllCtas = cacheByKey(({ save, share }: CtaPatterns) => [...save, ...share]);

function listCtaTemplates(patterns: CtaPatterns, { categories, layout, target, tone }: Style) {
  // A story can be shared but not saved, and nobody saves another's personal loss.
  const mayBePersonalLoss =
    tone === 'serious' && !categories.some(id => PRACTICAL_CATEGORIES.includes(id));
  if (layout === 'overlay' || mayBePersonalLoss) return patterns.share;
  return NETWORK_RULES[target.network].demotesSharePrompts ? patterns.save : listAllCtas(patterns);
}

/** Returns the preferred CTA, which avoids the words of `precedingText`, then ever shorter ones. */
export function writeCtas(style: Style, precedingText = ''): Phrase[] {
  const { categories, isProfessional, pack, target } = style;
  const { shortCtas, professionalCtas } = pack.patterns;
  const isExpertise = categories.includes('advice') || categories.includes('thought');
  const fullCtas =
    isProfessional && isExpertise ? professionalCtas : getCategoryPatterns(style).ctas;
  const audience = findAudience(style);
  const renderCtas = (patterns: CtaPatterns) =>
    renderTemplates(listCtaTemplates(patterns, style), { audience }, style);
  const namesAudience = ({ text }: Phrase) =>
    Number(audience !== undefined && text.includes(audience));
  const candidates = moveRepetitionsLast(
    renderCtas(fullCtas),
    precedingText,
    pack.lexicon.grammar,
  ).sort((a, b) => namesAudience(b) - namesAudience(a));
  return [
    ...orderByFreshness(candidates, 0, target.recentPatternIds ?? []).slice(0, 1),
    ...renderCtas(shortCtas).sort((a, b) => b.text.length - a.text.length),
    { text: SAVE_PROMPT_RULES[target.language].shortestPrompt },
  ];
}

/** Returns a save or share prompt in the user's voice that suits a post on any subject. */
export function writeSaveShareCta(target: Omit<PostTarget, 'niche'>): string {
  const style = createStyle(
    { niche: '', ...target },
    { categories: ['everyday'], tone: 'plain' },
    '',
  );
  return finishText(writeCtas(style)[0]?.text ?? '', style);
}
