import { parseTradeProfiles } from '../../parseTradeProfiles';

/** The first matching line applies, so specific cues precede general ones. */
export const tradeProfiles = parseTradeProfiles(`
trouwfotogra*, bruidsfotogra*: trouwfotograaf bruidsfotograaf trouwfotografie bruidsfotografie fotograaf: iemand die gaat trouwen
natuurfotogra*: natuurfotografie natuurfotograaf natuur fotografie natuurliefhebber: een natuurliefhebber
*fotogra*: fotografie fotograaf fotograferen foto achterdecamera: iemand die van mooie foto's houdt
*makelaar*: makelaar wonen woningmarkt vastgoed huizenjacht
tekstschrij*, copywrit*: tekstschrijver copywriter copywriting schrijven communicatie: iemand die veel schrijft
virtual assistant: virtualassistant virtueleassistent ondernemen zzp ondernemers: een drukke ondernemer
kunstschilder*: kunstschilder schilderkunst kunstenaar kunst atelier: een kunstliefhebber
illustr*: illustrator illustratie tekenen illustreren dutchillustrator: iemand die van tekeningen houdt
lino*: linosnede grafiek prentkunst drukkunst kunstenaar: een kunstliefhebber
vogelaar, vogels, vogelspot*, tuinvogels: vogels vogelen vogelskijken natuur vogelaar: een vogelliefhebber
kippen*: kippen kippenhouden kip buitenleven dierenliefde: iemand met kippen
aquari*: aquarium aquariumhobby vissen aquascaping onderwaterwereld: iemand met een aquarium
bordspel*, spellen*: bordspellen bordspel spelletjes spellenavond boardgames: een spelletjesfan
puzzel*: puzzelen puzzel legpuzzel puzzelfan hobby: een puzzelaar
schaak*, schaken: schaken schaak chess denksport schaakspel: een schaker
lego, legobouw*: lego afol legobouwen legofan bouwen: een legofan
modelbouw*, modelspoor*, modeltrein*: modelbouw schaalmodel miniatuur hobby modelbouwer: een modelbouwer
cosplay*: cosplay cosplayer dutchcosplay kostuum fantasy: een cosplayer
anime, manga: anime manga fandom otaku popcultuur: een animefan
wielren*, racefiets*, mountainbik*: fietsen wielersport cycling opdefiets buitensporten: een fietsmaatje
triatl*: triatlon triatleet zwemmen fietsen hardlopen: een trainingsmaatje
golf, golfer, golfen, golfclub: golf golfen golfbaan golfer golfsport: een golfmaatje
dart, darts, darten, darter: darts darten darter dartsport pijltjesgooien: een dartmaat
duiken, duiker, duikschool, duikreizen: duiken scubadiving onderwater duiker duiksport: een duikbuddy
oldtimer*: oldtimer oldtimers klassiekers classiccars autoliefhebber: een oldtimerfan
stamboom*, genealog*: genealogie stamboom familiegeschiedenis voorouders geschiedenis
metaaldetect*: metaaldetectie metaaldetector bodemvondsten geschiedenis zoeken: een zoekmaatje
geocach*: geocaching geocache geocachen buitenleven eropuit: een geocacher
sterrenkunde, sterrenwacht, astronom*: sterrenkunde astronomie sterrenkijken sterrenhemel heelal: een sterrenkijker
aquarel*, urban sketch*: aquarel schilderen schetsen watercolor kunst: iemand die graag schildert
vinyl, platenzaak: vinyl platen lp muziek vinylcollectie: een vinylfan
budgetblog, besparen, sparen, zuinig*: besparen budget geldzaken sparen bespaartips
duurzaam leven, zero waste, minimalis*: duurzaamleven bewustleven duurzaam consuminderen minderspullen
student, studentenleven: studentenleven student studeren studie studenten: een studiegenoot
carnaval*: carnaval alaaf vastelaovend feest traditie: een carnavalsvierder
*moestuin*, volkstuin*, buurttuin, voedselbos: moestuin moestuinieren tuinieren moestuinleven groenevingers: iemand met een moestuin
zorgboerderij: zorgboerderij zorglandbouw dagbesteding zorg boerderij
melkvee*: melkveehouderij melkveebedrijf boerderij boerenleven platteland
schaap*, schapen*: schapen schaapskudde herder platteland buitenleven: iemand die dol is op schapen
wijngaard, wijnbouw*: wijngaard wijnbouw wijn wijnmaker wijndomein: een wijnliefhebber
koffiebrander*: koffiebranderij koffie koffiebrander koffieliefhebber ambacht: een koffieliefhebber
lunchroom: lunchroom horeca gastvrijheid horecaleven steunlokaal indebuurt: een lunchmaatje
pizzeria: pizzeria italiaansrestaurant horeca uiteten gastvrijheid: een pizzaliefhebber
*restaurant, bistro, *eethuis, pannenkoek*, sushi*: restaurant horeca uiteten gastvrijheid horecaleven steunlokaal: iemand die graag uit eten gaat
barbecue*, bbq: barbecue bbq buitenkoken grillen koken: een barbecuefan
vegan*: vegan plantaardig veganistisch vegannederland plantaardigleven: iemand die graag plantaardig eet
taart*: taarten taartenbakker bakken taartenmaken bakliefde: een zoetekauw
*trimsalon, *trimmer: trimsalon hondentrimmer vachtverzorging honden trimmen huisdieren: een dierenvriend
hondenschool, hondentrain*: hondenschool hondentraining honden hondentrainer hondengedrag: iemand met een hond
*uitlaatservice: hondenuitlaatservice uitlaatservice honden hondenleven hondenliefhebber: iemand met een hond
katten*, kat, poes: katten kattenliefhebber kattenleven huisdieren kattenliefde: een kattenmens
konijn*, knaagdier*, cavia*: huisdieren dierenliefde knaagdieren dieren dierenwelzijn: een dierenvriend
visagi*: visagist visagie makeupartist makeup visagiste: een make-upfan
meditatie*, mindful*: meditatie mindfulness mediteren bewustleven welzijn: iemand die toe is aan rust
crossfit*: crossfit crossfitnederland crossfitbox sporten training: een sportmaatje
*voetbal*: voetbal amateurvoetbal voetbalclub clubliefde verenigingsleven: een voetbalfan
hengelsport*, hengelaar, sportvis*, karpervis*, vliegvis*, visgids: sportvissen hengelsport vissen sportvisser waterkant: een vismaat
botenbouw*, *werf: botenbouw boten jachtbouw vakwerk ambacht
molen*: molen molenaar molens ambacht erfgoed: een molenliefhebber
kalligraf*, handletter*: kalligrafie handlettering schrijven letters inkt: iemand die van letters houdt
boekbind*: boekbinden papier handgemaakt ambacht handwerk
alpaca*: alpaca alpacas alpacaliefde dieren boerderij: een alpacafan
magneetvis*: magneetvissen magnetfishing vondsten schatzoeken hobby: een zoekmaatje
zeil*, boten*, kano*, *kajak*, roei*, suppen: watersport varen ophetwater buitenleven water: iemand die graag op het water is
motor, motoren, motorrij*, motorrei*, motorfiets*, motorclub, motorzaak: motor motorrijden motorliefde motorrijder motorleven: een motorrijder
camper*: camper camperleven camperreizen reizen onderweg: een camperfan
*wandel*, hiken: wandelen wandelaar wandelliefhebber buitenleven eropuit: een wandelmaatje
*toneel*: toneel theater toneelspelen podiumkunsten cultuur: een theaterliefhebber
bibliothe*: bibliotheek bieb lezen boeken indebuurt: een boekenwurm
*leerkracht, juf, meester: onderwijs leerkracht basisonderwijs voordeklas basisschool: een juf of meester
logoped*: logopedie logopedist spraak taal zorg
escaperoom*: escaperoom escapen escaperoomnederland escapegame vrijetijd: iemand die van puzzelen houdt
*stoffeer*: stoffeerder stofferen meubelstoffering ambacht vakwerk
vintage*: vintage tweedehands vintageliefhebber tweedeleven hergebruik: een vintagefan
*slager, *slagerij: slagerij slager slagersvak ambachtelijk kooplokaal steunlokaal: iemand die van lekker eten houdt
vishandel, visboer, viswinkel, viskraam, visspecia*: vishandel vis visboer visspecialist kooplokaal: een visliefhebber
kaas*: kaas kaasliefhebber kaasplank lekkereten ambachtelijk: een kaasliefhebber
chocola*: chocolade chocolatier chocolaterie chocoladeliefhebber ambachtelijk: iemand die dol is op chocola
ijssalon, ijs, ijsmaker*: ijssalon ijs ijsje ijsjes ambachtelijkijs: iemand die dol is op ijs
cater*, traiteur: catering cateraar traiteur gastvrijheid lekkereten: iemand die van lekker eten houdt
foodtruck, food truck: streetfood foodtruck foodtruckleven horeca lekkereten: een lekkerbek
frituur, snackbar, cafetaria: horeca snackbar frituur cafetaria afhalen: iemand die dol is op friet
*brouwerij, *brouwer, bier*: speciaalbier bier craftbeer bierliefhebber proost: een bierliefhebber
wijn*, slijter*: wijn wijnliefhebber wijnliefde wijnproeven wijntje: een wijnliefhebber
bruin cafe, eetcafe, kroeg, bar, cocktail*: horeca kroeg gastvrijheid horecaleven café: iemand die van een borrel houdt
imker*, bijen*, honing*: imkerij imker bijen honingbij bijenhouden imkeren: iemand die van bijen houdt
*boerderij, boerderij*, boer, boerin: platteland boerderij boerenleven vandeboer landbouw: iemand die van het platteland houdt
bloem*, droogbloem*, dahlia*, rozen*: bloemen bloemenliefde bloemenpracht flowers bloemenliefhebber: iemand die van bloemen houdt
barber*, barbier*, herenkapper: barbershop barbier barber kappersvak barberlife herenkapper: iemand die toe is aan een knipbeurt
nagel*, nail*: nagels nails nagelverzorging mooienagels manicure: iemand die van mooie nagels houdt
wimper*, wenkbrauw*: beautysalon wimpers wenkbrauwen lashesandbrows verzorging
pedicure*: voetverzorging pedicure voetzorg pedicuresalon verzorging
tattoo*, tatoe*: tattoo tatoeage tattooartist tattoostudio tattooart dutchtattoo: een tattooliefhebber
massage*, masseu*, wellness, sauna: wellness massage ontspanning massagepraktijk welzijn: iemand die toe is aan ontspanning
fysio*, kine, kinesi*, kinesist*, osteo*: bewegen gezondheid paramedisch zorg vitaliteit
pilates*: pilates pilatesles bewustbewegen pilatesstudio pilatesnederland bewegen: een pilatesmaatje
dietist*, voeding*, gewicht*: voeding voedingsadvies gezondheid leefstijl eetpatroon
psycho*, therapeut*: mentalegezondheid therapie welzijn zelfzorg psychologie
hardlo*, loopgroep, looptrain*, loopcoach: hardlopen hardlopers hardloper lopen loopsport: een hardloopmaatje
boksen, bokser, boksschool, boksclub, kickboks*, vechtsport*, judo*: vechtsport training vechtsporter sporten discipline: een trainingsmaatje
surf*, kitesurf*: watersport surfen surf surflife ophetwater: een surfmaatje
zwemles*, zwemschool: zwemles zwemmen zwemdiploma zwembad zwemschool
*zwemmen, *zwemmer, zwembad, zwemclub: zwemmen zwemmer water sporten bewegen: een waterrat
dans*, ballet*, salsa*: dans dansen dansers dance dansplezier: iemand die graag danst
pianostemmer, vioolbouw*, gitaarbouw*: muziek muziekinstrument ambacht vakwerk vakmanschap: een muzikant
piano*, gitaar*, muziekles*, muziekschool, muziekdocent*, zangles*: muziek muziekles muziekmaken muziekonderwijs muziekdocent: iemand die graag muziek maakt
band, coverband, muzi*, zang*, dj: muziek muzikantenleven muzikant muziekmaken muziekliefhebber: een muziekliefhebber
podcast*: podcast podcastmaker podcaster nederlandsepodcast podcastnederland: een podcastluisteraar
gaming, gamer, stream*: gaming gamen gamer games dutchgamer: een gamemaatje
auteur, schrijver, schrijfster, schrijven, poezie, dichter*: schrijven auteur schrijversleven boeken lezen: iemand die graag leest
film, films, filmliefhebber, series: film filmliefhebber kijktip films cinema: een filmliefhebber
video, videogra*, videopro*, videomaker, filmmaker: videografie videoproductie videograaf filmmaker videomaker
kaars*: kaarsen kaarsenmaker ambacht kaarsenmaken woonaccessoires: iemand die van kaarsjes houdt
*tassen, leerbewerk*, lederwaren: tassen accessoires tassenliefde mode stijl: een tassenliefhebber
zeep*: zeep zeepmaken handgemaaktezeep verzorging ambachtelijk
sieraden*, goudsmid, edelsmid, juwel*: sieraden juwelen sieraad sieradenliefhebber accessoires: iemand die van sieraden houdt
hout, houtbewerk*, houtdraai*, meubelmaker*, timmer*, schrijnwerk*: houtbewerking vakwerk hout maatwerk vakmanschap: een liefhebber van vakwerk
kleermaker*, kledingrepar*: atelier stoffen maatwerk vakwerk handwerk
naai*, quilt*: naaien zelfmaken stoffen handgemaakt naaimachine: iemand die graag naait
loodgieter*, install*, verwarming*: installatietechniek loodgieter installateur sanitair vakwerk techniek
elektricien, elektro*, zonnepanelen: elektrotechniek elektricien elektra installatietechniek vakwerk
dak, dakdek*, dakwerk*, rietdekker: dakwerken dakdekker dakonderhoud bouw vakwerk
schilder, schildersbedrijf, schilderwerk*, huisschilder: schilderwerk schilder schilderen verf vakwerk: iemand met schilderplannen
aannemer*, bouw, bouwbedrijf, klus*, verbouw*, tegel*, stukado*, stucado*: verbouwen klussen renovatie bouw vakwerk: iemand met verbouwplannen
hovenier*, tuinman, tuinontwerp*, tuinaanleg, boomverzorg*: tuin hovenier tuinonderhoud tuinaanleg buitenleven: iemand met een tuin
tuin, tuinier*, tuincentrum, tuinblog, balkontuin*: tuin tuinieren groenevingers tuinliefhebber buitenleven: iemand met een tuin
glazenwas*, ruitenwas*: glasbewassing glazenwasser vakwerk ramenwassen schoonmaak
schoonma*, poets*: schoonmaak schoonmaken schoon poetsen schoonmaaktips
opruim*, organizer: opruimen ontspullen opgeruimd organiseren overzicht
fietsenmaker*, fietsenwinkel, rijwiel*: fiets fietsen fietsenmaker fietsonderhoud fietsenwinkel: iemand die veel fietst
fiets*: fiets fietsen opdefiets fietsliefde onderweg: iemand die veel fietst
*rijschool, rijinstruct*: rijles rijschool rijbewijs lerenrijden autorijles rijopleiding: iemand die leert rijden
*garage*, autobedrijf, automonteur, autoschade*, monteur: autobedrijf garage autoonderhoud autotechniek werkplaats automonteur: iemand met een auto
telefoon*, computer*, ict: techniek ict reparatie tech technologie
dierenarts*, dierenkliniek, *asiel: dierenzorg dierenwelzijn dieren huisdieren dierenliefde
paard*, manege: paarden paardrijden paardenliefde paard stalleven: een paardenmens
kinderopvang, kinderdagverblijf, gastouder*, onthaalouder: kinderopvang spelendleren kinderen opgroeien samenspelen: iemand met jonge kinderen
kraamzorg*, kraamverzorg*, doula, verloskundig*, vroedvrouw: geboortezorg zwangerschap geboorte kraamtijd ouderschap
bijles*, huiswerk*, *docent, leraar, taal*: onderwijs leren lesgeven bijles educatie
boekhoud*, accountan*, administrat*, belasting*: boekhouding administratie belasting ondernemen zzp boekhouder: een ondernemer
beleg*: beleggen investeren aandelen geldzaken vermogen: een belegger
financ*, hypothe*, verzeker*: geldzaken geld financiën financieel geldtips
webdesign*, webbouw*, grafisch*: ontwerp design vormgeving ontwerper designstudio: een ondernemer
coach*, loopbaan*, lifecoach, businesscoach: coaching coach persoonlijkegroei ontwikkeling mindset
wedding*, trouw*, evenement*, event*: evenementen eventplanning evenementenbranche eventplanner organisatie
kampe*, caravan*: kamperen camping buitenleven eropuit vakantie: iemand die graag kampeert
hotel, b b, bed and breakfast, camping, vakantie*: overnachten gastvrijheid eropuit toerisme vakantie: iemand die er even tussenuit wil
kringloop*, tweedehands*, antiek*, brocante: tweedehands vintage secondhand thrifting kringloop: een tweedehandsfan
opticien, optiek*, brillen*: bril brillen optiek oogzorg opticien: een brildrager
tandarts*, tandheel*, mondhyg*, orthodont*: mondzorg gebit tandarts mondgezondheid tanden
apothe*, drogist*, huisarts*: gezondheid zorg advies indebuurt welzijn
ergother*, podother*, *zorg: zorg gezondheid welzijn werkenindezorg uitdepraktijk
uitvaart*, begrafenis*: uitvaart afscheid uitvaartzorg herinneren rouw
advoca*, notari*, jurist*: recht juridisch juridischadvies wetgeving juristen
verhui*, transport*, koerier*: transport verhuizen onderweg logistiek teamwerk
*koor, fanfare, harmonie, *orkest: muziek samenmuziekmaken amateurmuziek muziekmaken verenigingsleven: een muziekliefhebber
scouting, stichting, buurt*, vrijwillig*, dagbesteding, voedselbank: samen vrijwilligers indebuurt meedoen voorelkaar
taxi*: taxi onderweg vervoer taxichauffeur personenvervoer
schoorsteen*, glaszet*, glashandel, sloten*, metsel*, stratenmaker, vloer*: vakwerk vakman onderhoud woning vakmanschap
schoenmaker*: schoenmakerij schoenreparatie schoenen ambacht vakwerk
klok, klokken*, horloge*, uurwerk*: uurwerk klokken horloges ambacht vakwerk: iemand die van uurwerken houdt
schaats*: schaatsen schaatssport ijsbaan ophetijs wintersport: een schaatsliefhebber
hockey*, tennis*, padel*, sportvereniging: sport club samensporten clubliefde verenigingsleven: een sportmaatje
klimmen, klimmer, klimhal, boulder*: klimmen boulderen climbing klimsport sporten: een klimmaatje
groente*, fruit*, *teler, *kwekerij: vers vanhetland seizoen kooplokaal streekproducten
thee*: thee theeleut theeliefhebber theetijd kopjethee: een theeleut
*theater*, museum, bioscoop, filmhuis, galerie: cultuur cultuursector kunstencultuur cultuurliefhebber eropuit: een cultuurliefhebber
speelgoed*, *spellen*: spelen speelgoed spelletjes speelgoedwinkel samenspelen
architect*: architectuur ontwerp bouwen wonen vormgeving
drukwerk, drukker, *drukkerij: drukwerk drukkerij print papier vormgeving
wol, wolwinkel, haken, stoffen*, breien, breister, haak*, bordu*, macrame: handwerken zelfmaken creatiefbezig handgemaakt hobby: iemand die graag handwerkt
*kleding*, *mode, modeblog*, modezaak, modewinkel, modeontwerp*, *boetiek, schoen*, lingerie*: kleding mode stijl outfit kledingstijl
*yoga*: yoga yoganederland ontspanning opdemat yogaleven: een yogamaatje
*fitness*, sport*: sporten training bewegen fitblijven sport: een sportmaatje
*bakker*, *taart*: bakken bakker versgebakken ambachtelijk uitdeoven
koffie*, *cafe: koffie horeca koffiebar gastvrijheid barista horecaleven: een koffieliefhebber
*keuken, kook*, strand*, *toko: lekkereten culinair uitdekeuken smaak aantafel
schoonheid*: schoonheidssalon schoonheidsspecialist beautysalon verzorging schoonheid huidverzorging
huid*: huidverzorging verzorging skincare huid schoonheid
hond, honden*, pup*: honden hond hondenliefde hondenleven viervoeter: een hondenmens
dier*: huisdieren dieren dierenliefde dierenvriend dierenwelzijn: een dierenvriend
*kapper, *kapsalon, haarsalon, haarstud*, haarstyl*: kapper haar haarverzorging kapsalon hairstylist
*keramiek*, keramist*, pottenbak*: keramiek pottenbakken handgemaakt klei ambacht keramist: iemand die van keramiek houdt
*plant*, *tuin: planten plantenliefhebber groenevingers groen plantenliefde plantenleven: een plantenliefhebber
*reis*, *reizen: reizen eropuit opreis reisinspiratie reisliefhebber: iemand die graag reist
mama*, papa, papablog*, moeder*, vader*, gezin*: ouderschap gezinsleven levenmetkinderen gezin opvoeden ouders
*interieur*, woon*, meubel*: interieur wonen inrichting woonstijl thuisgevoel interieurliefhebber
boek*, kinderboek*: boeken lezen boekenwurm boekenliefde bookstagram leesliefde: een boekenwurm
*marketing*, communicatie*, seo: marketing communicatie zichtbaarheid strategie ondernemen marketeer
*winkel, *zaak, *shop, *kraam, *handel: kooplokaal winkelen steunlokaal lokaalondernemen indebuurt
*maker, *makerij, *reparatie, *smid: ambacht vakwerk vakmanschap werkplaats handwerk`);
