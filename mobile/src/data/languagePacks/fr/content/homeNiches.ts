import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const homeNiches = {
  interior: {
    name: "Décoration d'intérieur",
    synonyms: [
      'décoration',
      'déco',
      "décoration d'intérieur",
      'décoration intérieure',
      'décorateur',
      'décoratrice',
      "décorateur d'intérieur",
      "décoratrice d'intérieur",
      "architecte d'intérieur",
      "architecture d'intérieur",
      "design d'intérieur",
      'home staging',
      'boutique déco',
      'aménagement intérieur',
      'mobilier',
      'meubles',
      'coach déco',
    ],
    topics: [
      'salon',
      'chambre',
      'canapé',
      'luminaires',
      'rideaux',
      'tapis',
      'murs',
      'meubles',
      'textiles',
      'coin lecture',
    ],
    hashtags: {
      large: ['deco', 'decoration', 'decorationinterieur', 'interieur', 'homedecor'],
      medium: ['ideedeco', 'inspirationdeco', 'decoaddict', 'amenagementinterieur', 'decomaison'],
      small: ['passiondeco', 'bienchezsoi', 'universdeco', 'interieurchaleureux', 'ambiancedeco'],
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
    synonyms: [
      'plantes',
      'plantes vertes',
      "plantes d'intérieur",
      'jardinage',
      'jardin',
      'jardinier',
      'jardinière',
      'jardinerie',
      'pépinière',
      'pépiniériste',
      'boutique de plantes',
      'horticulture',
      'horticulteur',
      'horticultrice',
      'paysagiste',
      'urban jungle',
      'potager',
    ],
    topics: [
      'plantes vertes',
      'pots',
      'feuillage',
      'boutures',
      'fleurs',
      'succulentes',
      'monstera',
      'jardin',
      'arrosage',
      'rempotage',
    ],
    hashtags: {
      large: ['plantes', 'verdure', 'jardinage', 'vegetal', 'plantlover'],
      medium: ['mainverte', 'plantesaddict', 'passionplantes', 'botanique', 'vegetaux'],
      small: [
        'passionvegetal',
        'amoureuxdesplantes',
        'coinvert',
        'entretiendesplantes',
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
    synonyms: [
      'animaux',
      'animaux de compagnie',
      'animalerie',
      'chiens et chats',
      'pet sitter',
      'pet sitting',
      "garde d'animaux",
      'pension pour animaux',
      'pension animalière',
      'accessoires pour animaux',
      'toilettage',
      'toiletteur',
      'toiletteuse',
      'vétérinaire',
      'clinique vétérinaire',
      'comportementaliste animalier',
    ],
    topics: [
      'chien',
      'chat',
      'chiot',
      'chaton',
      'promenade',
      'jouets',
      'sieste',
      'friandises',
      'brossage',
      'câlins',
    ],
    hashtags: {
      large: ['animaux', 'pets', 'animal', 'petlovers', 'instapets'],
      medium: [
        'animauxdecompagnie',
        'bienetreanimal',
        'nosanimaux',
        'bouledepoils',
        'amisdesanimaux',
      ],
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
    synonyms: [
      'parentalité',
      'maternité',
      'paternité',
      'famille',
      'maman',
      'papa',
      'parents',
      'vie de famille',
      'vie de maman',
      'vie de papa',
      'blog maman',
      'parentalité positive',
      'éducation bienveillante',
      'coach parental',
      'coach parentale',
      'accompagnement parental',
      'enfants',
    ],
    topics: [
      'jeu',
      'histoire du soir',
      'routine',
      'parc',
      'famille',
      'jouets',
      'coucher',
      'goûter',
      'dessins',
      'câlins',
    ],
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
} satisfies Record<string, Niche>;
