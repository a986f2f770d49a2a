import { parseCategory } from '../../parseCategory';

export const momentPatterns = {
  milestone: parseCategory(`
hook: Ça y est
hook: Ça se fête
hook: Quelle fierté
hook: Un cap de franchi
hook: Que de chemin parcouru
engage: On fête ça en commentaire\u00A0?
story: <Je savoure|On savoure>, tout simplement.
remark: <Je savoure|On savoure>, tout simplement.
save: [Enregistre|Enregistrez] ce post pour les jours où la motivation manque.
share: [Partage|Partagez] ce post pour fêter ça avec <moi|nous>.
fallbackTag: fierté`),

  clientWin: parseCategory(`
hook: Un grand bravo
hook: Quelle fierté
hook: Belle victoire
hook: Chapeau
hook: Le travail a payé
engage: Un petit bravo en commentaire\u00A0?
remark: Ces moments-là n’ont pas de prix.
save: [Enregistre|Enregistrez] ce post pour les jours où la motivation manque.
share: [Envoie|Envoyez] ce post à quelqu’un qui a besoin d’encouragements.
fallbackTag: bravo`),

  thanks: parseCategory(`
hook: Un grand merci
hook: Ça fait chaud au cœur
hook: Du fond du cœur
hook: Quelle chance
hook: Un merci s’impose
remark: Ça compte énormément pour <moi|nous>.
save: [Enregistre|Enregistrez] ce post\u00A0: ce merci est aussi pour [toi|vous].
share: [Partage|Partagez] ce post pour <m’|nous >aider à le dire bien fort.
fallbackTag: merci`),

  introduction: parseCategory(`
hook: Place aux présentations
hook: On fait connaissance\u00A0?
hook: Petit portrait
hook: Les présentations s’imposent
hook: Qui est qui\u00A0?
engage: Un petit bonjour en commentaire\u00A0?
remark: Un petit bonjour en commentaire\u00A0?
save: [Enregistre|Enregistrez] ce post pour retenir qui est qui.
share: [Partage|Partagez] ce post pour faire les présentations.
fallbackTag: presentation`),

  touching: parseCategory(`
hook: Moment d’émotion
hook: Ça remue
hook: Ça ne s’oublie pas
hook: Droit au cœur
hook: Une belle histoire
engage: [Tu as|Vous avez] une histoire comme celle-là\u00A0?
remark: Ces moments-là n’ont pas de prix.
save: À enregistrer pour les jours un peu gris.
share: [Envoie|Envoyez] ce post à quelqu’un qui aime les belles histoires.`),

  showcase: parseCategory(`
hook: Et voilà
hook: Petite fierté
hook: Le résultat
hook: [Regarde|Regardez] un peu
hook: Ça valait le coup
engage: Alors, verdict\u00A0?
soft_sell: Ça [te|vous] donne des idées\u00A0? [Écris|Écrivez]-<moi|nous>.
teach: Des questions sur la réalisation\u00A0? <Je réponds|On répond> en commentaire.
remark: Alors, verdict\u00A0?
remark: <Je ne m’en lasse|On ne s’en lasse> pas.
save: [Enregistre|Enregistrez] ce post dans [tes|vos] inspirations.
share: [Envoie|Envoyez] ce post à {audience}.
share: [Envoie|Envoyez] ce post à quelqu’un qui va adorer.`),

  behindTheScenes: parseCategory(`
hook: Côté coulisses
hook: L’envers du décor
hook: En plein travail
hook: Pendant ce temps, en coulisses
hook: Ce qu’on ne voit pas
engage: [Tu imaginais|Vous imaginiez] ça comme ça\u00A0?
teach: Des questions\u00A0? <Je réponds|On répond> en commentaire.
remark: [Tu imaginais|Vous imaginiez] ça comme ça\u00A0?
save: [Enregistre|Enregistrez] ce post si [tu aimes|vous aimez] les coulisses.
share: [Partage|Partagez] ces coulisses avec {audience}.
share: [Envoie|Envoyez] ce post à quelqu’un de curieux.
fallbackTag: coulisses`),

  funny: parseCategory(`
hook: Ça ne s’invente pas
hook: Histoire vraie
hook: Tout va bien
hook: Mieux vaut en rire
hook: Les joies du quotidien
engage: Qui dit mieux\u00A0?
remark: Qui dit mieux\u00A0?
remark: Au moins, ça fait des souvenirs.
save: [Enregistre|Enregistrez] ce post, l’anecdote peut resservir.
share: [Envoie|Envoyez] ça à {audience}.
share: [Envoie|Envoyez] ça à quelqu’un qui ne va pas y croire.
fallbackTag: humour`),

  diary: parseCategory(`
hook: Tranche de vie
hook: Carnet de bord
hook: <Je [te|vous] raconte|On [te|vous] raconte>
hook: [Viens|Venez] avec <moi|nous>
hook: Pendant ce temps, par ici
engage: Ça [te|vous] rappelle des souvenirs\u00A0?
remark: Ça [te|vous] rappelle des souvenirs\u00A0?
remark: <J’avais|On avait> envie d’en garder une trace.
save: [Enregistre|Enregistrez] ce post si ça [te|vous] donne des idées.
share: [Partage|Partagez] ce moment avec {audience}.
share: [Envoie|Envoyez] ce post à quelqu’un qui s’y reconnaîtra.`),

  wishes: parseCategory(`
hook: De tout cœur
hook: Une pensée pour [toi|vous]
hook: Un petit mot pour l’occasion
hook: Pour marquer le coup
hook: C’est le moment de le dire
remark: Et merci d’être là.
save: À enregistrer, pour le plaisir de le relire.
share: [Envoie|Envoyez] ce post à quelqu’un à qui [tu penses|vous pensez].`),

  work: parseCategory(`
hook: Petit aperçu
hook: [Regarde|Regardez] un peu
hook: <Je [te|vous] montre|On [te|vous] montre>\u00A0?
hook: Le projet du moment
hook: De plus près
engage: Qu’en [penses-tu|pensez-vous]\u00A0?
remark: Qu’en [penses-tu|pensez-vous]\u00A0?
remark: Hâte d’avoir [ton|votre] avis.
save: [Enregistre|Enregistrez] ce post dans [tes|vos] inspirations.
share: [Envoie|Envoyez] ce post à {audience}.
share: [Envoie|Envoyez] ce post à quelqu’un de curieux.
fallbackTag: savoirfaire
fallbackTag: projet
fallbackTag: passion`),

  goodNews: parseCategory(`
hook: Ça fait plaisir
hook: Le sourire du jour
hook: Ça fait chaud au cœur
hook: Que du bonheur
hook: Un beau moment
remark: De quoi garder le sourire un bon moment.
save: À enregistrer pour les jours un peu gris.
share: Les bonnes nouvelles, ça se partage.
fallbackTag: gratitude
fallbackTag: bonnenouvelle`),

  moment: parseCategory(`
hook: Il faut <que je|qu’on> [te|vous] raconte
hook: Histoire vraie
hook: Tranche de vie
hook: [Imagine|Imaginez] la scène
hook: C’est du vécu
engage: Ça [t’|vous ]est déjà arrivé\u00A0?
remark: Ça [t’|vous ]est déjà arrivé\u00A0?
save: [Enregistre|Enregistrez] ce post s’il [t’|vous ]a plu.
share: [Envoie|Envoyez] ce post à {audience}.
share: [Envoie|Envoyez] ce post à quelqu’un qui s’y reconnaîtra.
fallbackTag: tranchedevie
fallbackTag: quotidien
fallbackTag: momentdevie`),
};
