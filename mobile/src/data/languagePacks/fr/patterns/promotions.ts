import { parseCategory } from '../../parseCategory';

export const promotionPatterns = {
  offer: parseCategory(`
hook: Une offre qui devrait [te|vous] plaire
hook: Un bon plan, ça [te|vous] dit\u00A0?
hook: C’est le moment d’en profiter
hook: Bonne nouvelle pour [ton|votre] budget
hook: Voilà une offre qui tombe bien
hook: [Tu attendais|Vous attendiez] une occasion\u00A0?
hook: ~Alerte bon plan
engage: Qui va en profiter\u00A0?
engage: Ça [te|vous] tente\u00A0?
soft_sell: Si [tu hésitais|vous hésitiez], c’est l’occasion.
soft_sell: Une question\u00A0? [Écris|Écrivez]-<moi|nous> en message privé.
remark: Si [tu hésitais|vous hésitiez], c’est l’occasion.
save: [Enregistre|Enregistrez] ce post pour ne pas passer à côté.
share: [Envoie|Envoyez] ce post à quelqu’un que ça pourrait intéresser.
share: Un bon plan, ça se partage.
tag: bonplan`),

  launch: parseCategory(`
hook: Il y a du nouveau par ici
hook: <J’avais|On avait> hâte de [te|vous] l’annoncer
hook: C’est officiel
hook: Place à la nouveauté
hook: <J’ai|On a> une bonne nouvelle
hook: Envie de nouveauté\u00A0?
hook: <Je peux|On peut> enfin [t’|vous ]en parler
engage: Qu’en [dis-tu|dites-vous]\u00A0?
engage: Ça [te|vous] tente\u00A0?
soft_sell: Hâte d’avoir [tes|vos] retours.
soft_sell: <J’espère|On espère> que ça [te|vous] plaira.
story: Hâte d’avoir [tes|vos] retours.
remark: <J’espère|On espère> que ça [te|vous] plaira.
save: [Enregistre|Enregistrez] ce post pour ne pas oublier.
share: [Envoie|Envoyez] ce post à quelqu’un à qui ça plairait.
share: [Partage|Partagez] la nouvelle autour de [toi|vous].`),

  restock: parseCategory(`
hook: L’attente est terminée
hook: Un retour qui fait plaisir
hook: Voilà qui va faire des heureux
hook: [Tu guettais|Vous guettiez] la nouvelle\u00A0?
hook: Les bonnes choses finissent par revenir
hook: ~C’est reparti
engage: Qui attendait ça\u00A0?
engage: Ça [te|vous] tente\u00A0?
soft_sell: C’est le moment d’en profiter.
remark: C’est le moment d’en profiter.
remark: <J’avais|On avait> hâte de [te|vous] l’annoncer.
save: [Enregistre|Enregistrez] ce post pour ne pas passer à côté.
share: [Envoie|Envoyez] ce post à quelqu’un qui attendait ça.
share: [Partage|Partagez] la bonne nouvelle.`),

  lastChance: parseCategory(`
hook: Ne [tarde|tardez] pas trop
hook: C’est le moment de se décider
hook: Petit rappel avant qu’il soit trop tard
hook: [Tu hésites|Vous hésitez] encore\u00A0?
hook: Il est encore temps
hook: ~Avis aux retardataires
soft_sell: Ce serait dommage de passer à côté.
remark: Ce serait dommage de passer à côté.
save: [Enregistre|Enregistrez] ce post pour y penser à temps.
share: [Envoie|Envoyez] ce post à quelqu’un qui hésite encore.
share: [Partage|Partagez] l’info autour de [toi|vous].`),

  product: parseCategory(`
hook: Ça pourrait bien [te|vous] plaire
hook: Ça vaut le détour
hook: Et si [tu te laissais|vous vous laissiez] tenter\u00A0?
hook: Voici ce <que je|qu’on> [te|vous] propose
hook: Ça [te|vous] tente\u00A0?
engage: Ça [te|vous] dit\u00A0?
engage: Qu’en [penses-tu|pensez-vous]\u00A0?
soft_sell: Une question\u00A0? [Écris|Écrivez]-<moi|nous> en message privé.
soft_sell: Pour en savoir plus, un petit message suffit.
remark: Pour en savoir plus, un petit message suffit.
save: [Enregistre|Enregistrez] ce post pour le retrouver facilement.
share: [Envoie|Envoyez] ce post à quelqu’un que ça pourrait intéresser.
share: Un partage, ça <m’|nous >aide beaucoup.`),

  listing: parseCategory(`
hook: Et si c’était la bonne adresse\u00A0?
hook: Un bien à découvrir
hook: [Tu cherches|Vous cherchez] dans le secteur\u00A0?
hook: Ça mérite une visite
hook: Une annonce à regarder de près
hook: [Ta|Votre] recherche s’arrête peut-être ici
hook: Et si [ton|votre] projet commençait ici\u00A0?
hook: On visite\u00A0?
engage: [Tu t’y verrais|Vous vous y verriez]\u00A0?
soft_sell: Pour en savoir plus ou visiter, [écris|écrivez]-<moi|nous>.
remark: Pour en savoir plus ou visiter, [écris|écrivez]-<moi|nous>.
save: [Enregistre|Enregistrez] l’annonce pour la retrouver facilement.
share: [Envoie|Envoyez] cette annonce à quelqu’un qui cherche.
share: [Partage|Partagez] l’annonce autour de [toi|vous].`),

  booking: parseCategory(`
hook: C’est le moment de réserver
hook: Il y a de la place pour [toi|vous]
hook: [Tu comptais|Vous comptiez] réserver\u00A0?
hook: Bonne nouvelle côté planning
hook: Ça tombe peut-être à pic
hook: Pas encore réservé\u00A0?
hook: Un petit point sur les disponibilités
engage: Ça intéresse quelqu’un\u00A0?
soft_sell: Pour réserver, un message suffit.
soft_sell: Ça [t’|vous ]intéresse\u00A0? [Écris|Écrivez]-<moi|nous> en message privé.
remark: Ça [t’|vous ]intéresse\u00A0? [Écris|Écrivez]-<moi|nous> en message privé.
remark: Pour réserver, un message suffit.
save: [Enregistre|Enregistrez] ce post pour y penser.
share: [Envoie|Envoyez] ce post à quelqu’un que ça pourrait intéresser.
share: [Partage|Partagez] l’info autour de [toi|vous].`),

  course: parseCategory(`
hook: Et si [tu te lançais|vous vous lanciez]\u00A0?
hook: Envie d’essayer\u00A0?
hook: Ça [te|vous] dirait de participer\u00A0?
hook: C’est l’occasion de découvrir
hook: On tente l’expérience\u00A0?
engage: Qui est de la partie\u00A0?
engage: Ça [te|vous] tente\u00A0?
soft_sell: Infos et inscriptions en message privé.
soft_sell: Pour réserver une place, [écris|écrivez]-<moi|nous>.
story: <J’ai|On a> hâte de [t’|vous ]y retrouver.
remark: <J’ai|On a> déjà hâte d’y être.
save: [Enregistre|Enregistrez] ce post pour garder les infos sous la main.
share: [Envoie|Envoyez] ce post à quelqu’un que ça tenterait.
share: [Partage|Partagez] l’info autour de [toi|vous].`),

  event: parseCategory(`
hook: Un rendez-vous à ne pas manquer
hook: On s’y retrouve\u00A0?
hook: [Tu as|Vous avez] quelque chose de prévu\u00A0?
hook: Voici le programme
hook: Ça [te|vous] dit de venir\u00A0?
engage: Qui sera là\u00A0?
soft_sell: Au plaisir de [t’|vous ]y voir.
story: <J’ai|On a> déjà hâte d’y être.
remark: Au plaisir de [t’|vous ]y voir.
save: [Enregistre|Enregistrez] ce post pour ne pas oublier la date.
share: [Envoie|Envoyez] ce post à la personne qui [t’|vous ]accompagnera.
share: [Partage|Partagez] l’info autour de [toi|vous].`),

  giveaway: parseCategory(`
hook: Et si c’était [ton|votre] jour de chance\u00A0?
hook: À [toi|vous] de jouer
hook: Place au concours
hook: Envie de tenter [ta|votre] chance\u00A0?
hook: Et pourquoi pas [toi|vous]\u00A0?
hook: ~Qui dit concours dit cadeau
engage: Qui participe\u00A0?
soft_sell: Bonne chance à tout le monde.
remark: Bonne chance à tout le monde.
save: [Enregistre|Enregistrez] ce post pour penser à participer.
share: [Envoie|Envoyez] ce post à quelqu’un qui aimerait gagner.
share: [Partage|Partagez] le concours autour de [toi|vous].
tag: jeuconcours`),

  invitation: parseCategory(`
hook: À noter dans [ton|votre] agenda
hook: <Je [te|vous] donne|On [te|vous] donne> rendez-vous
hook: Un bon moment en perspective
hook: Ça [te|vous] dit\u00A0?
hook: <Je [t’|vous ]attends|On [t’|vous ]attend>
hook: [Tu seras|Vous serez] de la partie\u00A0?
engage: Qui sera là\u00A0?
soft_sell: Au plaisir de [t’|vous ]y voir.
remark: Au plaisir de [t’|vous ]y voir.
save: [Enregistre|Enregistrez] ce post pour garder les infos sous la main.
share: [Envoie|Envoyez] ce post à quelqu’un qui aimerait venir.
share: [Partage|Partagez] l’info autour de [toi|vous].`),

  goods: parseCategory(`
hook: Ça devrait [te|vous] plaire
hook: Ça mérite un coup d’œil
hook: <J’ai|On a> pensé à [toi|vous]
hook: Avis aux amateurs
engage: Ça [te|vous] tente\u00A0?
soft_sell: Une question\u00A0? [Écris|Écrivez]-<moi|nous> en message privé.
remark: Pour en savoir plus, un petit message suffit.
save: [Enregistre|Enregistrez] ce post pour le retrouver facilement.
share: [Envoie|Envoyez] ce post à quelqu’un que ça pourrait intéresser.
share: Un partage, ça <m’|nous >aide beaucoup.`),

  promotion: parseCategory(`
hook: Ça pourrait [t’|vous ]intéresser
hook: C’est peut-être pour [toi|vous]
hook: Ne [passe|passez] pas à côté
hook: <J’ai|On a> quelque chose à [te|vous] proposer
hook: Ça [te|vous] dirait\u00A0?
hook: Au cas où ça [t’|vous ]aurait échappé
hook: Il fallait <que je|qu’on> [t’|vous ]en parle
hook: [Tu es|Vous êtes] au courant\u00A0?
hook: À ne pas manquer
hook: Avis aux intéressés
hook: [Jette|Jetez] un œil à ça
hook: Voilà qui pourrait [te|vous] tenter
engage: Ça [te|vous] tente\u00A0?
soft_sell: Une question\u00A0? [Écris|Écrivez]-<moi|nous> en message privé.
remark: Pour en savoir plus, un petit message suffit.
save: [Enregistre|Enregistrez] ce post pour garder les infos sous la main.
share: [Envoie|Envoyez] ce post à quelqu’un que ça pourrait intéresser.
share: [Partage|Partagez] l’info autour de [toi|vous].`),

  newContent: parseCategory(`
hook: Il y a du nouveau à découvrir
hook: <J’espère|On espère> que ça [te|vous] plaira
hook: <Je [t’|vous ]ai|On [t’|vous ]a> préparé quelque chose
hook: De quoi occuper [ta|votre] prochaine pause
hook: Au cas où ça [t’|vous ]aurait échappé
hook: <J’avais|On avait> hâte de [t’|vous ]en parler
hook: [Installe-toi|Installez-vous] confortablement
hook: Ça devrait [t’|vous ]intéresser
hook: À découvrir tranquillement
hook: Voilà ce qui <m’a|nous a> pris du temps
hook: À ajouter à [ta|votre] liste
hook: C’est tout frais
engage: Hâte de savoir ce que [tu en penses|vous en pensez].
remark: Hâte d’avoir [tes|vos] retours.
save: [Enregistre|Enregistrez] ce post pour y revenir à tête reposée.
share: [Envoie|Envoyez] ce post à quelqu’un que le sujet intéresse.
share: Un partage, ça <m’|nous >aide beaucoup.`),

  hiring: parseCategory(`
hook: Et si on travaillait ensemble\u00A0?
hook: Envie de <me|nous> rejoindre\u00A0?
hook: Il y a une place à prendre
hook: [Ton|Votre] prochain poste est peut-être ici
hook: <J’ai|On a> besoin de renfort
hook: [Tu cherches|Vous cherchez] un poste\u00A0?
engage: Ça [t’|vous ]intéresse\u00A0? [Écris|Écrivez]-<moi|nous> en message privé.
soft_sell: Ça [t’|vous ]intéresse\u00A0? [Écris|Écrivez]-<moi|nous> en message privé.
remark: Pour postuler ou en savoir plus, [écris|écrivez]-<moi|nous>.
save: [Enregistre|Enregistrez] l’annonce si le poste [t’|vous ]intéresse.
share: [Tu connais|Vous connaissez] la bonne personne\u00A0? [Partage|Partagez] l’annonce.
share: Merci de partager autour de [toi|vous].
tag: recrutement`),

  callout: parseCategory(`
hook: <J’ai|On a> besoin de [toi|vous]
hook: <Je lance|On lance> un petit appel
hook: [Tu peux|Vous pouvez] peut-être <m’|nous >aider
hook: <J’ai|On a> un service à [te|vous] demander
engage: Un message privé, et on en discute.
soft_sell: Un message privé, et on en discute.
remark: Un message privé, et on en discute.
save: [Enregistre|Enregistrez] ce post pour y repenser.
share: Merci de partager autour de [toi|vous].`),

  recruitment: parseCategory(`
hook: Et si c’était [toi|vous]\u00A0?
hook: L’appel est lancé
hook: <Je compte|On compte> sur le bouche-à-oreille
hook: [Tu connais|Vous connaissez] peut-être quelqu’un
hook: [Fais|Faites] passer le mot
hook: Quelqu’un [te|vous] vient à l’esprit\u00A0?
hook: <Je fais|On fait> appel à [ton|votre] réseau
hook: La recherche est lancée
hook: Ça pourrait [t’|vous ]intéresser
hook: [Parles|Parlez]-en autour de [toi|vous]
hook: Une petite annonce à faire circuler
hook: <Je tente ma|On tente notre> chance ici
remark: Pour en savoir plus, un petit message suffit.
save: [Enregistre|Enregistrez] ce post pour y repenser.
share: Merci de partager autour de [toi|vous].`),
};
