import type { Phrase } from './templates';

/** One sentence or list item of a caption. */
export interface Block extends Phrase {
  /** The order of removal at a limit is `filler`, `detail` (business details), `content`, `fact`. */
  role: 'filler' | 'detail' | 'content' | 'fact';
  /** What separates it from the previous block. */
  separator: ' ' | '\n' | '\n\n';
}

/** A post before the network's length limit is applied. */
export interface PostPlan {
  /** Best first. Each is within the hook limit and suits the same caption. */
  hooks: Phrase[];
  blocks: Block[];
  /** The preferred CTA, then ever shorter ones. */
  ctas: Phrase[];
  /** Best first, and within the network's count limit. */
  hashtags: string[];
  /** Those that the user asked for, whether or not they are in `hashtags`. */
  userHashtags: string[];
}
