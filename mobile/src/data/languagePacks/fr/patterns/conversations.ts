import { parseCategory } from '../../parseCategory';

export const conversationPatterns = {
  reflection: parseCategory(`
hook: Petite confidence
hook: Avec le recul
hook: À cœur ouvert
hook: Ça fait réfléchir
hook: Entre nous
engage: Ça [te|vous] parle\u00A0?
remark: Ça [te|vous] parle\u00A0?
remark: Hâte de lire [ton|votre] ressenti.
save: [Enregistre|Enregistrez] ce post pour le relire au bon moment.
share: [Envoie|Envoyez] ce post à quelqu’un qui a besoin de le lire.`),

  opinion: parseCategory(`
hook: Parlons franchement
hook: <Je le dis|On le dit> tout haut
hook: Quitte à lancer le débat
hook: Disons-le
hook: Sans langue de bois
engage: Et [toi|vous], [tu vois|vous voyez] ça comment\u00A0?
remark: Et [toi|vous], [tu vois|vous voyez] ça comment\u00A0?
remark: Hâte de lire [ton|votre] point de vue.
save: [Enregistre|Enregistrez] ce post pour revenir lire les réponses.
share: [Envoie|Envoyez] ce post à quelqu’un qui aura un avis là-dessus.`),

  review: parseCategory(`
hook: Verdict
hook: <Mon|Notre> avis
hook: Alors, ça vaut quoi\u00A0?
hook: Retour d’expérience
hook: En toute franchise
engage: [Tu connais|Vous connaissez]\u00A0? Qu’en [as-tu|avez-vous] pensé\u00A0?
remark: [Tu connais|Vous connaissez]\u00A0? Qu’en [as-tu|avez-vous] pensé\u00A0?
remark: À [toi|vous] de [te|vous] faire [ton|votre] idée.
save: [Enregistre|Enregistrez] cet avis pour le moment de choisir.
share: [Envoie|Envoyez] ce post à quelqu’un qui hésite encore.
fallbackTag: monavis`),

  tip: parseCategory(`
hook: Petit conseil
hook: Ça peut [te|vous] servir
hook: [Tu <me|nous> remercieras|Vous <me|nous> remercierez]
hook: L’astuce du jour
hook: On n’y pense pas toujours
engage: [Tu ajouterais|Vous ajouteriez] quelque chose\u00A0?
soft_sell: Une question\u00A0? [Écris|Écrivez]-<moi|nous> en message privé.
remark: [Tu y avais|Vous y aviez] déjà pensé\u00A0?
save: [Enregistre|Enregistrez] ce conseil pour le jour où il servira.
share: [Partage|Partagez] ce conseil avec {audience}.
share: [Envoie|Envoyez] ce post à quelqu’un qui en aura besoin.
fallbackTag: astuce`),

  fact: parseCategory(`
hook: Le [savais-tu|saviez-vous]\u00A0?
hook: Bon à savoir
hook: L’info du jour
hook: Pour les curieux
hook: On l’ignore souvent
engage: C’est une découverte pour [toi|vous]\u00A0?
remark: C’est une découverte pour [toi|vous]\u00A0?
remark: Ça [te|vous] surprend\u00A0?
save: [Enregistre|Enregistrez] ce post pour ressortir l’info au bon moment.
share: [Partage|Partagez] l’info avec {audience}.
share: [Envoie|Envoyez] ce post à quelqu’un qui l’ignore encore.
fallbackTag: lesaviezvous`),

  recipe: parseCategory(`
hook: La recette du jour
hook: À tester
hook: À [tes|vos] tabliers
hook: De quoi se régaler
hook: On passe en cuisine\u00A0?
engage: Qui va tester\u00A0?
remark: [Tu <m’|nous >en diras|Vous <m’|nous >en direz] des nouvelles.
save: [Enregistre|Enregistrez] la recette pour plus tard.
share: [Envoie|Envoyez] cette recette à quelqu’un de gourmand.
fallbackTag: recette`),

  warning: parseCategory(`
hook: Attention
hook: Ça n’arrive pas qu’aux autres
hook: Prudence
hook: À garder en tête
hook: Rappel utile
remark: Mieux vaut prévenir que guérir.
save: [Enregistre|Enregistrez] ce post pour y penser à temps.
share: [Partage|Partagez] ce post pour avertir [tes|vos] proches.
fallbackTag: prevention`),

  caseStudy: parseCategory(`
hook: Cas concret
hook: Ce qui a marché
hook: Retour d’expérience
hook: La preuve par l’exemple
hook: Sur le terrain
engage: [Tu as|Vous avez] déjà tenté l’expérience\u00A0?
soft_sell: Envie d’en parler\u00A0? [Écris|Écrivez]-<moi|nous>.
remark: [Tu as|Vous avez] déjà tenté l’expérience\u00A0?
save: [Enregistre|Enregistrez] ce post pour [t’|vous ]en inspirer.
share: [Partage|Partagez] cet exemple avec {audience}.
share: [Envoie|Envoyez] ce post à quelqu’un à qui ça peut servir.`),

  poll: parseCategory(`
hook: Petit sondage
hook: À [toi|vous] de trancher
hook: [Ton|Votre] cœur balance\u00A0?
hook: Il faut choisir
hook: Le grand dilemme
engage: À [tes|vos] votes, en commentaire.
remark: À [tes|vos] votes, en commentaire.
save: [Enregistre|Enregistrez] ce post pour revenir voir qui l’emporte.
share: [Envoie|Envoyez] ce post à {audience} pour avoir son avis.
share: [Partage|Partagez] ce post pour faire voter [tes|vos] proches.
fallbackTag: sondage`),

  adviceRequest: parseCategory(`
hook: Besoin de [tes|vos] lumières
hook: Une idée\u00A0?
hook: Appel aux connaisseurs
hook: <Je sèche|On sèche>
hook: Un petit coup de main\u00A0?
engage: <Je prends|On prend> tous [tes|vos] conseils en commentaire.
remark: Tous les conseils sont bons à prendre.
save: [Enregistre|Enregistrez] ce post pour retrouver les réponses.
share: [Envoie|Envoyez] cette question à {audience}.
share: [Envoie|Envoyez] ce post à quelqu’un qui s’y connaît.
fallbackTag: entraide`),

  question: parseCategory(`
hook: Question du jour
hook: Simple curiosité
hook: [Dis|Dites]-<moi|nous> tout
hook: Entre nous
hook: À [ton|votre] tour
engage: Hâte de [te|vous] lire en commentaire.
remark: Hâte de [te|vous] lire en commentaire.
remark: Toutes les réponses sont permises.
save: [Enregistre|Enregistrez] ce post pour revenir lire les réponses.
share: [Envoie|Envoyez] cette question à {audience}.
share: [Envoie|Envoyez] ce post à un proche pour comparer les réponses.`),

  quiz: parseCategory(`
hook: Petite devinette
hook: Qui trouvera\u00A0?
hook: À [toi|vous] de jouer
hook: L’heure du quiz
hook: Sans tricher
engage: <J’attends|On attend> [tes|vos] propositions en commentaire.
remark: <J’attends|On attend> [tes|vos] propositions en commentaire.
remark: Les paris sont ouverts.
save: [Enregistre|Enregistrez] ce post pour revenir voir la réponse.
share: [Envoie|Envoyez] cette colle à {audience}.
share: [Partage|Partagez] ce post pour mettre [tes|vos] proches au défi.
fallbackTag: quiz`),

  openTopic: parseCategory(`
hook: On en parle\u00A0?
hook: [Tu te poses|Vous vous posez] la question\u00A0?
hook: Voyons ça ensemble
hook: Envie d’y voir clair\u00A0?
hook: On ouvre la discussion
hook: Ça [t’|vous ]intrigue\u00A0?
remark: [Tes|Vos] questions et [tes|vos] astuces sont les bienvenues en commentaire.
remark: Qu’[aimerais-tu|aimeriez-vous] savoir là-dessus\u00A0?
save: [Enregistre|Enregistrez] ce post pour suivre la discussion.
share: [Envoie|Envoyez] ce post à {audience}.
share: [Envoie|Envoyez] ce post à quelqu’un que ça intéresse.`),

  topic: parseCategory(`
hook: Ça méritait bien un post
hook: Coup de projecteur
engage: Ça [t’|vous ]évoque quoi\u00A0? [Dis|Dites]-le-<moi|nous> en commentaire.
soft_sell: Envie d’en savoir plus\u00A0? [Écris|Écrivez]-<moi|nous>.
teach: Qu’[aimerais-tu|aimeriez-vous] savoir\u00A0? <Je réponds|On répond> en commentaire.
remark: Et [toi|vous], ça [t’|vous ]évoque quoi\u00A0?
save: [Enregistre|Enregistrez] ce post pour garder l’idée sous le coude.
share: [Envoie|Envoyez] ce post à {audience}.
share: [Envoie|Envoyez] ce post à quelqu’un qui va adorer.`),

  thought: parseCategory(`
hook: Entre nous
hook: En toute franchise
hook: Soyons honnêtes
hook: Ça n’engage que <moi|nous>
hook: Matière à réflexion
engage: Et [toi|vous], qu’en [penses-tu|pensez-vous]\u00A0?
remark: Et [toi|vous], qu’en [penses-tu|pensez-vous]\u00A0?
remark: Hâte de lire [ton|votre] ressenti.
save: [Enregistre|Enregistrez] ce post pour y repenser à tête reposée.
share: [Envoie|Envoyez] ce post à quelqu’un qui aura un avis là-dessus.
fallbackTag: reflexion
fallbackTag: pointdevue`),

  advice: parseCategory(`
hook: Bon à savoir
hook: Ça peut [te|vous] servir
hook: Si ça peut aider
hook: On n’y pense pas toujours
hook: Ça mérite d’être dit
engage: [Tu ajouterais|Vous ajouteriez] quelque chose\u00A0?
remark: [Tu le savais|Vous le saviez]\u00A0?
remark: Une question là-dessus\u00A0?
save: [Enregistre|Enregistrez] ce post pour l’avoir sous la main.
share: [Envoie|Envoyez] ce post à {audience}.
share: [Envoie|Envoyez] ce post à quelqu’un qui en aura besoin.
fallbackTag: conseils
fallbackTag: bonasavoir
fallbackTag: apprendre`),

  request: parseCategory(`
hook: Petite question
hook: À [toi|vous] la parole
hook: Question du jour
hook: [Dis|Dites]-<moi|nous>
hook: <Je me demande|On se demande>
engage: Hâte de [te|vous] lire en commentaire.
remark: Hâte de [te|vous] lire en commentaire.
remark: Hâte de [te|vous] lire.
save: [Enregistre|Enregistrez] ce post pour revenir lire les réponses.
share: [Envoie|Envoyez] cette question à {audience}.
share: [Partage|Partagez] la question autour de [toi|vous].
fallbackTag: questiondujour
fallbackTag: votreavis
fallbackTag: discussion`),

  everyday: parseCategory(`
hook: Il faut <que je|qu’on> [te|vous] dise
hook: Entre nous
hook: Ça mérite un post
hook: [Tu sais|Vous savez] quoi\u00A0?
hook: Pendant ce temps, par ici
hook: [Écoute|Écoutez] ça
hook: Parlons-en
hook: Quoi de neuf\u00A0?
engage: Qu’en [dis-tu|dites-vous]\u00A0?
remark: Qu’en [dis-tu|dites-vous]\u00A0?
remark: Hâte de [te|vous] lire.
save: [Enregistre|Enregistrez] ce post s’il [t’|vous ]a plu.
share: [Envoie|Envoyez] ce post à {audience}.
share: [Envoie|Envoyez] ce post à la première personne à qui [tu as|vous avez] pensé.`),

  any: parseCategory(`
hook: Un mot pour [toi|vous]
hook: <Je tenais|On tenait> à [te|vous] le dire
hook: [Tu as|Vous avez] une minute\u00A0?
hook: Ce qui se passe ici
hook: À lire par ici
hook: En ce moment
hook: En bref
hook: Un petit mot
hook: Au fait
hook: Pour tout [te|vous] dire
hook: Le point du jour
hook: Dernières nouvelles
remark: <Je [te|vous] lis|On [te|vous] lit> en commentaire.
remark: Envie d’en parler\u00A0? C’est juste en dessous.
share: [Envoie|Envoyez] ce post à quelqu’un que ça intéresse.`),
};
