import type { PostType } from '../posts/post';
import type { Category } from './intent';
import type { Statement } from './parseIdea';
import type { Block } from './postPlan';
import { createPatternId } from './rotation';
import type { Style } from './style';
import type { Subject, SubjectLines } from './subjects';
import type { Phrase } from './templates';
import { renderTemplates, resolveVariants } from './templates';
import { listStems } from './words';
import { toFillerBlocks } from './writeClosing';
import { toInlineCase } from './writeHooks';

type SubjectLine = keyof SubjectLines;

const FEATURING_CATEGORIES: readonly Category[] = ['goods', 'work', 'booking'];

const FEATURING_CLOSINGS: Record<PostType, SubjectLine> = {
  engage: 'question',
  soft_sell: 'pitch',
  story: 'scene',
  teach: 'tip',
};

const TOPIC_CAPTIONS: Record<PostType, SubjectLine[]> = {
  engage: ['scene', 'question'],
  soft_sell: ['pitch'],
  story: ['scene', 'pitch'],
  teach: ['tip', 'question'],
};

/** Used when recent posts have every line of `TOPIC_CAPTIONS`, as after a regeneration. */
const ALTERNATIVE_TOPIC_CAPTIONS: Record<PostType, SubjectLine[]> = {
  engage: ['tip', 'question'],
  soft_sell: ['scene'],
  story: ['scene', 'question'],
  teach: ['scene', 'tip'],
};

/** A line that shares more words than this with the idea repeats or contradicts it. */
const MAX_SHARED_WORD_COUNT = 2;

/** Whether the idea presents its subject favourably, so that all of the subject's lines apply. */
export function isFeaturing({ categories }: Style, postType: PostType): boolean {
  // A story about some work is seldom about the thing that it names.
  if (postType === 'story' && categories.includes('work')) return false;
  return FEATURING_CATEGORIES.some(category => categories.includes(category));
}

function renderLine(subject: SubjectLines, line: SubjectLine, style: Style): Required<Phrase> {
  return { id: createPatternId(subject[line]), text: resolveVariants(subject[line], style) };
}

function introduceTip(tip: string, style: Style): string {
  const slots = { tip: toInlineCase(tip, style) };
  return renderTemplates(style.pack.patterns.tipLines, slots, style)[0]?.text ?? tip;
}

interface SubjectClosingRequest {
  subject: Subject;
  hookId: string | undefined;
  postType: PostType;
  statements: Statement[];
}

/** Returns the subject's line that follows the user's statements, if one suits them. */
export function writeSubjectClosing(
  { subject, hookId, postType, statements }: SubjectClosingRequest,
  style: Style,
): Block[] | null {
  if (style.layout === 'overlay' || statements.some(({ isQuestion }) => isQuestion)) return null;

  const line = FEATURING_CLOSINGS[postType];
  // The subject's hook and its pitch are both slogans, and one is enough.
  if (line === 'pitch' && hookId === createPatternId(subject.hook)) return null;

  const { grammar } = style.pack.lexicon;
  const { id, text } = renderLine(subject, line, style);
  const ideaStems = listStems(statements.map(statement => statement.text).join(' '), grammar);
  const sharedStems = new Set(listStems(text, grammar).filter(stem => ideaStems.includes(stem)));
  const isRecent = style.target.recentPatternIds?.includes(id);
  if (isRecent || sharedStems.size > MAX_SHARED_WORD_COUNT) return null;
  return toFillerBlocks([{ id, text: line === 'tip' ? introduceTip(text, style) : text }], style);
}

/** Returns a whole caption for a bare topic or a photo. */
export function writeSubjectCaption(
  subject: SubjectLines,
  postType: PostType,
  style: Style,
): Block[] {
  if (style.layout === 'overlay')
    return toFillerBlocks([renderLine(subject, FEATURING_CLOSINGS[postType], style)], style);
  const isRepeat = TOPIC_CAPTIONS[postType].every(line =>
    style.target.recentPatternIds?.includes(createPatternId(subject[line])),
  );
  const lines = (isRepeat ? ALTERNATIVE_TOPIC_CAPTIONS : TOPIC_CAPTIONS)[postType];
  return toFillerBlocks(
    lines.map(line => renderLine(subject, line, style)),
    style,
  );
}
