import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const creativeSubjects: SubjectGroup[] = [
  {
    nicheIds: ['fashion'],
    tradeCues: splitList('friperie, coutur*, vetement*'),
    subjects: parseSubjects(`
robe
Une robe, et la tenue est faite
Une robe\u00A0: avec des baskets ou des talons\u00A0?
Une seule pièce à enfiler, et plus de question devant l’armoire.
On reconnaît la bonne au sourire devant le miroir.
Une robe s’essaie avec les chaussures qui l’accompagneront.

jeans, denim
À la recherche du jean parfait
Coupe droite, large ou ajustée\u00A0?
Le bon jean est celui qu’on remet sans réfléchir.
Le denim fait partie des rares choses qui gagnent à vieillir.
Un jean se lave à froid, sur l’envers.

pull, maille, gilet
La maille, ce petit refuge
Maille fine ou grosse maille\u00A0?
Le genre de pièce qu’on ne veut plus quitter.
Une maille se choisit d’abord avec les mains.
La maille sèche à plat et se range pliée.

vintage, seconde main, friperie
Une seconde vie, ça a du style
Quelle est [ta|votre] plus belle trouvaille\u00A0?
Peu de chances de croiser la même pièce dans la rue.
On se demande toujours où ces pièces sont allées avant.
Les tailles ont changé avec le temps\u00A0: mieux vaut se fier aux mesures.

sac, cabas, pochette
Toute une vie dans un sac
Quel objet improbable traîne dans [ton|votre] sac\u00A0?
Le détail qui termine une tenue.
Peu d’objets nous suivent d’aussi près.
Rembourré de papier, un sac rangé garde sa forme.`),
  },
  {
    nicheIds: ['handmade', 'fashion'],
    tradeCues: splitList('bijou*, joaill*'),
    subjects: parseSubjects(`
bijou, collier, bracelet, bague, boucles d’oreilles
Un bijou, et tout s’éclaire
Plutôt doré ou argenté\u00A0?
À offrir, ou à s’offrir sans raison.
Les plus petits objets portent souvent les plus grands souvenirs.
Les bijoux se mettent en dernier, après le parfum et la crème.`),
  },
  {
    nicheIds: ['handmade'],
    tradeCues: splitList(
      'ceram*, poter*, potier*, bougie*, savon*, tricot*, crochet, coutur*, brod*',
    ),
    subjects: parseSubjects(`
poterie, céramique, tasse, bol, grès
De la terre, du feu et deux mains
[As-tu|Avez-vous] une tasse que personne d’autre ne touche\u00A0?
Le quotidien est plus doux avec un objet fait main.
En céramique, c’est toujours le four qui a le dernier mot.
La céramique n’aime pas les écarts brusques de température.

bougie
Une bougie, et l’ambiance change
Parfum boisé, fleuri ou gourmand\u00A0?
Une allumette, et la soirée commence.
La cire ne se laisse jamais presser.
Une mèche coupée court avant l’allumage fume beaucoup moins.

savon
Le savon, petit luxe du quotidien
Quel parfum pour la douche du matin\u00A0?
De quoi rendre agréable le geste le plus banal.
La découpe révèle chaque fois un motif différent.
Un savon dure plus longtemps s’il sèche entre deux usages.

tricot, crochet, laine
Une maille après l’autre
Quelle couleur pour le prochain ouvrage\u00A0?
Il y a des heures de douceur dans chaque pièce.
Encore un rang, et la soirée y passe.
Un échantillon évite de tout défaire plus tard.

couture, broderie
De fil en aiguille
Uni ou à motifs\u00A0?
Ce sont les petits points qui font une pièce unique.
Le découd-vite fait aussi partie du métier.
On lave le tissu avant de le travailler, car il peut rétrécir.`),
  },
  {
    nicheIds: ['art'],
    tradeCues: splitList('tatou*, tattoo*, illustr*, graphis*'),
    subjects: parseSubjects(`
aquarelle
L’aquarelle n’en fait qu’à sa tête
Tons doux ou couleurs franches\u00A0?
Un peu de lumière à accrocher au mur.
L’eau fait la moitié du travail, rarement celle qu’on avait prévue.
L’aquarelle éclaircit en séchant\u00A0: on peut oser plus de pigment.

dessin, croquis, illustration
Tout part d’un trait
Crayon, encre ou tablette\u00A0?
Une image dit parfois ce que les mots ratent.
Derrière un trait juste, il y en a beaucoup d’effacés.
Regarder un dessin dans un miroir révèle ses déséquilibres.

toile, tableau, peinture
Au départ, la toile était blanche
Dans un tableau, que [regardes-tu|regardez-vous] en premier\u00A0?
Un seul tableau peut changer toute une pièce.
Le plus difficile est de savoir quand poser le pinceau.
Un tableau s’accroche à l’abri du soleil direct.

tatouage, tattoo
Une histoire à fleur de peau
Le prochain tatouage, ce serait où\u00A0?
Cette idée qui revient sans cesse mérite peut-être un dessin.
Confier sa peau à quelqu’un, ce n’est jamais anodin.
Avant une séance, on dort bien et on mange un vrai repas.`),
  },
  {
    nicheIds: ['photography'],
    tradeCues: splitList('videast*, wedding'),
    subjects: parseSubjects(`
portrait, séance photo, shooting
Un portrait qui [te|vous] ressemble
Devant l’objectif\u00A0: à l’aise ou envie de fuir\u00A0?
Inutile de savoir poser pour avoir de belles images.
La meilleure image arrive souvent entre deux poses.
Une tenue confortable se voit tout de suite sur les photos.

mariage, mariés
Un jour qui passe si vite
Dans un mariage, quel moment [t’|vous ]émeut le plus\u00A0?
La journée file, les images restent.
Les plus beaux instants ne figurent jamais sur le programme.
Une liste des photos de groupe fait gagner un temps précieux.

grossesse, nouveau-né, naissance
Ces instants qui filent trop vite
Quelle photo de famille [regardes-tu|regardez-vous] le plus\u00A0?
Ce sont des images qui prennent de la valeur chaque année.
Dans ces séances-là, personne ne regarde l’heure.
Des tenues unies laissent toute la place aux visages.

argentique, pellicule
L’argentique, l’art d’attendre
Couleur ou noir et blanc\u00A0?
Un grain qui ressemble déjà à un souvenir.
Quand les vues sont comptées, on regarde autrement.
Les pellicules se conservent au frais et au sec.`),
  },
  {
    nicheIds: ['books'],
    tradeCues: splitList('auteur*, autrice, ecriv*, edition*'),
    subjects: parseSubjects(`
roman
Encore un chapitre, promis
Quel roman [t’|vous ]a fait veiller trop tard\u00A0?
Quelques heures ailleurs, sans quitter le canapé.
Certains personnages restent bien après la dernière page.
Lire une page au hasard en dit plus que la quatrième de couverture.

polar, thriller
Un polar, et la nuit y passe
[Devines-tu|Devinez-vous] le coupable avant la fin\u00A0?
À commencer un soir sans réveil le lendemain.
Tous les indices étaient là, et on n’a rien vu.
Pour une série, l’ordre de parution évite les révélations.

bd, bande dessinée, manga
Des histoires plein les cases
Quelle série [as-tu|avez-vous] relue le plus souvent\u00A0?
On l’ouvre pour deux pages, on la referme à la fin.
Une case se lit en une seconde et se dessine en des heures.
Une seconde lecture, juste pour les images, révèle mille détails.

dédicace
Un livre, une rencontre
Quelle dédicace [gardes-tu|gardez-vous] précieusement\u00A0?
Quelques mots à l’encre, et l’exemplaire devient unique.
On écrit seul et on lit seul, alors se rencontrer compte double.
Préparer une question évite le trou de mémoire devant la table.`),
  },
];
