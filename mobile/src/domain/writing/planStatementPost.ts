import { cleanText } from './cleanText';
import { findTopic } from './findTopic';
import type { Intent } from './intent';
import type { ParsedIdea, Statement } from './parseIdea';
import { createStatement } from './parseIdea';
import { planOpening } from './planOpening';
import type { PostPlan } from './postPlan';
import { writeCtas } from './saveShareCta';
import type { Style } from './style';
import { findSubject } from './subjects';
import { planHashtags } from './suggestHashtags';
import { resolveVariants } from './templates';
import {
  appendParagraph,
  layOutStatements,
  writeBusinessLines,
  writeClosing,
} from './writeCaption';
import { writeSubjectClosing } from './writeSubjectLines';
import type { WritingRequest } from './writingRequest';

function completeFragment(statement: Statement, style: Style): Statement {
  if (statement.listStyle || statement.isQuestion) return statement;
  const { lexicon } = style.pack;
  const text = statement.text.charAt(0).toLowerCase() + statement.text.slice(1);
  const rewrite = lexicon.spelling.fragmentRewrites.find(([pattern]) => pattern.test(text));
  if (!rewrite) return statement;
  return createStatement(
    { text: text.replace(rewrite[0], resolveVariants(rewrite[1], style)), listStyle: null },
    lexicon,
  );
}

/** In notes that are all bullets, the first bullet is the news, unless they are parallel. */
function promoteFirstBullet(statements: Statement[], intent: Intent): Statement[] {
  const [first, ...rest] = statements;
  const isPriceList = [first, rest[0]].every(statement => statement?.factKinds.includes('price'));
  const isParallel = isPriceList || intent === 'tip' || intent === 'update';
  return first?.listStyle === 'bullet' && !isParallel
    ? [{ ...first, listStyle: null }, ...rest]
    : statements;
}

/** Later words often name something only in passing: "two nights with breakfast". */
const SUBJECT_WORD_COUNT = 8;

function findIdeaSubject(statements: Statement[], photoTopics: readonly string[], style: Style) {
  const opening = statements
    .slice(0, 2)
    .flatMap(({ text, isNegated, listStyle }) => (isNegated || listStyle ? [] : text.split(' ')))
    .slice(0, SUBJECT_WORD_COUNT)
    .join(' ');
  return [opening, ...photoTopics].map(text => findSubject(text, style)).find(Boolean);
}

/** Plans a post around the user's own statements. */
export function planStatementPost(
  { postType, photoTopics = [] }: WritingRequest,
  idea: ParsedIdea,
  intent: Intent,
  style: Style,
): PostPlan {
  const { lexicon, patterns } = style.pack;
  const statements = promoteFirstBullet(idea.statements, intent).map(statement =>
    completeFragment(statement, style),
  );
  const foundTopic = statements[0] && findTopic(statements[0], lexicon);
  const topic = foundTopic && cleanText(foundTopic, lexicon.spelling);
  const subject = findIdeaSubject(statements, photoTopics, style);
  const { hooks, body } = planOpening({ statements, intent, topic, subject }, style);
  // The remainder of a divided first statement may be a fragment too.
  const completedBody = body.map(statement =>
    statements.includes(statement) ? statement : completeFragment(statement, style),
  );
  const subjectLines = writeSubjectClosing({ subject, intent, postType, statements }, style);
  const closing =
    subjectLines.length > 0
      ? subjectLines
      : writeClosing({ intent, postType, statements, topic, isRequired: body.length === 0 }, style);
  // "Not vegan" must not be tagged #vegan, nor a story with what it mentions in passing. Bad news
  // needs no tags beyond the niche's.
  const taggedStatements =
    style.tone === 'serious'
      ? []
      : statements
          .slice(0, postType === 'story' ? 2 : undefined)
          .filter(({ isNegated, isQuestion }) => !isNegated || isQuestion || intent === 'tip');
  return {
    hooks,
    blocks: [
      ...appendParagraph(
        layOutStatements(completedBody, postType, style, body === statements ? 1 : 0),
        closing,
        style,
      ),
      ...writeBusinessLines({ intent, postType, statements }, style),
    ],
    ctas: writeCtas(intent, style),
    ...planHashtags(
      {
        text: taggedStatements.map(({ text }) => text).join('\n'),
        topics: topic && style.tone === 'bright' ? [topic] : photoTopics.slice(0, 1),
        intentHashtags: patterns.intents[intent].hashtags,
        typedHashtags: idea.hashtags,
      },
      style,
    ),
  };
}
