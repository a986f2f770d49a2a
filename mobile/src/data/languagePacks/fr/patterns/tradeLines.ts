import { parseTradeLines } from '../../parseSubjects';

export const tradeLines = parseTradeLines(`
# | ongl*, ongulaire, nail*
Côté ongles : plutôt discret ou audacieux ?
De jolies mains, ça fait du bien au moral.
Tout se joue au millimètre.
Des gants pour le ménage, et la manucure dit merci.

# | barbier*, barber*
[Ton|Votre] dernier passage chez le barbier, c’était quand ?
On s’installe, et on se laisse faire.
Tout se joue dans les finitions.
Une photo aide à expliquer le résultat voulu.

# | tatou*, tattoo*
Quel serait [ton|votre] prochain tatouage ?
De quoi donner envie de passer sous l’aiguille.
Chaque projet a son histoire.
Avant une séance, on dort bien et on mange un vrai repas.

# | massage*, masseu*, hammam, sophro*, naturo*
Qu’est-ce qui [t’|vous ]aide à décompresser ?
Prendre du temps pour soi, ce n’est pas un luxe.
On oublie si vite de s’écouter.
Une pause notée dans l’agenda se respecte mieux.

# | kine*, osteo*, pilates
Qu’[aimerais-tu|aimeriez-vous] savoir sur le sujet ?
Chaque corps mérite qu’on l’écoute.
Il n’y a pas deux corps pareils.
Une douleur qui dure mérite un avis professionnel.

# | psy*, therapeute, hypno*
Ce sujet est-il assez abordé, selon [toi|vous] ?
En parler, c’est déjà un premier pas.
Chacun avance à son rythme.
Inutile d’attendre d’aller mal pour en parler.

# | fleur*
Quelle est [ta|votre] fleur préférée ?
Pas besoin d’occasion pour des fleurs.
Chaque saison apporte ses couleurs.
Un bouquet tient mieux loin des radiateurs.

# | vin, vins, cavist*, vigne*, viticult*
Quel vin [t’|vous ]a laissé un grand souvenir ?
Le vin, c’est encore mieux quand on le raconte.
Derrière chaque bouteille, il y a une année de travail.
Noter ce qu’on goûte aide à cerner ses préférences.

# | bouche*, charcut*, fromag*, poissonn*, epicerie*, primeur*, traiteur*
Quel produit ne manque jamais à [ta|votre] table ?
Un bon repas commence par de bons produits.
Les bonnes choses, on en parlerait des heures.
Pour bien choisir, rien ne vaut un conseil de vive voix.

# | chocolat*, glacier*, confis*, cake*
Quel est [ton|votre] péché mignon ?
Pas besoin d’occasion pour se faire plaisir.
La gourmandise demande beaucoup de précision.
Pour déguster, on va du plus doux au plus intense.

# | ferme, agricult*, maraich*, apicult*, elevage
Qu’[aimerais-tu|aimeriez-vous] savoir sur le métier ?
Rien de tel que de savoir d’où vient ce qu’on mange.
Ici, c’est la nature qui donne le rythme.
Pour connaître un produit, on interroge son producteur.

# | plomb*, chauffag*, electrici*, serrur*, ramon*
[Tu as|Vous avez] une question sur le sujet ?
Une installation fiable, c’est un souci de moins.
Il n’y a pas deux interventions pareilles.
Un entretien régulier évite bien des urgences.

# | menuis*, ebenist*, charpent*, tapissi*
Que [ferais-tu|feriez-vous] faire sur mesure ?
Le travail bien fait, on en profite des années.
Tout se joue dans les ajustements.
On mesure deux fois, on ne coupe qu’une fois.

# | macon*, couvreu*, carrel*, plaquiste, batiment, renov*
Quels travaux [as-tu|avez-vous] en tête ?
Tout chantier commence par une discussion.
Chaque chantier a ses surprises.
Un devis se compare ligne par ligne.

# | garag*, mecani*, carross*, automobile
[Tu as|Vous avez] une question sur le sujet ?
Rien de tel que de rouler l’esprit tranquille.
Chaque véhicule a son histoire.
Un bruit inhabituel se fait vérifier sans attendre.

# | velo*, cyclis*, vtt
Quelle est [ta|votre] plus belle sortie à vélo ?
De quoi donner envie de se mettre en selle.
En selle, on voit tout autrement.
Avant de partir, on vérifie les pneus et les freins.

# | musi*, chant, chorale, guitar*, piano, dj
Quel morceau [écoutes-tu|écoutez-vous] en boucle ?
La musique, c’est encore mieux à plusieurs.
En musique, on n’a jamais fini d’apprendre.
Réécouter un morceau au casque révèle mille détails.

# | danse*
Quelle chanson [te|vous] fait toujours danser ?
Il n’y a pas d’âge pour danser.
La musique démarre, et on oublie le reste.
Un mouvement s’apprend d’abord au ralenti.

# | soutien scolaire, maths, anglais, langues, formateur, formatrice
Qu’[aimerais-tu|aimeriez-vous] enfin maîtriser ?
Il suffit parfois d’une autre explication.
Rien ne vaut le moment du déclic.
Un peu chaque jour vaut mieux que tout la veille.

# | compta*, avocat*, notaire*, courtier*, assurance*
Quelle question [te poses-tu|vous posez-vous] sur le sujet ?
On décide mieux quand on y voit clair.
Derrière chaque dossier, il y a une histoire.
Mieux vaut poser ses questions avant de signer.

# | gite*, hotel*, chambres d hotes, maison d hotes
En séjour : plutôt repos ou découvertes ?
Il ne reste qu’à poser ses valises.
Recevoir, c’est une affaire de petits détails.
Pour les bonnes adresses, on demande à ses hôtes.

# | foot*, rugby, tennis, judo, boxe, escalade, natation
Comment [as-tu|avez-vous] commencé ?
Le mieux, c’est encore de venir essayer.
On vient pour le sport, on reste pour l’ambiance.
L’échauffement fait partie de la séance.

# | brocant*, antiqu*, ressourcerie
Quelle est [ta|votre] plus belle trouvaille ?
Les objets méritent une seconde vie.
Chaque objet arrive avec son histoire.
Pour chiner, on garde un mètre dans sa poche.

# | coach business, coach carriere, coach de vie
Quel est [ton|votre] objectif du moment ?
Un regard extérieur aide à y voir clair.
Tout commence souvent par une bonne question.
Un grand objectif se découpe en petites étapes.

# | informati*, developpeu*
L’informatique : amie ou ennemie ?
La technique est là pour simplifier la vie.
Tout tient souvent à un petit détail.
Avant tout changement, on fait une sauvegarde.

# bakery | boulang*, patiss*
Devant la vitrine, qu’est-ce qui [te|vous] fait craquer ?
Il y a toujours une bonne raison de se régaler.
L’odeur qui sort du four, on ne s’en lasse jamais.
Pour une grande tablée, mieux vaut s’y prendre à l’avance.

# cafe | salon de the
À quoi ressemble [ta|votre] pause idéale ?
Une bonne raison de s’accorder une pause.
Les petites pauses font souvent les bonnes journées.
Changer de commande réserve parfois de belles surprises.

# restaurant | pizz*, creperie, food truck
À quoi ressemble [ton|votre] repas idéal ?
Il ne reste plus qu’à passer à table.
Les meilleurs moments se passent souvent à table.
Une allergie se signale toujours avant de commander.

# cooking |
Quel est [ton|votre] petit secret maison ?
De quoi donner envie de passer en cuisine.
En cuisine, le plaisir commence bien avant le repas.
Tout sortir avant de commencer évite bien des oublis.

# fitness |
Et [toi|vous], où en [es-tu|êtes-vous] de ce côté-là ?
Pas besoin d’être en forme pour commencer.
Les progrès se construisent séance après séance.
La régularité compte plus que l’intensité.

# yoga |
Quelle place ça prend dans [ta|votre] pratique ?
Un moment pour soi, sans rien à prouver.
Sur le tapis, chaque jour est différent.
Si le souffle se bloque, c’est qu’on force trop.

# beauty |
Quelle est [ton|votre] expérience sur le sujet ?
Une bonne raison de prendre du temps pour soi.
Prendre soin de soi, ça change une journée.
Un nouveau produit se teste d’abord sur une petite zone.

# hair |
Quelle est [ton|votre] expérience sur le sujet ?
Se sentir bien dans ses cheveux, ça change tout.
Il n’y a pas deux chevelures pareilles.
Mieux vaut toujours partir de sa nature de cheveux.

# fashion |
Quelle place ça prend dans [ta|votre] façon de [t’|vous ]habiller ?
De quoi renouveler un peu sa garde-robe.
Le style tient souvent à un détail.
Avant d’acheter une pièce, on l’imagine dans trois tenues.

# handmade | bijou*, bougie*, savon*, coutur*
Quelle étape [aimerais-tu|aimeriez-vous] voir de plus près ?
Le fait main a toujours un petit truc en plus.
Créer de ses mains prend du temps, et c’est tout le charme.
Le travail fait main se reconnaît aux finitions.

# art | sculpt*
Qu’est-ce que ça [t’|vous ]évoque ?
Un peu d’art fait du bien au quotidien.
Créer, c’est d’abord prendre le temps de regarder.
Une œuvre se regarde de loin, puis de tout près.

# photography |
Qu’est-ce qui [te|vous] touche dans une image ?
Les moments passent, les images restent.
La photo, c’est d’abord une histoire de lumière.
Avant de déclencher, on regarde d’où vient la lumière.

# interior |
Et chez [toi|vous], ça donnerait quoi ?
Il suffit parfois de peu pour se sentir mieux chez soi.
Ce sont les détails qui font un intérieur.
Couleurs et matières se choisissent à la lumière de la pièce.

# plants |
Et chez [toi|vous], ça donne quoi ?
Il y a toujours de la place pour un peu de vert.
Les plantes nous apprennent la patience.
Un coup d’œil aux feuilles et à la terre chaque semaine aide à agir à temps.

# pets | chien*, canin*, felin*
Et chez [toi|vous], ça se passe comment ?
Nos compagnons méritent bien toute cette attention.
Avec les animaux, aucune journée ne se ressemble.
Observer son animal reste la meilleure façon de le comprendre.

# parenting | creche, nounou
Et chez [toi|vous], ça se passe comment ?
Chaque famille trouve sa façon de faire.
Avec les enfants, on en apprend tous les jours.
Inutile de comparer : chaque enfant a son rythme.

# travel |
[Tu as|Vous avez] une anecdote à ce sujet ?
De quoi donner envie de boucler sa valise.
En voyage, les meilleurs souvenirs sont rarement prévus.
Un bon programme laisse de la place à l’imprévu.

# realEstate |
Qu’[aimerais-tu|aimeriez-vous] savoir sur le sujet ?
Tout projet immobilier commence par une discussion.
Derrière chaque adresse, il y a un projet de vie.
En immobilier, on lit tout avant de signer.

# marketing | graphis*
Quelle place a ce sujet dans [ton|votre] activité ?
Un bon projet mérite d’être vu.
En communication, le plus dur est de faire simple.
Avant de choisir un outil, on précise à qui on parle.

# books |
Quelle est [ton|votre] expérience sur le sujet ?
Il reste toujours de la place dans une pile à lire.
Chacun vit la lecture à sa façon.
En lecture, il n’y a pas de règle : à chacun son rythme.`);
