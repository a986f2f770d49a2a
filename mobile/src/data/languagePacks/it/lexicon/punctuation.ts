import type { Replacement } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';

function toAlternation(list: string): string {
  return `(?:${splitList(list).join('|')})`;
}

export const WEEKDAY = '(?:(?:lune|marte|mercole|giove|vener)dì|sabato|domenica)';
/** `\b` fails beside accented letters. */
const WORD_START = '(?<![\\wà-ù])';
const WORD_END = '(?![\\wà-ù])';
const UNPUNCTUATED_WORD = '(?:\\S*[\\wà-ù%€] )';
const CLITIC = '(?:[mtcvs]i|[mtcv]e (?:ne|l[oaie])|ne|l[oaie])';

/** These verbs need no subject, so their clause starts with them or with their clitic. */
const FIRST_PERSON_VERB = toAlternation(`
(?:l’)?ho, (?:l’)?abbiamo, (?!richiamo)\\w+iamo, \\w{2,}[ei]remo, saremo, (?:\\w{2,}[ei]|sa|sta|av|dov|pot)rò, sto, so, (?:ri)?faccio, voglio,
vorrei, devo, posso, riesco, spero, adoro, rispondo, spedisco, riapro, vado, vengo`);

const FINITE_VERB = `(?:${FIRST_PERSON_VERB}|${toAlternation(`
è, sono, ha, hanno, era, erano, sarà, va, vanno, sta, stanno, torna, tornano, arriva, arrivano, parte,
non \\w+, voleva, aveva, resta, passa, costa, serve, dura, esce, inizia, cambia, manca, piace, fuori ora, chius[oaie], annullat[oa], rimandat[oa], finit[oaie], arrivat[oaie]`)})`;

/** Words that require a complement, so that no clause ends with them. */
const INCOMPLETE_WORD = `(?:${FIRST_PERSON_VERB}|${CLITIC}|${toAlternation(`
e, ed, è, o, ma, se, che, chi, cui, cosa, come, dove, quando, qual[ei], quant[oaie], perché, mentre, finché, appena,
però, quindi, così, allora, altrimenti, oppure, poi, ora, adesso, ormai, non, anche, solo, ancora, già,
sempre, intanto, finalmente, purtroppo, forse, invece, comunque, prima, dopo, di, a, ad, da, in, con, col,
su, per, tra, fra, senza, (?:de|a|da|ne|su)(?:l|i|gli|ll[oae]), il, i, gli, un, un[oa], [mtcv]e, io, noi,
voi, quest[oaie], quell[oaie], mi[oae], [nv]ostr[oaie], sono, ha, hanno, era, fa, dire, dirvi, detto,
alla fine, per fortuna, cost(?:a|ano|ava), \\w+r(?:à|anno), diventa, viene, vengono, soli, circa, prezzo, costo, maggiori, più,
enorme, grande, migliori, tanti`)})`;

/** A date between two clauses may belong to either, and a comma would decide which. */
const AMBIGUOUS_DATE = `(?:${WEEKDAY}|oggi|domani|ieri|stasera|stamattina|anno|volta|settimana|(?:dal|il) \\d+)`;

/** An age, a name or a role: "67 anni", "Eustachio", "la nostra cuoca". */
const APPOSITION =
  '(?:[a-zà-ù ]{1,25} di )?\\d+ (?:ann[oi]|mesi)|classe \\d+|[A-Z][a-zà-ù]+|(?:il |la )?(?:nostr|mi)[oa] [^,.!?\\n]{3,35}';

