import type { Calendar, Grammar, VoiceMarkers } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';

export const grammar: Grammar = {
  stopWords: splitList(`
il, lo, la, i, gli, le, l, un, uno, una, di, d, a, ad, da, in, con, su, per, tra, fra, del,
dello, della, dei, degli, delle, dell, al, allo, alla, ai, agli, alle, all, dal, dalla, dai,
dalle, dall, nel, nella, nei, nelle, nell, sul, sulla, sui, sulle, sull, e, ed, o, ma, se, che,
chi, cosa, come, quando, dove, perché, non, più, molto, anche, solo, io, tu, noi, voi, lui, lei,
loro, mi, ti, ci, c, vi, si, ne, mio, mia, miei, mie, tuo, tua, tuoi, tue, suo, sua, nostro,
nostra, nostri, nostre, vostro, vostra, vostri, vostre, questo, questa, questi, queste, quello,
quella, ogni, tutto, tutta, tutti, tutte, sono, siamo, ho, hai, ha, abbiamo, avete, hanno,
senza, fino, enorme`),
  continuations: splitList(`
^e, ^ed, ^o, ^oppure, ^ma, ^però, ^quindi, ^perché, ^che, ^dove, ^con, ^senza, ^soprattutto,
^poi, ^tranne, ^come, ^anche, ^per, ^invece, ^fino, ^mentre, ^così, ^cioè, ^compres*,
^a causa, ^altrimenti, ^sennò, ^anziché, ^oltre, ^inclus*, ^esclus*`),
  subordinators: splitList(`
^se, ^quando, ^dopo, ^prima di, ^siccome, ^poiché, ^visto che, ^dato che, ^anche se, ^mentre,
^una volta, ^a causa, ^causa, ^per, ^a partire, ^nonostante, ^invece di, ^in caso, ^in occasione`),
  articles: splitList("il, lo, la, i, gli, le, l', un, una"),
  andWords: ['e', 'ed', '&'],
  negations: splitList(`
non, mai, nessuno, nessuna, niente, nulla`),
  nounSuffixes: ['a', 'e', 'i', 'o'],
};

export const calendar: Calendar = {
  dateWords: splitList(`
lunedì, martedì, mercoledì, giovedì, venerdì, sabato, domenica, gennaio, febbraio, marzo,
aprile, maggio, giugno, luglio, agosto, settembre, ottobre, novembre, dicembre, oggi, domani,
dopodomani, stasera, weekend, fine settimana, prossima settimana, settimana prossima, ferragosto`),
  timePattern: /\b(?:alle|dalle|ore) \d{1,2}\b|\b\d{1,2}:\d\d\b|\b(?:mezzogiorno|mezzanotte)\b/i,
};

/** Excludes frequent nouns, and participles that precede their subject: "arrivate le fragole". */
const AMBIGUOUS_VOI_VERB =
  '(?!(?:est|pat|giorn|ser|punt|crost|insal|marmell|passeggi|arriv|torn|rientr|sforn|consegn|st|fin|usc|part|vis|vend|esaur|gratu|lim|tram|cellul|priv)[ai]te\\b)[a-z]{2,}[ai]te';

