import { parseCategory } from '../../parseCategory';

export const noticePatterns = {
  notice: parseCategory(`
hook: Petite info pratique
hook: Bon à savoir
hook: Pour [te|vous] simplifier la vie
hook: Un petit point d’organisation
hook: Pour que tout soit clair
remark: Une question\u00A0? [Écris|Écrivez]-<moi|nous>.
save: [Enregistre|Enregistrez] ce post pour l’avoir sous la main.
share: Merci de partager l’info autour de [toi|vous].
share: Merci de partager l’info.`),

  vacation: parseCategory(`
hook: C’est l’heure de faire une pause
hook: Pour [t’|vous ]aider à [t’|vous ]organiser
hook: À noter dans [ton|votre] agenda
hook: Une pause s’annonce
remark: Au plaisir de [te|vous] retrouver à la reprise.
save: [Enregistre|Enregistrez] ce post pour [t’|vous ]en souvenir.
share: Merci de partager l’info.`),

  priceRise: parseCategory(`
hook: Un mot sur <mes|nos> tarifs
hook: En toute transparence
hook: <Mes|Nos> tarifs évoluent
hook: <Je préfère|Nous préférons> [te|vous] prévenir
story: Merci de [ta|votre] compréhension.
remark: Merci de [ta|votre] compréhension.
save: [Enregistre|Enregistrez] ce post pour retrouver l’info.
share: Merci de partager l’info avec les personnes concernées.
share: Merci de partager l’info.`),

  disruption: parseCategory(`
hook: Un imprévu à [te|vous] signaler
hook: Changement de programme
hook: <Je préfère|Nous préférons> [te|vous] prévenir
story: Merci de [ta|votre] compréhension.
story: Merci pour [ta|votre] patience.
remark: Merci de [ta|votre] compréhension.
remark: Toutes <mes|nos> excuses pour ce contretemps.
save: [Enregistre|Enregistrez] ce post pour retrouver l’info.
share: Merci de partager l’info avec les personnes concernées.
share: Merci de partager l’info.`),

  recall: parseCategory(`
hook: Un imprévu à [te|vous] signaler
hook: Changement de programme
hook: <Je préfère|Nous préférons> [te|vous] prévenir
story: Merci de [ta|votre] compréhension.
story: Merci pour [ta|votre] patience.
remark: Merci de [ta|votre] compréhension.
remark: Toutes <mes|nos> excuses pour ce contretemps.
save: [Enregistre|Enregistrez] ce post pour retrouver l’info.
share: Merci de partager l’info avec les personnes concernées.
share: Merci de partager l’info.`),

  apology: parseCategory(`
hook: <Je [te|vous] dois|Nous [te|vous] devons> une explication
hook: Avec toutes <mes|nos> excuses
hook: <J’aurais|Nous aurions> aimé annoncer autre chose
hook: En toute transparence
story: Merci de [ta|votre] compréhension.
remark: Merci de [ta|votre] compréhension.
share: Merci de partager ce message avec les personnes concernées.
share: Merci de partager ce message.`),

  setback: parseCategory(`
hook: Il y a des jours plus durs que d’autres
hook: Un coup dur
hook: Ce n’est pas la nouvelle espérée
hook: Tout ne se passe pas toujours comme prévu
hook: Pas facile à encaisser
remark: Il va falloir un peu de temps pour digérer.
share: Un mot ou un partage, ça compte beaucoup.
share: Un mot ou un partage, ça aide déjà.`),

  farewell: parseCategory(`
hook: Une page se tourne
hook: C’est la fin d’un chapitre
hook: <Je tenais|Nous tenions> à [te|vous] l’annoncer
hook: Le moment est venu de tourner la page
story: Merci d’avoir fait partie de cette histoire.
remark: Merci d’avoir fait partie de cette histoire.
share: Merci à celles et ceux qui partageront.`),

  appeal: parseCategory(`
hook: <J’ai|Nous avons> besoin de [ton|votre] aide
hook: [Tu peux|Vous pouvez] peut-être aider
hook: <Je lance|Nous lançons> un appel
hook: [Ton|Votre] aide peut faire la différence
hook: Merci de prendre un instant pour lire
hook: <Je compte|Nous comptons> sur [toi|vous]
hook: Un appel à faire circuler
hook: Toute aide est précieuse
remark: Merci d’avance, du fond du cœur.
share: Merci de partager le plus possible.
share: Un partage peut toucher la bonne personne.`),

  hardship: parseCategory(`
hook: Une nouvelle difficile
hook: Ces mots ne sont pas faciles à écrire
hook: C’est une période éprouvante
remark: Merci pour [ta|votre] bienveillance.
share: Merci de partager ce message avec les personnes concernées.
share: Merci pour [tes|vos] mots et [tes|vos] partages.`),

  mourning: parseCategory(`
hook: <J’ai|Nous avons> le cœur lourd
hook: Une bien triste nouvelle
hook: Avec une profonde tristesse
hook: Des mots difficiles à écrire
hook: Il est si dur de dire adieu
hook: Avec beaucoup d’émotion
remark: Les mots <me|nous> manquent.
share: Si [tu as|vous avez] un souvenir à partager, il sera précieux.
share: Merci de partager ce dernier hommage.`),

  mishap: parseCategory(`
hook: Tout ne s’est pas passé comme prévu
hook: <J’aurais|On aurait> aimé annoncer autre chose
hook: Une mauvaise nouvelle, malheureusement
hook: Autant le dire franchement
remark: Merci pour [ta|votre] bienveillance.
share: Merci à celles et ceux qui partageront.`),

  sadNews: parseCategory(`
hook: Un message difficile à écrire
hook: Ce n’est pas facile à annoncer
hook: <J’ai|Nous avons> le cœur serré
hook: Pas simple de trouver les mots
remark: Merci d’être là.
share: Merci pour [tes|vos] mots et [tes|vos] partages.`),

  announcement: parseCategory(`
hook: Un mot pour [te|vous] prévenir
hook: Pour [te|vous] tenir au courant
hook: Cela peut [te|vous] concerner
hook: Une info à noter
hook: Pour éviter toute surprise
remark: Merci de [ta|votre] compréhension.
save: [Enregistre|Enregistrez] ce post pour [t’|vous ]en souvenir.
share: Merci d’avance pour [tes|vos] partages.`),

  serious: parseCategory(`
hook: <Je tenais|Nous tenions> à [te|vous] le dire
hook: À [toi|vous] qui <me|nous> [suis|suivez]
hook: <J’ai|Nous avons> quelque chose à [te|vous] dire
hook: <Je voulais|Nous voulions> [t’|vous ]en parler
hook: <Je [te|vous] dois|Nous [te|vous] devons> quelques nouvelles
hook: Voilà ce qui se passe
hook: En toute sincérité
hook: À celles et ceux qui <me|nous> lisent
hook: Une nouvelle à [t’|vous ]annoncer
hook: <Je voulais|Nous voulions> l’écrire ici
hook: Pour que [tu le saches|vous le sachiez]
hook: Quelques lignes pour [t’|vous ]informer
remark: <Je voulais|Nous voulions> [te|vous] tenir au courant.
share: Merci à celles et ceux qui partageront.`),
};
