import type { SubjectGroup } from '../../../domain/writing/subjects';
import { parseSubjects } from '../parseSubjects';
import { splitList } from '../splitList';

export const subjectGroups: SubjectGroup[] = [
  {
    nicheIds: ['bakery', 'cafe', 'restaurant', 'cooking'],
    tradeCues: splitList(
      'traiteur, epicerie*, food*, pizz*, bouch*, chocolat*, glacier*, fromag*, creperie, maraich*, primeur',
    ),
    subjects: parseSubjects(`
levain
Le levain prend son temps
Plutôt croûte ou plutôt mie\u00A0?
Une tranche épaisse, du beurre, et tout est dit.
De la farine, de l’eau et du temps\u00A0: ça tient toujours un peu de la magie.
Un pain au levain se tranche une fois refroidi, sinon la mie colle.

pain, baguette, miche
Rien ne vaut du bon pain
Le croûton\u00A0: on se bat pour l’avoir ou on le laisse\u00A0?
Avec du bon pain, le repas le plus simple devient un festin.
Le chant de la croûte à la sortie du four, on ne s’en lasse pas.
Le pain se garde dans un torchon, jamais au frigo.

croissant, viennoiserie, pain au chocolat, chocolatine, pain aux raisins
Ça vaut bien quelques miettes
Une viennoiserie, ça se trempe ou pas\u00A0?
Avec un café, la journée commence du bon pied.
Chaque feuillet, c’est un pliage, un repos et beaucoup de patience.
Trois minutes au four réveillent un feuilletage. Le micro-ondes le ramollit.

brioche
La brioche, tout en douceur
La brioche\u00A0: nature, grillée ou tartinée\u00A0?
De quoi donner envie de traîner au petit déjeuner.
Le meilleur moment, c’est quand la mie file entre les doigts.
Une brioche de la veille fait un excellent pain perdu.

gâteau, entremets
Toujours une place pour du gâteau
Quel gâteau a le goût de [ton|votre] enfance\u00A0?
Pas besoin d’une grande occasion pour sortir les petites assiettes.
Le silence à la première bouchée reste le plus beau compliment.
Pour des parts nettes, on passe la lame sous l’eau chaude.

tarte, tartelette
Une part de tarte, et tout va mieux
On attaque par la pointe ou par le bord\u00A0?
Le plus dur sera de couper des parts égales.
Foncer une pâte bien droite, c’est une petite victoire à chaque fois.
Une pâte bien refroidie se rétracte moins à la cuisson.

galette des rois, frangipane
Qui aura la fève\u00A0?
Frangipane ou couronne briochée\u00A0?
Une part tiède, et tout le monde redevient un enfant.
L’odeur de l’amande chaude suffit à faire venir du monde.
Dix minutes à four doux rendent son croustillant au feuilletage.

cookie, sablé, biscuit
Un seul biscuit\u00A0? Mission impossible
Plutôt croquant ou plutôt fondant\u00A0?
Voilà le goûter tout trouvé.
Le plus difficile, c’est d’attendre que la plaque refroidisse.
Les biscuits durcissent en refroidissant\u00A0: on les sort encore un peu tendres.

glace, sorbet
Une boule ou deux\u00A0?
Cornet ou petit pot\u00A0?
Il reste toujours de la place pour une glace.
Choisir son parfum, c’est une affaire sérieuse à tout âge.
Sortie quelques minutes avant, une glace a bien plus de goût.

espresso, expresso, cappuccino, latte
La pause café, c’est sacré
Le premier café, c’est à quelle heure\u00A0?
Quelques minutes rien qu’à soi, une tasse à la main.
L’odeur du café fraîchement moulu fait toujours son effet.
Le café se moud au dernier moment pour garder ses arômes.

brunch
Le brunch, l’art de prendre son temps
Au brunch, on commence par le sucré ou le salé\u00A0?
La grasse matinée et un bon repas, sans avoir à choisir.
Les meilleures tables sont celles que personne ne veut quitter.
Un plat sucré et un salé au milieu de la table, et tout le monde goûte à tout.

pizza
La pizza met tout le monde d’accord
Les bords de la pizza, on les mange ou on les laisse\u00A0?
Voilà la question du dîner réglée.
Voir la pâte gonfler au four, c’est un spectacle à chaque fois.
Une part se réchauffe à la poêle pour rester croustillante.

burger
Un burger, ça se mange à deux mains
Le burger\u00A0: avec les doigts ou avec les couverts\u00A0?
Il ne reste qu’à prévoir quelques serviettes.
Tout l’art est de le faire tenir jusqu’à la dernière bouchée.
Un pain toasté résiste bien mieux à la sauce.

soupe, velouté
Le réconfort tient dans un bol
La soupe\u00A0: moulinée ou avec des morceaux\u00A0?
Un morceau de pain à côté, et il ne manque rien.
Une marmite qui mijote, et toute la cuisine sent bon.
Faire revenir les légumes avant de mouiller donne bien plus de goût.

fromage, comté, camembert, reblochon, mont d’or, tomme, brie
De quoi en faire tout un fromage
Fromage ou dessert\u00A0?
Un peu de pain, et c’est déjà un repas.
Il y a toujours quelqu’un pour en reprendre, juste pour finir son pain.
Le fromage se sort du frigo une demi-heure avant de servir.

huître, fruits de mer, saint-jacques, langoustine
Un peu de mer dans l’assiette
Quel produit de la mer [te|vous] fait craquer\u00A0?
Un air de bord de mer, sans faire la route.
Avec la mer, c’est la marée qui décide du programme.
Les produits de la mer se transportent dans un sac isotherme.

choucroute, blanquette, bourguignon, cassoulet, pot-au-feu
Un plat qui rassemble
Quel plat [te|vous] rappelle les dimanches en famille\u00A0?
Le genre de plat qui fait rester à table.
Ces recettes-là ne se pressent pas.
Un plat mijoté se réchauffe à feu doux, à couvert.

macaron
Petit macaron, grand dilemme
Quel parfum disparaît en premier de la boîte\u00A0?
Deux bouchées, et on pense déjà au suivant.
On guette toujours la collerette derrière la vitre du four.
Un macaron se sort du frigo un quart d’heure avant la dégustation.

bûche
La bûche, clou du repas
Bûche pâtissière ou bûche glacée\u00A0?
Un souci de moins pour le repas de fête.
Plus personne n’a faim, et pourtant tout le monde en prend.
Une lame passée sous l’eau chaude donne des tranches nettes.

fraise
Le goût des fraises, tout simplement
Les fraises\u00A0: nature, au sucre ou à la chantilly\u00A0?
Un goût de beaux jours à chaque bouchée.
Leur parfum arrive toujours avant elles.
On rince les fraises avant de les équeuter, jamais après.`),
  },
  {
    nicheIds: ['restaurant'],
    tradeCues: splitList('vin, vins, cavist*, vigneron*, viticult*, bar, brasse*, biere*'),
    subjects: parseSubjects(`
vin, cuvée
Un vin, c’est une histoire à partager
Rouge, blanc ou rosé\u00A0?
Il ne manque que la bonne compagnie.
Il y a toute une année de météo dans une bouteille.
Un blanc servi trop froid perd ses arômes.

bière, ipa
Une histoire de malt et de houblon
Blonde, ambrée ou brune\u00A0?
Il ne manque qu’une planche et des amis.
Quatre ingrédients, et jamais deux bières pareilles.
La bière se garde debout, à l’abri de la lumière.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('apicult*, miel*, ruche*'),
    subjects: parseSubjects(`
miel
Tout un paysage dans un pot de miel
Le miel\u00A0: liquide ou crémeux\u00A0?
Une cuillerée, et la tartine change de dimension.
Chaque récolte a le goût des fleurs de sa saison.
Un miel qui cristallise, c’est normal. Un bain-marie tiède l’assouplit.

abeille, ruche, essaim
Ça bourdonne par ici
Qu’[aimerais-tu|aimeriez-vous] savoir sur les abeilles\u00A0?
Derrière chaque pot, il y a des milliers d’allers-retours.
Devant une ruche, on apprend vite à ralentir ses gestes.
Une coupelle d’eau avec des cailloux permet aux abeilles de boire sans se noyer.`),
  },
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
