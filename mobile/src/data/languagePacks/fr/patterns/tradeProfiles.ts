import { parseTradeProfiles } from '../../parseTradeProfiles';

// The first match applies, so "photographe de mariage" precedes "photo*" and "mariage".
export const tradeProfiles = parseTradeProfiles(`
photographe de mariage, photographe mariage: photographedemariage photographe photographie photodemariage mariage: de futurs mariés
argentique: argentique photographieargentique photographie photographe pellicule: un fan d’argentique
photographe*, studio photo: photographe photographie seancephoto shootingphoto photographefrancais: quelqu’un qui aime les photos
drone, videaste$, audiovisuel*: videaste tournage audiovisuel productionvideo realisation: un passionné d’image
community manager, reseaux sociaux: communitymanager communitymanagement reseauxsociaux communicationdigitale communication: quelqu’un qui gère des réseaux
seo, referencement: seo referencement marketingdigital webmarketing marketing strategiedigitale: quelqu’un qui a un site
copywrit*, redact*: copywriting redaction redactionweb communication marketing strategiedigitale: quelqu’un qui lance son activité
ugc, influence: creationdecontenu ugcfrance marketingdinfluence reseauxsociaux communication: un créateur de contenu
marketing, relations presse, branding: marketing communication metiersdelacom strategiemarketing entrepreneuriat strategiedigitale: quelqu’un qui lance son activité
sepulture*, tombes: cimetiere sepulture souvenir memoire recueillement
pompes funebres, funeraire: pompesfunebres funeraire servicesfuneraires metiersdufuneraire accompagnement
bar a chats: barachats chats chat catcafe viedechat animaux: un amoureux des chats
toilett*: toilettage toiletteur salondetoilettage animauxdecompagnie bienetreanimal: un ami des animaux
veterin*: veterinaire santeanimale veto animaux bienetreanimal
refuge de montagne: refugedemontagne montagne refuge gardienderefuge randonnee: un amoureux de la montagne
faune: faunesauvage biodiversite protectionanimale animauxsauvages nature: un ami des animaux
refuge, fourriere, protection animale: protectionanimale causeanimale animaux bienetreanimal refuge: un ami des animaux
equestre, equitation, ecurie*, chevaux, cheval, marechal*: cheval chevaux equitation passioncheval cavalier: un amoureux des chevaux
pet sitt*, petsitt*, garde d animaux, pension canine: petsitter gardedanimaux petsitting animauxdecompagnie bienetreanimal: un ami des animaux
educateur canin, educatrice canine, education canine, education de chiot: educationcanine educateurcanin comportementcanin chien chiens animaux: quelqu’un qui a un chien
chiens et chats, animalier, animalerie: animaux animauxdecompagnie bienetreanimal passionanimaux instaanimaux: un ami des animaux
chien*, chiot*, canin*: chien chiens animauxdecompagnie instachien viedechien: un amoureux des chiens
chat, chats, chatterie, felin*: chat chats viedechat instachat felin animaux: un amoureux des chats
lapin*, rongeur*: nac animauxdecompagnie petitsanimaux bienetreanimal animaux: un ami des animaux
aquario*: aquariophilie aquarium aquariophile poissons passionaquarium: un passionné d’aquariums
oiseau*, perroquet*: oiseaux oiseau passionoiseaux animaux bienetreanimal: un amoureux des oiseaux
syndic, copropriete, gestion locative, administrateur de biens: gestionimmobiliere immobilier immo administrateurdebiens logement
immobili*: immobilier immo projetimmobilier logement habitat: quelqu’un qui a un projet immo
boulang*: boulangerie boulanger artisanboulanger fournil boulangerieartisanale: quelqu’un de gourmand
cake design*: cakedesign cakedesigner cakedesignfrance patisserie passionpatisserie: un bec sucré
patiss*, macarons: patisserie passionpatisserie gourmandise instapatisserie faitmaison: un bec sucré
biscuit*: biscuiterie biscuiterieartisanale biscuitier artisan metiersdebouche: un bec sucré
boucher*, charcut*: boucherie artisanboucher boucher metiersdebouche commercedeproximite: un amateur de bonne viande
ostreic*, huitre*: huitres ostreiculture ostreiculteur fruitsdemer producteurlocal terroir: un amateur d’huîtres
poissonn*: poissonnerie poissonnier artisanpoissonnier metiersdebouche commercedeproximite: un amateur de produits de la mer
a l aimant: pechealaimant magnetfishing depollution trouvaille aimant: un chasseur de trésors
peche, pecheur*: peche pecheur passionpeche pechefrance auborddeleau: un mordu de pêche
fromag*, cremerie: fromage fromagerie terroir fromager gastronomie: un amateur de fromage
chocolat*: chocolat chocolaterie cacao gourmandise chocolatier: un accro au chocolat
glacier*, glaces: glacier artisanglacier glacierartisanal metiersdebouche artisan: un fan de glaces
traiteur*, rotisserie: traiteur artisantraiteur metiersdebouche cuisine restauration: quelqu’un qui aime recevoir
pizz*: pizza pizzeria pizzaiolo cuisineitalienne pizzalover: un fan de pizza
food truck, foodtruck: foodtruck streetfood cuisinederue foodtruckfrance restauration: un fan de street food
friterie, kebab, snack: snack restaurationrapide streetfood restauration commercedeproximite commercelocal: quelqu’un qui a toujours faim
creperie: creperie crepier restaurant restauration resto: un fan de crêpes
sushi*, ramen: restaurantjaponais cuisinejaponaise restaurant resto restauration: un fan de cuisine japonaise
trattoria, restaurant italien: restaurantitalien cuisineitalienne trattoria restaurant resto: un fan de cuisine italienne
salon de the, tea room: salondethe teatime commercedeproximite commercelocal bonneadresse: un amateur de thé
herbor*, tisane*, infusion*: herboristerie plantes infusion tisane plantesaromatiques: un amateur de plantes
torref*, brulerie: torrefacteur torrefaction cafe artisantorrefacteur torrefactionartisanale: un amateur de café
cafe, coffee: cafe pausecafe coffeetime instantcafe amateurdecafe: un amateur de café
epicerie*, vrac: epicerie commercedeproximite epicier commercelocal petitcommerce: un amateur de bons produits
vigne*, viticult*, viticole: vigneron vin vignoble viticulture terroir: un amateur de vin
bar a vin*: baravin vin bar amateurdevin bonneadresse: un amateur de vin
cavist*, vin, vins, sommeli*: vin oenologie degustation amateurdevin instavin: un amateur de vin
brasseu*, brasserie artisanale, microbrasserie, biere*: biere biereartisanale brassage houblon craftbeer: un amateur de bière
distill*, cidrerie, conserverie, confiture*, spiruline, safran: producteurlocal terroir artisanal savoirfaire circuitcourt: un amateur de bons produits
apicult*, miel*: apiculture abeilles miel rucher apiculteur: un ami des abeilles
primeur*: primeur fruitsetlegumes commercedeproximite commercelocal metiersdebouche: un amateur de bons produits
maraich*: maraichage maraicher agriculture producteurlocal circuitcourt terroir: quelqu’un qui aime manger local
fleuriste*: fleuriste artisanfleuriste fleurs artfloral viedefleuriste vegetal: quelqu’un qui aime les fleurs
eleveu*, elevage, berger*, chevrerie: elevage animaux viealaferme campagne eleveur: un ami des animaux
ferme, agricult*, cerealier*, paysan*: agriculture ferme mondeagricole campagne vieagricole ruralite: un amoureux de la campagne
elag*: elagage elagueur arboriste arbres espacesverts: un amoureux des arbres
paysagis*: paysagiste jardin espacesverts amenagementexterieur metiersdupaysage nature: quelqu’un qui a un jardin
potager, jardin, jardinage: jardin jardinage aujardin jardinier passionjardin nature: quelqu’un qui jardine
pepinier*, horticult*: horticulture pepiniere plantes vegetal jardin nature: quelqu’un qui jardine
ongl*, ongulaire, nail*, manucure: ongles prothesisteongulaire onglerie manucure beautedesmains beaute: une fan de manucure
barbier*, barber*: barbier barbershop barber coiffurehomme barbierfrancais barberlife: un ami qui soigne son style
maquillage permanent, dermograph*: maquillagepermanent dermographie dermopigmentation esthetique beaute
tatou*, tattoo*: tatouage tattoo tatouagefrance tatoueur salondetatouage tattooartist: un fan de tatouage
cils, sourcils: beauteduregard regard esthetique beaute institutdebeaute: une fan de beauté
maquill*: maquillage makeup makeupfrance beaute passionmaquillage: une fan de maquillage
parfum*: parfumerie parfum parfums passionparfum beaute: un amateur de parfums
institut de beaute, estheti*, epilation: esthetique institutdebeaute estheticienne soins beaute: quelqu’un qui aime se chouchouter
massage*, masseuse, masseur$, spa, hammam, reflexo*: bienetre massage massagebienetre soinsducorps prendresoindesoi: quelqu’un qui a besoin de souffler
naturo*: naturopathie naturopathe bienetre hygienedevie accompagnement
sophro*: sophrologie sophrologue bienetre accompagnement mieuxetre
pilates: pilates pilatesfrance coursdepilates methodepilates mouvement bienetre: quelqu’un qui veut s’y mettre
yoga: yoga yogafrance pratiqueduyoga yogi passionyoga: un adepte du yoga
kine, kines, kinesither*: kinesitherapie kine kinesitherapeute reeducation sante
osteo*: osteopathie osteopathe osteo therapiemanuelle sante
dietet*, nutrition*: nutrition alimentation dietetique sante accompagnement
orthophon*: orthophonie orthophoniste langage reeducation sante
orthopt*, ergother*, psychomot*: reeducation paramedical sante accompagnement soignants
psy, psycho*, psychi*, psychana*, therapeute, hypno*: santementale therapie psychologie accompagnement therapeute
dentiste, dentaire: dentiste cabinetdentaire chirurgiendentiste santebuccodentaire sante
sage femme: sagefemme sagefemmeliberale santedesfemmes perinatalite sante
pharmac*: pharmacie pharmacien officine sante santeauquotidien
opticien*, optique: opticien optique lunettes santevisuelle commercedeproximite commercelocal
infirmi*, podolog*, medecin, ambulanc*: sante soins soignants professionneldesante santeauquotidien
crossfit: crossfit crossfitfrance crosstraining sport entrainement: un partenaire d’entraînement
musculation, muscu: musculation muscu musculationfrance sport entrainement: un partenaire d’entraînement
running, course a pied, coach de course, trail: courseapied running runningfrance courir sport: quelqu’un qui court
escalade, salle de bloc: escalade grimpe grimpeurs escaladefrance sport: un partenaire de grimpe
foot, football: football foot passionfoot sport ballonrond: un fan de foot
rugby: rugby ovalie passionrugby sport rugbyfrance: un fan de rugby
boxe: boxe sportdecombat boxefrance sport entrainement: un fan de boxe
judo, karate, arts martiaux: artsmartiaux dojo tatami sportdecombat sport: un partenaire de tatami
tennis, padel, badminton: sportderaquette sport raquette entrainement passionsport: un partenaire de jeu
natation, aquagym: natation piscine nager sportaquatique sport: quelqu’un qui aime nager
golf: golf golffrance golfeur passiongolf sport: un mordu de golf
surf: surf surffrance vagues ocean glisse: un mordu de surf
plongee: plongee plongeesousmarine plongeur passionplongee mer: un binôme de plongée
voile, voilier*, voilerie, bateau*, nautique: nautisme bateau navigation plaisance voile: quelqu’un qui aime naviguer
basket, basketball, handball, volley*, triathlon: sport entrainement sportamateur passionsport sportif: un mordu de sport
danse*, dance, zumba: danse passiondanse danser dance mouvement: quelqu’un qui adore danser
bar, ^pub$, cocktail*: bar comptoir viedebar bonneadresse commercelocal: quelqu’un qui aime sortir
peintre en batiment, peinture decorative: peintreenbatiment artisanpeintre peinture batiment artisan: quelqu’un qui refait sa déco
muraliste, graff*: artmural streetart arturbain muraliste artiste: un fan de street art
illustrat*: illustration dessin illustrationfrancaise artiste viedartiste: quelqu’un qui aime le dessin
aquarel*: aquarelle aquarelliste peinture artiste viedartiste: un amateur d’aquarelle
linograv*: linogravure gravure estampe artiste atelierdartiste: un amateur d’art
sculpt*: sculpture sculpteur artiste atelierdartiste viedartiste: un amateur d’art
artiste peintre: artistepeintre peinture artiste atelierdartiste viedartiste: un amateur d’art
plomb*: plomberie plombier artisanplombier artisan batiment
ramon*: ramonage ramoneur cheminee chauffageaubois artisan: quelqu’un qui se chauffe au bois
chauffag*, climatic*: chauffage artisan habitat artisanlocal batiment
solaire, photovolta*: energiesolaire photovoltaique solaire energiesrenouvelables artisan
electrici*: electricite electricien artisanelectricien artisan batiment
menuis*, ebenist*: menuiserie bois travaildubois savoirfaire surmesure: un amoureux du bois
charpent*, scierie, sur bois, en bois: travaildubois bois metiersdubois artisan savoirfaire: un amoureux du bois
tapissi*, tapisserie: tapissier metiersdart tapissierdecorateur ameublement artisanat: un passionné de déco
couvreu*, toiture: couvreur toiture couverture artisan batiment
carrel*: carreleur carrelage artisancarreleur artisan batiment: quelqu’un qui a des travaux en vue
macon, maconnerie: maconnerie btp artisan batiment chantier: quelqu’un qui a des travaux en vue
plaquiste, batiment, terrassier, travaux, constructeur: btp batiment travaux chantier artisan: quelqu’un qui a des travaux en vue
renov*, bricol*: renovation travaux bricolage maison habitat: quelqu’un qui aime bricoler
architecte d interieur: architectedinterieur architectureinterieure interieur amenagementinterieur deco: un passionné de déco
architecte*: architecte architecture agencedarchitecture batiment habitat: un passionné d’architecture
cuisiniste: cuisiniste agencement amenagementinterieur habitat interieur: quelqu’un qui refait sa cuisine
serrur*: serrurier serrurerie artisan artisanlocal habitat
vitrail*, souffleur de verre, verrier*: artduverre verre metiersdart artisanatdart savoirfaire: un amateur d’artisanat
ferronn*, coutel*, forge*: forge travaildumetal metiersdart artisan savoirfaire: un amateur d’artisanat
auto ecole, moto ecole, permis: ecoledeconduite permisdeconduire conduite autoecole securiteroutiere: quelqu’un qui passe le permis
velo*, cyclis*, cycles, vtt: velo cyclisme avelo passionvelo cycliste deuxroues: un mordu de vélo
moto, motos, motard*: moto motard deuxroues passionmoto motofrance: un ami motard
carross*: carrosserie carrossier automobile auto voiture passionauto
garag*, mecanicien*, mecanique auto*, ^mecanique$: garage garagiste mecanique automobile voiture passionauto: quelqu’un qui a une voiture
auto$, automobile*, voiture*: automobile auto voiture passionauto voitures: un passionné d’auto
taxi, vtc, chauffeur: chauffeur transport transportdepersonnes surlaroute mobilite
demenag*: demenagement demenageur demenageurs transport logistique services: quelqu’un qui déménage bientôt
pressing, laverie: pressing entretiendulinge linge commercedeproximite commercelocal
menage, nettoyage: nettoyage proprete entretien nettoyageprofessionnel entreprisedenettoyage
sac a dos, backpack*: backpacking voyage routard backpacker aventure: quelqu’un qui adore voyager
van, vanlife, fourgon, camping car: vanlife vanlifefrance vienomade surlaroute voyage: quelqu’un qui rêve de road trip
camping: camping campingfrance pleinair vacances voyage: un adepte du camping
hotel*: hotel hotellerie hotelier tourisme hebergement voyage: quelqu’un qui rêve d’une escapade
gite*, chambre d hotes, chambres d hotes, maison d hotes: maisondhotes hebergement tourisme gite hebergementtouristique voyage: quelqu’un qui rêve d’une escapade
location saisonniere, location de vacances: locationsaisonniere locationdevacances hebergement tourisme locationcourteduree voyage: quelqu’un qui rêve d’une escapade
rando*, bivouac, alpinisme, montagne, trek*: randonnee rando pleinair passionrando nature: quelqu’un qui aime marcher
office de tourisme, guide conferenci*: tourisme patrimoine tourismelocal culture territoire voyage: un amateur de balades
ceram*, poter*, potier*: ceramique poterie ceramiste artisanat faitmain: un amateur de céramique
bijou*, joaill*: bijoux bijouxcreateur creationdebijoux bijouterie artisanat: quelqu’un qui adore les bijoux
bougie*: bougies bougieparfumee artisanat faitmain creationartisanale: quelqu’un qui adore les bougies
savon*: savonnerie savonnerieartisanale savonartisanal artisanat faitmain: quelqu’un qui aime le fait main
tricot*, crochet: artsdufil laine faitmain loisirscreatifs creationtextile: quelqu’un qui aime la laine
brod*, macrame, tissage, dentell*: artsdufil arttextile creationtextile faitmain artisanat: quelqu’un qui aime le fait main
coutur*, retouche*, mercerie: couture passioncouture coutureaddict artsdufil faitmain: quelqu’un qui aime la couture
cordonn*: cordonnerie cordonnier artisan commercedeproximite savoirfaire: quelqu’un qui tient à ses souliers
maroquin*, cuir: maroquinerie travailducuir cuir artisanat savoirfaire metiersdart: un amateur de beau cuir
horlog*: horlogerie horloger artisanhorloger metiersdart savoirfaire: un passionné d’horlogerie
papeterie, calligraph*, scrapbook*: papeterie papier papeteriecreative papeterieaddict creation: un fan de papeterie
relieu*, reliure: reliure livresanciens metiersdart artisan savoirfaire: un amoureux des livres
encadr*, luthi*, chapel*, vanni*: metiersdart artisanatdart artisan savoirfaire faitmain: un amateur d’artisanat
friperie, depot vente, vintage, ressourcerie: secondemain vintage friperie chiner occasion: quelqu’un qui adore chiner
librair*: librairie libraire livres lecture viedelibraire: quelqu’un qui adore lire
bibliotheque, mediatheque: bibliotheque mediatheque lecturepublique livres lecture: quelqu’un qui adore lire
auteur*, autrice, ecrivain*: ecriture viedauteur ecrire livres lecture: quelqu’un qui adore lire
brocant*, antiqu*: brocante brocanteur antiquites objetsanciens secondemain: quelqu’un qui adore chiner
disquaire: disquaire vinyle disquaireindependant musique disques passionmusique: un fan de vinyles
dj: dj djfrance musique evenementiel animation passionmusique: quelqu’un qui aime faire la fête
chorale, chant, chanteu*: chant musique chanter voix passionchant passionmusique: quelqu’un qui adore chanter
accordeur*: piano accordeur pianiste musique savoirfaire: quelqu’un qui a un piano
ecole de musique, conservatoire, de piano, de guitare: musique coursdemusique musiciens passionmusique apprendrelamusique: un passionné de musique
musi*, guitar*, piano: musique musicien viedemusicien artiste musiciens: un passionné de musique
theatre, humor*, cirque, magicien*: spectaclevivant spectacle scene artsdelascene artiste: un amateur de spectacles
cinema: cinema cinephile film septiemeart culture: un cinéphile
radio: radio radiolocale media medialocal vielocale ondes
podcast*: podcast podcastfrancais podcasteur podcastfr audio
gaming, retrogaming, esport, jeux video, stream*: gaming jeuxvideo gamingfr gamer geek: un ami gamer
escape game: escapegame escaperoom escapegamefrance jeudevasion loisirs: un amateur d’énigmes
echecs: echecs jeudechecs chess echiquier strategie: un joueur d’échecs
jeux de societe, bridge: jeuxdesociete jeux joueurs ludique loisirs: un partenaire de jeu
anglais, langues, fle: langues apprendreunelangue languesetrangeres vocabulaire apprentissage: quelqu’un qui apprend une langue
traduct*: traduction traducteur langues linguistique multilingue: un amoureux des langues
informati*, developpeu*, de telephones: informatique numerique tech technologie digital
soutien scolaire, maths, cours particuliers, ecole primaire, enseignant*: education enseignement pedagogie apprentissage scolarite
formateur, formatrice, formation: formation formateur formationprofessionnelle pedagogie competences
creche, nounou*, maternelle: petiteenfance enfance modedegarde gardedenfants prodelapetiteenfance: de jeunes parents
allaitement, portage, bebe: parentalite jeunesparents bebe maternite parents: de jeunes parents
compta*: comptabilite expertcomptable gestion entreprise tpe pme
notaire*: notaire notariat droit officenotarial juridique
avocat*, jurid*: droit avocat juridique justice cabinetdavocats
assurance*, assureur*, courtier*, gestion de patrimoine, financ*: finances argent budget epargne financespersonnelles
graphis*: graphisme designgraphique graphiste communicationvisuelle design: un amateur de design
imprim*, serigraph*: imprimerie impression imprimeur artsgraphiques savoirfaire
genealog*: genealogie genealogiste histoirefamiliale archives ancetres: un passionné de généalogie
astrolog*, tarolog*: astrologie astro esoterisme spiritualite artsdivinatoires: un curieux d’ésotérisme
wedding: weddingplanner mariage organisationmariage evenementiel prestatairemariage: de futurs mariés
evenement*: evenementiel evenement organisationevenement prestataireevenementiel event
coach business, coach carriere, coach de vie, coach professionnel*: coaching coach accompagnement coachingprofessionnel developpementpersonnel
rh, recrut*, interim: ressourceshumaines rh emploi carriere mondedutravail
coworking: coworking espacedecoworking coworkers entrepreneuriat independants: un ami freelance
pompier*: pompiers sapeurspompiers secours engagement securitecivile
mairie: mairie commune vielocale servicepublic viemunicipale
asso, association, comite, benevol*: association vieassociative benevolat benevoles vielocale
astronom*, astrophoto*: astronomie ciel etoiles espace univers: quelqu’un qui aime les étoiles
mycolog*, champignon*, cueillette: cueillette nature foret baladeenforet naturelovers: un amateur de cueillette
ornitho*, fauconn*: oiseaux ornithologie nature faune biodiversite: un amoureux des oiseaux
reptile*, terrario*, tortue*: reptiles terrariophilie nac animaux terrarium: un passionné de reptiles
poule, poules: poules poulailler bassecour campagne animaux: un ami des animaux
ski, snowboard: montagne neige glisse sportsdhiver hiver: un fan de glisse
skate*, roller: glisse ride skatepark sport street: un fan de glisse
kayak, canoe, paddle, aviron: sportnautique pleinair surleau nature sport: un amateur de plein air
speleo*, canyon*, parapente: aventure pleinair outdoor nature sensations: quelqu’un qui aime l’aventure
petanque: petanque boules bouliste convivialite sport: un partenaire de pétanque
figurine*, warhammer, maquett*, modelis*: modelisme miniature hobby maquette loisirscreatifs: un passionné de miniatures
lego: lego afol legofrance briques legofan: un fan de Lego
jeu de role, jeux de role, jdr: jdr jeuderole roliste rpg imaginaire: un ami rôliste
cosplay*: cosplay cosplayfrance cosplayer costume geek: un fan de cosplay
manga*, anime: manga anime popculture geek otaku: un fan de pop culture
bd, bande dessinee: bd bandedessinee lecture instabd neuviemeart: un fan de BD
dessin*: dessin croquis illustration art sketchbook: quelqu’un qui aime le dessin
poesie, ecriture: ecriture ecrire mots litterature plume: un amoureux des mots
sneaker*, streetwear: sneakers streetwear style sneakersaddict mode: un fan de streetwear
seconde main, vinted, upcycling: secondemain friperie vintage upcycling occasion: quelqu’un qui adore chiner
zero dechet, ecolog*: ecologie zerodechet ecoresponsable antigaspi environnement: un ami écolo
minimalis*, rangement, home organi*: rangement organisation desencombrement minimalisme maison: quelqu’un qui veut faire du tri
barbecue, bbq: barbecue bbq grillades cuisine faitmaison: un fan de barbecue
bourse, budget, epargne, investiss*: financespersonnelles argent epargne budget educationfinanciere
etudiant*, erasmus: vieetudiante etudiant etudes studygram etudiants: un ami étudiant
expat*: expatriation expat vivrealetranger francaisaletranger voyage: quelqu’un qui rêve d’ailleurs
freelance, teletravail: freelance viedefreelance independant entrepreneuriat travail: un ami freelance
urbex, patrimoine, histoire: patrimoine histoire exploration culture memoire: un passionné d’histoire
langue des signes, lsf: lsf languedessignes culturesourde signer accessibilite: quelqu’un qui aimerait signer`);
