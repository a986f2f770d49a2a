import { POST_TYPES } from '../../domain/posts/post';
import type { CategoryPatterns } from '../../domain/writing/patterns';

const LINE = new RegExp(`^(hook|${POST_TYPES.join('|')}|remark|save|share|tag|fallbackTag): (.+)$`);

/**
 * Reads one template from each `kind: template` line of `text`. The kinds are `hook`, a post type
 * (a closing), `remark`, `save`, `share`, `tag` and `fallbackTag`.
 */
export function parseCategory(text: string): CategoryPatterns {
  const entries = text
    .trim()
    .split('\n')
    .map(line => {
      const [, kind, template] = LINE.exec(line) ?? [];
      if (!template) throw new Error(`A pattern line must be "kind: template": "${line}"`);
      return { kind, template };
    });
  const listTemplates = (expectedKind: string) =>
    entries.flatMap(({ kind, template }) => (kind === expectedKind ? template : []));
  return {
    hooks: listTemplates('hook'),
    closings: Object.fromEntries(POST_TYPES.map(postType => [postType, listTemplates(postType)])),
    remarks: listTemplates('remark'),
    ctas: { save: listTemplates('save'), share: listTemplates('share') },
    hashtags: listTemplates('tag'),
    fallbackHashtags: listTemplates('fallbackTag'),
  };
}
