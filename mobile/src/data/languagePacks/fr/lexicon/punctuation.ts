import type { Replacement } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';

function toAlternation(list: string): string {
  return `(?:${splitList(list).join('|')})`;
}

export const WEEKDAY = '(?:lundi|mardi|mercredi|jeudi|vendredi|samedi|dimanche)';
// `\b` treats an accented letter as a boundary.
export const WORD_END = '(?![a-zà-ÿœ’-])';
const WORD_START = '(?:^|[ ’])';
const WORD = '[a-zà-ÿœ]+';
const CLAUSE_TEXT = '[^,.!?:\\n]{0,90}';
const DATE = `(?:${WEEKDAY}|demain|soir|week-end|\\d (?:janvier|février|mars|avril|mai|juin|juillet|août|[a-zé]+bre))`;
const TIME = '\\dh(?:\\d\\d)?';
const PRICE = '\\d+(?:,\\d+)? ?(?:€|euros)';
/** A later period shows that the user punctuates, so the absence of a comma is deliberate. */
const NO_LATER_PERIOD = '(?![^\\n]{0,160}\\.(?:\\s|$))';

const LINKING_WORD = toAlternation(`
  et, ou, où, mais, donc, car, ni, si, que, qui, quoi, dont, quand, comme, comment, combien, pourquoi,
  lorsque, puisque, puis, alors, sinon, à, a, de, du, des, au, aux, en, dans, sur, sous, pour, par, avec,
  sans, chez, vers, entre, depuis, dès, sauf, le, la, les, un, une, est, sont, sera, seulement`);

/** Words that require a complement. */
const INCOMPLETE_WORD = `(?:${LINKING_WORD}|${toAlternation(`
  ce, cet, cette, ces, [mts]on, [mts]a, [mts]es, [nv]otre, [nv]os, leurs?, quel(?:le)?s?, je, tu, ils?,
  elles?, on, nous, vous, moi, toi, [mtsn]e, lui, y, ça, ai, as, avons, avez, ont, suis, es, sommes, êtes,
  étai[st], été, être, très, trop, vraiment, tellement, super, aussi, encore, toujours, maintenant,
  parfois, souvent, franchement, finalement, ensuite, là, du coup, cette fois, grand, toutes?,
  moins, (?<=^plus .+)plus, (?:dit|répondu|crié)(?: \\S+)?`)})`;

/** What opens an adverbial phrase or clause, which needs the main clause that follows it. */
const ADVERBIAL_OPENER = toAlternation(`
  ce, cet, cette, hier, demain, aujourd’hui, (?:le )?${WEEKDAY}, le (?:matin|soir|\\d+), dans, en, au, à, chez,
  avec, sans, sur, pour, après, avant, depuis, dès, pendant, chaque, tous, toutes?, il y a, du, suite,
  grâce, si, s’ils?, quand, comme, la semaine, l’an(?:née)?, plus, moins, moi, ici`);

/** In "la chose que je préfère", the verb belongs to the subject and the main clause is to come. */
const RELATIVE_CLAUSE_START = '(?:l[ae]s?|ce|mon|ma|une?) (?:\\S+ ){0,2}(?:qu[ei’]|dont|où)';
const SUBJECT_OR_VERB = `${WORD_START}(?:(?:je|on|tu|ils?|elles?|nous|a|est|sont|ont|sera|${WORD}ez) |j’)`;

