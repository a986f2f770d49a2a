import { parseCategory } from '../../parseCategory';

export const noticePatterns = {
  notice: parseCategory(`
hook: Info pratique
hook: Bon à savoir
hook: À noter
hook: Pour info
hook: Côté organisation
remark: Une question\u00A0? [Écris|Écrivez]-<moi|nous>.
save: [Enregistre|Enregistrez] ce post pour l’avoir sous la main.
share: [Partage|Partagez] l’info autour de [toi|vous].`),

  vacation: parseCategory(`
hook: Petite pause
hook: À noter
hook: Pour [t’|vous ]organiser
hook: Le temps de souffler
hook: Côté calendrier
remark: Au plaisir de [te|vous] retrouver à la reprise.
save: [Enregistre|Enregistrez] ce post pour retrouver les dates.
share: [Partage|Partagez] l’info avec les habitués.
fallbackTag: congés`),

  priceRise: parseCategory(`
hook: Un mot sur <mes|nos> tarifs
hook: En toute transparence
hook: Côté tarifs
hook: Ce qui change
hook: <Je préfère|Nous préférons> [te|vous] prévenir
story: Merci de [ta|votre] confiance.
remark: Merci de [ta|votre] confiance.
save: [Enregistre|Enregistrez] ce post pour retrouver les nouveaux prix.
share: [Partage|Partagez] l’info avec les habitués.
fallbackTag: tarifs`),

  disruption: parseCategory(`
hook: Un imprévu
hook: Changement de programme
hook: Info importante
hook: Ça tombe mal
hook: <Je préfère|Nous préférons> [te|vous] prévenir
story: Merci de [ta|votre] compréhension.
remark: Merci de [ta|votre] compréhension.
remark: Toutes <mes|nos> excuses pour ce contretemps.
save: [Enregistre|Enregistrez] ce post pour retrouver l’info.
share: [Partage|Partagez] l’info pour que personne ne soit pris de court.`),

  recall: parseCategory(`
hook: Rappel produit
hook: Important
hook: Pour [ta|votre] sécurité
hook: Merci de vérifier [tes|vos] achats
hook: À lire sans attendre
engage: En cas de doute, [contacte|contactez]-<moi|nous> sans attendre.
soft_sell: En cas de doute, [contacte|contactez]-<moi|nous> sans attendre.
story: En cas de doute, [contacte|contactez]-<moi|nous> sans attendre.
teach: En cas de doute, [contacte|contactez]-<moi|nous> sans attendre.
remark: En cas de doute, [contacte|contactez]-<moi|nous> sans attendre.
save: [Enregistre|Enregistrez] ce post pour vérifier chez [toi|vous].
share: Merci de partager ce rappel avec toute personne concernée.
tag: rappelproduit
fallbackTag: rappelconso`),

  apology: parseCategory(`
hook: Toutes <mes|nos> excuses
hook: En toute transparence
hook: <Je [te|vous] dois|Nous [te|vous] devons> des excuses
hook: Un mot d’explication
hook: Autant le dire franchement
story: Merci de [ta|votre] compréhension.
remark: Merci de [ta|votre] compréhension.
share: Merci de partager ce message.`),

  setback: parseCategory(`
hook: Coup dur
hook: Il y a des jours comme ça
hook: Pas facile à encaisser
hook: Mauvaise nouvelle
hook: Ce n’était pas prévu
remark: Il va falloir un peu de temps pour digérer.
share: Si [tu as|vous avez] vécu ça, [partage ton|partagez votre] expérience.`),

  farewell: parseCategory(`
hook: Une page se tourne
hook: La fin d’un chapitre
hook: Avec un pincement au cœur
hook: L’heure des au revoir
hook: Le moment est venu
story: Merci d’avoir fait partie de cette histoire.
remark: Merci d’avoir fait partie de cette histoire.
share: [Partage ton|Partagez votre] meilleur souvenir, si le cœur [t’|vous ]en dit.`),

  appeal: parseCategory(`
hook: Besoin de [toi|vous]
hook: Important
hook: À faire circuler
hook: [Ton|Votre] aide compte
hook: Appel à l’aide
hook: <Je compte|Nous comptons> sur [toi|vous]
remark: Merci d’avance, du fond du cœur.
share: Merci de partager largement autour de [toi|vous].
fallbackTag: entraide
fallbackTag: solidarité`),

  hardship: parseCategory(`
hook: Une nouvelle difficile
hook: Pas facile à écrire
hook: Une période éprouvante
hook: En toute sincérité
hook: À cœur ouvert
remark: Merci pour [ta|votre] bienveillance.
share: [Partage|Partagez] ce message si le cœur [t’|vous ]en dit.`),

  mourning: parseCategory(`
hook: Le cœur lourd
hook: Une bien triste nouvelle
hook: Avec une profonde tristesse
hook: Des mots difficiles à écrire
hook: Avec beaucoup d’émotion
remark: Les mots <me|nous> manquent.
share: Si [tu as|vous avez] un souvenir à partager, il sera précieux.
tag: hommage
fallbackTag: pensées`),

  mishap: parseCategory(`
hook: Un imprévu
hook: Mauvaise nouvelle
hook: Ce n’était pas prévu
hook: Autant le dire franchement
remark: Merci pour [ta|votre] bienveillance.
share: Merci de partager ce message.`),

  sadNews: parseCategory(`
hook: Pas facile à écrire
hook: Le cœur serré
hook: Une nouvelle difficile
hook: Pas simple de trouver les mots
remark: Merci d’être là.
share: [Partage|Partagez] ce message si le cœur [t’|vous ]en dit.
fallbackTag: soutien
fallbackTag: courage`),

  announcement: parseCategory(`
hook: À noter
hook: Pour info
hook: Info importante
hook: Pour éviter toute surprise
hook: À savoir
remark: Merci de [ta|votre] compréhension.
save: [Enregistre|Enregistrez] ce post pour retrouver l’info.
share: [Partage|Partagez] l’info autour de [toi|vous].
fallbackTag: infopratique
fallbackTag: bonasavoir`),

  serious: parseCategory(`
hook: <Je tenais|On tenait> à [te|vous] le dire
hook: Pour [te|vous] tenir au courant
hook: Voilà ce qui se passe
hook: Un point sur la situation
hook: En toute transparence
hook: Un mot pour [te|vous] prévenir
hook: Un mot pour [toi|vous]
hook: Pour que [tu le saches|vous le sachiez]
remark: Merci d’avoir pris le temps de lire.
share: [Partage|Partagez] ce post autour de [toi|vous].`),
};
