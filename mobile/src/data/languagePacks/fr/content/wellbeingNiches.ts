import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const wellbeingNiches = {
  fitness: {
    name: 'Fitness',
    synonyms: [
      'fitness',
      'salle de sport',
      'coach sportif',
      'coach sportive',
      'coaching sportif',
      'personal trainer',
      'musculation',
      'muscu',
      'remise en forme',
      'préparateur physique',
      'préparatrice physique',
      'préparation physique',
      'renforcement musculaire',
      'cross training',
      'entraînement',
      'club de fitness',
    ],
    topics: [
      'entraînement',
      'musculation',
      'squats',
      'haltères',
      'échauffement',
      'pompes',
      'cardio',
      'gainage',
      'étirements',
      'récupération',
    ],
    hashtags: {
      large: ['fitness', 'sport', 'entrainement', 'training', 'workout'],
      medium: [
        'motivationsport',
        'remiseenforme',
        'fitnessfrance',
        'activitephysique',
        'seancedesport',
      ],
      small: ['sportauquotidien', 'bougerplus', 'routinesportive', 'passionsport', 'objectifforme'],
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
    synonyms: [
      'yoga',
      'prof de yoga',
      'professeur de yoga',
      'professeure de yoga',
      'enseignant de yoga',
      'enseignante de yoga',
      'studio de yoga',
      'cours de yoga',
      'école de yoga',
      'hatha yoga',
      'vinyasa',
      'ashtanga',
      'yin yoga',
      'yogi',
      'yogini',
      'yoga et méditation',
    ],
    topics: [
      'postures',
      'respiration',
      'méditation',
      'équilibre',
      'salutation au soleil',
      'savasana',
      'tapis de yoga',
      'cours de yoga',
      'souplesse',
      'relaxation',
    ],
    hashtags: {
      large: ['yoga', 'yogi', 'bienetre', 'asana', 'namaste'],
      medium: ['yogafrance', 'coursdeyoga', 'yogapourtous', 'profdeyoga', 'instantpresent'],
      small: ['yogaauquotidien', 'pratiqueduyoga', 'surmontapis', 'yogaenfrancais', 'passionyoga'],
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
    synonyms: [
      'beauté',
      'esthétique',
      'esthéticienne',
      'esthéticien',
      'institut de beauté',
      'salon de beauté',
      'cosmétiques',
      'cosmétique naturelle',
      'soins du visage',
      'soin de la peau',
      'skincare',
      'facialiste',
      'maquillage',
      'maquilleuse',
      'maquilleur',
      'makeup',
      'conseillère beauté',
    ],
    topics: [
      'peau',
      'routine visage',
      'sérum',
      'crème hydratante',
      'maquillage',
      'rouge à lèvres',
      'pinceaux',
      'masque',
      'soin du visage',
      'teint',
    ],
    hashtags: {
      large: ['soins', 'instabeaute', 'skincare', 'prendresoindesoi', 'beauteaddict'],
      medium: ['routinebeaute', 'miseenbeaute', 'momentbeaute', 'universbeaute', 'instantbeaute'],
      small: [
        'rituelbeaute',
        'beauteauquotidien',
        'gestesbeaute',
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
    synonyms: [
      'coiffure',
      'coiffeur',
      'coiffeuse',
      'salon de coiffure',
      'coiffure à domicile',
      'coiffeur à domicile',
      'coiffeuse à domicile',
      'coloriste',
      'visagiste',
      'cheveux',
      'soins capillaires',
      'balayage',
      'hair stylist',
      'artisan coiffeur',
      'coiffure mixte',
      'styliste capillaire',
    ],
    topics: [
      'coupe',
      'couleur',
      'balayage',
      'boucles',
      'chignon',
      'frange',
      'brushing',
      'tresses',
      'carré',
      'soin des cheveux',
    ],
    hashtags: {
      large: ['coiffure', 'cheveux', 'coiffeur', 'salondecoiffure', 'coupedecheveux'],
      medium: [
        'beauxcheveux',
        'soincheveux',
        'coiffurefrance',
        'passioncoiffure',
        'soincapillaire',
      ],
      small: [
        'passioncheveux',
        'inspirationcoiffure',
        'viedesalon',
        'universcoiffure',
        'metiercoiffure',
      ],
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
} satisfies Record<string, Niche>;
