import type { Replacement } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';

function toAlternation(list: string): string {
  return `(?:${splitList(list).join('|')})`;
}

export const WEEKDAY = '(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day';
const RELATIVE_DATE =
  '(?:today|tomorrow|tonight|yesterday|(?:this|next|last) (?:week|weekend|month|morning|night))';
/** A later period shows that the user punctuates, so the absence of a comma is deliberate. */
const NO_LATER_PERIOD = '(?![^\\n]{0,160}\\.(?:\\s|$))';
const PRICE = '[£$€]\\d[\\d.,]*';

/** Words that neither end a clause nor start a new one. */
const LINKING_WORD = toAlternation(`
and, or, but, so, if, as, than, then, because, when, while, where, what, which, who, how, why, that,
since, unless, once, though, of, in, on, at, to, for, from, with, without, by, about, into, until, till,
after, before, between, around, over, under, like, plus, per, is, are, am, was, were, be, been, has, have,
had, do, does, did, will, would, can, could, should, must, might, not, just, also, really, still`);

/** Words that require a complement, including those that introduce a clause without "that". */
const INCOMPLETE_WORD = `(?:${LINKING_WORD}|${toAlternation(`
a, an, the, this, these, my, our, your, his, their, all, every, some, no, I, we, you, he, she, they,
\\w+'\\w+, please, very, always, never, usually, absolutely, totally, honestly, maybe, sometimes,
costs?, says?, said, think, thought, knows?, knew, hope, hoping, wish, means?, sure, glad, sorry, guess, feels?,
felt, looks?, believe, promise, reali[sz]ed, reminder, signs?, reasons?, way, time, things?, told \\w+,
the (?:more|less|longer|better|harder|older), tell \\w+, turns out, found out,
(?:[Hh]ow(?: many| much)?|[Ww]hat|[Ww]hich) \\w+, whatever, whether, everything, effort, patience,
(?<!(?:day|week|weekend|month)s? )only`)})`;

/** What may follow a date or a time within the same clause. */
const DATE_COMPLEMENT = `(?:${LINKING_WORD}|${toAlternation(`
\\w+ing, \\w+ed, \\w+ly, \\w+n't, mornings, afternoons?, evenings, nights?, lunchtime, too, alone, instead,
sharp, onwards?, online, here, near, outside, via, through, during, due, you, up, out, off, class\\w*,
sessions?, slots?, \\w+days?, tomorrow, tonight, this, next, every, starts?, ends?, opens?, goes, gets?,
marks?, makes?, means?, feels?, looks?, wins?, told, said, came, went, got, made, felt, left,
brought, bought, took, gave, sent, sold, ships?, comes?, includes?, costs?, runs?, GMT, [bcep]st, [ep]t`)})`;

/** Phrases that start a new thought wherever the preceding words are complete. */
const CLAUSE_OPENER = toAlternation(`
open as (?:normal|usual), that's why, it (?:is|was|sounds|takes|took|saves|makes|helps|keeps|will|only|means|soaks|stops|lasts|works|goes|dries|stays|tastes|kills|looks|feels|doesn't|won't), it's, there's,
s?he will be missed, even the \\w+ ones, collection only, (?:usually|normally) \\d+$,
(?:I'm|I am|we're|we are|s?he's|they're|s?he (?:is|was)) (?:so|not|only|still|having|\\d+),
(?:I|we|s?he|they) (?:loved? (?:it|them|you)|can't (?:wait|believe)|come to you), can't (?:believe|decide),
please (?:share|book|bring|call|note|be|bear|don't|use|let|message|DM), hope (?:to|you), well done,
don't (?:miss|forget|leave it|wait|worry), come (?:hang|along|join|find|meet|early|hungry),
(?:order|book|apply) (?:by|early|yours?|at $),
(?:mats|materials|equipment|kit) (?:provided|included), (?:grab|get) yours, set your alarms?, send (?:your )?CV,
(?:call|text|ring) (?:\\d{3}\\d*|us on), pop in and, after that, ask (?:me|us) (?:how|about), wish (?:me|us) luck,
only \\d+ (?:\\w+ )?(?:left|available), only \\d+ \\w+$, \\d+ (?:spaces|spots|places|tickets) left$,
(?:get there|arrive) early, they (?:go|sell out) fast, stay safe, thanks for, booking (?:is )?essential,
cash or card, no \\w+ needed, drop (?:in )?your CV, back on the \\d+\\w+, which (?:one )?(?:should|would|do) (?:I|we|you),
what's your, (?:nearly|almost) cried$, so (?:satisfying|good|happy|pleased|grateful|cute|much fun)$,
best (?:thing|decision|day) (?:ever|that|I),
(?:usually|normally) [£$€]\\d+, first (?:one|class|session|lesson|week|month) (?:is )?free,
(?:dogs|kids|children|families|everyone|all ages|all abilities) welcome, books are open,
back (?:to normal|open) \\w+, winner (?:gets|announced|picked|drawn), while stocks last, while supplies last,
swipe (?:for|to see), see you (?:on |next )?\\w+day, worth every \\w+$, you've got this, voting closes,
congrats, what should (?:I|we), no more \\w+, must (?:drive|love), emergencies only,
(?<=(?:closed|sold out|away) .+)back (?:on )?(?:\\w+day|tomorrow),
who's (?:in|coming), any (?:tips|ideas|suggestions|advice|recommendations)\\??$,
(?:would you|(?:would|does|has) anyone)(?<!\\b(?:[Ww]h[aeioy][tncr ]|[Hh]ow ).*),
guess (?:how|what|which|who),
(?:gutted|obsessed)$`);

