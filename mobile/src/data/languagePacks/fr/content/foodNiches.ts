import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const foodNiches = {
  bakery: {
    name: 'Boulangerie-pâtisserie',
    synonyms: [
      'boulangerie',
      'boulanger',
      'boulangère',
      'pâtisserie',
      'pâtissier',
      'pâtissière',
      'boulangerie-pâtisserie',
      'artisan boulanger',
      'artisan pâtissier',
      'fournil',
      'pain',
      'pain au levain',
      'viennoiserie',
      'viennoiseries',
      'biscuiterie',
      'bakery',
    ],
    topics: [
      'pain',
      'baguette',
      'croissants',
      'brioche',
      'tarte',
      'viennoiseries',
      'pâte',
      'fournée',
      'gâteau',
      'vitrine',
    ],
    hashtags: {
      large: ['boulangerie', 'patisserie', 'gourmandise', 'faitmaison', 'artisan'],
      medium: [
        'boulangeriepatisserie',
        'artisanboulanger',
        'fournil',
        'boulangerieartisanale',
        'patisserieartisanale',
      ],
      small: [
        'sortidufour',
        'passionboulangerie',
        'aufournil',
        'fourneedujour',
        'plaisirsgourmands',
      ],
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
    synonyms: [
      'café',
      'coffee shop',
      'coffee',
      'barista',
      'café de spécialité',
      'torréfacteur',
      'torréfactrice',
      'torréfaction',
      'brûlerie',
      'bar à café',
      'café de quartier',
      'comptoir à café',
      'café à emporter',
      'espresso bar',
      'artisan torréfacteur',
      'cafétéria',
    ],
    topics: [
      'café',
      'espresso',
      'cappuccino',
      'latte art',
      'café filtre',
      'grains de café',
      'petit déjeuner',
      'café glacé',
      'comptoir',
      'terrasse',
    ],
    hashtags: {
      large: ['cafe', 'coffeeshop', 'barista', 'pausecafe', 'coffeetime'],
      medium: ['instantcafe', 'boncafe', 'tassedecafe', 'petitcafe', 'momentcafe'],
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

engage: petit déjeuner, tartine, café
Tremper sa tartine dans le café
Petit bonheur du matin ou faute impardonnable ? <J’attends|Nous attendons> [ton|votre] verdict.
Avec du fromage dessus, le dossier se complique.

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
    synonyms: [
      'restaurant',
      'resto',
      'restaurateur',
      'restauratrice',
      'bistrot',
      'bistro',
      'bistronomie',
      'auberge',
      "table d'hôtes",
      'bouchon lyonnais',
      'restaurant gastronomique',
      'restaurant traditionnel',
      'bar-restaurant',
      'trattoria',
      'estaminet',
      'guinguette',
    ],
    topics: [
      'plat du jour',
      'entrée',
      'dessert',
      'poisson',
      'viande',
      'ardoise',
      'salle',
      'brigade',
      'dressage',
      'fromages',
    ],
    hashtags: {
      large: ['restaurant', 'resto', 'gastronomie', 'bonneadresse', 'bienmanger'],
      medium: ['bonnetable', 'bonnesadresses', 'restauration', 'aurestaurant', 'gourmands'],
      small: [
        'sortieresto',
        'plaisirsdelatable',
        'ideeresto',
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
    synonyms: [
      'cuisine',
      'recettes',
      'cuisine maison',
      'recettes faciles',
      'blog culinaire',
      'blog de cuisine',
      'cuisinier',
      'cuisinière',
      'chef',
      'cheffe',
      'chef à domicile',
      'cheffe à domicile',
      'cours de cuisine',
      'atelier de cuisine',
      'cuisine familiale',
      'gastronomie',
    ],
    topics: [
      'légumes',
      'pâtes',
      'gratin',
      'salade',
      'soupe',
      'plat mijoté',
      'épices',
      'ingrédients',
      'poulet rôti',
      'herbes fraîches',
    ],
    hashtags: {
      large: ['cuisinemaison', 'recette', 'faitmaison', 'recettes', 'ideerecette'],
      medium: ['cuisiner', 'jecuisine', 'recettemaison', 'passioncuisine', 'ideerepas'],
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
} satisfies Record<string, Niche>;
