import type { PostType } from '../posts/post';
import { separateHashtags } from './cleanText';
import { hasCue, toSearchText } from './cues';
import type { Category } from './intent';
import type { Statement } from './parseIdea';
import type { Template } from './patterns';
import type { Block } from './postPlan';
import type { Style } from './style';
import { getCategoryPatterns } from './style';
import type { Phrase, Slots } from './templates';
import { renderTemplates } from './templates';
import { getParagraphSeparator } from './writeCaption';

const TERSE_WORDS_PER_SENTENCE = 6;
/** An idea of this length needs no closing, unless the post must invite a reply. */
const COMPLETE_STATEMENT_COUNT = 3;
const INVITING_CATEGORIES: readonly Category[] = ['offer', 'launch', 'restock', 'booking'];

interface ClosingRequest {
  postType: PostType;
  statements: Statement[];
}

export function toFillerBlocks(phrases: Phrase[], style: Style): Block[] {
  return phrases.map(phrase => ({
    ...phrase,
    role: 'filler',
    separator: getParagraphSeparator(style),
  }));
}

/** Returns the post type's closing sentence, unless the idea is complete or says the same. */
export function writeClosing(
  { postType, statements, isRequired }: ClosingRequest & { isRequired: boolean },
  style: Style,
): Block[] {
  const { themes } = style.pack.lexicon.signals;
  const isOverlay = style.layout === 'overlay';
  const isComplete =
    isOverlay || (statements.length >= COMPLETE_STATEMENT_COUNT && postType !== 'engage');
  if (isComplete && !isRequired) return [];

  const searchText = statements.map(statement => statement.searchText).join('');
  const asksQuestion = statements.some(({ isQuestion }) => isQuestion);
  const excludedThemes = Object.values(themes).filter(
    // A story has no comments.
    cues => hasCue(searchText, cues) || (isOverlay && cues === themes.comment),
  );
  const isNew = ({ id, text }: Required<Phrase>) =>
    !style.target.recentPatternIds?.includes(id) &&
    !(asksQuestion && text.includes('?')) &&
    !excludedThemes.some(cues => hasCue(toSearchText(text), cues));

  const listLines = (templates: readonly Template[] = []) => renderTemplates(templates, {}, style);
  const { closings, remarks } = getCategoryPatterns(style);
  let candidates = listLines(closings[postType]).filter(isNew);
  if (isRequired) {
    // A broader category's remark beats one that repeats the idea.
    for (const category of style.categories) {
      if (candidates.length > 0) break;
      candidates = listLines(style.pack.patterns.categories[category].remarks).filter(isNew);
    }
    if (candidates.length === 0) candidates = listLines(remarks);
  }
  const shortlist = candidates.slice(0, 2);
  if (style.voice.wordsPerSentence <= TERSE_WORDS_PER_SENTENCE || style.layout !== 'full') {
    shortlist.sort((a, b) => a.text.length - b.text.length);
  }
  return toFillerBlocks(shortlist.slice(0, 1), style);
}

/** Returns the business's location and link, for posts that invite the reader to act. */
export function writeBusinessLines(
  { postType, statements }: ClosingRequest,
  style: Style,
): Block[] {
  const { categories, layout, pack, target, tone } = style;
  const { businessDetails } = target;
  const isInviting =
    postType === 'soft_sell' || INVITING_CATEGORIES.some(category => categories.includes(category));
  if (!businessDetails || !isInviting || tone === 'serious' || layout === 'overlay') return [];

  const { linkLines, locationLines } = pack.patterns;
  const hasOwnLink = statements.some(({ factKinds }) => factKinds.includes('url'));
  const renderLine = (templates: readonly Template[], slots: Slots) =>
    renderTemplates(templates, slots, style).slice(0, 1);
  // An event or a property may be somewhere else.
  const isElsewhere = categories.includes('invitation') || categories.includes('listing');
  return [
    ...renderLine(locationLines, {
      location: isElsewhere ? '' : separateHashtags(businessDetails.location).text,
    }),
    ...renderLine(linkLines, { link: hasOwnLink ? '' : businessDetails.link.trim() }),
  ].map(({ id, text }, index) => ({
    id,
    text,
    role: 'detail',
    separator: index === 0 ? '\n\n' : '\n',
  }));
}
