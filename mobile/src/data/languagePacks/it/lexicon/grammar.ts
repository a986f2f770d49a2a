import type { Calendar, Grammar, VoiceMarkers } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';

// Italian omits subject pronouns, so a conjugated verb also starts a clause.
const subjectOpeners = splitList(`
^io, ^noi, ^tu, ^voi, ^lui, ^lei, ^ho, ^abbiamo, ^sono, ^siamo, ^sto, ^stiamo, ^sarò, ^saremo,
^sarà, ^c'è, ^ci sono, ^ci sarà, ^ci ho, ^mi ha, ^mi sono, ^mi sento, ^è stato, ^è stata, ^ecco,
^oggi ho, ^oggi abbiamo, ^ora sono, ^adesso, ^cerchiamo, ^apriamo, ^riapriamo, ^chiudiamo,
^torniamo`);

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
  subjectOpeners,
  sentenceOpeners: [
    ...subjectOpeners,
    ...splitList(`
^grazie, ^scusate, ^scusa, ^ci scusiamo, ^mi scuso, ^mi dispiace, ^ci dispiace, ^venite,
^vieni, ^passate, ^prenota*, ^ordina, ^ordinate, ^scrivi*, ^scrivete*, ^chiama, ^chiamate*,
^contatta*, ^manda, ^mandate*, ^invia, ^inviate, ^iscriv*, ^iscrizion*, ^portate, ^provate,
^usa, ^usate, ^aggiungi, ^metti, ^evita, ^ricorda*, ^tagga*, ^commenta*, ^ditemi, ^diteci,
^fatemi, ^fateci, ^vi aspett*, ^ti aspett*, ^ci vediamo, ^non vedo, ^non vediamo,
^non ci credo, ^link in, ^posti limitati, ^ingresso, ^info, ^si riapre, ^spero, ^speriamo,
^che emozione, ^che soddisfazione, ^estrazione, ^controllate, ^evitate, ^mettete, ^lasciate,
^tenete, ^approfitta*, ^affrettatevi, ^per info, ^mi raccomando, ^complimenti, ^ne è valsa,
^non so, ^vorrei, ^devo, ^dobbiamo, ^ci mancher*, ^mi mancher*, ^ora ho, ^ora abbiamo,
^auguri`),
  ],
  runOnOpeners: splitList(`
^link in bio, ^scrivetemi, ^scriveteci, ^scrivimi, ^scrivici, ^contattaci, ^contattateci,
^prenota ora, ^prenota subito, ^vi aspettiamo, ^vi aspetto, ^ti aspettiamo, ^ti aspetto,
^venite a, ^passate a, ^scusate il, ^scusate per, ^ci scusiamo, ^grazie a tutti,
^grazie di cuore, ^grazie mille, ^grazie di tutto, ^estrazione il, ^posti limitati,
^ingresso libero, ^prenotazione obbligatoria, ^fatemi sapere, ^fateci sapere, ^che ne pensate,
^che ne dite, ^non vedo l'ora, ^non vediamo l'ora, ^mandate il cv, ^mandate cv, ^inviare cv,
^che emozione`),
  continuations: splitList(`
^e, ^ed, ^o, ^oppure, ^ma, ^però, ^quindi, ^perché, ^che, ^dove, ^con, ^senza, ^soprattutto,
^poi, ^tranne, ^come, ^anche, ^per, ^invece, ^fino, ^mentre, ^così, ^cioè, ^compres*,
^a causa, ^altrimenti, ^sennò, ^anziché, ^oltre, ^inclus*, ^esclus*`),
  subordinators: splitList(`
^se, ^quando, ^dopo, ^prima di, ^siccome, ^poiché, ^visto che, ^dato che, ^anche se, ^mentre,
^una volta, ^a causa, ^causa, ^per, ^a partire, ^nonostante, ^invece di, ^in caso, ^in occasione`),
  // Cues ignore accents, so "è" needs context to differ from the conjunction "e".
  finiteVerbs: splitList(`
^è, c'è, non è, si è, è stat*, è arrivat*, è tornat*, è pront*, è meglio, è qui, è sempre,
è già, è online, sono, sei, siamo, siete, ho, hai, ha, abbiamo, avete, hanno, era, erano,
sarà, saranno, saremo, sto, sta, stiamo, fa, fanno, faccio, va, vanno, può, puoi, deve, devi,
serve, servono, basta, arriva, arrivano, torna, tornano, apre, apriamo, chiude, chiudiamo,
inizia, resta, restano, amo, adoro, piace, cambia, aiuta, cerco, cerchiamo, manca, mancano,
piove, voglio, sarò, starò, costano, durano, sembra, diventa, funziona, viene, vengono,
vuole, possono, devono`),
  questionOpeners: splitList(`
^qual è, ^quale, ^quali, ^chi viene, ^chi vuole, ^chi di voi, ^cosa ne, ^che ne, ^cosa fate,
^cosa fai, ^cosa state, ^cosa vorreste, ^cosa vi, ^come fate, ^come vi, ^quante volte,
^quanti di voi, ^dove andate, preferite, preferisci, ^vi piace*, ^ti piace*, ^vi va, ^ti va,
^vi interess*, ^avete mai, ^hai mai, ^avete consigli, ^lo sapevi, ^lo sapevate, ^sapevi,
^sapevate, ^siete più, ^sei più, ^siete team, ^team, ^secondo voi, ^voi come, ^voi cosa,
^voi che, ^e voi, ^e tu, ^qualcuno sa, ^qualcuno conosce, ^voi quale, ^cosa mi consigliate,
^capita anche a voi, ^succede anche a voi, ^chi c'è$, ^chi ci sarà, ^secondo te,
^quanto spesso, ^cosa leggete, ^cosa cucinate, ^dove mi consigliate, ^chi si sta, sì o no$,
secondo voi$, ^a che età, ^a che ora, ^voi quant*, ^voi dove, ^sono l'unica$, ^sono l'unico$,
*ate o no$, *ete o no$, *ite o no$, oppure no$, ^chi indovina, ^che nome, ^cosa preparo,
^cosa faccio$, ^cosa facciamo$, ^chi altro, ^chi si ricorda, ^vi ricordate, ^vi è mai,
^ti è mai, ^è normale$, ^solo io$, ^che dite, ^che faccio$, ^voi quando, ^voi lo, ^voi la,
^voi li, ^voi le, ^voi ci, si può o, o è reato, ^voi riuscite, ^quanti ne, ^quante ne`),
  andWords: ['e', 'ed', '&'],
  butWords: ['ma', 'però', 'quindi'],
  choiceWords: ['o', 'oppure'],
  negations: splitList(`
non, mai, nessuno, nessuna, niente, nulla`),
  nounSuffixes: ['a', 'e', 'i', 'o'],
};

