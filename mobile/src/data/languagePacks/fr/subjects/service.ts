import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const serviceSubjects: SubjectGroup[] = [
  {
    nicheIds: ['travel'],
    tradeCues: splitList('gite*, hotel*, camping, rando*, touris*'),
    subjects: parseSubjects(`
randonnée, rando, montagne
La vue se mérite
Le plus dur\u00A0: la montée ou la descente\u00A0?
Quelques heures là-haut valent une semaine de pause.
Le pique-nique a toujours meilleur goût au sommet.
On consulte la météo et on télécharge la carte avant de partir.

plage, mer
L’appel de la mer
Dans l’eau tout de suite ou orteil par orteil\u00A0?
Le bruit des vagues fait le reste.
On a beau la connaître, on s’arrête toujours pour la regarder.
Tôt le matin, la lumière est douce et la place ne manque pas.

road trip, van
La route fait partie du voyage
Au volant ou à la playlist\u00A0?
S’arrêter où l’on veut, c’est déjà les vacances.
Les meilleurs arrêts n’étaient pas sur la carte.
Des étapes courtes laissent de la place aux détours.

valise, bagage
L’art de boucler sa valise
La valise\u00A0: une semaine avant ou la veille au soir\u00A0?
Voyager léger, c’est déjà se reposer.
On emporte toujours une tenue qui ne verra pas le jour.
L’indispensable voyage dans le bagage à main.`),
  },
  {
    nicheIds: ['travel', 'photography'],
    tradeCues: splitList('gite*, hotel*'),
    subjects: parseSubjects(`
coucher de soleil, lever de soleil, lumière dorée
Quand le ciel fait son spectacle
Lever ou coucher de soleil\u00A0?
Le genre de lumière qui vaut le déplacement.
Ça dure quelques minutes, et tout le monde se tait.
Les plus belles couleurs arrivent souvent quand le soleil est sous l’horizon.`),
  },
  {
    nicheIds: ['marketing'],
    tradeCues: splitList('coach*, consult*, freelance, graphis*, web*, podcast*'),
    subjects: parseSubjects(`
newsletter, emailing
Un mail qu’on a envie d’ouvrir
Quelle newsletter [lis-tu|lisez-vous] vraiment\u00A0?
Un rendez-vous direct, sans passer par un algorithme.
Le doigt hésite toujours un peu avant d’envoyer.
Un mail, une idée, un seul lien à cliquer.

seo, référencement
Être trouvé au bon moment
[Vas-tu|Allez-vous] parfois en deuxième page de Google\u00A0?
De futurs clients cherchent déjà une réponse.
Le référencement ressemble à un potager\u00A0: on récolte des mois après.
Chaque question fréquente d’un client mérite sa propre page.

logo, identité visuelle, branding
Reconnaissable au premier regard
Quel logo [saurais-tu|sauriez-vous] dessiner de mémoire\u00A0?
Une image juste parle avant le premier mot.
Derrière une forme simple, il y a des dizaines d’essais.
Un bon logo reste lisible en tout petit et en noir et blanc.

site web, site internet
Un site, c’est une vitrine
Qu’est-ce qui [te|vous] fait quitter un site aussitôt\u00A0?
Une porte ouverte à toute heure.
Le plus long est souvent de décider quoi enlever.
Un site se teste d’abord sur un téléphone.

podcast, épisode
À glisser dans ses oreilles
Où [écoutes-tu tes|écoutez-vous vos] podcasts\u00A0?
De quoi rendre le prochain trajet trop court.
Le meilleur se dit souvent quand on oublie le micro.
Une pièce meublée sonne mieux qu’une pièce vide.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('plomb*, chauffag*'),
    subjects: parseSubjects(`
radiateur, chaudière, chauffage
Le chauffage, on y pense avant le froid
Le chauffage, on l’allume à partir de quand\u00A0?
Un logement bien chauffé, c’est un souci de moins.
Les pannes choisissent toujours le jour le plus froid.
Un radiateur dégagé diffuse mieux sa chaleur.

robinet, siphon, canalisation
La plomberie, ça coule de source
[Sais-tu|Savez-vous] où couper l’eau chez [toi|vous]\u00A0?
Un petit souci réglé tôt reste un petit souci.
Un travail réussi, ici, c’est celui qu’on oublie.
Un compteur qui tourne robinets fermés signale une fuite.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('garag*, mecani*, auto, automobile, velo*, cycl*'),
    subjects: parseSubjects(`
pneu
Tout repose sur les pneus
À quand remonte [ton|votre] dernier contrôle de pression\u00A0?
De quoi prendre la route l’esprit tranquille.
L’usure d’un pneu raconte toute une façon de rouler.
La pression se vérifie à froid, une fois par mois.

révision, vidange, frein
Bien entretenir pour aller loin
Combien de kilomètres au compteur\u00A0?
Mieux vaut un passage à l’atelier qu’un arrêt au bord de la route.
Le petit bruit disparaît toujours en arrivant à l’atelier.
Un contrôle se prévoit quelques semaines avant un long trajet.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('musi*, chant*, guitar*, piano, danse*'),
    subjects: parseSubjects(`
guitare, piano
Une note après l’autre
Quel morceau [rêves-tu|rêvez-vous] de savoir jouer\u00A0?
Il n’y a pas d’âge pour jouer son premier morceau.
Un jour, le passage impossible passe tout seul.
Un passage difficile se travaille d’abord très lentement.

danse, chorégraphie
[Entre|Entrez] dans la danse
Quelle chanson [te|vous] fait danser à tous les coups\u00A0?
Il n’y a que le premier pas qui coûte.
Il y a ce moment où l’on arrête de compter.
Se filmer aide à voir ce que le miroir ne montre pas.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('menage, nettoyage, conciergerie'),
    subjects: parseSubjects(`
ménage, nettoyage, vitres
Le plaisir d’un intérieur tout propre
Quelle corvée [confierais-tu|confieriez-vous] sans hésiter\u00A0?
Rentrer, et n’avoir plus rien à faire.
Le dernier coup d’œil avant de fermer la porte vaut tous les efforts.
On nettoie toujours de haut en bas.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('soutien scolaire, prof, professeur*, cours particulier*'),
    subjects: parseSubjects(`
examen, bac, brevet, révisions
Réviser, ça s’apprend
Les révisions\u00A0: le matin ou le soir\u00A0?
Avec une méthode, la montagne redevient une suite de marches.
Rien ne vaut le moment où tout s’éclaire.
Se tester sans ses notes marche mieux que relire.

maths, mathématiques
Les maths, une affaire de déclic
Les maths\u00A0: bon ou mauvais souvenir\u00A0?
Il suffit parfois d’une autre explication.
Une erreur comprise vaut dix exercices recopiés.
Refaire un exercice sans la correction montre ce qui est acquis.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('compta*, gestion*'),
    subjects: parseSubjects(`
facture, comptabilité, compta
Des comptes clairs, l’esprit libre
La paperasse\u00A0: au fil de l’eau ou au dernier moment\u00A0?
Moins de temps dans les papiers, plus pour son métier.
Il manque toujours un ticket, et c’est toujours le plus gros.
Un quart d’heure de classement par semaine évite des journées de rattrapage.`),
  },
];
