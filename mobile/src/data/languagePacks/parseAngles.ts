import { POST_TYPES } from '../../domain/posts/post';
import type { Angle } from '../../domain/writing/nicheContent';
import { splitList } from './splitList';

/** Reads one angle from each paragraph of `text`: `postType: keyword, keyword`, the hook, the lines. */
export function parseAngles(text: string): Angle[] {
  return text
    .trim()
    .split('\n\n')
    .map(paragraph => {
      const [heading = '', hook, ...lines] = paragraph.split('\n');
      const [typeName, keywords = ''] = heading.split(':');
      const postType = POST_TYPES.find(candidate => candidate === typeName);
      if (!postType || !hook || lines.length === 0) {
        throw new Error(`An angle must have a post type, a hook and a line: "${paragraph}"`);
      }
      return { postType, hook, lines, keywords: splitList(keywords) };
    });
}