/** Phrases that start a new clause wherever the preceding words are complete. */
const CLAUSE_OPENER = toAlternation(`
[mc]i dispiace, mi raccomando, per favore$, scusate, (?:grazie|auguri|complimenti|che bello)$,
grazie (?:per|a tutt[oaie]|a chi|davvero), (?<!(?:stat.|siete|sei|davvero|tutt.) )bravissim[oaie]$, che (?:fatica|soddisfazione|gioia)$,
in bocca al lupo$, guardate (?:cosa|che|come), non ce la faccio,
(?:non )?\\w+(?:ate|ete|ite)(?:vi|ci|mi|l[oaie]), approfittatene, accorrete, prenotate (?:presto|subito|ora), venite,
(?:controllate|usate|lasciate|portate|chiamate|provate|evitate|mettete|tenete|mandate) (?:il|l[oae]|i|gli|una?|sempre),
(?:ordinate|scrivete) (?:entro|in|su), passate (?:in negozio|da noi|quando),
per (?:info|prenota|ordin)\\w* (?:scriv|chiam|contatt|whatsapp|\\d{3})\\w*, info (?:in|al),
prenotazione (?:consigliata|gradita), fino a esaurimento,
(?:max|massimo) \\d+ (?:posti|pezzi|persone), prima (?:lezione|prova) gratuita, ingresso gratuito,
ne (?:restano|rimangono|sono rimast[ie]) (?:solo|poch[ie]|\\d+), ci (?:sono|è) volut[oaie], ci ho messo,
(?:colazione|vini|voli|bevande|spedizione|material[ei]) (?:inclus|esclus|compres)[aei], (?:tanti )?auguri a,
(?:oggi|stasera|domani) niente, ne è valsa, [mc]i mancher(?:ai|à), non ci (?:credo|crediamo),
sono (?:troppo|così|super) \\w+, sono (?:felicissim|distrutt|stanchissim|contentissim)[oa],
(?:voi )?(?:quale|cosa) (?:preferite|scegliete|mi consigliate|ne pensate), voi (?:come|cosa|quale|quando|dove),
chi (?:viene|c’è|ci sarà)$, avete consigli, (?<!avete |dei |altri )consigli(?=\\?), qualcuno (?:sa|conosce), capita anche a voi,
(?<!(?:re|te|[mc]i) )qual[ei] (?:\\w+iamo|\\w+reste|prendo|scelgo|tengo|metto|vi piace), che dite$,
(?:porta|metti|lascia|tieni|usa|lava|togli|conserva)l[oa], (?:ottime|buone|perfette) condizioni,
(?<=\\d )link in bio, (?<=(?:kg|euro|€) )solo (?:oggi|domani|${WEEKDAY}),
meglio (?:ordinar|prenotar)\\w+, spese (?:inclu|esclu|compre)se, vol[oi] (?:inclu|esclu|compre)s[oi],
(?<=(?:se|euro|€|mq|classe .) )liber[oa] (?:da|dal|subito), (?<=\\d \\w+ )multa (?:da|fino),
(?<=(?:mq|ascensore|balcone|garage|cantina) )(?:classe (?:energetica )?[a-g]|\\w+o piano)`);

/** Matches the space before `nextPattern`, where `previousPattern` precedes it and can end a clause. */
function matchClauseEnd(nextPattern: string, previousPattern: string): RegExp {
  return new RegExp(
    ` (?=${nextPattern}${WORD_END})(?<!${WORD_START}${INCOMPLETE_WORD} )(?<=${previousPattern})`,
    'gim',
  );
}

/**
 * Restores the commas of a note typed without punctuation. `splitClauses` decides which of them
 * end a sentence.
 */