/** Matches the space before `nextPattern`, after at least `wordCount` words that can end a clause. */
function matchClauseEnd(nextPattern: string, wordCount: number): RegExp {
  return new RegExp(
    ` (?=${nextPattern}(?![\\w'-]))(?<=(?:[^\\s.!?]*[\\w%] ){${wordCount}})(?<!\\b${INCOMPLETE_WORD} )${NO_LATER_PERIOD}`,
    'g',
  );
}

/** Matches the space after `previousPattern`, unless that phrase opens its own clause. */
function matchPhraseEnd(previousPattern: string, nextPattern: string): RegExp {
  return new RegExp(
    `(\\b${previousPattern}) (?=${nextPattern})(?<=\\w \\S*\\w (?<!\\b(?:that|because|if|when|but|and|so) (?:on |this |next |from |at )?)${previousPattern} )(?<!\\b(?:who|which|you) (?:\\w+ ){2,4})${NO_LATER_PERIOD}`,
    'g',
  );
}

/**
 * Restores the commas of a note typed without punctuation. `splitClauses` decides which of them
 * end a sentence.
 */
export const punctuationRepairs: Replacement[] = [
  [matchClauseEnd(CLAUSE_OPENER, 2), ', '],
  [matchClauseEnd(`${PRICE} (?:an? [a-z]+|per [a-z]+|each|shipped|posted|delivered|ono)`, 5), ', '],
  [matchClauseEnd('not (?:too|an?|the|your|just|in|on|at|after|before|when|\\d+)', 4), ', '],
  [
    / (?=(?:but|so) (?:I|we|you|s?he|it|they|there|please|don't|no|my|our)\b|but (?:the|this|that|now|today|only|not)\b|so (?!that|many|much|far|few|long)(?<!(?:is|are|was|were|'s|'m|'re) so )(?:\w+ ){1,2}(?:is|are|will)\b)(?<=(?:\S*[\w%] ){3})(?<!\b(?:\w+thing|all|last|and|or|even) )/g,
    ', ',
  ],
  [
    matchPhraseEnd(
      `(?:${WEEKDAY}|${RELATIVE_DATE}|\\d+[ap]m|\\d+-\\d+(?:pm)?|out now|again|overnight)`,
      "(?:we|I|it's|they|s?he|come|bring|no)\\b",
    ),
    '$1, ',
  ],
  [
    matchPhraseEnd(
      RELATIVE_DATE,
      `(?!${DATE_COMPLEMENT}\\b)[a-z]|\\d+ (?![ap]m|to|till|until|and|or)[a-z]`,
    ),
    '$1, ',
  ],
  [
    new RegExp(
      `\\b((?:${WEEKDAY}s?|${RELATIVE_DATE}) (?:at |from )?(?:[\\d:]+(?:[ap]m)?-[\\d:]+(?:[ap]m)?|[\\d:.]+[ap]m)) (?!${DATE_COMPLEMENT}\\b)(?=[a-z])`,
      'g',
    ),
    '$1, ',
  ],
  [
    new RegExp(
      `\\b((?:closed|shut|cancell?ed) (?:on |this |next |until |till )?(?:${WEEKDAY}|${RELATIVE_DATE})) (?!${DATE_COMPLEMENT}\\b|the \\d)(?=[a-z])`,
      'g',
    ),
    '$1. ',
  ],
  [
    /\b((?:is|are) (?:back|ready)|just (?:dropped|landed|arrived)|ha(?:s|ve) arrived|(?:commissions|orders|books) open) (?=[£$€]\d|\d+ (?![ap]m|days|weeks|hours|minutes|to )[a-z]|\w+ them )/g,
    '$1, ',
  ],
  [
    /\b((?:is|are) (?:back|ready|here|in|now open)|available) (?=(?:get|grab|order|book|pick|come) (?:your|now|early|online|them)|only here|perfect for)/g,
    '$1, ',
  ],
];
