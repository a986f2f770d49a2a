import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const wellbeingSubjects: SubjectGroup[] = [
  {
    nicheIds: ['fitness'],
    tradeCues: splitList('sport*, running, course, crossfit, boxe, trail'),
    subjects: parseSubjects(`
squat
Le squat, on adore le détester
La séance jambes\u00A0: la préférée ou la plus redoutée\u00A0?
Quelques réglages suffisent souvent à changer les sensations.
Le lendemain, ce sont les escaliers qui font le bilan.
Tout le pied reste au sol, et les genoux suivent les orteils.

gainage, planche, abdos
Une minute de gainage, c’est long
Quel est [ton|votre] record en planche\u00A0?
Un bout de sol suffit pour commencer.
Le chrono n’avance jamais aussi lentement qu’en gainage.
Dès que le dos se creuse, la série est terminée.

musculation, muscu, haltère
La force se construit série après série
Quel exercice ne manque jamais à [ta|votre] séance\u00A0?
Tout le monde a commencé avec la barre à vide.
Un jour, la charge qui faisait peur devient l’échauffement.
Noter ses charges est le moyen le plus simple de voir ses progrès.

running, course à pied, marathon, trail, footing
Un kilomètre après l’autre
Courir\u00A0: en musique ou en silence\u00A0?
Le plus dur, c’est de lacer ses chaussures.
Derrière chaque arrivée, il y a des sorties que personne n’a vues.
En sortie facile, on doit pouvoir tenir une conversation.

étirement, mobilité, souplesse
Quelques minutes pour se déplier
Les étirements\u00A0: rituel ou grand oubli\u00A0?
Un moment pour bouger sans chercher la performance.
Les progrès se comptent en millimètres, puis un jour ils se voient.
On s’étire sans à-coups, en restant en deçà de la douleur.`),
  },
  {
    nicheIds: ['yoga'],
    tradeCues: splitList('pilates, sophro*, medit*, bien etre, mass*, spa'),
    subjects: parseSubjects(`
méditation
S’asseoir, respirer, recommencer
Méditer\u00A0: plutôt le matin ou le soir\u00A0?
Quelques minutes où il n’y a rien à réussir.
L’esprit s’échappe, on revient. C’est toute la pratique.
Trois minutes chaque jour, à la même heure, font un très bon début.

respiration, pranayama
Tout commence par le souffle
À quand remonte [ta|votre] dernière grande inspiration\u00A0?
Une pause qu’on emporte partout avec soi.
Quand le souffle ralentit, la pièce entière semble plus calme.
Une main sur le ventre aide à sentir le souffle sans le forcer.

yin, nidra, relaxation
Ralentir, c’est aussi pratiquer
Qu’est-ce qui [t’|vous ]aide à ralentir\u00A0?
Une couverture, un coussin et rien d’autre à faire.
Rester immobile est parfois la posture la plus exigeante.
Le corps refroidit vite au repos\u00A0: mieux vaut prévoir des chaussettes.

vinyasa, salutation au soleil
Un souffle, un mouvement
Quelle posture [attends-tu|attendez-vous] à chaque séance\u00A0?
Le temps d’un enchaînement, la liste de choses à faire attendra.
Il y a ce moment où l’on cesse de compter et où tout s’enchaîne.
Si le souffle s’emballe, la posture de l’enfant est toujours permise.

pilates
Le Pilates, tout en précision
Quel exercice [te|vous] fait le plus trembler\u00A0?
De quoi découvrir des muscles insoupçonnés.
Vu de loin, ça a l’air facile. Vu du tapis, beaucoup moins.
Cinq répétitions lentes valent mieux que vingt bâclées.

massage
Un massage, et le monde attendra
Dos, nuque ou pieds\u00A0: on commence par où\u00A0?
Un moment où personne ne demande rien.
Le premier grand soupir dit que la pause a commencé.
Il ne faut jamais hésiter à demander plus ou moins de pression.`),
  },
  {
    nicheIds: ['hair'],
    tradeCues: splitList('barb*'),
    subjects: parseSubjects(`
balayage, mèches
Un peu de lumière dans les cheveux
Reflets dorés ou reflets froids\u00A0?
De quoi avoir l’air de rentrer de vacances.
C’est au séchage que les reflets se révèlent.
Des cheveux éclaircis apprécient un masque par semaine.

coloration, colo, couleur
Une couleur, et tout change
Quelle couleur [oserais-tu|oseriez-vous] pour une journée\u00A0?
Parfois, un simple reflet suffit à se redécouvrir.
Le rinçage garde toujours son petit suspense.
L’eau tiède préserve mieux la couleur que l’eau chaude.

frange
La grande question de la frange
La frange\u00A0: oui, non ou plus jamais\u00A0?
Changer de tête sans toucher à la longueur.
Quelques coups de ciseaux, et le regard change.
La frange se sèche en premier, avant qu’elle prenne un pli.

boucles, cheveux bouclés
Place aux boucles
Les boucles\u00A0: à l’air libre ou au diffuseur\u00A0?
Avec la bonne coupe, elles trouvent leur place toutes seules.
Il n’y a pas deux têtes bouclées pareilles.
Les boucles se démêlent mouillées, avec un soin.

barbe
Une barbe, ça se dessine
Barbe de trois jours ou barbe fournie\u00A0?
Des contours nets changent tout un visage.
Ici, tout se joue au millimètre.
Une barbe se taille sèche\u00A0: mouillée, elle paraît plus longue.`),
  },
  {
    nicheIds: ['beauty'],
    tradeCues: splitList('ongl*, nail*, esthet*, cils, maquill*'),
    subjects: parseSubjects(`
manucure, ongle, vernis, nail art, semi permanent
Du style jusqu’au bout des ongles
Nude discret ou couleur qui claque\u00A0?
Un petit plaisir qu’on a sous les yeux toute la journée.
Le choix de la couleur prend parfois plus de temps que prévu.
Une goutte d’huile chaque soir garde les cuticules souples.

cils, sourcils
Tout est dans le regard
Effet naturel ou regard intense\u00A0?
Quelques minutes de gagnées chaque matin.
Un millimètre suffit à changer une expression.
Un goupillon propre remet tout en place en quelques secondes.

soin visage, soin du visage, sérum
Un moment pour sa peau
Combien d’étapes dans [ta|votre] routine du soir\u00A0?
Une vraie pause, les yeux fermés.
Chaque peau a son histoire, et tout commence par l’écouter.
On introduit un seul nouveau produit à la fois.

maquillage, rouge à lèvres
Le maquillage, un terrain de jeu
Quel produit ne quitte jamais [ta|votre] trousse\u00A0?
Se ressembler, avec un petit quelque chose en plus.
Le meilleur moment reste le premier regard dans le miroir.
Une teinte se vérifie toujours à la lumière du jour.`),
  },
];
