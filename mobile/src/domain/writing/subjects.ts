import { cacheByKey, cacheLastResult } from '../cacheByKey';
import { hasCue, toSearchText } from './cues';
import type { LanguagePack } from './languagePack';
import type { Cues, Grammar } from './lexicon';
import type { NicheId } from './nicheContent';
import { findNiche } from './niches';
import type { Template, TradeProfile } from './patterns';
import type { Style } from './style';
import { listContentWords, toStemText } from './words';

/** Sentences about a subject or a whole trade. Each is true whoever posts it. */
export interface SubjectLines {
  /** Something that followers enjoy answering. */
  question: Template;
  /** Makes the reader want it, with no claim about price, stock or quality. */
  pitch: Template;
  /** A moment that everyone in the trade recognises. */
  scene: Template;
  /** One piece of practical advice. */
  tip: Template;
}

export interface Subject extends SubjectLines {
  /** Nouns that name it, in either number. Every line must suit every term. */
  terms: string[];
  /** At most 40 characters. It promises nothing that a caption must deliver. */
  hook: Template;
}

export interface Trade {
  nicheIds: NicheId[];
  /** Matched against the user's own description of their niche. */
  tradeCues: Cues;
}

/** Subjects apply only within their trade: a hairdresser's "honey" is a colour. */
export interface SubjectGroup extends Trade {
  subjects: Subject[];
}

const getTermLister = cacheByKey((grammar: Grammar) =>
  cacheByKey(({ subjects }: SubjectGroup) =>
    subjects.flatMap(subject =>
      subject.terms.map(term => ({ subject, stems: toStemText(term, grammar) })),
    ),
  ),
);

/** Those that name the user's own trade come before those of the wider niche. */
function filterByTrade<Item extends Trade>(items: readonly Item[], { target }: Style): Item[] {
  const nicheId = findNiche(target.niche, target.language)?.id;
  const nicheText = toSearchText(target.niche);
  return [
    ...new Set([
      ...items.filter(({ tradeCues }) => hasCue(nicheText, tradeCues)),
      ...items.filter(({ nicheIds }) => nicheId && nicheIds.includes(nicheId)),
    ]),
  ];
}

const getTradeFinder = cacheByKey(({ patterns }: LanguagePack) =>
  cacheLastResult(niche => {
    const nicheText = toSearchText(niche);
    return patterns.tradeProfiles.find(({ cues }) => hasCue(nicheText, cues));
  }),
);

export function findTradeProfile(niche: string, pack: LanguagePack): TradeProfile | undefined {
  return getTradeFinder(pack)(niche);
}

/** Returns who would like the user's posts, as the object of "send this to". */
export function findAudience({ target: { niche, language }, pack }: Style): string | undefined {
  const nicheId = findNiche(niche, language)?.id;
  return (
    findTradeProfile(niche, pack)?.audience ?? (nicheId && pack.patterns.nicheAudiences[nicheId])
  );
}

/** Returns lines that suit any topic of the user's trade. */
export function findTradeLines(style: Style): SubjectLines | undefined {
  return filterByTrade(style.pack.patterns.tradeLines, style)[0];
}

/**
 * Returns the subject of the user's trade that `text` names first. Two different subjects side by
 * side, as in "coffee cake", name a third thing and give none.
 */
export function findSubject(text: string, style: Style): Subject | undefined {
  const { grammar } = style.pack.lexicon;
  const stemText = toStemText(text, grammar);
  const [first, ...others] = filterByTrade(style.pack.subjectGroups, style)
    .flatMap(getTermLister(grammar))
    .map(({ subject, stems }) => {
      const start = stemText.indexOf(stems);
      return { subject, start, end: start + stems.length };
    })
    .filter(({ start }) => start !== -1)
    .sort((a, b) => a.start - b.start || b.end - a.end);
  if (!first) return undefined;

  const next = others.find(({ subject, end }) => subject !== first.subject && end > first.end);
  const isCompound =
    next && listContentWords(stemText.slice(first.end, next.start), grammar).length === 0;
  return isCompound ? undefined : first.subject;
}
