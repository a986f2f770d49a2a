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
étai[st], été, être, très, trop, vraiment, tant, tellement, super, aussi, encore, toujours, maintenant,
parfois, souvent, franchement, finalement, ensuite, là, du coup, cette fois, grand, toutes?,
moins, même, surtout, absolument, air, semble, sens, rend, vaut, valait, a(?:ur|vai)${WORD},
(?<=^plus .+)plus, (?:dit|répondu|crié)(?: \\S+)?`)})`;

/** What opens an adverbial phrase or clause, which needs the main clause that follows it. */
const ADVERBIAL_OPENER = toAlternation(`
ce, cet, cette, hier, demain, aujourd’hui, (?:le )?${WEEKDAY}, le (?:matin|soir|\\d+), dans, en, au, à, chez,
avec, sans, sur, pour, après, avant, depuis, dès, pendant, chaque, tous, toutes?, il y a, du, suite,
grâce, si, s’ils?, quand, comme, la semaine, l’an(?:née)?, plus, moins, moi, ici`);

/** In "la chose que je préfère", the verb belongs to the subject and the main clause is to come. */
const RELATIVE_CLAUSE_START = '(?:l[ae]s?|ce|mon|ma|une?) (?:\\S+ ){0,2}(?:qu[ei’]|dont|où)';
const SUBJECT_OR_VERB = `${WORD_START}(?:(?:je|on|tu|ils?|elles?|nous|a|est|sont|ont|sera|${WORD}ez) |j’)`;

/** After these, "ça" is a subject that resumes the preceding phrase, never an object. */
const EFFECT_VERB = toAlternation(`
évite, permet, change, aide, fait, marche, suffit, abîme, agrandit, donne, sert, prend, coûte,
protège, peut, vaut, réduit, limite, tient, sent`);

/** Words that take a price as their complement. */
const PRICE_LABEL = toAlternation(`
formule, menu, prix, tarif, budget, total, loyer, valeur, charges, environ, soit, presque, contre,
avant, unique, jusqu’à, qu’à, coûte(?:nt)?, vaut, valent, fait, font, revient, port, reste, payée?s?, vendue?s?, gagné, récoltés?,
${WORD}e[rz]`);

/** The service that follows the time in "désistement demain 14h massage". */
const FREED_SLOT_SERVICE = `(?<=ésistement [^,]{0,20}${TIME} )(?!${LINKING_WORD} |${DATE}|cette|dispo)[a-zé]{4}`;

