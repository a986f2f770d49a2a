import { parseTradeHashtags } from '../../parseTradeHashtags';

/** The first matching line applies, so specific cues precede general ones. */
export const tradeHashtags = parseTradeHashtags(`
*slager, *slagerij: slagerij slager slagersvak ambachtelijk kooplokaal
vishandel, visboer, viswinkel, viskraam, visspecia*: vishandel vis versevis visspecialist kooplokaal
kaas*: kaas kaaswinkel kaasspecialist kaasliefhebber kooplokaal
chocola*: chocolade chocolatier chocolaterie bonbons ambachtelijk
ijssalon, ijs, ijsmaker*: ijssalon ijs ijsje schepijs ijsliefhebber
cater*, traiteur: catering cateraar traiteur gastvrijheid lekkereten
foodtruck, food truck: streetfood foodtruck foodtrucks horeca lekkereten
frituur, snackbar, cafetaria: horeca friet snacks frietjes afhalen
*brouwerij, *brouwer, bier*: brouwerij speciaalbier bier craftbeer bierbrouwen
wijn*, slijter*: wijn wijnliefhebber wijnproeven wijntip wijnwereld
cafe, kroeg, bar, cocktail*: horeca borrel gastvrijheid horecaleven gezelligheid
imker*, bijen*, honing*: imkerij imker bijen honingbij honing
*boerderij, boerderij*, boer, boerin: platteland boerderij boerenleven vandeboer landbouw
bloem*: bloemen bloemist bloemwerk bloemenwinkel bloemenliefde
barb*, herenkapper: barbershop barbier barber kappersvak barberlife
nagel*, nail*: nagels nagelstudio manicure nagelverzorging nails
wimper*, wenkbrauw*: beautysalon wimpers wenkbrauwen lashesandbrows verzorging
pedicure*: voetverzorging pedicure voetzorg pedicuresalon verzorging
tattoo*, tatoe*: tattoo tatoeage tattooartist tattoostudio tattooart
massage*, masseu*, wellness, sauna: wellness massage ontspanning tijdvoorjezelf rust
fysio*, kine*, osteo*: bewegen gezondheid herstel blijvenbewegen vitaliteit
pilates*: pilates pilatesles bewustbewegen pilatesstudio core
dietist*, voeding*, gewicht*: voeding voedingsadvies gezondeten leefstijl eetpatroon
psycho*, therapeut*: mentalegezondheid therapie welzijn zelfzorg psychologie
hardlo*, loop*: hardlopen hardlopers running looptraining hardloopplezier
boks*, kickboks*, vechtsport*, judo*: vechtsport training martialarts sporten discipline
surf*, kitesurf*: watersport surfen surf surflife ophetwater
zwem*: zwemmen zwemles zwembad zwemplezier zwemschool
dans*, ballet*: dans dansen dansles dansschool dansplezier
pianostemmer, vioolbouw*, gitaarbouw*: muziek muziekinstrument ambacht vakwerk vakmanschap
piano*, gitaar*, muziekles*, muziekschool, muziekdocent*, zangles*: muziek muziekles muziekmaken muziekonderwijs muziekdocent
band, muzi*, zang*, dj: muziek livemuziek muzikant muziekmaken muziekliefhebber
podcast*: podcast podcastmaker podcasttip luistertip podcasts
gaming, gamer, stream*: gaming gamen gamer games dutchgamer
auteur, schrij*, dichter*: schrijven auteur schrijversleven boeken lezen
video*, film*: videografie videoproductie videograaf filmmaker opdeset
kaars*: kaarsen kaarslicht sfeerinhuis kaarsenmaken woonaccessoires
*tassen, leerbewerk*, lederwaren: tassen accessoires tas mode stijl
zeep*: zeep zeepmaken handgemaaktezeep verzorging ambachtelijk
sieraden*, goudsmid, edelsmid, juwel*: sieraden juwelen sieraad jewelry accessoires
hout*, meubelmaker*, timmer*, schrijnwerk*: houtbewerking vakwerk hout maatwerk vakmanschap
naai*, kleermaker*, kledingrepar*, *stoffeer*: atelier stoffen maatwerk vakwerk handwerk
loodgieter*, install*, verwarming*: installatietechniek loodgieter installateur sanitair vakwerk
elektri*, elektro*, zonnepanelen: elektrotechniek elektricien elektra installatietechniek vakwerk
dak*: dakwerken dakdekker dakonderhoud bouw vakwerk
schilder*, huisschilder: schilderwerk schilder schilderen verf vakwerk
aannemer*, bouw*, klus*, tegel*, stukado*: bouw verbouwen renovatie vakwerk vakmanschap
hovenier*, tuin*, boomverzorg*: tuin hovenier tuinonderhoud tuinaanleg buitenleven
glazenwas*, ruitenwas*: glasbewassing glazenwasser schoneramen ramenwassen schoonmaak
schoonma*, poets*: schoonmaak schoonmaken schoonmaakbedrijf schoon schoonmaaktips
opruim*, organizer: opruimen opgeruimd opruimtips ontspullen overzicht
fiets*, rijwiel*: fiets fietsen fietsenmaker fietsonderhoud fietsenwinkel
*rijschool, rijinstruct*: rijles rijschool rijbewijs lerenrijden autorijles
garage*, auto*, monteur: autobedrijf garage autoonderhoud autotechniek werkplaats
telefoon*, computer*, ict: techniek ict reparatie tech techtips
dierenarts*, dierenkliniek, *asiel: dierenzorg dierenwelzijn dieren huisdieren dierenliefde
paard*, manege: paarden paardrijden paardensport manege stalleven
kinderopvang, kinderdagverblijf, gastouder*, onthaalouder: kinderopvang spelendleren kinderen opgroeien samenspelen
kraam*, doula, verloskundig*, vroedvrouw: geboortezorg zwangerschap geboorte kraamtijd ouderschap
bijles*, huiswerk*, *docent, leraar, taal*: onderwijs leren lesgeven bijles studietips
boekhoud*, account*, administrat*, belasting*: boekhouding administratie belasting ondernemen zzp
financ*, hypothe*, verzeker*: geldzaken financieeladvies financieel advies geldtips
web*, grafisch*: ontwerp design vormgeving ontwerper designstudio
*coach, coach*: coaching coach persoonlijkegroei ontwikkeling mindset
wedding*, trouw*, evenement*, event*: evenementen eventplanning feest vieren organisatie
hotel, b b, bed and breakfast, camping, vakantie*: overnachten gastvrijheid eropuit weekendjeweg vakantie
kringloop*, tweedehands*, antiek*, brocante: tweedehands hergebruik vintage tweedeleven schatzoeken
opticien, optiek*, brillen*: bril brillen optiek oogzorg goedzien
audicien, hoor*: horen gehoor hoorzorg hoortoestel beterhoren
tand*, mondhyg*, orthodont*: mondzorg gebit tandarts mondgezondheid tanden
apothe*, drogist*, huisarts*: gezondheid zorg advies indebuurt welzijn
logoped*, ergother*, podother*, *zorg: zorg gezondheid welzijn werkenindezorg uitdepraktijk
uitvaart*, begrafenis*: uitvaart afscheid uitvaartzorg herinneren rouw
advoca*, notari*, jurist*: recht juridisch juridischadvies wetgeving goedgeregeld
verhui*, transport*, koerier*: transport verhuizen onderweg logistiek teamwerk
*koor, fanfare, harmonie, *orkest: muziek samenmuziekmaken repetitie muziekmaken verenigingsleven
scouting, stichting, buurt*, vrijwillig*, dagbesteding, voedselbank: samen vrijwilligers indebuurt meedoen voorelkaar
taxi*: taxi onderweg vervoer taxichauffeur personenvervoer
schoorsteen*, glaszet*, glashandel, sloten*, metsel*, stratenmaker, vloer*: vakwerk vakman onderhoud woning vakmanschap
schoenmaker*: schoenmakerij schoenreparatie schoenen ambacht vakwerk
klok*, horloge*, uurwerk*: uurwerk klokken horloges ambacht vakwerk
schaats*: schaatsen schaatssport ijsbaan ophetijs wintersport
voetbal*, hockey*, tennis*, padel*, *vereniging: sport club samensporten clubliefde verenigingsleven
klim*, boulder*: klimmen boulderen klimhal klimsport sporten
groente*, fruit*, *teler, *kwekerij: vers vanhetland seizoen kooplokaal streekproducten
thee*: thee theetijd theeliefhebber kopjethee lossethee
*theater*, museum, bioscoop, filmhuis, galerie: cultuur uittip kunstencultuur cultuurtip eropuit
speelgoed*, *spellen*: spelen speelgoed spelletjes speelplezier samenspelen
architect*: architectuur ontwerp bouwen wonen vormgeving
druk*, *drukkerij: drukwerk drukkerij print papier vormgeving
wol*, stoffen*, brei*, haak*: handwerken zelfmaken creatiefbezig handgemaakt hobby
*kleding*, *mode, mode*, *boetiek, schoen*, lingerie*: kleding outfitinspiratie stijl outfit kledingstijl
*fotogra*, foto*: fotografie fotograaf fotograferen momentopname achterdecamera
*yoga*: yoga yogales ontspanning opdemat yogamoment
*fitness*, sport*: sporten training bewegen fitblijven sport
*bakker*, *taart*: bakken bakkerij versgebakken ambachtelijk bakkersvak
koffie*, *cafe: koffie horeca koffietijd gastvrijheid koffiepauze
*restaurant, *keuken, kook*, strand*, *toko: lekkereten culinair uitdekeuken smaak aantafel
*huid*, beauty*, schoonheid*: huidverzorging verzorging skincare huid schoonheid
hond*, katten*, dier*: huisdieren dieren dierenliefde viervoeter dierenvriend
*kapper, *kapsalon, haar*: kapper kapsel kappersvak haarverzorging mooihaar
*keramiek*, pottenbak*: keramiek pottenbakken handgemaakt klei ambacht
*plant*, *tuin: planten tuinieren groenevingers groen plantenliefde
*reis*, *reizen, wandel*, camper*: reizen eropuit onderweg opreis buitenleven
mama*, papa*, moeder*, vader*, gezin*: ouderschap gezinsleven levenmetkinderen gezin opvoeden
*interieur*, woon*, meubel*: interieur wonen wooninspiratie woonideeën thuisgevoel
*boek*: boeken lezen leesplezier boekenliefde leestijd
*marketing*, communicatie*, seo: marketing communicatie zichtbaarheid strategie ondernemen
*winkel, *zaak, *shop, *kraam, *handel: kooplokaal winkelen steunlokaal lokaalondernemen indebuurt
*maker, *makerij, *reparatie, *smid: ambacht vakwerk vakmanschap werkplaats handwerk`);
