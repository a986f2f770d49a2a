import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const homeSubjects: SubjectGroup[] = [
  {
    nicheIds: ['interior', 'realEstate'],
    tradeCues: splitList('menuis*, ebenist*, renov*, peintre*, bricol*, tapiss*'),
    subjects: parseSubjects(`
rénovation, chantier
Rénover, c’est voir avant les autres
Par quelle pièce [commencerais-tu|commenceriez-vous]\u00A0?
On peut redécouvrir son logement sans déménager.
Il y a toujours beaucoup de poussière avant la belle photo.
Un budget travaux doit garder une marge pour les imprévus.

fauteuil, chaise
Bien plus qu’une place assise
Quel meuble [t’|vous ]accompagne depuis toujours\u00A0?
Un seul siège peut donner le ton à toute une pièce.
Les meubles gardent la mémoire d’une maison.
Le soleil direct fait pâlir les tissus comme le bois.

papier peint
Un mur qui a du caractère
Motif discret ou grand décor\u00A0?
Un seul pan de mur peut transformer une pièce.
Le raccord qui tombe juste est un plaisir à part.
Tous les rouleaux doivent venir du même bain.

canapé, séjour
Là où tout le monde se retrouve
Sur le canapé, chacun a sa place attitrée\u00A0?
De quoi avoir hâte de rentrer.
Une pièce réussie, c’est celle où l’on s’attarde.
Avant d’acheter un canapé, on mesure aussi les portes.

luminaire, lampe, éclairage
Tout est une question de lumière
Plafonnier ou petites lampes\u00A0?
La même pièce, une tout autre ambiance.
C’est le soir qu’un intérieur se révèle.
Plusieurs sources à des hauteurs différentes réchauffent une pièce.

chêne, noyer, bois massif
Le bois a toujours le dernier mot
Bois clair ou bois foncé\u00A0?
Une matière qui se patine avec la vie de la maison.
Le veinage se révèle à la première couche de finition.
Le bois massif se tient à distance des radiateurs.`),
  },
  {
    nicheIds: ['realEstate'],
    tradeCues: splitList('courtier*, courtage'),
    subjects: parseSubjects(`
appartement, t2, t3, t4
Et si c’était [ta|votre] future adresse\u00A0?
Dans un appartement, quel critère passe avant tout\u00A0?
Les photos donnent une idée, la visite donne la réponse.
On sait souvent dès l’entrée si l’on s’y voit.
Les comptes rendus de copropriété annoncent les travaux à venir.

estimation
Combien vaut vraiment ce logement\u00A0?
Qu’est-ce qui fait la valeur d’un logement, selon [toi|vous]\u00A0?
Connaître le juste prix aide à décider sereinement.
Derrière les mètres carrés, il y a toujours des souvenirs.
Les prix de vente réels en disent plus que les prix affichés.

premier achat, remise des clés
Des clés, et tout commence
Quelle est la première chose à faire dans un nouveau logement\u00A0?
Tout projet commence par une simple conversation.
Un trousseau pèse peu, mais il change une vie.
Mieux vaut connaître son budget, frais compris, avant de visiter.`),
  },
  {
    nicheIds: ['plants'],
    tradeCues: splitList('fleur*, paysag*, maraich*, pepinier*'),
    subjects: parseSubjects(`
monstera, pothos, philodendron
Un air de jungle à la maison
Combien de plantes vivent chez [toi|vous]\u00A0?
Un peu de vert, et la pièce prend vie.
Une nouvelle feuille qui se déroule, c’est l’événement de la semaine.
Des feuilles dépoussiérées captent mieux la lumière.

orchidée
L’orchidée récompense la patience
[As-tu|Avez-vous] déjà fait refleurir une orchidée\u00A0?
Des fleurs qui tiennent compagnie pendant des semaines.
Des mois sans rien, puis une tige apparaît.
Il ne doit jamais rester d’eau au fond du cache-pot.

cactus, succulente
Petites plantes, grand caractère
[Arroses-tu|Arrosez-vous] trop, ou pas assez\u00A0?
Un rebord de fenêtre ensoleillé leur suffit.
Elles poussent lentement, et chaque changement se remarque.
On laisse la terre sécher entièrement entre deux arrosages.

bouquet, pivoine, tulipe, dahlia, mimosa, renoncule
Des fleurs, même sans occasion
Quelle fleur [te|vous] fait craquer à tous les coups\u00A0?
Quelques tiges, et toute la pièce change d’humeur.
Les fleurs disent très bien ce qu’on n’ose pas dire.
En vase, on recoupe les tiges et on change l’eau tous les deux jours.

potager, tomate, semis
Le potager, école de patience
Que [rêves-tu|rêvez-vous] de faire pousser\u00A0?
Rien n’a le goût de ce qu’on vient de cueillir.
Chaque matin, on fait le tour pour voir ce qui a bougé.
On arrose au pied, de préférence le matin.

bouture, bouturage
Une plante peut en cacher une autre
Les boutures\u00A0: dans l’eau ou en terre\u00A0?
Un bout de tige, et la collection s’agrandit.
La première racine fait toujours son petit effet.
On coupe juste sous un nœud, avec une lame propre.`),
  },
  {
    nicheIds: ['pets'],
    tradeCues: splitList('toilett*, canin*, veterin*'),
    subjects: parseSubjects(`
chiot
Petit chiot, grande aventure
Quelle a été la première bêtise de [ton|votre] chien\u00A0?
Les bonnes habitudes se prennent dès les premiers mois.
Un chiot a deux vitesses\u00A0: à fond et endormi.
Deux minutes d’exercice, plusieurs fois par jour, suffisent pour apprendre.

chat, chaton
Ici, c’est le chat qui décide
Où [ton|votre] chat fait-il sa sieste\u00A0?
Sa Majesté mérite bien quelques attentions.
La confiance d’un chat se gagne, et c’est ce qui fait son prix.
Beaucoup de chats préfèrent boire loin de leur gamelle.

toilettage, brossage, pelage
Une mise en beauté qui a du chien
L’heure du bain\u00A0: fête ou tragédie\u00A0?
Un poil tout doux, et deux fois plus de câlins.
Ils savent très bien quand ils sont beaux.
On démêle avant le bain, car l’eau resserre les nœuds.

promenade, balade
Le mot magique\u00A0: promenade
Quelle est la balade préférée de [ton|votre] chien\u00A0?
Pour lui, c’est le grand moment de la journée.
Le même chemin, et pourtant mille odeurs nouvelles.
Laisser un chien renifler l’occupe autant que la marche.`),
  },
  {
    nicheIds: ['parenting'],
    tradeCues: splitList('creche, nounou, maternelle'),
    subjects: parseSubjects(`
coucher, dodo, sieste
Le marchand de sable se fait désirer
Quelle est la meilleure excuse entendue pour ne pas dormir\u00A0?
Chaque famille peut trouver son propre rythme.
C’est toujours au moment d’éteindre qu’arrivent les grandes questions.
Un rituel court, toujours dans le même ordre, donne des repères.

rentrée, cartable
La rentrée, toute une aventure
Qui a le plus le trac\u00A0: les enfants ou les parents\u00A0?
Un peu de préparation, et les matins s’allègent.
Le cartable paraît toujours plus grand qu’eux.
Les vêtements et le sac se préparent la veille.

jouet, doudou
Jouer, c’est du sérieux
Quel jouet a marqué [ton|votre] enfance\u00A0?
De quoi inventer des histoires pendant des heures.
Le préféré n’est jamais celui qu’on avait prévu.
Ranger une partie des jouets, puis les ressortir, relance l’intérêt.`),
  },
];
