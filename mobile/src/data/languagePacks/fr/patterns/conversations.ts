import { parseCategory } from '../../parseCategory';

export const conversationPatterns = {
  reflection: parseCategory(`
hook: <J’y|On y> pense souvent
hook: En toute sincérité
hook: Petite confidence
hook: Un post un peu plus personnel
hook: <Je réfléchis|On réfléchit> à voix haute
engage: Ça [te|vous] parle\u00A0?
engage: Et [toi|vous], comment [vois-tu|voyez-vous] les choses\u00A0?
remark: <J’avais|On avait> besoin de l’écrire.
save: [Enregistre|Enregistrez] ce post si [tu t’y retrouves|vous vous y retrouvez].
share: [Envoie|Envoyez] ce post à quelqu’un qui a besoin de le lire.
share: [Partage|Partagez] si ça [te|vous] parle.`),

  opinion: parseCategory(`
hook: Parlons franchement
hook: Il faut bien que quelqu’un le dise
hook: <Je le dis comme je le pense|On le dit comme on le pense>
hook: <Mon|Notre> avis, sans détour
hook: Quitte à lancer le débat
engage: D’accord ou pas d’accord\u00A0?
engage: Et [toi|vous], qu’en [penses-tu|pensez-vous]\u00A0?
remark: Voilà, c’est dit.
save: [Enregistre|Enregistrez] ce post pour le prochain débat.
share: [Partage si tu es|Partagez si vous êtes] du même avis.`),

  review: parseCategory(`
hook: <Mon|Notre> avis, en toute franchise
hook: L’heure du verdict
hook: Voilà ce <que j’en|qu’on en> pense
hook: Alors, ça vaut quoi\u00A0?
hook: Petit retour d’expérience
engage: [Tu connais|Vous connaissez]\u00A0? Qu’en [as-tu|avez-vous] pensé\u00A0?
remark: À [toi|vous] de [te|vous] faire [ton|votre] idée.
save: [Enregistre|Enregistrez] ce post pour [t’|vous ]en souvenir.
share: [Envoie|Envoyez] ce post à quelqu’un que ça pourrait intéresser.
share: Un partage, ça <m’|nous >aide beaucoup.`),

  tip: parseCategory(`
hook: Ça peut servir
hook: Ces détails qui font la différence
hook: À garder en tête
hook: On n’y pense pas toujours
hook: Il suffit parfois de peu
hook: À tester à la prochaine occasion
hook: De quoi se simplifier la vie
engage: [Tu ajouterais|Vous ajouteriez] quelque chose\u00A0?
engage: [Tu y avais|Vous y aviez] déjà pensé\u00A0?
soft_sell: Une question\u00A0? [Écris|Écrivez]-<moi|nous> en message privé.
remark: Ça n’a l’air de rien, mais ça compte.
remark: Le tout, c’est d’y penser.
save: [Enregistre|Enregistrez] ce post pour l’avoir sous la main.
save: [Enregistre|Enregistrez] ce post pour le retrouver au bon moment.
share: [Envoie|Envoyez] ce post à quelqu’un à qui ça peut servir.
share: Un bon conseil, ça se partage.`),

  fact: parseCategory(`
hook: Le [savais-tu|saviez-vous]\u00A0?
hook: Bon à savoir
hook: On ne le sait pas toujours
hook: Pour y voir plus clair
hook: Pour les esprits curieux
engage: C’est une découverte pour [toi|vous]\u00A0?
remark: Maintenant, [tu sais|vous savez].
save: [Enregistre|Enregistrez] ce post pour [t’|vous ]en souvenir.
share: [Envoie|Envoyez] ce post à quelqu’un qui l’ignore encore.
share: [Partage|Partagez] l’info autour de [toi|vous].`),

  recipe: parseCategory(`
hook: Une recette à garder sous le coude
hook: À tester à la maison
hook: <Je [te|vous] donne|On [te|vous] donne> la recette
hook: De quoi se régaler
hook: À ajouter à [ton|votre] carnet de recettes
hook: On passe en cuisine\u00A0?
engage: Qui va tester\u00A0?
remark: [Tu <m’|nous >en diras|Vous <m’|nous >en direz] des nouvelles.
save: [Enregistre|Enregistrez] la recette pour plus tard.
share: [Envoie|Envoyez] cette recette à quelqu’un de gourmand.
share: Une bonne recette, ça se partage.`),

  warning: parseCategory(`
hook: Mieux vaut le savoir
hook: Un détail qu’on oublie facilement
hook: À garder en tête
hook: Un petit rappel ne fait pas de mal
hook: Ça mérite un peu d’attention
hook: Pour éviter les mauvaises surprises
remark: Le tout, c’est d’y penser à temps.
save: [Enregistre|Enregistrez] ce post pour ne pas l’oublier.
share: [Partage|Partagez] l’info autour de [toi|vous].`),

  caseStudy: parseCategory(`
hook: Voilà ce qui a marché
hook: Un exemple concret
hook: Le résultat parle de lui-même
hook: Ce qui a fait la différence
hook: Retour sur un cas réel
hook: Un changement qui a payé
engage: [Tu as|Vous avez] déjà tenté quelque chose de ce genre\u00A0?
soft_sell: Envie d’en parler\u00A0? [Écris|Écrivez]-<moi|nous>.
remark: Il suffit parfois d’un seul changement.
save: [Enregistre|Enregistrez] ce post pour [t’|vous ]en inspirer.
share: [Envoie|Envoyez] ce post à quelqu’un à qui ça peut servir.
share: Un partage, ça <m’|nous >aide beaucoup.`),

  poll: parseCategory(`
hook: Petit sondage
hook: À [toi|vous] de trancher
hook: <J’ai|On a> besoin de [ton|votre] avis
hook: On passe au vote
hook: [Ton|Votre] avis compte
hook: Il va falloir se décider
engage: [Dis|Dites]-le-<moi|nous> en commentaire.
remark: [Dis|Dites]-le-<moi|nous> en commentaire.
remark: Chaque voix compte.
save: [Enregistre|Enregistrez] ce post pour revenir voir les réponses.
share: [Partage|Partagez] ce post pour faire voter [tes|vos] proches.
share: [Partage|Partagez] le sondage autour de [toi|vous].`),

  adviceRequest: parseCategory(`
hook: <J’ai|On a> besoin de [tes|vos] lumières
hook: [Tu peux|Vous pouvez] sûrement <m’|nous >aider
hook: Un coup de main ne serait pas de refus
hook: <Je fais|On fait> appel à [toi|vous]
hook: Toutes les idées sont bonnes à prendre
engage: [Dis|Dites]-<moi|nous> tout en commentaire.
remark: Merci d’avance pour [tes|vos] suggestions.
save: [Enregistre|Enregistrez] ce post pour retrouver les réponses.
share: [Envoie|Envoyez] ce post à quelqu’un qui aurait une idée.
share: Merci de partager autour de [toi|vous].`),

  question: parseCategory(`
hook: Simple curiosité
hook: Parlons un peu de [toi|vous]
hook: <J’aimerais|On aimerait> bien savoir
hook: ~Allez, entre nous
engage: [Dis|Dites]-<moi|nous> tout en commentaire.
remark: [Dis|Dites]-<moi|nous> tout en commentaire.
remark: Hâte de [te|vous] lire.
save: [Enregistre|Enregistrez] ce post pour revenir lire les réponses.
share: [Envoie|Envoyez] ce post à un proche pour comparer les réponses.
share: [Partage|Partagez] la question autour de [toi|vous].`),

  quiz: parseCategory(`
hook: Petite devinette
hook: Qui trouvera la réponse\u00A0?
hook: À [toi|vous] de jouer
hook: C’est l’heure du quiz
hook: ~Interdit de tricher
engage: <J’attends|On attend> [tes|vos] propositions en commentaire.
remark: <J’attends|On attend> [tes|vos] propositions en commentaire.
remark: Les paris sont ouverts.
save: [Enregistre|Enregistrez] ce post pour revenir voir la réponse.
share: [Partage|Partagez] ce post pour mettre [tes|vos] proches au défi.
share: [Partage|Partagez] pour défier [tes|vos] proches.`),

  openTopic: parseCategory(`
hook: On en parle\u00A0?
hook: Des questions\u00A0?
hook: Faisons le point
hook: Et si on en parlait\u00A0?
hook: Un sujet qui mérite qu’on s’y arrête
hook: Place à [tes|vos] questions
hook: [Tu te poses|Vous vous posez] la question\u00A0?
hook: Ce sujet [t’|vous ]intéresse\u00A0?
hook: On ouvre la discussion
hook: Qu’[aimerais-tu|aimeriez-vous] savoir\u00A0?
hook: Un sujet à creuser ensemble
hook: <Je réponds|On répond> à [tes|vos] questions
hook: Ça [t’|vous ]intrigue\u00A0?
hook: Prenons le temps d’en parler
hook: On fait le point ensemble\u00A0?
remark: [Pose|Posez] [tes|vos] questions sur le sujet en commentaire, <j’y répondrai|on y répondra>.
remark: Une question sur le sujet\u00A0? <J’y réponds|On y répond> avec plaisir.
save: [Enregistre|Enregistrez] ce post pour retrouver les réponses.
share: [Envoie|Envoyez] ce post à quelqu’un que le sujet intéresse.
share: Un partage, ça <m’|nous >aide beaucoup.`),

  topic: parseCategory(`
hook: Ça méritait bien un post
hook: Petit coup de projecteur
engage: Ça [te|vous] parle\u00A0? [Dis|Dites]-<moi|nous> tout en commentaire.
soft_sell: Pour en savoir plus, un petit message suffit.
teach: Qu’[aimerais-tu|aimeriez-vous] savoir sur le sujet\u00A0? <Je réponds|On répond> en commentaire.
remark: Parfois, pas besoin d’en dire plus.
save: [Enregistre|Enregistrez] ce post pour le retrouver facilement.
share: [Envoie|Envoyez] ce post à quelqu’un à qui ça plairait.
share: [Partage|Partagez] si ça [te|vous] plaît.`),

  thought: parseCategory(`
hook: <J’avais|On avait> envie d’en parler
hook: En toute franchise
hook: Voilà comment <je vois|on voit> les choses
hook: Soyons honnêtes
hook: Ça <me|nous> trotte dans la tête
hook: Ça n’engage que <moi|nous>
hook: Parlons-en
hook: Matière à réflexion
hook: Ça mérite d’être dit
hook: Sans langue de bois
hook: Le fond de <ma|notre> pensée
hook: Entre nous
engage: Et [toi|vous], qu’en [penses-tu|pensez-vous]\u00A0?
remark: C’est en tout cas <mon|notre> ressenti.
save: [Enregistre|Enregistrez] ce post s’il [te|vous] parle.
share: [Partage|Partagez] si ça [te|vous] parle.`),

  advice: parseCategory(`
hook: Ça peut servir
hook: Tout est dans les détails
hook: En quelques mots
hook: On en apprend tous les jours
hook: Parlons concret
hook: Bon à savoir
hook: Ce que l’expérience <m’|nous >apprend
hook: Regardons ça de plus près
hook: Droit au but
hook: À garder dans un coin de la tête
hook: Prenons les choses dans l’ordre
hook: Un point qui a son importance
engage: Qu’en [penses-tu|pensez-vous]\u00A0?
remark: Une question\u00A0? <J’y réponds|On y répond> avec plaisir.
save: [Enregistre|Enregistrez] ce post pour y revenir.
share: [Envoie|Envoyez] ce post à quelqu’un que le sujet intéresse.
share: [Partage|Partagez] si ça peut servir.`),

  request: parseCategory(`
hook: Petite question
hook: À [toi|vous] la parole
hook: <J’ai|On a> une question pour [toi|vous]
hook: [Ton|Votre] avis <m’|nous >intéresse
hook: Simple curiosité
hook: À [ton|votre] tour
hook: <Je [t’|vous ]écoute|On [t’|vous ]écoute>
hook: Une question en passant
hook: Qui se lance en premier\u00A0?
hook: La question est posée
hook: On en discute\u00A0?
hook: <Je me pose|On se pose> une question
engage: [Dis|Dites]-<moi|nous> tout en commentaire.
remark: [Dis|Dites]-<moi|nous> tout en commentaire.
remark: Hâte de [te|vous] lire.
save: [Enregistre|Enregistrez] ce post pour revenir lire les réponses.
share: [Partage|Partagez] la question autour de [toi|vous].`),

  everyday: parseCategory(`
hook: Entre nous
hook: <J’avais|On avait> envie de [t’|vous ]en parler
hook: Le sujet du moment
hook: Un petit bout de <mon|notre> univers
hook: Parlons-en
hook: Ça pourrait [t’|vous ]intéresser
hook: Les dernières nouvelles d’ici
hook: Voilà ce <que j’ai|qu’on a> en tête
hook: Quoi de neuf par ici\u00A0?
hook: <Je [te|vous] dis|On [te|vous] dit> tout
hook: Droit au but
hook: Pendant ce temps, par ici
engage: <Je [te|vous] lis|On [te|vous] lit> en commentaire.
remark: Voilà, [tu sais|vous savez] tout.
save: [Enregistre|Enregistrez] ce post pour le retrouver facilement.
share: [Envoie|Envoyez] ce post à quelqu’un à qui ça parlera.
share: Un partage, ça <m’|nous >aide beaucoup.`),

  any: parseCategory(`
hook: <Je voulais|Nous voulions> [t’|vous ]en parler
hook: <Je tenais|Nous tenions> à [te|vous] le dire
hook: À [toi|vous] qui <me|nous> [suis|suivez]
hook: <J’ai|Nous avons> quelque chose à [te|vous] dire
hook: Quelques mots pour [toi|vous]
hook: À celles et ceux qui <me|nous> lisent
hook: En toute simplicité
hook: Avec <mes|nos> mots
hook: Entre nous
hook: <Je voulais|Nous voulions> l’écrire ici
hook: Des nouvelles de <mon|notre> côté
hook: Voilà ce qui se passe
remark: <Je tenais|Nous tenions> à [te|vous] le faire savoir.
share: Merci pour [tes|vos] mots et [tes|vos] partages.`),
};
