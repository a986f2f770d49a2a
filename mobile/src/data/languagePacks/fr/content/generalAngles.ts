import { parseAngles } from '../../parseAngles';

export const generalAngles = parseAngles(`
engage
Qu’est-ce qui [t’amène|vous amène] par ici ?
Le bouche-à-oreille, une recherche ou le pur hasard ? <J’aimerais|Nous aimerions> beaucoup le savoir.
Si c’est grâce à quelqu’un, cette personne mérite un merci.

engage
La question qu’on n’ose pas poser
[Qu’as-tu|Qu’avez-vous] toujours voulu savoir sur <mon|notre> activité ?
D’autres se demandent sûrement la même chose.

engage
Les coulisses ou le résultat ?
[Aimes-tu|Aimez-vous] suivre chaque étape, ou découvrir directement la fin ?
La réponse <m’aidera|nous aidera> à choisir quoi montrer.

engage
Avis de recherche : bonnes nouvelles
Qu’est-ce qui s’est bien passé pour [toi|vous] ces derniers jours, même un tout petit rien ?
Ce coup de fil enfin passé compte aussi.

engage
Le métier dont on rêvait à huit ans
Quel était le [tien|vôtre], et qu’en reste-t-il dans [tes|vos] journées ?
Les virages imprévus font souvent les meilleures histoires.

engage
Aujourd’hui, la journée compte 25 heures
Interdit de travailler ou de faire le ménage pendant l’heure en plus. [Tu en fais|Vous en faites] quoi ?
La sieste est une réponse valable.

engage
Un conseil qui a vraiment servi
Lequel [suis-tu|suivez-vous] encore des années après, et de qui venait-il ?
Les dictons de famille sont admis.

engage
En musique ou en silence ?
Quand une tâche demande toute [ton|votre] attention, qu’entend-on autour de [toi|vous] ?
Les recommandations sont les bienvenues.

engage
Faisons l’appel
De quelle ville ou de quel village <me|nous> [lis-tu|lisez-vous] ?
[Ajoute|Ajoutez] une expression qu’on ne comprend que là-bas.

engage
Ce qui met en confiance
Pour choisir un professionnel, [te fies-tu|vous fiez-vous] aux avis, à son travail ou au premier contact ?
Un tout petit détail fait parfois pencher la balance.

engage
Une demi-heure d’exposé, sans notes
Sur quel sujet [pourrais-tu|pourriez-vous] tenir sans rien préparer ?
Plus c’est inattendu, plus on a envie d’écouter.

engage
Carnet, téléphone ou tout dans la tête ?
On gère les choses à faire comme on peut. Quelle est [ta|votre] méthode ?
Noter une tâche déjà faite pour le plaisir de la rayer est autorisé.

teach
Pour obtenir une réponse utile du premier coup
Dans une demande, [précise|précisez] ce qu’il [te|vous] faut, pour quel usage et pour quand.
Ces quelques lignes épargnent des jours d’allers-retours.

teach
Un bon avis raconte un détail
« Parfait » fait plaisir, mais dire ce qu’on cherchait et comment ça s’est passé aide les autres.
Deux phrases suffisent.

teach
Deux prix se comparent à contenu égal
Avant de trancher, [regarde|regardez] ce que chacun comprend, dans quel délai et ce qui reste en supplément.
L’écart se cache souvent dans ce qui n’est pas écrit.

teach
Un exemple vaut dix adjectifs
« Simple » ne veut pas dire la même chose pour tout le monde. Une photo ou un lien évite les malentendus.
Montrer ce qui ne plaît pas aide tout autant.

teach
Une date importante se prépare à rebours
On part du jour J, on retire la durée de chaque étape et on garde une marge pour l’imprévu.
Ce qui dépend d’autres personnes passe en premier.

teach
La question à poser aux gens du métier
« Quelle est l’erreur la plus fréquente au début ? » La réponse résume des années en une minute.
Et presque tout le monde adore y répondre.

teach
Pour apprendre, mieux vaut peu et souvent
Un quart d’heure plusieurs fois par semaine rapporte en général plus qu’un rare après-midi entier.
[Garde ton|Gardez votre] premier essai : il mesurera le chemin parcouru.

teach
Les avis nuancés sont les plus instructifs
Ceux à trois ou quatre étoiles détaillent souvent calmement le bon et le moins bon.
[Regarde|Regardez] surtout les plus récents et ce qui revient.

teach
Ce qui est convenu gagne à être écrit
Après un accord de vive voix, un court message avec le quoi et le quand évite deux versions.
Cela prend une minute et rassure tout le monde.

story
Ce qui paraît facile a pris du temps
Derrière un geste sûr et rapide, il y a beaucoup d’essais lents et maladroits.
La pratique a cette manie d’effacer ses propres traces.

story
Tout le monde a débuté un jour
Même les plus chevronnés ont connu un premier matin et une question qu’ils n’osaient pas poser.
S’en souvenir aide à mieux expliquer.

story
Le détail que presque personne ne verra
On pourrait le laisser tel quel. Mais quand on l’a fait soi-même, on sait qu’il est là.
L’amour du travail bien fait loge dans cette dernière vérification.

story
La plupart des journées ne se photographient pas
On prépare, on range, on répond, on corrige, et on recommence.
Tout ce qui mérite ensuite d’être montré vient de là.

story
Un merci peut sauver une semaine
Il s’écrit en dix secondes, et la personne qui le reçoit le relit plusieurs fois.
À celles et ceux qui prennent ce temps : cela compte énormément.

story
Les idées ignorent les horaires
Elles se cachent tout l’après-midi et surgissent sous la douche ou au moment de dormir.
Aller faire un tour est parfois le chemin le plus court.

story
Certaines leçons passent par une erreur
On peut les lire cent fois, elles ne rentrent que le jour où il faut tout refaire.
Avec le temps, cette collection s’appelle l’expérience.

story
« Attends, je connais quelqu’un »
Bien des projets vivent grâce à cette phrase, lancée entre le fromage et le dessert.
Recommander, c’est prêter sa parole, et cela mérite qu’on en prenne soin.

soft_sell
Une question n’engage à rien
Si quelque chose [t’intéresse|vous intéresse] ici, [écris|écrivez]-<moi|nous> et parlons-en.
Un simple bonjour suffit pour commencer.

soft_sell
Les idées encore floues sont les bienvenues
Inutile d’avoir tout décidé pour envoyer un message. [Dis|Dites]-<moi|nous> où [tu en es|vous en êtes].
Le reste se précise souvent en discutant.

soft_sell
Est-ce la bonne porte ?
[Explique|Expliquez]-<moi|nous> [ton|votre] besoin : <je|nous> [te|vous] <dirai|dirons> franchement si <je peux|nous pouvons> aider.
Un message suffit pour en avoir le cœur net.

soft_sell
Un mot pour celles et ceux qui lisent en silence
Merci d’être là. Le jour où [tu voudras|vous voudrez] en savoir plus, il suffira de <m’écrire|nous écrire>.
Rien ne presse.

soft_sell
Tout ne tient pas dans une publication
S’il [te|vous] manque un détail sur ce que <je fais|nous faisons>, [demande|demandez] sans hésiter.
C’est un sujet dont <je parle|nous parlons> toujours volontiers.

soft_sell
Un projet pour les mois qui viennent ?
Si <je peux|nous pouvons> y contribuer, c’est le bon moment pour en discuter.
En s’y prenant tôt, on a toujours plus de choix.

soft_sell
Ce message toujours remis à demain
Si [tu comptais|vous comptiez] <m’écrire|nous écrire>, voici un petit rappel amical.
Deux lignes font déjà un bon début.
`);
