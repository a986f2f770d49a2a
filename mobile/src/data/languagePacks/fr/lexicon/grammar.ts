import type { Calendar, Grammar, VoiceMarkers } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';

export const grammar: Grammar = {
  stopWords: splitList(`
le, la, les, l, un, une, des, du, de, d, au, aux, ce, cet, cette, ces, c, ça, mon, ma, mes, ton,
ta, tes, son, sa, ses, notre, nos, votre, vos, leur, leurs, je, j, tu, il, elle, on, nous, vous,
ils, elles, me, m, te, t, se, s, y, en, et, ou, mais, donc, car, si, que, qu, qui, quoi, dont,
quand, comme, comment, pourquoi, à, dans, sur, sous, pour, par, avec, sans, chez, vers, entre,
depuis, jusqu, est, sont, suis, sommes, ai, avons, avez, ont, être, sera, ne, n, pas, plus,
très, trop, tout, tous, toute, toutes, aussi, grand, immense, énorme`),
  continuations: splitList(`
^et, ^ou, ^mais, ^donc, ^car, ^parce, ^qui, ^que, ^qu, ^dont, ^avec, ^sans, ^surtout, ^puis,
^sauf, ^comme, ^même, ^pour, ^plutôt, ^jusqu, ^alors, ^pas, ^y compris, ^ce qui, ^afin,
^au lieu, ^à cause, ^sinon`),
  subordinators: splitList(`
^si, ^s'il, ^quand, ^lorsqu*, ^après, ^avant de, ^avant d, ^parce, ^puisqu*, ^comme, ^depuis,
^bien que, ^même si, ^dès que, ^une fois, ^en raison, ^suite à, ^suite au, ^à cause, ^pour,
^à partir, ^malgré, ^au lieu, ^en cas`),
  articles: splitList("le, la, les, l', un, une"),
  andWords: ['et', '&'],
  negations: splitList(`
ne, n, pas, jamais, aucun, aucune, rien`),
  nounSuffixes: ['es', 's', 'x', 'e'],
};

export const calendar: Calendar = {
  dateWords: splitList(`
lundi*, mardi*, mercredi*, jeudi*, vendredi*, samedi*, dimanche*, janvier, février, mars, avril,
mai, juin, juillet, août, septembre, octobre, novembre, décembre, janv, oct, nov, déc,
aujourd'hui, demain, ce soir, week-end, weekend, semaine prochaine`),
  timePattern: /\b\d{1,2} ?h(?:\d\d)?\b|\b\d{1,2}:\d\d\b|\b(?:midi|minuit)\b/i,
};

export const voiceMarkers: VoiceMarkers = {
  singular: splitList(`
je, j, moi, me, mon, ma, mes`),
  plural: splitList(`
nous, notre, nos, on a, on est, on vous, on recrute, on cherche, on ouvre, on ferme, on sera,
on fête, on lance, on recherche, on propose, on hésite, on organise`),
  pluralNiches: splitList(`
boulangerie, pâtisserie, café, restaurant, bistrot, pizzeria, bar, brasserie, salon, studio,
salle, boutique, magasin, agence, cabinet, clinique, ferme, hôtel, école, entreprise,
association, refuge, centre, librairie, épicerie, fromagerie, garage`),
  informal: splitList(`
tu, toi, te, ton, ta, tes, t'es, t'as, t'intéresse, écris-moi, dis-moi`),
  formal: /(?<![Rr]endez-)\b(?:[Vv]ous|[Vv]otre|[Vv]os)\b/,
  greetings: splitList(`
^bonjour, ^bonsoir, ^salut, ^coucou, ^hello, ^hey, ^chers, ^chères`),
  signOffs: splitList(`
^bisous, ^bises, ^des bisous, ^gros bisous, ^la bise, ^à bientôt, ^à très vite, ^à vite,
^à très bientôt, ^belle journée, ^bonne journée, ^cordialement, ^amicalement, ^prenez soin,
^prends soin, ^namaste`),
};