const VOI_FORMS = [
  'voi|vi|ve|vostr[oaie]|a tutt[ie](?! (?:i|gli|le) )',
  '[a-z]+[aei]r(?<!\\b[cn]er|ser)v(?:i|el[oaie]|ene)|eccovi',
  '[a-z]+[aei]te(?:[cmv]i|(?<!cate)ne|gli|l[oi]|(?:[cmv]|gli)el[oaie])|(?!clien|paren)[a-z]+[aei]tel[ae]',
  '(?!(?:[cf]o?res|ag?res|ab|di|par|segr|magn|concr|discr|compl|com|mon|pin|atl|diab|ari|li|qui|rip|pr|interpr|obsol|consu)e?te\\b)[a-z]{2,}(?:ete|reste)',
  '(?:av|er|sap|vol|pot|dov|conosc|aspett|pens)[ae]vate|fate|dite|venite|riuscite|capite|dormite',
  // Other forms in -ate and -ite are also feminine participles or nouns, so the context decides.
  `(?:se|che|cosa|come|dove|quando|quant[oaie]|qual[ei]|perché|mi|ci|lo|la|li|ne) ${AMBIGUOUS_VOI_VERB}`,
  `(?<!(?:sono|state|siamo|già|appena) )${AMBIGUOUS_VOI_VERB} (?:il|l[oae]|l(?=['’])|i|gli|un[oa]?|sempre|mai|pure|subito|a [a-z]+r(?:e|[cm]i))`,
  '(?<!\\b(?:le|mie|nostre|sue|sono|già) )(?:scusate|preferite|guardate|indovinate|pensate|votate|commentate|taggate|ricordate|evitate|approfittate)',
  '(?<=^|[.,:!?\\n] ?)(?:non )?(?:pass|prenot|ordin|chiam|port|prov|us|lasci|controll|mand|aspett|and)ate',
  '(?:prenot|ordin|chiam|pass)ate (?:entro|prima|presto|per tempo|in negozio|da noi|quando)|state (?:[a-z]+ndo|attent[ie])',
];

export const voiceMarkers: VoiceMarkers = {
  singular: splitList(`
io, mi, me, mio, mia, miei, mie, ho, sto, faccio, cerco, adoro, amo, sarò, aspetto, scrivimi,
scrivetemi, so, vorrei, devo, voglio, ditemi, fatemi`),
  plural: splitList(`
noi, nostro, nostra, nostri, nostre, *iamo, saremo, resteremo, scrivici, scriveteci, trovarci`),
  pluralNiches: splitList(`
panificio, panetteria, forno, pasticceria, gelateria, caffetteria, bar, ristorante,
trattoria, osteria, pizzeria, enoteca, birrificio, salone, studio, palestra, negozio,
boutique, agenzia, clinica, agriturismo, hotel, scuola, azienda, associazione, centro,
libreria, officina, cantina, macelleria, pescheria, gastronomia, ferramenta, farmacia,
autoscuola, vivaio, caseificio, frantoio, pub, impresa, carrozzeria, autofficina, lavanderia,
falegnameria, pastificio, bistrot`),
  // A verb that is also a noun or a third person ("porta", "usi") needs a context.
  informal: splitList(`
tu, ti, tuo, tua, tuoi, tue, hai, vuoi, puoi, devi, sai, se fai, stai, vai, vieni, tieni, metti,
togli, scegli, preferisci, conosci, riesci, vedi, senti, prendi, chiedi, scrivi, bevi,
aggiungi, pulisci, spingi, smetti, pensi, trovi, scendi, mangi, quando inizi, lo usi, lo fai, sapevi, vorresti, faresti, scrivimi, scrivici,
chiamami, chiamaci, contattami, contattaci, dimmi, dicci, fammi, facci, mettil*, toglil*, tienil*,
lascialo, lasciala, provalo, provala, usalo, usala, se sei, se usi, se cerchi, se compri,
se prenoti, se porti, se lavori, ^prenota, controlla$, ^evita, ^usa, usa un, usa il, tocca il, ^non usare, ^non mettere, ^non buttare,
^non lavare, ^non lasciare, ^non comprare, ^non fare, ^non aspettare`),
  // The second address variant is "voi": posts do not use "Lei".
  formal: new RegExp(`(?<![a-zà-ù])(?:${VOI_FORMS.join('|')})(?![a-zà-ù])`, 'i'),
  greetings: splitList(`
^ciao, ^buongiorno, ^buonasera, ^salve, ^ehi, ^hey, ^cari, ^care, ^carissim*`),
  signOffs: splitList(`
^un abbraccio, ^un bacio*, ^baci, ^a presto, ^a prestissimo, ^con affetto, ^alla prossima,
^buona giornata, ^un saluto, ^cordiali saluti, ^namaste`),
};
