import { parseTradeProfiles } from '../../parseTradeProfiles';

// The first match applies, so "photographe de mariage" precedes "photo*" and "mariage".
export const tradeProfiles = parseTradeProfiles(`
photographe de mariage, photographe mariage: photographedemariage photographe photographie photodemariage photographefrancais mondedelaphoto
argentique: argentique photographieargentique photographie photographe pellicule mondedelaphoto
photographe*, studio photo: photographe photographie passionphoto photographefrancais viedephotographe mondedelaphoto
drone, videaste$, audiovisuel*: videaste tournage audiovisuel productionvideo realisation
community manager, reseaux sociaux: communitymanager communitymanagement reseauxsociaux communicationdigitale communication
seo, referencement: seo referencement marketingdigital webmarketing marketing strategiedigitale
copywrit*, redact*: copywriting redaction redactionweb communication marketing strategiedigitale
ugc, influence: creationdecontenu ugcfrance marketingdinfluence reseauxsociaux communication
marketing, relations presse, branding: marketing communication metiersdelacom strategiemarketing entrepreneuriat strategiedigitale
pompes funebres, funeraire: pompesfunebres funeraire servicesfuneraires metiersdufuneraire accompagnement
bar a chats: barachats chats chat catcafe viedechat animaux
toilett*: toilettage toiletteur salondetoilettage animauxdecompagnie bienetreanimal
veterin*: veterinaire santeanimale veto animaux bienetreanimal mondeanimal
refuge de montagne: refugedemontagne montagne refuge gardienderefuge randonnee
refuge, fourriere, faune, protection animale: protectionanimale causeanimale animaux bienetreanimal refuge mondeanimal
equestre, equitation, ecurie*, chevaux, cheval, marechal*: cheval chevaux equitation mondeequestre passioncheval cavalier
pet sitt*, petsitt*, garde d animaux, pension canine: petsitter gardedanimaux petsitting animauxdecompagnie bienetreanimal
educateur canin, educatrice canine, education canine, education de chiot: educationcanine educateurcanin comportementcanin chien chiens animaux
chiens et chats, animalier, animalerie: animaux animauxdecompagnie bienetreanimal nosanimaux passionanimaux mondeanimal
chien*, chiot*, canin*: chien chiens viedechien instachien passionchien animaux
chat, chats, chatterie, felin*: chat chats viedechat instachat felin animaux
lapin*, rongeur*: nac animauxdecompagnie petitsanimaux bienetreanimal animaux mondeanimal
aquario*: aquariophilie aquarium aquariophile poissons passionaquarium
oiseau*, perroquet*: oiseaux oiseau passionoiseaux animaux bienetreanimal mondeanimal
syndic, copropriete, gestion locative, administrateur de biens: gestionimmobiliere immobilier immo administrateurdebiens metierimmobilier logement
immobili*: immobilier immo habitat metierimmobilier projetimmobilier logement
boulang*: boulangerie boulanger artisanboulanger fournil boulangerieartisanale metiersdebouche
cake design*: cakedesign cakedesigner cakedesignfrance patisserie passionpatisserie metiersdebouche
patiss*, macarons: patisserie passionpatisserie patissier instapatisserie faitmaison metiersdebouche
biscuit*: biscuiterie biscuiterieartisanale biscuitier artisan metiersdebouche savoirfaire
boucher*, charcut*: boucherie artisanboucher boucher metiersdebouche commercedeproximite savoirfaire
ostreic*, huitre*: ostreiculture ostreiculteur conchyliculture metiersdelamer producteurlocal terroir
mytilic*, marin pecheur, paludier*: metiersdelamer littoral producteurlocal circuitcourt ventedirecte terroir
poissonn*: poissonnerie poissonnier artisanpoissonnier metiersdebouche commercedeproximite savoirfaire
peche, pecheur*: peche pecheur passionpeche pechefrance auborddeleau
fromag*, cremerie: fromagerie fromager fromage metiersdebouche terroir savoirfaire
chocolat*: chocolaterie chocolatier artisanchocolatier chocolat metiersdebouche savoirfaire
glacier*, glaces: glacier artisanglacier glacierartisanal metiersdebouche artisan savoirfaire
traiteur*, rotisserie: traiteur artisantraiteur metiersdebouche cuisine restauration savoirfaire
pizz*: pizzeria pizzaiolo restauration cuisineitalienne restaurant metiersdelarestauration
food truck, foodtruck: foodtruck streetfood cuisinederue foodtruckfrance restauration metiersdelarestauration
friterie, kebab, snack: snack restaurationrapide streetfood restauration commercedeproximite commercelocal
creperie: creperie crepier restaurant restauration resto metiersdelarestauration
sushi*, ramen: restaurantjaponais cuisinejaponaise restaurant resto restauration metiersdelarestauration
trattoria, restaurant italien: restaurantitalien cuisineitalienne trattoria restaurant resto
salon de the, tea room: salondethe teatime commercedeproximite commercelocal bonneadresse consommerlocal
herbor*, tisane*, infusion*: herboristerie plantes infusion tisane plantesaromatiques
torref*, brulerie: torrefacteur torrefaction cafe artisantorrefacteur torrefactionartisanale
cafe, coffee: cafe coffeeshop commercedeproximite commercelocal bonneadresse consommerlocal
epicerie*, vrac: epicerie commercedeproximite epicier commercelocal petitcommerce consommerlocal
vigne*, viticult*, viticole: vigneron vin vignoble viticulture terroir mondeduvin
bar a vin*: baravin vin bar amateurdevin bonneadresse mondeduvin
cavist*, vin, vins, sommeli*: vin caviste oenologie caveavin amateurdevin mondeduvin
brasseu*, brasserie artisanale, microbrasserie, biere*: brasserieartisanale biereartisanale brasseur microbrasserie biere
distill*, cidrerie, conserverie, confiture*, spiruline, safran: producteurlocal terroir artisanal savoirfaire circuitcourt
apicult*, miel*: apiculture apiculteur abeilles rucher producteurlocal terroir
primeur*: primeur fruitsetlegumes commercedeproximite commercelocal metiersdebouche savoirfaire
maraich*: maraichage maraicher agriculture producteurlocal circuitcourt terroir
fleuriste*: fleuriste artisanfleuriste fleurs artfloral viedefleuriste vegetal
fleurs coupees, ferme florale, roseraie: fleurs horticulture passionfleurs jardin vegetal nature
eleveu*, elevage, berger*, chevrerie: elevage agriculture eleveur ferme mondeagricole ruralite
ferme, agricult*, cerealier*, paysan*: agriculture ferme mondeagricole campagne vieagricole ruralite
elag*: elagage elagueur arboriste arbres espacesverts
paysagis*: paysagiste jardin espacesverts amenagementexterieur metiersdupaysage nature
potager, jardin, jardinage: jardin jardinage aujardin jardinier passionjardin nature
pepinier*, horticult*: horticulture pepiniere plantes vegetal jardin nature
ongl*, ongulaire, nail*, manucure: ongles prothesisteongulaire onglerie manucure beautedesmains beaute
barbier*, barber*: barbier barbershop barber coiffurehomme barbierfrancais barberlife
maquillage permanent, dermograph*: maquillagepermanent dermographie dermopigmentation esthetique beaute universbeaute
tatou*, tattoo*: tatouage tattoo tatouagefrance tatoueur salondetatouage tattooartist
cils, sourcils: beauteduregard regard esthetique beaute institutdebeaute universbeaute
maquill*: maquillage makeup makeupfrance beaute passionmaquillage universbeaute
parfum*: parfumerie parfum parfums passionparfum beaute universbeaute
institut de beaute, estheti*, epilation: esthetique institutdebeaute estheticienne soins beaute universbeaute
massage*, masseuse, masseur$, spa, hammam, reflexo*: bienetre massage massagebienetre soinsducorps prendresoindesoi mieuxetre
naturo*: naturopathie naturopathe bienetre hygienedevie accompagnement mieuxetre
sophro*: sophrologie sophrologue bienetre accompagnement mieuxetre
pilates: pilates pilatesfrance coursdepilates methodepilates mouvement bienetre
yoga: yoga yogafrance pratiqueduyoga yogi passionyoga communauteyoga
kine, kines, kinesither*: kinesitherapie kine kinesitherapeute reeducation sante professionneldesante
osteo*: osteopathie osteopathe osteo therapiemanuelle sante professionneldesante
dietet*, nutrition*: nutrition alimentation dietetique sante accompagnement professionneldesante
orthophon*: orthophonie orthophoniste langage reeducation sante professionneldesante
orthopt*, ergother*, psychomot*: reeducation paramedical sante accompagnement soignants professionneldesante
psy*, therapeute, hypno*: santementale therapie psychologie accompagnement therapeute
dentiste, dentaire: dentiste cabinetdentaire chirurgiendentiste santebuccodentaire sante professionneldesante
sage femme: sagefemme sagefemmeliberale santedesfemmes perinatalite sante professionneldesante
pharmac*: pharmacie pharmacien officine sante santeauquotidien professionneldesante
opticien*, optique: opticien optique lunettes santevisuelle commercedeproximite commercelocal
audioproth*: audioprothesiste audition santeauditive audiologie sante professionneldesante
infirmi*, podolog*, medecin, ambulanc*: sante soins soignants professionneldesante santeauquotidien
crossfit: crossfit crossfitfrance crosstraining sport entrainement passionsport
musculation, muscu: musculation muscu musculationfrance sport entrainement passionsport
running, course a pied, coach de course, trail: courseapied running runningfrance courir sport passionsport
escalade, bloc: escalade grimpe grimpeurs escaladefrance sport passionsport
foot, football: football foot footamateur clubdefoot sport passionsport
rugby: rugby rugbyamateur clubderugby ovalie sport passionsport
boxe: boxe clubdeboxe sportdecombat boxefrance sport passionsport
judo, karate, arts martiaux: artsmartiaux dojo tatami sportdecombat sport passionsport
tennis, padel, badminton: sportderaquette sport clubsportif viedeclub sportamateur passionsport
natation, aquagym: natation piscine nager sportaquatique sport passionsport
golf: golf golffrance golfeur passiongolf sport passionsport
surf: surf surffrance ecoledesurf ocean glisse
plongee: plongee plongeesousmarine plongeur passionplongee mer
voile, voilerie, bateau*, nautique: nautisme bateau navigation plaisance voile
basket, handball, volley*, triathlon: sport clubsportif viedeclub sportamateur entrainement passionsport
danse*, dance, zumba: danse coursdedanse passiondanse danser ecolededanse mouvement
bar a jus, bubble tea, tabac: commercedeproximite commercelocal petitcommerce commercant bonneadresse consommerlocal
bar, pub, cocktail*: bar comptoir viedebar bonneadresse commercelocal
peintre en batiment, peinture decorative: peintreenbatiment artisanpeintre peinture batiment artisan savoirfaire
muraliste, graff*: artmural streetart arturbain muraliste artiste creation
illustrat*: illustration dessin illustrationfrancaise artiste viedartiste creation
aquarel*: aquarelle aquarelliste peinture artiste viedartiste creation
linograv*: linogravure gravure estampe artiste atelierdartiste creation
sculpt*: sculpture sculpteur artiste atelierdartiste viedartiste creation
artiste peintre: artistepeintre peinture artiste atelierdartiste viedartiste creation
plomb*: plomberie plombier artisanplombier artisan batiment savoirfaire
chauffag*, ramon*, climatic*: chauffage artisan habitat artisanlocal batiment savoirfaire
solaire, photovolta*: energiesolaire photovoltaique solaire energiesrenouvelables artisan savoirfaire
electrici*: electricite electricien artisanelectricien artisan batiment savoirfaire
menuis*, ebenist*: menuiserie menuisier artisan artisanmenuisier savoirfaire artisanlocal
charpent*, scierie, sur bois, en bois: travaildubois bois metiersdubois artisan savoirfaire artisanlocal
tapissi*, tapisserie: tapissier metiersdart tapissierdecorateur ameublement artisanat savoirfaire
couvreu*, toiture: couvreur toiture couverture artisan batiment savoirfaire
carrel*: carreleur carrelage artisancarreleur artisan batiment savoirfaire
macon, maconnerie: maconnerie btp artisan batiment chantier savoirfaire
plaquiste, batiment, terrassier, travaux, constructeur: btp batiment travaux chantier artisan savoirfaire
renov*, bricol*: renovation travaux bricolage maison habitat
architecte d interieur: architectedinterieur architectureinterieure interieur amenagementinterieur deco
architecte*: architecte architecture agencedarchitecture batiment habitat
cuisiniste: cuisiniste agencement amenagementinterieur habitat interieur
serrur*: serrurier serrurerie artisan artisanlocal habitat savoirfaire
piscinis*: pisciniste piscine artisan artisanlocal habitat savoirfaire
vitrail*, souffleur de verre, verrier*: artduverre verre metiersdart artisanatdart savoirfaire
ferronn*, coutel*, forge*: forge travaildumetal metiersdart artisan savoirfaire artisanlocal
auto ecole, moto ecole, permis: ecoledeconduite permisdeconduire conduite autoecole securiteroutiere
velo*, cyclis*, cycles, vtt: velo cyclisme avelo passionvelo cycliste deuxroues
moto, motos, motard*: moto motard deuxroues passionmoto motofrance
carross*: carrosserie carrossier automobile auto voiture passionauto
garag*, mecani*: garage garagiste mecanique automobile voiture passionauto
auto$, automobile*, voiture*: automobile auto voiture passionauto voitures mondeauto
taxi, vtc, chauffeur: chauffeur transport transportdepersonnes surlaroute mobilite
demenag*: demenagement demenageur demenageurs transport logistique services
routier, transporteur, coursier*: transport logistique surlaroute transporteur metiersdutransport
pressing, laverie: pressing entretiendulinge linge commercedeproximite commercelocal consommerlocal
menage, nettoyage: nettoyage proprete entretien nettoyageprofessionnel entreprisedenettoyage
van, vanlife, fourgon, camping car: vanlife vanlifefrance vienomade surlaroute voyage
camping: camping campingfrance hotelleriedepleinair tourisme hebergement voyage
hotel*: hotel hotellerie hotelier tourisme hebergement voyage
gite*, chambre d hotes, chambres d hotes, maison d hotes: maisondhotes hebergement tourisme gite hebergementtouristique voyage
location saisonniere, location de vacances: locationsaisonniere locationdevacances hebergement tourisme locationcourteduree voyage
rando*, montagne, trek*: randonnee rando pleinair passionrando nature
office de tourisme, guide conferenci*: tourisme patrimoine tourismelocal culture territoire voyage
ceram*, poter*, potier*: ceramique poterie ceramiste artisanat faitmain savoirfaire
bijou*, joaill*: bijoux bijouxcreateur creationdebijoux bijouterie artisanat savoirfaire
bougie*: bougieartisanale bougies artisanat faitmain creationartisanale savoirfaire
savon*: savonnerie savonnerieartisanale savonartisanal artisanat faitmain savoirfaire
tricot*, crochet: artsdufil laine faitmain loisirscreatifs creationtextile
brod*, macrame, tissage, dentell*: artsdufil arttextile creationtextile faitmain artisanat savoirfaire
coutur*, retouche*, mercerie: couture atelierdecouture passioncouture coutureaddict artsdufil
cordonn*: cordonnerie cordonnier artisan commercedeproximite savoirfaire artisanlocal
maroquin*, cuir: maroquinerie travailducuir cuir artisanat savoirfaire metiersdart
horlog*: horlogerie horloger artisanhorloger metiersdart savoirfaire
papeterie, calligraph*, scrapbook*: papeterie papier papeteriecreative papeterieaddict creation
relieu*, encadr*, luthi*, chapel*, vanni*: metiersdart artisanatdart artisan savoirfaire faitmain artisanlocal
friperie, depot vente, vintage, ressourcerie: secondemain reemploi occasion consommerautrement economiecirculaire
librair*: librairie libraire livres lecture viedelibraire lecteurs
bibliotheque, mediatheque: bibliotheque mediatheque lecturepublique livres lecture lecteurs
auteur*, autrice, ecrivain*: ecriture viedauteur ecrire livres lecture lecteurs
brocant*, antiqu*: brocante brocanteur antiquites objetsanciens secondemain
disquaire: disquaire vinyle disquaireindependant musique disques passionmusique
dj: dj djfrance musique evenementiel animation passionmusique
chorale, chant, chanteu*: chant musique chanter voix passionchant passionmusique
ecole de musique, conservatoire, de piano, de guitare: coursdemusique musique ecoledemusique enseignementmusical musiciens passionmusique
musi*, guitar*, piano: musique musicien viedemusicien artiste musiciens creation
theatre, humor*, cirque, magicien*: spectaclevivant spectacle scene artsdelascene artiste creation
cinema: cinema cinephile salledecinema septiemeart culture
radio: radio radiolocale media medialocal vielocale ondes
podcast*: podcast podcastfrancais podcasteur podcastfr audio
gaming, jeux video, stream*: jeuxvideo gaming gamingfr gamer jeuvideo joueurs
escape game: escapegame escaperoom escapegamefrance jeudevasion loisirs
echecs: echecs jeudechecs clubdechecs echiquier viedeclub
jeux de societe, bridge: jeuxdesociete jeux joueurs ludique loisirs
anglais, langues, fle: langues coursdelangues apprendreunelangue enseignement apprentissage
traduct*: traduction traducteur langues metiersdelatraduction linguistique multilingue
informati*, developpeu*, de telephones: informatique numerique tech technologie digital
soutien scolaire, maths, cours particuliers, ecole primaire, enseignant*: education enseignement pedagogie apprentissage scolarite
formateur, formatrice, formation: formation formateur formationprofessionnelle pedagogie competences
creche, nounou*, maternelle: petiteenfance enfance modedegarde gardedenfants prodelapetiteenfance
allaitement, portage, bebe: parentalite jeunesparents bebe maternite parents
compta*: comptabilite expertcomptable gestion entreprise tpe pme
notaire*: notaire notariat droit officenotarial juridique professionsdudroit
avocat*, jurid*: droit avocat juridique justice cabinetdavocats professionsdudroit
assurance*, assureur*, courtier*, gestion de patrimoine, financ*: finances courtage conseil accompagnement financespersonnelles
graphis*: graphisme designgraphique graphiste communicationvisuelle design
imprim*, serigraph*: imprimerie impression imprimeur artsgraphiques savoirfaire
genealog*: genealogie genealogiste histoirefamiliale archives ancetres
astrolog*, tarolog*: astrologie astro esoterisme spiritualite artsdivinatoires
wedding: weddingplanner mariage organisationmariage evenementiel prestatairemariage
evenement*: evenementiel evenement organisationevenement prestataireevenementiel event
coach business, coach carriere, coach de vie, coach professionnel*: coaching coach accompagnement coachingprofessionnel developpementpersonnel
rh, recrut*, interim: ressourceshumaines rh emploi carriere mondedutravail
coworking: coworking espacedecoworking coworkers entrepreneuriat independants
pompier*: pompiers sapeurspompiers secours engagement securitecivile
mairie: mairie commune vielocale servicepublic viemunicipale
asso, association, comite, benevol*: association vieassociative benevolat benevoles vielocale
quincaill*, droguerie: quincaillerie droguerie commercedeproximite commercelocal petitcommerce consommerlocal
vitrier, depanneu*, antenniste: artisan depannage artisanlocal savoirfaire proximite`);