export const calendar: Calendar = {
  dateWords: splitList(`
lunedì, martedì, mercoledì, giovedì, venerdì, sabato, domenica, gennaio, febbraio, marzo,
aprile, maggio, giugno, luglio, agosto, settembre, ottobre, novembre, dicembre, oggi, domani,
dopodomani, stasera, weekend, fine settimana, prossima settimana, settimana prossima, ferragosto`),
  dateConnectors: splitList(`
questo, questa, ogni, il, da, dal, fino, entro, solo, a, al, alle, dalle`),
  timePattern: /\b(?:alle|dalle|ore) \d{1,2}\b|\b\d{1,2}:\d\d\b|\b(?:mezzogiorno|mezzanotte)\b/i,
};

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
  informal: splitList(`
tu, ti, tuo, tua, tuoi, tue, hai, vuoi, puoi, scrivimi, scrivici`),
  // The second address variant is "voi": posts do not use "Lei".
  formal:
    /\b(?:[Vv]oi|[Vv]i|[Vv]ostr[oaie]|[Ss]iete|[Aa]vete|[Vv]olete|[Pp]otete|[Vv]enite|[Ss]cusate|[Pp]referite|[Pp]renotate|[Pp]ensate|[Ss]tate [a-z]+ndo|[Ss]apevate|[Mm]andate|[Cc]ontrollate|[Rr]icordate|[Ee]vitate|[Mm]ettete|[Tt]enete|[Ss]apete|[Bb]evete|[Ll]eggete|[Cc]hiedete|[Gg]uardate|[Dd]ovete|[Ss]cegliete|[a-z]+(?:ate|ete|ite)(?:vi|ci|mi|l[oaie])|[a-z]+[aeir]reste|[Ss]crivete(?:mi|ci)?|[DdFf][ia]te(?:mi|ci)?)\b|\b(?:[Pp]ort|[Oo]rdin|[Uu]s|[Ll]asci|[Pp]rov|[Cc]hiam|[Pp]ass)ate (?:il|l[oae]|i|gli|una?|sempre|entro|a \w+r(?:e|[cm]i))\b|\b[Nn]on [a-z]+(?:ate|ete|ite) (?:il|l[oae]|i|gli|mai)\b|\ba tutt[ie](?! (?:i|gli|le) )/,
  greetings: splitList(`
^ciao, ^buongiorno, ^buonasera, ^salve, ^ehi, ^hey, ^cari, ^care, ^carissim*`),
  signOffs: splitList(`
^un abbraccio, ^un bacio*, ^baci, ^a presto, ^a prestissimo, ^con affetto, ^alla prossima,
^buona giornata, ^un saluto, ^cordiali saluti, ^namaste`),
};
