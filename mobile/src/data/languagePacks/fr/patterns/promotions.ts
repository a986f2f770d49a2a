import { parseCategory } from '../../parseCategory';

export const promotionPatterns = {
  offer: parseCategory(`
hook: Bon plan
hook: Ça vaut le coup
hook: À saisir
hook: Ça tombe bien
hook: Envie de [te|vous] faire plaisir\u00A0?
hook: ~Alerte bon plan
engage: Qui va en profiter\u00A0?
soft_sell: Si [tu hésitais|vous hésitiez], c’est l’occasion.
soft_sell: Une question\u00A0? [Écris|Écrivez]-<moi|nous> en message privé.
remark: Si [tu hésitais|vous hésitiez], c’est l’occasion.
save: [Enregistre|Enregistrez] ce post pour y penser à temps.
share: [Envoie|Envoyez] ce bon plan à {audience}.
share: Un bon plan, ça se partage.
tag: bonplan
fallbackTag: promo`),

  launch: parseCategory(`
hook: Le voile est levé
hook: Ça y est
hook: C’est officiel
hook: Grande nouvelle
hook: Place à la nouveauté
engage: Alors, qu’en [dis-tu|dites-vous]\u00A0?
soft_sell: Hâte d’avoir [tes|vos] retours.
story: Hâte d’avoir [tes|vos] retours.
remark: Alors, ça [te|vous] tente\u00A0?
remark: Hâte d’avoir [tes|vos] retours.
save: [Enregistre|Enregistrez] ce post si ça [te|vous] fait de l’œil.
share: [Partage|Partagez] ce post avec {audience}.
share: [Partage|Partagez] ce post autour de [toi|vous].
fallbackTag: nouveauté`),

  restock: parseCategory(`
hook: Bonne nouvelle
hook: Fini d’attendre
hook: Le grand retour
hook: Ça va faire plaisir
hook: [Tu guettais|Vous guettiez] le moment\u00A0?
hook: ~C’est reparti
engage: Qui attendait ça\u00A0?
soft_sell: C’est le moment d’en profiter.
remark: Qui attendait ça\u00A0?
remark: C’est le moment d’en profiter.
save: [Enregistre|Enregistrez] ce post pour ne pas passer à côté.
share: [Partage|Partagez] ce post avec {audience}.
share: [Envoie|Envoyez] ce post à quelqu’un qui attendait ça.`),

  lastChance: parseCategory(`
hook: Dernier appel
hook: Avis aux retardataires
hook: Ne [tarde|tardez] pas
hook: [Tu hésites|Vous hésitez] encore\u00A0?
hook: Dernière ligne droite
soft_sell: Ce serait dommage de passer à côté.
remark: Ce serait dommage de passer à côté.
save: [Enregistre|Enregistrez] ce post pour y penser à temps.
share: [Envoie|Envoyez] ce post sans tarder à {audience}.
share: [Envoie|Envoyez] ce post à quelqu’un qui hésite encore.
fallbackTag: dernierechance`),

  product: parseCategory(`
hook: À découvrir
hook: Envie de [te|vous] faire plaisir\u00A0?
hook: Ça devrait [te|vous] plaire
hook: [Regarde|Regardez] un peu
hook: Ça vaut le détour
engage: Ça [te|vous] tente\u00A0?
soft_sell: Ça [te|vous] tente\u00A0? [Écris|Écrivez]-<moi|nous>.
remark: Ça [te|vous] tente\u00A0?
remark: Pour en savoir plus, un petit message suffit.
save: [Enregistre|Enregistrez] ce post pour le jour où [tu en auras|vous en aurez] envie.
share: [Envoie|Envoyez] ce post à {audience}.
share: [Envoie|Envoyez] ce post à quelqu’un qui va adorer.`),

  listing: parseCategory(`
hook: À visiter
hook: [Tu cherches|Vous cherchez] dans le secteur\u00A0?
hook: Un bien à découvrir
hook: On visite\u00A0?
hook: [Ta|Votre] future adresse\u00A0?
engage: [Tu t’y verrais|Vous vous y verriez]\u00A0?
soft_sell: Pour en savoir plus ou visiter, [écris|écrivez]-<moi|nous>.
remark: Pour en savoir plus ou visiter, [écris|écrivez]-<moi|nous>.
save: [Enregistre|Enregistrez] l’annonce pour la retrouver facilement.
share: [Envoie|Envoyez] cette annonce à quelqu’un qui cherche dans le coin.
fallbackTag: immobilier`),

  booking: parseCategory(`
hook: À [tes|vos] agendas
hook: Côté planning
hook: Pas encore réservé\u00A0?
hook: Le point sur les disponibilités
hook: C’est le moment de réserver
engage: Ça intéresse quelqu’un\u00A0?
soft_sell: Pour réserver, un message suffit.
remark: Pour réserver, un message suffit.
save: [Enregistre|Enregistrez] ce post pour penser à réserver.
share: [Envoie|Envoyez] ce post à {audience}.
share: [Envoie|Envoyez] ce post à quelqu’un qui attendait une place.
fallbackTag: reservation`),

  course: parseCategory(`
hook: Envie d’essayer\u00A0?
hook: Avis aux curieux
hook: Et si [tu te lançais|vous vous lanciez]\u00A0?
hook: Au programme
hook: On tente l’expérience\u00A0?
engage: Qui est de la partie\u00A0?
soft_sell: Pour réserver une place, [écris|écrivez]-<moi|nous>.
story: Hâte de [t’|vous ]y retrouver.
remark: Qui est de la partie\u00A0?
remark: Hâte de [t’|vous ]y retrouver.
save: [Enregistre|Enregistrez] ce post pour garder les infos sous la main.
share: [Envoie|Envoyez] ce post à {audience}.
share: [Envoie|Envoyez] ce post à la personne avec qui [tu viendrais|vous viendriez].`),

  event: parseCategory(`
hook: À [tes|vos] agendas
hook: Au programme
hook: On s’y retrouve\u00A0?
hook: À ne pas manquer
hook: Une idée de sortie
engage: Qui sera là\u00A0?
soft_sell: Au plaisir de [t’|vous ]y voir.
story: <J’ai|On a> déjà hâte d’y être.
remark: On [t’|vous ]y voit\u00A0?
remark: Au plaisir de [t’|vous ]y voir.
save: [Enregistre|Enregistrez] ce post pour ne pas oublier la date.
share: [Partage|Partagez] ce rendez-vous avec {audience}.
share: [Envoie|Envoyez] ce post à la personne qui [t’|vous ]accompagnera.
fallbackTag: evenement`),

  giveaway: parseCategory(`
hook: Jeu concours
hook: À [toi|vous] de jouer
hook: [Tente ta|Tentez votre] chance
hook: [Ton|Votre] jour de chance\u00A0?
hook: Et pourquoi pas [toi|vous]\u00A0?
engage: Qui participe\u00A0?
soft_sell: Bonne chance à tout le monde.
remark: Bonne chance à tout le monde.
save: [Enregistre|Enregistrez] ce post pour penser à participer.
share: [Partage|Partagez] ce concours avec {audience}.
share: [Envoie|Envoyez] ce post à quelqu’un qui aimerait gagner.
tag: jeuconcours`),

  invitation: parseCategory(`
hook: À [tes|vos] agendas
hook: Ça [te|vous] dit\u00A0?
hook: <Je [t’|vous ]attends|On [t’|vous ]attend>
hook: Un bon moment en perspective
hook: [Tu seras|Vous serez] de la partie\u00A0?
engage: Qui sera là\u00A0?
soft_sell: Au plaisir de [t’|vous ]y voir.
remark: Au plaisir de [t’|vous ]y voir.
save: [Enregistre|Enregistrez] ce post pour garder les infos sous la main.
share: [Partage|Partagez] ce rendez-vous avec {audience}.
share: [Envoie|Envoyez] ce post à la personne avec qui [tu viendrais|vous viendriez].
fallbackTag: ideesortie`),

  goods: parseCategory(`
hook: Rien que pour [toi|vous]
hook: Ça devrait [te|vous] plaire
hook: À découvrir
hook: Ça vaut le coup d’œil
hook: [Laisse-toi|Laissez-vous] tenter
engage: Ça [te|vous] tente\u00A0?
soft_sell: Ça [te|vous] tente\u00A0? [Écris|Écrivez]-<moi|nous>.
remark: Ça [te|vous] tente\u00A0?
remark: Pour en savoir plus, un petit message suffit.
save: [Enregistre|Enregistrez] ce post si ça [te|vous] fait de l’œil.
share: [Envoie|Envoyez] ce post à {audience}.
share: [Envoie|Envoyez] ce post à quelqu’un qui va adorer.`),

  promotion: parseCategory(`
hook: Et pourquoi pas [toi|vous]\u00A0?
hook: Ça [te|vous] dit\u00A0?
hook: À ne pas manquer
hook: C’est l’occasion
hook: [Tu es|Vous êtes] au courant\u00A0?
engage: Ça [te|vous] tente\u00A0?
soft_sell: Une question\u00A0? [Écris|Écrivez]-<moi|nous> en message privé.
remark: Ça [te|vous] tente\u00A0?
remark: Pour en savoir plus, un petit message suffit.
save: [Enregistre|Enregistrez] ce post pour garder les infos sous la main.
share: [Envoie|Envoyez] ce post à {audience}.
share: [Envoie|Envoyez] ce post à quelqu’un que ça tenterait.
fallbackTag: petiteentreprise
fallbackTag: consommerlocal
fallbackTag: savoirfaire`),

  newContent: parseCategory(`
hook: Du nouveau
hook: À découvrir
hook: Pour [ta|votre] prochaine pause
hook: [Installe-toi|Installez-vous] confortablement
hook: À ne pas manquer
hook: Au programme
engage: [Tu <me|nous> diras ce que tu en penses|Vous <me|nous> direz ce que vous en pensez]\u00A0?
remark: Hâte d’avoir [tes|vos] retours.
save: [Enregistre|Enregistrez] ce post pour y revenir à tête reposée.
share: [Envoie|Envoyez] ce post à {audience}.
share: [Envoie|Envoyez] ce post à quelqu’un qui ne doit pas rater ça.
fallbackTag: nouveauté`),

  hiring: parseCategory(`
hook: <Je recrute|On recrute>
hook: Envie de <me|nous> rejoindre\u00A0?
hook: Une place à prendre
hook: Et si on travaillait ensemble\u00A0?
hook: Besoin de renfort
engage: Ça [t’|vous ]intéresse\u00A0? [Écris|Écrivez]-<moi|nous> en message privé.
soft_sell: Ça [t’|vous ]intéresse\u00A0? [Écris|Écrivez]-<moi|nous> en message privé.
remark: Pour postuler ou en savoir plus, [écris|écrivez]-<moi|nous>.
save: [Enregistre|Enregistrez] l’annonce pour préparer [ta|votre] candidature.
share: [Tu connais|Vous connaissez] la bonne personne\u00A0? [Partage|Partagez] l’annonce.
share: [Envoie|Envoyez] cette annonce à quelqu’un qui cherche un poste.
tag: recrutement
fallbackTag: emploi`),

  callout: parseCategory(`
hook: Avis de recherche
hook: Appel aux volontaires
hook: <J’ai|On a> besoin de [toi|vous]
hook: Un coup de main\u00A0?
hook: Petite annonce
engage: Un message privé, et on en discute.
soft_sell: Un message privé, et on en discute.
remark: Un message privé, et on en discute.
save: [Enregistre|Enregistrez] ce post, le temps d’y réfléchir.
share: [Tu penses|Vous pensez] à quelqu’un\u00A0? [Partage|Partagez] l’annonce.`),

  recruitment: parseCategory(`
hook: Et si c’était [toi|vous]\u00A0?
hook: L’appel est lancé
hook: [Fais|Faites] passer le mot
hook: Avis aux intéressés
hook: Petite annonce
remark: Pour en savoir plus, un petit message suffit.
save: [Enregistre|Enregistrez] ce post, le temps d’y réfléchir.
share: [Tu penses|Vous pensez] à quelqu’un\u00A0? [Partage|Partagez] l’annonce.
fallbackTag: annonce`),
};
