import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const foodSubjects: SubjectGroup[] = [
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
];
