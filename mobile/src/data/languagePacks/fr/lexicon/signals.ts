import type { Signals } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';

export const signals: Signals = {
  graveWords: splitList(`
décès, décédé*, obsèques, funérailles, inhumation, en deuil, repose en paix, reposez en paix,
condoléances, à la mémoire de, immense tristesse, triste nouvelle, cancer, chimio*, leucémie,
tumeur, infarctus, fausse couche, hospitalisé*, soins palliatifs, en réanimation, dans le coma,
suicide, séisme, attentat*, sinistrés, euthanasi*, perdu mon père, perdu ma mère, perdu mon papa,
perdu ma maman, perdu mon mari, perdu ma femme, rejoint les étoiles, dernier hommage,
n'est plus parmi, liquidation judiciaire, grave accident, grièvement, nous a quittés,
dernier souffle, dernier soupir, paradis des chats, paradis des chiens, paix à son âme`),
  idioms: splitList(`
ne manquez pas, ne ratez pas, ne rate pas, à ne pas manquer, à ne pas rater, n'hésitez pas,
n'hésite pas, n'oubliez pas, n'en reviens pas, n'en reviens toujours pas, pas à pas, premiers pas,
rien que, n'attendez pas, ne tardez pas, pas peu fière, pas peu fier, ne reste que,
ne reste plus que, signe du cancer, ascendant cancer, lune en cancer, tropique du cancer`),
  titleCount:
    /^(?:(?:mes|nos|les|mon) )?(?:top )?\d+ (?:des )?(?=(?:\S+ )?(?:conseils|astuces|façons|choses|étapes|raisons|signes|erreurs|idées|habitudes|exercices))/i,
  themes: {
    contact: splitList(`
mp, dm, message*, mail, email, appelez, écrivez, écris, contact*, téléphone, whatsapp, lien,
bio, réservez, réservation*, inscri*, commandez, site, cv, http*, www, com, fr`),
    comment: splitList(`
commentaire*, commentez, commente, dites-moi, dites-nous, dis-moi, votez`),
    thanks: splitList(`
merci*, remerci*, reconnaissan*`),
    apology: splitList(`
désolé*, pardon, excus*, navré*`),
  },
  currencyWords: splitList(`
1 euro*, 1 eur, 1 balles, 1 francs, 1 chf, 1 dollars, 1 centimes`),
  trendModifiers: splitList(`
recette, recettes, idée, idées, astuces, conseils, facile, rapide, simple, meilleur, meilleure,
maison, débutant, routine, tendance, tendances, inspiration, défi, journée, semaine, mondiale,
saison, entretien, guide, printemps, été, automne, hiver`),
  ambiguousNicheTerms: splitList(`
art, artiste, artisan, atelier, salon, livre, cuisine, boutique, maison, jardin, chat, chien,
beauté, plantes, coach, mode, création`),
};
