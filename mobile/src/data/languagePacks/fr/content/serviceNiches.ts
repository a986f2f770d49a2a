import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const serviceNiches = {
  travel: {
    name: 'Voyages',
    synonyms: [
      'voyage',
      'voyages',
      'voyageur',
      'voyageuse',
      'agence de voyages',
      'agent de voyages',
      'conseiller voyages',
      'conseillère voyages',
      'travel planner',
      'blog voyage',
      'tourisme',
      'voyage sur mesure',
      'tour-opérateur',
      'backpacker',
      'tour du monde',
      'globe-trotteur',
      'globe-trotteuse',
    ],
    topics: [
      'plage',
      'montagne',
      'ville',
      'valise',
      'road trip',
      'panorama',
      'marché local',
      'hôtel',
      'train',
      'escapade',
    ],
    hashtags: {
      large: ['tourisme', 'voyager', 'vacances', 'decouverte', 'evasion'],
      medium: ['escapade', 'voyageurs', 'passionvoyage', 'inspirationvoyage', 'ideevoyage'],
      small: [
        'enviedailleurs',
        'carnetdevoyage',
        'partirenvoyage',
        'enviedevoyage',
        'prochainedestination',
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
    synonyms: [
      'immobilier',
      'immo',
      'agence immobilière',
      'agent immobilier',
      'agente immobilière',
      'conseiller immobilier',
      'conseillère immobilière',
      'conseiller en immobilier',
      'conseillère en immobilier',
      'mandataire immobilier',
      'négociateur immobilier',
      'négociatrice immobilière',
      'chasseur immobilier',
      'chasseuse immobilière',
      'transaction immobilière',
      'real estate',
    ],
    topics: [
      'maison',
      'appartement',
      'façade',
      'clés',
      'balcon',
      'vue',
      'quartier',
      'visite',
      'plan',
      'déménagement',
    ],
    hashtags: {
      large: ['immobilier', 'agenceimmobiliere', 'agentimmobilier', 'immo', 'habitat'],
      medium: [
        'projetimmobilier',
        'conseillerimmobilier',
        'bienimmobilier',
        'marcheimmobilier',
        'logement',
      ],
      small: [
        'actuimmo',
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
    synonyms: [
      'marketing',
      'marketing digital',
      'webmarketing',
      'communication',
      'communication digitale',
      'agence de communication',
      'agence marketing',
      'community manager',
      'réseaux sociaux',
      'social media manager',
      'publicité',
      'copywriter',
      'copywriting',
      'branding',
      'consultant marketing',
      'consultante marketing',
      'chargé de communication',
      'chargée de communication',
    ],
    topics: [
      'stratégie',
      'contenu',
      'marque',
      'réseaux sociaux',
      'statistiques',
      'campagne',
      'calendrier éditorial',
      'réunion',
      'site web',
      'bureau',
    ],
    hashtags: {
      large: ['marketing', 'communication', 'marketingdigital', 'entrepreneuriat', 'business'],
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
    synonyms: [
      'livres',
      'lecture',
      'librairie',
      'libraire',
      'lecteur',
      'lectrice',
      'club de lecture',
      'bookstagram',
      'booktok',
      'chroniques littéraires',
      'littérature',
      'blog littéraire',
      'bibliothèque',
      'médiathèque',
      "maison d'édition",
      'écrivain',
      'écrivaine',
      'auteur',
      'autrice',
      'bouquiniste',
    ],
    topics: [
      'livres',
      'roman',
      'lecture en cours',
      'bibliothèque',
      'couverture',
      'poésie',
      'classiques',
      'bande dessinée',
      'pages',
      'pile à lire',
    ],
    hashtags: {
      large: ['livre', 'lecture', 'livres', 'litterature', 'bookstagram'],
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
} satisfies Record<string, Niche>;
