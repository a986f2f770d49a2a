import { parseTradeHashtags } from '../../parseTradeHashtags';

export const tradeHashtags = parseTradeHashtags(`
boucher*, charcut*: boucherie artisanboucher charcuterie metiersdebouche commercedeproximite
poissonn*, ostreic*, huitre*: produitsdelamer poissonnerie fruitsdemer maree metiersdebouche
fromag*, cremerie: fromagerie fromage fromager cremerie terroir
chocolat*, confis*: chocolaterie chocolat artisanchocolatier confiserie gourmandise
glacier*, glace*: glacier glaceartisanale artisanglacier glaces sorbet
traiteur*: traiteur reception buffet evenementiel metiersdebouche
pizz*: pizzeria pizza pizzaiolo cuisineitalienne soireepizza
food truck, foodtruck: foodtruck streetfood cuisinederue aemporter foodtruckfrance
epicerie*, vrac: epicerie commercedeproximite epicier bonsproduits petitcommerce
vigne*, viticult*: vigneron vin vignoble viticulture terroir
cavist*, vin, vins, sommeli*: vin caviste oenologie caveavin amateurdevin
brasseur*, brasserie artisanale, microbrasserie, biere*: biereartisanale biere brasseur houblon microbrasserie
apicult*, miel*: apiculture abeilles miel ruche rucher
maraich*, primeur: legumes fruitsetlegumes legumesdesaison maraichage mangerdesaison
ferme, agricult*, eleveu*: agriculture ferme mondeagricole campagne vieagricole
fleur*: fleuriste fleurs artfloral artisanfleuriste compositionflorale
paysag*, elag*: paysagiste jardin espacesverts amenagementexterieur entretienjardin
ongl*, ongulaire, nail*, manucure: ongles manucure prothesisteongulaire onglerie nailart
barb*: barbier barbershop barbe coiffurehomme coupehomme
tatou*, tattoo*: tatouage tattoo tatouagefrance tattooart encre
institut: institutdebeaute esthetique estheticienne soins prendresoindesoi
cils, sourcils: beauteduregard cils sourcils regard institutdebeaute
massage*, masseu*, spa, reflexo*: massage bienetre massagebienetre detente relaxation
sophro*, hypno*, naturo*: bienetre accompagnement equilibre prendresoindesoi mieuxetre
kine*, osteo*: sante mouvement prevention posture therapiemanuelle
dietet*, nutrition*: nutrition alimentation dietetique bienmanger equilibrealimentaire
psy*, therapeute: psychologie santementale therapie emotions accompagnement
toilett*: toilettage toiletteur salondetoilettage toilettagecanin bienetreanimal
chien, chiot: chien viedechien instachien amourdechien chiens
canin*: chien educationcanine comportementcanin viedechien bienetreanimal
refuge, chats, chiens, veterin*: animaux bienetreanimal protectionanimale animauxdecompagnie amisdesanimaux
bar, pub, cocktail*: bar comptoir apero sortie entreamis
peintre*, peinture: peinture peintre couleur pinceau savoirfaire
equestre, equitation, ecurie*: equitation cheval chevaux ecurie cavalier
plomb*, chauffag*: plomberie chauffage plombier artisan depannage
electric*: electricite electricien artisan installationelectrique batiment
menuis*, ebenist*, charpent*: bois travaildubois artisan menuiserie surmesure
tapiss*: tapisserie metiersdart tapissierdecorateur ameublement artisanat
macon*, couvreu*, carrel*, plaquiste, batiment, renov*, bricol*: travaux batiment renovation chantier artisan
auto ecole, permis: autoecole permisdeconduire conduite codedelaroute securiteroutiere
velo*, cycl*, vtt: velo cyclisme avelo bicyclette cycliste
moto, motos, motard*: moto motard deuxroues passionmoto motofrance
garag*, mecani*, auto, automobile, carross*: automobile garage mecanique entretienauto voiture
taxi, vtc, chauffeur: transport chauffeur transportdepersonnes trajet mobilite
menage, nettoyage: nettoyage menage proprete entretien astucesmenage
gite*, hotel*, hotes, camping, conciergerie: hebergement tourisme sejour escapade vacances
ceram*, poter*, potier*: ceramique poterie ceramiste argile artisanat
bijou*, joaill*: bijoux bijouterie bijouxcreateur accessoires bijouxaddict
bougie*: bougie bougieartisanale bougieparfumee cire decoration
savon*: savon savonnerie savonartisanal artisanat cosmetiquesolide
coutur*, retouche*, mercerie: couture tissu atelierdecouture cousumain coutureaddict
brocant*, antiqu*, friperie: secondemain brocante vintage chine trouvailles
danse*: danse coursdedanse passiondanse choregraphie ecolededanse
musi*, chant, chanteu*, guitar*, piano, dj: musique musicien passionmusique instamusique artiste
theatre, humor*: spectacle scene spectaclevivant theatre comedien
podcast*: podcast podcastfrancais podcasteur audio aecouter
gaming, jeux video, stream*: jeuxvideo gaming gamingfr gamer jeuvideo
foot*, rugby, tennis, basket*, judo, boxe, hand, handball, volley*, natation, padel, escalade: sport club entrainement sportamateur espritdequipe
soutien scolaire, prof, professeur*, formateur, formatrice, formation: apprendre pedagogie education enseignement apprentissage
creche, nounou, maternelle: petiteenfance enfance eveil modedegarde activitesenfants
compta*: comptabilite gestion entreprise fiscalite tpe
avocat*, notaire, jurid*: droit juridique conseiljuridique actualitejuridique vosdroits
assur*, courtier*, patrimoine, financ*: finances budget patrimoine conseil financespersonnelles
graphis*: graphisme designgraphique graphiste identitevisuelle design
informati*, developpeu*, web: informatique numerique tech technologie digital
opticien*, optique: opticien lunettes optique vue montures
wedding, evenement*: evenementiel evenement reception organisation mariage
salon de the, thes: salondethe teatime pausethe heureduthe pausegourmande
creperie: creperie crepes galettes crepier sarrasin
pharmac*: pharmacie pharmacien officine sante santeauquotidien
infirmi*, sage femme, dentiste, dentaire, podolog*, orthophon*: sante soins prevention soignants cabinetliberal
van, vanlife, fourgon: vanlife vanlifefrance fourgonamenage vieenvan surlaroute
rando*, trail, montagne: randonnee pleinair sentiers outdoor nature
coach*: coaching accompagnement developpementpersonnel objectifs changement
rh, recrut*: ressourceshumaines rh recrutement carriere travail
cordonn*, maroquin*: cuir travailducuir artisan artisanat savoirfaire
serrur*, vitrier, ramon*, piscin*: artisan depannage entretien habitat artisanlocal
boutique, magasin, commerce: commercelocal petitcommerce commercedeproximite boutique commercant
asso, association, comite, benevol*: association vieassociative benevolat solidarite engagement`);
