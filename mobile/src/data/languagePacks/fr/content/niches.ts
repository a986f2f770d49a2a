import type { NicheContent } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';
import { splitList } from '../../splitList';

export const niches: NicheContent['niches'] = {
  bakery: {
    name: 'Boulangerie-pâtisserie',
    synonyms: splitList(`
boulangerie, boulanger, boulangère, pâtisserie, pâtissier, pâtissière, boulangerie-pâtisserie,
artisan boulanger, artisan pâtissier, fournil, pain, pain au levain, viennoiserie, viennoiseries,
biscuiterie, bakery`),
    topics: splitList(`
pain, baguette, croissants, brioche, tarte, viennoiseries, pâte, fournée, gâteau, vitrine`),
    hashtags: {
      large: ['boulangerie', 'patisserie', 'metiersdebouche', 'savoirfaire', 'artisan'],
      medium: [
        'boulangeriepatisserie',
        'artisanboulanger',
        'fournil',
        'boulangerieartisanale',
        'patisserieartisanale',
      ],
      small: ['viedeboulanger', 'passionboulangerie', 'aufournil', 'metierpassion', 'artisanlocal'],
    },
    angles: parseAngles(`
teach: pain, conservation
Le pain n’a rien à faire au frigo
Le froid le fait rassir plus vite. Il se garde mieux dans un torchon, à température ambiante.
S’il en reste trop, [congèle-le|congelez-le] en tranches : elles passent directement au grille-pain.

teach: baguette, pain, croûte
La baguette d’hier a droit à une seconde chance
Un peu d’eau sur la croûte, cinq minutes au four à 180 °C, et elle croustille de nouveau.
Si elle est vraiment trop dure, le pain perdu l’attend.

teach: croissants, viennoiseries, feuilletage
Un bon croissant se juge de l’intérieur
Coupé en deux, il montre des alvéoles régulières : le beurre est resté en couches bien distinctes.
Les miettes sur le pull sont l’autre bon signe.

teach: tarte, pâte
Pourquoi la pâte à tarte se rétracte
Trop travaillée ou étirée dans le moule, elle se resserre au four. Une heure au froid la détend.
[Fais-la|Faites-la] descendre jusque dans les angles sans tirer dessus.

teach: brioche, beurre, pétrissage
Dans une brioche, le beurre arrive en dernier
On pétrit d’abord jusqu’à obtenir une pâte élastique, puis on l’ajoute petit à petit.
Une nuit au frais développe le goût et facilite le façonnage.

engage: pain au chocolat, viennoiseries
Pain au chocolat ou chocolatine ?
Le débat ne sera pas tranché aujourd’hui, mais comptons les voix. On dit quoi chez [toi|vous] ?
Les adeptes du petit pain et de la couque ont aussi la parole.

engage: baguette, croûton
Le croûton arrive-t-il jusqu’à la maison ?
Baguette tiède sous le bras, cinq minutes de marche : [tu résistes|vous résistez] ou pas ?
Personne ici ne jettera la première miette.

engage: gâteau, vitrine, éclair
Le gâteau du dimanche
Éclair, flan, millefeuille ou paris-brest : lequel [montrais-tu|montriez-vous] du doigt, enfant ?
Il y a fort à parier que le choix n’a pas changé.

story: pâte, fournée, fermentation
La pâte ne regarde pas l’heure
Elle file quand il fait chaud et traîne quand il fait froid. La recette guide, la main décide.
Puis le four s’ouvre, et l’odeur fait oublier l’attente.

soft_sell: fête, gâteau
Une tablée à régaler bientôt ?
[Dis|Dites]-<moi|nous> l’occasion et le nombre de convives, et on cherche ensemble ce qui ferait plaisir.
Une simple envie compte aussi comme une occasion.
`),
  },
  cafe: {
    name: 'Café et coffee shop',
    synonyms: splitList(`
café, coffee shop, coffee, barista, café de spécialité, torréfacteur, torréfactrice, torréfaction,
brûlerie, bar à café, café de quartier, comptoir à café, café à emporter, espresso bar,
artisan torréfacteur, cafétéria`),
    topics: splitList(`
café, espresso, cappuccino, latte art, café filtre, grains de café, petit déjeuner, café glacé,
comptoir, terrasse`),
    hashtags: {
      large: ['cafe', 'coffeeshop', 'barista', 'commercedeproximite', 'commercelocal'],
      medium: ['instantcafe', 'boncafe', 'coffeeshopfrance', 'petitcafe', 'momentcafe'],
      small: ['amateurdecafe', 'passioncafe', 'culturecafe', 'viedebarista', 'amoureuxducafe'],
    },
    angles: parseAngles(`
teach: café, mouture, espresso
Café trop acide ou trop amer ?
S’il est acide et clairet, il faut moudre plus fin. S’il est amer et râpeux, plus gros.
Un seul réglage à la fois permet de savoir ce qui a marché.

teach: grains de café, mouture, arômes
Les arômes s’envolent dès la mouture
En grains, le café tient bien plus longtemps. L’idéal est de moudre juste avant de le préparer.
Le reste attend dans une boîte hermétique, à l’abri de la lumière.

teach: café filtre, dosage, café
Le bon dosage pour un café filtre
Avec 15 grammes de café pour 250 ml d’eau, on obtient une tasse équilibrée.
[Ajuste|Ajustez] ensuite gramme par gramme, selon [ton|votre] goût.

teach: cappuccino, lait, latte art
Le lait d’un cappuccino ne doit pas bouillir
Entre 55 et 65 °C, il reste doux et soyeux. Au-delà, il prend un goût de cuit.
Sans thermomètre, on s’arrête quand le pichet devient trop chaud pour la paume.

teach: café glacé, glaçons
Un café glacé qui garde son goût
[Congèle|Congelez] un reste de café en glaçons : en fondant, ils ne dilueront rien.
La dernière gorgée vaudra la première.

engage: café, espresso
Serré, allongé, noisette ou crème ?
Quelle commande [pourrais-tu|pourriez-vous] passer les yeux encore fermés ?
Les consignes en trois phrases sont acceptées.

engage: comptoir, terrasse
Comptoir, banquette ou terrasse ?
Toutes les places sont libres et rien ne presse. Où [t’installes-tu|vous installez-vous] ?
Regarder passer les gens est une activité à part entière.

engage: petit déjeuner, tartine
Tremper sa tartine dans le café
Petit bonheur du matin ou faute impardonnable ? <J’attends|Nous attendons> [ton|votre] verdict.
Le croissant a aussi ses adeptes.

story: café, tasse
« On prend un café ? » veut dire tant de choses
Parfois c’est une grande nouvelle, parfois des excuses, parfois juste l’envie de se voir.
Les meilleures conversations sont celles qui laissent refroidir la tasse.

soft_sell: café, dégustation
Envie de changer de café ?
[Dis|Dites]-<moi|nous> si [tu l’aimes|vous l’aimez] doux, corsé ou fruité, et on trouve quoi goûter.
Aucun vocabulaire italien n’est exigé.
`),
  },
  restaurant: {
    name: 'Restaurant',
    synonyms: splitList(`
restaurant, resto, restaurateur, restauratrice, bistrot, bistro, bistronomie, auberge,
table d'hôtes, bouchon lyonnais, restaurant gastronomique, restaurant traditionnel, bar-restaurant,
trattoria, estaminet, guinguette`),
    topics: splitList(`
plat du jour, entrée, dessert, poisson, viande, ardoise, salle, brigade, dressage, fromages`),
    hashtags: {
      large: ['restaurant', 'resto', 'metiersdebouche', 'restauration', 'restaurateur'],
      medium: ['bonnetable', 'restaurants', 'bonneadresse', 'aurestaurant', 'instaresto'],
      small: [
        'sortieresto',
        'plaisirsdelatable',
        'passionrestauration',
        'adressegourmande',
        'viederestaurant',
      ],
    },
    angles: parseAngles(`
teach: viande, cuisson
La viande aussi a besoin de repos
Quelques minutes d’attente avant de la trancher l’aident à garder son jus.
On coupe ensuite en travers des fibres, pour des bouchées plus tendres.

teach: fromages, plateau
Dans quel ordre goûter les fromages ?
Du plus doux au plus puissant : le chèvre frais ouvre la marche et le bleu la ferme.
Sortis du froid une bonne demi-heure avant, ils ont bien plus à dire.

teach: assiette, dressage, sauce
Pourquoi l’assiette arrive chaude
Une assiette froide fige la sauce et refroidit le plat avant la première bouchée.
À la maison, quelques minutes dans un four à 60 °C suffisent.

teach: poisson, cuisson
Ce qui rend la peau du poisson croustillante
Une peau bien sèche, une poêle chaude et une légère pression pendant les premières secondes.
Ensuite, on n’y touche plus : une fois dorée, elle se décolle toute seule.

teach: carte, ardoise, plat du jour
La question à poser avant d’ouvrir la carte
« Qu’est-ce qui est particulièrement bon aujourd’hui ? » En salle, on sait ce qui vient d’arriver.
C’est souvent le plat qu’on n’aurait pas remarqué.

engage: entrée, dessert, formule
Entrée-plat ou plat-dessert ?
Il faut choisir, on vient prendre la commande. [Tu prends|Vous prenez] quoi ?
Piocher dans l’assiette d’en face reste une stratégie.

engage: carte, plat
La valeur sûre ou la découverte ?
Dans une adresse connue, [reprends-tu|reprenez-vous] toujours le même plat ?
Lire toute la carte pour finir par commander comme d’habitude est un grand classique.

engage: sauce, assiette
Saucer ou ne pas saucer ?
Il reste du jus dans l’assiette et du pain dans la corbeille. Que [fais-tu|faites-vous] ?
En cuisine, une assiette qui revient propre est un compliment.

story: service, salle, brigade
Juste avant le coup de feu
Les tables sont dressées, la mise en place est faite et le silence ne va pas durer.
Le premier bon tombe, et des heures de préparation deviennent le repas de quelqu’un.

soft_sell: table, repas, groupe
« Il faut qu’on se fasse un resto »
Si la phrase traîne depuis des mois, [écris|écrivez]-<moi|nous> avec une date et un nombre de couverts.
Le plus dur sera de mettre le groupe d’accord.
`),
  },
  cooking: {
    name: 'Cuisine et recettes',
    synonyms: splitList(`
cuisine, recettes, cuisine maison, recettes faciles, blog culinaire, blog de cuisine, cuisinier,
cuisinière, chef, cheffe, chef à domicile, cheffe à domicile, cours de cuisine, atelier de cuisine,
cuisine familiale, gastronomie`),
    topics: splitList(`
légumes, pâtes, gratin, salade, soupe, plat mijoté, épices, ingrédients, poulet rôti,
herbes fraîches`),
    hashtags: {
      large: ['cuisinemaison', 'cuisine', 'faitmaison', 'encuisine', 'instacuisine'],
      medium: ['cuisiner', 'jecuisine', 'cuisinepassion', 'passioncuisine', 'gourmandise'],
      small: [
        'cuisineduquotidien',
        'auxfourneaux',
        'plaisirdecuisiner',
        'cuisineralamaison',
        'dansmacuisine',
      ],
    },
    angles: parseAngles(`
teach: soupe, plat mijoté, assaisonnement
Quand il manque quelque chose au plat
Avant de resaler, [essaie|essayez] quelques gouttes de citron ou de vinaigre. L’acidité réveille tout.
On l’ajoute à la fin, hors du feu.

teach: pâtes, sauce
L’eau des pâtes est un ingrédient
Une louche dans la poêle lie la sauce grâce à l’amidon et la rend onctueuse.
[Mets-en|Mettez-en] une tasse de côté avant d’égoutter.

teach: légumes, four
Pour dorer, les légumes ont besoin de place
Entassés, ils cuisent dans leur vapeur. Bien secs et en une seule couche, ils rôtissent.
Un four à 220 °C et un filet d’huile font le reste.

teach: salade, vinaigrette
Une vinaigrette se monte dans l’ordre
Le sel fond d’abord dans le vinaigre, puis vient la moutarde, et l’huile en filet pour finir.
Sur une salade bien essorée, elle accroche à chaque feuille.

teach: herbes fraîches, ingrédients, bouillon
Chaque herbe a son moment
Le thym et le laurier aiment mijoter. Le basilic et la ciboulette arrivent juste avant de servir.
Quant aux tiges de persil, elles parfument très bien un bouillon.

engage: dîner, pâtes
Le dîner des soirs de flemme
Dix minutes, un frigo presque vide et une grosse faim : [tu prépares|vous préparez] quoi ?
Les coquillettes au beurre sont une réponse respectable.

engage: gratin, pommes de terre
Du fromage dans le gratin dauphinois ?
Les puristes disent non, beaucoup de fours disent oui. Et chez [toi|vous] ?
Le débat reste ouvert jusqu’au fond du plat.

engage: recette, plat mijoté
Ce plat que personne ne refait pareil
Quelle recette de famille [essaies-tu|essayez-vous] encore de retrouver ?
Les quantités transmises se résument souvent à « au pif ».

story: oignon, poêle
Tout commence par un oignon dans la poêle
Il n’y a pas encore de plat, et déjà quelqu’un passe la tête pour dire que ça sent bon.
Peu de choses rassemblent une maison aussi vite.

soft_sell: recette, cuisson
Une recette [te|vous] résiste ?
[Raconte|Racontez]-<moi|nous> le plat et l’étape où tout se complique.
Il suffit souvent d’ajuster le feu ou le temps de cuisson.
`),
  },
  fitness: {
    name: 'Fitness',
    synonyms: splitList(`
fitness, salle de sport, coach sportif, coach sportive, coaching sportif, personal trainer,
musculation, muscu, remise en forme, préparateur physique, préparatrice physique,
préparation physique, renforcement musculaire, cross training, entraînement, club de fitness`),
    topics: splitList(`
entraînement, musculation, squats, haltères, échauffement, pompes, cardio, gainage, étirements,
récupération`),
    hashtags: {
      large: ['fitness', 'sport', 'entrainement', 'activitephysique', 'sportif'],
      medium: ['sportfrance', 'remiseenforme', 'fitnessfrance', 'viedesportif', 'sportpourtous'],
      small: [
        'sportauquotidien',
        'bougerplus',
        'communautefitness',
        'passionsport',
        'objectifforme',
      ],
    },
    angles: parseAngles(`
teach: musculation, haltères, progression
Progresser sans charger plus lourd
Une répétition de plus, une descente plus lente ou une meilleure amplitude comptent aussi.
[Note|Notez] chaque séance pour savoir quoi viser à la suivante.

teach: échauffement, entraînement
Un bon échauffement ressemble à l’exercice
Avant une série lourde, [fais|faites] le même mouvement à vide, puis [monte|montez] par paliers.
Le geste est déjà en place quand la vraie série commence.

teach: squats, technique, jambes
Le squat commence par les pieds
Le talon et la base des orteils restent ancrés au sol pendant tout le mouvement.
Les genoux suivent la direction des pointes de pied.

teach: pompes, technique
La première pompe se fait attendre ?
[Pose|Posez] les mains sur un support haut et stable, le corps bien aligné.
Quand dix répétitions passent proprement, on descend le support d’un cran.

teach: gainage, planche
En gainage, la position passe avant le chrono
Vingt secondes fessiers serrés et bassin aligné valent mieux que deux minutes le dos creusé.
Et on continue de respirer du début à la fin.

engage: entraînement, routine
Séance au réveil ou en fin de journée ?
À quelle heure [as-tu|avez-vous] le plus de chances d’enfiler vraiment [tes|vos] baskets ?
« Quand je peux » est une très bonne réponse.

engage: exercice, cardio, burpees
Un exercice disparaît pour toujours
Lequel [rayes-tu|rayez-vous] de tous les programmes du monde ?
Les burpees partent favoris.

engage: musique, séance
Le morceau de la dernière série
Quel titre [te|vous] fait trouver une répétition de plus ?
Les tubes inavouables sont souvent les plus efficaces.

story: régularité, entraînement
La séance que personne n’applaudit
Pas de record, pas de photo, pas très envie. On vient, on fait, on rentre.
L’essentiel des progrès se construit ces jours-là.

soft_sell: objectif, reprise
Pas besoin d’être en forme pour commencer
[Dis|Dites]-<moi|nous> [ton|votre] objectif et le temps dont [tu disposes|vous disposez] chaque semaine.
C’est assez pour imaginer un premier pas réaliste.
`),
  },
  yoga: {
    name: 'Yoga',
    synonyms: splitList(`
yoga, prof de yoga, professeur de yoga, professeure de yoga, enseignant de yoga,
enseignante de yoga, studio de yoga, cours de yoga, école de yoga, hatha yoga, vinyasa, ashtanga,
yin yoga, yogi, yogini, yoga et méditation`),
    topics: splitList(`
postures, respiration, méditation, équilibre, salutation au soleil, savasana, tapis de yoga,
cours de yoga, souplesse, relaxation`),
    hashtags: {
      large: ['yoga', 'yogi', 'yogafrance', 'pratiqueduyoga', 'communauteyoga'],
      medium: ['bienetre', 'coursdeyoga', 'yogapourtous', 'profdeyoga', 'yogini'],
      small: ['yogaauquotidien', 'viedeyogi', 'surmontapis', 'yogaenfrancais', 'passionyoga'],
    },
    angles: parseAngles(`
teach: postures, chien tête en bas
Chien tête en bas : on peut plier les genoux
La priorité est d’allonger le dos. Les talons n’ont pas besoin de toucher le sol.
[Repousse|Repoussez] le tapis avec toute la main et [envoie|envoyez] le bassin vers le haut.

teach: équilibre, drishti, postures
L’équilibre commence par le regard
Avec un point fixe à hauteur des yeux, la posture de l’arbre tangue beaucoup moins.
En yoga, on l’appelle drishti. Un mur à portée de main aide aussi.

teach: brique, souplesse, triangle
La brique rapproche le sol
Sous la main dans le triangle, elle laisse le buste s’ouvrir sans écraser le flanc.
Elle offre trois hauteurs : [commence|commencez] par la plus grande.

teach: respiration, postures
Le souffle indique jusqu’où aller
Si une posture coupe la respiration, on en sort un peu, jusqu’à ce que l’air circule de nouveau.
Cette version plus douce est la bonne pour aujourd’hui.

teach: méditation, coussin
Un coussin change toute l’assise
Quand le bassin est plus haut que les genoux, le dos se tient avec moins d’effort.
On médite aussi très bien sur une chaise, les pieds à plat.

engage: postures, cours de yoga
Cette posture qui dure toujours trop longtemps
Laquelle transforme [tes|vos] cinq respirations en éternité ?
La chaise récolte en général beaucoup de voix.

engage: salutation au soleil, relaxation
Yoga du matin ou yoga du soir ?
Salutations au soleil au réveil ou postures lentes en lumière douce : que [préfères-tu|préférez-vous] ?
La réponse a le droit de changer demain.

engage: savasana, relaxation
Petites confidences de savasana
Esprit tranquille, liste de courses ou vraie sieste ?
On trouve les trois dans chaque cours.

story: tapis de yoga, pratique
La même posture n’est jamais la même
Hier elle venait toute seule, aujourd’hui tout tremble. Un côté cède, l’autre réfléchit.
Dérouler son tapis, c’est aussi prendre de ses propres nouvelles.

soft_sell: souplesse, cours de yoga
« Je ne suis pas assez souple pour le yoga »
Si cette phrase [te|vous] retient, [écris|écrivez]-<moi|nous> et parlons-en.
La pratique s’adapte au point de départ de chaque personne.
`),
  },
  beauty: {
    name: 'Beauté et soins du visage',
    synonyms: splitList(`
beauté, esthétique, esthéticienne, esthéticien, institut de beauté, salon de beauté, cosmétiques,
cosmétique naturelle, soins du visage, soin de la peau, skincare, facialiste, maquillage,
maquilleuse, maquilleur, makeup, conseillère beauté`),
    topics: splitList(`
peau, routine visage, sérum, crème hydratante, maquillage, rouge à lèvres, pinceaux, masque,
soin du visage, teint`),
    hashtags: {
      large: ['soins', 'instabeaute', 'beaute', 'esthetique', 'beauty'],
      medium: ['beauteaddict', 'miseenbeaute', 'momentbeaute', 'prendresoindesoi', 'instantbeaute'],
      small: [
        'metiersdelabeaute',
        'beauteauquotidien',
        'beautefrance',
        'parenthesebeaute',
        'passionbeaute',
      ],
    },
    angles: parseAngles(`
teach: routine visage, sérum, crème hydratante
Dans quel ordre appliquer ses soins ?
Sur peau propre, du plus fluide au plus riche : sérum, crème, puis protection solaire le matin.
Le maquillage vient en dernier, quand tout a pénétré.

teach: maquillage, fond de teint, teint
Quand le fond de teint peluche
Il y a souvent trop de produit dessous, ou trop peu de temps entre deux couches.
[Mets|Mettez] moins de crème, [attends|attendez] une minute et [applique|appliquez] en tapotant.

teach: pinceaux, maquillage
Les pinceaux sèchent à plat
Tête en haut, l’eau descend jusqu’à la colle et les poils finissent par tomber.
Un savon doux et de l’eau tiède suffisent pour les laver.

teach: fond de teint, teint
Une teinte se teste sur la mâchoire
La main a rarement la couleur du visage. Le bon fond de teint se fond entre la joue et le cou.
[Vérifie|Vérifiez] à la lumière du jour après quelques minutes, car il peut foncer.

teach: peau, cosmétiques, sérum
Un seul nouveau soin à la fois
Quand on change tout d’un coup, impossible de savoir ce que la peau apprécie.
[Teste|Testez] sur une petite zone, puis [laisse|laissez] passer deux semaines avant le suivant.

engage: trousse, cosmétiques
Une seule place dans la trousse
Quel produit part avec [toi|vous] sans la moindre hésitation ?
Celui dont on découpe le tube pour le finir est un bon candidat.

engage: rouge à lèvres, maquillage
La bouche ou les yeux ?
Cinq minutes devant le miroir, pas une de plus : sur quoi [mises-tu|misez-vous] ?
Un peu de crème et rien d’autre, c’est aussi un choix.

engage: sourcils, maquillage
La tendance beauté qu’on ne regrette pas
Sourcils ultrafins, gloss collant, fard bleu nacré : laquelle [as-tu|avez-vous] suivie ?
Aucune preuve photo ne sera demandée.

story: soin du visage, masque, peau
Les minutes les plus calmes de la journée
De l’eau tiède, une serviette propre et le téléphone hors de portée, faute de mains libres.
Le meilleur d’un soin tient parfois à ce moment où personne ne demande rien.

soft_sell: routine visage, peau
Tant de flacons, tant de questions
[Dis|Dites]-<moi|nous> ce que [tu utilises|vous utilisez] et le résultat recherché, et on fait le point.
Les questions toutes simples sont les bienvenues.
`),
  },
  hair: {
    name: 'Coiffure',
    synonyms: splitList(`
coiffure, coiffeur, coiffeuse, salon de coiffure, coiffure à domicile, coiffeur à domicile,
coiffeuse à domicile, coloriste, visagiste, cheveux, soins capillaires, balayage, hair stylist,
artisan coiffeur, coiffure mixte, styliste capillaire`),
    topics: splitList(`
coupe, couleur, balayage, boucles, chignon, frange, brushing, tresses, carré, soin des cheveux`),
    hashtags: {
      large: ['coiffure', 'cheveux', 'coiffeur', 'salondecoiffure', 'coiffurefrance'],
      medium: ['beauxcheveux', 'coiffeurs', 'instacoiffure', 'passioncoiffure', 'chevelure'],
      small: ['passioncheveux', 'viedecoiffeur', 'viedesalon', 'universcoiffure', 'metiercoiffure'],
    },
    angles: parseAngles(`
teach: shampoing, soin des cheveux
Shampoing en haut, après-shampoing en bas
Le shampoing se masse sur le cuir chevelu. Le soin, lui, va des longueurs aux pointes.
Les racines gardent leur volume et le reste se démêle sans peine.

teach: lisseur, brushing
Le lisseur attend que les cheveux soient secs
Ce petit grésillement, c’est de l’eau qui bout dans la fibre et la fragilise.
On protège, on sèche entièrement, puis on choisit la plus basse température efficace.

teach: coupe, carré
La photo la plus utile avant une coupe
C’est celle d’une personne dont les cheveux ont la même nature que les [tiens|vôtres].
Une photo de ce que [tu ne veux|vous ne voulez] surtout pas aide tout autant.

teach: boucles, séchage
Les boucles se dessinent sur cheveux mouillés
On applique le produit en pressant les mèches des pointes vers les racines.
Ensuite, on n’y touche plus jusqu’au séchage complet.

teach: couleur, balayage, coloration
L’eau très chaude emporte la couleur
Avec de l’eau tiède et des shampoings plus espacés, les reflets tiennent plus longtemps.
Le soleil et le chlore les ternissent aussi, d’où l’intérêt de se couvrir la tête.

engage: frange, coupe
La frange : oui, non ou plus jamais ?
Presque tout le monde a une histoire avec elle. Comment s’est terminée la [tienne|vôtre] ?
Un point bonus si des ciseaux de cuisine sont impliqués.

engage: couleur, coloration
Une couleur pour une seule journée
Si tout redevenait normal demain matin, laquelle [oserais-tu|oseriez-vous] ?
Cuivré, platine, bleu nuit : tout est permis.

engage: pointes, coupe
Ça mesure combien, « juste les pointes » ?
Un centimètre pour les uns, dix pour les autres. Et pour [toi|vous] ?
C’est l’unité la plus discutée de toute la coiffure.

story: miroir, coupe
Cette seconde devant le miroir
Le peignoir tombe, la tête pivote et la main part toute seule dans les cheveux.
Une coupe réussie se voit jusque dans la démarche.

soft_sell: coupe, couleur
Envie de changer de tête ?
[Envoie|Envoyez]-<moi|nous> une photo de [tes|vos] cheveux et une de l’idée, et on voit ce qui est possible.
Poser la question ne coûte pas un centimètre.
`),
  },
  fashion: {
    name: 'Mode',
    synonyms: splitList(`
mode, vêtements, prêt-à-porter, boutique de vêtements, boutique de mode, marque de vêtements,
mode femme, mode homme, conseil en image, conseillère en image, conseiller en image,
personal shopper, styliste, créatrice de mode, créateur de mode, friperie, blog mode`),
    topics: splitList(`
tenue du jour, robe, chemise, jean, veste, accessoires, chaussures, maille, basiques, essayage`),
    hashtags: {
      large: ['style', 'mode', 'instamode', 'modefrance', 'vetements'],
      medium: ['look', 'ootd', 'pretaporter', 'passionmode', 'garderobe'],
      small: ['styleauquotidien', 'trouversonstyle', 'modeaddict', 'bienshabiller', 'dressing'],
    },
    angles: parseAngles(`
teach: basiques, garde-robe, achats
La question à se poser avant de craquer
Cette pièce va-t-elle avec trois vêtements déjà dans [ton|votre] placard ? Alors elle sortira souvent.
S’il faut acheter autre chose pour la porter, la nuit porte conseil.

teach: essayage, taille, robe
En cabine, il faut aussi s’asseoir
[Marche|Marchez], [assieds-toi|asseyez-vous], [lève|levez] les bras. La bonne taille suit le mouvement.
Le chiffre sur l’étiquette varie d’une marque à l’autre.

teach: maille, pull, laine
La maille se range pliée
Sur un cintre, un pull s’allonge sous son propre poids et ses épaules se déforment.
Après le lavage, il sèche à plat sur une serviette.

teach: veste, blazer, retouches
Une veste se choisit aux épaules
Sur une coupe classique, la couture tombe pile là où l’épaule s’arrête.
Les manches et la taille se retouchent facilement, la carrure beaucoup moins.

teach: jean, lavage
Pour qu’un jean garde sa couleur
On le lave sur l’envers, à froid, et seulement quand il en a vraiment besoin.
Un séchage à l’air libre préserve aussi sa forme.

engage: penderie, garde-robe
La doyenne de la penderie
Quelle pièce [portes-tu|portez-vous] depuis le plus longtemps ?
Les vêtements « empruntés » pour toujours comptent aussi.

engage: couleurs, tenue du jour
Du marine avec du noir ?
Faute de goût pour les uns, comble du chic pour les autres. Quel est [ton|votre] camp ?
Le rose avec le rouge attend son tour.

engage: chaussures, tenue du jour, accessoires
Par quoi commence une tenue ?
[Choisis-tu|Choisissez-vous] les chaussures en premier, ou au dernier moment devant la porte ?
Partir de ce qui est repassé est aussi une méthode.

story: chemise, souvenirs
Les vêtements ont bonne mémoire
La chemise de cet entretien, le manteau de ce voyage, les chaussures qui ont dansé jusqu’au matin.
Voilà pourquoi certains survivent à tous les tris.

soft_sell: tenue, robe
Une invitation et rien à se mettre ?
[Parle|Parlez]-<moi|nous> de l’occasion et de ce que [tu aimes|vous aimez] porter, et on cherche des idées.
Il ne manque parfois qu’une seule pièce.
`),
  },
  handmade: {
    name: 'Artisanat et fait main',
    synonyms: splitList(`
artisanat, fait main, handmade, artisanat d'art, artisan d'art, artisane d'art,
créations artisanales, loisirs créatifs, céramique, céramiste, poterie, crochet, tricot, macramé,
broderie, bijoux faits main, créatrice de bijoux, créateur de bijoux, maroquinerie`),
    topics: splitList(`
création, atelier, matières, outils, fabrication, détails, textures, cadeau, établi, finitions`),
    hashtags: {
      large: ['faitmain', 'artisanat', 'creation', 'handmade', 'artisanal'],
      medium: [
        'creationartisanale',
        'savoirfaire',
        'artisanatdart',
        'faitavecamour',
        'metiersdart',
      ],
      small: [
        'viedatelier',
        'soutenirlartisanat',
        'travaildelamain',
        'coulissesdelatelier',
        'gesteartisanal',
      ],
    },
    angles: parseAngles(`
teach: finitions, détails, création
Une pièce faite main se lit à l’envers
Le dos, le dessous et les jonctions montrent tout le soin mis dans le travail.
La prochaine fois, [pense|pensez] à la retourner.

teach: création, matières, textures
Pourquoi il n’y en a jamais deux pareilles
La matière varie d’un lot à l’autre et la main ne refait jamais exactement le même geste.
Pour des pièces assorties, mieux vaut les choisir en même temps.

teach: échantillon, fabrication, matières
D’abord l’échantillon, ensuite la pièce
Tester une couleur ou une technique sur une chute prend quelques minutes et peut sauver des jours.
Bien étiqueté, chaque essai resservira au projet suivant.

teach: entretien, matières
Le fait main vieillit mieux à l’ombre
Le plein soleil fane bien des couleurs, et l’humidité abîme les fibres, le bois et le métal.
Ce qui ne sert pas se range propre, au sec et sans poids dessus.

teach: dimensions, cadeau
Les photos trompent sur la taille
Avant de choisir une création en ligne, [trace|tracez] ses dimensions sur une feuille.
Posée au bon endroit, elle lève le doute en une seconde.

engage: cadeau, création
Cet objet que quelqu’un a fait pour [toi|vous]
Lequel [gardes-tu|gardez-vous] à cause des mains qui l’ont fabriqué ?
Le collier de nouilles est tout à fait recevable.

engage: savoir-faire, outils
Un savoir-faire appris en une nuit
La terre, le bois, le fil ou le métal : que [voudrais-tu|voudriez-vous] maîtriser au réveil ?
Les outils sont fournis avec le rêve.

engage: projet, matériel, établi
Combien de projets en cours dans les tiroirs ?
Il y en a presque toujours un qui attend sa dernière étape. Quel est le [tien|vôtre] ?
Acheter le matériel sans commencer compte aussi.

story: fabrication, atelier
Les heures qu’on ne voit pas sur la photo
Mesurer, essayer, défaire, recommencer. La pièce terminée ne raconte rien de tout cela.
Mais on le sent dès qu’on la prend en main.

soft_sell: création, matières
Chaque création a plus à raconter
Si l’une d’elles [t’intrigue|vous intrigue], [demande|demandez]-<moi|nous> ses matières ou ses dimensions.
Expliquer comment c’est fait prolonge le plaisir de le faire.
`),
  },
  art: {
    name: 'Art et illustration',
    synonyms: splitList(`
art, artiste, artiste peintre, illustration, illustrateur, illustratrice, dessin, dessinateur,
dessinatrice, plasticien, plasticienne, arts plastiques, aquarelle, aquarelliste,
peinture à l'huile, beaux-arts, cours de dessin, atelier d'artiste`),
    topics: splitList(`
croquis, illustration, toile, aquarelle, pinceaux, palette, portrait, carnet, dessin, œuvre en cours`),
    hashtags: {
      large: ['artiste', 'instaart', 'creation', 'creativite', 'artistique'],
      medium: [
        'artistes',
        'atelierdartiste',
        'artsvisuels',
        'artsplastiques',
        'creationartistique',
      ],
      small: [
        'processuscreatif',
        'viedartiste',
        'soutenirlesartistes',
        'demarcheartistique',
        'universartistique',
      ],
    },
    angles: parseAngles(`
teach: dessin, portrait, proportions
Le miroir repère les erreurs d’un dessin
Face à l’image inversée, le regard redevient neuf et les disproportions ressortent.
Une photo retournée sur le téléphone rend le même service.

teach: contraste, toile, œuvre en cours
L’image manque de relief ?
[Regarde-la|Regardez-la] en noir et blanc. Si tout tire vers le même gris, les valeurs sont trop proches.
Le contraste le plus fort se place là où le regard doit se poser.

teach: couleur, palette, aquarelle
Des ombres colorées, sans toucher au noir
Une pointe de complémentaire rompt un ton sans l’éteindre : du vert dans le rouge, du violet dans le jaune.
Pour un sombre profond, l’outremer et la terre d’ombre brûlée font merveille.

teach: dessin, croquis
Dessiner les vides aide à placer les pleins
L’espace entre un bras et le buste a sa propre forme. Quand elle est juste, la silhouette suit.
Une chaise est un modèle idéal pour s’entraîner.

teach: palette, illustration, pinceaux
Moins de couleurs, plus d’harmonie
Quand tous les mélanges viennent de trois couleurs, ils ont un air de famille et l’image se tient.
Un petit nuancier montre jusqu’où la palette peut aller.

engage: carnet, croquis
Que trouve-t-on dans [tes|vos] marges ?
Des yeux, des fleurs, des cubes, des spirales : tout le monde a un gribouillis qui revient.
Les longues réunions ont produit de grandes œuvres.

engage: tableau, musée, toile
Un tableau de musée dans le salon
Lequel [choisirais-tu|choisiriez-vous] pour le voir chaque matin ?
La taille du mur n’est pas un problème, même pour les Nymphéas.

engage: croquis, œuvre en cours
L’esquisse ou l’œuvre achevée ?
L’une garde les hésitations, l’autre les décisions. Laquelle [te|vous] touche le plus ?
Il y a des traits qu’on recouvre à contrecœur.

story: œuvre en cours, toile
Toute œuvre traverse un âge ingrat
Il arrive un moment où rien ne va et où l’on commencerait bien autre chose.
Une bonne part du métier consiste à rester encore un peu.

soft_sell: œuvre, illustration
Nul besoin de s’y connaître pour parler d’art
Si une image a retenu [ton|votre] regard, [écris|écrivez]-<moi|nous> pour en savoir plus.
La curiosité suffit largement.
`),
  },
  photography: {
    name: 'Photographie',
    synonyms: splitList(`
photographie, photographe, photo, studio photo, séance photo, shooting photo, portraitiste,
photographe portrait, photographe de mariage, photographie de mariage, photographe de famille,
photographe lifestyle, photographe événementiel, reportage photo, artisan photographe`),
    topics: splitList(`
portrait, séance photo, lumière naturelle, appareil photo, coucher de soleil, paysage,
noir et blanc, retouche, album, cadrage`),
    hashtags: {
      large: [
        'photographe',
        'artphoto',
        'photographie',
        'photographefrancais',
        'photographiefrance',
      ],
      medium: [
        'passionphoto',
        'photographeprofessionnel',
        'photographes',
        'instantphoto',
        'passionphotographie',
      ],
      small: [
        'viedephotographe',
        'derrierelobjectif',
        'regarddephotographe',
        'capturerlinstant',
        'histoiresenimages',
      ],
    },
    angles: parseAngles(`
teach: lumière naturelle, portrait
Le meilleur éclairage de la maison est une fenêtre
Le visage tourné vers elle et les lampes éteintes, le portrait gagne en douceur et en relief.
Si le soleil tape, un voilage blanc le diffuse.

teach: pose, séance photo
Que faire de ses mains sur une photo ?
Il suffit de les occuper : une poche, une tasse, le revers d’une veste.
Dès qu’elles ont un rôle, les épaules se relâchent.

teach: portrait, appareil photo, zoom
Quelques pas en arrière flattent un portrait
De trop près, la perspective grossit le nez et le front. Mieux vaut reculer et zoomer.
Sur un téléphone, le zoom 2x suffit souvent.

teach: lumière naturelle, coucher de soleil, ombre
À midi, on photographie à l’ombre
Le soleil haut creuse les cernes et fait plisser les yeux. En lisière d’ombre, la lumière s’adoucit.
Pour les tons dorés, rendez-vous une heure avant le coucher du soleil.

teach: cadrage, paysage, retouche
Un coup d’œil aux bords avant de déclencher
C’est là que se cachent les pieds coupés, l’horizon penché et la poubelle du fond.
Un pas de côté épargne beaucoup de retouche.

engage: souvenirs, album
La photo impossible à effacer
Elle est peut-être floue, et pourtant c’est la préférée. Que voit-on sur la [tienne|vôtre] ?
Les meilleures viennent avec une histoire.

engage: noir et blanc, portrait
Couleur ou noir et blanc ?
Pour un portrait qui restera vingt ans au mur, que [choisirais-tu|choisiriez-vous] ?
L’une garde l’ambiance, l’autre retient l’expression.

engage: appareil photo, pose
Quelqu’un sort un appareil photo
Quel est [ton|votre] réflexe : poser, fuir ou proposer de prendre la photo pour ne pas y être ?
Chaque groupe compte les trois profils.

story: séance photo, portrait
La bonne image arrive juste après
La pose se défait, quelqu’un rit et, pendant une seconde, tout le monde oublie l’objectif.
C’est pour cela qu’on garde l’œil dans le viseur.

soft_sell: séance photo, pose
« Je ne suis pas photogénique »
Si cette phrase est la [tienne|vôtre], [parle|parlez]-<moi|nous> des images qui [te|vous] plairaient.
Avec une belle lumière et quelques indications, inutile de savoir poser.
`),
  },
  interior: {
    name: "Décoration d'intérieur",
    synonyms: splitList(`
décoration, déco, décoration d'intérieur, décoration intérieure, décorateur, décoratrice,
décorateur d'intérieur, décoratrice d'intérieur, architecte d'intérieur, architecture d'intérieur,
design d'intérieur, home staging, boutique déco, aménagement intérieur, mobilier, meubles,
coach déco`),
    topics: splitList(`
salon, chambre, canapé, luminaires, rideaux, tapis, murs, meubles, textiles, coin lecture`),
    hashtags: {
      large: ['deco', 'decoration', 'decorationinterieur', 'interieur', 'habitat'],
      medium: ['instadeco', 'decointerieure', 'decoaddict', 'amenagementinterieur', 'decomaison'],
      small: ['passiondeco', 'bienchezsoi', 'universdeco', 'amoureuxdeladeco', 'ambiancedeco'],
    },
    angles: parseAngles(`
teach: rideaux, fenêtre, textiles
Des rideaux qui rehaussent le plafond
Avec la tringle posée très haut et le tissu au ras du sol, la pièce paraît plus grande.
Si la tringle dépasse de chaque côté, la fenêtre reste dégagée.

teach: luminaires, éclairage, chambre
Un plafonnier ne suffit pas
Plusieurs lampes à des hauteurs différentes donnent de la profondeur et de la chaleur à une pièce.
Pour les coins de repos, [vise|visez] des ampoules autour de 2700 K.

teach: tapis, canapé, salon
Un tapis trop petit rétrécit le salon
Les pieds avant du canapé et des fauteuils devraient au moins reposer dessus.
[Trace|Tracez] ses dimensions au sol avec du ruban de masquage avant d’acheter.

teach: murs, couleur, peinture
Une peinture se choisit à la maison
La teinte change avec la lumière. [Peins|Peignez] un grand carton et [observe-le|observez-le] matin et soir.
C’est près du sol et du canapé qu’elle révèle sa vraie nuance.

teach: cadres, murs, meubles
Les cadres sont souvent accrochés trop haut
Le centre de l’image se place à hauteur des yeux, à environ 1,50 m du sol.
Au-dessus d’un meuble, une vingtaine de centimètres d’écart suffit.

engage: coin lecture, salon
Chaque maison a son meilleur coin
Quel est le [tien|vôtre], et à quelle heure est-il le plus beau ?
C’est parfois juste une chaise au soleil.

engage: murs, couleur, chambre
Murs blancs ou couleur franche ?
S’il fallait repeindre [ta|votre] chambre demain, quelle teinte l’emporterait ?
Hésiter entre douze blancs est parfaitement normal.

engage: meubles, brocante
La plus belle trouvaille de brocante
Quel meuble ou objet chiné ne quittera jamais [ton|votre] intérieur ?
Les sauvetages sur le trottoir comptent double.

story: maison, meubles
Un intérieur n’est jamais tout à fait fini
Un cadre arrive, le fauteuil se rapproche de la fenêtre, la table gagne une marque.
Peu à peu, le lieu se met à ressembler à ceux qui l’habitent.

soft_sell: aménagement, salon
Une pièce qui ne fonctionne pas ?
[Envoie|Envoyez]-<moi|nous> une photo et quelques mots sur la façon dont [tu aimerais|vous aimeriez] y vivre.
Un regard neuf fait souvent apparaître des possibilités.
`),
  },
  plants: {
    name: 'Plantes et jardin',
    synonyms: splitList(`
plantes, plantes vertes, plantes d'intérieur, jardinage, jardin, jardinier, jardinière, jardinerie,
pépinière, pépiniériste, boutique de plantes, horticulture, horticulteur, horticultrice, paysagiste,
urban jungle, potager`),
    topics: splitList(`
plantes vertes, pots, feuillage, boutures, fleurs, succulentes, monstera, jardin, arrosage,
rempotage`),
    hashtags: {
      large: ['plantes', 'verdure', 'jardinage', 'vegetal', 'botanique'],
      medium: ['mainverte', 'plantesaddict', 'passionplantes', 'instaplantes', 'vegetaux'],
      small: [
        'passionvegetal',
        'amoureuxdesplantes',
        'coinvert',
        'mondevegetal',
        'vivreaveclesplantes',
      ],
    },
    angles: parseAngles(`
teach: arrosage, terreau, plantes vertes
Avant d’arroser, un doigt dans la terre
Si elle est encore humide à quelques centimètres, la plupart des plantes peuvent attendre.
Le moment venu, [arrose|arrosez] généreusement, puis [vide|videz] la soucoupe.

teach: rempotage, pots, racines
On rempote dans un pot à peine plus grand
Trop de terreau retient une eau que les racines ne boivent pas. De 2 à 5 cm de plus suffisent.
Le trou de drainage, lui, ne se négocie pas.

teach: boutures, monstera, pothos
Pas de bouture sans nœud
Chez le pothos ou le monstera, il faut ce petit renflement de la tige d’où part la feuille.
Le nœud trempe dans l’eau et les feuilles restent au sec.

teach: lumière, feuillage, succulentes
Une plante qui file réclame de la lumière
Tiges longues, feuilles petites et espacées : il est temps de la rapprocher de la fenêtre.
On y va par étapes, car un soleil soudain brûle le feuillage.

teach: jardin, paillage, arrosage
Le paillage économise bien des arrosoirs
Quelques centimètres de feuilles mortes ou de broyat gardent le sol frais et freinent les herbes.
[Laisse|Laissez] un petit espace libre autour des tiges.

engage: plantes vertes, boutures
C’est l’heure du recensement des plantes
Combien vivent chez [toi|vous], en comptant les boutures dans les verres ?
Le vrai chiffre, s’il [te|vous] plaît.

engage: plantes vertes, arrosage
La plante qui pardonne tout
Laquelle a survécu à [tes|vos] oublis, [tes|vos] vacances et [tes|vos] déménagements ?
La réponse rendra service à ceux qui débutent.

engage: fleurs, jardin
Certaines fleurs sentent l’enfance
Lilas, glycine, chèvrefeuille : laquelle [te|vous] ramène aussitôt dans un jardin précis ?
On revoit souvent la personne qui s’en occupait.

story: feuillage, pousse
La joie d’une nouvelle feuille
Rien ne bouge pendant des semaines, et un matin, une pointe verte apparaît.
Pendant tout ce temps, le travail se faisait sous terre.

soft_sell: lumière, pots
À chaque coin sa plante
[Décris|Décrivez]-<moi|nous> l’endroit, sa lumière et le temps que [tu peux|vous pouvez] y consacrer.
La main verte commence par un bon choix.
`),
  },
  pets: {
    name: 'Animaux de compagnie',
    synonyms: splitList(`
animaux, animaux de compagnie, animalerie, chiens et chats, pet sitter, pet sitting,
garde d'animaux, pension pour animaux, pension animalière, accessoires pour animaux, toilettage,
toiletteur, toiletteuse, vétérinaire, clinique vétérinaire, comportementaliste animalier`),
    topics: splitList(`
chien, chat, chiot, chaton, promenade, jouets, sieste, friandises, brossage, câlins`),
    hashtags: {
      large: ['animaux', 'animauxdecompagnie', 'animal', 'nosanimaux', 'instapet'],
      medium: ['instaanimaux', 'bienetreanimal', 'noscompagnons', 'bouledepoils', 'amisdesanimaux'],
      small: [
        'compagnonaquatrepattes',
        'nosamislesbetes',
        'passionanimaux',
        'vieavecdesanimaux',
        'amourdesanimaux',
      ],
    },
    angles: parseAngles(`
teach: chien, promenade
Renifler, c’est le meilleur de la promenade
Un chien lit le quartier avec sa truffe. Le laisser flairer fait aussi travailler sa tête.
[Garde|Gardez] un bout du trajet en laisse détendue, à son rythme.

teach: friandises, chiot, éducation
Une récompense doit arriver à temps
Donnée dans les deux secondes, elle est associée à ce que l’animal vient de faire.
Des séances courtes et fréquentes apprennent plus qu’une longue.

teach: jouets, jeu
De vieux jouets qui redeviennent neufs
[N’en laisse|N’en laissez] que quelques-uns dehors et [change-les|changez-les] chaque semaine.
La nouveauté relance le jeu, et c’est l’occasion de retirer ceux qui sont abîmés.

teach: chat, câlins, chaton
Avec un chat, on demande la permission
[Tends|Tendez] la main et [attends|attendez]. S’il y frotte sa joue, les caresses sont acceptées.
Une queue qui bat ou des oreilles en arrière annoncent la fin de l’audience.

teach: brossage, pelage
Le brossage sans course-poursuite
Au début, deux passages tout doux et une friandise suffisent. On arrête avant qu’il veuille partir.
Au fil des jours, la brosse annonce un bon moment.

engage: surnom, chien, chat
Un nom officiel et vingt surnoms
Comment s’appelle [ton|votre] animal, et comment [l’appelles-tu|l’appelez-vous] vraiment ?
Moins il y a de rapport, mieux c’est.

engage: sieste, panier
À qui appartient vraiment le canapé ?
Le panier existe, mais où [ton|votre] animal fait-il réellement la sieste ?
Les cartons et le linge tout juste plié comptent aussi.

engage: friandises, chien, chat
Le bruit qu’il entend de l’autre bout de la maison
Quel son fait apparaître [ton|votre] animal en une seconde ?
Curieusement, c’est rarement son nom.

story: câlins, maison
Le meilleur accueil de la journée
Peu importe ce qui s’est passé dehors : la clé tourne et des petites pattes approchent.
Les poils sur le manteau sont un prix très raisonnable.

soft_sell: chien, chat
Chaque animal a ses petites manies
[Parle|Parlez]-<moi|nous> du [tien|vôtre] : son âge, son caractère et ce dont il a besoin en ce moment.
Avec une photo, c’est encore mieux.
`),
  },
  parenting: {
    name: 'Parentalité',
    synonyms: splitList(`
parentalité, maternité, paternité, famille, maman, papa, parents, vie de famille, vie de maman,
vie de papa, blog maman, parentalité positive, éducation bienveillante, coach parental,
coach parentale, accompagnement parental, enfants`),
    topics: splitList(`
jeu, histoire du soir, routine, parc, famille, jouets, coucher, goûter, dessins, câlins`),
    hashtags: {
      large: ['famille', 'enfants', 'parentalite', 'enfance', 'parents'],
      medium: ['viedefamille', 'viedeparents', 'enfamille', 'etreparent', 'momentsenfamille'],
      small: [
        'quotidiendeparents',
        'quotidienenfamille',
        'grandirensemble',
        'entreparents',
        'parentsimparfaits',
      ],
    },
    angles: parseAngles(`
teach: routine, autonomie
Le pull rouge ou le bleu ?
Choisir entre deux options laisse une décision à l’enfant et écourte bien des négociations.
L’essentiel est que les deux [te|vous] conviennent.

teach: parc, jeu
Le départ du parc se prépare
« Encore deux tours de toboggan » se comprend mieux que « dans cinq minutes ».
Il y aura peut-être des protestations, mais plus d’effet de surprise.

teach: consignes, communication
Une consigne passe mieux à l’affirmative
« Marche doucement » dit quoi faire. « Ne cours pas » laisse l’enfant le deviner.
De près, à sa hauteur et en peu de mots, c’est encore plus clair.

teach: histoire du soir, coucher
Encore la même histoire ce soir
La répétition permet aux enfants d’anticiper la suite et de retenir de nouveaux mots.
[Laisse|Laissez] une phrase en suspens pour voir qui la termine.

teach: école, goûter, discussion
Quand la réponse est toujours « je sais plus »
« Qu’est-ce qui t’a fait rire à la récré ? » ouvre plus de portes que « c’était bien, l’école ? ».
La question marche souvent mieux après le goûter.

engage: famille, mots d'enfants
Ces mots qui méritent le dictionnaire
Quel mot d’enfant est resté pour toujours dans [ta|votre] famille ?
Merci de fournir la traduction.

engage: famille, enfance
« Moi, je ne dirai jamais ça »
Quelle phrase de [tes|vos] parents sort aujourd’hui de [ta|votre] bouche, avec le même ton ?
« C’est pas Versailles ici » traverse les générations.

engage: doudou, jouets
Portrait de doudou
À quoi ressemble celui qui règne chez [toi|vous], et comment s’appelle-t-il ?
Sa couleur d’origine peut rester un mystère.

story: coucher, câlins
Enfin, la maison est silencieuse
On attend le coucher toute la soirée, pour finir sur le canapé à regarder leurs photos.
La fatigue et la tendresse tiennent dans la même journée.

soft_sell: famille, routine
Être parent pèse moins quand on en parle
Si un sujet [te|vous] trotte dans la tête ces jours-ci, [écris|écrivez]-<moi|nous>.
Chaque famille est différente, et ici personne ne distribue de notes.
`),
  },
  travel: {
    name: 'Voyages',
    synonyms: splitList(`
voyage, voyages, voyageur, voyageuse, agence de voyages, agent de voyages, conseiller voyages,
conseillère voyages, travel planner, blog voyage, tourisme, voyage sur mesure, tour-opérateur,
backpacker, tour du monde, globe-trotteur, globe-trotteuse`),
    topics: splitList(`
plage, montagne, ville, valise, road trip, panorama, marché local, hôtel, train, escapade`),
    hashtags: {
      large: ['tourisme', 'voyager', 'voyage', 'travel', 'voyageurs'],
      medium: ['escapade', 'evasion', 'passionvoyage', 'instavoyage', 'decouverte'],
      small: [
        'enviedailleurs',
        'carnetdevoyage',
        'partirenvoyage',
        'enviedevoyage',
        'amoureuxduvoyage',
      ],
    },
    angles: parseAngles(`
teach: valise, bagages
Une semaine de vêtements suffit pour un mois
Avec des pièces qui vont ensemble et une laverie en chemin, la valise s’allège nettement.
Les chaussures les plus encombrantes voyagent aux pieds.

teach: billets, train, road trip
À télécharger avant de partir
Le plan du coin, les billets et la langue du traducteur, pour tout ouvrir sans réseau.
L’adresse du logement mérite aussi un bout de papier, en cas de batterie vide.

teach: itinéraire, ville, escapade
Une seule grande visite par jour
Les trajets et les files prennent toujours plus de temps que prévu. Avec de la marge, on profite.
Le reste de la journée se remplit très bien en flânant.

teach: marché local, ville
Pour comprendre une ville, direction le marché
Le matin, on y voit ce qui se mange, à quel prix, et où les gens du quartier font la queue.
[Demande|Demandez] aux marchands où ils vont déjeuner.

teach: hôtel, logement, budget
L’hôtel bon marché peut revenir cher
Au prix de la nuit s’ajoutent les transports et le temps de chaque aller-retour.
Avant de réserver, [regarde|regardez] aussi comment on rentre le soir.

engage: train, avion
Côté fenêtre ou côté couloir ?
Le paysage qui défile ou la liberté de se lever sans déranger : que [choisis-tu|choisissez-vous] ?
Si quelqu’un préfère la place du milieu, qu’il s’explique.

engage: destination, escapade
Cet endroit où l’on retournerait demain
Le monde est vaste, et pourtant : où [repartirais-tu|repartiriez-vous] sans hésiter ?
Il peut se trouver à dix heures de vol comme à deux gares d’ici.

engage: plage, montagne, panorama
Réveil face à la mer ou aux sommets ?
Trois jours de libres et un sac déjà prêt. Où [files-tu|filez-vous] ?
Les noms précis sont très appréciés.

story: ville, destination
Le premier matin ailleurs
La rue ne fait pas le même bruit, le petit déjeuner intrigue et même le supermarché se visite.
Partir redonne le goût de tout regarder.

soft_sell: destination, itinéraire
Le voyage remis à « un jour »
[Dis|Dites]-<moi|nous> la destination qui [te|vous] fait rêver et ce qui empêche de fixer la date.
Bien des départs commencent par une simple question.
`),
  },
  realEstate: {
    name: 'Immobilier',
    synonyms: splitList(`
immobilier, immo, agence immobilière, agent immobilier, agente immobilière, conseiller immobilier,
conseillère immobilière, conseiller en immobilier, conseillère en immobilier, mandataire immobilier,
négociateur immobilier, négociatrice immobilière, chasseur immobilier, chasseuse immobilière,
transaction immobilière, real estate`),
    topics: splitList(`
maison, appartement, façade, clés, balcon, vue, quartier, visite, plan, déménagement`),
    hashtags: {
      large: ['immobilier', 'agenceimmobiliere', 'agentimmobilier', 'immo', 'habitat'],
      medium: [
        'projetimmobilier',
        'conseillerimmobilier',
        'bienimmobilier',
        'immobilierfrance',
        'logement',
      ],
      small: [
        'parlonsimmo',
        'metierimmobilier',
        'viedagentimmobilier',
        'projetimmo',
        'passionimmobilier',
      ],
    },
    angles: parseAngles(`
teach: visite, quartier
La contre-visite se fait à une autre heure
La lumière, le bruit et la circulation changent beaucoup entre un mardi matin et un vendredi soir.
[Profites-en|Profitez-en] pour faire le tour du quartier à pied.

teach: annonce, vente, maison
La première visite a lieu sur les photos
Des surfaces dégagées, des volets ouverts et la lumière du jour rendent un logement lisible.
Avec moins d’objets personnels, on s’y projette plus facilement.

teach: emplacement, vue, balcon
Ce que les travaux ne changeront jamais
L’emplacement, l’étage et l’exposition resteront les mêmes. Ils passent avant la décoration.
Un papier peint daté se règle en un week-end.

teach: plan, appartement, surface
À surface égale, tout dépend du plan
Un long couloir peut occuper la place d’un petit bureau. Le plan en dit plus que les mètres carrés.
[Viens|Venez] en visite avec les dimensions de [tes|vos] gros meubles.

teach: immeuble, façade, copropriété
L’immeuble aussi se visite
Le hall, la cage d’escalier et la façade montrent comment les parties communes sont entretenues.
[Renseigne-toi|Renseignez-vous] sur les charges et les travaux prévus.

engage: appartement, ancien, neuf
Le charme de l’ancien ou le confort du neuf ?
Parquet qui craque ou isolation impeccable : à budget égal, que [choisis-tu|choisissez-vous] ?
Peu de questions animent autant un dîner.

engage: maison, vue, jardin
Le petit luxe de la maison rêvée
Un jardin, une immense cuisine ou une vue dégagée : s’il n’en fallait qu’un ?
Aujourd’hui, le budget ne compte pas.

engage: déménagement, cartons
Le premier repas au milieu des cartons
[Qu’as-tu|Qu’avez-vous] mangé le premier soir dans [ton|votre] logement actuel ?
La pizza par terre a de bonnes chances de gagner.

story: clés, logement
Un trousseau de clés pèse si peu
Derrière lui, il y a des visites, des calculs, des doutes et quelques nuits trop courtes.
Puis la porte s’ouvre, et quelqu’un décide déjà de la place du canapé.

soft_sell: projet, déménagement
Une envie de changer d’adresse ?
Même si ce n’est encore qu’une idée, [parle|parlez]-<moi|nous> du secteur et du calendrier envisagés.
Un premier échange aide à mettre les étapes dans l’ordre.
`),
  },
  marketing: {
    name: 'Marketing et communication',
    synonyms: splitList(`
marketing, marketing digital, webmarketing, communication, communication digitale,
agence de communication, agence marketing, community manager, réseaux sociaux, social media manager,
publicité, copywriter, copywriting, branding, consultant marketing, consultante marketing,
chargé de communication, chargée de communication`),
    topics: splitList(`
stratégie, contenu, marque, réseaux sociaux, statistiques, campagne, calendrier éditorial, réunion,
site web, bureau`),
    hashtags: {
      large: ['marketing', 'communication', 'marketingdigital', 'entrepreneuriat', 'entreprise'],
      medium: [
        'communicationdigitale',
        'strategiedigitale',
        'strategiemarketing',
        'webmarketing',
        'visibilite',
      ],
      small: [
        'passionmarketing',
        'metiersdelacom',
        'parlonsmarketing',
        'strategiedemarque',
        'mieuxcommuniquer',
      ],
    },
    angles: parseAngles(`
teach: rédaction, avis, contenu
Les clients ont déjà écrit les meilleurs textes
Leurs avis et leurs messages contiennent les mots exacts qu’ils mettent sur leur besoin.
[Repère|Repérez] la phrase qui revient le plus et [teste-la|testez-la] en titre.

teach: contenu, réseaux sociaux
Une publication, une seule demande
Quand il faut à la fois commenter, acheter et s’inscrire, le plus simple est de ne rien faire.
[Choisis|Choisissez] l’action attendue avant d’écrire la première ligne.

teach: site web, marque
Le test des cinq secondes
[Montre ton|Montrez votre] site un instant à une personne extérieure. Sait-elle dire ce qu’il propose, et à qui ?
Si elle hésite, le titre doit gagner en clarté.

teach: statistiques, campagne, stratégie
À chaque objectif son indicateur
Pour la notoriété, on regarde la portée. Pour la vente, les demandes et les commandes.
Le choisir avant la campagne évite de ne retenir que le chiffre le plus flatteur.

teach: calendrier éditorial, contenu
Une bonne idée peut servir des semaines
Une même question de client donne un tutoriel, un exemple et un comparatif.
Presque personne ne voit tout ce qu’une marque publie, alors se répéter rend service.

engage: publicité, campagne
Cette pub qui ne s’oublie pas
Quel slogan d’il y a vingt ans [connais-tu|connaissez-vous] encore par cœur ?
Pendant ce temps, le mot de passe créé hier reste introuvable.

engage: contenu, réseaux sociaux
Qu’est-ce qui bloque au moment de publier ?
Trouver l’idée, l’écrire ou se montrer en vidéo : où ça coince pour [toi|vous] ?
Le dossier des brouillons connaît la vérité.

engage: jargon, réunion
Un mot de jargon à mettre à la retraite
Disruptif, impactant, synergie : lequel [ne veux-tu|ne voulez-vous] plus entendre en réunion ?
Les réponses « asap » sont acceptées.

story: rédaction, réunion, bureau
Derrière une phrase toute simple
Il y a vingt versions écartées, une longue réunion et un débat sur une virgule.
Quand elle paraît enfin évidente, elle est terminée.

soft_sell: stratégie, marque
Pas facile de parler de sa propre activité
[Raconte|Racontez]-<moi|nous> ce que [tu fais|vous faites] et pour qui, avec les mots qui viennent.
De l’extérieur, on voit souvent plus vite ce qui fait la différence.
`),
  },
  books: {
    name: 'Livres et lecture',
    synonyms: splitList(`
livres, lecture, librairie, libraire, lecteur, lectrice, club de lecture, bookstagram, booktok,
chroniques littéraires, littérature, blog littéraire, bibliothèque, médiathèque, maison d'édition,
écrivain, écrivaine, auteur, autrice, bouquiniste`),
    topics: splitList(`
livres, roman, lecture en cours, bibliothèque, couverture, poésie, classiques, bande dessinée,
pages, pile à lire`),
    hashtags: {
      large: ['livres', 'lecture', 'bookstagramfrance', 'litterature', 'bookstagram'],
      medium: ['livrestagram', 'passionlecture', 'instalivre', 'lire', 'livreaddict'],
      small: [
        'plaisirdelire',
        'amourdeslivres',
        'instantlecture',
        'parlonslivres',
        'communautelitteraire',
      ],
    },
    angles: parseAngles(`
teach: lecture en cours, roman, bande dessinée
Pour sortir d’une panne de lecture
Un livre mince, aux chapitres courts, redonne vite le plaisir d’avancer.
Une bande dessinée marche aussi, et abandonner un roman reste un droit.

teach: pages, couverture
Le test de la page 99
[Ouvre|Ouvrez] le livre à cette page et [lis-la|lisez-la]. Si la suivante [te|vous] tente, c’est bon signe.
Loin du début très travaillé, on entend la vraie voix du texte.

teach: bibliothèque, livres
Les livres vieillissent mieux à l’ombre
Le soleil décolore les dos et l’humidité gondole le papier. On les range debout, au sec, sans serrer.
Pour en sortir un, on le saisit par le milieu du dos.

teach: classiques, traduction, roman
Pour un classique, la traduction compte
Le même roman peut filer ou traîner selon la personne qui l’a traduit.
[Compare|Comparez] la première page de deux éditions avant de choisir.

teach: poésie, poème
La poésie s’éclaire à voix haute
Le rythme apparaît quand on la dit, et le sens arrive souvent avec lui.
Un poème par jour, lu deux fois, fait un très bon début.

engage: roman, livres
Le relire pour la première fois
Quel livre [aimerais-tu|aimeriez-vous] oublier, rien que pour le redécouvrir ?
Sans dévoiler la fin, car d’autres ont encore cette chance.

engage: pages, marque-page
Corner une page, est-ce un crime ?
Certains annotent tout, d’autres osent à peine ouvrir le livre. Et [toi|vous] ?
Le ticket de caisse en marque-page reste un terrain neutre.

engage: pile à lire, bibliothèque
La pile à lire grandit encore
Quel titre attend son tour depuis le plus longtemps chez [toi|vous] ?
Quelqu’un ici saura peut-être le faire remonter.

story: lecture en cours, chapitre
« Encore un chapitre et j’éteins »
Peu de promesses se trahissent avec autant de plaisir.
Le lendemain, on bâille un peu, et les personnages sont toujours là.

soft_sell: conseil, livres
Un livre en appelle un autre
[Dis|Dites]-<moi|nous> le dernier que [tu n’as|vous n’avez] pas pu lâcher, et cherchons le suivant.
Celui qui [t’est|vous est] tombé des mains donne aussi de bons indices.
`),
  },
};