/** Phrases that start a new thought wherever the preceding words are complete. */
const CLAUSE_OPENER = toAlternation(`
(?:ne (?:l[ae]s? )?|n’)?(?!chez|assez|nez|rez|rendez)${WORD}ez, places limitées, entrée (?:libre|gratuite),
(?:trop|tellement|très|super) (?:fi[eè]re?s?|contente?s?|hâte|déçue?s?|émue?s?), félicitations, bravo à,
merci (?:à|aux|pour|de|d’être), désolée?s?, réouverture,
(?:commande|réservation|inscription|info)s? (?:au 0\\d+|par|en MP|sur(?= $)|obligatoire|conseillée),
rendez-vous (?:en MP|sur), visites? (?:${WEEKDAY}|sur),
(?:livraison|envoi|retrait) (?:possible|offerte?|gratuite?), (?:très bon|excellent|parfait) état,
formule \\d+(?=\\S* ?€), premi(?:er cours|ère séance) (?:offerte?|gratuite?),
plus que \\d+ (?:places|pièces|exemplaires|créneaux), débutants? (?:acceptés?|bienvenus?), tous niveaux,
matériel fourni, poste à pourvoir, logé, tirage(?: au sort)? (?:le|${WEEKDAY}), (?:stock|quantités?) limitée?s?, sinon,
pas (?:la peine|besoin)(?= d), mais, donc (?:pas|plus) de, parlons-en, (?:${WORD}ez|dites|dis|écris)-(?:moi|nous), des (?:idées|conseils|astuces)$, qui (?:vient|veut|est partant)$`);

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
  [
    new RegExp(
      `(${DATE}|${TIME}) (?=${PRICE}|\\d+ (?:min|parts|places|couchages)\\b|${FREED_SLOT_SERVICE})`,
      'g',
    ),
    '$1, ',
  ],
  [
    new RegExp(
      `(${PRICE}(?: l[ae] ${WORD}| FAI|/${WORD})?) (?=\\d+ (?!fois)[a-zé]{4}|(?:il|on|je|dispo|sur commande|sur réservation)\\b)`,
      'g',
    ),
    '$1, ',
  ],
  [
    /^(?!Depuis|Déjà|Après|Pendant|Bientôt|Voilà|Encore|Presque|Mes|Nos)([A-ZÉ][a-zà-ÿ]{2,}) (\d+ (?:ans?|mois)) (?=a |est |cherche|attend|vient)/g,
    '$1 ($2) ',
  ],
  [new RegExp(`(arrivée?s?|de retour|disponibles?) (?=${PRICE})`, 'g'), '$1, '],
  [/ (?=\d{3} ?\d{3} ?€)(?<=(?:balcon|jardin|garage|terrasse|parking|chambres|m²) )/g, ', '],
  [/((?:annulé|reporté|fermé)e?s?) (?=je |j’|on |nous |(?:l’|l[ae] )\S+ (?:est|a) )/g, '$1, '],
  [matchClauseEnd(CLAUSE_OPENER), ', '],
  [
    matchClauseEnd(
      `(?:je|j’${WORD}|on|nous (?:sommes|${WORD}ons)|il (?:(?:[nm]e |en |nous )?reste|fait|y a)|(?:il|elle) (?:est|était|avait)|(?<!tout )ça ${EFFECT_VERB})`,
      `(?<!(?:^|[,.!?:] )${ADVERBIAL_OPENER} ${CLAUSE_TEXT})`,
    ),
    ', ',
  ],
  // After a bare noun phrase, "c’est" and "ça" continue the sentence.
  [
    matchClauseEnd(
      `(?:je|j’${WORD}|on|ils?|elles?|c’(?:est|était)|(?<!tout )ça (?!${LINKING_WORD} )${WORD}|vous (?:l’)?${WORD}ez)`,
      `(?<=${SUBJECT_OR_VERB}${CLAUSE_TEXT})(?<!^(?:il y a |${RELATIVE_CLAUSE_START})${CLAUSE_TEXT})`,
    ),
    ', ',
  ],
  // A second clause whose subject is a noun.
  [
    matchClauseEnd(
      `(?:l[ae] |les |l’|mon |ma |mes |notre |nos )${WORD} (?:d[eu] (?:la )?${WORD} )?(?:est|sont|sera|seront|ont)`,
      `(?<=${SUBJECT_OR_VERB}${CLAUSE_TEXT})(?<!${WORD_START}(?:qu[ei’]|dont|où|si |quand|comme|pourquoi|il y a)${CLAUSE_TEXT})`,
    ),
    ', ',
  ],
  // The price that follows a listing with no verb.
  [
    matchClauseEnd(
      `${PRICE}(?=$|,| l[ae]s? | par | pièce)`,
      `(?<!(?:\\d| ${PRICE_LABEL}) )(?<!${SUBJECT_OR_VERB}${CLAUSE_TEXT})`,
    ),
    ', ',
  ],
  [
    / (?=pas d[e’]|désolé)(?<=\S+ \S+ (?:ce matin|aujourd’hui|en panne|(?<!(?:et|mais|donc|car|que|le) )(?:demain|[a-z]{3,6}di|dimanche)) )/g,
    ', ',
  ],
  [
    new RegExp(
      ` (?=(?:l[ae]s? |l’|mon |ma |notre )${WORD} (?:a|est|ont|sont) )(?<=\\S+ \\S+ (?:${DATE}|cette semaine|aujourd’hui) )(?<!\\b(?:que|et|mais|car|le) (?:\\S+ ){1,2})`,
      'g',
    ),
    ', ',
  ],
];
