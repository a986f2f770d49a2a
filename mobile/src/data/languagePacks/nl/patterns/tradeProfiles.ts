import { parseTradeProfiles } from '../../parseTradeProfiles';

/** The first matching line applies, so specific cues precede general ones. */
export const tradeProfiles = parseTradeProfiles(`
trouwfotogra*, bruidsfotogra*: trouwfotograaf bruidsfotograaf trouwfotografie bruidsfotografie fotograaf
natuurfotogra*: natuurfotografie natuurfotograaf natuur fotografie natuurliefhebber
*fotogra*: fotografie fotograaf fotograferen fotografenleven achterdecamera nederlandsefotograaf
*makelaar*: makelaar makelaardij vastgoed woningmarkt wonen makelaarsleven
tekstschrij*, copywrit*: tekstschrijver copywriter copywriting schrijven communicatie
virtual assistant: virtualassistant virtueleassistent ondernemen zzp ondernemers
kunstschilder*: kunstschilder schilderkunst kunstenaar kunst atelier
illustr*: illustrator illustratie tekenen illustreren dutchillustrator
lino*: linosnede grafiek prentkunst drukkunst kunstenaar
*moestuin*, volkstuin*: moestuin moestuinieren tuinieren moestuinleven groenevingers
zorgboerderij: zorgboerderij zorglandbouw dagbesteding zorg boerderij
melkvee*: melkveehouderij melkveebedrijf boerderij boerenleven platteland
schaap*, herder: schapen schaapskudde herder platteland buitenleven
wijngaard, wijnbouw*: wijngaard wijnbouw wijn wijnmaker wijndomein
koffiebrander*: koffiebranderij koffie koffiebrander koffieliefhebber ambacht
lunchroom: lunchroom horeca gastvrijheid horecaleven steunlokaal indebuurt
pizzeria: pizzeria italiaansrestaurant horeca uiteten gastvrijheid
*restaurant, bistro, *eethuis, pannenkoek*, sushi*: restaurant horeca uiteten gastvrijheid horecaleven steunlokaal
politiek*, dorpsraad: lokalepolitiek inwoners leefbaarheid gemeente indebuurt
barbecue*, bbq: barbecue bbq buitenkoken bbqliefhebber koken
vegan*: vegan plantaardig veganistisch vegannederland plantaardigleven
taart*: taarten taartenbakker bakken taartenmaken bakliefde
*trimsalon, *trimmer: trimsalon hondentrimmer vachtverzorging honden trimmen huisdieren
hondenschool, hondentrain*: hondenschool hondentraining honden hondentrainer hondengedrag
*uitlaatservice: hondenuitlaatservice uitlaatservice honden hondenleven hondenliefhebber
katten*: katten kattenliefhebber kattenleven huisdieren kattenliefde
konijn*, knaagdier*: konijnen knaagdieren huisdieren dierenliefde dierenwelzijn
visagi*: visagist visagie makeupartist makeup visagiste
meditatie*, mindful*: meditatie mindfulness mediteren bewustleven welzijn
crossfit*: crossfit crossfitnederland crossfitbox sporten training
*voetbal*: voetbal amateurvoetbal voetbalclub clubliefde verenigingsleven
hengel*, visgids: sportvissen hengelsport vissen sportvisser waterkant
zeil*, boten*: watersport varen ophetwater watersporters waterrecreatie
motor*: motor motorrijden motorliefde motorrijder motorleven
camper*: camper camperleven camperreizen reizen onderweg
wandel*: wandelen wandelaar wandelliefhebber buitenleven eropuit
*toneel*: toneel theater toneelspelen podiumkunsten cultuur
bibliothe*: bibliotheek bieb lezen boeken indebuurt
*leerkracht, juf, meester: onderwijs leerkracht basisonderwijs voordeklas basisschool
logoped*: logopedie logopedist spraak taal zorg
escaperoom*: escaperoom escapen escaperoomnederland escapegame vrijetijd
ongedierte*: ongediertebestrijding plaagdierbeheersing plaagdieren ongedierte vakwerk
*stoffeer*: stoffeerder stofferen meubelstoffering ambacht vakwerk
vintage*: vintage tweedehands vintageliefhebber tweedeleven hergebruik
*slager, *slagerij: slagerij slager slagersvak ambachtelijk kooplokaal steunlokaal
vishandel, visboer, viswinkel, viskraam, visspecia*: vishandel vis visboer visspecialist kooplokaal
kaas*: kaas kaaswinkel kaasspecialist kaasliefhebber kooplokaal
chocola*: chocolade chocolatier chocolaterie chocoladeliefhebber ambachtelijk
ijssalon, ijs, ijsmaker*: ijssalon ijs ijsbereider horeca ijsliefhebber
cater*, traiteur: catering cateraar traiteur gastvrijheid lekkereten
foodtruck, food truck: streetfood foodtruck foodtruckleven horeca lekkereten
frituur, snackbar, cafetaria: horeca snackbar frituur cafetaria afhalen
*brouwerij, *brouwer, bier*: brouwerij speciaalbier bier craftbeer bierbrouwen
wijn*, slijter*: wijn wijnliefhebber wijnliefde wijnkenner wijnwereld
bruin cafe, eetcafe, kroeg, bar, cocktail*: horeca kroeg gastvrijheid horecaleven café
imker*, bijen*, honing*: imkerij imker bijen honingbij bijenhouden imkeren
*boerderij, boerderij*, boer, boerin: platteland boerderij boerenleven vandeboer landbouw
bloem*: bloemen bloemist bloemwerk bloemenwinkel bloemenliefde bloemenvak
barber*, barbier*, herenkapper: barbershop barbier barber kappersvak barberlife herenkapper
nagel*, nail*: nagels nagelstudio nagelstylist nagelverzorging nagelsalon nagelstyliste
wimper*, wenkbrauw*: beautysalon wimpers wenkbrauwen lashesandbrows verzorging
pedicure*: voetverzorging pedicure voetzorg pedicuresalon verzorging
tattoo*, tatoe*: tattoo tatoeage tattooartist tattoostudio tattooart dutchtattoo
massage*, masseu*, wellness, sauna: wellness massage ontspanning massagepraktijk welzijn
fysio*, kine*, osteo*: bewegen gezondheid paramedisch zorg vitaliteit
pilates*: pilates pilatesles bewustbewegen pilatesstudio pilatesnederland bewegen
dietist*, voeding*, gewicht*: voeding voedingsadvies gezondheid leefstijl eetpatroon
psycho*, therapeut*: mentalegezondheid therapie welzijn zelfzorg psychologie
hardlo*, loopgroep, looptrain*, loopcoach: hardlopen hardlopers hardloper lopen loopsport
boks*, kickboks*, vechtsport*, judo*: vechtsport training vechtsporter sporten discipline
surf*, kitesurf*: watersport surfen surf surflife ophetwater
zwem*: zwemmen zwemles zwembad zwemonderwijs zwemschool
dans*, ballet*: dans dansen dansles dansschool dansers
pianostemmer, vioolbouw*, gitaarbouw*: muziek muziekinstrument ambacht vakwerk vakmanschap
piano*, gitaar*, muziekles*, muziekschool, muziekdocent*, zangles*: muziek muziekles muziekmaken muziekonderwijs muziekdocent
band, coverband, muzi*, zang*, dj: muziek muzikantenleven muzikant muziekmaken muziekliefhebber
podcast*: podcast podcastmaker podcaster nederlandsepodcast podcastnederland
gaming, gamer, stream*: gaming gamen gamer games dutchgamer
auteur, schrij*, dichter*: schrijven auteur schrijversleven boeken lezen
video*, film*: videografie videoproductie videograaf filmmaker videomaker
kaars*: kaarsen kaarsenmaker ambacht kaarsenmaken woonaccessoires
*tassen, leerbewerk*, lederwaren: tassen accessoires tassenliefde mode stijl
zeep*: zeep zeepmaken handgemaaktezeep verzorging ambachtelijk
sieraden*, goudsmid, edelsmid, juwel*: sieraden juwelen sieraad sieradenliefhebber accessoires
hout*, meubelmaker*, timmer*, schrijnwerk*: houtbewerking vakwerk hout maatwerk vakmanschap
naai*, kleermaker*, kledingrepar*: atelier stoffen maatwerk vakwerk handwerk
loodgieter*, install*, verwarming*: installatietechniek loodgieter installateur sanitair vakwerk techniek
elektri*, elektro*, zonnepanelen: elektrotechniek elektricien elektra installatietechniek vakwerk
dak*: dakwerken dakdekker dakonderhoud bouw vakwerk
schilder, schildersbedrijf, schilderwerk*, huisschilder: schilderwerk schilder schilderen verf vakwerk
aannemer*, bouw*, klus*, tegel*, stukado*: bouw verbouwen renovatie vakwerk vakmanschap
hovenier*, tuin*, boomverzorg*: tuin hovenier tuinonderhoud tuinaanleg buitenleven hoveniersvak
glazenwas*, ruitenwas*: glasbewassing glazenwasser vakwerk ramenwassen schoonmaak
schoonma*, poets*: schoonmaak schoonmaken schoonmaakbedrijf schoon schoonmaakbranche
opruim*, organizer: opruimen organizer opruimcoach ontspullen overzicht
fiets*, rijwiel*: fiets fietsen fietsenmaker fietsonderhoud fietsenwinkel fietsliefde
*rijschool, rijinstruct*: rijles rijschool rijbewijs lerenrijden autorijles rijopleiding
*garage*, autobedrijf, automonteur, autoschade*, monteur: autobedrijf garage autoonderhoud autotechniek werkplaats automonteur
telefoon*, computer*, ict: techniek ict reparatie tech technologie
dierenarts*, dierenkliniek, *asiel: dierenzorg dierenwelzijn dieren huisdieren dierenliefde
paard*, manege: paarden paardrijden paardensport manege stalleven
kinderopvang, kinderdagverblijf, gastouder*, onthaalouder: kinderopvang spelendleren kinderen opgroeien samenspelen
kraam*, doula, verloskundig*, vroedvrouw: geboortezorg zwangerschap geboorte kraamtijd ouderschap
bijles*, huiswerk*, *docent, leraar, taal*: onderwijs leren lesgeven bijles educatie
boekhoud*, accountan*, administrat*, belasting*: boekhouding administratie belasting ondernemen zzp boekhouder
financ*, hypothe*, verzeker*: geldzaken financieeladvies financieel advies financiën
webdesign*, webbouw*, grafisch*: ontwerp design vormgeving ontwerper designstudio
coach*, loopbaan*, lifecoach, businesscoach: coaching coach persoonlijkegroei ontwikkeling mindset
wedding*, trouw*, evenement*, event*: evenementen eventplanning evenementenbranche eventplanner organisatie
hotel, b b, bed and breakfast, camping, vakantie*: overnachten gastvrijheid eropuit toerisme vakantie
kringloop*, tweedehands*, antiek*, brocante: tweedehands hergebruik vintage tweedeleven tweedehandswinkel
opticien, optiek*, brillen*: bril brillen optiek oogzorg opticien
audicien, hoor*: horen gehoor hoorzorg hoortoestel audicien
tand*, mondhyg*, orthodont*: mondzorg gebit tandarts mondgezondheid tanden
apothe*, drogist*, huisarts*: gezondheid zorg advies indebuurt welzijn
ergother*, podother*, *zorg: zorg gezondheid welzijn werkenindezorg uitdepraktijk
uitvaart*, begrafenis*: uitvaart afscheid uitvaartzorg herinneren rouw
advoca*, notari*, jurist*: recht juridisch juridischadvies wetgeving juristen
verhui*, transport*, koerier*: transport verhuizen onderweg logistiek teamwerk
*koor, fanfare, harmonie, *orkest: muziek samenmuziekmaken amateurmuziek muziekmaken verenigingsleven
scouting, stichting, buurt*, vrijwillig*, dagbesteding, voedselbank: samen vrijwilligers indebuurt meedoen voorelkaar
taxi*: taxi onderweg vervoer taxichauffeur personenvervoer
schoorsteen*, glaszet*, glashandel, sloten*, metsel*, stratenmaker, vloer*: vakwerk vakman onderhoud woning vakmanschap
schoenmaker*: schoenmakerij schoenreparatie schoenen ambacht vakwerk
klok*, horloge*, uurwerk*: uurwerk klokken horloges ambacht vakwerk
schaats*: schaatsen schaatssport ijsbaan ophetijs wintersport
hockey*, tennis*, padel*, sportvereniging: sport club samensporten clubliefde verenigingsleven
klim*, boulder*: klimmen boulderen klimhal klimsport sporten
groente*, fruit*, *teler, *kwekerij: vers vanhetland seizoen kooplokaal streekproducten
thee*: thee theeleut theeliefhebber theewinkel theecultuur
*theater*, museum, bioscoop, filmhuis, galerie: cultuur cultuursector kunstencultuur cultuurliefhebber eropuit
speelgoed*, *spellen*: spelen speelgoed spelletjes speelgoedwinkel samenspelen
architect*: architectuur ontwerp bouwen wonen vormgeving
druk*, *drukkerij: drukwerk drukkerij print papier vormgeving
wol, wolwinkel, haken, stoffen*, brei*, haak*: handwerken zelfmaken creatiefbezig handgemaakt hobby
*kleding*, *mode, mode*, *boetiek, schoen*, lingerie*: kleding mode stijl garderobe kledingstijl
*yoga*: yoga yoganederland ontspanning opdemat yogaleven yogacommunity
*fitness*, sport*: sporten training bewegen fitblijven sport
*bakker*, *taart*: bakken bakkerij bakker ambachtelijk bakkersvak bakkersleven
koffie*, *cafe: koffie horeca koffiebar gastvrijheid barista horecaleven
*keuken, kook*, strand*, *toko: lekkereten culinair uitdekeuken smaak aantafel
schoonheid*: schoonheidssalon schoonheidsspecialist beautysalon verzorging schoonheid huidverzorging
huid*: huidverzorging verzorging skincare huid schoonheid
hond*, dier*: huisdieren dieren dierenliefde viervoeter dierenvriend
*kapper, *kapsalon, haar*: kapper kappersleven kappersvak haarverzorging kapsalon hairstylist
*keramiek*, pottenbak*: keramiek pottenbakken handgemaakt klei ambacht keramist
*plant*, *tuin: planten plantenliefhebber groenevingers groen plantenliefde plantenleven
*reis*, *reizen: reizen eropuit onderweg opreis buitenleven reisliefhebber
mama*, papa*, moeder*, vader*, gezin*: ouderschap gezinsleven levenmetkinderen gezin opvoeden ouders
*interieur*, woon*, meubel*: interieur wonen inrichting woonstijl thuisgevoel interieurliefhebber
boek*, kinderboek*: boeken lezen boekenwurm boekenliefde bookstagram leesliefde
*marketing*, communicatie*, seo: marketing communicatie zichtbaarheid strategie ondernemen marketeer
*winkel, *zaak, *shop, *kraam, *handel: kooplokaal winkelen steunlokaal lokaalondernemen indebuurt
*maker, *makerij, *reparatie, *smid: ambacht vakwerk vakmanschap werkplaats handwerk`);
