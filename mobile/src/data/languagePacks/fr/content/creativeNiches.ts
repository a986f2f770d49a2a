import type { Niche } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const creativeNiches = {
  fashion: {
    name: 'Mode',
    synonyms: [
      'mode',
      'vêtements',
      'prêt-à-porter',
      'boutique de vêtements',
      'boutique de mode',
      'marque de vêtements',
      'mode femme',
      'mode homme',
      'conseil en image',
      'conseillère en image',
      'conseiller en image',
      'personal shopper',
      'styliste',
      'créatrice de mode',
      'créateur de mode',
      'friperie',
      'blog mode',
    ],
    topics: [
      'tenue du jour',
      'robe',
      'chemise',
      'jean',
      'veste',
      'accessoires',
      'chaussures',
      'maille',
      'basiques',
      'essayage',
    ],
    hashtags: {
      large: ['style', 'look', 'tenue', 'outfit', 'vetements'],
      medium: ['ideelook', 'inspirationmode', 'pretaporter', 'passionmode', 'ideetenue'],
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
    synonyms: [
      'artisanat',
      'fait main',
      'handmade',
      "artisanat d'art",
      "artisan d'art",
      "artisane d'art",
      'créations artisanales',
      'loisirs créatifs',
      'céramique',
      'céramiste',
      'poterie',
      'crochet',
      'tricot',
      'macramé',
      'broderie',
      'bijoux faits main',
      'créatrice de bijoux',
      'créateur de bijoux',
      'maroquinerie',
    ],
    topics: [
      'création',
      'atelier',
      'matières',
      'outils',
      'fabrication',
      'détails',
      'textures',
      'cadeau',
      'établi',
      'finitions',
    ],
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
    synonyms: [
      'art',
      'artiste',
      'artiste peintre',
      'illustration',
      'illustrateur',
      'illustratrice',
      'dessin',
      'dessinateur',
      'dessinatrice',
      'plasticien',
      'plasticienne',
      'arts plastiques',
      'aquarelle',
      'aquarelliste',
      "peinture à l'huile",
      'beaux-arts',
      'cours de dessin',
      "atelier d'artiste",
    ],
    topics: [
      'croquis',
      'illustration',
      'toile',
      'aquarelle',
      'pinceaux',
      'palette',
      'portrait',
      'carnet',
      'dessin',
      'œuvre en cours',
    ],
    hashtags: {
      large: ['artiste', 'instaart', 'artwork', 'creativite', 'artistique'],
      medium: [
        'oeuvredart',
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
    synonyms: [
      'photographie',
      'photographe',
      'photo',
      'studio photo',
      'séance photo',
      'shooting photo',
      'portraitiste',
      'photographe portrait',
      'photographe de mariage',
      'photographie de mariage',
      'photographe de famille',
      'photographe lifestyle',
      'photographe événementiel',
      'reportage photo',
      'artisan photographe',
    ],
    topics: [
      'portrait',
      'séance photo',
      'lumière naturelle',
      'appareil photo',
      'coucher de soleil',
      'paysage',
      'noir et blanc',
      'retouche',
      'album',
      'cadrage',
    ],
    hashtags: {
      large: ['photographe', 'artphoto', 'seancephoto', 'shooting', 'shootingphoto'],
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
} satisfies Record<string, Niche>;
