import { findTopics, getAffirmedOpening } from './findTopics';
import type { ParsedIdea, Statement } from './parseIdea';
import { createStatement } from './parseIdea';
import { planOpening } from './planOpening';
import type { PostPlan } from './postPlan';
import { writeCtas } from './saveShareCta';
import type { Style } from './style';
import { findSubject } from './subjects';
import { planHashtags } from './suggestHashtags';
import { resolveVariants } from './templates';
import { appendParagraph, layOutStatements } from './writeCaption';
import { writeBusinessLines, writeClosing } from './writeClosing';
import { isFeaturing, writeSubjectClosing } from './writeSubjectLines';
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

/** In an announcement that is all bullets, the first is the news, unless it is a price list. */
function promoteFirstBullet(statements: Statement[], { categories }: Style): Statement[] {
  const [first, ...rest] = statements;
  const isPriceList = [first, rest[0]].every(statement => statement?.factKinds.includes('price'));
  const isNews = categories.includes('promotion') || categories.includes('serious');
  return first?.listStyle === 'bullet' && isNews && !isPriceList
    ? [{ ...first, listStyle: null }, ...rest]
    : statements;
}

/** Plans a post around the user's own statements. */
export function planStatementPost(
  { postType, photoTopics = [] }: WritingRequest,
  idea: ParsedIdea,
  style: Style,
): PostPlan {
  const statements = promoteFirstBullet(idea.statements, style).map(statement =>
    completeFragment(statement, style),
  );
  // Bad news is not advertised by its topic, which may be a victim's name.
  const { topics: ideaTopics, minorTopics } = findTopics(
    style.tone === 'serious' ? [] : idea.tokens,
    style.pack.lexicon,
  );
  const topics = style.tone === 'serious' ? [] : [...ideaTopics, ...photoTopics];
  const [topic] = topics;
  const subjectText = isFeaturing(style, postType)
    ? (topic ?? getAffirmedOpening(idea.tokens, style.pack.lexicon))
    : '';
  const subject = subjectText ? findSubject(subjectText, style) : undefined;
  const { hooks, body } = planOpening({ postType, statements, topic, subject }, style);
  const closing =
    (subject &&
      writeSubjectClosing({ subject, postType, statements, hookId: hooks[0]?.id }, style)) ??
    writeClosing({ postType, statements, isRequired: body.length === 0 }, style);
  const blocks = appendParagraph(layOutStatements(body, postType, style), closing, style);
  return {
    hooks,
    blocks: [...blocks, ...writeBusinessLines({ postType, statements }, style)],
    ctas: writeCtas(style, `${hooks[0]?.text} ${blocks.at(-1)?.text}`),
    ...planHashtags(
      {
        text: topic ?? subjectText,
        topics,
        minorTopics,
        typedHashtags: idea.hashtags,
      },
      style,
    ),
  };
}