/** Phrases that start a new thought wherever the preceding words are complete. */
const CLAUSE_OPENER = toAlternation(`
  (?:ne (?:l[ae]s? )?|n’)?(?!chez|assez|nez|rez|rendez)${WORD}ez, places limitées, entrée (?:libre|gratuite),
  (?:trop|tellement|très|super) (?:fi[eè]re?s?|contente?s?|hâte|déçue?s?|émue?s?), félicitations, bravo à,
  merci (?:à|aux|pour|de|d’être), désolée?s?, réouverture,
  (?:commande|réservation|inscription|info)s? (?:au 0\\d+|par|en MP|sur(?= $)|obligatoire|conseillée),
  rendez-vous (?:en MP|sur), visites? (?:${WEEKDAY}|sur),
  livraison (?:possible|offerte|gratuite), premi(?:er cours|ère séance) (?:offerte?|gratuite?),
  plus que \\d+ (?:places|pièces|exemplaires|créneaux), débutants? (?:acceptés?|bienvenus?), tous niveaux,
  matériel fourni, logé, tirage(?: au sort)? (?:le|${WEEKDAY}), (?:stock|quantités?) limitée?s?, sinon,
  mais, parlons-en, (?:${WORD}ez|dites|dis|écris)-(?:moi|nous), des (?:idées|conseils|astuces)$, qui (?:vient|veut|est partant)$`);

/** Matches the space before `nextPattern`, after three words that can end a clause. */
function matchClauseEnd(nextPattern: string, condition = ''): RegExp {
  return new RegExp(
    ` (?=${nextPattern}${WORD_END})(?<=(?:[^\\s.!?:]*[^\\s,.!?:…–-] ){3})(?<!${WORD_START}${INCOMPLETE_WORD} )` +
      `(?<!\\b(?:qu’|(?:que|et|mais|car|donc) )${ADVERBIAL_OPENER} ${CLAUSE_TEXT})${condition}${NO_LATER_PERIOD}`,
    'gim',
  );
}

/**
 * Restores the commas of a note typed without punctuation. `splitClauses` decides which of them
 * end a sentence.
 */
export const punctuationRepairs: Replacement[] = [
  [new RegExp(`(${DATE}|${TIME}) (?=${PRICE}|\\d+ (?:min|parts|places)\\b)`, 'g'), '$1, '],
  [
    new RegExp(
      `(${PRICE}(?: l[ae] ${WORD}| FAI|/${WORD})?) (?=\\d+ (?:parts|pers)|(?:il|on|je|dispo|sur commande|sur réservation)\\b)`,
      'g',
    ),
    '$1, ',
  ],
  [new RegExp(`(arrivée?s?|de retour|disponibles?) (?=${PRICE})`, 'g'), '$1, '],
  [/ (?=\d{3} ?\d{3} ?€)(?<=(?:balcon|jardin|garage|terrasse|parking|chambres|m²) )/g, ', '],
  [/((?:annulé|reporté|fermé)e?s?) (?=je |j’|on |nous |(?:l’|l[ae] )\S+ (?:est|a) )/g, '$1, '],
  [matchClauseEnd(CLAUSE_OPENER), ', '],
  [
    matchClauseEnd(
      `(?:je|j’${WORD}|on|nous (?:sommes|${WORD}ons)|il (?:(?:[nm]e |en |nous )?reste|fait|y a))`,
      `(?<!(?:^|[,.!?:] )${ADVERBIAL_OPENER} ${CLAUSE_TEXT})`,
    ),
    ', ',
  ],
  // After a bare noun phrase, "c’est" and "ça" continue the sentence.
  [
    matchClauseEnd(
      `(?:je|j’${WORD}|on|ils?|elles?|c’(?:est|était)|ça (?!${LINKING_WORD} )${WORD}|vous (?:l’)?${WORD}ez)`,
      `(?<=${SUBJECT_OR_VERB}${CLAUSE_TEXT})(?<!^(?:il y a |${RELATIVE_CLAUSE_START})${CLAUSE_TEXT})`,
    ),
    ', ',
  ],
  [/ (?=pas d[e’])(?<=\S+ \S+ (?:ce matin|aujourd’hui|en panne) )/g, ', '],
  [
    new RegExp(
      ` (?=(?:l[ae]s? |l’|mon |ma |notre )${WORD} (?:a|est|ont|sont) )(?<=\\S+ \\S+ (?:${DATE}|cette semaine|aujourd’hui) )(?<!\\b(?:que|et|mais|car|le) (?:\\S+ ){1,2})`,
      'g',
    ),
    ', ',
  ],
];
