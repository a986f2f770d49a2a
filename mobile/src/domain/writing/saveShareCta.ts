import { NETWORK_RULES } from '../../data/networkRules';
import { SAVE_PROMPT_RULES } from '../../data/savePrompts';
import { finishText } from './applyVoice';
import { cacheByKey } from '../cacheByKey';
import type { Intent } from './intent';
import type { CtaPatterns } from './patterns';
import type { Style } from './style';
import { createStyle } from './style';
import type { Phrase } from './templates';
import { renderTemplates } from './templates';
import type { PostTarget } from './writingRequest';

const listAllCtas = cacheByKey(({ save, share }: CtaPatterns) => [...save, ...share]);

/** Returns the preferred CTA for `intent`, followed by ever shorter ones. */
export function writeCtas(intent: Intent, style: Style): Phrase[] {
  const { target, layout, tone, isProfessional } = style;
  const { intents, shortCtas, professionalCtas } = style.pack.patterns;
  const listTemplates = (patterns: CtaPatterns) => {
    if (NETWORK_RULES[target.network].demotesSharePrompts) return patterns.save;
    // A story can be shared but not saved.
    return layout === 'overlay' ? patterns.share : listAllCtas(patterns);
  };
  const selectCta = (patterns: CtaPatterns) =>
    renderTemplates(listTemplates(patterns), {}, style).slice(0, 1);
  const needsOwnCta = tone === 'serious' || intent === 'hiring';
  const fullCtas = isProfessional && !needsOwnCta ? professionalCtas : intents[intent].ctas;
  return [
    ...(layout === 'overlay' ? [] : selectCta(fullCtas)),
    ...selectCta(shortCtas),
    { text: SAVE_PROMPT_RULES[target.language].shortestPrompt },
  ];
}

/** Returns a save or share prompt in the user's voice that suits a post on any subject. */
export function writeSaveShareCta(target: Omit<PostTarget, 'niche'>): string {
  const style = createStyle({ niche: '', ...target }, 'plain', '');
  return finishText(writeCtas('update', style)[0]?.text ?? '', style);
}
