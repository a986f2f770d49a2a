import { parseSubjectGroups } from '../parseSubjects';

export const subjectGroups = parseSubjectGroups(`
# bakery, cafe, restaurant, cooking | traiteur, epicerie*, food*, pizz*, bouch*, chocolat*, glacier*, fromag*, creperie, maraich*, primeur

levain
Le levain prend son temps
Plutôt croûte ou plutôt mie ?
Une tranche épaisse, du beurre, et tout est dit.
De la farine, de l’eau et du temps : ça tient toujours un peu de la magie.
Un pain au levain se tranche une fois refroidi, sinon la mie colle.

pain, baguette, miche
Rien ne vaut du bon pain
Le quignon, on se bat pour l’avoir ou on le laisse ?
Avec du bon pain, le repas le plus simple devient un festin.
Le chant de la croûte à la sortie du four, on ne s’en lasse pas.
Le pain se garde dans un torchon, jamais au frigo.

croissant, viennoiserie, pain au chocolat, chocolatine, pain aux raisins
Ça vaut bien quelques miettes
Une viennoiserie, ça se trempe ou pas ?
Avec un café, la journée commence du bon pied.
Chaque feuillet, c’est un pliage, un repos et beaucoup de patience.
Trois minutes au four réveillent un feuilletage. Le micro-ondes le ramollit.

brioche
La brioche, tout en douceur
La brioche : nature, grillée ou tartinée ?
De quoi donner envie de traîner au petit déjeuner.
Le meilleur moment, c’est quand la mie file entre les doigts.
Une brioche de la veille fait un excellent pain perdu.

gâteau, entremets, cheesecake, fraisier, layer cake
Toujours une place pour du gâteau
Quel gâteau a le goût de [ton|votre] enfance ?
Pas besoin d’une grande occasion pour sortir les petites assiettes.
Le silence à la première bouchée reste le plus beau compliment.
Pour des parts nettes, on passe la lame sous l’eau chaude.

tarte, tartelette
Une part de tarte, et tout va mieux
Une part de tarte, ça s’attaque par la pointe ou par le bord ?
Le plus dur sera de couper des parts égales.
Une tarte qui dore au four, ça se sent de loin.
Une pâte bien refroidie se rétracte moins à la cuisson.

galette des rois, frangipane
Qui aura la fève ?
Frangipane ou couronne briochée ?
Une part tiède, et tout le monde redevient un enfant.
L’odeur de l’amande chaude suffit à faire venir du monde.
Dix minutes à four doux rendent son croustillant au feuilletage.

cookie, sablé, biscuit
Un seul biscuit ? Mission impossible
Les biscuits : plutôt croquants ou moelleux ?
Voilà le goûter tout trouvé.
Le plus difficile, c’est d’attendre que la plaque refroidisse.
Les biscuits durcissent en refroidissant : on les sort encore un peu tendres.

glace, sorbet
Une boule ou deux ?
La glace : en cornet ou en pot ?
Il reste toujours de la place pour une glace.
Choisir son parfum, c’est une affaire sérieuse à tout âge.
Sortie quelques minutes avant, une glace a bien plus de goût.

espresso, expresso, cappuccino, latte, flat white, café filtre, café de spécialité
La pause café, c’est sacré
Le premier café, c’est à quelle heure ?
Quelques minutes rien qu’à soi, une tasse à la main.
L’odeur du café fraîchement moulu fait toujours son effet.
Le café se moud au dernier moment pour garder ses arômes.

brunch
Le brunch, l’art de prendre son temps
Au brunch, on commence par le sucré ou le salé ?
La grasse matinée et un bon repas, sans avoir à choisir.
Les meilleures tables sont celles que personne ne veut quitter.
Un plat sucré et un salé au milieu de la table, et tout le monde goûte à tout.

pizza
La pizza met tout le monde d’accord
Les bords de la pizza, on les mange ou on les laisse ?
Voilà la question du dîner réglée.
Voir la pâte gonfler au four, c’est un spectacle à chaque fois.
Une part se réchauffe à la poêle pour rester croustillante.

burger
Un burger, ça se mange à deux mains
Le burger : avec les doigts ou avec les couverts ?
Il ne reste qu’à prévoir quelques serviettes.
Tout l’art est de le faire tenir jusqu’à la dernière bouchée.
Un pain toasté résiste bien mieux à la sauce.

soupe, velouté
Le réconfort tient dans un bol
La soupe : moulinée ou avec des morceaux ?
De quoi se réchauffer.
Une marmite qui mijote, et toute la cuisine sent bon.
Faire revenir les légumes avant de mouiller donne bien plus de goût.

fromage, comté, camembert, reblochon, mont d’or, tomme, brie
De quoi en faire tout un fromage
Fromage ou dessert ?
Un peu de pain, et c’est déjà un repas.
Il y a toujours quelqu’un pour en reprendre, juste pour finir son pain.
Le fromage se sort du frigo une demi-heure avant de servir.

huître, fruits de mer, saint-jacques, langoustine
Un peu de mer dans l’assiette
Quel produit de la mer [te|vous] fait craquer ?
Un air de bord de mer, sans faire la route.
Avec la mer, c’est la marée qui décide du programme.
Les produits de la mer se transportent dans un sac isotherme.

choucroute, blanquette, bourguignon, cassoulet, pot-au-feu
Un plat qui rassemble
Quel plat [te|vous] rappelle les dimanches en famille ?
Le genre de plat qui fait rester à table.
Ces plats-là prennent leur temps, et ça se sent.
Un plat mijoté se réchauffe à feu doux, à couvert.

macaron
Petit macaron, grand dilemme
Quel parfum disparaît en premier de la boîte ?
Deux bouchées, et on pense déjà au suivant.
On guette toujours la collerette derrière la vitre du four.
Un macaron se sort du frigo un quart d’heure avant la dégustation.

bûche
La bûche, clou du repas
Bûche pâtissière ou bûche glacée ?
Un souci de moins pour le repas de fête.
Plus personne n’a faim, et pourtant tout le monde en prend.
Une lame passée sous l’eau chaude donne des tranches nettes.

tablette, ganache, praliné
Difficile de résister au chocolat
Chocolat noir, au lait ou blanc ?
Pas besoin d’excuse pour craquer.
L’odeur du chocolat fondu fait venir tout le monde.
Le chocolat se garde au sec, hors du frigo.

crêpe, gaufre, pancake
Ça sent bon le goûter
Quelle est [ta|votre] garniture préférée ?
On s’arrête rarement à la première.
Il suffit de l’odeur pour retomber en enfance.
La pâte gagne à reposer avant la cuisson.

éclair, paris-brest, saint-honoré
Un classique indémodable
Quelle est [ta|votre] pâtisserie préférée ?
Voilà le dessert tout trouvé.
Voir la pâte à choux gonfler, on ne s’en lasse pas.
La pâte à choux se déguste le jour même.

risotto, lasagnes, gnocchi
Un air d’Italie
Quel est [ton|votre] plat italien préféré ?
Le réconfort dans une assiette.
Quand le plat arrive, tout le monde se tait.
Le parmesan se râpe au dernier moment.

matcha, rooibos, infusion, thé vert, thé noir, tisane
Le temps d’une tasse
Quelle boisson accompagne [tes|vos] pauses ?
Une bonne raison de ralentir.
La préparation fait déjà partie du plaisir.
Une boîte opaque et bien fermée préserve les arômes.

terrasse
On se retrouve en terrasse ?
En terrasse : au soleil ou à l’ombre ?
Il ne reste qu’à choisir sa table.
Dehors, on s’attarde toujours un peu plus.
Arriver tôt laisse le choix de la table.

pâtes fraîches, spaghetti, tagliatelles, carbonara, raviolis
Un petit air d’Italie
Quelle sauce met tout le monde d’accord ?
Le genre d’assiette qu’on finit avec du pain.
Il suffit de dire « c’est prêt », et la table se remplit.
Une louche d’eau de cuisson lie le tout.

muffin, cupcake, brownie, donut, financier
C’est l’heure du goûter
Avec un café, un thé ou un verre de lait ?
Juste ce qu’il faut pour une pause sucrée.
Tant de soin, et tout disparaît en trois bouchées.
Une boîte hermétique évite que tout sèche trop vite.

sandwich, bagel, croque-monsieur, wrap, jambon-beurre
Pas besoin de couverts
Quel ingrédient ne doit jamais manquer ?
Pour les faims qui n’attendent pas.
Simple et bien fait, on ne s’en lasse pas.
La sauce s’ajoute au dernier moment, pour ne rien détremper.

salade, poke, bowl
De la couleur dans l’assiette
Quel est [ton|votre] ingrédient indispensable ?
De la fraîcheur, sans rester sur sa faim.
On part de trois fois rien, et on ne s’arrête plus.
On assaisonne au dernier moment pour garder le croquant.

sushi, ramen, curry, tacos, tajine, couscous
Un voyage sans valise
Quelle cuisine du monde [préfères-tu|préférez-vous] ?
Pour les jours où l’on a envie d’ailleurs.
Certaines saveurs emmènent loin dès la première bouchée.
Sauces et épices s’ajoutent petit à petit, en goûtant.

steak, entrecôte, côte de bœuf, bavette
Tout est dans la cuisson
Bleu, saignant ou à point ?
Un peu de fleur de sel, et tout est dit.
Rien que le bruit de la cuisson ouvre l’appétit.
La viande repose quelques minutes avant d’être tranchée.

smoothie, jus de fruits, citronnade, jus pressé
Un verre plein de couleur
Quel est [ton|votre] mélange préféré ?
Une pause fraîche, ça ne se refuse pas.
La première gorgée est toujours la meilleure.
On goûte avant de sucrer.

raclette, tartiflette, fondue savoyarde, aligot
Ça sent le fromage fondu
Il y a une saison pour ça, ou c’est toute l’année ?
De quoi réchauffer toute une tablée.
On dit qu’on n’a plus faim, puis on se ressert.
Une salade bien vinaigrée équilibre le repas.

chocolat
Le chocolat a toujours raison
Noir, au lait ou blanc ?
Certaines envies méritent un oui.
Il suffit de l’odeur pour craquer.
Le chocolat se fait fondre doucement, sans une goutte d’eau.

flan, tiramisu, riz au lait, crème brûlée
Il reste une place pour le dessert
Une cuillère ou deux ?
Un classique qui met tout le monde d’accord.
Personne n’avait plus faim, et pourtant il n’en reste rien.
Quelques heures au frais, et la texture est bien meilleure.

# restaurant | vin, vins, cavist*, vigneron*, viticult*, bar, brasse*, biere*

vin, cuvée
Un vin, c’est une histoire à partager
Rouge, blanc ou rosé ?
Il ne manque que la bonne compagnie.
Il y a toute une année de météo dans une bouteille.
Un blanc servi trop froid perd ses arômes.

bière, ipa
Une histoire de malt et de houblon
Blonde, ambrée ou brune ?
Il ne manque qu’une planche et des amis.
Quatre ingrédients, et jamais deux bières pareilles.
La bière se garde debout, à l’abri de la lumière.

cocktail, mojito, spritz
Tout est question d’équilibre
Plutôt fruité, amer ou acidulé ?
Des saveurs à découvrir tranquillement.
Tout commence par le bruit des glaçons.
Un verre bien froid limite la dilution.

# | apicult*, miel*, ruche*

miel
Tout un paysage dans un pot de miel
Le miel : liquide ou crémeux ?
Une cuillerée sur une tartine, et la journée commence bien.
Chaque récolte a le goût des fleurs de sa saison.
Un miel qui cristallise, c’est normal. Un bain-marie tiède l’assouplit.

abeille, ruche, essaim
Ça bourdonne par ici
Qu’[aimerais-tu|aimeriez-vous] savoir sur les abeilles ?
Derrière chaque pot, il y a des milliers d’allers-retours.
Devant une ruche, on apprend vite à ralentir ses gestes.
Une coupelle d’eau avec des cailloux permet aux abeilles de boire sans se noyer.

# fitness | sport*, running, course, crossfit, boxe, trail

squat, fentes, fessiers
Le squat, on adore le détester
La séance jambes : la préférée ou la plus redoutée ?
Quelques réglages suffisent souvent à changer les sensations.
Le lendemain, ce sont les escaliers qui font le bilan.
Tout le pied reste au sol, et les genoux suivent les orteils.

gainage, abdos
Une minute de gainage, c’est long
Quel est [ton|votre] record en planche ?
Un bout de sol suffit pour commencer.
Le chrono n’avance jamais aussi lentement qu’en gainage.
Dès que le dos se creuse, la série est terminée.

musculation, muscu, haltère
La force se construit série après série
Quel exercice ne manque jamais à [ta|votre] séance ?
Tout le monde a commencé avec la barre à vide.
Un jour, la charge qui faisait peur devient l’échauffement.
Noter ses charges est le moyen le plus simple de voir ses progrès.

running, course à pied, marathon, trail, footing
Un kilomètre après l’autre
Courir : en musique ou en silence ?
Le plus dur, c’est de lacer ses chaussures.
Derrière chaque arrivée, il y a des sorties que personne n’a vues.
En sortie facile, on doit pouvoir tenir une conversation.

étirement, mobilité, souplesse
Quelques minutes pour se déplier
Les étirements : rituel ou grand oubli ?
Un moment pour bouger sans chercher la performance.
Les progrès se comptent en millimètres, puis un jour ils se voient.
On s’étire sans à-coups, en restant en deçà de la douleur.

soulevé de terre, développé couché, traction
La technique d’abord
Quel mouvement [te|vous] résiste encore ?
Bien placé, on progresse mieux.
Un record, ça ne s’oublie pas.
Se filmer de profil aide à corriger le geste.

cardio, hiit, burpees, circuit training
On fait monter le cardio
Le cardio : plaisir ou corvée ?
De quoi se vider la tête.
On râle pendant, on sourit après.
On s’échauffe toujours avant d’accélérer.

courbature, jour de repos, récupération
Le repos fait partie du programme
Le lendemain : canapé ou petite marche ?
Un bon programme prévoit aussi des pauses.
Certains jours, les escaliers semblent deux fois plus longs.
Augmenter la charge peu à peu laisse le temps de s’adapter.

échauffement
Les minutes qu’on aimerait sauter
Qui avoue le zapper de temps en temps ?
Une bonne séance commence avant la première série.
Le corps aussi a besoin de démarrer en douceur.
On répète les mouvements de la séance, avec peu de charge.

motivation, régularité, discipline
Les jours sans comptent aussi
Qu’est-ce qui [t’|vous ]aide à ne pas lâcher ?
À plusieurs, c’est plus facile de tenir.
Le plus dur, c’est souvent d’enfiler ses baskets.
Avec un jour et une heure fixes, on négocie moins.

# yoga | pilates, sophro*, medit*, bien etre, mass*, spa

méditation
S’asseoir, respirer, recommencer
Méditer : plutôt le matin ou le soir ?
Quelques minutes où il n’y a rien à réussir.
L’esprit s’échappe, on revient. C’est toute la pratique.
Trois minutes chaque jour, à la même heure, font un très bon début.

respiration, pranayama
Tout commence par le souffle
À quand remonte [ta|votre] dernière grande inspiration ?
Une pause qu’on emporte partout avec soi.
Quand le souffle ralentit, la pièce entière semble plus calme.
Une main sur le ventre aide à sentir le souffle sans le forcer.

yin, nidra, relaxation
Ralentir, c’est aussi pratiquer
Qu’est-ce qui [t’|vous ]aide à ralentir ?
Une couverture, un coussin et rien d’autre à faire.
Rester immobile est parfois la posture la plus exigeante.
Le corps refroidit vite au repos : mieux vaut prévoir des chaussettes.

vinyasa, salutation au soleil
Un souffle, un mouvement
Quelle posture [attends-tu|attendez-vous] à chaque séance ?
Le temps d’un enchaînement, la liste de choses à faire attendra.
Il y a ce moment où l’on cesse de compter et où tout s’enchaîne.
Si le souffle s’emballe, la posture de l’enfant est toujours permise.

pilates
Le Pilates, tout en précision
Quel exercice [te|vous] fait le plus trembler ?
De quoi découvrir des muscles insoupçonnés.
Vu de loin, ça a l’air facile. Vu du tapis, beaucoup moins.
Cinq répétitions lentes valent mieux que vingt bâclées.

chien tête en bas, hatha, asana, tapis de yoga
Chaque pratique est différente
Plutôt séance du matin ou du soir ?
Un peu d’espace pour soi, sans rien à prouver.
La même posture n’est jamais celle de la veille.
C’est la posture qui s’adapte au corps, pas l’inverse.

posture de l’arbre, posture d’équilibre, inversion
Vaciller fait partie du jeu
Quelle posture [te|vous] résiste encore ?
Pas à pas, c’est bien moins impressionnant.
Un jour ça tient tout seul, le lendemain pas du tout.
Fixer un point immobile aide à se stabiliser.

massage
Un massage, et le monde attendra
Dos, nuque ou pieds : on commence par où ?
Un moment où personne ne demande rien.
Le premier grand soupir dit que la pause a commencé.
Il ne faut jamais hésiter à demander plus ou moins de pression.

# hair | barb*

balayage, mèches
Un peu de lumière dans les cheveux
Reflets dorés ou reflets froids ?
De quoi avoir l’air de rentrer de vacances.
C’est au séchage que les reflets se révèlent.
Des cheveux éclaircis apprécient un masque par semaine.

coloration, colo, couleur
Une couleur, et tout change
Quelle couleur de cheveux [rêves-tu|rêvez-vous] d’oser ?
Parfois, un simple reflet suffit à se redécouvrir.
Le meilleur moment, c’est la découverte dans le miroir.
L’eau tiède préserve mieux la couleur que l’eau chaude.

frange
La grande question de la frange
La frange : oui, non ou plus jamais ?
Changer de tête sans toucher à la longueur.
Quelques coups de ciseaux, et le regard change.
La frange se sèche en premier, avant qu’elle prenne un pli.

boucles, cheveux bouclés
Place aux boucles
Les boucles : à l’air libre ou au diffuseur ?
Avec la bonne coupe, elles trouvent leur place toutes seules.
Il n’y a pas deux têtes bouclées pareilles.
Les boucles se démêlent mouillées, avec un soin.

barbe
Une barbe, ça se dessine
Barbe de trois jours ou barbe fournie ?
Des contours nets changent tout un visage.
Ici, tout se joue au millimètre.
Une barbe se taille sèche : mouillée, elle paraît plus longue.

chignon, tresse
Mèche après mèche
Cheveux attachés ou lâchés ?
Une coiffure suffit à habiller une tenue.
La coiffure prend forme petit à petit.
Trop serrée, une coiffure fragilise les racines.

carré, coupe courte
Envie de changer de tête ?
Plutôt cheveux courts ou longs ?
Une nouvelle coupe, ça fait un bien fou.
Le premier coup de ciseaux fait toujours son effet.
Une photo aide à expliquer la coupe voulue.

cheveux blancs, cheveux gris
Une touche d’argent
On les couvre, on les fond ou on les assume ?
Il y a mille façons de bien les porter.
On se souvient toujours du premier.
Un shampoing violet de temps en temps atténue le jaune.

frisottis, fourches, cheveux secs, cheveux abîmés
Quand les longueurs réclament du soin
Qu’est-ce qui a marché pour [toi|vous] ?
Tout commence par un bon diagnostic.
Certains jours, les cheveux n’en font qu’à leur tête.
Avec la serviette, on presse sans frotter.

brushing, lissage, extensions
Envie de se voir autrement
Plutôt lisse ou ondulé ?
Il suffit parfois de peu pour se sentir bien.
Rien ne vaut le premier regard dans le miroir.
Avant tout appareil chauffant, on protège ses longueurs.

# beauty | ongl*, nail*, esthet*, cils, maquill*

manucure, ongle, vernis, nail art, semi permanent
Du style jusqu’au bout des ongles
Nude discret ou couleur qui claque ?
Un petit plaisir qu’on a sous les yeux toute la journée.
Le choix de la couleur prend parfois plus de temps que prévu.
Une goutte d’huile chaque soir garde les cuticules souples.

cils, sourcils
Tout est dans le regard
Côté regard : plutôt naturel ou intense ?
Un joli regard dès le réveil, ça change les matins.
Un millimètre suffit à changer une expression.
Un goupillon propre remet tout en place en quelques secondes.

soin visage, soin du visage, sérum
Un moment pour sa peau
Combien d’étapes dans [ta|votre] routine du soir ?
Une vraie pause, les yeux fermés.
Chaque peau a son histoire, et tout commence par l’écouter.
On introduit un seul nouveau produit à la fois.

maquillage, rouge à lèvres
Le maquillage, un terrain de jeu
Quel produit ne quitte jamais [ta|votre] trousse ?
Se ressembler, avec un petit quelque chose en plus.
Le meilleur moment reste le premier regard dans le miroir.
Une teinte se vérifie toujours à la lumière du jour.

épilation
Un souci en moins
Quelle méthode [te|vous] convient le mieux ?
Un rendez-vous, et on est tranquille un moment.
Chaque peau a son rythme.
Après la séance, mieux vaut éviter le soleil.

peau sèche, peau grasse, peau sensible, acné, cernes, points noirs
Chaque visage est unique
Qu’est-ce qui a marché pour [toi|vous] ?
La première étape, c’est de comprendre sa peau.
Ce qui réussit aux uns ne convient pas aux autres.
Les nouveaux produits se testent un par un.

crème solaire, protection solaire, spf
Pas seulement à la plage
Toute l’année ou seulement l’été ?
Un geste simple à ajouter le matin.
C’est l’étape la plus facile à oublier.
Le cou et les oreilles y ont droit aussi.

# fashion | friperie, coutur*, vetement*

robe
Une robe, et la tenue est faite
Une robe : avec des baskets ou des talons ?
Une seule pièce à enfiler, et plus de question devant l’armoire.
On reconnaît la bonne au sourire devant le miroir.
Une robe s’essaie avec les chaussures qui l’accompagneront.

jeans, denim
À la recherche du jean parfait
Coupe droite, large ou ajustée ?
Le bon jean est celui qu’on remet sans réfléchir.
Le denim fait partie des rares choses qui gagnent à vieillir.
Un jean se lave à froid, sur l’envers.

pull, maille, gilet
Rien de tel qu’une belle maille
Maille fine ou grosse maille ?
Le genre de pièce qu’on ne veut plus quitter.
Une maille se choisit d’abord avec les mains.
La maille sèche à plat et se range pliée.

vintage, seconde main, friperie
Une seconde vie, ça a du style
Quelle est [ta|votre] plus belle trouvaille ?
Peu de chances de croiser la même pièce dans la rue.
On se demande toujours où ces pièces sont allées avant.
Les tailles ont changé avec le temps : mieux vaut se fier aux mesures.

sac, cabas, pochette
Toute une vie dans un sac
Quel objet improbable traîne dans [ton|votre] sac ?
Le détail qui termine une tenue.
Peu d’objets nous suivent d’aussi près.
Rembourré de papier, un sac rangé garde sa forme.

veste, manteau, blazer, trench
La pièce qui fait la tenue
Coupe ajustée ou oversize ?
On l’enfile, et l’allure change.
Certaines pièces nous suivent des années.
À l’essayage, on regarde d’abord les épaules.

chaussure, sneakers, bottines
Chaussure à son pied
Combien de paires dans [ton|votre] placard ?
La bonne paire change toute une tenue.
On revient toujours à sa paire préférée.
Les chaussures s’essaient en fin de journée.

jupe, chemise, blouse, pantalon, t-shirt
Une pièce, plein de tenues
Plutôt uni ou imprimé ?
Du bureau au dîner, il suffit de changer de chaussures.
Il y a toujours une pièce qui sort plus que les autres.
Un lavage sur l’envers préserve la couleur.

garde-robe capsule, tri du dressing, basiques
Moins de pièces, plus de tenues
Quelle pièce survit à tous les tris ?
S’habiller le matin peut être plus simple.
Une armoire pleine, et on remet toujours la même chose.
Ce qui n’a pas servi depuis un an mérite une décision.

écharpe, foulard, bonnet, ceinture
Le détail qui fait la tenue
Tons neutres ou touche de couleur ?
Il suffit de peu pour réveiller ce qu’on a déjà.
On l’enfile en dernier, et ça se remarque en premier.
Sur une base sobre, un accessoire ressort mieux.

# handmade, fashion | bijou*, joaill*

bijou, collier, bracelet, bague, boucles d’oreilles
Un bijou, et tout s’éclaire
Plutôt doré ou argenté ?
À offrir, ou à s’offrir sans raison.
Les plus petits objets portent souvent les plus grands souvenirs.
Les bijoux se mettent en dernier, après le parfum et la crème.

# handmade | ceram*, poter*, potier*, bougie*, savon*, tricot*, crochet, coutur*, brod*

poterie, céramique, tasse, bol, grès, vase, tournage
De la terre, du feu et deux mains
[As-tu|Avez-vous] une tasse que personne d’autre ne touche ?
Le quotidien est plus doux avec un objet fait main.
En céramique, c’est toujours le four qui a le dernier mot.
La céramique n’aime pas les écarts brusques de température.

bougie
Une bougie, et l’ambiance change
Parfum boisé, fleuri ou gourmand ?
Une allumette, et la soirée commence.
Une petite flamme suffit à rendre une pièce plus douce.
Une mèche coupée court avant l’allumage fume beaucoup moins.

savon
Le savon, petit luxe du quotidien
Quel parfum pour la douche du matin ?
De quoi rendre agréable le geste le plus banal.
Un bon savon parfume toute la salle de bain.
Un savon dure plus longtemps s’il sèche entre deux usages.

tricot, crochet, laine
Une maille après l’autre
Quelle couleur pour le prochain ouvrage ?
Il y a des heures de patience dans chaque pièce.
Encore un rang, et la soirée y passe.
Un échantillon évite de tout défaire plus tard.

couture, broderie
De fil en aiguille
Côté tissu : plutôt uni ou à motifs ?
Ce sont les petits points qui font une pièce unique.
Le découd-vite fait aussi partie du métier.
On lave le tissu avant de le travailler, car il peut rétrécir.

macramé, tissage
Fil après fil
Tons naturels ou couleurs vives ?
Un peu de matière réchauffe une pièce.
Le motif apparaît petit à petit.
Mieux vaut toujours prévoir trop de fil.

# art | tatou*, tattoo*, illustr*, graphis*

aquarelle
L’aquarelle n’en fait qu’à sa tête
Tons doux ou couleurs franches ?
Un peu de lumière à accrocher au mur.
L’eau fait la moitié du travail, rarement celle qu’on avait prévue.
L’aquarelle éclaircit en séchant : on peut oser plus de pigment.

dessin, croquis, illustration
Tout part d’un trait
Crayon, encre ou tablette ?
Une image dit parfois ce que les mots ratent.
Derrière un trait juste, il y en a beaucoup d’effacés.
Regarder un dessin dans un miroir révèle ses déséquilibres.

toile, tableau, peinture
Au départ, la toile était blanche
Dans un tableau, que [regardes-tu|regardez-vous] en premier ?
Un seul tableau peut changer toute une pièce.
Le plus difficile est de savoir quand poser le pinceau.
Un tableau s’accroche à l’abri du soleil direct.

tatouage, tattoo
Une histoire à fleur de peau
Le prochain tatouage, ce serait où ?
Cette idée qui revient sans cesse mérite peut-être un dessin.
Confier sa peau à quelqu’un, ce n’est jamais anodin.
Avant une séance, on dort bien et on mange un vrai repas.

linogravure, estampe
De la plaque au papier
Noir et blanc ou couleur ?
Chaque tirage a son caractère.
Soulever la feuille reste un petit suspense.
Le motif se grave à l’envers.

# photography | videast*, wedding

portrait, séance photo, shooting
Un portrait qui [te|vous] ressemble
Devant l’objectif : à l’aise ou envie de fuir ?
Inutile de savoir poser pour avoir de belles images.
La meilleure image arrive souvent entre deux poses.
Une tenue confortable se voit tout de suite sur les photos.

mariage, mariés
Un jour qui passe si vite
Dans un mariage, quel moment [t’|vous ]émeut le plus ?
La journée file, les images restent.
Les plus beaux instants ne figurent jamais sur le programme.
Une liste des photos de groupe fait gagner un temps précieux.

grossesse, nouveau-né, naissance
Ces instants qui filent trop vite
Quelle photo de famille [regardes-tu|regardez-vous] le plus ?
Ce sont des images qui prennent de la valeur chaque année.
Dans ces séances-là, personne ne regarde l’heure.
Des tenues unies laissent toute la place aux visages.

argentique, pellicule
L’argentique, l’art d’attendre
Couleur ou noir et blanc ?
Un grain qui ressemble déjà à un souvenir.
Quand les vues sont comptées, on regarde autrement.
Les pellicules se conservent au frais et au sec.

# books | auteur*, autrice, ecriv*, edition*

roman
Encore un chapitre, promis
Quel roman [t’|vous ]a fait veiller trop tard ?
Quelques heures ailleurs, sans quitter le canapé.
Certains personnages restent bien après la dernière page.
Lire une page au hasard en dit plus que la quatrième de couverture.

polar, thriller
Un polar, et la nuit y passe
[Devines-tu|Devinez-vous] le coupable avant la fin ?
À commencer un soir sans réveil le lendemain.
Tous les indices étaient là, et on n’a rien vu.
Lire une série dans l’ordre évite de se gâcher les surprises.

bd, bande dessinée, manga
Des histoires plein les cases
Quelle série [as-tu|avez-vous] relue le plus souvent ?
On l’ouvre pour deux pages, on la referme à la fin.
Une case se lit en une seconde et se dessine en des heures.
Une seconde lecture, juste pour les images, révèle mille détails.

dédicace
Un livre, une rencontre
Quelle dédicace [gardes-tu|gardez-vous] précieusement ?
Quelques mots à l’encre, et l’exemplaire devient unique.
On écrit seul et on lit seul, alors se rencontrer compte double.
Préparer une question évite le trou de mémoire devant la table.

poésie, poème
Un peu de poésie
Quel vers [connais-tu|connaissez-vous] par cœur ?
Quelques lignes peuvent changer une journée.
Certains vers nous suivent toute la vie.
Un poème gagne à être lu à voix haute.

fantasy, romantasy, science-fiction
Direction un autre monde
Dans quel univers [aimerais-tu|aimeriez-vous] vivre ?
Le dépaysement, sans quitter le canapé.
Le plus dur, c’est de revenir au réel.
Un tome unique est idéal pour commencer.

panne de lecture
Quand aucun livre n’accroche
Quel titre [t’|vous ]a redonné l’envie ?
Il ne manque parfois que la bonne histoire.
Trois fois la même page, et toujours rien.
Un texte court, sans pression, aide à repartir.

relire, relecture
Revenir là où on était bien
Quel livre mérite un deuxième tour ?
Certaines histoires se gardent à portée de main.
Les pages sont les mêmes, mais on a changé.
Noter la date à chaque fois laisse une jolie trace.

pile à lire, pal
Toujours de la place pour un de plus
Quel titre attend depuis le plus longtemps ?
Le prochain coup de cœur est peut-être tout près.
Acheter des livres et les lire sont deux loisirs différents.
Choisir seulement les trois prochains enlève la pression.

club de lecture, lecture commune
Un livre, plein de regards
De quel titre [parlerais-tu|parleriez-vous] pendant des heures ?
À plusieurs, une histoire dure plus longtemps.
On dirait que personne n’a lu le même livre.
Une phrase soulignée suffit à lancer la discussion.

# interior, realEstate | menuis*, ebenist*, renov*, peintre*, bricol*, tapiss*

rénovation, chantier
Rénover, c’est voir avant les autres
Quelle pièce [rénoverais-tu|rénoveriez-vous] en premier ?
On peut redécouvrir son logement sans déménager.
Il y a toujours beaucoup de poussière avant la belle photo.
Un budget travaux doit garder une marge pour les imprévus.

fauteuil, chaise
La meilleure place de la maison
Quel meuble [t’|vous ]accompagne depuis toujours ?
Un seul siège peut donner le ton à toute une pièce.
Les meubles gardent la mémoire d’une maison.
Le soleil direct fait pâlir les tissus comme le bois.

papier peint
Un mur qui a du caractère
Motif discret ou grand décor ?
Un seul pan de mur peut transformer une pièce.
Le raccord qui tombe juste est un plaisir à part.
Des rouleaux du même lot évitent les écarts de teinte.

canapé, séjour
Là où tout le monde se retrouve
Sur le canapé, chacun a sa place attitrée ?
De quoi avoir hâte de rentrer.
Une pièce réussie, c’est celle où l’on s’attarde.
Avant d’acheter un canapé, on mesure aussi les portes.

luminaire, lampe, éclairage
Tout est une question de lumière
Plafonnier ou petites lampes ?
La même pièce, une tout autre ambiance.
C’est le soir qu’un intérieur se révèle.
Plusieurs sources à des hauteurs différentes réchauffent une pièce.

salle de bain
La pièce où la journée commence
Plutôt douche ou baignoire ?
De quoi rendre les matins plus doux.
Ici, chaque centimètre compte.
La ventilation se prévoit avant la déco.

rangement, dressing
Une place pour chaque chose
Quel placard déborde chez [toi|vous] ?
Moins chercher, mieux respirer.
On retrouve toujours un trésor oublié.
On trie avant d’acheter des boîtes.

# realEstate | courtier*, courtage

appartement, t2, t3, t4
Et si c’était [ta|votre] future adresse ?
Dans un appartement, quel critère passe avant tout ?
Les photos donnent une idée, la visite donne la réponse.
On sait souvent dès l’entrée si l’on s’y voit.
Les comptes rendus de copropriété annoncent les travaux à venir.

estimation
Combien vaut vraiment ce logement ?
Qu’est-ce qui fait la valeur d’un logement, selon [toi|vous] ?
Connaître le juste prix aide à décider sereinement.
Derrière les mètres carrés, il y a toujours des souvenirs.
Les prix de vente réels en disent plus que les prix affichés.

premier achat, remise des clés
Des clés, et tout commence
Quelle est la première chose à faire dans un nouveau logement ?
Tout projet commence par une simple conversation.
Un trousseau pèse peu, mais il change une vie.
Mieux vaut connaître son budget, frais compris, avant de visiter.

prêt, crédit, emprunt
Un projet, ça se finance
Quelle question [te poses-tu|vous posez-vous] sur le crédit ?
Un budget clair aide à décider.
L’accord de la banque, quel soulagement.
On compare le coût total, assurance comprise.

déménagement, emménagement, état des lieux
Un nouveau chapitre commence
Quel carton ouvre-t-on en premier ?
Une telle étape se vit mieux avec de bons conseils.
Une porte se ferme, une autre s’ouvre.
Le jour même, on photographie les compteurs.

# plants | fleur*, paysag*, maraich*, pepinier*

monstera, pothos, philodendron, plantes d’intérieur, ficus, calathea, pilea
Un air de jungle à la maison
Combien de plantes vivent chez [toi|vous] ?
Un peu de vert, et la pièce prend vie.
Une nouvelle feuille qui se déroule, c’est l’événement de la semaine.
Des feuilles dépoussiérées captent mieux la lumière.

orchidée
L’orchidée récompense la patience
[As-tu|Avez-vous] déjà fait refleurir une orchidée ?
Des fleurs qui tiennent compagnie pendant des semaines.
Des mois sans rien, puis une tige apparaît.
Il ne doit jamais rester d’eau au fond du cache-pot.

bouquet, pivoine, tulipe, dahlia, mimosa, renoncule, roses rouges
Des fleurs, même sans occasion
Quelle fleur [te|vous] fait craquer à tous les coups ?
Quelques tiges, et toute la pièce change d’humeur.
Les fleurs disent très bien ce qu’on n’ose pas dire.
En vase, on recoupe les tiges et on change l’eau tous les deux jours.

potager, tomate, semis
Le potager, école de patience
Que [rêves-tu|rêvez-vous] de faire pousser ?
Rien n’a le goût de ce qu’on vient de cueillir.
Chaque matin, on fait le tour pour voir ce qui a bougé.
On arrose au pied, de préférence le matin.

bouture, bouturage
Une plante peut en cacher une autre
Les boutures : dans l’eau ou en terre ?
Un bout de tige, et la collection s’agrandit.
La première racine fait toujours son petit effet.
On coupe juste sous un nœud, avec une lame propre.

rempotage, substrat
Tout part des racines
Le rempotage : plaisir ou corvée ?
Des racines à l’aise, et la plante repart.
Il y a toujours de la terre partout.
Un pot percé, à peine plus grand, suffit.

terrarium
Un jardin sous verre
Où [mettrais-tu ton|mettriez-vous votre] terrarium ?
Un coin de verdure qui tient sur une étagère.
On pourrait le regarder des heures.
Un terrarium craint le soleil direct.

cochenille, puceron, moucheron, thrips, nuisible
Des invités dont on se passerait
Quel remède a marché chez [toi|vous] ?
Plus on les repère tôt, plus c’est simple.
Tôt ou tard, ça arrive même aux mains les plus vertes.
On commence par éloigner la plante touchée des autres.

arrosage, arroser, feuilles jaunes
Les plantes parlent à leur façon
Qui en fait trop, par excès d’amour ?
Comprendre sa plante évite bien des déceptions.
Chaque pot a son propre calendrier.
Avant d’arroser, on enfonce un doigt dans la terre.

cactus, succulente, plante grasse
Peu d’eau, beaucoup de caractère
Un seul pot ou toute une collection ?
Du vert, même pour les têtes en l’air.
Ça pousse lentement, et chaque nouveauté se fête.
La terre doit sécher complètement entre deux arrosages.

jardin, massif, rosier
Un coin de vert pour souffler
Tout au cordeau ou un peu sauvage ?
De quoi passer plus de temps dehors.
Ce n’est jamais fini, et c’est tout le plaisir.
En arrosant tôt le matin, on perd moins d’eau.

# pets | toilett*, canin*, veterin*

chiot
Petit chiot, grande aventure
Quelle a été la première bêtise de [ton|votre] chien ?
Les bonnes habitudes se prennent dès les premiers mois.
Un chiot a deux vitesses : à fond et endormi.
Deux minutes d’exercice, plusieurs fois par jour, suffisent pour apprendre.

chat, chaton
Ici, c’est le chat qui décide
Où [ton|votre] chat fait-il sa sieste ?
Nos chats méritent bien quelques attentions.
La confiance d’un chat se gagne, et c’est ce qui fait son prix.
Beaucoup de chats préfèrent boire loin de leur gamelle.

toilettage
Une mise en beauté qui a du chien
L’heure du bain : fête ou tragédie ?
Un poil tout doux, et deux fois plus de câlins.
Ils savent très bien quand ils sont beaux.
On démêle avant le bain, car l’eau resserre les nœuds.

chien
La vie est mieux avec un chien
Comment s’appelle [ton|votre] chien ?
Nos chiens méritent bien quelques attentions.
Personne ne nous accueille aussi bien qu’eux.
Une récompense se donne dans la seconde.

balade, promenade, harnais
Le meilleur moment de la journée
Qui choisit le chemin : l’humain ou le chien ?
Une bonne sortie, ça se voit au retour.
Il suffit d’approcher de la porte pour lancer la fête.
Le temps passé à renifler compte autant que la distance.

pétard, feu d’artifice
Pour eux, ce n’est pas la fête
Comment réagit [ton|votre] animal ?
S’y préparer à l’avance aide beaucoup.
Quelques minutes de bruit leur semblent interminables.
Un refuge au calme et des volets fermés aident déjà.

# parenting | creche, nounou, maternelle

coucher, dodo, sieste
Le marchand de sable se fait désirer
Quelle est la meilleure excuse entendue pour ne pas dormir ?
Chaque famille peut trouver son propre rythme.
C’est toujours au moment d’éteindre qu’arrivent les grandes questions.
Un rituel court, toujours dans le même ordre, donne des repères.

rentrée, cartable
La rentrée, toute une aventure
Qui a le plus le trac : les enfants ou les parents ?
Un peu de préparation, et les matins s’allègent.
Le cartable paraît toujours plus grand qu’eux.
Les vêtements et le sac se préparent la veille.

jouet, doudou
Jouer, c’est du sérieux
Quel jouet a marqué [ton|votre] enfance ?
De quoi inventer des histoires pendant des heures.
Le préféré n’est jamais celui qu’on avait prévu.
Ranger une partie des jouets, puis les ressortir, relance l’intérêt.

diversification
À la découverte des goûts
Quel aliment a eu droit à la plus belle grimace ?
Chaque bébé avance à son rythme.
Il y en a autant par terre que dans l’assiette.
Un aliment refusé se repropose plus tard.

caprice, terrible two, crise de colère
Petite personne, grandes émotions
Qu’est-ce qui ramène le calme chez [toi|vous] ?
Savoir que ça arrive partout, ça aide déjà.
Il suffit parfois d’un verre de la mauvaise couleur.
On accueille l’émotion d’abord, on explique ensuite.

propreté, arrêt des couches, arrêt de la tétine
À chaque enfant son rythme
Ça s’est passé comment chez [toi|vous] ?
Sans pression, le cap se passe mieux.
Deux pas en avant, un en arrière, et beaucoup de patience.
Mieux vaut choisir une période sans autre changement.

aire de jeux, toboggan, balançoire
Encore cinq minutes
Une astuce pour rentrer sans drame ?
Une sortie simple qui marche presque à tous les coups.
Le dernier tour n’est jamais le dernier.
Prévenir un peu avant facilite le départ.

# travel | gite*, hotel*, camping, rando*, touris*

randonnée, rando, montagne
La vue se mérite
Le plus dur : la montée ou la descente ?
Quelques heures là-haut valent une semaine de pause.
Le pique-nique a toujours meilleur goût au sommet.
On consulte la météo et on télécharge la carte avant de partir.

plage, mer
L’appel de la mer
Dans l’eau tout de suite ou orteil par orteil ?
Le bruit des vagues fait le reste.
On a beau la connaître, on s’arrête toujours pour la regarder.
Tôt le matin, la lumière est douce et la place ne manque pas.

road trip, van
La route fait partie du voyage
Sur la route : plutôt au volant ou à la playlist ?
S’arrêter où l’on veut, c’est déjà les vacances.
Les meilleurs arrêts n’étaient pas sur la carte.
Des étapes courtes laissent de la place aux détours.

train
Le voyage commence à la gare
En train : fenêtre ou couloir ?
Il n’y a qu’à regarder le paysage.
On ouvre un livre, et on regarde dehors.
Mieux vaut prévoir large pour les correspondances.

valise, bagage
Le voyage commence ici
Une semaine avant ou la veille au soir ?
Voyager léger, c’est déjà des vacances.
La moitié des affaires revient sans avoir servi.
Des vêtements roulés prennent moins de place.

# marketing | coach*, consult*, freelance, graphis*, web*, podcast*

newsletter, emailing
Un mail qu’on a envie d’ouvrir
Quelle newsletter [lis-tu|lisez-vous] vraiment ?
Un rendez-vous direct, sans passer par un algorithme.
Le doigt hésite toujours un peu avant d’envoyer.
Un mail, une idée, un seul lien à cliquer.

seo, référencement
Être trouvé au bon moment
[Vas-tu|Allez-vous] parfois en deuxième page de Google ?
De futurs clients cherchent déjà une réponse.
En référencement, les efforts paient des mois plus tard.
Chaque question fréquente d’un client mérite sa propre page.

logo, identité visuelle, branding
Reconnaissable au premier regard
Quel logo [saurais-tu|sauriez-vous] dessiner de mémoire ?
Une image juste parle avant le premier mot.
Derrière une forme simple, il y a des dizaines d’essais.
Un bon logo reste lisible en tout petit et en noir et blanc.

site web, site internet
Un site, c’est une vitrine
Qu’est-ce qui [te|vous] fait quitter un site aussitôt ?
Une porte ouverte à toute heure.
Le plus long est souvent de décider quoi enlever.
Un site se teste d’abord sur un téléphone.

podcast, épisode
À glisser dans ses oreilles
Où [écoutes-tu tes|écoutez-vous vos] podcasts ?
De quoi rendre le prochain trajet trop court.
Le meilleur se dit souvent quand on oublie le micro.
Une pièce meublée sonne mieux qu’une pièce vide.

storytelling
Tout part d’une histoire
Quelle marque raconte bien son histoire ?
Une histoire se retient mieux qu’un argument.
Les meilleures histoires viennent du quotidien.
Un détail vécu vaut mieux qu’un slogan.

algorithme, taux d’engagement, statistiques
Derrière les chiffres, des gens
Quel type de post marche le mieux chez [toi|vous] ?
Avec un plan clair, les chiffres se lisent mieux.
C’est parfois le contenu fait en deux minutes qui décolle.
Comparer des mois en dit plus que comparer des jours.

calendrier éditorial, ligne éditoriale, réseaux sociaux
Et maintenant, on publie quoi ?
Le plus dur : trouver les idées ou le temps ?
Avec une méthode, publier pèse moins.
Derrière quelques secondes, il y a des heures de travail.
Chaque question de client est un sujet tout prêt.

intelligence artificielle, chatgpt
Le jugement reste humain
Pour quelle tâche est-ce le plus utile ?
Bien utilisée, la technologie libère du temps.
Les outils changent plus vite que les habitudes.
Chaque information se vérifie avant publication.

# | plomb*, chauffag*

radiateur, chaudière, chauffage
Le chauffage, on y pense avant le froid
Le chauffage, on l’allume à partir de quand ?
Un logement bien chauffé, c’est un souci de moins.
Les pannes choisissent toujours le jour le plus froid.
Un radiateur dégagé diffuse mieux sa chaleur.

robinet, siphon, canalisation
La plomberie, ça coule de source
[Sais-tu|Savez-vous] où couper l’eau chez [toi|vous] ?
Un petit souci réglé tôt reste un petit souci.
Une bonne plomberie, c’est celle à laquelle on ne pense jamais.
Un compteur qui tourne robinets fermés signale une fuite.

# | garag*, mecani*, auto, automobile, velo*, cycl*

pneu
Tout repose sur les pneus
À quand remonte [ton|votre] dernier contrôle de pression ?
De quoi prendre la route l’esprit tranquille.
L’usure d’un pneu raconte toute une façon de rouler.
La pression se vérifie à froid, une fois par mois.

révision, vidange, frein
Bien entretenir pour aller loin
Combien de kilomètres au compteur ?
Mieux vaut un passage à l’atelier qu’un arrêt au bord de la route.
Le petit bruit disparaît toujours en arrivant à l’atelier.
Un contrôle se prévoit quelques semaines avant un long trajet.

# | musi*, chant*, guitar*, piano, danse*

guitare, piano
Une note après l’autre
Quel morceau [rêves-tu|rêvez-vous] de savoir jouer ?
Il n’y a pas d’âge pour jouer son premier morceau.
Un jour, le passage impossible passe tout seul.
Un passage difficile se travaille d’abord très lentement.

danse, chorégraphie
[Entre|Entrez] dans la danse
Quelle chanson [te|vous] fait danser à tous les coups ?
Il n’y a que le premier pas qui coûte.
Le meilleur moment, c’est quand on arrête de compter les pas.
Se filmer aide à voir ce que le miroir ne montre pas.

# | menage, nettoyage, conciergerie

ménage, nettoyage, vitres
Le plaisir d’un intérieur tout propre
Quelle corvée [confierais-tu|confieriez-vous] sans hésiter ?
Rentrer, et n’avoir plus rien à faire.
L’odeur du propre, on ne s’en lasse pas.
On nettoie toujours de haut en bas.

# | soutien scolaire, prof, professeur*, cours particulier*

examen, bac, brevet, révisions
Réviser, ça s’apprend
Les révisions : le matin ou le soir ?
Avec une bonne méthode, le jour J fait moins peur.
Rien ne vaut le moment où tout s’éclaire.
Se tester sans ses notes marche mieux que relire.

maths, mathématiques
Les maths, une affaire de déclic
Les maths : bon ou mauvais souvenir ?
Il suffit parfois d’une autre explication.
Une erreur comprise vaut dix exercices recopiés.
Refaire un exercice sans la correction montre ce qui est acquis.

# | compta*, gestion*

paperasse, comptabilité, compta
Des comptes clairs, l’esprit libre
La paperasse : au fil de l’eau ou au dernier moment ?
Moins de temps dans les papiers, plus pour son métier.
Il manque toujours un ticket, et c’est toujours le plus gros.
Un quart d’heure de classement par semaine évite des journées de rattrapage.

# cooking | nutrition*, dieteti*, primeur*, maraich*

légume, courge, potimarron, courgette, asperge
Bien plus qu’un accompagnement
Au four, à la poêle ou en soupe ?
Avec de bons produits, la recette se fait toute seule.
Chaque saison apporte ses couleurs en cuisine.
Pour bien dorer, il faut de la place et une chaleur vive.

fruit, fraise, abricot, cerise, figue
Le dessert le plus simple
Nature, en tarte ou en confiture ?
Il n’y a plus qu’à croquer.
Certaines saveurs se font attendre toute l’année.
À température ambiante, le goût ressort mieux.

batch cooking, menu de la semaine, anti-gaspi
Qu’est-ce qu’on mange ce soir ?
Quel plat est meilleur le lendemain ?
Cuisiner une fois, se régaler deux fois.
Ouvrir le frigo et trouver le repas prêt, quel bonheur.
Une date sur chaque boîte évite les doutes.

airfryer, air fryer, friteuse à air
Du croustillant sans effort
Quelle est [ta|votre] recette fétiche ?
Pour les soirs pressés et affamés.
On commence par curiosité, et on finit par tout y tester.
Dans un panier à moitié plein, tout dore mieux.

# interior | cuisinist*, renov*, menuis*

cuisine, plan de travail, crédence
Le cœur de la maison
Cuisine ouverte ou fermée ?
Une pièce bien pensée, on en profite chaque jour.
Toutes les soirées finissent au même endroit.
On garde de la place libre entre l’évier et les plaques.

chambre, tête de lit, linge de lit
Envie de rester sous la couette
Tons clairs ou ambiance feutrée ?
La journée finit mieux dans un endroit apaisant.
C’est la première chose qu’on voit au réveil.
Une lumière chaude et basse adoucit toute la pièce.

rideau, coussin, tapis, plaid
La touche qui réchauffe tout
Tons neutres ou couleurs franches ?
Du changement, sans les travaux.
Un seul tissu peut changer l’ambiance.
Un échantillon se regarde chez soi, de jour comme de nuit.

parquet, carrelage, zellige
Un choix pour des années
Plutôt clair ou foncé ?
La bonne matière change toute une pièce.
Choisir prend souvent plus de temps que poser.
Mieux vaut commander un peu plus, dans le même lot.

# pets, photography | equestre, equitation, ecurie*, haras

cheval, chevaux, poney, poulain, jument
L’élégance sur quatre sabots
Qui pourrait les regarder pendant des heures ?
Un moment près d’eux change la journée.
Leur confiance se gagne doucement.
On s’approche de côté, calmement et bien en vue.

oiseau, perruche, mésange
Un monde de plumes
Quelle est [ton|votre] espèce préférée ?
Ça vaut la peine de s’arrêter un instant.
On les entend presque toujours avant de les voir.
Sans geste brusque, on les observe bien mieux.

# travel, photography | gite*, hotel*, camping, rando*, touris*

forêt, sous-bois
Ici, le bruit reste loin
Quel est [ton|votre] coin pour déconnecter ?
Quelques heures sous les arbres valent des vacances.
Sous les arbres, le pas ralentit tout seul.
Tôt le matin, la lumière est plus belle et les chemins plus calmes.

lac, cascade, rivière
L’appel de l’eau
On y trempe les pieds ou on admire de loin ?
Certains paysages valent le trajet.
On vient pour un instant, et on a du mal à repartir.
Sur les pierres mouillées, il faut de bonnes semelles.

château, vieille ville, cité médiévale, abbaye
Si ces pierres pouvaient parler
Visite guidée ou flânerie ?
Un voyage dans le temps qui se fait à pied.
On imagine tous ceux qui sont passés par là.
En arrivant tôt, on en profite au calme.

vue sur la ville, panorama, belvédère
Tout change vu d’en haut
Plutôt en plein jour ou à la nuit tombée ?
Certaines vues valent chaque marche.
De loin, tout paraît plus calme.
Juste après le coucher du soleil, les couleurs sont superbes.

camping, bivouac
Plus près des étoiles
Quel objet ne quitte jamais [ton|votre] sac ?
Se réveiller dehors, c’est autre chose.
Le premier café est meilleur en plein air.
Mieux vaut arriver de jour pour s’installer tranquillement.

# | fleur*

fleur, rose
Pas besoin d’occasion
Une seule couleur ou un joli mélange ?
À offrir, ou à garder pour sa propre table.
Quelques tiges suffisent à changer une pièce.
On recoupe les tiges et on change l’eau tous les deux jours.

# | *

carte cadeau, bon cadeau, chèque cadeau
Le cadeau qui laisse le choix
À qui [aimerais-tu|aimeriez-vous] faire plaisir ?
De quoi faire plaisir sans se tromper.
Offrir fait autant plaisir que recevoir.
Mieux vaut noter tout de suite la date de validité.

équipe
Une histoire d’équipe
Qu’est-ce qui fait une bonne équipe ?
Au plaisir de faire [ta|votre] connaissance.
Rien ne se ferait sans l’équipe.
En équipe, un merci n’est jamais de trop.

coulisses, établi
Là où tout se prépare
Qu’[aimerais-tu|aimeriez-vous] voir des coulisses ?
C’est ici que tout commence.
Une grande partie du travail ne se voit pas.
Ranger le soir fait gagner du temps le matin.

printemps
Ça sent le printemps
Quel est [ton|votre] petit plaisir du printemps ?
La saison donne des envies de nouveauté.
Les jours rallongent, et le moral suit.
Quelques minutes dehors, et la journée change.

automne
Aux couleurs de l’automne
Quel est [ton|votre] petit plaisir d’automne ?
Une belle saison pour se faire plaisir.
La lumière change, et le rythme aussi.
Les jours raccourcissent : autant sortir à midi.

neige, hiver
Un air d’hiver
L’hiver : plutôt dehors ou sous un plaid ?
Une bonne raison de se mettre au chaud.
En hiver, tout semble ralentir.
Par grand froid, on prévoit large pour les trajets.

noël
Un air de Noël
Quelle est [ta|votre] tradition de Noël préférée ?
C’est le moment de faire plaisir.
Les préparatifs font déjà partie de la fête.
S’y prendre tôt évite la course de décembre.

saint-valentin
Une occasion de plus de le dire
Plutôt cadeau ou moment à deux ?
L’affection se voit aussi aux petites attentions.
Chacun a sa façon de dire je t’aime.
Y penser tôt évite la course du dernier jour.

halloween
Frissons en vue
Des bonbons ou un sort ?
Une bonne excuse pour sortir de la routine.
Pour une fois, les toiles d’araignée font partie du décor.
Une lumière basse et une citrouille suffisent à l’ambiance.

week-end
Vive le week-end
Quel est [ton|votre] programme du week-end ?
Le bon moment pour se faire plaisir.
Le week-end a son rythme bien à lui.
Un bon week-end laisse de la place à l’imprévu.

coucher de soleil, lever de soleil, lumière dorée
Quand le ciel fait son spectacle
Lever ou coucher de soleil ?
Le genre de lumière qui vaut le déplacement.
Ça dure quelques minutes, et tout le monde se tait.
Les plus belles couleurs arrivent souvent quand le soleil est sous l’horizon.`);