export const punctuationRepairs: Replacement[] = [
  [matchClauseEnd(CLAUSE_OPENER, `${UNPUNCTUATED_WORD}{3}`), ', '],
  [
    matchClauseEnd(
      `(?:(?:(?:adesso|ora|poi|ormai|alla fine) )?(?:non )?(?:${CLITIC} )?${FIRST_PERSON_VERB}|(?:adesso|ormai) (?:è|sono|ha|c’è)|io (?:non )?\\w+vo|costa(?:no)? \\d+)`,
      `(?<!\\b(?:che|chi|cui|quant.) ${UNPUNCTUATED_WORD}{0,3})${WORD_START}${FINITE_VERB} (?:(?!che |chi |se |quando |perché |e |ma )${UNPUNCTUATED_WORD}){1,10}(?<!${AMBIGUOUS_DATE} )`,
    ),
    ', ',
  ],
  [
    matchClauseEnd(
      '(?:\\d[\\d.,]* ?(?:€|euro)|\\d+,\\d\\d) (?:al kg|a persona|a testa|l’un[oa]|l’etto|cad)',
      `${UNPUNCTUATED_WORD}{4}`,
    ),
    ', ',
  ],
  [/(\bnon \w+[aei]tel[oaie]) (?=serv|è |sono |fa |si )/g, '$1, '],
  // A condition, followed by an imperative that cannot be a noun.
  [
    matchClauseEnd(
      '(?:fermati|spingi|metti|togli|aggiungi|evita|tieni|prova a|scrivi[mc]i|chiama[mc]i|vuol dire|è ora di)',
      `^se (?:(?!che )${UNPUNCTUATED_WORD}){3,12}`,
    ),
    ', ',
  ],
  // Consecutive entries of a price list. A comma would split them into sentences.
  [
    /(\d ?(?:€|euro)) (?=(?!(?:anziché|oppure|anzi|contro|sopra|oltre|ogni|dopo|meno|solo|\w+(?:ano|ono|iamo|i)) )[a-zà-ù]{4,} \d[\d,]* ?(?:€|euro))/g,
    '$1 / ',
  ],
  [/(\bnon (è|sono) (?:una? )?[a-zà-ù]{5,}) (?=\2 )/g, '$1, '],
  // A question that no cue identifies: it starts with an interrogative adjective or offers a choice.
  [
    /^((?:(?:quant[ie]|che) [a-zà-ù]+ (?:avete|fate|usate|leggete|bevete|volete|mettiamo|facciamo|diamo)\b(?! \w+[ts][oaie]\b)|vo?i (?!potete|dovete)\w+[aei]te [^.,!?\n]+ o )[^.,!?\n]*)$/gim,
    '$1?',
  ],
  // A prohibition or denial, followed by its reason or alternative.
  [
    matchClauseEnd(
      '(?:l[oaie] \\w+[aei]te (?!d[aei])\\w+|si rovina(?:no)?|serve|servono|basta|bastano)',
      `(?<!(?:se|che|quando) )\\bnon (?:\\w+[aei]te|serve|servono) (?:(?!che |se |quando )${UNPUNCTUATED_WORD}){2,8}`,
    ),
    ', ',
  ],
  // Parentheses keep `splitClauses` from separating a subject and its verb at an apposition.
  [
    new RegExp(
      `, (${APPOSITION}), (?=(?:(?:oggi|ieri|stamattina) )?(?:non )?(?:${CLITIC} )?(?:è|ha|era|aveva|va|compie|cerca|torna|lavora) )(?<=(?:^|[.!?:] )${UNPUNCTUATED_WORD}{0,3}[\\wà-ù’]+, [^,]+, )`,
      'gm',
    ),
    ' ($1) ',
  ],
  [
    / (?=aveva |era |[mc]i ha )(?<=(?:n’è andat|ha lasciat|mancat|mort)[oai] (?:stanotte|stamattina|oggi|ieri|ieri sera) )/g,
    '. ',
  ],
  [/(oggi (?:\w+ )?chius[oi]) (?=domani )/gi, '$1, '],
  [matchClauseEnd('(?:altrimenti|quindi|ma (?:non|poi|oggi))', `${UNPUNCTUATED_WORD}{4}`), ', '],
  [
    /^(ragazz[ie]|raga|amic[ih]e?|mamme|genitori|forfettari) (?=\w+te(?:vi)? |ho |vi |oggi )/gi,
    '$1, ',
  ],
];
