import type { Calendar, Grammar, VoiceMarkers } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';

const subjectOpeners = splitList(`
^je, ^j, ^tu, ^il, ^elle, ^on, ^nous, ^vous, ^ils, ^elles, ^c'est, ^c'était, ^ça, ^ce sera,
^voici, ^voilà, ^maintenant je, ^maintenant on, ^aujourd'hui je, ^aujourd'hui j,
^aujourd'hui on, ^franchement`);

export const grammar: Grammar = {
  stopWords: splitList(`
le, la, les, l, un, une, des, du, de, d, au, aux, ce, cet, cette, ces, c, ça, mon, ma, mes, ton,
ta, tes, son, sa, ses, notre, nos, votre, vos, leur, leurs, je, j, tu, il, elle, on, nous, vous,
ils, elles, me, m, te, t, se, s, y, en, et, ou, mais, donc, car, si, que, qu, qui, quoi, dont,
quand, comme, comment, pourquoi, à, dans, sur, sous, pour, par, avec, sans, chez, vers, entre,
depuis, jusqu, est, sont, suis, sommes, ai, avons, avez, ont, être, sera, ne, n, pas, plus,
très, trop, tout, tous, toute, toutes, aussi, grand, immense, énorme`),
  subjectOpeners,
  sentenceOpeners: [
    ...subjectOpeners,
    ...splitList(`
^merci, ^un grand merci, ^désolé*, ^pardon, ^venez, ^viens, ^passez, ^réservez, ^commandez,
^écrivez, ^écris, ^envoyez, ^envoie, ^appelez, ^contactez, ^inscrivez, ^pensez, ^pense,
^profitez, ^dites, ^dis, ^n'hésitez, ^n'hésite, ^n'oubliez, ^apportez, ^essayez, ^utilisez,
^ajoutez, ^mettez, ^évitez, ^gardez, ^laissez, ^votez, ^commentez, ^lien en, ^lien dans,
^places limitées, ^entrée libre, ^entrée gratuite, ^inscription*, ^réservation*, ^réouverture,
^rendez-vous, ^hâte, ^trop hâte, ^trop fier*, ^trop content*, ^à bientôt, ^à très vite, ^tirage,
^tous niveaux, ^débutants bienvenus, ^félicitations, ^bravo, ^commandes au, ^livraison possible,
^n'attendez, ^plus que 1, ^aidez, ^envoi possible, ^ramenez, ^prévoyez`),
  ],
  runOnOpeners: splitList(`
^lien en bio, ^lien dans la bio, ^écrivez-moi, ^écrivez-nous, ^contactez, ^réservez vite,
^n'hésitez pas, ^venez nombreux, ^venez goûter, ^venez nous, ^venez me, ^venez découvrir,
^désolé pour, ^désolée pour, ^désolés pour, ^merci de votre, ^merci pour votre,
^places limitées, ^entrée libre, ^dites-moi, ^dites-nous, ^qu'en pensez-vous,
^vous en pensez quoi, ^on vous attend, ^envoyez votre, ^mp pour, ^dm pour, ^merci à tous,
^merci à vous, ^merci pour tout, ^débutants bienvenus, ^parlons-en`),
  continuations: splitList(`
^et, ^ou, ^mais, ^donc, ^car, ^parce, ^qui, ^que, ^qu, ^dont, ^avec, ^sans, ^surtout, ^puis,
^sauf, ^comme, ^même, ^pour, ^plutôt, ^jusqu, ^alors, ^pas, ^y compris, ^ce qui, ^afin,
^au lieu, ^à cause, ^sinon`),
  subordinators: splitList(`
^si, ^s'il, ^quand, ^lorsqu*, ^après, ^avant de, ^avant d, ^parce, ^puisqu*, ^comme, ^depuis,
^bien que, ^même si, ^dès que, ^une fois, ^en raison, ^suite à, ^suite au, ^à cause, ^pour,
^à partir, ^malgré, ^au lieu, ^en cas`),
  finiteVerbs: splitList(`
est, sont, suis, sommes, êtes, ai, avons, avez, ont, on a, il a, elle a, y a, a été, était,
avait, sera, seront, serai, serons, va, vais, vont, peut, peux, faut, doit, font, fais, arrive,
arrivent, revient, reviennent, ouvre, commence, reste, aime, adore, change, compte, prend,
vient, veut, veux, recrute, approche, aide, vaut, pleut, suffit, suffisent, étaient, aura,
auront, peuvent, doivent, devient, passe, cherche, attend, permet, évite, coûte`),
  questionOpeners: splitList(`
^est-ce, ^qu'est-ce, ^quel est, ^quelle est, ^quels sont, ^quelles sont, ^lequel, ^laquelle,
^qui veut, ^qui vient, ^qui a, ^qui est, ^qui d'autre, ^combien, c'est quoi, vous préférez,
tu préfères, préférez-vous, ^avez-vous, ^êtes-vous, ^as-tu, ^es-tu, ^aimez-vous,
^connaissez-vous, ^saviez-vous, ^savez-vous, pensez-vous, voulez-vous, faites-vous,
^vous êtes plutôt, ^tu es plutôt, ^t'es plutôt, ^plutôt, ^team, ^vous êtes team, ^ça vous dit,
^ça vous dirait, ^ça vous tente, ^des idées$, ^des conseils$, ^quelqu'un connaît, pensez quoi,
faites quoi, lisez quoi, ^et vous$, ^et toi$, vous le préférez, vous la préférez,
vous les préférez, tu le préfères, tu la préfères, choisissez quoi, prenez quoi, mangez quoi,
conseillez quoi, choisis quoi, penses quoi, lequel$, laquelle$, ^vous l'avez, ^vous connaissez,
^vous validez, ^vous avez déjà, ^t'as déjà, ^vous faites comment, ^comment vous faites,
^ça vous arrive, ^ça vous intéresse*, ^des astuces$, quelle team, quelle heure$, quel âge$,
^vous viendriez, ^vous seriez, ^vous feriez, ^vous choisiriez, ^vous prendriez, feriez quoi,
mettez quoi, utilisez quoi, buvez quoi, écoutez quoi, voulez quoi, voulez voir quoi,
recommandez quoi, dites quoi, prévu quoi, ^ça tente qui, ^ça intéresse qu*, ^qui serait,
^qui connaît, ^vous aussi$, ^je suis la seule à, ^je suis le seul à, ^vous avez des idées,
^vous avez des conseils, ^vous avez des astuces, ^vous avez des recos, ^des recos$, ^une idée$`),
  andWords: ['et', '&'],
  butWords: ['mais', 'donc'],
  choiceWords: ['ou'],
  negations: splitList(`
ne, n, pas, jamais, aucun, aucune, rien`),
  nounSuffixes: ['es', 's', 'x', 'e'],
};

export const calendar: Calendar = {
  dateWords: splitList(`
lundi*, mardi*, mercredi*, jeudi*, vendredi*, samedi*, dimanche*, janvier, février, mars, avril,
mai, juin, juillet, août, septembre, octobre, novembre, décembre, janv, oct, nov, déc,
aujourd'hui, demain, ce soir, week-end, weekend, semaine prochaine`),
  dateConnectors: splitList(`
ce, cette, le, du, dès, chaque, jusqu’au, jusqu’à, à, en`),
  timePattern: /\b\d{1,2} ?h(?:\d\d)?\b|\b\d{1,2}:\d\d\b|\b(?:midi|minuit)\b/i,
};

export const voiceMarkers: VoiceMarkers = {
  singular: splitList(`
je, j, moi, me, mon, ma, mes`),
  plural: splitList(`
nous, notre, nos, on a, on est, on vous, on recrute, on cherche, on ouvre, on ferme, on sera,
on fête, on lance`),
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
